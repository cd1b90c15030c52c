import { getToday, parseDateText, type ExchangeRate } from '@retail/core/domain';
import { getHistoricalRate } from '@retail/core/services/currencies';
import { useEffect } from 'react';
import type { UseFormReturn, FieldPath, FieldPathValue } from 'react-hook-form';
import { useDialogs } from '../../../hooks/useDialogs';
import { useSession } from '../../../hooks/useSession';

interface RatedValues {
  currency: string;
  businessDate?: string | null;
  exchangeRate: ExchangeRate | null;
}

/** Sets the form's `exchangeRate` to the rate of its date whenever the user changes that date or the currency. */
export function useHistoricalRate<Values extends RatedValues>(form: UseFormReturn<Values>): void {
  const session = useSession();
  const { showError } = useDialogs();
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values: { currency, businessDate } }) {
          if (name !== 'currency' && name !== 'businessDate') return;
          const date = parseDateText(businessDate ?? '') ?? getToday(session.platform.clock);
          getHistoricalRate(session, { currency, date }).then(
            (rate) =>
              form.setValue('exchangeRate' as FieldPath<Values>, rate as FieldPathValue<Values, FieldPath<Values>>),
            showError,
          );
        },
      }),
    [form, session, showError],
  );
}
