import type { z } from 'zod';
import { BusinessRuleError } from '../../domain';
import type { ServiceContext } from '../framework';
import { getActiveWarehouse } from '../warehouses';
import type { paymentInputSchema } from './invoiceInput';
import type { InvoiceContext } from './invoiceContext';

/**
 * Refuses a party, warehouse or currency that was deleted after the draft or cart was saved. Lists omit deleted
 * records, so nobody would see the debt or stock posted to one.
 */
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
