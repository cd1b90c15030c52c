import { sortBy, sumBy } from 'es-toolkit';
import { addCalendarDays, type IsoDate } from '../values';

/** From the newest debt to the oldest, by days past the due date. */
export const AGING_BUCKETS = ['notDue', 'days0To30', 'days31To60', 'days61To90', 'over90Days'] as const;
export type AgingBucket = (typeof AGING_BUCKETS)[number];

/** The number of days past due at which each bucket after `notDue` starts. */
const BUCKET_START_DAYS = [0, 31, 61, 91];

export interface AgingCalendar {
  today: IsoDate;
  /** The latest due date of each bucket after `notDue`. */
  cutoffDates: IsoDate[];
}

export interface AgingItem {
  /** The document's date, if it has no due date. */
  dueDate: IsoDate;
  hasDueDate: boolean;
  amount: number;
}

/** Every amount has the sign of `balance`, which is positive when the party owes the shop. */
export interface Aging {
  balance: number;
  /** The part of `balance` that has a due date before today. */
  overdue: number;
  buckets: Record<AgingBucket, number>;
}

export function buildAgingCalendar(today: IsoDate): AgingCalendar {
  return { today, cutoffDates: BUCKET_START_DAYS.map((dayCount) => addCalendarDays(today, -dayCount)) };
}

export function getAgingBucket(dueDate: IsoDate, { cutoffDates }: AgingCalendar): AgingBucket {
  const reachedCutoffCount = cutoffDates.filter((cutoffDate) => dueDate <= cutoffDate).length;
  return AGING_BUCKETS[reachedCutoffCount] ?? 'over90Days';
}

/**
 * Ages one party's open items in one currency. Items whose sign is opposite to the balance's (advances, return credit,
 * or purchases from a customer) offset the oldest debts, so the buckets sum to the balance.
 */
export function calculateAging(items: readonly AgingItem[], calendar: AgingCalendar): Aging {
  const balance = sumBy(items, ({ amount }) => amount);
  const debts = items.filter(({ amount }) => Math.sign(amount) === Math.sign(balance));
  const buckets = { notDue: 0, days0To30: 0, days31To60: 0, days61To90: 0, over90Days: 0 };
  let remainder = balance;
  for (const { dueDate, amount } of sortBy(debts, ['dueDate']).reverse()) {
    const openAmount = Math.abs(amount) < Math.abs(remainder) ? amount : remainder;
    buckets[getAgingBucket(dueDate, calendar)] += openAmount;
    remainder -= openAmount;
  }
  const currentDebts = debts.filter(({ dueDate, hasDueDate }) => !hasDueDate || dueDate >= calendar.today);
  const currentAmount = sumBy(currentDebts, ({ amount }) => amount);
  const overdue = Math.abs(currentAmount) < Math.abs(balance) ? balance - currentAmount : 0;
  return { balance, overdue, buckets };
}
