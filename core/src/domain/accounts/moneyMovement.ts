import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { buildBaseCurrencyLine, reverseJournalLine, type DocumentSummary, type JournalLine } from '../ledger';
import { OWNER_BOX_ID } from '../masterData';
import { amountSchema, currencyCodeSchema, idSchema, negate, prorate } from '../values';

/** `amount` is positive for money that enters an account. */
export const currencyAmountSchema = z.object({ currency: currencyCodeSchema, amount: amountSchema });
export type CurrencyAmount = z.infer<typeof currencyAmountSchema>;

/** A cash register or a bank account, as it was named when the document was posted. */
export const shopAccountSchema = z.object({ id: idSchema, type: z.enum(['cashRegister', 'bank']), name: z.string() });

export const moneyMovementSchema = currencyAmountSchema.extend({
  account: shopAccountSchema,
  baseAmount: amountSchema,
});
export type MoneyMovement = z.infer<typeof moneyMovementSchema>;

/**
 * The base-currency value of adding `amount` to `balance`. The part of `amount` that moves the balance toward zero is
 * valued in proportion to `balance.baseAmount`, so both reach zero together. Any other part is valued in proportion to
 * `marketValue`, which is `amount` at the document's exchange rate.
 */
export function calculateCarryingValue(
  balance: { amount: number; baseAmount: number },
  amount: number,
  marketValue: number,
): number {
  if (amount === 0 || Math.sign(amount) === Math.sign(balance.amount)) return marketValue;
  if (Math.abs(amount) <= Math.abs(balance.amount)) return prorate(balance.baseAmount, amount, balance.amount);
  return prorate(marketValue, amount + balance.amount, amount) - balance.baseAmount;
}

/**
 * The result of `calculateCarryingValue`, stored only if it differs from the payment's `baseAmount`. The money account
 * changes by this value, and the difference is an exchange gain or loss.
 */
export const carryingValueSchema = amountSchema.optional();

export function buildMovementLine({ account, currency, amount, baseAmount }: MoneyMovement): JournalLine {
  return { account: account.type, subledgerId: account.id, currency, amount, baseAmount };
}

export function reverseMovement(movement: MoneyMovement): MoneyMovement {
  return { ...movement, amount: negate(movement.amount), baseAmount: negate(movement.baseAmount) };
}

export function summarizeMovement({ currency, amount, baseAmount }: MoneyMovement): DocumentSummary {
  return { currency, total: Math.abs(amount), baseTotal: Math.abs(baseAmount) };
}

/** Appends an `exchangeDifferences` line if the `baseAmount` of `lines` does not sum to zero. */
export function appendExchangeDifference(document: { baseCurrency: string }, lines: JournalLine[]): JournalLine[] {
  const difference = negate(sumBy(lines, (line) => line.baseAmount));
  return difference === 0 ? lines : [...lines, buildBaseCurrencyLine(document, 'exchangeDifferences', difference)];
}

/** The owner box is in no financial statement, so a foreign amount in it has a `baseAmount` of 0. */
export function buildOwnerBoxLines(
  document: { baseCurrency: string },
  { currency, amount }: CurrencyAmount,
): JournalLine[] {
  const baseAmount = currency === document.baseCurrency ? amount : 0;
  const line: JournalLine = { account: 'ownerBox', subledgerId: OWNER_BOX_ID, currency, amount, baseAmount };
  return [line, reverseJournalLine({ ...line, account: 'ownerFunds', subledgerId: '' })];
}

/** Negative for a loss. */
export function getExchangeGain(lines: readonly JournalLine[]): number {
  return negate(sumBy(lines, ({ account, baseAmount }) => (account === 'exchangeDifferences' ? baseAmount : 0)));
}
