import type { GuideArticle } from '../article';

export const lotRecall: GuideArticle = {
  id: 'lotRecall',
  screens: ['LotSearch', 'LotTrace', 'StockOperations'],
  ar: {
    title: 'تتبّع دفعة مسحوبة من السوق',
    keywords: [
      'سحب دواء',
      'سحبت',
      'تشغيلة',
      'وجبة',
      'طبخة',
      'باتش',
      'لوت',
      'استدعاء',
      'تعميم',
      'وزارة الصحة',
      'من اشترى',
    ],
    body: [
      'إن سحبت الشركة دفعة من دواء أو غذاء فيمكنك أن تعرف أين ذهبت، حتى لو نفدت من عندك.',
      {
        steps: [
          'افتح «الجرد والمخزون» ثم «تتبّع دفعة».',
          'اكتب «رقم الدفعة»، أو امسح الرمز المربع على العلبة.',
          'اختر الدفعة لترى «المتبقي في المخزون»، ومن ورّدها، ومن اشتراها.',
          'اضغط «إيقاف بيع الدفعة». يتخطاها البيع ويرفض علبتها عند مسح رمزها المربع، وكذلك على أجهزتك الأخرى بعد مزامنتها.',
          'اتصل بالزبائن من رمز الهاتف، ثم اضغط «إرجاع إلى المورد» أو «إتلاف» لإخراج الباقي.',
        ],
      },
      'ارفع العلب من الرف، فالباركود العادي لا يدل على الدفعة. وللتراجع اضغط «السماح ببيعها من جديد».',
      'من اشترى دون أن يُسجَّل اسمه يظهر ضمن «زبائن نقديون». ولا يمكن تتبّع دفعة لم يُكتب رقمها عند إدخالها.',
      { access: 'للمالك والمدير، أو بصلاحية «تسوية المخزون».' },
    ],
  },
  en: {
    title: 'Tracing a recalled lot',
    keywords: ['recall', 'batch number', 'withdrawn', 'who bought'],
    body: [
      'When a maker recalls a lot of medicine or food, you can see where it went, even if it has sold out.',
      {
        steps: [
          'Open “Stock control”, then “Trace a lot”.',
          'Type the “Lot number”, or scan the square code on the pack.',
          'Choose the lot to see what is “Remaining in stock”, who supplied it and who bought it.',
          'Tap “Stop selling this lot”. Sales skip it and refuse a pack whose square code names it, on your other devices too once they sync.',
          'Call the customers with the phone icon, then tap “Return to supplier” or “Write off” for the rest.',
        ],
      },
      'Take the packs off the shelf, because an ordinary barcode does not name the lot. To undo the stop, tap “Allow selling again”.',
      'Buyers whose names were not recorded appear as “Cash customers”. A lot whose number was never entered cannot be traced.',
      { access: 'For the owner and managers, or with the permission “Adjust stock”.' },
    ],
  },
};
