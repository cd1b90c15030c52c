import { previewExchange } from '@retail/core/domain/accounts';
import { postCurrencyOffset } from '@retail/core/services/debts';
import { getParty } from '@retail/core/services/parties';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { AmountField } from '../../components/form/AmountField';
import { BusinessDateField } from '../../components/form/BusinessDateField';
import { CollapsibleFields } from '../../components/form/CollapsibleFields';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { usePostingForm } from '../documents';
import { useBalanceFormat } from './useBalanceFormat';

function BalanceList({ partyId }: { partyId: string }): ReactElement | null {
  const { getCurrencyName } = useFormat();
  const formatBalance = useBalanceFormat();
  const { data } = useServiceQuery(getParty, partyId);
  if (!data) return null;
  return (
    <CardList>
      <ListRow title={data.party.name} boldTitle />
      {data.balances.map(({ currency, amount }) => (
        <ListRow key={currency} title={getCurrencyName(currency)} value={formatBalance(amount, currency)} />
      ))}
    </CardList>
  );
}

export function CurrencyOffsetScreen({ route: { params: values } }: ScreenProps<'CurrencyOffset'>): ReactElement {
  const { t } = useTranslation(['debts', 'accounts', 'common']);
  const { formatMoney, getCurrency } = useFormat();
  const { control, saveButton } = usePostingForm(postCurrencyOffset, values);
  const { partyId, debtCurrency, creditCurrency } = values;
  const debtAmount = useWatch({ control, name: 'debtAmount' });
  const debtValue = previewExchange(debtAmount, getCurrency(debtCurrency), getCurrency(creditCurrency));
  return (
    <Screen title={t('currencyOffset.title')} footer={saveButton}>
      <BalanceList partyId={partyId} />
      <Text variant="label" color="secondaryText">
        {t('currencyOffset.hint')}
      </Text>
      <AmountField control={control} name="debtAmount" label={t('currencyOffset.sides.debt')} currency={debtCurrency} />
      <AmountField
        control={control}
        name="creditAmount"
        label={t('currencyOffset.sides.credit')}
        hint={
          debtValue === null
            ? undefined
            : t('accounts:transfer.atCurrentRate', { amount: formatMoney(debtValue, creditCurrency) })
        }
        currency={creditCurrency}
      />
      <CollapsibleFields isInitiallyExpanded={!!values.businessDate}>
        <BusinessDateField control={control} />
        <TextField control={control} name="note" label={t('common:note')} />
      </CollapsibleFields>
    </Screen>
  );
}
