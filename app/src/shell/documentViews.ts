import { accountDocumentViews } from '../features/accounts';
import { bankReconciliationDocumentViews } from '../features/bankReconciliation';
import { chequeDocumentViews } from '../features/cheques';
import { debtDocumentViews } from '../features/debts';
import { CorrectionEntryView, DocumentSummaryView, type DocumentViews } from '../features/documents';
import { expenseDocumentViews } from '../features/expenses';
import { invoiceDocumentViews } from '../features/invoices';
import { itemDocumentViews } from '../features/items';
import { mergeDocumentViews } from '../features/merges';
import { shiftDocumentViews } from '../features/shifts';
import { stockDocumentViews } from '../features/stock';
import { voucherDocumentViews } from '../features/vouchers';

/** `Required`, so that a document type without a view fails to compile. */
export const DOCUMENT_VIEWS: Required<DocumentViews> = {
  ...accountDocumentViews,
  ...bankReconciliationDocumentViews,
  ...chequeDocumentViews,
  ...debtDocumentViews,
  ...expenseDocumentViews,
  ...invoiceDocumentViews,
  ...itemDocumentViews,
  ...mergeDocumentViews,
  ...shiftDocumentViews,
  ...stockDocumentViews,
  ...voucherDocumentViews,
  audit: DocumentSummaryView,
  cashCountAdjustment: CorrectionEntryView,
  correctionPayment: CorrectionEntryView,
  periodLock: DocumentSummaryView,
  void: DocumentSummaryView,
};
