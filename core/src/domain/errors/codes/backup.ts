export type BackupErrorCode =
  | 'backupPasswordTooShort'
  | 'backupPasswordReserved'
  | 'backupPasswordMismatch'
  | 'backupPasswordRequired'
  | 'wrongBackupPassword'
  | 'backupNotDecrypted'
  | 'backupIncomplete'
  | 'backupDamaged'
  | 'backupTooNew'
  | 'backupInconsistent'
  | 'pinResetUnavailable'
  | 'archiveReadOnly';
