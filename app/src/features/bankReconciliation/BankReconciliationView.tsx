import { isolateLeftToRight } from '@retail/common/text';
import { copyReconciliationToDraft } from '@retail/core/services/accounts';
import type { StoredDocument } from '@retail/core/services/framework';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { DocumentLines } from '../../components/DocumentLines';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/format/useFormat';
import { useCommand } from '../../hooks/useCommand';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { MoneyDocumentScreen } from '../documents';

export function BankReconciliationView(props: StoredDocument<'bankReconciliation'>): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'reconciliation' });
  const navigation = useAppNavigation();
  const { formatAmount, formatDate } = useFormat();
  const copyToDraftCommand = useCommand(copyReconciliationToDraft, {
    onSuccess: ({ accountId, currency }) =>
      navigation.push('BankReconciliation', { accountId, currency, corrects: pick(props.document, ['id', 'number']) }),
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
      additionalContent={entryList}
      onCorrect={() => copyToDraftCommand.runCommand(id)}
    >
      <ListRow title={t('statementDate')} value={formatDate(statementDate)} />
      <ListRow title={t('openingBalance')} value={formatAmount(openingBalance, currency)} />
    </MoneyDocumentScreen>
  );
}
