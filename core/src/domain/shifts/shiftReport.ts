import { z } from 'zod';
import { currencyCodeSchema } from '../values';

/** How one currency went from the float to the expected cash. Cash that left the register is negative. */
const cashFlowSchema = z.object({
  currency: currencyCodeSchema,
  float: z.int(),
  movements: z.array(z.object({ documentType: z.string(), documentCount: z.int(), amount: z.int() })),
  /** Voids, in this shift, of documents that were posted before it. */
  earlierVoids: z.int(),
  /** What documents and voids from other devices changed in this cash register. */
  otherDevices: z.int(),
  expected: z.int(),
});
export type ShiftCashFlow = z.infer<typeof cashFlowSchema>;

/** Base-currency amounts, VAT included. `cash`, `card`, `credit` and `rounding` sum to `total`. */
const shiftSalesSchema = z.object({
  count: z.int(),
  total: z.int(),
  cash: z.int(),
  card: z.int(),
  credit: z.int(),
  rounding: z.int(),
  returnTotal: z.int(),
});
export type ShiftSales = z.infer<typeof shiftSalesSchema>;

export const shiftReportSchema = z.object({
  cashFlows: z.array(cashFlowSchema),
  sales: shiftSalesSchema,
  voidCount: z.int(),
});
export type ShiftReport = z.infer<typeof shiftReportSchema>;
