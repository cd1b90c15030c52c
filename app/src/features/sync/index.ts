export { BranchReminders } from './files/BranchReminders';
export { JoinShopButton } from './JoinShopButton';
export { RestoreReviewNotice } from './RestoreReviewNotice';
export { syncScreens, type SyncRoutes } from './routes';
export { SyncIndicator } from './SyncIndicator';
export { SyncProvider } from './SyncProvider';
