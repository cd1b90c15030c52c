import type { UseFormReturn } from 'react-hook-form';

interface MoneyValues {
  amount: string;
  currency?: string | null;
}

/** Sets the form's `currency` to that of a chosen party or account, unless an `amount` is already entered in it. */
export function suggestCurrency<Values extends MoneyValues>(form: UseFormReturn<Values>, currency: string): void {
  // `UseFormReturn` is invariant in its values, so a form with further fields is not assignable.
  const moneyForm = form as unknown as UseFormReturn<MoneyValues>;
  if (moneyForm.getValues('amount') === '') moneyForm.setValue('currency', currency);
}
