import type { DocumentViews } from '../documents/documentView';
import { StockDocumentView } from './StockDocumentView';

export const stockDocumentViews: DocumentViews = {
  openingStock: StockDocumentView,
  stockCount: StockDocumentView,
  stockTransfer: StockDocumentView,
  writeOff: StockDocumentView,
};
