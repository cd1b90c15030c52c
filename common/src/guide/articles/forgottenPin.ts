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
          'اكتب «كلمة مرور النسخ» التي عيّنتها على هذا الهاتف.',
          'اكتب «الرمز الجديد» مرتين، ثم اضغط «حفظ ودخول».',
        ],
      },
      'إن لم تُعيَّن كلمة مرور النسخ على هذا الهاتف فلا يمكن تغيير رمز المالك من شاشة الدخول، ولذلك عيّنها من أول يوم. لا تحذف التطبيق، فحذفه يمسح بياناته من الهاتف.',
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
          'Type the “Backup password” that you set on this phone.',
          'Type the “New PIN” twice, then tap “Save and unlock”.',
        ],
      },
      'If no backup password was set on this phone, the owner’s PIN cannot be reset from the lock screen, so set one on your first day. Do not uninstall the app: that erases its data from the phone.',
      { access: 'Only an owner can reset a PIN.' },
    ],
  },
};
