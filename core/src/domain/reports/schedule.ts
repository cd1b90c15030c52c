import { z } from 'zod';
import { getMonthRange } from '../periods';
import { addCalendarDays, dateSchema, fromIsoDate, idSchema, type DateRange, type IsoDate } from '../values';
import { REPORT_CATALOG, REPORT_NAMES } from './catalog';

export const SCHEDULE_FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
export const WEEK_START_DAYS = ['saturday', 'sunday', 'monday'] as const;
/** A paged report can be too long to save. */
export const SCHEDULABLE_REPORT_NAMES = REPORT_NAMES.filter((name) => !REPORT_CATALOG[name].isPaged);
/** The inbox keeps this many reports of each schedule. */
export const MAX_SAVED_REPORT_COUNT = 60;
/** The maximum number of rows in all saved reports of one schedule. A row takes about 250 bytes. */
export const MAX_SAVED_ROW_COUNT = 100_000;

const WEEKDAY_INDEXES = { saturday: 6, sunday: 0, monday: 1 };

export const scheduleInputSchema = z.object({
  name: z.enum(SCHEDULABLE_REPORT_NAMES, 'required'),
  frequency: z.enum(SCHEDULE_FREQUENCIES, 'required'),
  weekStartDay: z.enum(WEEK_START_DAYS).default('saturday'),
});
type ScheduleRule = z.output<typeof scheduleInputSchema>;

export const reportScheduleSchema = scheduleInputSchema.extend({
  id: idSchema,
  userId: idSchema,
  /** The day after the end of the first period that has no report yet. */
  nextRunDate: dateSchema,
});
export type ReportSchedule = z.output<typeof reportScheduleSchema>;

function getSchedulePeriod({ frequency, weekStartDay }: ScheduleRule, date: IsoDate): DateRange {
  if (frequency === 'daily') return { from: date, to: date };
  if (frequency === 'monthly') return getMonthRange(date);
  const from = addCalendarDays(date, -((fromIsoDate(date).getDay() + 7 - WEEKDAY_INDEXES[weekStartDay]) % 7));
  return { from, to: addCalendarDays(from, 6) };
}

export function getNextRunDate(rule: ScheduleRule, today: IsoDate): IsoDate {
  return addCalendarDays(getSchedulePeriod(rule, today).to, 1);
}

/** The ended periods that have no report, oldest first. At most one if the report's `dateMode` is `current`. */
export function listDuePeriods(schedule: ReportSchedule, today: IsoDate): DateRange[] {
  const maxCount = REPORT_CATALOG[schedule.name].dateMode === 'current' ? 1 : MAX_SAVED_REPORT_COUNT;
  const periods: DateRange[] = [];
  let period = getSchedulePeriod(schedule, today);
  while (period.from >= schedule.nextRunDate && periods.length < maxCount) {
    period = getSchedulePeriod(schedule, addCalendarDays(period.from, -1));
    periods.unshift(period);
  }
  return periods;
}
