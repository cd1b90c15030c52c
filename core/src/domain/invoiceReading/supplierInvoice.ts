import { normalizeSearchText } from '@retail/common/text';
import { z } from 'zod';
import { MAX_INVOICE_LINE_COUNT } from '../invoices';
import { dateSchema, decimalSchema } from '../values';

// Amounts are non-negative decimals in major units, and rates are percentages. A value that the source lacks is null.

const optionalTextSchema = z.string().nullable().default(null);
const optionalDecimalSchema = decimalSchema.nullable().default(null);
const optionalDateSchema = dateSchema.nullable().default(null);

export const supplierLineSchema = z.object({
  name: z.string(),
  barcode: optionalTextSchema,
  supplierItemCode: optionalTextSchema,
  unitName: optionalTextSchema,
  /** How many of `baseUnitName` one `unitName` holds. */
  unitFactor: optionalDecimalSchema,
  baseUnitName: optionalTextSchema,
  quantity: decimalSchema,
  bonusQuantity: optionalDecimalSchema,
  /** The price before `discount`. */
  unitPrice: decimalSchema,
  /** The discount of the whole line, not of one unit. */
  discount: optionalDecimalSchema,
  /** The line's amount as the supplier states it. */
  amount: optionalDecimalSchema,
  vatRate: optionalDecimalSchema,
  lotNumber: optionalTextSchema,
  expiryDate: optionalDateSchema,
  /** On a credited line, true means a rebate: no stock moves, even if the linked item is stocked. */
  isService: z.boolean().default(false),
  /** A line that is deducted from the total: goods returned on an invoice, or goods charged on a credit note. */
  isReversed: z.boolean().default(false),
});
export type SupplierLine = z.output<typeof supplierLineSchema>;

/** The default name of the line that `buildReviewLines` creates for a charge with VAT. */
export const CHARGE_NAMES = { ar: 'مصاريف إضافية', en: 'Additional charges' };

/** An allowance or a charge on the whole invoice. */
const adjustmentSchema = z.object({
  isCharge: z.boolean(),
  amount: decimalSchema,
  vatRate: optionalDecimalSchema,
  reason: z.string().default('—'),
});
export type InvoiceAdjustment = z.output<typeof adjustmentSchema>;

/** A supplier's invoice from any source, before it is linked to the shop's items. */
export const supplierInvoiceSchema = z.object({
  isCreditNote: z.boolean().default(false),
  number: optionalTextSchema,
  /** The invoice that a credit note corrects. */
  referencedNumber: optionalTextSchema,
  date: optionalDateSchema,
  dueDate: optionalDateSchema,
  currency: optionalTextSchema,
  supplier: z
    .object({
      name: optionalTextSchema,
      taxNumber: optionalTextSchema,
      phone: optionalTextSchema,
      address: optionalTextSchema,
    })
    .prefault({}),
  pricesIncludeVat: z.boolean().default(false),
  /** True for structured data, whose line amounts override quantity × price. Otherwise a difference is flagged. */
  hasExactAmounts: z.boolean().default(false),
  lines: z.array(supplierLineSchema).min(1, 'linesRequired').max(MAX_INVOICE_LINE_COUNT, 'tooManyLines'),
  adjustments: z.array(adjustmentSchema).default([]),
  /** Negative if the reversed lines have more VAT than the others. */
  vat: z
    .templateLiteral([z.enum(['', '-']), decimalSchema])
    .nullable()
    .default(null),
  /** Includes VAT. */
  total: optionalDecimalSchema,
  /** The part of `total` that the buyer pays to the tax authority on the supplier's behalf. */
  withheldTax: optionalDecimalSchema,
});
export type SupplierInvoice = z.output<typeof supplierInvoiceSchema>;
export type SupplierInvoiceInput = z.input<typeof supplierInvoiceSchema>;

/** Identifies a product and unit among one supplier's lines. */
export function getGoodsKey({ supplierItemCode, barcode, name, unitName }: SupplierLine): string {
  return normalizeSearchText(`${supplierItemCode || barcode || name}|${unitName ?? ''}`);
}
