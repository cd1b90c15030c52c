import type { GuideArticle } from '../article';

export const expiry: GuideArticle = {
  id: 'expiry',
  screens: ['WriteOff', 'StockAlerts'],
  ar: {
    title: 'تواريخ الصلاحية وإتلاف المنتهي والتالف',
    keywords: [
      'إكسباير',
      'اكسبير',
      'تنتهي',
      'منتهية',
      'صلاحيتها',
      'أدوية',
      'دواء',
      'صيدلية',
      'خربان',
      'خربت',
      'بايظ',
      'مكسور',
      'انكسر',
      'انكسرت',
      'هالك',
      'توالف',
      'إعدام',
      'مسروق',
      'باظت',
      'مدتها',
      'تلفت',
    ],
    body: [
      'اكتب «تاريخ الانتهاء» عند الشراء كما على العبوة، مثل 06/28، فيبيع التطبيق من الدفعة الأقرب انتهاءً أولاً ويتخطى المنتهية. ولبيع دفعة بعينها اضغط سطر الصنف في البيع واختر «الدفعة».',
      'تعرض «قريبة الانتهاء» في «تنبيهات المخزون» ما ينتهي خلال 30 يوماً، ويمكن تغيير المدة من أعلى القائمة. بِعه قبل فوات وقته، أو اضغط سطره واختر «إرجاع إلى المورد». وفي «المنتهية» زر «إتلاف كل المنتهي». ولإخراج التالف أو المفقود:',
      {
        steps: [
          'افتح «الجرد والمخزون» ثم «إتلاف بضاعة».',
          'اختر «السبب»، وأضف الأصناف وكمياتها.',
          'اضغط «حفظ سند الإتلاف». تنقص الكمية وتُخصم كلفتها من الربح. ومن رمز المشاركة في السند تحصل على محضر بصيغة PDF.',
        ],
      },
      { access: 'الإتلاف للمالك والمدير، أو بصلاحية «تسوية المخزون». بيع المنتهي يحتاج إلى «موافقة المدير».' },
    ],
  },
  en: {
    title: 'Expiry dates and writing off goods',
    keywords: [
      'expire',
      'best before',
      'shelf life',
      'medicine',
      'pharmacy',
      'FEFO',
      'damaged',
      'broken',
      'spoiled',
      'waste',
      'stolen',
      'expiring products',
    ],
    body: [
      'Type the “Expiry date” when you buy, as the pack prints it (06/28), and the app sells the lot that expires first and skips expired ones. To sell a particular batch, tap the item’s line in the sale and choose its “Lot”.',
      '“Near expiry” in “Stock alerts” lists what expires within 30 days; the period can be changed at the top of the list. Sell it in time, or tap its row and choose “Return to supplier”. The “Expired” list has “Write off all expired stock”. For damaged or lost goods:',
      {
        steps: [
          'Open “Stock control”, then “Write off stock”.',
          'Choose the “Reason”, and add the items and quantities.',
          'Tap “Save write-off”. Stock falls, and its cost is taken from profit. The share icon on the document makes a PDF record.',
        ],
      },
      {
        access:
          'Write-offs are for the owner and managers, or with the permission “Adjust stock”. Selling expired goods needs “Manager approval”.',
      },
    ],
  },
};
