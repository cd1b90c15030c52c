import Papa from 'papaparse';
import type { Report } from '../../domain/reports';
import { toPlainText } from './cellText';
import { createTextWriter, type ByteSink, type RowWriter } from './reportWriter';

// Without it, Excel reads the file in the system's code page.
export const BYTE_ORDER_MARK = '\uFEFF';
// papaparse's own pattern also escapes negative numbers, and misses text with a line break.
const FORMULA_START = /^(?!-\d+(\.\d+)?$)\s*[=+\-@\t\r]/;

export function formatCsvRecords(records: (string | null)[][]): string {
  // Excel splits at semicolons in some locales, and the text after an unquoted one could start a formula.
  const needsQuotes = (cell: unknown): boolean => /[;\t]/.test(String(cell));
  return `${Papa.unparse(records, { escapeFormulae: FORMULA_START, quotes: needsQuotes })}\r\n`;
}

export function createCsvWriter(report: Report, sink: ByteSink): RowWriter {
  return createTextWriter(sink, {
    header: BYTE_ORDER_MARK + formatCsvRecords([report.columns.map((column) => column.label)]),
    formatRows: (rows) =>
      formatCsvRecords(rows.map((row) => report.columns.map((column) => toPlainText(report, column, row)))),
  });
}
