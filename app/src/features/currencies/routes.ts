import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type CurrenciesRoutes = Record<never, never>;

export const currenciesScreens: ScreenDefinitions<CurrenciesRoutes> = {};
