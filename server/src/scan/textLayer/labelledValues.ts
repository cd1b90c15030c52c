import { partition, sortBy, takeWhile } from 'es-toolkit';
import { findDate } from '../dates';
import { removeCurrency } from './currencies';
import { measureOverlap, measureRowGap, type Cell, type Row } from './geometry';
import type { KeywordMatcher } from './KeywordMatcher';
import type { TextDocument } from './textDocument';

// In multiples of the font size.
const MAX_GAP_BESIDE = 0.95;
const MAX_GAP_BELOW = 3.5;

const CODE = /[a-z\d]+(?:[-_/.]+[a-z\d]+)*/g;

export interface Label {
  row: Row;
  cell: Cell;
  /** The cell's normalized text before and after the keyword. */
  before: string;
  after: string;
}

export function findLabels(rows: Row[], keywords: KeywordMatcher): Label[] {
  return rows.flatMap((row) =>
    row.cells.flatMap((cell) => {
      const parts = keywords.splitText(cell.text);
      return parts ? { row, cell, ...parts } : [];
    }),
  );
}

/**
 * Returns the consecutive values that follow `label` in reading order, or else those below it, or else those before it.
 */
export function findAdjacentValues<Value>(
  { rows, isRightToLeft }: TextDocument,
  label: Label,
  parseValue: (cell: Cell) => Value | null,
): Value[] {
  const measureGap = (row: Row): number => measureRowGap(label.row, row);
  const isInColumn = (cell: Cell): boolean => measureOverlap(cell, label.cell) > 0;
  const listCells = (sourceRows: Row[]): Cell[] => sourceRows.flatMap((row) => row.cells).filter(hasContent);

  const cellsBeside = listCells(rows.filter((row) => Math.abs(measureGap(row)) <= MAX_GAP_BESIDE)).filter(
    (cell) => !isInColumn(cell),
  );
  const [cellsAfter, cellsBefore] = partition(
    sortBy(cellsBeside, [(cell) => -measureOverlap(cell, label.cell)]),
    (cell) => (isRightToLeft ? cell.left < label.cell.left : cell.left > label.cell.left),
  );
  const rowsBelow = rows.filter((row) => measureGap(row) > 0 && measureGap(row) <= MAX_GAP_BELOW);
  const cellsBelow = listCells(rowsBelow).filter(isInColumn).slice(0, 1);

  const valuesByDirection = [cellsAfter, cellsBelow, cellsBefore].map(
    (cells) => takeWhile(cells.map(parseValue), (value) => value !== null) as Value[],
  );
  return valuesByDirection.find((values) => values.length > 0) ?? [];
}

/** Returns the first identifier with a digit in `normalizedPart`, in the letter case that it has in `text`. */
export function findCode(text: string, normalizedPart: string): string | null {
  const isDate = (code: string): boolean => /^\d/.test(code) && findDate(code, 'dayFirst') !== null;
  const code = normalizedPart.match(CODE)?.find((candidate) => /\d/.test(candidate) && !isDate(candidate));
  if (!code) return null;
  const index = text.toLowerCase().indexOf(code);
  return index < 0 ? code : text.slice(index, index + code.length);
}

/** False for what is printed between a label and its value: punctuation, a currency or a rate. */
function hasContent(cell: Cell): boolean {
  const text = removeCurrency(cell.text);
  return /\p{L}/u.test(text) || (/\d/.test(text) && !/[%٪]/.test(text));
}
