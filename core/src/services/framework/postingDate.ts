import { sql } from 'kysely';
import type { Db } from '../../database';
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
  const { rows } = await sql<{ data: string }>`
    SELECT data FROM documents JOIN posted_documents USING (id)
    WHERE type = 'periodLock' ORDER BY hlc DESC, id DESC LIMIT 1`.execute(db);
  const [row] = rows;
  if (!row) return { closedThrough: null, lockDate: null };
  const { closedThrough, lockDate } = JSON.parse(row.data) as PeriodLock;
  return { closedThrough, lockDate };
}

/** The last date on which nothing can be posted or voided. */
export async function getLockedThrough(db: Db): Promise<IsoDate | null> {
  const { closedThrough, lockDate } = await getPeriodLock(db);
  return (closedThrough ?? '') > (lockDate ?? '') ? closedThrough : lockDate;
}

/** `date`, or the day after the period lock if that covers it. */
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
