import { maxBy, minBy } from 'es-toolkit';
import { getLocalDateTime, getToday, type Currency, type ExchangeRate, type IsoDate } from '../../domain';
import { defineQuery, getMasterRecord, listMasterRecords, type ServiceContext } from '../framework';

/** The rate at the end of `date`, or the earliest known one if the history starts later. A null `date` is today. */
export async function getRateOnDate(
  { db, platform }: ServiceContext,
  currency: string,
  date: IsoDate | null,
): Promise<ExchangeRate> {
  const current = await getMasterRecord(db, 'currency', currency);
  if (date === null || date >= getToday(platform.clock)) return current.exchangeRate;
  const changes = (await listMasterRecords(db, 'rateChange')).filter((change) => change.currency === currency);
  const earlierChanges = changes.filter(({ changedAt }) => getLocalDateTime(platform.clock, changedAt).date <= date);
  return (maxBy(earlierChanges, ({ hlc }) => hlc) ?? minBy(changes, ({ hlc }) => hlc) ?? current).exchangeRate;
}

/** The currency `code` with the rate of `date`. */
export async function getCurrencyOnDate(
  context: ServiceContext,
  code: string,
  date: IsoDate | null,
): Promise<Currency> {
  const currency = await getMasterRecord(context.db, 'currency', code);
  return { ...currency, exchangeRate: await getRateOnDate(context, code, date) };
}

export const getHistoricalRate = defineQuery({
  permission: 'anyUser',
  run: (context, { currency, date }: { currency: string; date: IsoDate }) => getRateOnDate(context, currency, date),
});
