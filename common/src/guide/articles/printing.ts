import type { GuideArticle } from '../article';

export const printing: GuideArticle = {
  id: 'printing',
  screens: ['PrinterSettings'],
  ar: {
    title: 'ربط الطابعة ومشاكل الطباعة',
    keywords: [
      'برنتر',
      'بلوتوث',
      'حرارية',
      'أطبع',
      'ما تطبع',
      'مش بتطبع',
      'ما عم تطبع',
      'أشبك',
      'أوصل',
      'وصل',
      'إيصال',
      'ريسيت',
      'رول',
      'درج النقد',
    ],
    body: [
      'يطبع التطبيق على الطابعات الحرارية التي تدعم البلوتوث منخفض الطاقة (BLE). تأكد من ذلك قبل شراء الطابعة.',
      {
        steps: [
          'شغّل الطابعة والبلوتوث، وافتح «الإعدادات» ثم «الطابعات».',
          'اضغط «اختر طابعة الفواتير»، واسمح باستعمال البلوتوث، واختر طابعتك.',
          'حدّد «عرض الورق»: 58 أو 80 ملم.',
          'اضغط «طباعة صفحة تجريبية».',
        ],
      },
      'شغّل «طباعة تلقائية» ليخرج الوصل بعد كل بيع، و«فتح درج النقد» إن كان الدرج موصولاً بالطابعة.',
      'إن فشلت الطباعة فالفاتورة محفوظة، فلا تُعد البيع. تأكد من أن الطابعة تعمل وفيها ورق وغير متصلة بهاتف آخر، ثم اضغط «إعادة المحاولة» أو «مشاركة PDF».',
      { access: 'متاح للجميع. تُختار الطابعة على كل هاتف وحده.' },
    ],
  },
  en: {
    title: 'Connecting a printer, and printing problems',
    keywords: ['Bluetooth', 'thermal', 'receipt', 'not printing', 'paper', 'pair', 'cash drawer'],
    body: [
      'The app prints on thermal printers that support Bluetooth Low Energy (BLE). Check that before you buy one.',
      {
        steps: [
          'Turn on the printer and Bluetooth, then open “Settings” and “Printers”.',
          'Tap “Choose the receipt printer”, allow Bluetooth and choose your printer.',
          'Set the “Paper width”: 58 or 80 mm.',
          'Tap “Print a test page”.',
        ],
      },
      'Turn on “Print automatically” for a receipt after every sale, and “Open the cash drawer” if a drawer is wired to the printer.',
      'If printing fails, the invoice is already saved, so do not repeat the sale. Check that the printer is on, has paper and is not connected to another phone, then tap “Try again” or “Share as PDF”.',
      { access: 'Open to everyone. Each phone chooses its own printer.' },
    ],
  },
};
