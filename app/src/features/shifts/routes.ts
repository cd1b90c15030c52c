import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type ShiftsRoutes = { Shift: undefined };

export const shiftsScreens: Partial<ScreenDefinitions<ShiftsRoutes>> = {};
