import type { DocumentViews } from '../documents/documentView';

export const invoiceDocumentViews: DocumentViews = {};
