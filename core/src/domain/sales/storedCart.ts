import { pick } from 'es-toolkit';
import { z } from 'zod';
import { batchQuantitySchema } from '../batches';
import { getEnteredDiscount, MAX_INVOICE_LINE_COUNT, type Invoice, type InvoiceLine } from '../invoices';
import { priceTierSchema } from '../masterData';
import { currencyCodeSchema, dateSchema, decimalSchema, idSchema, type CurrencyScale } from '../values';

export const chosenBatchSchema = batchQuantitySchema.omit({ quantityThousandths: true });
const discountSchema = z.object({ kind: z.enum(['amount', 'percent']), value: decimalSchema });

const storedCartLineSchema = z.object({
  itemId: idSchema,
  unitId: idSchema,
  unitFactor: decimalSchema,
  quantity: decimalSchema,
  /** An entered or quoted price. Null means the list price. */
  customPrice: z.object({ value: decimalSchema, currency: currencyCodeSchema }).nullable(),
  discount: discountSchema.nullable(),
  chosenBatch: chosenBatchSchema.nullable(),
});
export type StoredCartLine = z.infer<typeof storedCartLineSchema>;

/** A cart as an autosave or a held sale stores it. It refers to items by ID, so it resumes at current prices. */
export const storedCartSchema = z.object({
  /** The ID of the document that the cart becomes. */
  id: idSchema,
  lines: z.array(storedCartLineSchema).min(1, 'linesRequired').max(MAX_INVOICE_LINE_COUNT, 'tooManyLines'),
  party: z.object({ id: idSchema, name: z.string() }).nullable(),
  priceTier: priceTierSchema,
  currency: currencyCodeSchema,
  /** Null means the device's warehouse. */
  warehouseId: idSchema.nullable(),
  /** Null means the date of posting. */
  businessDate: dateSchema.nullable(),
  discount: discountSchema.nullable(),
  note: z.string(),
  quote: z.object({ id: idSchema, number: z.string().nullable() }).nullable(),
  /** True if the user or a copied document chose `priceTier`. Otherwise it follows the customer. */
  isTierChosen: z.boolean().optional(),
  /** Like `isTierChosen`, for `currency`. */
  isCurrencyChosen: z.boolean().optional(),
  /** The document that the cart corrects. */
  reissue: z.object({ saleId: idSchema }).optional(),
});
export type StoredCart = z.infer<typeof storedCartSchema>;

/** Returns the line's lot if it has exactly one. The customer already has those goods, so a copy uses the same lot. */
function findSoldLot([batch, ...otherBatches]: InvoiceLine['allocations']): StoredCartLine['chosenBatch'] {
  return batch?.lotNumber && otherBatches.length === 0 ? chosenBatchSchema.parse(batch) : null;
}

/** A cart with the customer, lines, prices and discounts of a sale or a quote. */
export function copyInvoiceToCart(
  invoice: Invoice,
  currency: CurrencyScale,
  fields: Pick<StoredCart, 'id' | 'quote' | 'businessDate' | 'reissue'>,
): StoredCart {
  return {
    ...fields,
    lines: invoice.lines.map((line) => ({
      ...pick(line, ['itemId', 'unitId', 'unitFactor', 'quantity']),
      customPrice: { value: line.unitPrice, currency: invoice.currency },
      discount: getEnteredDiscount(line, currency),
      chosenBatch: findSoldLot(line.allocations),
    })),
    party: invoice.party,
    priceTier: invoice.priceTier ?? 'retail',
    isTierChosen: true,
    currency: invoice.currency,
    isCurrencyChosen: true,
    warehouseId: invoice.warehouseId,
    discount: getEnteredDiscount(invoice, currency),
    note: invoice.note,
  };
}
