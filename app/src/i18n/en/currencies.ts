export const currencies = {
  title: 'Currencies and rates',
  add: 'Add currency',
  base: 'Main currency',
  onlyBaseHint: 'Add a currency to buy, sell or keep debts in it. Reports stay in the main currency.',
  other: 'Another currency',
  code: 'Currency code',
  codeHint: 'Three English letters, such as IRR.',
  decimals: 'Decimal places',
  decimalsHint: 'They cannot change once the currency is used.',
  cashIncrement: 'Round cash to',
  cashIncrementHint: 'The smallest note or coin that you handle. Leave it empty for no rounding.',
  roundsTo: 'Cash rounds to {{amount}}',
  remove: 'Remove currency',
  rate: {
    title: 'Exchange rate',
    swap: 'Swap',
    hint: 'Enter two amounts of equal value, such as 1 and 1500, or 100 and 150000.',
    scope: 'A new rate applies to new documents only.',
    noHistory: 'The rate has not changed yet',
    history: 'Rate history',
  },
  conversion: {
    title: 'Convert the amounts to {{currencyName}}?',
    message: 'Keep the numbers if you already typed them in this currency.',
    confirm: 'Convert the amounts',
    cancel: 'Keep the numbers',
  },
  errors: {
    invalidCurrencyCode: 'Enter three English letters, such as IRR.',
    currencyRemoved: '{{code, ltr}} was removed from the currencies. Choose another, or add it again in Settings.',
    currencyExists: 'This currency is already in the list.',
    currencyDecimalsFixed: 'This currency is in use, so it keeps {{decimals}} decimal places.',
    currencyInUse:
      'This currency cannot be removed: a document, an item, a customer or supplier, an account or a recurring expense uses it.',
    rateChangeLarge:
      'The rate changes a lot, from {{oldRate, ltr}} to {{newRate, ltr}}. Check the numbers and their direction.',
  },
};
