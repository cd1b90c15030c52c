import type { MergePair } from '@retail/core/services/merges';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { ItemMergeScreen } from './ItemMergeScreen';
import { PartyMergeScreen } from './PartyMergeScreen';

export type MergesRoutes = { PartyMerge: MergePair; ItemMerge: MergePair };

export const mergesScreens: ScreenDefinitions<MergesRoutes> = {
  PartyMerge: { getComponent: () => PartyMergeScreen, permission: 'parties.manage' },
  ItemMerge: { getComponent: () => ItemMergeScreen, permission: 'items.manage' },
};
