import type { DateRange, InvoiceReturnType, InvoiceType, StockedBatch } from '@retail/core/domain';
import { POST_ANY_RETURN, RETURN_PERMISSIONS, VIEW_INVOICES, type InvoiceStatus } from '@retail/core/services/invoices';
import type { CorrectionParameters } from '../../navigation/correctionRoute';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { InvoicesScreen } from './list/InvoicesScreen';
import { BatchReturnScreen } from './returns/BatchReturnScreen';
import { InvoiceReturnScreen } from './returns/InvoiceReturnScreen';
import { ReturnsScreen } from './returns/ReturnsScreen';
import { UnlinkedReturnScreen } from './returns/UnlinkedReturnScreen';

export type InvoicesRoutes = {
  Invoices: { type?: InvoiceType; status?: InvoiceStatus; range?: DateRange; partyId?: string } | undefined;
  Returns: undefined;
  /** `invoiceId` is a sale or purchase. */
  InvoiceReturn: { invoiceId: string } & CorrectionParameters;
  /** Returns `batch` against the purchases that brought it. */
  BatchReturn: { batch: StockedBatch };
  /** A return without an invoice. */
  UnlinkedReturn: { type: InvoiceReturnType; batch?: StockedBatch } & CorrectionParameters;
};

export const invoicesScreens: ScreenDefinitions<InvoicesRoutes> = {
  Invoices: {
    getComponent: () => InvoicesScreen,
    permission: VIEW_INVOICES,
    menuEntry: { section: 'selling', order: 20, icon: 'receipt-text-outline', getLabel: (t) => t('invoices:title') },
  },
  Returns: {
    getComponent: () => ReturnsScreen,
    permission: POST_ANY_RETURN,
    menuEntry: { section: 'selling', order: 25, icon: 'undo', getLabel: (t) => t('invoices:returns.title') },
  },
  InvoiceReturn: { getComponent: () => InvoiceReturnScreen, permission: POST_ANY_RETURN },
  BatchReturn: { getComponent: () => BatchReturnScreen, permission: RETURN_PERMISSIONS.purchaseReturn },
  UnlinkedReturn: { getComponent: () => UnlinkedReturnScreen, permission: POST_ANY_RETURN },
};
