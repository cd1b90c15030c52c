export type SettingsErrorCode = 'required';
