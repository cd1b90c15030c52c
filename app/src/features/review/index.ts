export { reviewScreens, type ReviewRoutes } from './routes';
