// The entry point of the child process that `runPdfJob` starts for one job.
import type { PdfSource } from '../../dependencies';
import { PdfDocument } from './PdfDocument';
import { renderPages } from './renderPages';

const JOBS = {
  countPages: (document: PdfDocument) => document.countPages(),
  // Loaded on demand, so that the other jobs start quickly.
  readInvoice: async (document: PdfDocument, { shopCurrency }: PdfSource) =>
    (await import('./readPdfInvoice')).readPdfInvoice(document, shopCurrency),
  // The pages are encoded in this process, because the bitmaps of ten pages would take over 100 MB of the server's
  // memory.
  async renderPages(document: PdfDocument) {
    const { encodePageImage } = await import('../images');
    return Promise.all(renderPages(document).map(encodePageImage));
  },
};

export type PdfJobName = keyof typeof JOBS;
export type PdfJobResult<Name extends PdfJobName> = Awaited<ReturnType<(typeof JOBS)[Name]>>;
export type PdfJobRequest = { name: PdfJobName; source: PdfSource };
export type PdfJobReply = { result: PdfJobResult<PdfJobName> } | { error: unknown };

async function runJob({ name, source }: PdfJobRequest): Promise<PdfJobReply> {
  try {
    return { result: await JOBS[name](await PdfDocument.open(source.content), source) };
  } catch (error) {
    return { error };
  }
}

process.on('message', (request: PdfJobRequest) => void runJob(request).then((reply) => process.send?.(reply)));
