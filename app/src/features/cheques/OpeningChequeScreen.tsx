import { moneyDirectionSchema } from '@retail/core/domain/debts';
import { postOpeningCheque } from '@retail/core/services/cheques';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, CurrencyField } from '../../components/form/AmountField';
import { BusinessDateField } from '../../components/form/BusinessDateField';
import { ChipField } from '../../components/form/ChoiceFields';
import { CollapsibleFields } from '../../components/form/CollapsibleFields';
import { suggestCurrency } from '../../components/form/suggestCurrency';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOnlyBankAccountId } from '../../hooks/useBankAccounts';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { DocumentRateFields } from '../currencies';
import { useOpeningDefaults } from '../debts';
import { usePostingForm } from '../documents';
import { PartyField } from '../partyPicker';
import { ChequeFields } from './ChequeFields';

export function OpeningChequeScreen({ route }: ScreenProps<'OpeningCheque'>): ReactElement {
  const { t } = useTranslation(['cheques', 'debts', 'common']);
  const { form, control, saveButton } = usePostingForm(postOpeningCheque, {
    ...useOpeningDefaults(),
    accountId: useOnlyBankAccountId(),
    ...route.params,
  });
  const [direction, currency] = useWatch({ control, name: ['direction', 'currency'] });
  return (
    <Screen title={t('opening.title')} footer={saveButton}>
      <Text variant="label" color="secondaryText">
        {t('opening.hint')}
      </Text>
      <ChipField
        control={control}
        name="direction"
        label={t('direction')}
        options={moneyDirectionSchema.options.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <PartyField
        control={control}
        name="partyId"
        onSelect={(party) => party && suggestCurrency(form, party.currency)}
        label={t(`debts:voucher.party.${direction}`)}
      />
      <AmountField control={control} name="amount" label={t('common:amount')} currency={currency} />
      <CurrencyField control={control} name="currency" label={t('common:currency')} />
      <ChequeFields control={control} direction={direction} />
      <CollapsibleFields isInitiallyExpanded={!!route.params.businessDate}>
        <BusinessDateField control={control} label={t('debts:opening.businessDate')} />
        <DocumentRateFields form={form} />
      </CollapsibleFields>
    </Screen>
  );
}
