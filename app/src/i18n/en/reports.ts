export const reports = {
  title: 'Reports',
  sections: {
    profit: 'Profit and expenses',
    sales: 'Sales and purchases',
    money: 'Cash and debts',
    stock: 'Stock',
    accounting: 'Tax and accounting',
  },
  compare: 'Compare with the previous period',
  increase: '▲ {{percent, ltr}} on {{period}}',
  decrease: '▼ {{percent, ltr}} on {{period}}',
  otherDate: 'Another date',
  asOf: 'As of {{date, ltr}}',
  searchEntries: 'Document number or name',
  emptyTitle: 'Nothing to show',
  emptyMessages: {
    period: 'Nothing was recorded in this period. Choose another one.',
    asOf: 'There was no balance on this date. Choose another one.',
    current: 'Nothing in this report needs your attention now.',
  },
};
