import { ApiError, MAX_SCAN_UPLOAD_BYTES, SCAN_FILE_FIELD, SCAN_LIMITS } from '@retail/common/api';
import { sumBy } from 'es-toolkit';
import type { InvoiceSource, PdfSource } from '../dependencies';
import { validateImage } from './images';
import { runScanJob } from './runScanJob';

/** PDF readers accept this many bytes before the signature. */
const MAX_PDF_SIGNATURE_OFFSET = 1024;

/**
 * Checks `files` against `SCAN_LIMITS`. The type comes from the content, since pickers report unreliable MIME types.
 */
export async function createInvoiceSource(
  files: Buffer[],
  signal: AbortSignal,
  shopCurrency?: string,
): Promise<InvoiceSource> {
  const [firstFile] = files;
  if (!firstFile) throw new ApiError('invalidRequest', { field: SCAN_FILE_FIELD });
  if (sumBy(files, (file) => file.length) > MAX_SCAN_UPLOAD_BYTES) {
    throw new ApiError('uploadTooLarge', { limit: SCAN_LIMITS.uploadMegabytes });
  }

  const isPdf = files.length === 1 && firstFile.subarray(0, MAX_PDF_SIGNATURE_OFFSET).includes('%PDF-');
  const pdf: PdfSource = { type: 'pdf', content: firstFile, shopCurrency };
  const pageCount = isPdf ? await runScanJob('countPages', pdf, signal) : files.length;
  if (pageCount > SCAN_LIMITS.pageCount) throw new ApiError('tooManyPages', { limit: SCAN_LIMITS.pageCount });
  if (isPdf) return pdf;

  for (const file of files) await validateImage(file);
  return { type: 'images', pages: files, shopCurrency };
}
