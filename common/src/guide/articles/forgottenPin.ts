import type { GuideArticle } from '../article';

export const forgottenPin: GuideArticle = {
  id: 'forgottenPin',
  screens: ['ResetPin', 'Lock', 'Users'],
  ar: {
    title: 'نسيت الرمز السري',
    keywords: [
      'ناسي',
      'نسي',
      'نسيت الباسورد',
      'كلمة السر',
      'الرقم السري',
      'مش فاكر',
      'ما أتذكر',
      'ما أذكر',
      'تصفير الرمز',
    ],
    body: [
      'إن نسي موظف رمزه يفتح المالك «المستخدمون»، ويختار اسمه، ثم يضغط «تعيين رمز سري جديد». أما إن نسي المالك رمزه:',
      {
        steps: [
          'اضغط «نسيت الرمز؟» في أعلى شاشة الدخول.',
          'اكتب «رمز الاسترجاع»، أو «كلمة مرور النسخ» إن عيّنتها على هذا الهاتف.',
          'اكتب «الرمز الجديد» مرتين، ثم اضغط «حفظ ودخول».',
        ],
      },
      'بدونهما لا يمكن تغيير رمز المالك من شاشة الدخول، ولذلك اكتب رمز الاسترجاع على ورقة من أول يوم. لا تحذف التطبيق، فحذفه يمسح بياناته من الهاتف.',
      { access: 'المالك وحده يعيّن رمزاً جديداً بدل المنسي.' },
    ],
  },
  en: {
    title: 'A forgotten PIN',
    keywords: ['forgot', 'forget', 'cannot remember', 'reset', 'recover access', 'lost passcode'],
    body: [
      'If an employee forgets their PIN, the owner opens “Users”, chooses their name and taps “Reset PIN”. If the owner forgets theirs:',
      {
        steps: [
          'Tap “Forgot PIN?” at the top of the lock screen.',
          'Type the “Recovery code”, or the “Backup password” if you set one on this phone.',
          'Type the “New PIN” twice, then tap “Save and unlock”.',
        ],
      },
      'Without either, the owner’s PIN cannot be reset from the lock screen, so write the code down on your first day. Do not uninstall the app: that erases its data from the phone.',
      { access: 'Only an owner can reset a PIN.' },
    ],
  },
};
