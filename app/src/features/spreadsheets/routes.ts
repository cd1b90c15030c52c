import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type SpreadsheetsRoutes = Record<never, never>;

export const spreadsheetsScreens: ScreenDefinitions<SpreadsheetsRoutes> = {};
