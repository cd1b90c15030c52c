import type { GuideArticle } from '../article';

export const shift: GuideArticle = {
  id: 'shift',
  screens: ['Shift', 'CloseShift', 'ShiftReport', 'ShiftFigure', 'ShiftHistory'],
  ar: {
    title: 'فتح الوردية وإغلاقها',
    keywords: [
      'شفت',
      'شيفت',
      'دوام',
      'نوبة',
      'أغلق',
      'أسكر',
      'أسد',
      'أقفل اليومية',
      'تقفيل',
      'تسليم الصندوق',
      'عهدة',
      'درج',
      'آخر اليوم',
    ],
    body: [
      'الوردية تبيّن كم كان في الصندوق، وما دخله وخرج منه، ومن كان مسؤولاً عنه.',
      {
        steps: [
          'افتح «الوردية»، وعدّ النقد واكتبه في «نقد بداية الوردية»، ثم اضغط «فتح الوردية».',
          'في نهاية الدوام اضغط «عدّ النقد وإغلاق الوردية».',
          'اكتب في «النقد المعدود» كل ما في الدرج، ومعه نقد البداية. تُعدّ كل عملة وحدها.',
          'يضغط الكاشير «تأكيد العدّ»، فلا يرى «النقد المتوقع» قبله.',
          'راجع «الفرق» واضغط «إغلاق الوردية».',
        ],
      },
      'يظهر «تقرير الوردية» ويمكنك طباعته. اضغط أي رقم فيه لترى مستنداته. تبقى أرقامه كما كانت عند الإغلاق، إلا «الفرق» إذا فسّره تصحيح لاحق، وتجده في «الورديات السابقة». إن غيّر الكاشير المبلغ بعد تأكيده ظهر فيه «العدّ الأول» أيضاً.',
      'لكل جهاز صندوقه ووردية مفتوحة واحدة. لا يبيع الكاشير ولا يُرجع إلا في ورديته، ولو بالبطاقة أو بالآجل. وما يبيعه المالك أو المدير أثناءها يدخل تقريرها باسمه.',
      'إن ترك زميلك ورديته مفتوحة فعدّ النقد وأغلقها، ثم افتح ورديتك. يحتاج الكاشير إلى «موافقة المدير» للعدّ وللإغلاق، ويذكر التقرير من عدّ ومن أغلق ومن وافق.',
      {
        access:
          'للكاشير والمدير والمالك. إن خالف نقد البداية الرصيد المسجّل لزم «سبب الفرق» و«موافقة المدير»، إلا الزيادة في أول وردية على الجهاز.',
      },
    ],
  },
  en: {
    title: 'Opening and closing a shift',
    keywords: ['till', 'float', 'end of day', 'cash up', 'handover', 'Z report'],
    body: [
      'A shift shows what the register held, what went in and out, and who was responsible for it.',
      {
        steps: [
          'Open “Shift”, count the cash, type it as the “Opening float” and tap “Open shift”.',
          'When you finish, tap “Count cash and close”.',
          'In “Counted cash”, type everything in the drawer, including the float. Each currency is counted separately.',
          'A cashier taps “Confirm the count”, and sees no “Expected cash” before that.',
          'Check the “Difference” and tap “Close shift”.',
        ],
      },
      'The “Shift report” appears and can be printed. Tap a figure to see its documents. It stays in “Past shifts” as it was at closing, except for a “Difference” that a later correction explains. If a cashier changed the amount after confirming it, it also shows the “First count”.',
      'Each device has its own register and one open shift at most. A cashier sells and takes returns only in their own shift, also by card or on credit. What the owner or a manager sells during it is in its report under their name.',
      'If a colleague left their shift open, count the cash and close it, then open yours. A cashier needs “Manager approval” to count it and to close it, and the report names who counted, closed and approved.',
      {
        access:
          'For cashiers, managers and the owner. A float that differs from the recorded balance needs a “Reason for the difference” and “Manager approval”, except for extra cash in a device’s first shift.',
      },
    ],
  },
};
