import type { RecurringExpense } from '../masterData';
import { addCalendarDays, addCalendarMonths, countDaysBetween, type IsoDate } from '../values';

type Recurrence = Pick<RecurringExpense, 'period' | 'anchorDate' | 'endDate'>;

const MAX_PERIOD_DAYS = { weekly: 7, monthly: 31 };

/** Adds `index` periods to `anchorDate`, so 31 January is followed by 28 February and then 31 March. */
function getOccurrence({ period, anchorDate }: Recurrence, index: number): IsoDate {
  return period === 'weekly' ? addCalendarDays(anchorDate, 7 * index) : addCalendarMonths(anchorDate, index);
}

/** The first date of the cycle after `lastDate`, whether or not the recurrence has ended. */
export function getNextCycleDate(recurrence: Recurrence, lastDate: IsoDate | null): IsoDate {
  const { period, anchorDate } = recurrence;
  let index = 0;
  if (lastDate !== null && lastDate >= anchorDate) {
    index = Math.floor(countDaysBetween(anchorDate, lastDate) / MAX_PERIOD_DAYS[period]);
    while (getOccurrence(recurrence, index) <= lastDate) index += 1;
  }
  return getOccurrence(recurrence, index);
}

/** The first occurrence after `lastDate`, or null if the recurrence ends before it. */
export function findNextOccurrence(recurrence: Recurrence, lastDate: IsoDate | null): IsoDate | null {
  const date = getNextCycleDate(recurrence, lastDate);
  return recurrence.endDate !== null && date > recurrence.endDate ? null : date;
}

/** The number of occurrences after `lastDate`, through `today`. */
export function countDueOccurrences(recurrence: Recurrence, lastDate: IsoDate | null, today: IsoDate): number {
  let count = 0;
  let date = findNextOccurrence(recurrence, lastDate);
  while (date !== null && date <= today) {
    count += 1;
    date = findNextOccurrence(recurrence, date);
  }
  return count;
}
