import { compact, maxBy, pickBy, range } from 'es-toolkit';
import { BusinessRuleError, type DateOrder, type ErrorCode, type ErrorParameters } from '../../domain';
import { visitInSlices } from '../../platform';
import { getColumnLetter } from '../reports';
import { checkDecoding } from './cellValues';
import type { Field, TableKind } from './fields';
import { countKnownHeaders, recognizeHeaders, TABLE_KINDS, type ColumnMapping } from './headers';
import type { DecimalSeparator } from './numbers';
import { checkRowCount, HEADER_SEARCH_ROW_COUNT, isBlankRow, type Sheet, type SheetRow } from './sheet';

/** The ledger side of a supplier's positive balance: `credit` if the shop owes it. */
export const BALANCE_SIDES = ['credit', 'debit'] as const;
export type Convention = DecimalSeparator | DateOrder | (typeof BALANCE_SIDES)[number];

/** The user's overrides of what is detected. */
export interface ReadOptions {
  sheetName?: string;
  /** 0 for a table without a header. */
  headerRow?: number;
  mapping?: ColumnMapping;
  /** Applies to an ambiguous cell if the other cells of its column do not determine the convention. */
  conventions?: Partial<Record<Field, readonly Convention[]>>;
}

export interface RowError {
  /** The row number that a spreadsheet program shows. */
  row: number;
  field: Field | null;
  code: ErrorCode;
  parameters: ErrorParameters;
}

export interface TableColumn {
  letter: string;
  header: string;
  sample: string;
}

export interface TableLayout {
  kind: TableKind;
  sheetName: string;
  headerRow: number;
  columns: TableColumn[];
  mapping: ColumnMapping;
}

export interface TableRow {
  row: number;
  cells: SheetRow;
}

export interface Table extends TableLayout {
  /** The rows below the header that are not blank. */
  rows: TableRow[];
  /** The cell count of a delimited file's header, which no row may exceed. */
  maxCellCount: number;
  /** Errors of the table as a whole. If there is one, no row is read. */
  errors: RowError[];
}

/** Sorts by row, in place. */
export function sortErrors(errors: RowError[]): RowError[] {
  return errors.sort((first, second) => first.row - second.row);
}

export function listCellTexts(cells: SheetRow = []): string[] {
  return Array.from(cells, (cell) => cell?.text ?? '');
}

/** The row with the most known headers or, with none, the first row that has several cells. */
function findHeader(sheet: Sheet, kind: TableKind): { sheet: Sheet; headerRow: number; headerCount: number } {
  const rows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const counts = rows.map((cells) => countKnownHeaders(listCellTexts(cells), [kind]));
  const headerCount = Math.max(0, ...counts);
  const index = headerCount > 0 ? counts.indexOf(headerCount) : rows.findIndex((cells) => compact(cells).length > 1);
  return { sheet, headerRow: index + 1, headerCount };
}

export function detectTableKind(sheets: readonly Sheet[]): TableKind {
  const countHeaders = (kind: TableKind): number =>
    Math.max(0, ...sheets.map((sheet) => findHeader(sheet, kind).headerCount));
  return maxBy(TABLE_KINDS, countHeaders) ?? 'items';
}

function listColumns(headers: readonly string[], rows: readonly TableRow[]): TableColumn[] {
  const sampleRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => cells);
  return range(Math.max(headers.length, ...sampleRows.map((cells) => cells.length))).map((index) => ({
    letter: getColumnLetter(index),
    header: headers[index] ?? '',
    sample: sampleRows.find((cells) => cells[index])?.[index]?.text ?? '',
  }));
}

/** Merges `chosen` over `recognized`. A column in `chosen` is unassigned from the field that its header matched. */
export function applyMapping(recognized: ColumnMapping, chosen: ColumnMapping = {}): ColumnMapping {
  const chosenIndexes = Object.values(chosen);
  return { ...pickBy(recognized, (index) => !chosenIndexes.includes(index ?? null)), ...chosen };
}

/** Finds the sheet, the header row and the columns of the table. */
export async function locateTable(sheets: readonly Sheet[], kind: TableKind, options: ReadOptions): Promise<Table> {
  const candidates = sheets
    .filter(({ name }) => options.sheetName === undefined || name === options.sheetName)
    .map((sheet) => findHeader(sheet, kind));
  const best = maxBy(candidates, ({ headerCount }) => headerCount);
  if (!best) throw new BusinessRuleError('spreadsheetEmpty');

  const { sheet } = best;
  const headerRow = options.headerRow ?? best.headerRow;
  const rows: TableRow[] = [];
  await visitInSlices(sheet.rows, (cells, index) => {
    if (index >= headerRow && !isBlankRow(cells)) rows.push({ row: index + 1, cells });
  });
  const lastRow = rows.at(-1);
  if (!lastRow) throw new BusinessRuleError('spreadsheetEmpty');
  checkRowCount(lastRow.row - headerRow);

  const headers = listCellTexts(sheet.rows[headerRow - 1]);
  for (const header of headers) checkDecoding(header);
  const mapping = applyMapping(recognizeHeaders(kind, headers), options.mapping);
  const dataSheetNames = candidates
    .filter(({ headerCount }) => headerCount > 1)
    .map((candidate) => candidate.sheet.name);
  const location = { row: Math.max(headerRow, 1), field: null };
  const errors: RowError[] = [];
  if (dataSheetNames.length > 1)
    errors.push({ ...location, code: 'rowSheetAmbiguous', parameters: { value: dataSheetNames.join(' · ') } });
  else if (typeof mapping.name !== 'number') errors.push({ ...location, code: 'rowNameColumnMissing', parameters: {} });

  const maxCellCount = sheet.isDelimitedText && headerRow > 0 ? headers.length : Infinity;
  return {
    kind,
    sheetName: sheet.name,
    headerRow,
    columns: listColumns(headers, rows),
    mapping,
    rows,
    maxCellCount,
    errors,
  };
}
