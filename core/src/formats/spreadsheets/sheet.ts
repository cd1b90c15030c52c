import { BusinessRuleError, formatDecimal } from '../../domain';

export const MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 20;
const MAX_ROW_COUNT = 100_000;
/** The header is looked for in this many rows from the top. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** Readers stop at this row. It exceeds `MAX_ROW_COUNT`, so that a longer sheet is refused instead of truncated. */
export const MAX_READ_ROW_COUNT = MAX_ROW_COUNT + 2 * HEADER_SEARCH_ROW_COUNT;
export const MAX_COLUMN_COUNT = 256;
/** A parsed cell takes many times its size in the file, so the size limits do not bound memory. */
export const MAX_CELL_COUNT = 2_000_000;

export interface Cell {
  /** A `number` is a plain decimal, a `date` is `YYYY-MM-DD` or `YYYY-MM`, and an `error` has no value, like `#N/A`. */
  type: 'text' | 'number' | 'date' | 'error';
  text: string;
  /** True for the lower cells of a vertical merge, which repeat its value. */
  isMergeCopy?: boolean;
}

export type SheetRow = (Cell | null)[];

/** Row `n` of a spreadsheet program is `rows[n - 1]`. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  isDelimitedText: boolean;
}

export function checkSpreadsheetSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_MEGABYTES * MEGABYTE)
    throw new BusinessRuleError('spreadsheetTooLarge', { limit: MAX_FILE_MEGABYTES });
}

export function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT)
    throw new BusinessRuleError('spreadsheetTooManyRows', { limit: formatDecimal(String(MAX_ROW_COUNT)) });
}

export function checkCellCount(cellCount: number, limit = MAX_CELL_COUNT): void {
  if (cellCount > limit)
    throw new BusinessRuleError('spreadsheetTooManyCells', { limit: formatDecimal(String(limit)) });
}

export function createTextCell(text: string): Cell | null {
  return /[^\s\p{Cc}\p{Cf}]/u.test(text) ? { type: 'text', text: text.trim() } : null;
}

export function isBlankRow(row: SheetRow): boolean {
  return !row.some(Boolean);
}

/** Fills the gap before `rowIndex` with blank rows. */
export function setRow(rows: SheetRow[], rowIndex: number, row: SheetRow): void {
  while (rows.length < rowIndex) rows.push([]);
  rows[rowIndex] = row;
}

export function fillVerticalMerge(
  rows: SheetRow[],
  columnIndex: number,
  firstRowIndex: number,
  lastRowIndex: number,
): void {
  const cell = rows[firstRowIndex]?.[columnIndex];
  if (!cell) return;
  const copy = { ...cell, isMergeCopy: true };
  for (const row of rows.slice(firstRowIndex + 1, lastRowIndex + 1)) row[columnIndex] = copy;
}
