import type { DocumentViews } from '../documents/documentView';
import { ShiftDocumentView } from './ShiftReportScreen';

export const shiftDocumentViews: DocumentViews = { shiftOpen: ShiftDocumentView, shiftClose: ShiftDocumentView };
