import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type B2bRoutes = Record<never, never>;

export const b2bScreens: ScreenDefinitions<B2bRoutes> = {};
