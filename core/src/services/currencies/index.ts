export * from './currencyQueries';
export * from './historicalRates';
export * from './saveCurrency';
