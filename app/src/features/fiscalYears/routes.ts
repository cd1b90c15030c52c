import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type FiscalYearsRoutes = Record<never, never>;

export const fiscalYearsScreens: ScreenDefinitions<FiscalYearsRoutes> = {};
