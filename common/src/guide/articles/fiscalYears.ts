import type { GuideArticle } from '../article';

export const fiscalYears: GuideArticle = {
  id: 'fiscalYears',
  screens: ['FiscalYears', 'FiscalYear', 'LockDate', 'OpenArchive'],
  ar: {
    title: 'إقفال السنة المالية والأرشيف',
    keywords: [
      'نهاية السنة',
      'آخر السنة',
      'سنة جديدة',
      'أقفل',
      'أسكر',
      'إغلاق',
      'تدوير',
      'ترحيل الأرصدة',
      'حسابات ختامية',
      'فترة مقفلة',
      'العام الماضي',
    ],
    body: [
      'يستمر البيع في السنة الجديدة وإن لم تُقفل السابقة. السنة التي لا مستندات فيها لا تحتاج إقفالاً، وغيرها تقفله حين تكتمل حساباته:',
      {
        steps: [
          'افتح «الإعدادات» ثم «السنوات المالية»، واختر أقدم سنة انتهت.',
          'راجع «قبل الإقفال»: أغلق الورديات، وأكمل المسودات، وزامن الأجهزة.',
          'اضغط «إقفال السنة» وانتظر حتى يُحفظ الأرشيف. إن ضغطت «إلغاء» بقيت السنة مفتوحة.',
          'اضغط «إرسال الأرشيف» لتحفظه خارج الهاتف.',
        ],
      },
      'بعد الإقفال لا يُضاف ولا يُلغى شيء بتاريخ تلك السنة. ينتقل النقد والمخزون والديون والشيكات كما هي، ولا تُحذف أي فاتورة. يفتح «عرض الأرشيف» بيانات يوم الإقفال للاطلاع فقط، وتتاح «إعادة فتح السنة» لآخر سنة مقفلة.',
      'لحماية فترة أقصر من سنة ضع «تاريخ القفل».',
      { access: 'للمالك وحده.' },
    ],
  },
  en: {
    title: 'Closing the fiscal year, and archives',
    keywords: ['year end', 'new year', 'carry forward', 'roll over', 'locked period', 'books are closed', 'last year'],
    body: [
      'Selling continues in the new year even if the last one is still open. A year without documents needs no closing. Close any other once its books are complete:',
      {
        steps: [
          'Open “Settings”, then “Fiscal years”, and choose the oldest year that has ended.',
          'Go through “Before you close”: close shifts, finish drafts and sync the devices.',
          'Tap “Close the year” and wait until the archive is saved. “Cancel” leaves the year open.',
          'Tap “Send the archive” to keep it outside the phone.',
        ],
      },
      'After closing, nothing dated in that year can be added or voided. Cash, stock, debts and cheques carry forward, and no invoice is deleted. “View the archive” opens the data as it was at closing, for viewing only. “Reopen the year” works for the last closed year.',
      'To protect a period shorter than a year, set the “Lock date”.',
      { access: 'For the owner only.' },
    ],
  },
};
