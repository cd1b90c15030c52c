import { z } from 'zod';
import type { Currency } from '../masterData';
import { amountSchema, convertAmount, currencyCodeSchema, previewAmount, prorate, type CurrencyScale } from '../values';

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

/** `countedText` less `expected`, or null if `countedText` is not a valid amount. */
export function previewCashDifference(countedText: string, expected: number, currency: CurrencyScale): number | null {
  const counted = previewAmount(countedText, currency);
  return counted === null ? null : getCashDifference({ counted, expected });
}

/** True if `difference` is posted as opening equity. A negative difference is a shortage, even in the first float. */
export function isOpeningCash(difference: number, isFirstFloat: boolean): boolean {
  return isFirstFloat && difference >= 0;
}

/** The reasons that can explain a float that differs from the ledger balance by `difference`. */
export function listFloatReasons(difference: number): FloatReason[] {
  return difference > 0 ? ['deposit', 'over'] : ['withdrawal', 'short'];
}

/**
 * The change of `balance.baseAmount` when `balance.amount` becomes `counted`. A shortage is valued in proportion to
 * `baseAmount`, so both reach zero together. A surplus is valued at the current exchange rate.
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
