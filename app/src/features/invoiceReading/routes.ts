import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { InvoiceScanScreen } from './capture/InvoiceScanScreen';
import { InvoiceReviewScreen } from './review/InvoiceReviewScreen';

export type InvoiceReadingRoutes = {
  InvoiceScan: undefined;
  /** `reviewId` is the result of `readInvoice` or `createInvoiceReview`. */
  InvoiceReview: { reviewId: string };
};

export const invoiceReadingScreens: ScreenDefinitions<InvoiceReadingRoutes> = {
  InvoiceScan: {
    getComponent: () => InvoiceScanScreen,
    permission: 'ai.scan',
    menuEntry: { section: 'stock', order: 25, icon: 'line-scan', getLabel: (t) => t('invoiceReading:title') },
  },
  InvoiceReview: { getComponent: () => InvoiceReviewScreen, permission: 'purchases.manage' },
};
