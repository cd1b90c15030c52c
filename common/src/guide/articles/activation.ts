import type { GuideArticle } from '../article';

export const activation: GuideArticle = {
  id: 'activation',
  screens: ['Activation', 'ActivationPayment'],
  ar: {
    title: 'الفترة التجريبية وتفعيل التطبيق',
    keywords: [
      'اشتراك',
      'أشترك',
      'أفعل',
      'ترخيص',
      'رخصة',
      'تجديد',
      'أجدد',
      'مجاني',
      'ببلاش',
      'النسخة الكاملة',
      'سعر البرنامج',
      'خلصت التجربة',
    ],
    body: [
      'الفترة التجريبية 30 يوماً. البيع والتقارير والطباعة والمزامنة والنسخ الاحتياطي تعمل دائماً، حتى بعد انتهائها. أما الملفات التجارية والاستيراد والتصدير وقراءة الفواتير والمساعد فلا تعمل إلا بالتفعيل.',
      {
        steps: [
          'اتصل بالإنترنت وافتح «الإعدادات» ثم «التفعيل».',
          'اكتب «البريد الإلكتروني» واضغط «أرسل الرمز».',
          'اكتب الأرقام الستة التي تصلك خلال عشر دقائق، واضغط «تسجيل الدخول».',
          'اضغط «ادفع وفعّل» واتبع صفحة الدفع. إن تأخر التأكيد فاضغط «تحقق الآن».',
        ],
      },
      'اتصل بالإنترنت مرة كل 30 يوماً على الأقل ليبقى التفعيل سارياً. تأخذ بقية أجهزة المتجر التفعيل بالمزامنة، ضمن عدد أجهزة اشتراكك.',
      { access: 'للمالك وحده.' },
    ],
  },
  en: {
    title: 'The trial and activating the app',
    keywords: [
      'subscription',
      'subscribe',
      'licence',
      'license',
      'renew',
      'free',
      'full version',
      'upgrade',
      'premium',
    ],
    body: [
      'The trial lasts 30 days. Selling, reports, printing, sync and backups always work, even after it ends. Business profiles, import and export, invoice reading and the assistant work only after activation.',
      {
        steps: [
          'Connect to the internet and open “Settings”, then “Activation”.',
          'Type your “E-mail address” and tap “Send the code”.',
          'Within ten minutes, type the six digits that you receive and tap “Sign in”.',
          'Tap “Pay and activate” and follow the payment page. If confirmation is slow, tap “Check now”.',
        ],
      },
      'Connect to the internet at least once every 30 days to keep the activation valid. The shop’s other devices get it through sync, up to your subscription’s device limit.',
      { access: 'For the owner only.' },
    ],
  },
};
