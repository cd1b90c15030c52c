import type { ReplacedDatabase } from '@retail/core/services/backup';
import { MANAGE_DELETED_RECORDS } from '@retail/core/services/deletedRecords';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { OpenArchiveScreen } from './archive/OpenArchiveScreen';
import { BackupPasswordScreen } from './BackupPasswordScreen';
import { BackupScreen } from './BackupScreen';
import { CheckDataScreen } from './CheckDataScreen';
import { DeletedRecordsScreen } from './DeletedRecordsScreen';
import { RecoveryCodeScreen } from './recovery/RecoveryCodeScreen';
import { RestoreScreen } from './restore/RestoreScreen';
import { UndoRestoreScreen } from './restore/UndoRestoreScreen';

export type BackupRoutes = {
  Backup: undefined;
  BackupPassword: undefined;
  RecoveryCode: undefined;
  Restore: undefined;
  UndoRestore: ReplacedDatabase;
  /** Without `path`, the user picks a file. */
  OpenArchive: { path?: string };
  CheckData: undefined;
  DeletedRecords: undefined;
};

const permission = 'backup.manage';

export const backupScreens: ScreenDefinitions<BackupRoutes> = {
  Backup: {
    getComponent: () => BackupScreen,
    permission,
    menuEntry: { section: 'dataSettings', order: 50, icon: 'backup-restore', getLabel: (t) => t('backup:title') },
  },
  BackupPassword: { getComponent: () => BackupPasswordScreen, permission },
  RecoveryCode: { getComponent: () => RecoveryCodeScreen, permission },
  Restore: { getComponent: () => RestoreScreen, permission },
  UndoRestore: { getComponent: () => UndoRestoreScreen, permission },
  OpenArchive: { getComponent: () => OpenArchiveScreen, permission },
  DeletedRecords: {
    getComponent: () => DeletedRecordsScreen,
    permission: MANAGE_DELETED_RECORDS,
    menuEntry: {
      section: 'dataSettings',
      order: 53,
      icon: 'delete-restore',
      getLabel: (t) => t('backup:deleted.title'),
    },
  },
  CheckData: {
    getComponent: () => CheckDataScreen,
    permission,
    menuEntry: {
      section: 'dataSettings',
      order: 52,
      icon: 'database-check-outline',
      getLabel: (t) => t('backup:check.title'),
    },
  },
};
