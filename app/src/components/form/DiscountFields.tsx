import type { Discount } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from '../TextInput';
import { AmountField } from './AmountField';
import { ChipField } from './ChoiceFields';
import { FieldRow } from './FieldRow';
import { NumberField } from './TextField';

export const BLANK_DISCOUNT: Discount = { kind: 'amount', value: '' };

/** The `discount` of a form: its value, and whether that is an amount of `currency` or a percentage. */
export function DiscountFields<Values extends { discount: Pick<Discount, 'kind'> }>({
  control,
  currency,
  ...inputProps
}: { control: Control<Values>; currency: string } & Pick<
  TextInputProps,
  'autoFocus' | 'returnKeyType' | 'onSubmitEditing'
>): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const kindName = 'discount.kind' as FieldPath<Values>;
  const isPercent = useWatch({ control, name: kindName }) === 'percent';
  const valueProps = {
    control,
    name: 'discount.value' as FieldPath<Values>,
    label: t('common:discount'),
    ...inputProps,
  };
  return (
    <FieldRow>
      {isPercent ? <NumberField {...valueProps} unit="%" /> : <AmountField {...valueProps} currency={currency} />}
      <ChipField
        control={control}
        name={kindName}
        label={t('discount.kind')}
        options={[
          { value: 'amount', label: t('discount.amount') },
          { value: 'percent', label: '%' },
        ]}
      />
    </FieldRow>
  );
}
