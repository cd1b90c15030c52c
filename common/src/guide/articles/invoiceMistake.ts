import type { GuideArticle } from '../article';

export const invoiceMistake: GuideArticle = {
  id: 'invoiceMistake',
  screens: ['DocumentDetail', 'Invoices'],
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
      'الفاتورة المحفوظة لا تُعدَّل ولا تُحذف، بل تُلغى وتصدر بدلها فاتورة صحيحة. وكذلك السندات والمصاريف.',
      {
        steps: [
          'افتح الفاتورة من «الفواتير» واضغط «خيارات أخرى».',
          'اختر «إلغاء وإعادة إصدار» لتصححها، أو «إلغاء المستند» إن لم ترد بديلاً عنها.',
          'اكتب «سبب الإلغاء» واضغط «تأكيد الإلغاء».',
          'صحّح النسخة التي تُفتح لك واحفظها، فتأخذ رقماً جديداً.',
        ],
      },
      'يزول أثر الفاتورة من المخزون والصندوق والديون بتاريخها الأصلي، ولا رجوع عن الإلغاء. تبقى ظاهرة بعلامة «ملغى» مع اسم من ألغاها.',
      'إن كان عليها مرتجع فألغِ المرتجع أولاً. ولا يُلغى مستند في فترة مقفلة. أما إن أعاد الزبون البضاعة فعلاً فسجّل مرتجعاً.',
      {
        access:
          'للمالك والمدير، أو بصلاحية «إلغاء المستندات». ويلغي الكاشير فاتورة باعها في ورديته المفتوحة بعد «موافقة المدير».',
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
      'A saved invoice is never edited or deleted. You void it and issue a correct one. The same goes for vouchers and expenses.',
      {
        steps: [
          'Open the invoice from “Invoices” and tap “More actions”.',
          'Choose “Void and reissue” to correct it, or “Void” if it needs no replacement.',
          'Type the “Reason” and tap “Void document”.',
          'Correct the copy that opens and save it. It gets a new number.',
        ],
      },
      'The invoice’s effect on stock, cash and debts is cancelled on its original date, and this cannot be undone. It stays visible, marked “Voided”, with the name of who voided it.',
      'If it has a return, void the return first. A document in a closed period cannot be voided. If the customer really brought goods back, record a return instead.',
      {
        access:
          'For the owner and managers, or with the permission “Void documents”. A cashier can void a sale of their own open shift with “Manager approval”.',
      },
    ],
  },
};
