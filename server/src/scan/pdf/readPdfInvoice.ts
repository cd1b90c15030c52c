import { hasScanLines, matchPrintedTotal, type ScanResponse } from '@retail/common/api';
import { pick, range } from 'es-toolkit';
import { addLineCrops } from '../cropLines';
import { readEmbeddedUbl } from '../readEmbeddedUbl';
import { readTextLayer } from '../textLayer/readTextLayer';
import { extractPageContent } from './extractPageContent';
import type { PdfDocument } from './PdfDocument';
import { renderGrayPage } from './renderGrayPage';

// About 140 dpi and 250 dpi for A4.
const CROP_PIXEL_COUNT = 2_000_000;
const RECOGNITION_PIXEL_COUNT = 6_000_000;
/** A longer PDF keeps the lines of its text, since reading its images as well could exceed the timeout. */
const MAX_REREAD_PAGE_COUNT = 3;

/** Reads the embedded UBL, or else the text layer. If the text does not add up, it reads the pages as images. */
export async function readPdfInvoice(document: PdfDocument, shopCurrency?: string): Promise<ScanResponse> {
  const ublScan = readEmbeddedUbl(document.readAttachments());
  if (ublScan) return ublScan;

  const pages = document.mapPages((page) => extractPageContent(document, page));
  const textScan = await addLineCrops(readTextLayer(pages, shopCurrency), (pageIndex) =>
    renderGrayPage(document, pageIndex, CROP_PIXEL_COUNT),
  );
  if (matchPrintedTotal(textScan) || (hasScanLines(textScan) && pages.length > MAX_REREAD_PAGE_COUNT)) return textScan;

  const { readImageInvoice } = await import('../ocr/readImageInvoice');
  const imageLoaders = range(pages.length).map(
    (pageIndex) => async () => (await renderGrayPage(document, pageIndex, RECOGNITION_PIXEL_COUNT)).image,
  );
  return chooseScan(textScan, await readImageInvoice(imageLoaders, shopCurrency));
}

/** Prefers the lines of the text, whose spelling is exact. A font with wrong character codes can hide just its total. */
function chooseScan(textScan: ScanResponse, imageScan: ScanResponse): ScanResponse {
  const combinedScan = { ...textScan, ...pick(imageScan, ['discount', 'freight', 'vat', 'withheldTax', 'total']) };
  if (matchPrintedTotal(combinedScan)) return combinedScan;
  return matchPrintedTotal(imageScan) || (!hasScanLines(textScan) && hasScanLines(imageScan)) ? imageScan : textScan;
}
