import type { GuideArticle } from '../article';

export const ownerBox: GuideArticle = {
  id: 'ownerBox',
  screens: ['OwnerBoxEntry', 'Accounts', 'AccountBook'],
  ar: {
    title: 'صندوق المالك والمسحوبات الشخصية',
    keywords: [
      'أسحب',
      'آخذ فلوس',
      'أخذت',
      'لنفسي',
      'للبيت',
      'مصروف البيت',
      'جيبي',
      'فلوسي الخاصة',
      'رأس مال',
      'راس المال',
      'صاحب المحل',
    ],
    body: [
      'في «صندوق المالك» أموالك الخاصة، وهو خارج حسابات المتجر وتقاريره. حين تأخذ من المحل لنفسك فلا تسجّله مصروفاً، بل:',
      {
        steps: [
          'افتح «الصناديق والمصارف» واضغط «تحويل».',
          'اختر صندوق المحل في «من»، و«صندوق المالك» في «إلى».',
          'اكتب المبلغ واضغط «حفظ». يُسجَّل «مسحوبات المالك» ولا ينقص الربح.',
        ],
      },
      'التحويل بالعكس هو «إيداع رأس مال». ولتدفع مصروفاً للمحل من جيبك حوّل المبلغ إلى المحل أولاً، ثم سجّل المصروف.',
      'لتسجيل ما تصرفه على بيتك افتح «صندوق المالك» واضغط «مصروف شخصي».',
      { access: 'للمالك وحده. يرى المدير والمحاسب مبلغ التحويل وملاحظته، ولا يريان رصيد صندوقك ولا ما تصرفه منه.' },
    ],
  },
  en: {
    title: 'The owner box and personal drawings',
    keywords: ['private', 'take money for myself', 'took', 'household', 'own pocket', 'capital', 'invest'],
    body: [
      'The “Owner box” is your own money, outside the shop’s books and reports. When you take money from the shop for yourself, do not record an expense. Instead:',
      {
        steps: [
          'Open “Cash and banks” and tap “Transfer”.',
          'Choose the shop’s register under “From”, and “Owner box” under “To”.',
          "Type the amount and tap “Save”. It is recorded as an “Owner's drawing” and does not lower profit.",
        ],
      },
      'A transfer the other way is “Added capital”. To pay a shop expense from your pocket, transfer the money to the shop first, then record the expense.',
      'To record household spending, open the “Owner box” and tap “Private spending”.',
      {
        access:
          'For the owner only. Managers and accountants see a transfer’s amount and note, but not your box’s balance or spending.',
      },
    ],
  },
};
