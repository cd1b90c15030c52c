import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSessionState } from '../../hooks/useSession';
import { useCurrencyNames } from '../../i18n/useCurrencyNames';
import { ChipField } from './ChoiceFields';
import type { FieldProps } from './fieldRegistry';
import { NumberField, type TextFieldProps } from './TextField';

/** An amount or a price in `currency`, which defaults to the base currency. */
export function AmountField<Values extends FieldValues>({
  currency,
  ...props
}: TextFieldProps<Values> & { currency?: string | null }): ReactElement {
  const { baseCurrency } = useSessionState();
  const { getCurrencySymbol } = useCurrencyNames();
  return <NumberField {...props} unit={getCurrencySymbol(currency ?? baseCurrency.id)} />;
}

/** Renders nothing in a shop with one currency. */
export function CurrencyField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement | null {
  const { currencies } = useSessionState();
  const { getCurrencyName } = useCurrencyNames();
  const options = currencies
    .filter(({ isDeleted }) => !isDeleted)
    .map(({ id }) => ({ value: id, label: getCurrencyName(id) }));
  return options.length > 1 ? <ChipField {...props} options={options} /> : null;
}
