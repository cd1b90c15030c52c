import type { RecurringExpense } from '../masterData';
import { addCalendarDays, addCalendarMonths, countDaysBetween, type IsoDate } from '../values';

type Recurrence = Pick<RecurringExpense, 'period' | 'anchorDate' | 'endDate'>;

const MAX_PERIOD_DAYS = { weekly: 7, monthly: 31 };

/** Adds `index` periods to `anchorDate`, so 31 January is followed by 28 February and then 31 March. */
function getOccurrence({ period, anchorDate }: Recurrence, index: number): IsoDate {
  return period === 'weekly' ? addCalendarDays(anchorDate, 7 * index) : addCalendarMonths(anchorDate, index);
}

/** The first occurrence after `lastDate`, or null if the recurrence ends before it. */
export function findNextOccurrence(recurrence: Recurrence, lastDate: IsoDate | null): IsoDate | null {
  const { period, anchorDate, endDate } = recurrence;
  let index = 0;
  if (lastDate !== null && lastDate >= anchorDate) {
    index = Math.floor(countDaysBetween(anchorDate, lastDate) / MAX_PERIOD_DAYS[period]);
    while (getOccurrence(recurrence, index) <= lastDate) index += 1;
  }
  const date = getOccurrence(recurrence, index);
  return endDate !== null && date > endDate ? null : date;
}
