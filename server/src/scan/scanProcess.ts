// The entry point of the child process that `runScanJob` starts for one job. Each job loads only its own modules, so
// that counting pages is quick.
import { ApiError, type ErrorResponse } from '@retail/common/api';
import type { InvoiceSource, PdfSource } from '../dependencies';

const JOBS = {
  countPages: async (source: PdfSource) => (await openPdf(source)).countPages(),
  async readInvoice(source: InvoiceSource) {
    if (source.type === 'images') return (await import('./ocr/readImageInvoice')).readPhotos(source);
    return (await import('./pdf/readPdfInvoice')).readPdfInvoice(await openPdf(source), source.shopCurrency);
  },
  // The pages are encoded in this process, because the bitmaps of ten pages would take over 100 MB of the server's
  // memory.
  async renderPages(source: PdfSource) {
    const { encodePageImage } = await import('./images');
    const { renderPages } = await import('./pdf/renderPages');
    return Promise.all(renderPages(await openPdf(source)).map(encodePageImage));
  },
};

export type ScanJobName = keyof typeof JOBS;
export type ScanJobSource<Name extends ScanJobName> = Parameters<(typeof JOBS)[Name]>[0];
export type ScanJobResult<Name extends ScanJobName> = Awaited<ReturnType<(typeof JOBS)[Name]>>;
export type ScanJobRequest = { name: ScanJobName; source: InvoiceSource };
export type ScanJobReply = { result: ScanJobResult<ScanJobName> } | { refusal: ErrorResponse; cause: unknown };

async function openPdf({ content }: PdfSource) {
  return (await import('./pdf/PdfDocument')).PdfDocument.open(content);
}

async function runJob({ name, source }: ScanJobRequest): Promise<ScanJobReply> {
  try {
    // `runScanJob` accepts only the source that the job takes.
    return { result: await JOBS[name](source as PdfSource) };
  } catch (cause) {
    return { refusal: cause instanceof ApiError ? cause.toResponse() : { error: 'unreadableFile' }, cause };
  }
}

process.on('message', (request: ScanJobRequest) => void runJob(request).then((reply) => process.send?.(reply)));
