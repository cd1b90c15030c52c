export * from './currencyQueries';
export { isCurrencyInUse, isUsedInDocuments } from './currencyUsage';
export * from './historicalRates';
export * from './saveCurrency';
