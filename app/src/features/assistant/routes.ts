import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type AssistantRoutes = Record<never, never>;

export const assistantScreens: ScreenDefinitions<AssistantRoutes> = {};
