import { postOpeningVat } from '@retail/core/services/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/form/AmountField';
import { BusinessDateField } from '../../../components/form/BusinessDateField';
import { ChipField } from '../../../components/form/ChoiceFields';
import { Screen } from '../../../components/Screen';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { usePostingForm } from '../../documents';

export function OpeningVatScreen({ route }: ScreenProps<'OpeningVat'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { control, saveButton } = usePostingForm(postOpeningVat, { direction: 'payable', amount: '', ...route.params });
  const options = (['payable', 'reclaimable'] as const).map((value) => ({
    value,
    label: t(`vat.directions.${value}`),
  }));
  return (
    <Screen title={t('vat.opening')} footer={saveButton}>
      <ChipField control={control} name="direction" label={t('vat.direction')} options={options} />
      <AmountField control={control} name="amount" label={t('common:amount')} hint={t('vat.openingHint')} />
      <BusinessDateField control={control} />
    </Screen>
  );
}
