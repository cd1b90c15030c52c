import { getToday, parseDateText, type ExchangeRate } from '@retail/core/domain';
import { getHistoricalRate } from '@retail/core/services/currencies';
import type { FieldPath, FieldPathValue, UseFormReturn } from 'react-hook-form';
import { useDialogs } from '../../hooks/useDialogs';
import { useSession } from '../../hooks/useSession';
import { useValueChange } from '../../hooks/useValueChange';

interface RatedValues {
  currency: string;
  businessDate?: string | null;
  /** The date of an opening debt, to which its `businessDate` defaults. */
  originalDate?: string | null;
  exchangeRate: ExchangeRate | null;
}

/** Sets the form's `exchangeRate` to the rate of its date whenever the user changes that date or the currency. */
export function useHistoricalRate<Values extends RatedValues>(form: UseFormReturn<Values>): void {
  const session = useSession();
  const { showError } = useDialogs();
  const getDate = ({ businessDate, originalDate }: Values): string =>
    parseDateText(businessDate ?? '') ?? parseDateText(originalDate ?? '') ?? getToday(session.platform.clock);

  // Compares the parsed date: `DateField` reformats its text on blur, which must not overwrite a typed `exchangeRate`.
  useValueChange(
    form,
    (values) => `${values.currency} ${getDate(values)}`,
    (values) => {
      getHistoricalRate(session, { currency: values.currency, date: getDate(values) }).then(
        (rate) => form.setValue('exchangeRate' as FieldPath<Values>, rate as FieldPathValue<Values, FieldPath<Values>>),
        showError,
      );
    },
  );
}
