import type { GuideArticle } from '../article';

export const changeFiles: GuideArticle = {
  id: 'changeFiles',
  screens: ['BranchLinks', 'BranchLink', 'AddBranch', 'ReceiveChanges', 'JoinFromFile'],
  ar: {
    title: 'تبادل الملفات مع فرع بعيد أو سيارة توزيع',
    keywords: ['فرع ثاني', 'مندوب', 'موزع', 'سائق', 'فان', 'ملف التغييرات', 'مدينة أخرى'],
    body: [
      'الفرع أو السيارة خارج واي فاي المتجر يتبادل التغييرات معك في ملف مشفّر، يُرسل بأي تطبيق.',
      {
        steps: [
          'على هاتف المالك افتح «الإعدادات» ثم «المزامنة» ثم «الفروع وسيارات التوزيع»، واضغط «إضافة فرع أو سيارة».',
          'اضغط «إرسال التغييرات» وأرسل الملف إلى هاتف الفرع، وأملِ عليه «رمز الفرع» شفهياً.',
          'على هاتف الفرع اختر «الانضمام إلى متجر موجود» ثم «الانضمام بملف»، واختر الملف واكتب الرمز.',
          'بعدها يضغط كل طرف «إرسال التغييرات»، ويحفظ الآخر الملف في هاتفه ويضغط «استلام ملف».',
        ],
      },
      'كل ملف يحمل كل ما لم يتأكد وصوله. لا يضرّ ملف ضاع أو تأخر أو تكرر أو تلف، ويكفي أن تستلم الأحدث. تنبّهك الرئيسية بعد أسبوع بلا ملف.',
      'إن كان في الفرع عدة هواتف فاجعل الأول رئيسياً واربط به البقية عبر الواي فاي، وليتبادل الملفات هاتف واحد.',
      'بعد استرجاع نسخة أو تغيير الهاتف الذي يتبادل، أرسل منه أولاً ثم استلم.',
      'إن ضاع هاتف الفرع فأزله من «المزامنة» لتُرفض ملفاته، ثم اختر «تجهيز هاتف جديد». لتغيير الرمز اختر «إيقاف التبادل» وأضف الفرع من جديد بمخزنه نفسه.',
      { access: 'يرسل ويستلم كل مستخدم، حتى الكاشير. إضافة الفرع ورمزه للمالك وحده.' },
    ],
  },
  en: {
    title: 'Exchanging files with a distant branch or a van',
    keywords: ['second branch', 'driver', 'truck', 'sales rep', 'remote', 'another city'],
    body: [
      "A branch or van outside the shop's Wi-Fi exchanges changes with you as an encrypted file, sent by any app.",
      {
        steps: [
          'On the owner\'s phone open "Settings", "Sync", "Branches and vans", and tap "Add a branch or van".',
          'Tap "Send changes", send the file to the branch\'s phone, and read the "Branch code" out to them.',
          'On the branch\'s phone choose "Join an existing shop", then "Join with a file". Choose the file and type the code.',
          'From then on each side taps "Send changes". The other saves the file on its phone and taps "Receive a file".',
        ],
      },
      'Each file has everything that is not yet confirmed. A lost, late, repeated or damaged file does no harm, and the newest one is enough. Home warns after a week without a file.',
      'If the branch has several phones, make the first one its main device and pair the others over Wi-Fi. Let one phone exchange the files.',
      'After a restore, or when another phone takes over the exchange, send from it first and then receive.',
      'If the branch\'s phone is lost, remove it under "Sync" so that its files are refused, then choose "Set up a new phone". To change the code, choose "Stop exchanging" and add the branch again with the same warehouse.',
      { access: 'Every user can send and receive, cashiers too. Only the owner adds a branch and sees its code.' },
    ],
  },
};
