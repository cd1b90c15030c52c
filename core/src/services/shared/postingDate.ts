import type { Db } from '../../database';
import { BusinessRuleError, countDaysBetween, dateSchema, getToday, type DocumentOf, type IsoDate } from '../../domain';
import { requireConfirmation } from './authorization';
import type { CommandContext } from './context';
import { findLocalValue, saveLocalValue } from './localData';

const LAST_POSTING_DATE_ID = 'lastPostingDate';
const MAX_UNCONFIRMED_GAP_DAYS = 7;

export type PeriodLock = Pick<DocumentOf<'periodLock'>, 'closedThrough' | 'lockDate'>;

export async function getPeriodLock(db: Db): Promise<PeriodLock> {
  const row = await db
    .selectFrom('documents')
    .innerJoin('posted_documents', 'posted_documents.id', 'documents.id')
    .select('data')
    .where('type', '=', 'periodLock')
    .orderBy('hlc', 'desc')
    .orderBy('documents.id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) return { closedThrough: null, lockDate: null };
  const { closedThrough, lockDate } = JSON.parse(row.data) as PeriodLock;
  return { closedThrough, lockDate };
}

/** The last date on which nothing can be posted or voided. */
export async function getLockedThrough(db: Db): Promise<IsoDate | null> {
  const { closedThrough, lockDate } = await getPeriodLock(db);
  return (closedThrough ?? '') > (lockDate ?? '') ? closedThrough : lockDate;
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
