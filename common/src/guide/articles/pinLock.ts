import type { GuideArticle } from '../article';

export const pinLock: GuideArticle = {
  id: 'pinLock',
  screens: ['Lock', 'ChangePin'],
  ar: {
    title: 'قفل التطبيق والدخول بالرمز السري',
    keywords: [
      'باسورد',
      'كلمة السر',
      'الرقم السري',
      'مقفول',
      'انقفل',
      'اتقفل',
      'يقفل لوحده',
      'مسكر',
      'أفوت',
      'أخش',
      'تبديل المستخدم',
      'أغير الرمز',
    ],
    body: [
      'لكل مستخدم رمز سري خاص به، وتُسجَّل كل عملية باسم من دخل.',
      { steps: ['اختر اسمك إن كان في المتجر أكثر من مستخدم.', 'أدخل رمزك السري.', 'اضغط «دخول».'] },
      'بعد خمس محاولات خاطئة يتوقف الدخول 60 ثانية. انتظر ثم حاول مرة أخرى.',
      'يُقفل التطبيق تلقائياً بعد 5 دقائق بلا استعمال، ما لم تُغيَّر المدة في «الإعدادات». إن عدت أنت وجدت عملك كما تركته، وإن دخل مستخدم آخر بدأ من «الرئيسية».',
      'لتسليم الهاتف لغيرك اضغط رمز «قفل» في أعلى «الرئيسية». ولتغيير رمزك افتح «الإعدادات» ثم «تغيير رمزي السري».',
      { access: 'متاح لكل مستخدم غير موقوف.' },
    ],
  },
  en: {
    title: 'Unlocking the app with your PIN',
    keywords: ['password', 'passcode', 'log in', 'sign in', 'locked out', 'switch user', 'auto-lock', 'change PIN'],
    body: [
      'Each user has their own PIN, and everything they do is recorded under their name.',
      { steps: ['Choose your name if the shop has several users.', 'Enter your PIN.', 'Tap “Unlock”.'] },
      'After five wrong PINs, the app refuses entry for 60 seconds. Wait, then try again.',
      'The app locks itself after 5 minutes without use, unless that time was changed in “Settings”. You return to your work as you left it; another user starts at “Home”.',
      'To hand the phone over, tap the “Lock” icon at the top of “Home”. To change your PIN, open “Settings”, then “Change my PIN”.',
      { access: 'Open to every user who is not disabled.' },
    ],
  },
};
