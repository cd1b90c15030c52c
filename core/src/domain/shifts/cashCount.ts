import { z } from 'zod';
import type { Currency } from '../masterData';
import {
  amountSchema,
  convertAmount,
  currencyCodeSchema,
  MAX_AMOUNT,
  parseDecimalText,
  prorate,
  toMinorUnits,
  type CurrencyScale,
} from '../values';

/** One currency of a cash register: its ledger balance, the counted cash, and their difference in the base currency. */
export const cashCountSchema = z.object({
  currency: currencyCodeSchema,
  expected: amountSchema,
  counted: amountSchema,
  baseDifference: amountSchema,
});
export type CashCount = z.infer<typeof cashCountSchema>;

export const floatReasonSchema = z.enum(['deposit', 'over', 'withdrawal', 'short']);
export type FloatReason = z.infer<typeof floatReasonSchema>;

/** Negative when cash is short. */
export function getCashDifference({ counted, expected }: Pick<CashCount, 'counted' | 'expected'>): number {
  return counted - expected;
}

/** The difference for a count that is still being typed, or null while `countedText` is not an amount. */
export function previewCashDifference(countedText: string, expected: number, currency: CurrencyScale): number | null {
  const result = parseDecimalText(countedText);
  if ('error' in result) return null;
  const counted = toMinorUnits(result.value, currency);
  return counted > MAX_AMOUNT ? null : getCashDifference({ counted, expected });
}

/** True if a float's `difference` is the register's starting cash. Less than the balance is missing cash, even at first. */
export function isOpeningCash(difference: number, isFirstFloat: boolean): boolean {
  return isFirstFloat && difference >= 0;
}

/** The reasons that can explain a float that differs from the ledger balance by `difference`. */
export function listFloatReasons(difference: number): FloatReason[] {
  return difference > 0 ? ['deposit', 'over'] : ['withdrawal', 'short'];
}

/**
 * The change in a balance's base value when it becomes `counted`. Missing cash leaves at its book value, so a balance
 * counted to zero keeps none, and extra cash enters at the current rate.
 */
export function calculateBaseDifference(
  balance: { amount: number; baseAmount: number },
  counted: number,
  currency: Currency,
  baseCurrency: Currency,
): number {
  if (balance.amount <= 0) return convertAmount(counted, currency, baseCurrency) - balance.baseAmount;
  const difference = counted - balance.amount;
  return difference < 0
    ? prorate(balance.baseAmount, difference, balance.amount)
    : convertAmount(difference, currency, baseCurrency);
}
