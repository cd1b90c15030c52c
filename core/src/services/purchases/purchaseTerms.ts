import { getRateOnDate } from '../currencies';
import { loadInvoiceTerms, refuseDeletedRecords, type InvoiceTerms } from '../invoices';
import type { ServiceContext } from '../shared';
import type { ParsedPurchaseInput } from './purchaseInput';

/** The invoice's terms, with the purchase's own exchange rate or else the rate of its date. */
export async function loadPurchaseTerms(context: ServiceContext, input: ParsedPurchaseInput): Promise<InvoiceTerms> {
  const terms = await loadInvoiceTerms(context, input);
  await refuseDeletedRecords(context, terms, input.payments);
  if (terms.currency.id === terms.baseCurrency.id) return terms;
  const exchangeRate = input.exchangeRate ?? (await getRateOnDate(context, terms.currency.id, input.businessDate));
  return { ...terms, currency: { ...terms.currency, exchangeRate } };
}
