export { homeScreens, type HomeRoutes } from './routes';
