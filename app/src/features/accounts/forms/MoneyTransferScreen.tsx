import { moneyAccountTypeSchema, OWNER_BOX_ID, type MoneyAccount } from '@retail/core/domain';
import { previewExchange } from '@retail/core/domain/accounts';
import { postMoneyTransfer, type MoneyTransferInput } from '@retail/core/services/accounts';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { AmountField, CurrencyField } from '../../../components/form/AmountField';
import { BusinessDateField } from '../../../components/form/BusinessDateField';
import { CollapsibleFields } from '../../../components/form/CollapsibleFields';
import { MoneyAccountField } from '../../../components/form/MoneyAccountField';
import { suggestCurrency } from '../../../components/form/suggestCurrency';
import { TextField } from '../../../components/form/TextField';
import { Screen } from '../../../components/Screen';
import { useFormat } from '../../../hooks/format/useFormat';
import { useSessionState } from '../../../hooks/useSession';
import { useValueChange } from '../../../hooks/useValueChange';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { usePostingForm } from '../../documents';
import { useAccountBalance } from './useAccountBalance';

function TransferAccountField({
  control,
  side,
  onSelect,
}: {
  control: Control<MoneyTransferInput>;
  side: 'source' | 'destination';
  onSelect: (account: MoneyAccount) => void;
}): ReactElement {
  const { t } = useTranslation('accounts');
  const { formatMoney } = useFormat();
  const [accountId, sentCurrency, receivedCurrency] = useWatch({
    control,
    name: [`${side}AccountId`, 'currency', 'receivedCurrency'],
  });
  const currency = side === 'source' ? sentCurrency : (receivedCurrency ?? sentCurrency);
  const balance = useAccountBalance(accountId, currency);
  return (
    <MoneyAccountField
      control={control}
      name={`${side}AccountId`}
      label={t(`transfer.${side}`)}
      hint={balance === undefined ? undefined : t('balanceAmount', { amount: formatMoney(balance, currency) })}
      types={moneyAccountTypeSchema.options}
      includesOtherDevices
      onSelect={onSelect}
    />
  );
}

function ExchangeFields({ control }: { control: Control<MoneyTransferInput> }): ReactElement | null {
  const { t } = useTranslation('accounts', { keyPrefix: 'transfer' });
  const { formatMoney, getCurrency } = useFormat();
  const [amount, currency, receivedCurrency] = useWatch({ control, name: ['amount', 'currency', 'receivedCurrency'] });
  const targetCurrency = receivedCurrency ?? currency;
  const proceeds = previewExchange(amount, getCurrency(currency), getCurrency(targetCurrency));
  return (
    <>
      <CurrencyField control={control} name="receivedCurrency" label={t('receivedCurrency')} />
      {targetCurrency !== currency && (
        <AmountField
          control={control}
          name="receivedAmount"
          label={t('receivedAmount')}
          hint={proceeds === null ? undefined : t('atCurrentRate', { amount: formatMoney(proceeds, targetCurrency) })}
          currency={targetCurrency}
        />
      )}
    </>
  );
}

export function MoneyTransferScreen({ route }: ScreenProps<'MoneyTransfer'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { device, baseCurrency, moneyAccounts } = useSessionState();
  const initialCurrency = route.params?.currency ?? baseCurrency.id;
  const { form, control, saveButton } = usePostingForm(postMoneyTransfer, {
    sourceAccountId: device.cashRegisterId,
    destinationAccountId: '',
    amount: '',
    currency: initialCurrency,
    receivedCurrency: initialCurrency,
    ...route.params,
  });
  const [sourceId, destinationId, currency] = useWatch({
    control,
    name: ['sourceAccountId', 'destinationAccountId', 'currency'],
  });
  const isFromBank = moneyAccounts.some(({ id, type }) => id === sourceId && type === 'bank');
  const isFromOwnerBox = sourceId === OWNER_BOX_ID;
  const isToOwnerBox = destinationId === OWNER_BOX_ID;

  // `receivedCurrency` follows `currency`, because a difference between them makes the transfer an exchange.
  useValueChange(
    form,
    (values) => values.currency,
    (values) => form.setValue('receivedCurrency', values.currency),
  );
  useValueChange(
    form,
    (values) => values.receivedCurrency,
    () => form.setValue('receivedAmount', ''),
  );

  function selectSource({ type, defaultCurrency }: MoneyAccount): void {
    if (type === 'bank') suggestCurrency(form, defaultCurrency);
  }

  /** An amount that is already entered in another currency is exchanged into the bank account's. */
  function selectDestination({ type, defaultCurrency }: MoneyAccount): void {
    if (type !== 'bank') return;
    if (!isFromBank) suggestCurrency(form, defaultCurrency);
    if (!isFromOwnerBox) form.setValue('receivedCurrency', defaultCurrency);
  }

  return (
    <Screen title={t('transfer.title')} footer={saveButton}>
      <TransferAccountField control={control} side="source" onSelect={selectSource} />
      <TransferAccountField control={control} side="destination" onSelect={selectDestination} />
      {destinationId !== '' && isFromOwnerBox !== isToOwnerBox && (
        <Banner message={t(isToOwnerBox ? 'transfer.drawingNotice' : 'transfer.capitalNotice')} />
      )}
      <CurrencyField control={control} name="currency" label={t('common:currency')} />
      <AmountField control={control} name="amount" label={t('common:amount')} currency={currency} />
      <ExchangeFields control={control} />
      <CollapsibleFields isInitiallyExpanded={!!route.params?.businessDate}>
        <BusinessDateField control={control} />
        <TextField control={control} name="note" label={t('common:note')} />
      </CollapsibleFields>
    </Screen>
  );
}
