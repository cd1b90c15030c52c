export { spreadsheetsScreens, type SpreadsheetsRoutes } from './routes';
