import type { GuideArticle } from '../article';

export const labels: GuideArticle = {
  id: 'labels',
  screens: ['Labels', 'ScaleLabelSettings'],
  ar: {
    title: 'ملصقات الباركود وملصقات الميزان',
    keywords: [
      'ستيكر',
      'استيكر',
      'ليبل',
      'لاصق',
      'لزقة',
      'تيكت',
      'بدون باركود',
      'ميزان',
      'وزن',
      'كيلو',
      'غرام',
      'خضار',
      'جبن',
      'لحم',
    ],
    body: [
      'اختر «طابعة الملصقات» وقياس الملصق في «الطابعات»، ثم:',
      {
        steps: [
          'افتح الصنف أو فاتورة الشراء واختر «طباعة ملصقات».',
          'بعد الشراء يُقترح ملصق لكل علبة أو كرتون اشتريته. إن كنت تبيعها مفردة فشغّل «ملصق لكل قطعة داخل العبوة».',
          'إن لم يكن للصنف باركود فاضغط «إنشاء باركود داخلي».',
          'حدّد العدد واضغط «طباعة الملصقات»، أو «مشاركة PDF» لطباعتها على ورق عادي.',
        ],
      },
      'ولتبيع بالوزن من ميزان يطبع باركوداً:',
      {
        steps: [
          'افتح «الإعدادات» ثم «ملصقات الميزان»، وشغّل «قراءة ملصقات الميزان».',
          'حدّد هل يحمل الباركود «الوزن» أم «السعر»، وبأي أرقام يبدأ، وعدد خاناته.',
          'اضغط «جرّب ملصقاً من ميزانك» للتأكد، ثم «حفظ».',
          'اكتب رقم كل صنف في الميزان في حقل «الباركود» لذلك الصنف.',
        ],
      },
      { access: 'الطباعة لكل من يفتح الصنف. إنشاء الباركود وضبط الميزان للمالك والمدير.' },
    ],
  },
  en: {
    title: 'Barcode labels and scale labels',
    keywords: ['sticker', 'price tag', 'shelf label', 'generate barcode', 'weigh', 'weight', 'kilo', 'deli'],
    body: [
      'Choose the “Label printer” and label size in “Printers”, then:',
      {
        steps: [
          'Open the item or the purchase and choose “Print labels”.',
          'A purchase suggests a label for each box or carton bought. If you sell their contents singly, turn on “Label the pieces inside each pack”.',
          'If an item has no barcode, tap “Create internal barcodes”.',
          'Set the number and tap “Print labels”, or “Share as PDF” to print on plain paper.',
        ],
      },
      'To sell by weight from a scale that prints barcodes:',
      {
        steps: [
          'Open “Settings”, then “Scale labels”, and turn on “Read scale labels”.',
          'Say whether the barcode holds the “Weight” or the “Price”, which digits it starts with, and how long its parts are.',
          'Tap “Try a label from your scale” to check, then “Save”.',
          'Enter each item’s code on the scale as that item’s “Barcode”.',
        ],
      },
      {
        access:
          'Anyone who can open the item can print. Creating barcodes and setting up the scale are for the owner and managers.',
      },
    ],
  },
};
