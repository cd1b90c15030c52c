import type { ExchangeRate } from '@retail/core/domain';
import type { PartyAmountInput } from '@retail/core/services/debts';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useSessionState } from '../../hooks/useSession';
import { ExchangeRateFields } from './ExchangeRateFields';
import { useHistoricalRate } from './useHistoricalRate';

type RateForm = UseFormReturn<{ currency: string; exchangeRate: ExchangeRate }>;

/** The exchange rate of a document in a foreign currency. Choosing a currency or a date fills in the shop's rate. */
export function DocumentRateFields<Values extends PartyAmountInput>(props: {
  form: UseFormReturn<Values>;
}): ReactElement | null {
  // `UseFormReturn` is invariant in its values, so a form with further fields is not assignable.
  const form = props.form as unknown as RateForm;
  const { baseCurrency } = useSessionState();
  const currency = useWatch({ control: form.control, name: 'currency' });
  useHistoricalRate(form);
  return currency === baseCurrency.id ? null : <ExchangeRateFields form={form} currency={currency} />;
}
