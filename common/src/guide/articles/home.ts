import type { GuideArticle } from '../article';

export const home: GuideArticle = {
  id: 'home',
  screens: ['Home', 'Calculator'],
  ar: {
    title: 'الشاشة الرئيسية ويوم العمل',
    keywords: ['واجهة', 'منيو', 'حاسبة', 'آلة حاسبة', 'روتين', 'كل يوم', 'مبيعات اليوم', 'بعنا النهارده'],
    body: [
      'تعرض «الرئيسية» مبيعات اليوم و«النقد في الصندوق» وحالة الوردية. وتحت «يحتاج انتباهك» تجد النواقص وما قارب الانتهاء والشيكات والمصاريف المستحقة، وما يلزم مراجعته بعد المزامنة، والسنة التي انتهت ولم تُقفل. اضغط أي سطر لترى تفاصيله.',
      {
        steps: [
          'في الصباح عدّ النقد وافتح الوردية.',
          'اضغط «بيع جديد» وابدأ البيع، أو امسح أول صنف بقارئ الباركود الموصول بالهاتف.',
          'سجّل كل شراء ومصروف وتسديد في وقته، ليبقى الصندوق مطابقاً.',
          'في آخر اليوم عدّ النقد وأغلق الوردية.',
        ],
      },
      'زر «القائمة» (ثلاثة خطوط في أعلى الشاشة) يفتح بقية الأقسام في مجموعات، وفي أسفلها «الحاسبة» و«الدليل» و«الإعدادات». وزر «خيارات أخرى» (ثلاث نقاط) يعرض الأوامر الإضافية في الشاشات التي يظهر فيها.',
      { access: 'متاحة للجميع. يرى كل مستخدم ما تسمح به صلاحياته، ويرى الكاشير مبيعات ورديته فقط.' },
    ],
  },
  en: {
    title: 'Home and the working day',
    keywords: ['dashboard', 'main screen', 'drawer', 'daily routine', 'calculator', 'takings today'],
    body: [
      '“Home” shows today’s sales, the “Cash in register” and the shift. “Needs attention” lists low stock, goods near expiry, cheques and expenses that are due, what to review after a sync, and a year that has ended and is not closed. Tap a row to see its details.',
      {
        steps: [
          'In the morning, count the cash and open a shift.',
          'Tap “New sale” and start selling, or scan the first item with a barcode scanner that is connected to the phone.',
          'Record each purchase, expense and payment when it happens, so that the register stays right.',
          'At the end of the day, count the cash and close the shift.',
        ],
      },
      'The “Menu” button (three lines at the top) opens the other sections in groups, with the “Calculator”, “Guide” and “Settings” at the bottom. Where you see “More actions” (three dots), it lists that screen’s other commands.',
      {
        access:
          'Open to everyone. Each user sees what their permissions allow, and a cashier sees only the sales of their shift.',
      },
    ],
  },
};
