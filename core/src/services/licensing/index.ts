export * from './accountCommands';
export { getAccountOverview, type AccountOverview } from './accountState';
export { getLicenseStatus, isActivated, requireActivation, storeLicense } from './cachedLicense';
export * from './refreshAccount';
export * from './serverCommand';
export type { Server } from './serverRequests';
export { callServerWithToken } from './tokens';
