import type { CellObject, ParsingOptions } from '@e965/xlsx';
import { compact } from 'es-toolkit';
import { BusinessRuleError } from '../../domain';
import { visitInSlices } from '../../platform';
import { createNumberCell } from './numberCells';
import {
  checkCellCount,
  createTextCell,
  fillVerticalMerge,
  MAX_COLUMN_COUNT,
  MAX_READ_ROW_COUNT,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet';

function convertCell(cell: CellObject | undefined, uses1904Dates: boolean): Cell | null {
  if (!cell) return null;
  if (cell.t === 'e') return { type: 'error', text: cell.w ?? '#N/A' };
  if (cell.t === 'z' || cell.v === undefined) return cell.f ? { type: 'error', text: `=${cell.f}` } : null;
  return typeof cell.v === 'number'
    ? createNumberCell(cell.v, String(cell.z ?? ''), uses1904Dates)
    : createTextCell(String(cell.v));
}

/**
 * Reads the visible sheets of a binary workbook, or of the HTML or XML that some programs save as `.xls`. SheetJS
 * parses the file in one synchronous call.
 */
export async function readWholeWorkbook(content: Uint8Array | string, options: ParsingOptions = {}): Promise<Sheet[]> {
  const { read } = await import('@e965/xlsx');
  const { SheetNames, Sheets, Workbook } = read(content, {
    type: typeof content === 'string' ? 'string' : 'array',
    dense: true,
    // Leaves the text of an HTML table unparsed, so that SheetJS does not convert it to dates or numbers.
    raw: true,
    cellNF: true,
    cellHTML: false,
    sheetRows: MAX_READ_ROW_COUNT,
    ...options,
  });
  const uses1904Dates = !!Workbook?.WBProps?.date1904;
  const sheets: Sheet[] = [];
  let cellCount = 0;
  for (const name of SheetNames.filter((_name, index) => !Workbook?.Sheets?.[index]?.Hidden)) {
    const worksheet = Sheets[name];
    // SheetJS omits a sheet that it fails to parse.
    if (!worksheet) throw new BusinessRuleError('spreadsheetUnreadable');
    const rows: SheetRow[] = [];
    await visitInSlices(worksheet['!data'] ?? [], (cells = []) => {
      const row = Array.from(cells.slice(0, MAX_COLUMN_COUNT), (cell) => convertCell(cell, uses1904Dates));
      cellCount += compact(row).length;
      checkCellCount(cellCount);
      rows.push(row);
    });
    for (const { s: start, e: end } of worksheet['!merges'] ?? []) fillVerticalMerge(rows, start.c, start.r, end.r);
    sheets.push({ name, rows, isDelimitedText: false });
  }
  return sheets;
}
