import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import type { Clock } from '../../platform';
import { countDaysBetween, dateSchema, getToday, type IsoDate } from '../values';
import { MAX_CLOCK_SKEW_MS } from './hlc';

/** An earlier date is a clock that lost its power, and nobody can confirm it. */
export const MIN_DEVICE_DATE = '2020-01-01';

/** A shop that closes for a two-day weekend is not asked. */
const MAX_UNCONFIRMED_GAP_DAYS = 3;
/** A cashier can open the shop after a holiday without the owner. */
const MAX_STAFF_GAP_DAYS = 14;
const MAX_BUILD_AGE_DAYS = 3 * 365;

export const timeSourceSchema = z.enum(['host', 'server']);
export type TimeSource = z.infer<typeof timeSourceSchema>;

export const trustedDateSchema = z.object({
  date: dateSchema,
  /** The last trusted date that is earlier than `date`. */
  previousDate: dateSchema.optional(),
  /** The `getUptimeOrigin` of the clock when `date` became trusted. */
  uptimeOrigin: z.number().optional(),
  /** A user confirmed `date`, so no other clock disputes it. */
  isConfirmed: z.boolean().optional(),
  /** Another clock showed `referenceDate` while this device showed `deviceDate`. */
  dispute: z.object({ source: timeSourceSchema, referenceDate: dateSchema, deviceDate: dateSchema }).optional(),
});
export type TrustedDate = z.infer<typeof trustedDateSchema>;

export interface DateProblem {
  today: IsoDate;
  /** What `today` contradicts. Null for a date before `MIN_DEVICE_DATE`. */
  reference: { source: TimeSource | 'lastUse' | 'build'; date: IsoDate } | null;
  confirmer: 'anyUser' | 'owner' | 'nobody';
}

/** It stays the same for as long as nobody sets the clock and the app keeps running. */
export function getUptimeOrigin(clock: Clock): number {
  return clock.now() - clock.getUptimeMs();
}

/** True for a time that only a wrong clock can have recorded. */
export function isFutureTime(clock: Clock, time: number): boolean {
  return time > clock.now() + MAX_CLOCK_SKEW_MS;
}

function isWithinDays(from: IsoDate, date: IsoDate, dayCount: number): boolean {
  return date >= from && countDaysBetween(from, date) <= dayCount;
}

function findContradiction(clock: Clock, { date, uptimeOrigin, dispute }: TrustedDate): DateProblem['reference'] {
  const today = getToday(clock);
  if (dispute?.deviceDate === today) return { source: dispute.source, date: dispute.referenceDate };
  if (today === date || isWithinDays(date, today, MAX_UNCONFIRMED_GAP_DAYS)) return null;
  const hasTimePassed =
    uptimeOrigin !== undefined && Math.abs(getUptimeOrigin(clock) - uptimeOrigin) < millisecondsInMinute;
  return hasTimePassed ? null : { source: 'lastUse', date };
}

/** Null if the clock's date is plausible. `trusted` is null on a device that has written nothing yet. */
export function findDateProblem(clock: Clock, trusted: TrustedDate | null): DateProblem | null {
  const today = getToday(clock);
  if (today < MIN_DEVICE_DATE) return { today, reference: null, confirmer: 'nobody' };
  const reference = trusted && findContradiction(clock, trusted);
  if (!reference) return null;
  // From `previousDate` too, so that whoever confirmed a wrong date can also confirm the corrected one.
  const isShortGap = [trusted.date, trusted.previousDate ?? trusted.date].some((from) =>
    isWithinDays(from, today, MAX_STAFF_GAP_DAYS),
  );
  return { today, reference, confirmer: isShortGap ? 'anyUser' : 'owner' };
}

/** The check of a first run, which has only the build to compare with. */
export function findBuildDateProblem(clock: Clock, buildDate: IsoDate): DateProblem | null {
  const today = getToday(clock);
  if (isWithinDays(buildDate, today, MAX_BUILD_AGE_DAYS)) return null;
  return { today, reference: { source: 'build', date: buildDate }, confirmer: 'anyUser' };
}
