import { z } from 'zod';
import { allowBlank, BusinessRuleError, decimalField, idSchema, priceTierSchema, type IsoDate } from '../../domain';
import {
  chosenBatchSchema,
  getCartUnitPrice,
  previewSettlement,
  type AmountPayable,
  type Cart,
  type CartSettings,
  type Tender,
} from '../../domain/sales';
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

/** The input of `postQuote` for `cart`. */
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

function buildPaymentInput({ method, accountId, currency, amountText, changeCurrency }: Tender): PaymentInput {
  return { method, accountId, currency: currency.id, amount: amountText, changeCurrency: changeCurrency?.id };
}

/** The input of `postSale` for `cart`, paid with `tenders`. Throws if they do not settle `payable`. */
export function buildCheckoutInput(
  cart: Cart,
  settings: CartSettings,
  checkout: { payable: AmountPayable; tenders: readonly Tender[]; dueDate?: IsoDate | null },
): SaleInput {
  const { payable, tenders, dueDate = cart.original?.dueDate } = checkout;
  const settlement = previewSettlement(payable, tenders);
  if (settlement instanceof BusinessRuleError) throw settlement;
  return {
    ...buildCartInput(cart, settings, payable.total),
    quoteId: cart.quote?.id,
    dueDate: settlement.credits.length > 0 ? dueDate : null,
    payments: tenders.map(buildPaymentInput),
    expectedPaymentAmounts: settlement.payments.map((payment) => payment.amount),
  };
}
