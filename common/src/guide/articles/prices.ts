import type { GuideArticle } from '../article';

export const prices: GuideArticle = {
  id: 'prices',
  screens: ['BulkPriceChange', 'BulkPricePreview', 'Items'],
  ar: {
    title: 'رفع الأسعار أو خفضها',
    keywords: [
      'أغير السعر',
      'أرفع',
      'أزود',
      'أغلي',
      'غلاء',
      'غليت',
      'أرخص',
      'تسعير',
      'نسبة',
      'كل الأسعار',
      'مرة واحدة',
    ],
    body: [
      'لتغيير سعر صنف واحد افتحه واضغط رمز «تعديل». ولتغيير أسعار كثيرة دفعة واحدة:',
      {
        steps: [
          'افتح «الأصناف» واختر «تعديل الأسعار» من «خيارات أخرى».',
          'اختر «المجموعة» أو «كل الأصناف»، ثم «زيادة» أو «تخفيض»، واكتب «النسبة».',
          'حدّد «الأسعار المشمولة»، واكتب رقماً في «التقريب إلى أقرب» إن أردت أسعاراً بلا كسور.',
          'اضغط «معاينة» وراجع النتيجة، ثم «اعتماد الأسعار الجديدة».',
        ],
      },
      'لا تتغيّر الفواتير السابقة. وإن كان سعر الصنف يتبع الدولار فاختر له «عملة أسعار البيع» في «تفاصيل إضافية»، فيُحوَّل بسعر الصرف يوم البيع.',
      { access: 'للمالك والمدير، أو بصلاحية «تعديل الأصناف والأسعار».' },
    ],
  },
  en: {
    title: 'Raising or lowering prices',
    keywords: ['bulk', 'reprice', 'increase', 'inflation', 'percent', 'all prices at once'],
    body: [
      'To change one item’s price, open it and tap the “Edit” icon. To change many at once:',
      {
        steps: [
          'Open “Items” and choose “Change prices” under “More actions”.',
          'Choose a “Group” or “All items”, then “Increase” or “Decrease”, and type the “Percentage”.',
          'Choose the “Prices to change”, and fill in “Round to the nearest” if you want round prices.',
          'Tap “Preview”, check the result, then tap “Apply new prices”.',
        ],
      },
      'Earlier invoices do not change. If an item’s price follows the dollar, set its “Currency of the selling prices” under “More details”, and it is converted at the rate on the day of the sale.',
      { access: 'For the owner and managers, or with the permission “Edit items and prices”.' },
    ],
  },
};
