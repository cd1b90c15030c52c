export { assistantScreens, type AssistantRoutes } from './routes';
