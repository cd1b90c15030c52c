import type { GuideArticle } from '../article';

export const vat: GuideArticle = {
  id: 'vat',
  screens: ['VatSettlement', 'Accounts'],
  ar: {
    title: 'ضريبة القيمة المضافة والإقرار',
    keywords: [
      'ضرائب',
      'ضرايب',
      'فات',
      'إقرار ضريبي',
      'هيئة الزكاة',
      'معفى',
      'شامل الضريبة',
      'فاتورة ضريبية',
      'فاتورة إلكترونية',
      'كيو آر',
    ],
    body: [
      'اكتب «نسبة الضريبة» و«الرقم الضريبي» في «المتجر والضريبة والقفل» من «الإعدادات». شغّل «الأسعار شاملة الضريبة» إن كان الزبون يدفع السعر المكتوب. وللصنف المستثنى اختر «معفى» أو «نسبة صفر». وعند الإقرار:',
      {
        steps: [
          'افتح تقرير «الضريبة حسب النسبة» واختر الفترة لترى المستحق.',
          'بعد الدفع افتح «الصناديق والمصارف» ثم «تسوية الضريبة».',
          'اكتب «نهاية الفترة الضريبية» و«المبلغ المدفوع»، واختر الحساب، ثم «حفظ».',
          'ضع «تاريخ القفل» في «السنوات المالية» حتى لا تتغيّر الفترة.',
        ],
      },
      'في «الطابعات» خيار «رمز QR السعودي على الفواتير» للمرحلة الأولى فقط. التطبيق لا يتصل بأي هيئة ضريبية ولا يقدّم الإقرار عنك.',
      { access: 'النسبة للمالك والمدير. التقرير والتسوية لهما وللمحاسب. القفل للمالك وحده.' },
    ],
  },
  en: {
    title: 'VAT and the tax return',
    keywords: ['tax', 'filing', 'declaration', 'ZATCA', 'e-invoicing', 'QR', 'exempt', 'inclusive'],
    body: [
      'Type the “VAT rate” and “Tax number” in “Settings”, under “Shop, VAT and auto-lock”. Turn on “Prices include VAT” if customers pay the listed price. Mark an item that carries none as “Exempt” or “Zero-rated”. When you file:',
      {
        steps: [
          'Open the “VAT by rate” report and choose the period to see what is due.',
          'After paying, open “Cash and banks”, then “VAT settlement”.',
          'Type the “End of the tax period” and the “Amount paid”, choose the account and tap “Save”.',
          'Set the “Lock date” in “Fiscal years” so that the period cannot change.',
        ],
      },
      '“Printers” has “Saudi QR code on invoices”, for phase 1 only. The app connects to no tax authority and does not file for you.',
      {
        access:
          'The owner and managers set the rate. They and accountants run the report and settlement. Only the owner locks a period.',
      },
    ],
  },
};
