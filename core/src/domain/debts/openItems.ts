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

/** The absolute amounts of `items`, which have one sign. */
export function sumOpenItems(items: readonly OpenItem[]): { amount: number; baseAmount: number } {
  return {
    amount: sumBy(items, ({ amount }) => Math.abs(amount)),
    baseAmount: sumBy(items, ({ amount, baseAmount }) => Math.sign(amount) * baseAmount),
  };
}

/**
 * The parts of `items` that `total` settles, in their order. A part takes its share of the item's remaining base
 * amount, so the last part leaves no residue.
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

/** The parts of the debits and of the credits among `items` that cancel each other, in the order of `items`. */
export function offsetOpenItems(items: readonly OpenItem[]): OpenItem[] {
  const debits = items.filter(({ amount }) => amount > 0);
  const credits = items.filter(({ amount }) => amount < 0);
  const total = Math.min(sumOpenItems(debits).amount, sumOpenItems(credits).amount);
  // Two offline devices can settle an item with parts whose base amounts round the same way.
  const residues = items.filter(({ amount }) => amount === 0);
  return [...allocateToItems(debits, total), ...allocateToItems(credits, total), ...residues];
}

/** The amount that the result of `offsetOpenItems` settles on each side, and the difference between the sides' rates. */
export function summarizeOffset(allocations: readonly OpenItem[]): {
  amount: number;
  baseAmount: number;
  baseExchangeLoss: number;
} {
  const debits = allocations.filter(({ amount }) => amount > 0);
  return { ...sumOpenItems(debits), baseExchangeLoss: sumBy(allocations, ({ baseAmount }) => baseAmount) };
}
