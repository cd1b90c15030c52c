import type { GuideArticle } from '../article';

export const vouchers: GuideArticle = {
  id: 'vouchers',
  screens: ['Voucher', 'Debts'],
  ar: {
    title: 'قبض دين من زبون أو تسديد مورد',
    keywords: [
      'سند قبض',
      'سند صرف',
      'تحصيل',
      'سداد',
      'سدد',
      'أسدد',
      'أدفع',
      'دفعلي',
      'جاب فلوس',
      'واصل',
      'قسط',
      'أقساط',
      'عربون',
      'دفعة مقدمة',
      'عميل',
    ],
    body: [
      {
        steps: [
          'افتح «الديون» واضغط «قبض مبلغ». وللمورد اختر «ديون علينا» واضغط «دفع مبلغ».',
          'اختر الاسم واكتب «المبلغ»، أو اضغط «كامل الرصيد».',
          'اختر «طريقة الدفع»: «نقد» أو «مصرف» أو «شيك». وللمورد أيضاً «تظهير شيك» استلمته من زبون.',
          'راجع «الرصيد بعد السند» واضغط «حفظ». يصدر «سند قبض» أو «سند صرف» يمكنك طباعته.',
        ],
      },
      'يُسدَّد الدين الأقدم أولاً، إلا إن حدّدت «الفواتير التي تُسدَّد أولاً». وما زاد على الدين يبقى دفعة مقدّمة في الحساب.',
      'إن سامحته بجزء فاكتبه في «خصم التسديد» تحت «تفاصيل إضافية». وإن دفع بعملة غير عملة الدين فاختر «عملة الدفع»، ويصفّر زر «كامل الرصيد» حسابه بأي عملة دفع. وإن كان له رصيدان بعملتين فاختر الذي يسدّده السند.',
      { access: 'للمالك والمدير والمحاسب. لا يقبض الكاشير ديناً حتى يمنحه المالك صلاحية «قبض الديون».' },
    ],
  },
  en: {
    title: 'Collecting a debt or paying a supplier',
    keywords: [
      'receipt voucher',
      'payment voucher',
      'settle',
      'instalment',
      'advance',
      'prepayment',
      'customer paid',
      'repay',
    ],
    body: [
      {
        steps: [
          'Open “Debts” and tap “Receive money”. For a supplier, choose “We owe” and tap “Pay money”.',
          'Choose the name and type the “Amount”, or tap “Whole balance”.',
          'Choose the “Payment method”: “Cash”, “Bank” or “Cheque”. For a supplier you can also “Endorse a cheque” that you received.',
          'Check the “Balance afterwards” and tap “Save”. You get a “Receipt voucher” or “Payment voucher” to print.',
        ],
      },
      'The oldest debt is settled first, unless you choose the “Invoices to settle first”. Anything above the debt stays on the account as an advance.',
      'If you let them off part of it, type that as a “Settlement discount” under “More details”. If they pay in another currency than the debt’s, choose it under “Paid in”; “Whole balance” clears the debt in any currency. If they have balances in two currencies, choose the one that the voucher settles.',
      {
        access:
          'For the owner, managers and accountants. A cashier cannot collect until the owner grants the permission “Collect debts”.',
      },
    ],
  },
};
