export type LicensingErrorCode =
  | 'activationRequired'
  | 'serverUnavailable'
  | 'serverBusy'
  | 'serverRateLimited'
  | 'invalidEmail'
  | 'invalidLoginCode'
  | 'wrongLoginCode'
  | 'loginCodeExpired'
  | 'loginCodeLocked'
  | 'ownerSignInRequired'
  | 'deviceLimitReached'
  | 'aiQuotaExceeded';
