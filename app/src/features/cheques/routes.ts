import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type ChequesRoutes = { Cheques: undefined };

export const chequesScreens: Partial<ScreenDefinitions<ChequesRoutes>> = {};
