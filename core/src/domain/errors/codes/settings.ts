export type SettingsErrorCode = 'invalidLockTimeout';
