export * from './currencyQueries';
export * from './saveCurrency';
