import { matchPrintedTotal } from '@retail/common/api';
import type { ModelClient } from '../ai/ModelClient';
import type { InvoiceReader } from '../dependencies';
import { ModelInvoiceReader } from './ModelInvoiceReader';
import { PdfTextInvoiceReader } from './PdfTextInvoiceReader';

/** Uses the text of a PDF if its lines add up to the printed total or there is no model, and otherwise the model. */
export function createInvoiceReader(modelClient: ModelClient | null): InvoiceReader {
  const textReader = new PdfTextInvoiceReader();
  if (!modelClient) return textReader;
  const modelReader = new ModelInvoiceReader(modelClient);
  return {
    async readInvoice(source, signal) {
      const scan = await textReader.readInvoice(source, signal);
      return matchPrintedTotal(scan) ? scan : modelReader.readInvoice(source, signal);
    },
  };
}
