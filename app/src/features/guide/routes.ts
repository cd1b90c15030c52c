import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type GuideRoutes = Record<never, never>;

export const guideScreens: ScreenDefinitions<GuideRoutes> = {};
