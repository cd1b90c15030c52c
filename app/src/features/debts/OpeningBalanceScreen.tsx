import { moneyDirectionSchema } from '@retail/core/domain/debts';
import { postOpeningBalance } from '@retail/core/services/debts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, CurrencyField } from '../../components/form/AmountField';
import { ChipField } from '../../components/form/ChoiceFields';
import { CollapsibleFields } from '../../components/form/CollapsibleFields';
import { suggestCurrency } from '../../components/form/suggestCurrency';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { DocumentRateFields } from '../currencies';
import { usePostingForm } from '../documents';
import { PartyField } from '../partyPicker';
import { useOpeningDefaults } from './useOpeningDefaults';

export function OpeningBalanceScreen({ route }: ScreenProps<'PartyOpeningBalance'>): ReactElement {
  const { t } = useTranslation(['debts', 'common']);
  const { form, control, saveButton } = usePostingForm(postOpeningBalance, {
    ...useOpeningDefaults(route.params.currency),
    ...route.params,
  });
  const currency = useWatch({ control, name: 'currency' });
  return (
    <Screen title={t('opening.title')} footer={saveButton}>
      <Text variant="label" color="secondaryText">
        {t('opening.hint')}
      </Text>
      <PartyField
        control={control}
        name="partyId"
        onSelect={(party) => party && suggestCurrency(form, party.currency)}
        label={t('opening.party')}
      />
      <ChipField
        control={control}
        name="direction"
        label={t('opening.side')}
        options={moneyDirectionSchema.options.map((value) => ({ value, label: t(`opening.sides.${value}`) }))}
      />
      <AmountField control={control} name="amount" label={t('common:amount')} currency={currency} />
      <CurrencyField control={control} name="currency" label={t('common:currency')} />
      <DateField
        control={control}
        name="originalDate"
        label={t('opening.originalDate')}
        hint={t('opening.originalDateHint')}
      />
      <CollapsibleFields isInitiallyExpanded={!!route.params.businessDate}>
        <DateField
          control={control}
          name="businessDate"
          label={t('opening.businessDate')}
          hint={t('opening.businessDateHint')}
        />
        <DocumentRateFields form={form} />
        <TextField control={control} name="note" label={t('common:note')} />
      </CollapsibleFields>
    </Screen>
  );
}
