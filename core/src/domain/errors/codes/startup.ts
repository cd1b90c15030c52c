export type StartupErrorCode =
  | 'invalidDeviceCode'
  | 'invalidPin'
  | 'pinMismatch'
  | 'wrongPin'
  | 'pinLockedOut'
  | 'shopAlreadySetUp'
  | 'databaseTooNew'
  | 'databaseKeyMissing'
  | 'databaseDamaged'
  | 'storageFull';
