import { range } from 'es-toolkit';
import type { Box, Glyph, PageContent } from '../textLayer/geometry';
import type { PdfDocument } from './PdfDocument';

const FPDF_PAGEOBJ_PATH = 2;
const MAX_CODE_POINT = 0x10ffff;
/** Steeper text is a watermark, a stamp or a margin note. */
const MAX_TEXT_SLOPE = 0.1;

export function extractPageContent(document: PdfDocument, page: number): PageContent {
  const quarterTurns = document.pdfium.FPDFPage_GetRotation(page);
  return { glyphs: extractGlyphs(document, page, quarterTurns), shapes: extractShapes(document, page, quarterTurns) };
}

/** Returns the visible area of `page` in the coordinates of its content. */
export function getPageBox(document: PdfDocument, page: number): Box {
  const corners = document.readOutputs('float', 4, (getPointer) =>
    document.pdfium.FPDF_GetPageBoundingBox(page, getPointer(0)),
  );
  return rotateBox(corners, document.pdfium.FPDFPage_GetRotation(page));
}

function extractGlyphs(document: PdfDocument, page: number, quarterTurns: number): Glyph[] {
  const { pdfium } = document;
  const textPage = pdfium.FPDFText_LoadPage(page);
  const glyphs = range(pdfium.FPDFText_CountChars(textPage)).flatMap((index) => {
    const codePoint = pdfium.FPDFText_GetUnicode(textPage, index);
    if (pdfium.FPDFText_IsGenerated(textPage, index) || codePoint < 0 || codePoint > MAX_CODE_POINT) return [];

    const [a = 1, b = 0, c = 0, d = 1] = document.readOutputs('float', 6, (getPointer) =>
      pdfium.FPDFText_GetMatrix(textPage, index, getPointer(0)),
    );
    const direction = rotatePoint([a, b], quarterTurns);
    if (Math.abs(direction.y) > MAX_TEXT_SLOPE * Math.abs(direction.x)) return [];

    const corners = document.readOutputs('float', 4, (getPointer) =>
      pdfium.FPDFText_GetLooseCharBox(textPage, index, getPointer(0)),
    );
    const origin = document.readOutputs('double', 2, (getPointer) =>
      pdfium.FPDFText_GetCharOrigin(textPage, index, getPointer(0), getPointer(1)),
    );
    const { left, right } = rotateBox(corners, quarterTurns);
    return {
      // PDFium replaces a hyphen at the end of a line with a control character.
      text: pdfium.FPDFText_IsHyphen(textPage, index) ? '-' : String.fromCodePoint(codePoint),
      left,
      right,
      baseline: rotatePoint(origin, quarterTurns).y,
      fontSize: Math.abs(pdfium.FPDFText_GetFontSize(textPage, index)) * Math.hypot(c, d),
    };
  });
  pdfium.FPDFText_ClosePage(textPage);
  return glyphs;
}

function extractShapes(document: PdfDocument, page: number, quarterTurns: number): Box[] {
  const { pdfium } = document;
  return range(pdfium.FPDFPage_CountObjects(page))
    .map((index) => pdfium.FPDFPage_GetObject(page, index))
    .filter((object) => pdfium.FPDFPageObj_GetType(object) === FPDF_PAGEOBJ_PATH)
    .map((object) => {
      const corners = document.readOutputs('float', 4, (getPointer) =>
        pdfium.FPDFPageObj_GetBounds(object, getPointer(0), getPointer(1), getPointer(2), getPointer(3)),
      );
      return rotateBox(corners, quarterTurns);
    });
}

/** Converts from PDF space, where y grows upwards, to a page displayed with clockwise `quarterTurns`. */
function rotatePoint([x = 0, y = 0]: number[], quarterTurns: number): { x: number; y: number } {
  const angle = (quarterTurns * Math.PI) / 2;
  return { x: x * Math.cos(angle) + y * Math.sin(angle), y: x * Math.sin(angle) - y * Math.cos(angle) };
}

function rotateBox(corners: number[], quarterTurns: number): Box {
  const first = rotatePoint(corners.slice(0, 2), quarterTurns);
  const second = rotatePoint(corners.slice(2), quarterTurns);
  return {
    left: Math.min(first.x, second.x),
    right: Math.max(first.x, second.x),
    top: Math.min(first.y, second.y),
    bottom: Math.max(first.y, second.y),
  };
}
