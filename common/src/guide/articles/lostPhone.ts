import type { GuideArticle } from '../article';

export const lostPhone: GuideArticle = {
  id: 'lostPhone',
  screens: ['Backup', 'Setup', 'Restore', 'RemovedDevice'],
  ar: {
    title: 'ضاع الهاتف أو اشتريت هاتفاً جديداً',
    keywords: [
      'موبايل',
      'جوال',
      'تلفون',
      'تليفون',
      'انسرق',
      'اتسرق',
      'انباك',
      'سرق',
      'خرب',
      'باظ',
      'فرمتة',
      'غيرت الجهاز',
      'نقل البيانات',
      'حذفت التطبيق',
    ],
    body: [
      'إن كان للمتجر جهاز آخر متزامن فبياناتك عليه. اختر في الهاتف الجديد «الانضمام إلى متجر موجود»، ثم أزل القديم من «الأجهزة» في «المزامنة». وإن كان الضائع هو الرئيسي فاضغط أولاً «اجعل هذا الجهاز رئيسياً» على الجهاز الباقي. وإن لم يكن عندك جهاز آخر:',
      {
        steps: [
          'ثبّت التطبيق على الهاتف الجديد، واحفظ فيه آخر ملف نسخة أرسلته.',
          'اضغط «استرجاع نسخة احتياطية» في أول شاشة، واختر الملف واكتب «رمز الاسترجاع».',
          'اختر الهاتف الذي ضاع ليأخذ الجديد صندوقه، ثم اضغط «استرجاع». ادخل بالرمز السري الذي كان لك في تاريخ النسخة.',
          'أدخل ما جرى بعد تاريخ النسخة. تبدأ الفواتير برمز جهاز جديد حتى لا تتكرر أرقامها.',
          'سجّل الدخول ببريدك في «التفعيل»، وأزل الهاتف القديم من الاشتراك.',
        ],
      },
      'إن انضم الجديد بالمزامنة وأزلت القديم، تنبّهك «الرئيسية» إلى إغلاق ورديته ثم تحويل نقد صندوقه. حوّله قبل فتح أول وردية على الجديد، وإلا حُسب مرتين.',
      'إن كان القديم ما زال معك فأرسل منه نسخة جديدة أولاً. وبلا نسخة خارج الهاتف ولا جهاز متزامن لا يمكن استعادة البيانات. الهاتف المُزال يُخفي المتجر حين يتصل بالجهاز الرئيسي، ولا يُمسح ما عليه.',
      { access: 'للمالك وحده.' },
    ],
  },
  en: {
    title: 'A lost, broken or new phone',
    keywords: ['stolen', 'mobile', 'replace', 'change phone', 'move data', 'factory reset', 'uninstalled'],
    body: [
      'If the shop has another synced device, your data is on it. Choose “Join an existing shop” on the new phone, then remove the old one from “Devices” in “Sync”. If the lost phone was the main device, first tap “Make this the main device” on the remaining one. Without another device:',
      {
        steps: [
          'Install the app on the new phone, and save on it the last backup file that you sent.',
          'Tap “Restore a backup” on the first screen, choose the file and type the “Recovery code”.',
          'Choose the phone that was lost, to take over its register, then tap “Restore”. Unlock with the PIN that you had on the backup’s date.',
          'Enter what happened after the backup’s date. Invoices start with a new device code, so no number repeats.',
          'Sign in with your e-mail under “Activation”, and remove the old phone from the subscription.',
        ],
      },
      'If the new phone joined by sync and you removed the old one, “Home” asks you to close its shift and then transfer its cash. Transfer it before the first shift on the new phone, or it counts twice.',
      'If you still have the old phone, send a fresh backup from it first. With no backup outside the phone and no synced device, the data cannot be recovered. A removed phone hides the shop once it reaches the main device, but is not erased.',
      { access: 'For the owner only.' },
    ],
  },
};
