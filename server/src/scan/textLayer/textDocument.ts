import { detectDateOrder, type DateOrder } from '../dates';
import { buildRows } from './buildRows';
import { correctLabels } from './correctLabels';
import { detectCurrency } from './currencies';
import type { Cell, PageContent, Row } from './geometry';
import { detectDecimalSeparator, parseNumber, type NumberParser, type PrintedNumber } from './numbers';
import { hasArabicLetter } from './readingOrder';
import { createRecognizedNumberParser } from './recognizedNumbers';

/** The text of a PDF or an image, and the conventions in which it is written. */
export interface TextDocument {
  rows: Row[];
  /** True for the text of an image, which can be misread. */
  isRecognized: boolean;
  isRightToLeft: boolean;
  currency: string | null;
  parseNumber: NumberParser;
  dateOrder: DateOrder;
  /** True if a date such as 25/03/2026 shows `dateOrder`. */
  isDateOrderProven: boolean;
  /** The parsed value of each cell whose text is a single number. */
  numbersByCell: Map<Cell, PrintedNumber>;
}

export function buildTextDocument(pages: PageContent[], shopCurrency?: string): TextDocument {
  const letters = pages.flatMap((page) => page.glyphs).filter((glyph) => /\p{L}/u.test(glyph.text));
  const arabicLetterCount = letters.filter((glyph) => hasArabicLetter(glyph.text)).length;
  const isRightToLeft = arabicLetterCount > letters.length / 2;
  const rows = buildRows(pages, isRightToLeft).map(correctLabels);
  const cells = rows.flatMap((row) => row.cells);
  const texts = cells.map((cell) => cell.text);

  const currency = detectCurrency(texts);
  const isUsFormat = currency === 'USD' && arabicLetterCount === 0;
  const provenDateOrder = detectDateOrder(texts);
  const isRecognized = cells.some((cell) => cell.recognition);
  const createParser = isRecognized ? createRecognizedNumberParser : createNumberParser;
  const parseCellNumber = createParser(texts, currency ?? shopCurrency ?? null);
  const numbersByCell = new Map<Cell, PrintedNumber>();
  for (const cell of cells) {
    const number = parseCellNumber(cell.text);
    if (number) numbersByCell.set(cell, number);
  }
  return {
    rows,
    isRecognized,
    isRightToLeft,
    currency,
    parseNumber: parseCellNumber,
    dateOrder: provenDateOrder ?? (isUsFormat ? 'monthFirst' : 'dayFirst'),
    isDateOrderProven: provenDateOrder !== null,
    numbersByCell,
  };
}

function createNumberParser(texts: string[], currency: string | null): NumberParser {
  const decimalSeparator = detectDecimalSeparator(texts, currency);
  return (text) => parseNumber(text, decimalSeparator);
}
