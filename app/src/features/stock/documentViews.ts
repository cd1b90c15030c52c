import type { DocumentViews } from '../documents';
import { StockDocumentView } from './document/StockDocumentView';

export const stockDocumentViews = {
  openingStock: StockDocumentView,
  stockCount: StockDocumentView,
  stockTransfer: StockDocumentView,
  transferReceipt: StockDocumentView,
  writeOff: StockDocumentView,
} satisfies DocumentViews;
