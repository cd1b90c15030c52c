import { z } from 'zod';
import {
  allowBlank,
  BASE_UNIT_ID,
  currencyCodeSchema,
  dateField,
  decimalField,
  idSchema,
  MAX_INVOICE_LINE_COUNT,
  noteField,
  positiveDecimalField,
} from '../../domain';

const discountField = z.object({ kind: z.enum(['amount', 'percent']), value: decimalField }).nullish();

export const paymentInputSchema = z.object({
  method: z.enum(['cash', 'bank', 'credit']),
  /** Required for `bank`. Cash uses this device's cash register. */
  accountId: allowBlank(idSchema),
  /** Defaults to the invoice's currency. */
  currency: allowBlank(currencyCodeSchema),
  /** For cash, the amount tendered. Blank means the total less the other payments. */
  amount: allowBlank(decimalField),
  /** The currency in which cash change is given. Defaults to `currency`. */
  changeCurrency: currencyCodeSchema.optional(),
});
export type PaymentInput = z.input<typeof paymentInputSchema>;

export const invoiceLineInputSchema = z.object({
  itemId: idSchema,
  unitId: idSchema.default(BASE_UNIT_ID),
  quantity: positiveDecimalField,
  discount: discountField,
});

/** The fields that sales, quotes and purchases share. A blank field takes the party's or the device's default. */
export const invoiceInputSchema = z.object({
  id: idSchema,
  partyId: allowBlank(idSchema),
  currency: allowBlank(currencyCodeSchema),
  warehouseId: allowBlank(idSchema),
  businessDate: allowBlank(dateField),
  dueDate: allowBlank(dateField),
  discount: discountField,
  payments: z.array(paymentInputSchema),
  note: noteField,
});

export function createLinesField<LineSchema extends z.ZodType>(lineSchema: LineSchema): z.ZodArray<LineSchema> {
  return z.array(lineSchema).min(1, 'linesRequired').max(MAX_INVOICE_LINE_COUNT, 'tooManyLines');
}
