import { sumBy } from 'es-toolkit';
import { prorate } from '../values';
import type { ColumnKey } from './columns';
import type { ReportCells, ReportRow } from './report';

/** An empty cell counts as zero. */
export function getCellNumber(row: ReportRow | undefined, key: ColumnKey): number {
  return Number(row?.cells[key] ?? 0);
}

export function sumColumn(rows: readonly ReportRow[], key: ColumnKey): number {
  return sumBy(rows, (row) => getCellNumber(row, key));
}

export function sumColumns(rows: readonly ReportRow[], keys: readonly ColumnKey[]): ReportCells {
  return Object.fromEntries(keys.map((key) => [key, sumColumn(rows, key)]));
}

/** Has the sign of `part`. Undefined when `whole` is zero. */
export function calculatePercentTenths(part: number, whole: number): number | undefined {
  return whole === 0 ? undefined : prorate(part, 1000, Math.abs(whole));
}

export function omitEmptyOptionalRows(rows: readonly ReportRow[]): ReportRow[] {
  const hasNonZeroCell = (row: ReportRow): boolean =>
    Object.values(row.cells).some((cell) => typeof cell === 'number' && cell !== 0);
  return rows.filter((row) => !row.isOptional || hasNonZeroCell(row));
}
