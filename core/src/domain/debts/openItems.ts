import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { PARTY_ACCOUNTS } from '../ledger';
import { amountSchema, dateSchema, idSchema, prorate } from '../values';

/** A document's unsettled amount, or a part of it. Amounts are positive when the party owes the shop. */
export const openItemSchema = z.object({
  documentId: idSchema,
  documentNumber: z.string().nullable(),
  dueDate: dateSchema,
  account: z.enum(PARTY_ACCOUNTS),
  amount: amountSchema,
  baseAmount: amountSchema,
});
export type OpenItem = z.infer<typeof openItemSchema>;

/** Sums the magnitudes of `items`, whose amounts must all have the same sign. */
export function sumOpenItems(items: readonly OpenItem[]): { amount: number; baseAmount: number } {
  return {
    amount: sumBy(items, ({ amount }) => Math.abs(amount)),
    baseAmount: sumBy(items, ({ amount, baseAmount }) => Math.sign(amount) * baseAmount),
  };
}

/**
 * Allocates `total` to `items` in their order. An allocation's `baseAmount` is prorated from the item's remaining
 * `baseAmount`, so a fully settled item has none left.
 */
export function allocateToItems(items: readonly OpenItem[], total: number): OpenItem[] {
  const allocations: OpenItem[] = [];
  let remainder = total;
  for (const item of items) {
    if (remainder === 0) break;
    const amount = Math.sign(item.amount) * Math.min(Math.abs(item.amount), remainder);
    allocations.push({ ...item, amount, baseAmount: prorate(item.baseAmount, amount, item.amount) });
    remainder -= Math.abs(amount);
  }
  return allocations;
}

/** Returns the allocations that offset the debit items against the credit items, in the order of `items`. */
export function offsetOpenItems(items: readonly OpenItem[]): OpenItem[] {
  const debits = items.filter(({ amount }) => amount > 0);
  const credits = items.filter(({ amount }) => amount < 0);
  const total = Math.min(sumOpenItems(debits).amount, sumOpenItems(credits).amount);
  // When two offline devices each settle part of an item, rounding can leave a `baseAmount` on an `amount` of 0.
  const residues = items.filter(({ amount }) => amount === 0);
  return [...allocateToItems(debits, total), ...allocateToItems(credits, total), ...residues];
}

/** Totals the result of `offsetOpenItems`: the debits that it settles, and the exchange loss against the credits. */
export function summarizeOffset(allocations: readonly OpenItem[]): {
  amount: number;
  baseAmount: number;
  baseExchangeLoss: number;
} {
  const debits = allocations.filter(({ amount }) => amount > 0);
  return { ...sumOpenItems(debits), baseExchangeLoss: sumBy(allocations, ({ baseAmount }) => baseAmount) };
}
