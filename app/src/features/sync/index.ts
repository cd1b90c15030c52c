export { JoinShopButton } from './JoinShopButton';
export { syncScreens, type SyncRoutes } from './routes';
export { SyncIndicator } from './SyncIndicator';
export { SyncProvider } from './SyncProvider';
