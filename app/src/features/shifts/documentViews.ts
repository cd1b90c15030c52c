import type { DocumentViews } from '../documents/documentView';

export const shiftDocumentViews: DocumentViews = {};
