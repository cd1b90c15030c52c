import { previewCashDifference } from '@retail/core/domain';
import { postCashReconciliation } from '@retail/core/services/accounts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { AmountField, CurrencyField } from '../../../components/form/AmountField';
import { TextField } from '../../../components/form/TextField';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { useFormat } from '../../../hooks/format/useFormat';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { usePostingForm } from '../../documents';
import { CashDifferenceRow } from '../../shifts';
import { useAccountBalance } from './useAccountBalance';

export function CashReconciliationScreen({ route }: ScreenProps<'CashReconciliation'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { formatAmount, getCurrency } = useFormat();
  const { control, saveButton } = usePostingForm(postCashReconciliation, { counted: '', ...route.params });
  const [accountId, currency, counted] = useWatch({ control, name: ['accountId', 'currency', 'counted'] });
  const balance = useAccountBalance(accountId, currency);
  const { corrects, originalExpected } = route.params;
  const expected = originalExpected ?? balance;
  const difference = previewCashDifference(counted, expected ?? 0, getCurrency(currency));
  return (
    <Screen title={t('count.title')} footer={saveButton}>
      {!corrects && <CurrencyField control={control} name="currency" label={t('common:currency')} />}
      <AmountField
        control={control}
        name="counted"
        label={t('count.counted')}
        hint={t('count.hint')}
        currency={currency}
        autoFocus
      />
      {expected !== undefined && (
        <CardList>
          <ListRow title={t('count.expected')} value={formatAmount(expected, currency)} />
          {difference !== null && <CashDifferenceRow difference={difference} currency={currency} />}
        </CardList>
      )}
      <TextField control={control} name="note" label={t('common:note')} />
    </Screen>
  );
}
