import { getPreviousPeriod } from '../periods';
import { addCalendarDays, countDaysBetween, type DateRange, type IsoDate } from '../values';
import type { ColumnKey } from './columns';
import type { ReportRow } from './report';
import { calculatePercentTenths, getCellNumber } from './rows';

/** The previous period. While `range` is in progress, only as many of its days as have passed of `range`. */
export function getComparedPeriod(range: DateRange, today: IsoDate): DateRange {
  const previous = getPreviousPeriod(range);
  if (today < range.from || today >= range.to) return previous;
  const to = addCalendarDays(previous.from, countDaysBetween(range.from, today));
  return to < previous.to ? { ...previous, to } : previous;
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
