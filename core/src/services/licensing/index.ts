export { getLicenseStatus, isActivated, requireActivation, storeLicense } from './cachedLicense';
