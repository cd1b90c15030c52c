import type { DocumentViews } from '../documents/documentView';
import { StockDocumentView } from './document/StockDocumentView';

export const stockDocumentViews: DocumentViews = {
  openingStock: StockDocumentView,
  stockCount: StockDocumentView,
  stockTransfer: StockDocumentView,
  writeOff: StockDocumentView,
};
