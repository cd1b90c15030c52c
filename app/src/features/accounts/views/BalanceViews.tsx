import { isolateLeftToRight } from '@retail/common/text';
import { copyReconciliationToDraft } from '@retail/core/services/accounts';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useCommand } from '../../../hooks/useCommand';
import { useFormat } from '../../../i18n/useFormat';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { DocumentLines } from '../../documents/DocumentLines';
import { DifferenceRow } from '../../shifts/DifferenceRow';
import { MoneyDocumentScreen } from './MoneyDocumentScreen';
import { useAmountInput } from './useAmountInput';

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
      <DifferenceRow difference={movement.amount} currency={currency} />
    </MoneyDocumentScreen>
  );
}

export function BankReconciliationView(props: StoredDocument<'bankReconciliation'>): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'reconciliation' });
  const navigation = useAppNavigation();
  const { formatAmount, formatDate } = useFormat();
  const draftCopy = useCommand(copyReconciliationToDraft, {
    // The void sheet can still be mounted here, and would ask before `replace` removed this screen.
    onSuccess: (book) => navigation.push('BankReconciliation', book),
  });
  const { id, account, currency, statementDate, statementBalance, openingBalance, entries, adjustmentId } =
    props.document;

  const entryList = entries.length > 0 && (
    <Section title={t('clearedEntries')}>
      <DocumentLines
        lines={entries}
        renderLine={({ documentId, number, businessDate, amount }) => (
          <ListRow
            title={isolateLeftToRight(number ?? '')}
            boldTitle
            subtitle={formatDate(businessDate)}
            value={formatAmount(amount, currency)}
            showsChevron
            onPress={() => navigation.push('DocumentDetail', { documentId })}
          >
            {documentId === adjustmentId && <Badge tone="warning" label={t('adjustment')} />}
          </ListRow>
        )}
      />
    </Section>
  );

  return (
    <MoneyDocumentScreen
      {...props}
      label={t('statementBalance')}
      money={{ currency, amount: statementBalance }}
      showsSign
      note={account.name}
      appendix={entryList}
      onReissue={() => draftCopy.runCommand(id)}
    >
      <ListRow title={t('statementDate')} value={formatDate(statementDate)} />
      <ListRow title={t('openingBalance')} value={formatAmount(openingBalance, currency)} />
    </MoneyDocumentScreen>
  );
}
