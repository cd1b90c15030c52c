import { previewCashDifference } from '../shifts';
import { convertAmount, negate, type CurrencyScale, type RatedCurrency } from '../values';

// Each function takes text that is still being typed, and returns null while it is not an amount.

export function previewExchange(amountText: string, source: RatedCurrency, target: RatedCurrency): number | null {
  const amount = previewCashDifference(amountText, 0, source);
  return amount === null ? null : convertAmount(amount, source, target);
}

/** Negative when the statement is below `clearedBalance`. */
export function previewStatementDifference(
  { statementBalance, isOverdrawn }: { statementBalance: string; isOverdrawn: boolean },
  clearedBalance: number,
  currency: CurrencyScale,
): number | null {
  const balance = previewCashDifference(statementBalance, 0, currency);
  return balance === null ? null : (isOverdrawn ? negate(balance) : balance) - clearedBalance;
}
