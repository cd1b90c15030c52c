import type { GuideArticle } from '../article';

export const currencies: GuideArticle = {
  id: 'currencies',
  screens: ['Currencies', 'NewCurrency', 'Currency', 'RateHistory', 'Revaluation'],
  ar: {
    title: 'العملات وسعر الصرف',
    keywords: [
      'دولار',
      'دينار',
      'ليرة',
      'ريال',
      'جنيه',
      'يورو',
      'سعر الدولار',
      'تصريف',
      'صرافة',
      'عملة ثانية',
      'فرق عملة',
      'تقريب',
      'كسور',
      'صعد',
      'ارتفع',
    ],
    body: [
      {
        steps: [
          'افتح «الإعدادات» ثم «العملات وأسعار الصرف»، واضغط «إضافة عملة».',
          'اختر العملة، واكتب في «سعر الصرف» مبلغين متساويين في القيمة، مثل 100 دولار و150000 دينار.',
          'اكتب في «تقريب النقد إلى» أصغر فئة تتعامل بها إن أردت، ثم اضغط «حفظ».',
        ],
      },
      'لا يتحدّث السعر وحده، فافتح العملة وعدّله كلما تغيّر، من هنا أو من «الصناديق والمصارف». يسري الجديد على المستندات الجديدة فقط، وتجد السابق في «سجل أسعار الصرف». والمستند المؤرَّخ بيوم سابق يأخذ سعر ذلك اليوم.',
      'يبقى الدين بعملته، وإن سُدّد بسعر آخر ظهر الفرق ربحاً أو خسارة. وللتصريف استعمل «تحويل» في «الصناديق والمصارف».',
      'في نهاية الفترة تُظهر «إعادة تقييم العملات» في «الصناديق والمصارف» قيمة أرصدتك الأجنبية بسعر ذلك اليوم. تُعكس في اليوم التالي ولا تغيّر أي دين، وتتحدّث وحدها مع ما تضيفه أو تصحّحه بعدها.',
      { access: 'للمالك والمدير والمحاسب، أو بصلاحية «تغيير أسعار الصرف». إعادة التقييم بصلاحية «الصناديق والمصارف».' },
    ],
  },
  en: {
    title: 'Currencies and exchange rates',
    keywords: ['dollar', 'dinar', 'euro', 'foreign', 'FX', 'convert', 'rounding', 'revalue'],
    body: [
      {
        steps: [
          'Open “Settings”, then “Currencies and rates”, and tap “Add currency”.',
          'Choose the currency. Under “Exchange rate”, type two amounts of equal value, such as 100 dollars and 150000 dinars.',
          'If you wish, type the smallest note that you handle in “Round cash to”, then tap “Save”.',
        ],
      },
      'Rates do not update themselves, so open the currency and edit its rate when it moves, here or in “Cash and banks”. The new rate applies to new documents only, and earlier ones are in “Rate history”. A back-dated document takes the rate of its date.',
      'A debt stays in its currency. If it is paid at another rate, the difference is a gain or loss. To exchange money, use “Transfer” in “Cash and banks”.',
      'At the end of a period, “Currency revaluation” in “Cash and banks” values your foreign balances at that day’s rate. It reverses on the next day and changes no debt. It follows entries that you add or correct later.',
      {
        access:
          'For the owner, managers and accountants, or with the permission “Change exchange rates”. Revaluation needs “Manage cash and banks”.',
      },
    ],
  },
};
