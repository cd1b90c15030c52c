import { range } from 'es-toolkit';
import sharp from 'sharp';
import { convertToGray, getScaleForPixelCount } from '../ocr/grayImage';
import type { PageImage } from '../cropLines';
import { validateImageSize } from '../images';
import { getPageBox } from './extractPageContent';
import type { PdfDocument } from './PdfDocument';
import { getPageSize, renderPage } from './renderPages';

const FPDF_PAGEOBJ_IMAGE = 3;

/** Renders a page with about `pixelCount` pixels, whatever its size. */
export async function renderGrayPage(document: PdfDocument, pageIndex: number, pixelCount: number): Promise<PageImage> {
  const { bitmap, box, scale } = document.readPage(pageIndex, (page) => {
    validateEmbeddedImages(document, page);
    const scale = getScaleForPixelCount(getPageSize(document, page), pixelCount);
    return { bitmap: renderPage(document, page, scale), box: getPageBox(document, page), scale };
  });
  const { width, height, rgbaPixels } = bitmap;
  return {
    image: await convertToGray(sharp(rgbaPixels, { raw: { width, height, channels: 4 } }).removeAlpha()),
    toImage: ({ x, y }) => ({ x: (x - box.left) * scale, y: (y - box.top) * scale }),
  };
}

/** A scan inside a PDF has the limit of a photo. */
function validateEmbeddedImages(document: PdfDocument, page: number): void {
  const { pdfium } = document;
  for (const index of range(pdfium.FPDFPage_CountObjects(page))) {
    const object = pdfium.FPDFPage_GetObject(page, index);
    if (pdfium.FPDFPageObj_GetType(object) !== FPDF_PAGEOBJ_IMAGE) continue;
    const [width = 0, height = 0] = document.readOutputs('i32', 2, (getPointer) =>
      pdfium.FPDFImageObj_GetImagePixelSize(object, getPointer(0), getPointer(1)),
    );
    validateImageSize({ width, height });
  }
}
