import { getPreviousPeriod } from '../periods';
import { addCalendarDays, countDaysBetween, type DateRange, type IsoDate } from '../values';
import type { ColumnKey } from './columns';
import type { ReportRow } from './report';
import { calculatePercentTenths, getCellNumber } from './rows';

/** The previous period. While `range` is in progress, only as many of its days as have passed of `range`. */
export function getComparisonPeriod(range: DateRange, today: IsoDate): DateRange {
  const previous = getPreviousPeriod(range);
  if (today < range.from || today >= range.to) return previous;
  const to = addCalendarDays(previous.from, countDaysBetween(range.from, today));
  return to < previous.to ? { ...previous, to } : previous;
}

/** Adds the value of `previousRow`, and the change from it. */
export function compareRow(row: ReportRow, previousRow: ReportRow | undefined, valueColumn: ColumnKey): ReportRow {
  const previous = getCellNumber(previousRow, valueColumn);
  const change = getCellNumber(row, valueColumn) - previous;
  // A line of costs is negative and grows downwards, whereas a smaller loss is an improvement.
  const growth = previous < 0 && !row.emphasis ? -change : change;
  return { ...row, cells: { ...row.cells, previous, changePercent: calculatePercentTenths(growth, previous) } };
}
