import type { DocumentLink, DocumentStatus } from '@retail/core/domain';
import type { ChequeEvent } from '@retail/core/domain/cheques';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';
import { usePermission } from '../../hooks/useSession';
import { AllocationList, ExchangeDifferenceRow, PartyAmountCard } from '../debts';
import { DocumentScreen } from '../documents';
import { ChequeEventSheet } from './ChequeEventSheet';
import { ChequeLink } from './ChequeLink';

export function ChequeEventView({ document, status }: { document: ChequeEvent; status: DocumentStatus }): ReactElement {
  const { t } = useTranslation(['cheques', 'accounts']);
  const [corrects, setCorrects] = useState<DocumentLink | null>(null);
  const { getAccountName } = useFormat();
  const canPost = usePermission('cheques.manage');
  const { cheque, businessDate, note } = document;
  const account = document.type === 'chequeBounce' ? undefined : document.account;
  const endorsement = document.type === 'chequeBounce' ? document.endorsement : undefined;
  return (
    <DocumentScreen document={document} status={status} onCorrect={canPost ? setCorrects : undefined}>
      <PartyAmountCard value={cheque} label={t(`kinds.${cheque.direction}`)} note={note}>
        <ExchangeDifferenceRow document={document} />
      </PartyAmountCard>
      {account && (
        <CardList>
          <ListRow title={t('accounts:account')} value={getAccountName(account)} />
        </CardList>
      )}
      <ChequeLink chequeId={cheque.id} />
      {document.type === 'chequeBounce' && <AllocationList title={t('reopenedDebts')} {...document.settlement} />}
      {endorsement && (
        <AllocationList
          title={t('endorsement.reopenedDebts', { name: endorsement.party.name })}
          {...endorsement.settlement}
        />
      )}
      {corrects && (
        <ChequeEventSheet
          type={document.type}
          isEndorsed={!!endorsement}
          cheque={cheque}
          initialValues={{ accountId: account?.id, businessDate, note }}
          corrects={corrects}
          onDismiss={() => setCorrects(null)}
        />
      )}
    </DocumentScreen>
  );
}
