import { postAccountOpening } from '@retail/core/services/accounts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, CurrencyField } from '../../../components/form/AmountField';
import { BusinessDateField } from '../../../components/form/BusinessDateField';
import { SwitchField } from '../../../components/form/ChoiceFields';
import { MoneyAccountField } from '../../../components/form/MoneyAccountField';
import { Screen } from '../../../components/Screen';
import { useSessionState } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { usePostingForm } from '../../documents';

export function AccountOpeningScreen({ route }: ScreenProps<'AccountOpening'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { device } = useSessionState();
  const { form, control, saveButton } = usePostingForm(postAccountOpening, { amount: '', ...route.params });
  const [accountId, currency] = useWatch({ control, name: ['accountId', 'currency'] });
  return (
    <Screen title={t('opening.title')} footer={saveButton}>
      <MoneyAccountField
        control={control}
        name="accountId"
        label={t('account')}
        onSelect={() => form.setValue('isOverdrawn', false)}
      />
      <CurrencyField control={control} name="currency" label={t('common:currency')} />
      <AmountField
        control={control}
        name="amount"
        label={t('common:amount')}
        hint={t('opening.hint')}
        currency={currency}
        autoFocus
      />
      <BusinessDateField control={control} />
      {accountId !== device.cashRegisterId && (
        <SwitchField control={control} name="isOverdrawn" label={t('bank.overdrawn')} />
      )}
    </Screen>
  );
}
