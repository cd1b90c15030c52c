import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type LicensingRoutes = { Activation: undefined };

export const licensingScreens: Partial<ScreenDefinitions<LicensingRoutes>> = {};
