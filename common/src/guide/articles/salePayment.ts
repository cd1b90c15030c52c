import type { GuideArticle } from '../article';

export const salePayment: GuideArticle = {
  id: 'salePayment',
  screens: ['SalePayment', 'Sale'],
  ar: {
    title: 'الدفع نقداً أو بالبطاقة والبيع بالآجل',
    keywords: [
      'كاش',
      'فيزا',
      'شبكة',
      'مدى',
      'كي نت',
      'كي كارد',
      'أبيع بالدين',
      'على الحساب',
      'شكك',
      'على النوتة',
      'بالصبر',
      'فكة',
      'فراطة',
      'خردة',
      'الباقي',
      'نص المبلغ',
      'جزء',
      'دين',
    ],
    body: [
      'بعد أن تضغط «الدفع» في شاشة البيع اختر طريقة الدفع، ثم اضغط «حفظ» أو «حفظ وطباعة».',
      '«نقد»: إن دفع الزبون المبلغ بالضبط فاحفظ مباشرة. وإلا فاكتب ما استلمته ليظهر «الباقي للزبون». ولتقريب النقد إلى أصغر فئة، مثل 250 ديناراً، اضبط «تقريب النقد إلى» في «العملات وأسعار الصرف».',
      '«بطاقة»: اختر «الحساب المصرفي» الذي يصل إليه المبلغ. التطبيق يسجّل الدفع فقط، أما السحب فمن جهاز البطاقات.',
      '«آجل»: اختر «الزبون»، و«تاريخ الاستحقاق» إن اتفقتما على موعد. يُضاف المبلغ إلى دينه.',
      '«مقسّم»: لمن يدفع جزءاً ويبقى عليه جزء، أو يدفع بأكثر من طريقة. اضغط كل طريقة واكتب مبلغها، وتأخذ إحداها بقية المبلغ.',
      { access: 'للكاشير والمدير والمالك. تجاوز «سقف الدين» يحتاج إلى «موافقة المدير».' },
    ],
  },
  en: {
    title: 'Taking cash or card, and selling on credit',
    keywords: ['pay later', 'on account', 'tab', 'visa', 'change', 'partial payment', 'half', 'mixed', 'split'],
    body: [
      'After you tap “Pay” on the sale screen, choose how the customer pays, then tap “Save” or “Save and print”.',
      '“Cash”: if they pay the exact amount, just save. Otherwise type what you received to see the “Change”. To round cash to your smallest banknote, such as 250 dinars, set “Round cash to” in “Currencies and rates”.',
      '“Card”: choose the “Bank account” that gets the money. The app only records the payment; your card terminal takes it.',
      '“Credit”: choose the “Customer”, and a “Due date” if you agreed on one. The amount is added to their debt.',
      '“Split”: for paying part now and owing the rest, or paying in several ways. Tap each way and type its amount; one of them takes the rest.',
      { access: 'For cashiers, managers and the owner. Going over the “Credit limit” needs “Manager approval”.' },
    ],
  },
};
