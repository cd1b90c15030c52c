import { z } from 'zod';
import {
  addCalendarDays,
  addCalendarMonths,
  ALL_DATES,
  countDaysBetween,
  dateField,
  getMonthEnd,
  getMonthStart,
  type DateRange,
  type IsoDate,
} from '../values';

export const PERIOD_PRESETS = [
  'all',
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export const dateRangeField = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'periodEndTooEarly' });

function getMonthIndex(date: IsoDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

/** The period of `monthCount` months that contains `date`, where one such period starts in `startMonth` (1–12). */
function getContainingMonths(date: IsoDate, monthCount: number, startMonth = 1): DateRange {
  const from = addCalendarMonths(getMonthStart(date), -((getMonthIndex(date) - startMonth) % monthCount));
  return { from, to: getMonthEnd(addCalendarMonths(from, monthCount - 1)) };
}

export function getMonthRange(date: IsoDate): DateRange {
  return getContainingMonths(date, 1);
}

export function getQuarterRange(date: IsoDate): DateRange {
  return getContainingMonths(date, 3);
}

export function getFiscalYearRange(date: IsoDate, fiscalYearStartMonth: number): DateRange {
  return getContainingMonths(date, 12, fiscalYearStartMonth);
}

/** The period of equal length that ends the day before `range`. The length is in months if `range` is whole months. */
export function getPreviousPeriod({ from, to }: DateRange): DateRange {
  const isWholeMonths = from === getMonthStart(from) && to === getMonthEnd(to);
  return {
    from: isWholeMonths
      ? addCalendarMonths(from, getMonthIndex(from) - getMonthIndex(to) - 1)
      : addCalendarDays(from, -countDaysBetween(from, to) - 1),
    to: addCalendarDays(from, -1),
  };
}

/** Years are fiscal years. Quarters are calendar quarters, by which tax is filed. */
export function getPresetRanges(today: IsoDate, fiscalYearStartMonth: number): Record<PeriodPreset, DateRange> {
  const getLastDays = (dayCount: number): DateRange => ({ from: addCalendarDays(today, 1 - dayCount), to: today });
  const thisMonth = getMonthRange(today);
  const thisQuarter = getQuarterRange(today);
  const thisYear = getFiscalYearRange(today, fiscalYearStartMonth);
  return {
    all: ALL_DATES,
    today: getLastDays(1),
    yesterday: getPreviousPeriod(getLastDays(1)),
    last7Days: getLastDays(7),
    last30Days: getLastDays(30),
    thisMonth,
    lastMonth: getPreviousPeriod(thisMonth),
    thisQuarter,
    lastQuarter: getPreviousPeriod(thisQuarter),
    thisYear,
    lastYear: getPreviousPeriod(thisYear),
  };
}
