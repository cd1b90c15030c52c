import { BusinessRuleError } from '../../domain';
import { loadInvoiceTerms, type InvoiceTerms } from '../invoices';
import type { ServiceContext } from '../shared';
import { getActiveWarehouse } from '../stock/warehouses';
import type { ParsedPurchaseInput } from './purchaseInput';

/** A draft or a copy can outlive its supplier, warehouse or currencies. Debt or stock posted to them would be hidden. */
async function refuseDeletedRecords(
  { db }: ServiceContext,
  terms: InvoiceTerms,
  input: ParsedPurchaseInput,
): Promise<void> {
  if (terms.party?.isDeleted) throw new BusinessRuleError('supplierDeleted', { partyName: terms.party.name });
  await getActiveWarehouse(db, terms.fields.warehouseId);

  const paymentCurrencies = input.payments
    .filter(({ method }) => method !== 'credit')
    .map(({ currency }) => terms.getCurrency(currency ?? terms.currency.id));
  const deletedCurrency = [terms.currency, ...paymentCurrencies].find(({ isDeleted }) => isDeleted);
  if (deletedCurrency) throw new BusinessRuleError('currencyRemoved', { code: deletedCurrency.id });
}

/** The invoice's terms, with the purchase's own exchange rate if it has one. */
export async function loadPurchaseTerms(context: ServiceContext, input: ParsedPurchaseInput): Promise<InvoiceTerms> {
  const terms = await loadInvoiceTerms(context, input);
  await refuseDeletedRecords(context, terms, input);
  if (!input.exchangeRate || terms.currency.id === terms.baseCurrency.id) return terms;
  return { ...terms, currency: { ...terms.currency, exchangeRate: input.exchangeRate } };
}
