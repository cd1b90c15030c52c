import { normalizeDigits, removeDirectionMarks } from '@retail/common/text';
import { median, sortBy } from 'es-toolkit';
import { mergeSpans, splitBetween, type Box, type Cell, type Glyph, type PageContent, type Row } from './geometry';
import { convertToReadingOrder } from './readingOrder';
import { combineRecognitions } from './recognition';

// In multiples of the font size.
const BASELINE_TOLERANCE = 0.3;
// Some producers write space glyphs, and others only leave a gap between words.
const GAPS_WITH_SPACES = { word: 0.25, cell: 0.45 };
const GAPS_WITHOUT_SPACES = { word: 0.15, cell: 0.7 };
// In points.
const POSITION_TOLERANCE = 0.1;

/** A receipt row has two cells: `quantity × price`, and the amount. In a longer row, `12 × 400` is a pack size. */
const RECEIPT_CELL_COUNT = 2;
const MULTIPLICATION = /^(?=.* )[\d.,٫٬]+ ?([×xX*@]) ?[\d.,٫٬]+$/;
const ENDS_WITH_PRICE = /[.,٫]\d\d$/;

/** Rebuilds text by position, because the order of glyphs in a PDF is arbitrary. */
export function buildRows(pages: PageContent[], isRightToLeft: boolean): Row[] {
  return pages.flatMap(({ glyphs, shapes }, pageIndex) => {
    const printableGlyphs = mergeLigatures(glyphs.filter(isPrintable));
    const minimumGaps = printableGlyphs.some(isSpace) ? GAPS_WITH_SPACES : GAPS_WITHOUT_SPACES;
    return groupByBaseline(printableGlyphs).flatMap((rowGlyphs) => {
      const baseline = median(rowGlyphs.map((glyph) => glyph.baseline));
      const fontSize = median(rowGlyphs.map((glyph) => glyph.fontSize));
      const cells = splitIntoCells(rowGlyphs, minimumGaps.cell, findBorders(shapes, baseline, fontSize))
        .filter((cellGlyphs) => !cellGlyphs.every(isSpace))
        .flatMap((cellGlyphs, _index, { length }) => splitMultiplication(cellGlyphs, length))
        .map((cellGlyphs) => buildCell(cellGlyphs, minimumGaps.word, isRightToLeft))
        .filter((cell) => cell.text !== '');
      return cells.length > 0 ? { cells, pageIndex, baseline, fontSize } : [];
    });
  });
}

/** False for a zero-width space, and for a diacritic, whose `baseline` differs from its letter's. */
function isPrintable(glyph: Glyph): boolean {
  return isSpace(glyph) ? glyph.right - glyph.left > POSITION_TOLERANCE : !/\p{M}/u.test(glyph.text);
}

function isSpace(glyph: Glyph): boolean {
  return /^\p{Zs}$/u.test(glyph.text);
}

function getCenter(glyph: Glyph): number {
  return (glyph.left + glyph.right) / 2;
}

/** The characters of a ligature such as لا share one position, and arrive in reading order. */
function mergeLigatures(glyphs: Glyph[]): Glyph[] {
  const ligatures = splitBetween(
    glyphs,
    (previous, next) =>
      isSpace(previous) ||
      isSpace(next) ||
      Math.hypot(next.left - previous.left, next.baseline - previous.baseline) > POSITION_TOLERANCE,
  );
  return ligatures.map((parts) => parts.reduce((merged, part) => ({ ...merged, text: merged.text + part.text })));
}

function groupByBaseline(glyphs: Glyph[]): Glyph[][] {
  return splitBetween(
    sortBy(glyphs, ['baseline']),
    (upper, lower) => lower.baseline - upper.baseline > BASELINE_TOLERANCE * Math.min(upper.fontSize, lower.fontSize),
  );
}

/** Returns the x coordinates of the vertical edges that cross a row. */
function findBorders(shapes: Box[], baseline: number, fontSize: number): number[] {
  return shapes
    .filter((shape) => shape.top < baseline - fontSize / 2 && shape.bottom > baseline)
    .flatMap((shape) => [shape.left, shape.right]);
}

function splitIntoCells(rowGlyphs: Glyph[], cellGap: number, borders: number[]): Glyph[][] {
  // Only the first space of a run is kept, so columns that are aligned with spaces show as gaps.
  const runs = splitBetween(sortBy(rowGlyphs, [getCenter]), (previous, next) => !isSpace(previous) || !isSpace(next));
  return splitBetween(
    runs.flatMap((run) => run.slice(0, 1)),
    (previous, next) =>
      measureGlyphGap(previous, next) > cellGap || borders.some((x) => x > getCenter(previous) && x < getCenter(next)),
  );
}

/** Splits a receipt's cell such as "2 × 34.50" into a quantity cell and a price cell. */
function splitMultiplication(glyphs: Glyph[], cellCount: number): Glyph[][] {
  const texts = glyphs.map(normalizeGlyphText);
  const text = texts.join('').trim();
  const sign =
    cellCount <= RECEIPT_CELL_COUNT || ENDS_WITH_PRICE.test(text) ? MULTIPLICATION.exec(text)?.[1] : undefined;
  return sign ? [glyphs.slice(0, texts.indexOf(sign)), glyphs.slice(texts.indexOf(sign) + 1)] : [glyphs];
}

function buildCell(glyphs: Glyph[], wordGap: number, isRightToLeft: boolean): Cell {
  const buildText = (cellGlyphs: Glyph[]): string => {
    const words = splitBetween(cellGlyphs, (previous, next) => measureGlyphGap(previous, next) > wordGap);
    const glyphTexts = words.flatMap((word) => [...word.map(normalizeGlyphText), ' ']);
    return convertToReadingOrder(glyphTexts, isRightToLeft).replace(/\s+/g, ' ').trim();
  };
  return {
    ...mergeSpans(glyphs.filter((glyph) => !isSpace(glyph))),
    text: buildText(glyphs),
    ...combineRecognitions(glyphs, buildText),
  };
}

/** Maps presentation forms to letters, and drops tatweel and the codes of glyphs without a Unicode mapping. */
function normalizeGlyphText({ text }: Glyph): string {
  return normalizeDigits(removeDirectionMarks(text.normalize('NFKC'))).replace(/[\p{C}\uFFFDـ]/gu, '');
}

function measureGlyphGap(previous: Glyph, next: Glyph): number {
  return (next.left - previous.right) / Math.max(previous.fontSize, next.fontSize);
}
