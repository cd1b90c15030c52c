import type { GuideArticle } from '../article';

export const cashDifference: GuideArticle = {
  id: 'cashDifference',
  screens: ['CashReconciliation', 'Shift', 'CloseShift', 'ShiftReport'],
  ar: {
    title: 'النقد في الصندوق لا يطابق الحساب',
    keywords: [
      'عجز',
      'زيادة',
      'فرق',
      'فلوس ناقصة',
      'مصاري ناقصة',
      'زايدة',
      'الدخل',
      'القاصة',
      'الخزنة',
      'الدرج',
      'الغلة',
      'الكاش',
      'مش مظبوط',
      'مو مضبوط',
      'سالب',
      'نقص',
    ],
    body: [
      '«النقد المتوقع» هو نقد البداية مع كل ما دخل الصندوق وخرج منه، لا المبيعات وحدها. إن خالف ما عددته فقبل أن تغلق الوردية:',
      {
        steps: [
          'أعد العدّ، واحسب معه نقد البداية.',
          'راجع «حركة النقد» في شاشة «الوردية».',
          'سجّل ما نسيته: مصروفاً، أو دفعة لمورد، أو ديناً قبضته، أو مبلغاً أخذه المالك.',
          'ابحث عن بيع آجل أو بالبطاقة سُجّل نقداً، وافتحه واختر «تصحيح».',
          'إن بقي فرق فاكتب ما عددته فعلاً مع «ملاحظة»، وأغلق الوردية.',
        ],
      },
      'يُخصم العجز من الربح وتُضاف الزيادة إليه، ويصير رصيد الصندوق ما عددته. وإن كنت تعمل بلا ورديات فافتح صندوق جهازك في «الصناديق والمصارف» واضغط «جرد النقد».',
      'إن عرفت سبب الفرق بعد الإغلاق فسجّل المستند الناقص بتاريخه، أو صحّح الفاتورة. يسألك التطبيق «هل تحرّك النقد قبل عدّ الصندوق؟»، وبـ«نعم، قبل العدّ» يزول الفرق من تلك الوردية ويبقى رصيد الصندوق كما هو.',
      {
        access:
          'يغلق الكاشير ورديته ولو فيها فرق، ويصحّح فاتورة منها بعد «موافقة المدير». «جرد النقد» للمالك والمدير والمحاسب.',
      },
    ],
  },
  en: {
    title: 'The cash does not match',
    keywords: ['short', 'over', 'missing money', 'discrepancy', 'till', 'drawer', 'extra cash', 'negative register'],
    body: [
      '“Expected cash” is the float plus everything that entered and left the register, not just sales. If your count differs, before you close the shift:',
      {
        steps: [
          'Count again, including the float.',
          'Read the “Cash movements” on the “Shift” screen.',
          'Record what was forgotten: an expense, a payment to a supplier, a collected debt, or money that the owner took.',
          'Look for a credit or card sale that was saved as cash, open it and choose “Correct”.',
          'If a difference remains, type what you really counted, add a “Note” and close the shift.',
        ],
      },
      'A shortage lowers profit and a surplus raises it, and the register’s balance becomes what you counted. If you work without shifts, open this device’s register in “Cash and banks” and tap “Count the cash”.',
      'If you find the cause after closing, enter the missing document with its own date, or correct the invoice. The app asks “Did the cash move before the count?”. With “Yes, before the count”, that shift’s difference goes and the register’s balance stays.',
      {
        access:
          'A cashier can close their shift with a difference, and correct one of its sales with “Manager approval”. The owner, managers and accountants can use “Count the cash”.',
      },
    ],
  },
};
