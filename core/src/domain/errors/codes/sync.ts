export type SyncErrorCode = 'required';
