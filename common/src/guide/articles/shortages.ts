import type { GuideArticle } from '../article';

export const shortages: GuideArticle = {
  id: 'shortages',
  screens: ['StockAlerts', 'Reorder'],
  ar: {
    title: 'تنبيهات المخزون: النواقص والراكد والطلبيات',
    keywords: [
      'خلص',
      'خلصان',
      'يخلص',
      'قرب يخلص',
      'نفد',
      'ناقص',
      'حد الطلب',
      'طلبية',
      'أطلب',
      'أوردر',
      'راكد',
      'واقف',
      'نايمة',
      'ما ينباع',
      'مش بيتباع',
      'نفاد',
      'أوشك',
    ],
    body: [
      'في «تنبيهات المخزون» أربع قوائم: «النواقص» و«قريبة الانتهاء» و«المنتهية» و«الراكدة».',
      'يظهر الصنف في «النواقص» حين ينزل رصيده الصالح للبيع، بلا المنتهي والموقوف، إلى «الحد الأدنى للمخزون»، وتكتبه في «تفاصيل إضافية» عند تعديل الصنف. ويظهر في «الراكدة» إن بقي في المخزن 60 يوماً ولم يُبع منه، والأطول ركوداً أولاً. لتجهيز طلبية:',
      {
        steps: [
          'اضغط «طلبيات مقترحة» تحت قائمة النواقص.',
          'اختر المدة في «كمية تكفي لمدة». يُحسب المقترح من مبيعاتك الأخيرة والحد الأدنى، ويشمل ما نفد.',
          'اختر المورد وأرسل له الطلبية من «مشاركة PDF»، ثم اضغط «فتح مسودة شراء»، وأكملها حين تصل البضاعة.',
        ],
      },
      { access: 'التنبيهات للجميع. الطلبيات للمالك والمدير.' },
    ],
  },
  en: {
    title: 'Stock alerts: shortages, slow stock and reordering',
    keywords: ['low stock', 'running out', 'out of stock', 'order', 'restock', 'dead stock', 'not selling'],
    body: [
      '“Stock alerts” has four lists: “Shortages”, “Near expiry”, “Expired” and “Slow-moving”.',
      'An item is in “Shortages” once its stock, without expired and stopped lots, falls to its “Minimum stock”, which you set under “More details” when you edit it. It is “Slow-moving” after 60 days in stock without a sale; the longest idle comes first. To prepare an order:',
      {
        steps: [
          'Tap “Reorder suggestions” under the shortage list.',
          'Choose a period under “Buy enough for”. Suggestions come from recent sales and minimum stock, and include what has run out.',
          'Choose the supplier, send the order with “Share as PDF”, and tap “Open as a purchase draft”. Finish it when the goods arrive.',
        ],
      },
      { access: 'Alerts are for everyone. Reordering is for the owner and managers.' },
    ],
  },
};
