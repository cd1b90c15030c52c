export { ActivationGate, useIsActivated } from './ActivationGate';
export { licensingJobs } from './jobs';
export { OfflineState } from './OfflineState';
export { licensingScreens, type LicensingRoutes } from './routes';
export { useServerCommand } from './useServerCommand';
