import type { ScanResponse } from '@retail/common/api';
import { readEmbeddedUbl } from '../readEmbeddedUbl';
import { readTextLayer } from '../textLayer/readTextLayer';
import { extractPageContent } from './extractPageContent';
import type { PdfDocument } from './PdfDocument';

export function readPdfInvoice(document: PdfDocument, shopCurrency?: string): ScanResponse {
  return (
    readEmbeddedUbl(document.readAttachments()) ??
    readTextLayer(
      document.mapPages((page) => extractPageContent(document, page)),
      shopCurrency,
    )
  );
}
