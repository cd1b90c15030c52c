import { toMajorUnits } from '@retail/core/domain';
import type { CurrencyAmount } from '@retail/core/domain/accounts';
import { useFormat } from './format/useFormat';

/** Returns the function that turns a stored amount into the unsigned values of a form's amount and currency fields. */
export function useAmountInput(): (money: CurrencyAmount) => { amount: string; currency: string } {
  const { getCurrency } = useFormat();
  return ({ amount, currency }) => ({ amount: toMajorUnits(Math.abs(amount), getCurrency(currency)), currency });
}
