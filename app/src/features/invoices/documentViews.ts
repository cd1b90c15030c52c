import type { DocumentViews } from '../documents';
import { InvoiceView } from './receipt/InvoiceView';

export const invoiceDocumentViews = {
  sale: InvoiceView,
  purchase: InvoiceView,
  saleReturn: InvoiceView,
  purchaseReturn: InvoiceView,
  quote: InvoiceView,
} satisfies DocumentViews;
