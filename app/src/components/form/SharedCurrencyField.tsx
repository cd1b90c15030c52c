import { toMajorUnits } from '@retail/core/domain';
import { previewExchange } from '@retail/core/domain/accounts';
import { useState, type ReactElement } from 'react';
import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';
import { useFormat } from '../../hooks/format/useFormat';
import { ChipGroup } from '../Chip';
import { ConversionSheet } from '../ConversionSheet';
import { useCurrencyOptions } from '../useOptions';
import { FieldFrame } from './FieldFrame';
import { useFormField, type FieldProps } from './fieldRegistry';

interface SharedCurrencyFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'control'> {
  form: UseFormReturn<Values>;
  /** The fields that are in this currency. */
  listAmountNames: (values: Values) => FieldPath<Values>[];
}

/**
 * The currency of amounts that are elsewhere in the form. If any is entered, a change asks whether to convert them.
 * Renders nothing in a shop with one currency.
 */
export function SharedCurrencyField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  listAmountNames,
}: SharedCurrencyFieldProps<Values>): ReactElement | null {
  const { getCurrency, getCurrencyName } = useFormat();
  const options = useCurrencyOptions();
  const { value, setValue, error } = useFormField({ control: form.control, name });
  const [requestedCurrency, setRequestedCurrency] = useState<string | null>(null);
  const currency = getCurrency(typeof value === 'string' && value !== '' ? value : undefined);
  const listEnteredNames = (): FieldPath<Values>[] =>
    listAmountNames(form.getValues()).filter((amountName) => form.getValues(amountName));

  function convertAmounts(targetCode: string): void {
    const target = getCurrency(targetCode);
    for (const amountName of listEnteredNames()) {
      const amount = previewExchange(form.getValues(amountName), currency, target);
      if (amount === null) continue;
      form.setValue(amountName, toMajorUnits(amount, target) as FieldPathValue<Values, FieldPath<Values>>);
    }
  }

  function selectCurrency(code: string): void {
    if (code !== currency.id && listEnteredNames().length > 0) setRequestedCurrency(code);
    else setValue(code);
  }

  if (options.length < 2) return null;
  return (
    <>
      <FieldFrame label={label} hint={hint} error={error}>
        <ChipGroup options={options} value={currency.id} onChange={selectCurrency} />
      </FieldFrame>
      {requestedCurrency && (
        <ConversionSheet
          currencyName={getCurrencyName(requestedCurrency)}
          onDismiss={() => setRequestedCurrency(null)}
          onAnswer={(convertsAmounts) => {
            if (convertsAmounts) convertAmounts(requestedCurrency);
            setValue(requestedCurrency);
            setRequestedCurrency(null);
          }}
        />
      )}
    </>
  );
}
