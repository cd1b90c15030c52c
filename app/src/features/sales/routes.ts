import type { CorrectionParameters } from '../../navigation/correctionRoute';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { PaymentScreen } from './payment/PaymentScreen';
import { SaleScreen } from './SaleScreen';

export type SalesRoutes = {
  /** `quoteId` is a quote to convert. `scannedText` adds its item. */
  Sale: ({ quoteId?: string; scannedText?: string; showsHeldSales?: boolean } & CorrectionParameters) | undefined;
  /** Pays for the cart of the `Sale` screen that has the same `corrects`. */
  SalePayment: CorrectionParameters;
};

export const salesScreens: ScreenDefinitions<SalesRoutes> = {
  Sale: {
    getComponent: () => SaleScreen,
    permission: 'sales.create',
    menuEntry: { section: 'selling', order: 10, icon: 'cart-outline', getLabel: (t) => t('sales:title') },
  },
  SalePayment: { getComponent: () => PaymentScreen, permission: 'sales.create' },
};
