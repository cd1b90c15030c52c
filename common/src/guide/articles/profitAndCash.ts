import type { GuideArticle } from '../article';

export const profitAndCash: GuideArticle = {
  id: 'profitAndCash',
  screens: ['Reports', 'Report'],
  ar: {
    title: 'لماذا يختلف الربح عن النقد الموجود؟',
    keywords: [
      'مكسب',
      'ربحان',
      'كسبان',
      'خسران',
      'راحت الفلوس',
      'ماكو فلوس',
      'مفيش فلوس',
      'ما في مصاري',
      'سيولة',
      'حساب الربح',
      'متوسط الكلفة',
      'تكلفة',
    ],
    body: [
      'الربح هو المبيعات بعد طرح المرتجعات وكلفة ما بيع والمصاريف. أما النقد فيتحرك لأسباب أخرى أيضاً.',
      'البيع الآجل يزيد الربح ولا يدخل به نقد، وقبض الدين يزيد النقد لا الربح. وشراء البضاعة وتسديد المورد ومسحوبات المالك تنقص النقد لا الربح. والضريبة التي تقبضها ليست ربحاً.',
      'مثال: اشتريت 10 قطع بألف للقطعة، وبعت 4 بألف وخمسمئة. ربحت 2000، لكن نقدك نقص 4000، لأن 6000 ما زالت بضاعة على الرف.',
      'تُحسب الكلفة بمتوسط أسعار الشراء، لا بآخر سعر. إن بدا الربح غريباً فافتح «مبيعات الأصناف» وابحث عن صنف كلفته صفر، أو سُجّل سعر كرتونه للقطعة. وتريك «الميزانية العمومية» أين أموالك: نقداً وبضاعة وديوناً.',
      { access: 'يرى الربح المالك والمدير والمحاسب، أو من له «رؤية التقارير» و«رؤية الكلفة والأرباح».' },
    ],
  },
  en: {
    title: 'Why profit differs from cash',
    keywords: ['where did the money go', 'no money', 'profitable', 'cash flow', 'margin', 'calculated', 'average cost'],
    body: [
      'Profit is sales less returns, the cost of what was sold, and expenses. Cash also moves for other reasons.',
      'A credit sale adds profit but no cash, and collecting the debt adds cash but no profit. Buying goods, paying a supplier and the owner’s drawings lower cash but not profit. The VAT that you collect is not profit.',
      'For example, you buy 10 pieces at 1,000 and sell 4 at 1,500. Your profit is 2,000, yet your cash is down 4,000, because 6,000 is still on the shelf.',
      'Cost is the average of your purchase prices, not the last one. If profit looks odd, open “Sales by item” and look for an item with no cost, or with a carton’s price entered for a piece. The “Balance sheet” shows where your money is: in cash, stock and debts.',
      {
        access:
          'The owner, managers and accountants see profit, as does anyone with “See reports” and “See costs and profit”.',
      },
    ],
  },
};
