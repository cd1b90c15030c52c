import type { GuideArticle } from '../article';

export const deviceDate: GuideArticle = {
  id: 'deviceDate',
  screens: ['DeviceDate'],
  ar: {
    title: 'تاريخ الهاتف خاطئ',
    keywords: ['ساعة الهاتف', 'التاريخ غلط', 'بعد العطلة', 'بعد العيد', 'تأكيد التاريخ'],
    body: [
      'إن رجع تاريخ الهاتف، أو تقدّم أكثر من ثلاثة أيام، أو خالف الجهاز الرئيسي، ظهرت شاشة «تحقّق من التاريخ» ولم يُسجَّل شيء.',
      {
        steps: [
          'إن كان التاريخ خاطئاً فصحّحه من إعدادات الهاتف وارجع إلى التطبيق.',
          'إن كان صحيحاً، كما بعد عطلة، فاضغط «التاريخ صحيح» وأدخل رمزك السري.',
          'إن أكّدت تاريخاً خاطئاً فصحّحه في الهاتف، ثم أكّد التاريخ الصحيح.',
          'ما سُجّل بالتاريخ الخاطئ يظهر للمالك في «يحتاج مراجعة». اضغط «تصحيح التاريخ» واختر اليوم الذي أُدخل فيه فعلاً.',
        ],
      },
      { access: 'يؤكّد أي مستخدم غياباً حتى 14 يوماً، ويؤكّد المالك ما زاد عليه. يُكتب كل تأكيد في سجل المراقبة.' },
    ],
  },
  en: {
    title: 'The phone’s date is wrong',
    keywords: ['clock', 'wrong year', 'after a holiday', 'confirm the date'],
    body: [
      'If the phone’s date goes back, jumps more than three days, or differs from the main device’s, “Check the date” appears and nothing is recorded.',
      {
        steps: [
          'If the date is wrong, correct it in the phone’s settings and return to the app.',
          'If it is right, as after a holiday, tap “The date is right” and enter your PIN.',
          'If you confirmed a wrong date, correct it on the phone, then confirm the right one.',
          'The owner finds what was entered with the wrong date under “Needs review”. Tap “Correct the date” and choose the day it was really entered.',
        ],
      },
      {
        access:
          'Any user can confirm an absence of up to 14 days, and the owner a longer one. Each confirmation is in the audit log.',
      },
    ],
  },
};
