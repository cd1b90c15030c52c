import { z } from 'zod';

/** Each has a translation in `figureLabels`. */
const FIGURE_LABELS = [
  'advance',
  'amount',
  'balance',
  'cashRefund',
  'costOfSales',
  'countedCash',
  'credit',
  'date',
  'debt',
  'difference',
  'discount',
  'expiryDate',
  'itemCount',
  'owedByShop',
  'paidByCard',
  'price',
  'quantity',
  'receivedAmount',
  'registerCash',
  'sentAmount',
  'stock',
  'stockValue',
  'subtotal',
  'total',
] as const;

/** One row of what the user confirms or a manager approves. Its numbers are already formatted. */
export const refusalFigureSchema = z.object({
  label: z.enum(FIGURE_LABELS),
  /** The record that it belongs to, such as an item or a customer. */
  name: z.string().optional(),
  /** What `value` replaces. */
  before: z.string().optional(),
  value: z.string(),
  unitName: z.string().optional(),
  currency: z.string().optional(),
});
export type RefusalFigure = z.infer<typeof refusalFigureSchema>;
