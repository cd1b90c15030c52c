export { settingsScreens, type SettingsRoutes } from './routes';
