import { postOwnerBoxEntry } from '@retail/core/services/accounts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { AmountField, CurrencyField } from '../../../components/form/AmountField';
import { BusinessDateField } from '../../../components/form/BusinessDateField';
import { TextField } from '../../../components/form/TextField';
import { Screen } from '../../../components/Screen';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { usePostingForm } from '../../documents';
import { PrivateSpendingNotice } from './PrivateSpendingNotice';

export function OwnerBoxEntryScreen({ route }: ScreenProps<'OwnerBoxEntry'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { kind } = route.params;
  const { control, saveButton } = usePostingForm(postOwnerBoxEntry, { amount: '', ...route.params });
  const [amount, currency] = useWatch({ control, name: ['amount', 'currency'] });
  return (
    <Screen title={t(`ownerBox.kinds.${kind}`)} footer={saveButton}>
      {kind === 'spending' ? (
        <PrivateSpendingNotice amount={amount} currency={currency} />
      ) : (
        <Banner message={t('ownerBox.notice')} />
      )}
      <AmountField
        control={control}
        name="amount"
        label={t(kind === 'count' ? 'count.counted' : 'common:amount')}
        currency={currency}
      />
      <CurrencyField control={control} name="currency" label={t('common:currency')} />
      <TextField control={control} name="note" label={t('common:note')} />
      {kind !== 'count' && <BusinessDateField control={control} />}
    </Screen>
  );
}
