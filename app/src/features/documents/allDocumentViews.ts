import { debtDocumentViews } from '../debts/documentViews';
import { chequeDocumentViews } from '../cheques/documentViews';
import { accountDocumentViews } from '../accounts/documentViews';
import { expenseDocumentViews } from '../expenses/documentViews';
import { invoiceDocumentViews } from '../invoices/documentViews';
import { shiftDocumentViews } from '../shifts/documentViews';
import { stockDocumentViews } from '../stock/documentViews';
import type { DocumentViews } from './documentView';

export const DOCUMENT_VIEWS: DocumentViews = {
  ...debtDocumentViews,
  ...chequeDocumentViews,
  ...accountDocumentViews,
  ...expenseDocumentViews,
  ...invoiceDocumentViews,
  ...shiftDocumentViews,
  ...stockDocumentViews,
};
