import type { DocumentViews } from '../documents';
import { CreditAllocationView } from './CreditAllocationView';
import { CurrencyOffsetView } from './CurrencyOffsetView';
import { OpeningBalanceView } from './OpeningBalanceView';

export const debtDocumentViews = {
  openingBalance: OpeningBalanceView,
  creditAllocation: CreditAllocationView,
  currencyOffset: CurrencyOffsetView,
} satisfies DocumentViews;
