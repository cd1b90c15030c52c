import Papa from 'papaparse';
import { createTextWriter, type ByteSink, type RowWriter } from './reportWriter';

// Without it, Excel reads the file in the system's code page.
const BYTE_ORDER_MARK = '\uFEFF';
// papaparse's own pattern also escapes negative numbers, and misses text with a line break.
const FORMULA_START = /^(?!-\d+(\.\d+)?$)\s*[=+\-@\t\r]/;

function formatCsvRecords(records: (string | null)[][]): string {
  // Excel splits at semicolons in some locales, and the text after an unquoted one could start a formula.
  const needsQuotes = (cell: unknown): boolean => /[;\t]/.test(String(cell));
  return `${Papa.unparse(records, { escapeFormulae: FORMULA_START, quotes: needsQuotes })}\r\n`;
}

export function createCsvWriter<Row>(
  sink: ByteSink,
  headers: string[],
  listCells: (row: Row) => (string | null)[],
): RowWriter<Row> {
  return createTextWriter(sink, {
    header: BYTE_ORDER_MARK + formatCsvRecords([headers]),
    formatRows: (rows) => formatCsvRecords(rows.map(listCells)),
  });
}
