import { z } from 'zod';
import { amountSchema, counterSchema, currencyCodeSchema } from '../values';

/** The changes of one currency from `float` to `expected`. Cash that left the register is negative. */
const cashFlowSchema = z.object({
  currency: currencyCodeSchema,
  float: amountSchema,
  movements: z.array(z.object({ documentType: z.string(), documentCount: counterSchema, amount: amountSchema })),
  /** The cash effect of this shift's voids of documents that were posted before it. */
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
});
export type ShiftSales = z.infer<typeof shiftSalesSchema>;

export const shiftReportSchema = z.object({
  cashFlows: z.array(cashFlowSchema),
  sales: shiftSalesSchema,
  voidCount: counterSchema,
});
export type ShiftReport = z.infer<typeof shiftReportSchema>;
