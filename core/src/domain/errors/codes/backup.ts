export type BackupErrorCode =
  | 'backupPasswordTooShort'
  | 'backupPasswordReserved'
  | 'backupPasswordMismatch'
  | 'recoveryCodeMistyped'
  | 'backupDirectoryUnavailable'
  | 'wrongBackupPassword'
  | 'backupNotDecrypted'
  | 'backupIncomplete'
  | 'backupDamaged'
  | 'backupTooNew'
  | 'backupInconsistent'
  | 'pinResetUnavailable'
  | 'archiveReadOnly';
