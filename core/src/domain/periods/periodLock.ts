import type { IsoDate } from '../values';

export interface PeriodLock {
  closedThrough: IsoDate | null;
  lockDate: IsoDate | null;
}

export const PERIOD_LOCK_CHANGES = ['closeYear', 'reopenYear', 'setLockDate'] as const;
export type PeriodLockChange = (typeof PERIOD_LOCK_CHANGES)[number];

export const NO_PERIOD_LOCK: PeriodLock = { closedThrough: null, lockDate: null };

export function selectLaterDate(a: IsoDate | null, b: IsoDate | null): IsoDate | null {
  return (a ?? '') > (b ?? '') ? a : b;
}

/** A `periodLock` document has both dates as its device knew them. Only the one that it changed applies. */
export function applyPeriodLock(lock: PeriodLock, document: PeriodLock & { change?: PeriodLockChange }): PeriodLock {
  const { closedThrough, lockDate } = document;
  switch (document.change) {
    case 'closeYear':
      return { ...lock, closedThrough: selectLaterDate(lock.closedThrough, closedThrough) };
    case 'reopenYear':
      return { ...lock, closedThrough };
    case 'setLockDate':
      return { ...lock, lockDate };
    case undefined:
      // A document of schema version 1 or 2 changed one date. If both differ, its device had missed another's change.
      if (closedThrough === lock.closedThrough || lockDate === lock.lockDate) return { closedThrough, lockDate };
      return {
        closedThrough: selectLaterDate(lock.closedThrough, closedThrough),
        lockDate: selectLaterDate(lock.lockDate, lockDate),
      };
  }
}
