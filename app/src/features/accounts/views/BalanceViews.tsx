import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../../hooks/format/useFormat';
import { useAmountInput } from '../../../hooks/useAmountInput';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { MoneyDocumentScreen } from '../../documents';
import { CashDifferenceRow } from '../../shifts';

export function AccountOpeningView(props: StoredDocument<'accountOpening'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useAppNavigation();
  const { getAccountName } = useFormat();
  const toAmountInput = useAmountInput();
  const { movement, businessDate } = props.document;
  const values = {
    ...toAmountInput(movement),
    accountId: movement.account.id,
    isOverdrawn: movement.amount < 0,
    businessDate,
  };
  return (
    <MoneyDocumentScreen
      {...props}
      label={t('common:amount')}
      money={movement}
      showsSign
      onReissue={() => navigation.replace('AccountOpening', values)}
    >
      <ListRow title={t('account')} value={getAccountName(movement.account)} />
    </MoneyDocumentScreen>
  );
}

export function CashReconciliationView(props: StoredDocument<'cashReconciliation'>): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { formatAmount, getAccountName } = useFormat();
  const toAmountInput = useAmountInput();
  const { movement, expected, counted, note } = props.document;
  const { account, currency } = movement;
  const money = { currency, amount: counted };
  const values = { accountId: account.id, currency, counted: toAmountInput(money).amount, note };
  return (
    <MoneyDocumentScreen
      {...props}
      label={t('count.counted')}
      money={money}
      note={note}
      onReissue={() => navigation.replace('CashReconciliation', values)}
    >
      <ListRow title={t('account')} value={getAccountName(account)} />
      <ListRow title={t('count.expected')} value={formatAmount(expected, currency)} />
      <CashDifferenceRow difference={movement.amount} currency={currency} />
    </MoneyDocumentScreen>
  );
}
