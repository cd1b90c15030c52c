import type { InvoiceSource } from '../dependencies';
import { encodePageImage } from './images';
import { runScanJob } from './runScanJob';

// One request can need a PDF's pages twice: for the model, and for `pageImages` in the response.
const cache = new WeakMap<InvoiceSource, string[]>();

/** Decodes one photo at a time, which bounds memory. */
async function createJpegs(source: InvoiceSource, signal: AbortSignal): Promise<Buffer[]> {
  if (source.type === 'pdf') return runScanJob('renderPages', source, signal);
  const jpegs: Buffer[] = [];
  for (const page of source.pages) {
    signal.throwIfAborted();
    jpegs.push(await encodePageImage(page));
  }
  return jpegs;
}

/** Returns each page as a JPEG in base64. */
export async function encodePages(source: InvoiceSource, signal: AbortSignal): Promise<string[]> {
  const pages = cache.get(source) ?? (await createJpegs(source, signal)).map((jpeg) => jpeg.toString('base64'));
  cache.set(source, pages);
  return pages;
}
