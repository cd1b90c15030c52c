import { convertAmount, negate, previewAmount, type CurrencyScale, type RatedCurrency } from '../values';

// Each function takes unvalidated form text, and returns null if it is not a valid amount.

export function previewExchange(amountText: string, source: RatedCurrency, target: RatedCurrency): number | null {
  const amount = previewAmount(amountText, source);
  return amount === null ? null : convertAmount(amount, source, target);
}

/** Negative when the statement is below `clearedBalance`. */
export function previewStatementDifference(
  { statementBalance, isOverdrawn }: { statementBalance: string; isOverdrawn: boolean },
  clearedBalance: number,
  currency: CurrencyScale,
): number | null {
  const balance = previewAmount(statementBalance, currency);
  return balance === null ? null : (isOverdrawn ? negate(balance) : balance) - clearedBalance;
}
