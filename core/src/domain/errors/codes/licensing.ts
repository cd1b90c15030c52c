export type LicensingErrorCode = 'required';
