import type { GuideArticle } from '../article';

export const debts: GuideArticle = {
  id: 'debts',
  screens: ['Debts', 'PartyStatement', 'PartyDetail', 'CurrencyOffset'],
  ar: {
    title: 'متابعة الديون وكشف الحساب',
    keywords: [
      'ذمم',
      'مديونية',
      'مديون',
      'مطلوب',
      'أطلبه',
      'مين عليه',
      'منو عليه',
      'كم عليه',
      'متأخرين',
      'أعمار الديون',
      'مطالبة',
      'تذكير',
      'أذكر',
      'عميل',
      'دفتر الديون',
      'شكد',
      'قديش',
      'كام',
      'الزباين',
    ],
    body: [
      'تعرض «الديون» قائمتين: «ديون لنا» و«ديون علينا»، الأقدم أولاً، مع المتأخر منها. يُحسب عمر الدين من تاريخ استحقاقه، أو من تاريخ الفاتورة إن لم يكن لها موعد، ولا يُعدّ الدين الذي بلا موعد متأخراً. لإرسال كشف:',
      {
        steps: [
          'اضغط اسم الزبون أو المورد.',
          'اضغط «كشف حساب» واختر الفترة.',
          'اضغط رمز «مشاركة PDF» وأرسله بواتساب أو غيره.',
        ],
      },
      'زر «إرسال تذكير بالدين» يجهّز رسالة بالمبلغ ترسلها أنت. ومن له عندك وعليه لك تسوّي فواتيره من «مقاصّة ما له وما عليه» دون أن يتحرك نقد. وإن كان عليه بعملة وله بعملة أخرى فاستعمل «مقاصّة بين عملتين».',
      { access: 'للمالك والمدير والمحاسب. من له صلاحية «قبض الديون» وحدها لا يرى «ديون علينا».' },
    ],
  },
  en: {
    title: 'Following debts and sending a statement',
    keywords: ['who owes', 'receivables', 'payables', 'overdue', 'late', 'aging', 'remind', 'account statement'],
    body: [
      '“Debts” has two lists, “Owed to us” and “We owe”, oldest debt first, and shows what is overdue. A debt ages from its due date, or from the invoice date if it has none. A debt without a due date is never overdue. To send a statement:',
      {
        steps: [
          'Tap the customer or supplier.',
          'Tap “Statement” and choose the period.',
          'Tap the “Share as PDF” icon and send it by WhatsApp or another app.',
        ],
      },
      '“Send a reminder” prepares a message with the amount for you to send. When someone both owes you and is owed, “Offset the two sides” settles their invoices against each other without moving money. If they owe in one currency and are owed in another, use “Offset two currencies”.',
      {
        access:
          'For the owner, managers and accountants. A user with only “Collect debts” does not see the “We owe” list.',
      },
    ],
  },
};
