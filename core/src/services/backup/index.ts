export {
  BACKUP_EXTENSION,
  BACKUP_MIME_TYPE,
  buildBackupFileName,
  type BackupDevice,
  type BackupFile,
  type BackupManifest,
} from './backupFormat';
export {
  confirmOwnerPin,
  findBackupPassword,
  getBackupPassword,
  removeStoredRecoveryCode,
  requireBackupPermission,
  resetOwnerPin,
  setBackupPassword,
  storeBackupPassword,
  type BackupPasswordInput,
  type OwnerPinResetInput,
} from './backupPassword';
export { createManualBackup, getBackupStatus, recordBackupExport, type BackupStatus } from './backupStatus';
export {
  countBlockRows,
  createBlockFile,
  insertBlock,
  insertManifest,
  readBlockTexts,
  readVersionedManifest,
  runWithBlockFile,
  runWithEmptyDatabase,
  throwReadRefusal,
} from './blockFile';
export { checkData, repairData } from './checkData';
export { createBackup } from './createBackup';
export type { ReplacedDatabase } from './deviceState';
export { copyNewestBackup, setExternalDirectory } from './externalCopies';
export { findKnownRecoveryCode } from './findKnownRecoveryCode';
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
export { markRecoveryCodeWritten, replaceRecoveryCode, revealRecoveryCode } from './recoveryCodeCommands';
export { ensureRecoveryCode } from './recoveryCodes';
export { generateRecoveryCode, parseRecoveryCodes } from './recoveryCodeText';
export { restoreBackup, restoreBackupWithPin, type RestoreRequest } from './restoreBackup';
export { assignNewDeviceCode } from './restoreDevice';
export { clearRestoredPinTime, dismissRestoreTask, findRestoredPinTime, findRestoreTasks } from './restoreNotice';
export { deleteReplacedDatabase, listReplacedDatabases, undoRestore } from './undoRestore';
