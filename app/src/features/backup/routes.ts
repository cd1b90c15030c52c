import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type BackupRoutes = { Backup: undefined };

export const backupScreens: Partial<ScreenDefinitions<BackupRoutes>> = {};
