import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { HomeScreen } from './HomeScreen';

export type HomeRoutes = { Home: undefined };

export const homeScreens: ScreenDefinitions<HomeRoutes> = {
  Home: {
    getComponent: () => HomeScreen,
    permission: 'anyUser',
    menuEntry: { section: 'selling', order: 0, icon: 'home-outline', getLabel: (t) => t('home:title') },
  },
};
