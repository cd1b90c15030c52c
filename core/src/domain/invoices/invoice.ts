import { z } from 'zod';
import { carryingValueSchema } from '../accounts';
import { batchQuantitySchema } from '../batches';
import { documentHeaderSchema, documentReferenceSchema } from '../ledger';
import { priceTierSchema, taxClassSchema, unitScaleSchema } from '../masterData';
import {
  amountSchema,
  costAmountSchema,
  counterSchema,
  currencyCodeSchema,
  dateSchema,
  exchangeRateSchema,
  idSchema,
  priceSchema,
  quantitySchema,
  rateSchema,
  thousandthsSchema,
  unitCostSchema,
} from '../values';

export const MAX_INVOICE_LINE_COUNT = 2000;

// Amounts are minor units of the invoice's currency, and `base…` amounts are minor units of the base currency.
// Returns store positive amounts too.

const invoiceLineSchema = z.object({
  itemId: idSchema,
  itemName: z.string(),
  unitId: idSchema,
  unitName: z.string(),
  unitFactor: rateSchema,
  /** Defines the base unit of `unitFactor`, `allocations` and `fallbackCost`. */
  unitScale: unitScaleSchema,
  quantity: quantitySchema,
  bonusQuantity: quantitySchema.optional(),
  unitPrice: priceSchema,
  /** The line's own discount. Its share of the invoice discount is already deducted from `net`. */
  discount: amountSchema,
  /** Set if `discount` was entered as a percentage. */
  discountPercent: rateSchema.optional(),
  taxClass: taxClassSchema,
  vatRate: rateSchema,
  net: amountSchema,
  vat: amountSchema,
  baseNet: amountSchema,
  baseVat: amountSchema,
  /** The batches that moved, bonus quantity included. Empty for a service item and in a quote. */
  allocations: z.array(batchQuantitySchema.extend({ quantityThousandths: thousandthsSchema.positive() })),
  /** Sales and sale returns: the cost that applies if the item has no average cost. */
  fallbackCost: unitCostSchema.optional(),
  /** Purchases and purchase returns: the cost of the goods, freight included. */
  baseCost: costAmountSchema.optional(),
  /** Returns: the index of the returned line in `source`. */
  sourceLineIndex: counterSchema.optional(),
  /** Purchase returns: the amounts are those of a supplier's credit note, not a share of the returned line's. */
  hasOwnPrice: z.boolean().optional(),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

const invoicePaymentSchema = z.object({
  accountType: z.enum(['cashRegister', 'bank']),
  accountId: idSchema,
  /** The currency of `amount`, `change` and `rounding`. */
  currency: currencyCodeSchema,
  /** The amount that entered or left the account: the tendered amount less `change`. */
  amount: amountSchema,
  change: amountSchema,
  /** What cash rounding added to the amount due; negative when it rounded down. */
  rounding: amountSchema,
  baseAmount: amountSchema,
  carryingValue: carryingValueSchema,
  /** The part of the invoice's total that this payment settles, in the invoice's currency. */
  settledAmount: amountSchema,
});
export type InvoicePayment = z.infer<typeof invoicePaymentSchema>;

/** The part of `total` posted to the party's balance. In a return, `openItemId` is the invoice that it reduces. */
const invoiceCreditSchema = z.object({
  amount: amountSchema,
  baseAmount: amountSchema,
  openItemId: idSchema.optional(),
});
export type InvoiceCredit = z.infer<typeof invoiceCreditSchema>;

const invoiceBodySchema = documentHeaderSchema.extend({
  party: z.object({ id: idSchema, name: z.string(), taxNumber: z.string() }).nullable(),
  warehouseId: idSchema,
  currency: currencyCodeSchema,
  exchangeRate: exchangeRateSchema,
  priceTier: priceTierSchema.optional(),
  pricesIncludeVat: z.boolean(),
  lines: z.array(invoiceLineSchema).max(MAX_INVOICE_LINE_COUNT),
  discount: amountSchema,
  /** Set if `discount` was entered as a percentage. */
  discountPercent: rateSchema.optional(),
  /** Purchases: part of `total`, and distributed into the lines' `baseCost`. */
  freight: amountSchema.optional(),
  net: amountSchema,
  vat: amountSchema,
  total: amountSchema,
  baseTotal: amountSchema,
  payments: z.array(invoicePaymentSchema),
  credits: z.array(invoiceCreditSchema),
  /** `baseTotal` less the base amounts of `payments` and `credits`. */
  baseRounding: amountSchema,
  dueDate: dateSchema.optional(),
  /** The supplier's own invoice number. */
  externalNumber: z.string().optional(),
  /** The invoice that a return reverses, or the quote that a sale converts. */
  source: documentReferenceSchema.optional(),
  note: z.string(),
});

export const invoiceSchemas = [
  invoiceBodySchema.extend({
    type: z.literal('sale'),
    /** The first version of the quote `source`, if that is a correction. */
    firstQuoteId: idSchema.optional(),
  }),
  invoiceBodySchema.extend({ type: z.literal('purchase') }),
  invoiceBodySchema.extend({ type: z.literal('saleReturn') }),
  invoiceBodySchema.extend({ type: z.literal('purchaseReturn') }),
  invoiceBodySchema.extend({ type: z.literal('quote') }),
] as const;

export type Invoice = z.infer<(typeof invoiceSchemas)[number]>;
export type InvoiceType = Invoice['type'];
export const INVOICE_TYPES: readonly InvoiceType[] = invoiceSchemas.map((schema) => schema.shape.type.value);
