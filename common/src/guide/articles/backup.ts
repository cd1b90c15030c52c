import type { GuideArticle } from '../article';

export const backup: GuideArticle = {
  id: 'backup',
  screens: ['Backup', 'BackupPassword', 'Restore', 'UndoRestore', 'CheckData'],
  ar: {
    title: 'النسخ الاحتياطي والاسترجاع وفحص البيانات',
    keywords: ['باك اب', 'باكاب', 'نسخة احتياطية', 'أحفظ البيانات', 'الداتا', 'درايف', 'فلاشة', 'استعادة', 'أسترجع'],
    body: [
      'بياناتك على أجهزتك فقط، ولا نسخة منها عندنا. والمزامنة لا تغني عن النسخ.',
      {
        steps: [
          'افتح «الإعدادات» ثم «النسخ الاحتياطي والاسترجاع».',
          'اضغط «تعيين كلمة مرور النسخ»، واكتبها على ورقة بعيداً عن الهاتف، فلا تُفتح النسخة بدونها. بعدها تُحفظ نسخة في الهاتف كل يوم.',
          'كل أسبوع اضغط «إنشاء نسخة وإرسالها» وأرسلها إلى بريدك أو حاسوبك.',
        ],
      },
      'للاسترجاع اضغط «استرجاع نسخة احتياطية»، واختر النسخة، واكتب كلمة مرورها ثم رمزك السري. تحل النسخة محل كل البيانات الحالية، ويمكنك التراجع من «بيانات محفوظة من قبل الاسترجاع». لا تشمل النسخة المسودات ولا الفواتير المعلّقة.',
      'إن شككت في رصيد فافتح «فحص البيانات» في «الإعدادات» واضغط «ابدأ الفحص». وإن وُجد خلل فاضغط «إعادة حساب الأرصدة».',
      { access: 'للمالك وحده.' },
    ],
  },
  en: {
    title: 'Backup, restore and checking data',
    keywords: ['back up', 'save my data', 'copy', 'Google Drive', 'cloud', 'verify'],
    body: [
      'Your data is only on your devices; we hold no copy. Sync does not replace backups.',
      {
        steps: [
          'Open “Settings”, then “Backup and restore”.',
          'Tap “Set a backup password”, and write it down away from the phone: no backup opens without it. A backup is then saved on the phone every day.',
          'Every week, tap “Back up and send” and send it to your e-mail or computer.',
        ],
      },
      'To restore, tap “Restore a backup”, choose the backup, and type its password and then your PIN. It replaces all current data, and you can undo that from “Data kept from before a restore”. Drafts and held sales are not in a backup.',
      'If you doubt a balance, open “Check data” in “Settings” and tap “Start the check”. If it finds a fault, tap “Recalculate balances”.',
      { access: 'For the owner only.' },
    ],
  },
};
