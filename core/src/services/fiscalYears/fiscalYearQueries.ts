import { compact, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { withIndex, type Db } from '../../database';
import { getToday, listDocumentTypes, type DateRange, type IsoDate } from '../../domain';
import { getFiscalYearRange } from '../../domain/periods';
import {
  defineQuery,
  getPeriodLock,
  getShopSettings,
  loadPeriodLockDocuments,
  type ServiceContext,
} from '../framework';

export interface FiscalYear extends DateRange {
  name: string;
  status: 'current' | 'ended' | 'closed';
  /** True for the oldest open year, once it has ended. */
  isClosable: boolean;
  /** True for the last closed year. */
  isReopenable: boolean;
}

export interface FiscalYearOverview {
  /** Newest first. */
  years: FiscalYear[];
  startMonth: number;
  lockDate: IsoDate | null;
}

/** `2026`, or `2026/2027` for a year that does not start in January. */
export function getFiscalYearName({ from, to }: DateRange): string {
  return [...new Set([from.slice(0, 4), to.slice(0, 4)])].join('/');
}

const ACTIVITY_TYPES = listDocumentTypes(({ hasLedgerEffects, isOpeningEntry }) => hasLedgerEffects && !isOpeningEntry);

async function findNextActivityDate(db: Db, previousDate: IsoDate): Promise<IsoDate | undefined> {
  // Through `documents_by_type`, SQLite would read and sort all later documents.
  const document = await db
    .selectFrom(withIndex('documents', 'documents_by_date'))
    .select('businessDate')
    .where('businessDate', '>', previousDate)
    .where('type', 'in', ACTIVITY_TYPES)
    .where('status', '=', sql.lit('effective'))
    .orderBy('businessDate')
    .limit(sql.lit(1))
    .executeTakeFirst();
  return document?.businessDate;
}

/** The first date in each fiscal year that has an effective document other than an opening entry. */
async function listActivityDates(db: Db, startMonth: number): Promise<IsoDate[]> {
  const dates: IsoDate[] = [];
  let date = await findNextActivityDate(db, '');
  while (date !== undefined) {
    dates.push(date);
    date = await findNextActivityDate(db, getFiscalYearRange(date, startMonth).to);
  }
  return dates;
}

/** The last day of each year that was closed itself, and so has an archive. */
async function listClosingDates(db: Db, closedThrough: IsoDate | null): Promise<IsoDate[]> {
  if (closedThrough === null) return [];
  const locks = await loadPeriodLockDocuments(db);
  return compact(locks.map((lock) => lock.closedThrough)).filter((date) => date <= closedThrough);
}

/** Today's year, and each year that has activity or was closed, newest first. An empty year closes with a later one. */
export async function loadFiscalYears({ db, platform: { clock } }: ServiceContext): Promise<FiscalYear[]> {
  const { fiscalYearStartMonth } = await getShopSettings(db);
  const { closedThrough } = await getPeriodLock(db);
  const today = getToday(clock);
  const dates = [
    ...(await listActivityDates(db, fiscalYearStartMonth)),
    ...(await listClosingDates(db, closedThrough)),
    today,
  ];
  const ranges = uniqBy(
    dates.sort().map((date) => getFiscalYearRange(date, fiscalYearStartMonth)),
    ({ to }) => to,
  );

  const closedCount = ranges.filter(({ to }) => closedThrough !== null && to <= closedThrough).length;
  const years = ranges.map((range, index): FiscalYear => {
    const openStatus = range.to < today ? 'ended' : 'current';
    return {
      ...range,
      name: getFiscalYearName(range),
      status: index < closedCount ? 'closed' : openStatus,
      isClosable: index === closedCount && openStatus === 'ended',
      isReopenable: index === closedCount - 1,
    };
  });
  return years.reverse();
}

export const getFiscalYearOverview = defineQuery({
  permission: 'fiscalYears.manage',
  run: async (context): Promise<FiscalYearOverview> => ({
    years: await loadFiscalYears(context),
    startMonth: (await getShopSettings(context.db)).fiscalYearStartMonth,
    lockDate: (await getPeriodLock(context.db)).lockDate,
  }),
});

/** The oldest year that has ended and is still open. */
export const findClosableFiscalYear = defineQuery({
  permission: 'fiscalYears.manage',
  run: async (context) => (await loadFiscalYears(context)).find(({ isClosable }) => isClosable) ?? null,
});
