import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { AddDeviceScreen } from './AddDeviceScreen';
import { ConnectToHostScreen } from './ConnectToHostScreen';
import { AddBranchScreen } from './files/AddBranchScreen';
import { BranchLinkScreen } from './files/BranchLinkScreen';
import { BranchLinksScreen } from './files/BranchLinksScreen';
import { ReceiveChangesScreen } from './files/ReceiveChangesScreen';
import { RestoreReviewScreen } from './RestoreReviewScreen';
import { SyncConflictsScreen } from './SyncConflictsScreen';
import { SyncScreen } from './SyncScreen';

export type SyncRoutes = {
  Sync: undefined;
  AddDevice: undefined;
  ConnectToHost: undefined;
  RestoreReview: undefined;
  SyncConflicts: undefined;
  BranchLinks: undefined;
  BranchLink: { linkId: string };
  AddBranch: undefined;
  ReceiveChanges: { path: string };
};

export const syncScreens: ScreenDefinitions<SyncRoutes> = {
  Sync: {
    getComponent: () => SyncScreen,
    permission: 'anyUser',
    menuEntry: { section: 'dataSettings', order: 50, icon: 'sync', getLabel: (t) => t('sync:title') },
  },
  AddDevice: { getComponent: () => AddDeviceScreen, permission: 'sync.manage' },
  ConnectToHost: { getComponent: () => ConnectToHostScreen, permission: 'sync.manage' },
  BranchLinks: { getComponent: () => BranchLinksScreen, permission: 'anyUser' },
  BranchLink: { getComponent: () => BranchLinkScreen, permission: 'anyUser' },
  AddBranch: { getComponent: () => AddBranchScreen, permission: 'sync.manage' },
  ReceiveChanges: { getComponent: () => ReceiveChangesScreen, permission: 'anyUser' },
  RestoreReview: { getComponent: () => RestoreReviewScreen, permission: 'sync.manage' },
  SyncConflicts: { getComponent: () => SyncConflictsScreen, permission: 'sync.manage' },
};
