import type { GuideArticle } from '../article';

export const reports: GuideArticle = {
  id: 'reports',
  screens: ['Reports', 'Report', 'ScheduledReports', 'SavedReport'],
  ar: {
    title: 'التقارير وتصديرها وجدولتها',
    keywords: [
      'تقرير',
      'أرباح الشهر',
      'كم ربحت',
      'كسبت كام',
      'إحصائيات',
      'الأكثر مبيعاً',
      'أكثر صنف',
      'ميزانية',
      'قيود',
      'للمحاسب',
      'يومي',
      'أسبوعي',
      'شهري',
    ],
    body: [
      {
        steps: [
          'افتح «التقارير» واختر التقرير: «الأرباح والخسائر» لتعرف ربحك، أو «مبيعات الأصناف» لتعرف ما يُباع أكثر.',
          'اختر الفترة من أعلى الشاشة. وفي تقارير الأرصدة، كأعمار الديون، اختر «نهاية الشهر الماضي» أو «تاريخ آخر».',
          'اضغط السطر لترى المستندات التي وراء رقمه.',
          'اضغط رمز «تصدير» ثم «مشاركة PDF». ملفات «إكسل» و«CSV» تحتاج إلى نسخة مفعّلة.',
        ],
      },
      'لمحاسبك «ميزان المراجعة» و«الميزانية العمومية» و«دفتر اليومية».',
      'ليجهز تقرير كل يوم أو أسبوع أو شهر افتح «التقارير المجدولة» واضغط «جدولة تقرير». تجده بعد نهاية فترته في «التقارير الجاهزة» على هذا الهاتف، ولا يُرسل إلى أحد. يُحفظ من كل جدولة آخر 60 تقريراً، وإن كانت طويلة جداً بقيت من أقدمها «المجاميع فقط».',
      {
        access:
          'للمالك والمدير والمحاسب، أو بصلاحية «رؤية التقارير». أرقام الكلفة والربح تحتاج إلى «رؤية الكلفة والأرباح».',
      },
    ],
  },
  en: {
    title: 'Reports, exports and schedules',
    keywords: [
      'earn',
      'best sellers',
      'top selling',
      'statistics',
      'monthly profit',
      'accountant',
      'ledger',
      'daily',
      'weekly',
      'make',
      'made',
      'last month',
    ],
    body: [
      {
        steps: [
          'Open “Reports” and choose one: “Profit and loss” for your profit, or “Sales by item” for what sells most.',
          'Choose the period at the top. In a report of balances, such as aging, choose “End of last month” or “Another date”.',
          'Tap a row to see the documents behind its figure.',
          'Tap the “Export” icon, then “Share as PDF”. “Excel” and “CSV” files need the activated version.',
        ],
      },
      'For your accountant there are the “Trial balance”, “Balance sheet” and “Journal”.',
      'To have a report ready every day, week or month, open “Scheduled reports” and tap “Schedule a report”. After its period ends it is in the “Inbox” on this phone; it is not sent to anyone. A schedule keeps its latest 60 reports, and if they are very long the older ones keep their “Totals only”.',
      {
        access:
          'For the owner, managers and accountants, or with the permission “See reports”. Cost and profit figures need “See costs and profit”.',
      },
    ],
  },
};
