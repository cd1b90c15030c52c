import type { GuideArticle } from '../article';

export const backup: GuideArticle = {
  id: 'backup',
  screens: [
    'Backup',
    'BackupSetup',
    'RecoveryCode',
    'BackupPassword',
    'Restore',
    'UndoRestore',
    'CheckData',
    'DeletedRecords',
  ],
  ar: {
    title: 'النسخ الاحتياطي والاسترجاع وفحص البيانات',
    keywords: ['باك اب', 'باكاب', 'نسخة احتياطية', 'أحفظ البيانات', 'الداتا', 'درايف', 'فلاشة', 'استعادة', 'أسترجع'],
    body: [
      'بياناتك على أجهزتك فقط، ولا نسخة منها عندنا. تُحفظ نسخة في الهاتف كل يوم، والمزامنة لا تغني عن النسخ.',
      {
        steps: [
          'افتح «الإعدادات» ثم «النسخ الاحتياطي والاسترجاع».',
          'افتح «رمز الاسترجاع» واكتبه على ورقة بعيداً عن الهاتف، فبدونه لا تُفتح النسخة في هاتف آخر.',
          'اضغط «احفظ كل نسخة في مجلد أيضاً» واختر مجلداً، والأفضل أن يكون في تخزين سحابي.',
          'إن كان المجلد داخل الهاتف فاضغط كل أسبوع «إنشاء نسخة وإرسالها» وأرسلها إلى بريدك أو حاسوبك.',
        ],
      },
      'للاسترجاع اضغط «استرجاع نسخة احتياطية»، واختر النسخة، واكتب رمز الاسترجاع إن طُلب ثم رمزك السري. تحل النسخة محل كل البيانات الحالية، ويمكنك التراجع من «بيانات محفوظة من قبل الاسترجاع». تشمل النسخة الفواتير المعلّقة ومسودات الشراء والتقارير المجدولة.',
      'إن شككت في رصيد فافتح «فحص البيانات» في «الإعدادات» واضغط «ابدأ الفحص». وإن وُجد خلل فاضغط «إعادة حساب الأرصدة».',
      'لإعادة صنف أو زبون أو مخزن حُذف خطأً لا تحتاج إلى نسخة: افتح «المحذوفات» في «الإعدادات» واضغط «إعادة».',
      { access: 'للمالك وحده. ويعيد السجلَّ المحذوف من يملك صلاحية حذفه.' },
    ],
  },
  en: {
    title: 'Backup, restore and checking data',
    keywords: ['back up', 'save my data', 'copy', 'Google Drive', 'cloud', 'verify', 'undelete'],
    body: [
      'Your data is only on your devices; we hold no copy. A backup is saved on the phone every day. Sync does not replace backups.',
      {
        steps: [
          'Open “Settings”, then “Backup and restore”.',
          'Open “Recovery code”, and write it down away from the phone: another phone needs it to open a backup.',
          'Tap “Copy each backup to a folder” and choose one, on a cloud drive if you can.',
          'If that folder is on the phone, tap “Back up and send” every week and send it to your e-mail or computer.',
        ],
      },
      'To restore, tap “Restore a backup”, choose the backup, and type the recovery code if asked and then your PIN. It replaces all current data, and you can undo that from “Data kept from before a restore”. A backup includes held sales, purchase drafts and scheduled reports.',
      'If you doubt a balance, open “Check data” in “Settings” and tap “Start the check”. If it finds a fault, tap “Recalculate balances”.',
      'An item, a customer or a warehouse that was deleted by mistake needs no backup: open “Deleted records” in “Settings” and tap “Bring back”.',
      { access: 'For the owner only. Whoever may delete a record can bring it back.' },
    ],
  },
};
