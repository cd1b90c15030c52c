export {
  addAccountDevice,
  removeAccountDevice,
  requestLoginCode,
  signIn,
  signOut,
  startPayment,
} from './accountCommands';
export { getAccountOverview, type AccountOverview } from './accountState';
export { getLicenseStatus, isActivated, requireActivation, storeLicense } from './cachedLicense';
export { refreshAccount, refreshAccountIfDue } from './refreshAccount';
export { defineServerCommand, type ServerCall, type ServerCommand, type ServerContext } from './serverCommand';
export type { Server } from './serverRequests';
export { callServerWithToken } from './tokens';
