import type { z } from 'zod';
import { BusinessRuleError } from '../../domain';
import type { ServiceContext } from '../framework';
import { getActiveWarehouse } from '../warehouses';
import type { paymentInputSchema } from './invoiceInput';
import type { InvoiceTerms } from './invoiceTerms';

/** A draft or a cart can outlive its party, warehouse or currencies. Debt or stock posted to them would be hidden. */
export async function refuseDeletedRecords(
  { db }: ServiceContext,
  terms: InvoiceTerms,
  payments: readonly z.output<typeof paymentInputSchema>[],
): Promise<void> {
  if (terms.party?.isDeleted) throw new BusinessRuleError('partyDeleted', { partyName: terms.party.name });
  await getActiveWarehouse(db, terms.fields.warehouseId);

  const paymentCurrencies = payments
    .filter(({ method }) => method !== 'credit')
    .map(({ currency }) => terms.getCurrency(currency ?? terms.currency.id));
  const deletedCurrency = [terms.currency, ...paymentCurrencies].find(({ isDeleted }) => isDeleted);
  if (deletedCurrency) throw new BusinessRuleError('currencyRemoved', { code: deletedCurrency.id });
}
