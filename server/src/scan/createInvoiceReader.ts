import { hasScanLines, matchPrintedTotal, type ScanResponse } from '@retail/common/api';
import type { ModelClient } from '../ai/ModelClient';
import type { InvoiceReader } from '../dependencies';
import { ModelInvoiceReader } from './ModelInvoiceReader';
import { runScanJob } from './runScanJob';

/** Uses the built-in reader, and then the model, if there is one, for an invoice that does not add up. */
export function createInvoiceReader(modelClient: ModelClient | null): InvoiceReader {
  const modelReader = modelClient && new ModelInvoiceReader(modelClient);
  return {
    async readInvoice(source, signal) {
      const scan = markVerification(await runScanJob('readInvoice', source, signal));
      if (scan.isVerified || !modelReader) return scan;
      const modelScan = markVerification(await modelReader.readInvoice(source, signal));
      return hasScanLines(modelScan) ? modelScan : scan;
    },
  };
}

function markVerification(scan: ScanResponse): ScanResponse {
  return { ...scan, isVerified: matchPrintedTotal(scan) !== null };
}
