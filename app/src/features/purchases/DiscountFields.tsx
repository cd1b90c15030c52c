import type { Discount } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/form/AmountField';
import { ChipField } from '../../components/form/ChoiceFields';
import { FieldRow } from '../../components/form/FieldRow';
import { NumberField } from '../../components/form/TextField';

/** The `discount` of a line or of the invoice. */
export function DiscountFields<Values extends { discount: Discount }>({
  control,
  currency,
}: {
  control: Control<Values>;
  currency: string;
}): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const kindField = { control, name: 'discount.kind' as FieldPath<Values> };
  const valueField = { control, name: 'discount.value' as FieldPath<Values>, label: t('common:discount') };
  const isPercentage = useWatch(kindField) === 'percent';
  return (
    <FieldRow>
      {isPercentage ? <NumberField {...valueField} unit="%" /> : <AmountField {...valueField} currency={currency} />}
      <ChipField
        {...kindField}
        label={t('discount.kind')}
        options={(['amount', 'percent'] as const).map((value) => ({ value, label: t(`discount.${value}`) }))}
      />
    </FieldRow>
  );
}
