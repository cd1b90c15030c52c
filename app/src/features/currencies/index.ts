export { DocumentRateFields } from './DocumentRateFields';
export { ExchangeRateFields } from './ExchangeRateFields';
export { currenciesScreens, type CurrenciesRoutes } from './routes';
export { useForeignCurrencies } from './useForeignCurrencies';
export { useHistoricalRate } from './useHistoricalRate';
