import type { DocumentViews } from '../documents/documentView';

export const accountDocumentViews: DocumentViews = {};
