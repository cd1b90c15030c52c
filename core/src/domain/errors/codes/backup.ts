export type BackupErrorCode = 'required';
