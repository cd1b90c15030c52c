import { homeScreens, type HomeRoutes } from '../features/home/routes';
import { partiesScreens, type PartiesRoutes } from '../features/parties/routes';

/** The parameters of every screen, by route name. */
export type RouteParameters = HomeRoutes & PartiesRoutes;

export const SCREEN_DEFINITIONS = {
  ...homeScreens,
  ...partiesScreens,
};
