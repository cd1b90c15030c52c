import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type CalculatorRoutes = Record<never, never>;

export const calculatorScreens: ScreenDefinitions<CalculatorRoutes> = {};
