import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { AddDeviceScreen } from './AddDeviceScreen';
import { ConnectToHostScreen } from './ConnectToHostScreen';
import { RestoreReviewScreen } from './RestoreReviewScreen';
import { SyncConflictsScreen } from './SyncConflictsScreen';
import { SyncScreen } from './SyncScreen';

export type SyncRoutes = {
  Sync: undefined;
  AddDevice: undefined;
  ConnectToHost: undefined;
  RestoreReview: undefined;
  SyncConflicts: undefined;
};

export const syncScreens: ScreenDefinitions<SyncRoutes> = {
  Sync: {
    getComponent: () => SyncScreen,
    permission: 'anyUser',
    menuEntry: { section: 'dataSettings', order: 50, icon: 'sync', getLabel: (t) => t('sync:title') },
  },
  AddDevice: { getComponent: () => AddDeviceScreen, permission: 'sync.manage' },
  ConnectToHost: { getComponent: () => ConnectToHostScreen, permission: 'sync.manage' },
  RestoreReview: { getComponent: () => RestoreReviewScreen, permission: 'sync.manage' },
  SyncConflicts: { getComponent: () => SyncConflictsScreen, permission: 'sync.manage' },
};
