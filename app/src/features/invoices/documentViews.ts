import type { DocumentViews } from '../documents/documentView';
import { InvoiceView } from './receipt/InvoiceView';

export const invoiceDocumentViews: DocumentViews = {
  sale: InvoiceView,
  purchase: InvoiceView,
  saleReturn: InvoiceView,
  purchaseReturn: InvoiceView,
  quote: InvoiceView,
};
