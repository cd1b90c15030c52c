import { compact } from 'es-toolkit';
import { addCalendarDays, getLocalDateTime, getToday, type DateRange, type IsoDate } from '../../domain';
import { getFiscalYearRange } from '../../domain/periods';
import { defineQuery, getPeriodLock, getShopSettings, type ServiceContext } from '../framework';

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

/** Every year from the shop's first one until today's, newest first. */
export async function loadFiscalYears({ db, platform: { clock } }: ServiceContext): Promise<FiscalYear[]> {
  const { fiscalYearStartMonth, createdAt } = await getShopSettings(db);
  const { closedThrough } = await getPeriodLock(db);
  const today = getToday(clock);
  const firstDocument = await db
    .selectFrom('documents')
    .select('businessDate')
    .orderBy('businessDate')
    .limit(1)
    .executeTakeFirst();
  const knownDates = compact([
    firstDocument?.businessDate,
    getLocalDateTime(clock, createdAt).date,
    closedThrough,
    today,
  ]).sort();

  const ranges: DateRange[] = [];
  const lastDate = knownDates.at(-1) ?? today;
  let date = knownDates[0] ?? today;
  while (date <= lastDate) {
    const range = getFiscalYearRange(date, fiscalYearStartMonth);
    ranges.push(range);
    date = addCalendarDays(range.to, 1);
  }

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
