import type { CellObject, Range } from '@e965/xlsx';
import Big from 'big.js';
import { sumBy } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';
import { BusinessRuleError } from '../../domain';
import { convertDateSerial } from './dates';
import {
  checkCellCount,
  createTextCell,
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  MEGABYTE,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet';

const MAX_CONTENT_MEGABYTES = 200;
/** Excel keeps 15 digits. Further ones are floating-point noise, as in `0.1 + 0.2`. */
export const SIGNIFICANT_DIGIT_COUNT = 15;
const DAYS_FROM_1900_TO_1904 = 1462;
/** Colours, locales, quoted text and escaped characters of a number format. */
const FORMAT_LITERALS = /\[[^\]]*\]|"[^"]*"|[\\_*]./g;

/** A cell's start tag, with or without a namespace prefix. */
const CELL_TAGS = new Set(['<c ', '<c>', ':c ']);
const LETTER_C = 0x63;

function countCells(xml: Uint8Array): number {
  let cellCount = 0;
  for (let index = xml.indexOf(LETTER_C); index >= 0; index = xml.indexOf(LETTER_C, index + 1)) {
    if (CELL_TAGS.has(String.fromCharCode(xml[index - 1] ?? 0, LETTER_C, xml[index + 1] ?? 0))) cellCount += 1;
  }
  return cellCount;
}

/** Returns the archive without compression. The workbook library's own inflater has no size limit. */
export function inflateArchive(bytes: Uint8Array): Uint8Array {
  let contentBytes = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      contentBytes += Math.max(size, originalSize);
      return false;
    },
  });
  if (contentBytes > MAX_CONTENT_MEGABYTES * MEGABYTE)
    throw new BusinessRuleError('spreadsheetContentTooLarge', { limit: MAX_CONTENT_MEGABYTES });
  const entries = unzipSync(bytes);
  checkCellCount(sumBy(Object.values(entries), countCells));
  return zipSync(entries, { level: 0 });
}

function convertNumber(value: number, format: string, dayOffset: number): Cell {
  const tokens = format.replace(FORMAT_LITERALS, '');
  const date = /yy|mmm|d[-/. ]m|m[-/. ]d/i.test(tokens) ? convertDateSerial(value + dayOffset) : null;
  // Excel stores a typed month, such as 03/2028, as its first day.
  if (date) return { type: 'date', text: /d/i.test(tokens) || !date.endsWith('-01') ? date : date.slice(0, 7) };
  const text = new Big(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)).toFixed();
  // A format of zeros alone shows the leading zeros of a code.
  return { type: 'number', text: /^0+$/.test(format) && /^\d+$/.test(text) ? text.padStart(format.length, '0') : text };
}

function convertCell(cell: CellObject | undefined, dayOffset: number): Cell | null {
  if (!cell) return null;
  if (cell.t === 'e') return { type: 'error', text: cell.w ?? '#N/A' };
  if (cell.t === 'z' || cell.v === undefined) return cell.f ? { type: 'error', text: `=${cell.f}` } : null;
  if (typeof cell.v === 'number' && Number.isFinite(cell.v))
    return convertNumber(cell.v, String(cell.z ?? ''), dayOffset);
  return createTextCell(String(cell.v));
}

function fillVerticalMerges(rows: SheetRow[], merges: readonly Range[]): void {
  for (const { s: start, e: end } of merges) {
    const cell = rows[start.r]?.[start.c];
    if (!cell) continue;
    for (const row of rows.slice(start.r + 1, end.r + 1)) row[start.c] = { ...cell, isMergeCopy: true };
  }
}

/** Workbooks from before Excel 97 store text in a code page. */
export async function loadCodePages(): Promise<void> {
  const { set_cptable: setCodePageTable } = await import('@e965/xlsx');
  setCodePageTable(await import('@e965/xlsx/dist/cpexcel'));
}

/** Reads the visible sheets of a binary workbook, or of the HTML or XML that some programs save as `.xls`. */
export async function readWorkbook(content: Uint8Array | string): Promise<Sheet[]> {
  const { read } = await import('@e965/xlsx');
  const { SheetNames, Sheets, Workbook } = read(content, {
    type: typeof content === 'string' ? 'string' : 'array',
    dense: true,
    // Leaves the text of an HTML table unparsed, so the library guesses no date or number.
    raw: true,
    cellNF: true,
    cellHTML: false,
    sheetStubs: true,
    // More than the limit, so that a longer sheet is refused instead of truncated.
    sheetRows: MAX_ROW_COUNT + 2 * HEADER_SEARCH_ROW_COUNT,
  });
  const dayOffset = Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  return SheetNames.filter((_name, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) => {
    const worksheet = Sheets[name];
    // The library omits a sheet that it fails to parse.
    if (!worksheet) throw new BusinessRuleError('spreadsheetUnreadable');
    const rows = Array.from(worksheet['!data'] ?? [], (cells = []) =>
      Array.from(cells.slice(0, MAX_COLUMN_COUNT), (cell) => convertCell(cell, dayOffset)),
    );
    fillVerticalMerges(rows, worksheet['!merges'] ?? []);
    return { name, rows, isDelimitedText: false };
  });
}
