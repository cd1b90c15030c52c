import { z } from 'zod';
import { amountSchema, counterSchema, currencyCodeSchema, idSchema } from '../values';

/** The changes of one currency from `float` to `expected`. Cash that left the register is negative. */
const cashFlowSchema = z.object({
  currency: currencyCodeSchema,
  float: amountSchema,
  movements: z.array(z.object({ documentType: z.string(), documentCount: counterSchema, amount: amountSchema })),
  /** The cash effect of what this device posted outside the shift, such as the void of an earlier document. */
  earlierVoids: amountSchema,
  /** The cash effect of other devices' documents and voids on this register. */
  otherDevices: amountSchema,
  expected: amountSchema,
});
export type ShiftCashFlow = z.infer<typeof cashFlowSchema>;

/** Base-currency amounts, VAT included. `cash`, `card`, `credit` and `rounding` sum to `total`. */
const shiftSalesSchema = z.object({
  count: counterSchema,
  total: amountSchema,
  cash: amountSchema,
  card: amountSchema,
  credit: amountSchema,
  rounding: amountSchema,
  returnTotal: amountSchema,
  /** The part of `total` that users other than the shift's own sold. Absent in schema version 2. */
  otherSellers: z
    .array(z.object({ userId: idSchema, userName: z.string(), count: counterSchema, total: amountSchema }))
    .optional(),
});
export type ShiftSales = z.infer<typeof shiftSalesSchema>;

export const shiftReportSchema = z.object({
  cashFlows: z.array(cashFlowSchema),
  sales: shiftSalesSchema,
  voidCount: counterSchema,
});
export type ShiftReport = z.infer<typeof shiftReportSchema>;

/**
 * How the documents of a report differ from all that have its shift's ID. With it, a closed shift's figures still open
 * their documents after those have been voided or corrected.
 */
export const shiftScopeSchema = z.object({
  /** The shift's documents that were voided or duplicates. */
  ineffectiveIds: z.array(idSchema),
  /** The shift's documents that a correction had posted. Later ones are no part of the report. */
  amendmentIds: z.array(idSchema),
  /** The documents and voids outside the shift that had changed its register. */
  externalIds: z.array(idSchema),
});
export type ShiftScope = z.infer<typeof shiftScopeSchema>;
