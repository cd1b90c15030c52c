import { sql } from 'kysely';
import { loadDocuments, type Db } from '../../database';
import { addCalendarDays, BusinessRuleError, type DocumentOf, type IsoDate } from '../../domain';
import { applyPeriodLock, NO_PERIOD_LOCK, selectLaterDate, type PeriodLock } from '../../domain/periods';

/** In the order in which they apply. A shop has about one for each tax period. */
export function loadPeriodLockDocuments(db: Db): Promise<DocumentOf<'periodLock'>[]> {
  // `type` is a literal: a parameter that could select a partial index makes SQLite plan the statement twice.
  const query = db.selectFrom('documents').where('type', '=', sql.lit('periodLock'));
  return loadDocuments(query.orderBy('hlc').orderBy('id'), ['periodLock']);
}

export async function getPeriodLock(db: Db): Promise<PeriodLock> {
  return (await loadPeriodLockDocuments(db)).reduce(applyPeriodLock, NO_PERIOD_LOCK);
}

/** The last date on which nothing can be posted or voided. */
export async function getLockedThrough(db: Db): Promise<IsoDate | null> {
  const { closedThrough, lockDate } = await getPeriodLock(db);
  return selectLaterDate(closedThrough, lockDate);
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
