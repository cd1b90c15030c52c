import { getPreviousPeriod } from '../periods';
import { addCalendarDays, countDaysBetween, type DateRange, type IsoDate } from '../values';
import type { ColumnKey } from './columns';
import type { ReportRow } from './report';
import { calculatePercentTenths, getCellNumber } from './rows';

/** The previous period. If `today` is inside `range`, it is truncated to the number of elapsed days. */
export function getComparisonPeriod(range: DateRange, today: IsoDate): DateRange {
  const previous = getPreviousPeriod(range);
  if (today < range.from || today >= range.to) return previous;
  const to = addCalendarDays(previous.from, countDaysBetween(range.from, today));
  return to < previous.to ? { ...previous, to } : previous;
}

/** Adds the cells `previous` and `changePercent` to `row`. */
export function compareRow(row: ReportRow, previousRow: ReportRow | undefined, valueColumn: ColumnKey): ReportRow {
  const previous = getCellNumber(previousRow, valueColumn);
  const change = getCellNumber(row, valueColumn) - previous;
  // A cost row is negative, so a lower value is growth. A total (`emphasis`) is negative for a loss and keeps its sign.
  const growth = previous < 0 && !row.emphasis ? -change : change;
  return { ...row, cells: { ...row.cells, previous, changePercent: calculatePercentTenths(growth, previous) } };
}
