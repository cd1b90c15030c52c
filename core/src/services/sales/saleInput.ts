import { z } from 'zod';
import { allowBlank, decimalField, idSchema, priceTierSchema } from '../../domain';
import { chosenBatchSchema, getCartUnitPrice, type Cart, type CartSettings, type Tender } from '../../domain/sales';
import { createLinesField, invoiceInputSchema, invoiceLineInputSchema, type PaymentInput } from '../invoices';

const saleLineInputSchema = invoiceLineInputSchema.extend({
  /** Defaults to the list price. */
  unitPrice: allowBlank(decimalField),
  chosenBatch: chosenBatchSchema.nullish(),
});

export const quoteInputSchema = invoiceInputSchema.omit({ payments: true }).extend({
  lines: createLinesField(saleLineInputSchema),
  priceTier: priceTierSchema.nullish(),
  /** The total that the user saw, in minor units. A document with another total is refused. */
  expectedTotal: z.int().optional(),
  /** The voided sale that this one replaces, and whose exchange rate it keeps. */
  reissuedSaleId: allowBlank(idSchema),
});
export type QuoteInput = z.input<typeof quoteInputSchema>;

export const saleInputSchema = quoteInputSchema.extend({
  payments: invoiceInputSchema.shape.payments,
  /** The `amount` of each payment as the user saw it. A sale is refused if a rate or cash rounding has changed one. */
  expectedPaymentAmounts: z.array(z.int()).optional(),
  /** The quote that this sale converts. */
  quoteId: allowBlank(idSchema),
});
export type SaleInput = z.input<typeof saleInputSchema>;

/** The input of `postQuote` for `cart`. With `payments` added, it is the input of `postSale`. */
export function buildCartInput(cart: Cart, settings: CartSettings, expectedTotal: number): QuoteInput {
  const { id, priceTier, currency, warehouseId, businessDate, discount, note } = cart;
  const lines = cart.lines.map((line) => ({
    itemId: line.item.id,
    unitId: line.unit.id,
    quantity: line.quantity,
    unitPrice: getCartUnitPrice(cart, line, settings),
    discount: line.discount,
    chosenBatch: line.chosenBatch,
  }));
  const partyId = cart.party?.id;
  return { id, partyId, priceTier, currency, warehouseId, businessDate, discount, note, lines, expectedTotal };
}

export function buildPaymentInput({ method, accountId, currency, amountText, changeCurrency }: Tender): PaymentInput {
  return { method, accountId, currency: currency.id, amount: amountText, changeCurrency: changeCurrency?.id };
}
