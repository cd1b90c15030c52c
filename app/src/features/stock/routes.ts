import type { DocumentLink } from '@retail/core/domain';
import { RECEIVE_TRANSFERS, VIEW_REORDER, type ItemLot } from '@retail/core/services/stock';
import type { CorrectionParameters } from '../../navigation/correctionRoute';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { StockAlertsScreen } from './alerts/StockAlertsScreen';
import { CountReviewScreen } from './count/CountReviewScreen';
import { StockCountScreen } from './count/StockCountScreen';
import { OpeningStockScreen } from './OpeningStockScreen';
import type { OutboundParameters } from './outbound/OutboundScreen';
import { StockTransferScreen } from './outbound/StockTransferScreen';
import { WriteOffScreen } from './outbound/WriteOffScreen';
import { LotSearchScreen } from './recall/LotSearchScreen';
import { LotTraceScreen } from './recall/LotTraceScreen';
import { ReorderScreen } from './reorder/ReorderScreen';
import { StockOperationsScreen } from './StockOperationsScreen';
import { OpenTransfersScreen } from './transit/OpenTransfersScreen';
import { TransferReceiptScreen } from './transit/TransferReceiptScreen';
import { WarehousesScreen } from './warehouses/WarehousesScreen';
import { WarehouseStockScreen } from './warehouses/WarehouseStockScreen';

export type StockRoutes = {
  StockAlerts: { list: 'shortages' | 'nearExpiry' | 'expired' | 'slowMoving'; branchId?: string } | undefined;
  StockOperations: undefined;
  /** `warehouseId` defaults to the device's. */
  OpeningStock: { itemId: string; warehouseId?: string } & CorrectionParameters;
  /** The count opens with the sheet of `itemId`. */
  StockCount: ({ itemId?: string } & CorrectionParameters) | undefined;
  CountReview: undefined;
  StockTransfer: OutboundParameters;
  OpenTransfers: undefined;
  TransferReceipt: { transferId: string } | { corrects: DocumentLink };
  WriteOff: OutboundParameters;
  Reorder: undefined;
  LotSearch: undefined;
  LotTrace: ItemLot;
  Warehouses: undefined;
  /** `warehouseId` defaults to the device's. */
  WarehouseStock: { warehouseId: string } | undefined;
};

export const stockScreens: ScreenDefinitions<StockRoutes> = {
  StockAlerts: {
    getComponent: () => StockAlertsScreen,
    permission: 'anyUser',
    menuEntry: { section: 'stock', order: 30, icon: 'bell-outline', getLabel: (t) => t('stock:alerts.title') },
  },
  StockOperations: {
    getComponent: () => StockOperationsScreen,
    permission: 'stock.manage',
    menuEntry: { section: 'stock', order: 40, icon: 'warehouse', getLabel: (t) => t('stock:operations.title') },
  },
  OpeningStock: { getComponent: () => OpeningStockScreen, permission: 'stock.manage' },
  StockCount: { getComponent: () => StockCountScreen, permission: 'stock.manage' },
  CountReview: { getComponent: () => CountReviewScreen, permission: 'stock.manage' },
  StockTransfer: { getComponent: () => StockTransferScreen, permission: 'stock.manage' },
  OpenTransfers: { getComponent: () => OpenTransfersScreen, permission: RECEIVE_TRANSFERS },
  TransferReceipt: { getComponent: () => TransferReceiptScreen, permission: RECEIVE_TRANSFERS },
  WriteOff: { getComponent: () => WriteOffScreen, permission: 'stock.manage' },
  Reorder: { getComponent: () => ReorderScreen, permission: VIEW_REORDER },
  LotSearch: { getComponent: () => LotSearchScreen, permission: 'stock.manage' },
  LotTrace: { getComponent: () => LotTraceScreen, permission: 'stock.manage' },
  WarehouseStock: { getComponent: () => WarehouseStockScreen, permission: 'stock.manage' },
  Warehouses: {
    getComponent: () => WarehousesScreen,
    permission: 'stock.manage',
    menuEntry: { section: 'shopSettings', order: 25, icon: 'warehouse', getLabel: (t) => t('stock:warehouses.title') },
  },
};
