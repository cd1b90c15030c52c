export type CurrenciesErrorCode =
  | 'invalidCurrencyCode'
  | 'currencyExists'
  | 'currencyDecimalsFixed'
  | 'currencyInUse'
  | 'currencyRemoved'
  | 'rateChangeLarge';
