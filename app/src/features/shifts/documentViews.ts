import type { DocumentViews } from '../documents';
import { ShiftDocumentView } from './ShiftReportScreen';

export const shiftDocumentViews = {
  shiftOpen: ShiftDocumentView,
  shiftClose: ShiftDocumentView,
} satisfies DocumentViews;
