import { detectDateOrder, type DateOrder } from '../dates';
import { buildRows } from './buildRows';
import { detectCurrency } from './currencies';
import type { Cell, PageContent, Row } from './geometry';
import { detectDecimalSeparator, parseNumber, type DecimalSeparator, type PrintedNumber } from './numbers';
import { hasArabicLetter } from './readingOrder';

/** The text of a PDF, and the conventions in which it is written. */
export interface TextDocument {
  rows: Row[];
  isRightToLeft: boolean;
  currency: string | null;
  decimalSeparator: DecimalSeparator;
  dateOrder: DateOrder;
  /** The parsed value of each cell whose text is a single number. */
  numbersByCell: Map<Cell, PrintedNumber>;
}

export function buildTextDocument(pages: PageContent[], shopCurrency?: string): TextDocument {
  const letters = pages.flatMap((page) => page.glyphs).filter((glyph) => /\p{L}/u.test(glyph.text));
  const arabicLetterCount = letters.filter((glyph) => hasArabicLetter(glyph.text)).length;
  const isRightToLeft = arabicLetterCount > letters.length / 2;
  const rows = buildRows(pages, isRightToLeft);
  const cells = rows.flatMap((row) => row.cells);
  const texts = cells.map((cell) => cell.text);

  const currency = detectCurrency(texts);
  const isUsFormat = currency === 'USD' && arabicLetterCount === 0;
  const dateOrder = detectDateOrder(texts) ?? (isUsFormat ? 'monthFirst' : 'dayFirst');
  const decimalSeparator = detectDecimalSeparator(texts, currency ?? shopCurrency ?? null);
  const numbersByCell = new Map<Cell, PrintedNumber>();
  for (const cell of cells) {
    const number = parseNumber(cell.text, decimalSeparator);
    if (number) numbersByCell.set(cell, number);
  }
  return { rows, isRightToLeft, currency, decimalSeparator, dateOrder, numbersByCell };
}
