import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { OpeningStockScreen } from './OpeningStockScreen';

export type StockRoutes = {
  StockAlerts: { list: 'shortages' | 'nearExpiry' | 'expired' | 'slowMoving' } | undefined;
  OpeningStock: { itemId: string };
  WriteOff: { itemId?: string; sourceDocumentId?: string };
};

export const stockScreens: Partial<ScreenDefinitions<StockRoutes>> = {
  OpeningStock: { getComponent: () => OpeningStockScreen, permission: 'stock.manage' },
};
