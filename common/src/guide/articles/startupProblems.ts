import type { GuideArticle } from '../article';

export const startupProblems: GuideArticle = {
  id: 'startupProblems',
  screens: ['Crash'],
  ar: {
    title: 'التطبيق لا يفتح',
    keywords: ['ما يفتح', 'مش بيفتح', 'معلق', 'مهنج', 'واقف', 'عطل', 'الذاكرة ممتلئة', 'ملف تالف', 'بعد التحديث'],
    body: [
      'لا تحذف التطبيق ولا تمسح بياناته من إعدادات الهاتف، فذلك يمحو حساباتك ونسخها المحفوظة في الهاتف.',
      {
        steps: [
          'إن كانت ذاكرة الهاتف ممتلئة فاحذف بعض المقاطع أو التطبيقات الأخرى، ثم اضغط «إعادة المحاولة».',
          'إن طلبت الرسالة إصداراً أحدث فحدّث التطبيق.',
          'وإلا فأعد تشغيل الهاتف وافتح التطبيق من جديد.',
          'إن بقيت رسالة الملف التالف أو المفتاح فاضغط «استرجاع نسخة احتياطية»، واختر أحدث نسخة، ثم أدخل ما جرى بعد تاريخها.',
        ],
      },
      'بعد تحديث التطبيق قد تظهر شاشة «جارٍ تجهيز بياناتك للإصدار الجديد». هذا ليس عطلاً، فانتظر حتى تكتمل.',
      { access: 'متاح للجميع، لكن الاسترجاع قد يحتاج إلى رمز الاسترجاع أو كلمة مرور النسخ من المالك.' },
    ],
  },
  en: {
    title: 'The app does not open',
    keywords: [
      'crash',
      'stuck',
      'frozen',
      'will not start',
      'storage full',
      'damaged file',
      'corrupt',
      'after an update',
    ],
    body: [
      'Do not uninstall the app or clear its data in the phone’s settings: that erases your books and the backups on this phone.',
      {
        steps: [
          'If the phone’s storage is full, delete some videos or other apps, then tap “Try again”.',
          'If the message asks for a newer version, update the app.',
          'Otherwise, restart the phone and open the app again.',
          'If the message about a damaged file or the key stays, tap “Restore a backup”, choose the latest one, and enter what happened after its date.',
        ],
      },
      'After an update, the app can show “Preparing your data for the new version”. That is not a fault: wait until it finishes.',
      { access: 'Open to everyone, but a restore may need the owner’s recovery code or backup password.' },
    ],
  },
};
