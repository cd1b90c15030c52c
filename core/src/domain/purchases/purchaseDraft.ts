import { z } from 'zod';
import { MAX_INVOICE_LINE_COUNT, type Discount } from '../invoices';
import { BASE_UNIT_ID } from '../masterData';
import { idSchema } from '../values';

// A draft has the fields of a purchase's input as unvalidated text. A missing value parses to an empty string.

const draftTextSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

const draftDiscountSchema = z
  .object({ kind: z.enum(['amount', 'percent']), value: draftTextSchema })
  .nullish()
  .transform((discount): Discount => discount ?? { kind: 'amount', value: '' });

export const draftLineSchema = z.object({
  itemId: idSchema,
  unitId: idSchema.default(BASE_UNIT_ID),
  quantity: draftTextSchema,
  unitPrice: draftTextSchema,
  bonusQuantity: draftTextSchema,
  discount: draftDiscountSchema,
  vatRate: draftTextSchema,
  lotNumber: draftTextSchema,
  expiryDate: draftTextSchema,
  sellingPrices: z
    .array(z.object({ unitId: idSchema, retailPrice: draftTextSchema, wholesalePrice: draftTextSchema }))
    .default([]),
});
export type DraftLine = z.output<typeof draftLineSchema>;

export const draftPaymentSchema = z.object({
  method: z.enum(['cash', 'bank', 'credit']),
  accountId: draftTextSchema,
  currency: draftTextSchema,
  amount: draftTextSchema,
});
export type DraftPayment = z.output<typeof draftPaymentSchema>;

export const purchaseDraftSchema = z.object({
  id: idSchema,
  partyId: draftTextSchema,
  externalNumber: draftTextSchema,
  businessDate: draftTextSchema,
  dueDate: draftTextSchema,
  warehouseId: draftTextSchema,
  currency: draftTextSchema,
  exchangeRate: z.object({ foreign: draftTextSchema, base: draftTextSchema }).nullable().default(null),
  chargesVat: z.boolean().default(true),
  pricesIncludeVat: z.boolean().default(false),
  lines: z.array(draftLineSchema).max(MAX_INVOICE_LINE_COUNT, 'tooManyLines').default([]),
  discount: draftDiscountSchema,
  freight: draftTextSchema,
  payments: z.array(draftPaymentSchema).default([]),
  note: draftTextSchema,
});
export type PurchaseDraft = z.output<typeof purchaseDraftSchema>;

/** True if the draft has no lines, supplier's invoice number or note. */
export function isDraftEmpty({ lines, externalNumber, note }: PurchaseDraft): boolean {
  return lines.length === 0 && externalNumber === '' && note === '';
}
