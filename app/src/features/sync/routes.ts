import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type SyncRoutes = { Sync: undefined };

export const syncScreens: Partial<ScreenDefinitions<SyncRoutes>> = {};
