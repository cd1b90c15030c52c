import { applyHistoricalRates, loadInvoiceTerms, refuseDeletedRecords, type InvoiceTerms } from '../invoices';
import type { ServiceContext } from '../framework';
import type { ParsedPurchaseInput } from './purchaseInput';

/** The invoice's terms at the rates of its date, with the purchase's own exchange rate if it has one. */
export async function loadPurchaseTerms(context: ServiceContext, input: ParsedPurchaseInput): Promise<InvoiceTerms> {
  const terms = await applyHistoricalRates(context, await loadInvoiceTerms(context, input));
  await refuseDeletedRecords(context, terms, input.payments);
  if (!input.exchangeRate || terms.currency.id === terms.baseCurrency.id) return terms;
  return { ...terms, currency: { ...terms.currency, exchangeRate: input.exchangeRate } };
}
