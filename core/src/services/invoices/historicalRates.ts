import { applyOriginalRate, findRateSource, getToday, type Currency, type IsoDate } from '../../domain';
import { getCurrencyOnDate } from '../currencies';
import { defineQuery, listMasterRecords, type ServiceContext } from '../framework';
import type { InvoiceContext } from './invoiceContext';

async function loadCurrenciesOnDate(context: ServiceContext, date: IsoDate | null): Promise<Currency[]> {
  const currencies = await listMasterRecords(context.db, 'currency', { includeDeleted: true });
  return Promise.all(currencies.map(({ id }) => getCurrencyOnDate(context, id, date)));
}

/** Every currency with its exchange rate on a date, or today for null. */
export const listCurrenciesOnDate = defineQuery({ permission: 'anyUser', run: loadCurrenciesOnDate });

/** `invoiceContext` at the exchange rates of its business date, or at those of a corrected original of that date. */
export async function applyHistoricalRates(
  context: ServiceContext,
  invoiceContext: InvoiceContext,
): Promise<InvoiceContext> {
  const { fields, original, baseCurrency } = invoiceContext;
  if (!original && fields.businessDate >= getToday(context.platform.clock)) return invoiceContext;
  const currencies = await loadCurrenciesOnDate(context, fields.businessDate);
  function getCurrency(code: string): Currency {
    const currency = currencies.find(({ id }) => id === code) ?? invoiceContext.getCurrency(code);
    return applyOriginalRate(currency, findRateSource(original, fields.businessDate), baseCurrency);
  }
  return { ...invoiceContext, getCurrency, currency: getCurrency(invoiceContext.currency.id) };
}
