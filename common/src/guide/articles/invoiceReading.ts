import type { GuideArticle } from '../article';

export const invoiceReading: GuideArticle = {
  id: 'invoiceReading',
  screens: ['InvoiceScan', 'InvoiceReview'],
  ar: {
    title: 'قراءة فاتورة المورد بالكاميرا',
    keywords: [
      'أصور',
      'تصوير',
      'صورة',
      'سكان',
      'ذكاء اصطناعي',
      'يقرأ',
      'يقرا',
      'تلقائي',
      'بدون كتابة',
      'بي دي اف',
      'إشعار دائن',
    ],
    body: [
      'يقرأ التطبيق الأصناف والكميات والأسعار من صورة الفاتورة أو ملفها. تُرسل الفاتورة لتُقرأ عبر الإنترنت، وتحتاج إلى نسخة مفعّلة.',
      {
        steps: [
          'افتح «قراءة فاتورة» واضغط «تصوير الفاتورة»، أو اختر «المعرض» أو «ملف PDF». افرد الورقة في ضوء جيد.',
          'أضف «صفحة أخرى» إن لزم، ثم اضغط «اقرأ الفاتورة».',
          'في «مراجعة الفاتورة» اختر «ربط بصنف» أو «صنف جديد» لكل سطر لم يُعرف صنفه.',
          'قارن الكمية والوحدة والسعر بالأصل، فالقراءة قد تخطئ. اضغط السطر لتصححه.',
          'اضغط «حفظ الشراء» وحدّد طريقة الدفع، أو «حفظ كمسودة».',
        ],
      },
      'يتذكر التطبيق ربط الأصناف لفواتير المورد القادمة. وما لم تكمله تجده تحت «بانتظار المراجعة». إن تعذّرت القراءة فأدخل الفاتورة من «شراء».',
      'الضريبة المستقطعة (الخصم من المنبع) لا تنقص الكلفة، وتبقى في حساب المورد. حين تدفعها إلى الضرائب سجّلها دفعةً لهذا المورد.',
      'السطر السالب في الفاتورة يُحفظ مرتجعاً يُخصم منها، فتدفع الفرق فقط. والإشعار الدائن يُحفظ مرتجعاً من فاتورة الشراء التي يذكرها؛ فإن ظهر «مرتجع بلا فاتورة شراء» فاضغطه واخترها. وإن كان السطر خصماً والبضاعة باقية عندك فاضغط صنفه واختر «خصم فقط، بلا إرجاع بضاعة».',
      { access: 'للمالك والمدير، أو بصلاحيتي «قراءة الفواتير بالذكاء الاصطناعي» و«الشراء من الموردين».' },
    ],
  },
  en: {
    title: 'Reading a supplier’s invoice with the camera',
    keywords: ['photo', 'picture', 'OCR', 'AI', 'scan invoice', 'automatic', 'without typing', 'credit note', 'rebate'],
    body: [
      'The app reads items, quantities and prices from a photo or file of the invoice. The invoice is sent over the internet to be read, and you need the activated version.',
      {
        steps: [
          'Open “Read an invoice” and tap “Take a photo”, or choose “Gallery” or “PDF file”. Lay the page flat in good light.',
          'Add “Another page” if needed, then tap “Read the invoice”.',
          'In “Review the invoice”, tap “Choose an item” or “New item” on each line whose item is unknown.',
          'Compare the quantity, unit and price with the original, since reading can be wrong. Tap a line to correct it.',
          'Tap “Save purchase” and choose how you paid, or tap “Save draft”.',
        ],
      },
      'The app remembers your choices for that supplier’s next invoices. Unfinished ones wait under “Awaiting review”. If the invoice cannot be read, enter it in “Purchase”.',
      'Withheld tax does not lower the cost, and stays on the supplier’s account. When you pay it to the tax office, record that as a payment to this supplier.',
      'A negative line is saved as a return and deducted from the invoice, so you pay only the difference. A credit note is saved as a return against the purchase that it names; if it shows “Return without a purchase”, tap that and choose one. If a line is a discount and you keep the goods, tap its item and choose “A discount: no goods go back”.',
      {
        access: 'For the owner and managers, or with the permissions “Read invoices with AI” and “Buy from suppliers”.',
      },
    ],
  },
};
