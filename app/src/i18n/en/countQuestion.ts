export const countQuestion = {
  topics: {
    arrival: {
      title: 'Were these goods on the shelf when you counted?',
      counted: 'Yes, I counted them',
      uncounted: 'No, add them to what I counted',
    },
    departure: {
      title: 'Had these goods left the shelf when you counted?',
      counted: 'Yes, they were gone',
      uncounted: 'No, take them from what I counted',
    },
    movement: {
      title: 'Had these goods moved when you counted?',
      counted: 'Yes, before the count',
      uncounted: 'No, after the count',
    },
    change: {
      title: 'Did the shelf change after you counted?',
      counted: 'No, only the paper was wrong',
      uncounted: 'Yes, the goods moved after the count',
    },
  },
  countKinds: { count: 'Counted on {{date, ltr}}', opening: 'Opening stock of {{date, ltr}}' },
  stock: 'Stock: {{quantity}}',
  differsByItem: 'It differs by item',
  itemAnswers: { counted: 'Before the count', uncounted: 'After the count' },
  continue: 'Continue',
  errors: {
    countMayIncludeGoods: 'These items were counted. Say whether the count included this document’s goods.',
  },
};
