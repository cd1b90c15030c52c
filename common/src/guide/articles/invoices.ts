import type { GuideArticle } from '../article';

export const invoices: GuideArticle = {
  id: 'invoices',
  screens: ['Invoices', 'DocumentList'],
  ar: {
    title: 'البحث عن فاتورة وعروض الأسعار',
    keywords: [
      'فواتير قديمة',
      'قوائم',
      'وصل',
      'إيصال',
      'أدور',
      'ألاقي',
      'ألقى',
      'أمس',
      'البارحة',
      'امبارح',
      'عرض سعر',
      'تسعيرة',
      'كوتيشن',
      'واتساب',
      'نسخة ثانية',
      'أجد',
      'سابقة',
      'الأسبوع الماضي',
    ],
    body: [
      'تجد في «الفواتير» كل بيع وشراء ومرتجع وعرض سعر. اكتب «رقم الفاتورة» أو امسح باركود الوصل، أو صفِّ القائمة حسب «النوع» و«الحالة» و«التاريخ» و«الحساب».',
      'افتح الفاتورة لترى ما سُدّد منها وما أُرجع. بجانب تاريخها رمز «طباعة»، ورمز «مشاركة PDF» لإرسالها بواتساب أو غيره.',
      'عرض السعر لا يغيّر المخزون ولا الديون. لإعداده:',
      {
        steps: [
          'أضف الأصناف والزبون في شاشة «بيع».',
          'اختر «حفظ كعرض سعر» من «خيارات أخرى».',
          'حين يوافق الزبون افتح العرض من «الفواتير» واضغط «تحويل إلى فاتورة بيع».',
        ],
      },
      {
        access:
          'يرى الكاشير فواتير ورديته المفتوحة، وكل عروض أسعاره. يراها كلها المالك والمدير والمحاسب، أو من له صلاحية «رؤية مستندات الجميع».',
      },
    ],
  },
  en: {
    title: 'Finding an invoice, and quotes',
    keywords: [
      'old invoice',
      'history',
      'yesterday',
      'reprint',
      'WhatsApp',
      'quotation',
      'estimate',
      'offer',
      'pro forma',
    ],
    body: [
      '“Invoices” lists every sale, purchase, return and quote. Type the “Invoice number” or scan the receipt’s barcode, or filter by “Type”, “Status”, “Date” and “Account”.',
      'Open an invoice to see what was paid and returned. Beside its date are the “Print” icon, and “Share as PDF” to send it by WhatsApp or another app.',
      'A quote changes neither stock nor debts. To make one:',
      {
        steps: [
          'Add the items and the customer on the “Sale” screen.',
          'Choose “Save as a quote” under “More actions”.',
          'When the customer agrees, open the quote from “Invoices” and tap “Convert to a sale”.',
        ],
      },
      {
        access:
          "A cashier sees the invoices of their open shift, and all their own quotes. The owner, managers and accountants see all, as does anyone with the permission “See everyone's documents”.",
      },
    ],
  },
};
