import type { DocumentViews } from '../documents';
import { CreditAllocationView } from './CreditAllocationView';
import { OpeningBalanceView } from './OpeningBalanceView';

export const debtDocumentViews = {
  openingBalance: OpeningBalanceView,
  creditAllocation: CreditAllocationView,
} satisfies DocumentViews;
