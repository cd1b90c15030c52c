export { guideScreens, type GuideRoutes } from './routes';
