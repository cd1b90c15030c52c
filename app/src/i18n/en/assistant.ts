export const assistant = {
  title: 'Assistant',
  question: 'Your question',
  send: 'Send',
  thinking: 'Looking for the answer…',
  currentLength: 'It has {{length}}.',
  clear: 'New conversation',
  empty: {
    title: 'Ask how to do something',
    message: 'The assistant answers in Arabic from the guide. It cannot see your shop’s records.',
  },
  examples: {
    creditSale: 'How do I sell on credit?',
    closeShift: 'How do I close a shift?',
    forgottenPin: 'A cashier forgot their PIN',
  },
  errors: { questionTooLong: 'Shorten the question to {{limit}} characters.' },
};
