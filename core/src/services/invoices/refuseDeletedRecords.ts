import type { z } from 'zod';
import { BusinessRuleError } from '../../domain';
import type { ServiceContext } from '../framework';
import { getActiveWarehouse } from '../warehouses';
import type { paymentInputSchema } from './invoiceInput';
import type { InvoiceContext } from './invoiceContext';

/** A draft or a cart can outlive its party, warehouse or currencies. Debt or stock posted to them would be hidden. */
export async function refuseDeletedRecords(
  { db }: ServiceContext,
  invoiceContext: InvoiceContext,
  payments: readonly z.output<typeof paymentInputSchema>[],
): Promise<void> {
  if (invoiceContext.party?.isDeleted)
    throw new BusinessRuleError('partyDeleted', { partyName: invoiceContext.party.name });
  await getActiveWarehouse(db, invoiceContext.fields.warehouseId);

  const paymentCurrencies = payments
    .filter(({ method }) => method !== 'credit')
    .map(({ currency }) => invoiceContext.getCurrency(currency ?? invoiceContext.currency.id));
  const deletedCurrency = [invoiceContext.currency, ...paymentCurrencies].find(({ isDeleted }) => isDeleted);
  if (deletedCurrency) throw new BusinessRuleError('currencyRemoved', { code: deletedCurrency.id });
}
