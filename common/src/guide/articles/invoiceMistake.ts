import type { GuideArticle } from '../article';

export const invoiceMistake: GuideArticle = {
  id: 'invoiceMistake',
  screens: ['DocumentDetail', 'Invoices', 'CorrectionPreview'],
  ar: {
    title: 'تصحيح خطأ في فاتورة أو سند',
    keywords: [
      'غلط',
      'غلطت',
      'بالغلط',
      'أخطأت',
      'ألغي',
      'إلغاء',
      'أمسح',
      'أحذف',
      'أعدل',
      'أصلح',
      'أكنسل',
      'أبطل',
      'مكررة',
      'مرتين',
      'قائمة غلط',
    ],
    body: [
      'التصحيح يغيّر ما تغيّره أنت فقط، ويبقي التاريخ والخصم والدفعات كما هي. ويصلح للسندات والمصاريف أيضاً.',
      {
        steps: [
          'افتح الفاتورة من «الفواتير» واضغط «خيارات أخرى» ثم «تصحيح».',
          'غيّر الخطأ، وتابع إلى «معاينة التصحيح».',
          'راجع «ما الذي سيتغير» و«أثر التصحيح» في المخزون والنقد والديون.',
          'إن تغيّر المبلغ المدفوع فاختر: هل يُسوّى الفرق الآن، أم سُجّل خطأً من البداية.',
          'اضغط «اعتماد التصحيح»، فتأخذ الفاتورة رقماً جديداً.',
        ],
      },
      'للفاتورة المكررة أو التي لم تحدث اختر «إلغاء المستند»، واكتب «سبب الإلغاء» واضغط «تأكيد الإلغاء». يزول أثرها بتاريخها الأصلي، وتبقى ظاهرة بعلامة «ملغى».',
      'إن كان عليها مرتجع فألغِه قبل إلغائها أو تغيير الصنف المُرجَع. ولا يُصحَّح مستند في فترة مقفلة. أما إن أعاد الزبون البضاعة فعلاً فسجّل مرتجعاً.',
      {
        access:
          'للمالك والمدير، أو بصلاحية «إلغاء المستندات». ويصحّح الكاشير أو يلغي فاتورة باعها في ورديته المفتوحة بعد «موافقة المدير».',
      },
    ],
  },
  en: {
    title: 'Correcting a mistake in an invoice or voucher',
    keywords: [
      'wrong',
      'error',
      'edit',
      'delete',
      'cancel',
      'void',
      'undo',
      'fix',
      'duplicate',
      'twice',
      'typo',
      'saved sale',
    ],
    body: [
      'A correction changes only what you change. The date, the discount and the payments stay. Vouchers and expenses are corrected in the same way.',
      {
        steps: [
          'Open the invoice from “Invoices”, tap “More actions” and choose “Correct”.',
          'Change what is wrong, and go on to “Preview the correction”.',
          'Read “What will change” and the “Effect of the correction” on stock, cash and debts.',
          'If the amount paid changes, say whether the difference changes hands now or was only recorded wrongly.',
          'Tap “Approve the correction”. The invoice gets a new number.',
        ],
      },
      'For an invoice that was entered twice or never happened, choose “Void”, type the “Reason” and tap “Void document”. Its effect is cancelled on its original date, and it stays visible, marked “Voided”.',
      'If it has a return, void that before you void the invoice or change the returned item. A document in a closed period cannot be corrected. If the customer really brought goods back, record a return instead.',
      {
        access:
          'For the owner and managers, or with the permission “Void documents”. A cashier can correct or void a sale of their own open shift with “Manager approval”.',
      },
    ],
  },
};
