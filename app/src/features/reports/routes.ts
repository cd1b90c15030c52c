import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type ReportsRoutes = { Reports: undefined };

export const reportsScreens: Partial<ScreenDefinitions<ReportsRoutes>> = {};
