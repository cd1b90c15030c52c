import type { DocumentViews } from '../documents/documentView';

export const debtDocumentViews: DocumentViews = {};
