import type { DocumentViews } from '../documents/documentView';

export const stockDocumentViews: DocumentViews = {};
