export const debts = {
  moneyAccount: {
    newBank: 'New bank account',
    askManager: 'There is no bank account yet. Ask the owner or a manager to add one.',
  },
  errors: {
    moneyAccountRequired: 'Choose an account from the list.',
    cashRegisterOfAnotherDevice: 'This cash register belongs to another device. Record the entry on that device.',
  },
};
