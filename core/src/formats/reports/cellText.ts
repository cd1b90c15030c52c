import Big from 'big.js';
import { formatDecimal, toBaseUnits } from '../../domain';
import type { Report, ReportColumn, ReportRow } from '../../domain/reports';

/** The number of decimal places in the integer that a numeric cell holds. */
function getCellDecimals(report: Report, column: ReportColumn, row: ReportRow): number {
  switch (column.type) {
    case 'amount':
      return report.decimalsByCurrency[(column.usesRowCurrency && row.cells.currency) || report.baseCurrency] ?? 0;
    case 'percent':
      return 1;
    default:
      return 0;
  }
}

/** `toFixedDecimal(-150, 2)` is `-1.50`. */
export function toFixedDecimal(scaledInteger: number, decimals: number): string {
  return new Big(`${scaledInteger}e-${decimals}`).toFixed(decimals);
}

/** Formats a cell as machine-readable text, such as `-1500.50`. An empty cell is null. */
export function toPlainText(report: Report, column: ReportColumn, row: ReportRow): string | null {
  const cell = row.cells[column.key];
  if (typeof cell !== 'number') return cell ?? null;
  return column.type === 'quantity' ? toBaseUnits(cell) : toFixedDecimal(cell, getCellDecimals(report, column, row));
}

/** Formats a cell for display, such as `−1,500.50` or `12.5%`. An empty cell is an empty string. */
export function formatCell(report: Report, column: ReportColumn, row: ReportRow): string {
  const text = toPlainText(report, column, row) ?? '';
  if (typeof row.cells[column.key] !== 'number') return text;
  return `${formatDecimal(text).replace('-', '−')}${column.type === 'percent' ? '%' : ''}`;
}
