import { toAccountOpeningInput, toCashReconciliationInput } from '@retail/core/services/accounts';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../../hooks/format/useFormat';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { MoneyDocumentScreen } from '../../documents';
import { CashDifferenceRow } from '../../shifts';

export function AccountOpeningView(props: StoredDocument<'accountOpening'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useAppNavigation();
  const { getAccountName, getCurrency } = useFormat();
  const { movement } = props.document;
  const values = toAccountOpeningInput(props.document, getCurrency);
  return (
    <MoneyDocumentScreen
      {...props}
      label={t('common:amount')}
      money={movement}
      showsSign
      onCorrect={(corrects) => navigation.push('AccountOpening', { ...values, corrects })}
    >
      <ListRow title={t('account')} value={getAccountName(movement.account)} />
    </MoneyDocumentScreen>
  );
}

export function CashReconciliationView(props: StoredDocument<'cashReconciliation'>): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { formatAmount, getAccountName, getCurrency } = useFormat();
  const { movement, expected, counted, note } = props.document;
  const { account, currency } = movement;
  const money = { currency, amount: counted };
  const values = toCashReconciliationInput(props.document, getCurrency);
  return (
    <MoneyDocumentScreen
      {...props}
      label={t('count.counted')}
      money={money}
      note={note}
      onCorrect={(corrects) =>
        navigation.push('CashReconciliation', { ...values, originalExpected: expected, corrects })
      }
    >
      <ListRow title={t('account')} value={getAccountName(account)} />
      <ListRow title={t('count.expected')} value={formatAmount(expected, currency)} />
      <CashDifferenceRow difference={movement.amount} currency={currency} />
    </MoneyDocumentScreen>
  );
}
