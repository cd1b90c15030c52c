import { applyHistoricalRates, loadInvoiceContext, refuseDeletedRecords, type InvoiceContext } from '../invoices';
import type { ServiceContext } from '../framework';
import type { ParsedPurchaseInput } from './purchaseInput';

/** The `InvoiceContext` at the rates of the purchase's date, with the purchase's own exchange rate if it has one. */
export async function loadPurchaseContext(
  context: ServiceContext,
  input: ParsedPurchaseInput,
): Promise<InvoiceContext> {
  const invoiceContext = await applyHistoricalRates(context, await loadInvoiceContext(context, input));
  await refuseDeletedRecords(context, invoiceContext, input.payments);
  if (!input.exchangeRate || invoiceContext.currency.id === invoiceContext.baseCurrency.id) return invoiceContext;
  return { ...invoiceContext, currency: { ...invoiceContext.currency, exchangeRate: input.exchangeRate } };
}
