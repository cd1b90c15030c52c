import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type SettingsRoutes = Record<never, never>;

export const settingsScreens: ScreenDefinitions<SettingsRoutes> = {};
