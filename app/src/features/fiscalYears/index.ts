export { fiscalYearsScreens, type FiscalYearsRoutes } from './routes';
