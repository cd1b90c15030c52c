export const calculator = {
  title: 'Calculator',
  open: 'Open the calculator',
  insert: 'Insert {{amount}}',
  notAnAmount: 'The result must be zero or more',
  divisionByZero: 'Cannot divide by zero',
  resultTooLarge: 'The result is too large',
  keys: {
    clear: 'Clear all',
    backspace: 'Delete last digit',
    percent: 'Percent',
    divide: 'Divide',
    multiply: 'Multiply',
    subtract: 'Minus',
    add: 'Plus',
    equals: 'Equals',
  },
};
