import { createScanResponse, type ScanResponse } from '@retail/common/api';
import type { InvoiceReader, InvoiceSource } from '../dependencies';
import { runPdfJob } from './pdf/runPdfJob';

/** Reads a PDF's embedded UBL, or else the table in its text layer. It reads no lines from images. */
export class PdfTextInvoiceReader implements InvoiceReader {
  async readInvoice(source: InvoiceSource, signal: AbortSignal): Promise<ScanResponse> {
    return source.type === 'pdf' ? runPdfJob('readInvoice', source, signal) : createScanResponse();
  }
}
