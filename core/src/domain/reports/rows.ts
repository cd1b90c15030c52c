import { normalizeSearchText } from '@retail/common/text';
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

/** Adds the previous period's value to each row. A row of that period alone comes before the total, with zero. */
export function addComparison(
  rows: readonly ReportRow[],
  previousRows: readonly ReportRow[],
  titleColumn: ColumnKey,
  valueColumn: ColumnKey,
): ReportRow[] {
  const currentIds = new Set(rows.map((row) => row.id));
  const previousById = new Map(previousRows.map((row) => [row.id, row]));
  const missingRows = previousRows
    .filter((row) => !currentIds.has(row.id))
    .map(({ id, emphasis, cells }) => ({
      id,
      emphasis,
      cells: { [titleColumn]: cells[titleColumn], [valueColumn]: 0 },
    }));
  const comparedRows = [...rows, ...missingRows].map((row): ReportRow => {
    const previous = getCellNumber(previousById.get(row.id), valueColumn);
    const change = getCellNumber(row, valueColumn) - previous;
    // A line of costs is negative and grows downwards, whereas a smaller loss is an improvement.
    const growth = previous < 0 && !row.emphasis ? -change : change;
    return { ...row, cells: { ...row.cells, previous, changePercent: calculatePercentTenths(growth, previous) } };
  });
  const isTotal = (row: ReportRow): boolean => row.emphasis === 'total';
  return [...comparedRows.filter((row) => !isTotal(row)), ...comparedRows.filter(isTotal)];
}

/** Returns a search over the text cells. It omits headings and totals, which would not match the rows found. */
export function createRowSearch(rows: readonly ReportRow[]): (searchText: string) => readonly ReportRow[] {
  const rowTexts: string[] = [];
  const getRowText = ({ cells }: ReportRow, index: number): string =>
    (rowTexts[index] ??= normalizeSearchText(
      Object.values(cells)
        .filter((cell) => typeof cell === 'string')
        .join(' '),
    ));
  return (searchText) => {
    const words = normalizeSearchText(searchText).split(' ').filter(Boolean);
    if (words.length === 0) return rows;
    return rows.filter((row, index) => !row.emphasis && words.every((word) => getRowText(row, index).includes(word)));
  };
}
