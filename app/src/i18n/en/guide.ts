export const guide = {
  title: 'Guide',
  help: 'Help',
  searchPlaceholder: 'What do you want to do?',
  noResultsMessage: 'Try other words, or clear the search to browse every article.',
  sections: {
    gettingStarted: 'Getting started',
    selling: 'Selling and shifts',
    stock: 'Items, buying and stock',
    money: 'Debts and money',
    reports: 'Profit, tax and year end',
    administration: 'Staff, devices and data',
  },
  access: 'Who can do this',
  related: 'See also',
  openScreen: 'Open “{{name}}”',
  askAssistant: 'Ask the assistant',
};
