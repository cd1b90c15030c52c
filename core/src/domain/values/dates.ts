import { normalizeDigits, removeDirectionMarks } from '@retail/common/text';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';
import type { Clock } from '../../platform';

/** A calendar date as `YYYY-MM-DD`, which sorts chronologically as text. */
export type IsoDate = string;

/** Both ends are included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const ALL_DATES: DateRange = { from: '1900-01-01', to: '2999-12-31' };

export function toIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

/** Local midnight of `date`. */
export function fromIsoDate(date: IsoDate): Date {
  return parseISO(date);
}

/** The date and `HH:mm` time of `instant` in the device's time zone. */
export function getLocalDateTime(clock: Clock, instant: number): { date: IsoDate; time: string } {
  const text = new Date(instant + clock.getUtcOffsetMinutes(instant) * 60_000).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function getToday(clock: Clock): IsoDate {
  return getLocalDateTime(clock, clock.now()).date;
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

/** Clamps to the last day of a shorter month. */
export function addCalendarMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(parseISO(date), monthCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: IsoDate): IsoDate {
  return toIsoDate(endOfMonth(parseISO(date)));
}

/**
 * Parses year-month-day or day-month-year, with a four-digit year. Text without a day, as in a printed expiry, gives
 * the month's last day. Returns null for anything else.
 */
export function parseDateText(text: string): IsoDate | null {
  const parts = normalizeDigits(removeDirectionMarks(text))
    .trim()
    .split(/\s*[-/.,٫\s]\s*/);
  if (parts.length > 3 || !parts.every((part) => /^\d+$/.test(part))) return null;
  if (parts[0]?.length !== 4) parts.reverse();
  const [year = 0, month = 0, day] = parts.map(Number);
  if (year < 1900 || year > 2999 || !isExists(year, month - 1, day ?? 1)) return null;
  const date = toIsoDate(new Date(year, month - 1, day ?? 1));
  return day === undefined ? getMonthEnd(date) : date;
}
