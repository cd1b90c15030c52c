import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type ProfilesRoutes = Record<never, never>;

export const profilesScreens: ScreenDefinitions<ProfilesRoutes> = {};
