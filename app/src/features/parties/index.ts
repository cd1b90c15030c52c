export { partiesScreens, type PartiesRoutes } from './routes';
