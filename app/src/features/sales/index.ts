export { salesScreens, type SalesRoutes } from './routes';
