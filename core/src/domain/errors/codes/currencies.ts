export type CurrenciesErrorCode = 'required';
