import type { PdfDocument } from './PdfDocument';

/** The longer side of a page sent to the model, in pixels: about 170 dpi for A4. */
export const PAGE_IMAGE_SIZE = 2000;

const OPAQUE_WHITE = 0xffffffff;
const FPDF_ANNOT = 0x01;
/** Renders RGBA instead of BGRA. */
const FPDF_REVERSE_BYTE_ORDER = 0x10;

export interface PageBitmap {
  width: number;
  height: number;
  rgbaPixels: Uint8Array;
}

export function renderPages(document: PdfDocument): PageBitmap[] {
  return document.mapPages((page) => {
    const { width, height } = getPageSize(document, page);
    return renderPage(document, page, PAGE_IMAGE_SIZE / Math.max(width, height));
  });
}

/** In points, as displayed. */
export function getPageSize({ pdfium }: PdfDocument, page: number): { width: number; height: number } {
  return { width: pdfium.FPDF_GetPageWidthF(page), height: pdfium.FPDF_GetPageHeightF(page) };
}

export function renderPage(document: PdfDocument, page: number, pixelsPerPoint: number): PageBitmap {
  const { pdfium } = document;
  const size = getPageSize(document, page);
  const width = Math.max(1, Math.round(size.width * pixelsPerPoint));
  const height = Math.max(1, Math.round(size.height * pixelsPerPoint));
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER);
  const rgbaPixels = document.copyBytes(pdfium.FPDFBitmap_GetBuffer(bitmap), width * height * 4);
  pdfium.FPDFBitmap_Destroy(bitmap);
  return { width, height, rgbaPixels };
}
