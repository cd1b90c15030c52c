import { getToday, type Currency, type IsoDate } from '../../domain';
import { getCurrencyOnDate } from '../currencies';
import { defineQuery, listMasterRecords, type ServiceContext } from '../framework';
import type { InvoiceTerms } from './invoiceTerms';

async function loadCurrenciesOnDate(context: ServiceContext, date: IsoDate | null): Promise<Currency[]> {
  const currencies = await listMasterRecords(context.db, 'currency', { includeDeleted: true });
  return Promise.all(currencies.map(({ id }) => getCurrencyOnDate(context, id, date)));
}

/** Every currency with its exchange rate on a date, or today for null. */
export const listCurrenciesOnDate = defineQuery({ permission: 'anyUser', run: loadCurrenciesOnDate });

/** `terms` at the exchange rates of their business date. */
export async function applyHistoricalRates(context: ServiceContext, terms: InvoiceTerms): Promise<InvoiceTerms> {
  const { businessDate } = terms.fields;
  if (businessDate >= getToday(context.platform.clock)) return terms;
  const currencies = await loadCurrenciesOnDate(context, businessDate);
  const getCurrency = (code: string): Currency => currencies.find(({ id }) => id === code) ?? terms.getCurrency(code);
  return { ...terms, getCurrency, currency: getCurrency(terms.currency.id) };
}
