export { BACKUP_EXTENSION, BACKUP_MIME_TYPE, type BackupFile, type BackupManifest } from './backupFormat';
export {
  confirmOwnerPin,
  findBackupPassword,
  getBackupPassword,
  requireBackupPermission,
  resetOwnerPin,
  setBackupPassword,
  storeBackupPassword,
  type BackupPasswordInput,
  type OwnerPinResetInput,
} from './backupPassword';
export { createManualBackup, getBackupStatus, recordBackupExport, type BackupStatus } from './backupStatus';
export { checkData, repairData } from './checkData';
export { createBackup } from './createBackup';
export type { ReplacedDatabase } from './deviceState';
export {
  createDailyBackup,
  createLocalBackup,
  getBackupDirectory,
  listAllLocalBackups,
  listLocalBackups,
  type LocalBackup,
} from './localBackups';
export { openArchive, type Archive } from './openArchive';
export { backupPasswordField, newBackupPasswordField } from './passwordFields';
export { inspectBackup } from './readBackup';
export { restoreBackup, restoreBackupWithPin, type RestoreRequest } from './restoreBackup';
export { deleteReplacedDatabase, listReplacedDatabases, undoRestore } from './undoRestore';
