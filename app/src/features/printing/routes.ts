import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type PrintingRoutes = Record<never, never>;

export const printingScreens: ScreenDefinitions<PrintingRoutes> = {};
