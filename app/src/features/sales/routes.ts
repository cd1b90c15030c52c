import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { PaymentScreen } from './payment/PaymentScreen';
import { SaleScreen } from './SaleScreen';

export type SalesRoutes = {
  /** `sourceDocumentId` is a quote to convert, or a voided sale or quote to reissue. `scannedText` adds its item. */
  Sale: { sourceDocumentId?: string; scannedText?: string; showsHeldSales?: boolean } | undefined;
  /** Pays for the cart of the `Sale` screen. */
  SalePayment: undefined;
};

export const salesScreens: ScreenDefinitions<SalesRoutes> = {
  Sale: {
    getComponent: () => SaleScreen,
    permission: 'sales.create',
    menuEntry: { section: 'selling', order: 10, icon: 'cart-outline', getLabel: (t) => t('sales:title') },
  },
  SalePayment: { getComponent: () => PaymentScreen, permission: 'sales.create' },
};
