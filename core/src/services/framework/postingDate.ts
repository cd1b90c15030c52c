import { sql } from 'kysely';
import { loadDocuments, type Db } from '../../database';
import {
  addCalendarDays,
  BusinessRuleError,
  countDaysBetween,
  dateSchema,
  getToday,
  type DocumentOf,
  type IsoDate,
} from '../../domain';
import { requireConfirmation } from './authorization';
import type { CommandContext } from './context';
import { findLocalValue, saveLocalValue } from './localData';

const LAST_POSTING_DATE_ID = 'lastPostingDate';
const MAX_UNCONFIRMED_GAP_DAYS = 7;

export type PeriodLock = Pick<DocumentOf<'periodLock'>, 'closedThrough' | 'lockDate'>;

export async function getPeriodLock(db: Db): Promise<PeriodLock> {
  // `type` is a literal: a parameter that could select a partial index makes SQLite plan the statement twice.
  const query = db.selectFrom('documents').where('type', '=', sql.lit('periodLock'));
  const [lock] = await loadDocuments(query.orderBy('hlc', 'desc').orderBy('id', 'desc').limit(sql.lit(1)), [
    'periodLock',
  ]);
  return { closedThrough: lock?.closedThrough ?? null, lockDate: lock?.lockDate ?? null };
}

/** The last date on which nothing can be posted or voided. */
export async function getLockedThrough(db: Db): Promise<IsoDate | null> {
  const { closedThrough, lockDate } = await getPeriodLock(db);
  return (closedThrough ?? '') > (lockDate ?? '') ? closedThrough : lockDate;
}

/** `date`, or the day after the period lock if `date` is locked. */
export async function getFirstOpenDate(db: Db, date: IsoDate): Promise<IsoDate> {
  const lockedThrough = await getLockedThrough(db);
  return lockedThrough !== null && date <= lockedThrough ? addCalendarDays(lockedThrough, 1) : date;
}

export async function requireOpenPeriod(db: Db, date: IsoDate): Promise<void> {
  const lockedThrough = await getLockedThrough(db);
  if (lockedThrough !== null && date <= lockedThrough)
    throw new BusinessRuleError('periodLocked', { lockedThrough }, 'businessDate');
}

/** Returns today's date, after asking for confirmation if the device date moved back or jumped ahead. */
export async function confirmDeviceDate(context: CommandContext): Promise<IsoDate> {
  const today = getToday(context.platform.clock);
  const lastDate = await findLocalValue(context.db, LAST_POSTING_DATE_ID, dateSchema);
  if (lastDate === today) return today;
  if (lastDate !== null && (today < lastDate || countDaysBetween(lastDate, today) > MAX_UNCONFIRMED_GAP_DAYS)) {
    requireConfirmation(context, 'deviceDateChanged', { today, lastDate });
  }
  await saveLocalValue(context, LAST_POSTING_DATE_ID, today);
  return today;
}
