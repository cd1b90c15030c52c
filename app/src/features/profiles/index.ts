export { BusinessSwitcher } from './BusinessSwitcher';
export { profilesScreens, type ProfilesRoutes } from './routes';
