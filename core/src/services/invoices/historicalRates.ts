import { getToday, type Currency, type IsoDate } from '../../domain';
import { getCurrencyOnDate } from '../currencies';
import { defineQuery, listMasterRecords, type ServiceContext } from '../framework';
import type { InvoiceContext } from './invoiceContext';

async function loadCurrenciesOnDate(context: ServiceContext, date: IsoDate | null): Promise<Currency[]> {
  const currencies = await listMasterRecords(context.db, 'currency', { includeDeleted: true });
  return Promise.all(currencies.map(({ id }) => getCurrencyOnDate(context, id, date)));
}

/** Every currency with its exchange rate on a date, or today for null. */
export const listCurrenciesOnDate = defineQuery({ permission: 'anyUser', run: loadCurrenciesOnDate });

/** `invoiceContext` at the exchange rates of its business date. */
export async function applyHistoricalRates(
  context: ServiceContext,
  invoiceContext: InvoiceContext,
): Promise<InvoiceContext> {
  const { businessDate } = invoiceContext.fields;
  if (businessDate >= getToday(context.platform.clock)) return invoiceContext;
  const currencies = await loadCurrenciesOnDate(context, businessDate);
  const getCurrency = (code: string): Currency =>
    currencies.find(({ id }) => id === code) ?? invoiceContext.getCurrency(code);
  return { ...invoiceContext, getCurrency, currency: getCurrency(invoiceContext.currency.id) };
}
