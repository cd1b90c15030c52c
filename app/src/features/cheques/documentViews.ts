import type { DocumentViews } from '../documents/documentView';

export const chequeDocumentViews: DocumentViews = {};
