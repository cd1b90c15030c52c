import type { DocumentViews } from '../documents/documentView';
import { CreditAllocationView } from './CreditAllocationView';
import { OpeningBalanceView } from './OpeningBalanceView';
import { VoucherView } from './voucher/VoucherView';

export const debtDocumentViews: DocumentViews = {
  receipt: VoucherView,
  payment: VoucherView,
  openingBalance: OpeningBalanceView,
  creditAllocation: CreditAllocationView,
};
