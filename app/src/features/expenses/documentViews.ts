import type { DocumentViews } from '../documents/documentView';

export const expenseDocumentViews: DocumentViews = {};
