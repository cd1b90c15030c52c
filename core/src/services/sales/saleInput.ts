import { z } from 'zod';
import { allowBlank, batchQuantitySchema, decimalField, idSchema, priceTierSchema } from '../../domain';
import { createLinesField, invoiceInputSchema, invoiceLineInputSchema } from '../invoices';

const saleLineInputSchema = invoiceLineInputSchema.extend({
  /** Defaults to the list price. */
  unitPrice: allowBlank(decimalField),
  chosenBatch: batchQuantitySchema.omit({ quantityThousandths: true }).nullish(),
});

export const quoteInputSchema = invoiceInputSchema.omit({ payments: true }).extend({
  lines: createLinesField(saleLineInputSchema),
  priceTier: priceTierSchema.nullish(),
  /** The total that the user saw, in minor units. A document with another total is refused. */
  expectedTotal: z.int().optional(),
});
export type QuoteInput = z.input<typeof quoteInputSchema>;

export const saleInputSchema = quoteInputSchema.extend({
  payments: invoiceInputSchema.shape.payments,
  /** The `amount` of each stored payment as the user saw it, which also depends on rates and cash rounding. */
  expectedPaymentAmounts: z.array(z.int()).optional(),
  /** The quote that this sale converts. */
  quoteId: allowBlank(idSchema),
});
export type SaleInput = z.input<typeof saleInputSchema>;
