import { invoiceDocumentViews } from '../invoices/documentViews';
import { shiftDocumentViews } from '../shifts/documentViews';
import { stockDocumentViews } from '../stock/documentViews';
import type { DocumentViews } from './documentView';

export const DOCUMENT_VIEWS: DocumentViews = { ...invoiceDocumentViews, ...shiftDocumentViews, ...stockDocumentViews };
