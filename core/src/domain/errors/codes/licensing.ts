export type LicensingErrorCode = 'activationRequired';
