export const reports = {
  title: 'التقارير',
  sections: {
    profit: 'الأرباح والمصاريف',
    sales: 'المبيعات والمشتريات',
    money: 'النقد والديون',
    stock: 'المخزون',
    accounting: 'الضريبة والمحاسبة',
  },
  compare: 'مقارنة بالفترة السابقة',
  increase: '▲ {{percent, ltr}} عن {{period}}',
  decrease: '▼ {{percent, ltr}} عن {{period}}',
  otherDate: 'تاريخ آخر',
  asOf: 'حتى {{date, ltr}}',
  searchEntries: 'رقم المستند أو الاسم',
  emptyTitle: 'لا يوجد ما يُعرض',
  emptyMessages: {
    period: 'لم تُسجَّل حركة في هذه الفترة. اختر فترة أخرى.',
    asOf: 'لا يوجد رصيد في هذا التاريخ. اختر تاريخاً آخر.',
    current: 'لا شيء في هذا التقرير يحتاج انتباهك الآن.',
  },
};
