import type { ExchangeRate } from '@retail/core/domain';
import type { PartyAmountInput } from '@retail/core/services/debts';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useSessionState } from '../../hooks/useSession';
import { useValueChange } from '../../hooks/useValueChange';
import { useFormat } from '../../i18n/useFormat';
import { ExchangeRateFields } from '../currencies/ExchangeRateFields';

type RateForm = UseFormReturn<{ currency: string; exchangeRate: ExchangeRate }>;

/** The exchange rate of a document in a foreign currency. Choosing a currency fills in its current rate. */
export function DocumentRateFields<Values extends PartyAmountInput>(props: {
  form: UseFormReturn<Values>;
}): ReactElement | null {
  // `UseFormReturn` is invariant in its values, so a form with further fields is not assignable.
  const form = props.form as unknown as RateForm;
  const { baseCurrency } = useSessionState();
  const { getCurrency } = useFormat();
  const currency = useWatch({ control: form.control, name: 'currency' });
  useValueChange(
    form,
    (values) => values.currency,
    (values) => form.setValue('exchangeRate', getCurrency(values.currency).exchangeRate),
  );
  return currency === baseCurrency.id ? null : <ExchangeRateFields form={form} currency={currency} />;
}
