import type { GuideArticle } from '../article';

export const returns: GuideArticle = {
  id: 'returns',
  screens: ['Returns', 'InvoiceReturn', 'BatchReturn', 'UnlinkedReturn'],
  ar: {
    title: 'إرجاع بضاعة من زبون أو إلى مورد',
    keywords: [
      'مرتجع',
      'مردود',
      'راجع',
      'ترجيع',
      'يرجع',
      'أرجع',
      'رجع',
      'استبدال',
      'تبديل',
      'يبدل',
      'أرد الفلوس',
      'أعاد',
      'رجعلي',
      'يرجعلي',
    ],
    body: [
      {
        steps: [
          'افتح «المرتجعات» واكتب رقم الفاتورة أو امسح باركود الوصل، ثم اخترها.',
          'اكتب الكمية المرتجعة من كل صنف أو امسحه، أو اضغط «إرجاع الكل». لكل دفعة سطرها، والرمز المربع يختار دفعته.',
          'في «ردّ المبلغ» اختر «نقد» أو «مصرف» أو «في الحساب».',
          'اضغط «حفظ المرتجع».',
        ],
      },
      'يُحسب المرتجع بسعر الفاتورة بعد خصمها، ولا يزيد على كميتها. وإن بقي عليها دين نُزّل منه أولاً. للاستبدال سجّل المرتجع ثم بيعاً جديداً. وإن أُغلق التطبيق قبل الحفظ وجدت «مرتجع لم يكتمل» في «المرتجعات».',
      'للإرجاع إلى مورد افتح فاتورة الشراء واضغط «إرجاع أصناف». ولإرجاع دفعة قاربت الانتهاء اضغطها في «تنبيهات المخزون» واختر «إرجاع إلى المورد»، فتتوزع على كل فواتيرها. وإن ضاع الوصل فاختر «مرتجع بدون فاتورة» أو «إرجاع إلى مورد بدون فاتورة» واكتب الأصناف وأسعارها.',
      {
        access:
          'مرتجع البيع للكاشير والمدير والمالك، ومرتجع الشراء للمدير والمالك. المرتجع بلا فاتورة يحتاج إلى «موافقة المدير»، ومثله ردّ مبلغ البطاقة نقداً.',
      },
    ],
  },
  en: {
    title: 'Returns from a customer or to a supplier',
    keywords: ['refund', 'exchange', 'swap', 'bring back', 'send back', 'money back', 'no receipt'],
    body: [
      {
        steps: [
          'Open “Returns”, type the invoice number or scan the receipt’s barcode, and choose the invoice.',
          'Type the returned quantity of each item or scan it, or tap “Return everything”. Each lot has its own row, and a square code picks its lot.',
          'Under “Refund”, choose “Cash”, “Bank” or “On account”.',
          'Tap “Save return”.',
        ],
      },
      'A return uses the invoice’s price after its discount, and cannot exceed its quantity. Whatever is still owed on the invoice is deducted first. For an exchange, record the return and then a new sale. If the app closes before you save, “Returns” shows the “Unfinished return”.',
      'To send goods back to a supplier, open the purchase and tap “Return items”. For an expiring lot, tap it in “Stock alerts” and choose “Return to supplier”, which covers all its purchases. If the receipt is lost, choose “Return without an invoice” or “Return to a supplier without an invoice”, and enter the items and prices.',
      {
        access:
          'Sale returns are for cashiers, managers and the owner; purchase returns for managers and the owner. A return without an invoice needs “Manager approval”, and so does refunding a card sale in cash.',
      },
    ],
  },
};
