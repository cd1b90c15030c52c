import type { BatchIdentity } from '@retail/core/domain';
import { VIEW_ITEMS, type BulkPriceChangeInput, type MissingCostFilter } from '@retail/core/services/items';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { BatchCorrectionScreen } from './corrections/BatchCorrectionScreen';
import { MissingCostsScreen } from './corrections/MissingCostsScreen';
import { SmallerUnitScreen } from './corrections/SmallerUnitScreen';
import { ItemDetailScreen } from './detail/ItemDetailScreen';
import { ItemMovementsScreen } from './detail/ItemMovementsScreen';
import { ItemFormScreen } from './form/ItemFormScreen';
import { ItemGroupsScreen } from './groups/ItemGroupsScreen';
import { ItemsScreen } from './ItemsScreen';
import { BulkPriceChangeScreen } from './prices/BulkPriceChangeScreen';
import { BulkPricePreviewScreen } from './prices/BulkPricePreviewScreen';

export type ItemsRoutes = {
  Items: undefined;
  ItemDetail: { itemId: string };
  /** A new item starts in `groupId`, with `searchText` as its name or barcode. */
  ItemForm: { itemId?: string; groupId?: string | null; searchText?: string };
  ItemGroups: undefined;
  ItemMovements: { itemId: string };
  BatchCorrection: BatchIdentity & { itemId: string };
  SmallerUnit: { itemId: string };
  MissingCosts: MissingCostFilter;
  BulkPriceChange: { groupId: string | null };
  BulkPricePreview: { change: BulkPriceChangeInput; itemCount: number };
};

export const itemsScreens: ScreenDefinitions<ItemsRoutes> = {
  Items: {
    getComponent: () => ItemsScreen,
    permission: VIEW_ITEMS,
    menuEntry: { section: 'stock', order: 10, icon: 'package-variant-closed', getLabel: (t) => t('items:title') },
  },
  ItemDetail: { getComponent: () => ItemDetailScreen, permission: 'anyUser' },
  ItemForm: { getComponent: () => ItemFormScreen, permission: 'items.manage' },
  ItemGroups: { getComponent: () => ItemGroupsScreen, permission: 'items.manage' },
  ItemMovements: { getComponent: () => ItemMovementsScreen, permission: VIEW_ITEMS },
  BatchCorrection: { getComponent: () => BatchCorrectionScreen, permission: 'stock.manage' },
  SmallerUnit: { getComponent: () => SmallerUnitScreen, permission: 'items.manage' },
  MissingCosts: { getComponent: () => MissingCostsScreen, permission: 'costs.view' },
  BulkPriceChange: { getComponent: () => BulkPriceChangeScreen, permission: 'items.manage' },
  BulkPricePreview: { getComponent: () => BulkPricePreviewScreen, permission: 'items.manage' },
};
