import type { DocumentLink } from '@retail/core/domain';
import { toMoneyTransferInput, toOwnerBoxEntryInput } from '@retail/core/services/accounts';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../../hooks/format/useFormat';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { MoneyDocumentScreen } from '../../documents';

function useTransferCorrection(transfer: Parameters<typeof toMoneyTransferInput>[0]): (corrects: DocumentLink) => void {
  const navigation = useAppNavigation();
  const { getCurrency } = useFormat();
  return (corrects) => navigation.push('MoneyTransfer', { ...toMoneyTransferInput(transfer, getCurrency), corrects });
}

export function MoneyTransferView(props: StoredDocument<'moneyTransfer'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { formatMoney, getAccountName } = useFormat();
  const correctTransfer = useTransferCorrection(props.document);
  const { source, destination, note, baseCurrency } = props.document;
  return (
    <MoneyDocumentScreen {...props} label={t('common:amount')} money={source} note={note} onCorrect={correctTransfer}>
      <ListRow title={t('transfer.source')} value={getAccountName(source.account)} />
      <ListRow title={t('transfer.destination')} value={getAccountName(destination.account)} />
      {destination.currency !== source.currency && (
        <ListRow title={t('transfer.receivedAmount')} value={formatMoney(destination.amount, destination.currency)} />
      )}
      {source.currency !== baseCurrency && (
        <ListRow title={t('baseValue')} value={formatMoney(Math.abs(source.baseAmount))} />
      )}
    </MoneyDocumentScreen>
  );
}

export function OwnerTransferView(props: StoredDocument<'drawing'> | StoredDocument<'capitalDeposit'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { formatMoney, getAccountName } = useFormat();
  const correctTransfer = useTransferCorrection(props.document);
  const { type, movement, marketValue, note, baseCurrency } = props.document;
  const isDrawing = type === 'drawing';
  const accountName = getAccountName(movement.account);
  const ownerBoxName = t(usePermission('ownerBox.access') ? 'common:accountNames.ownerBox' : 'transfer.owner');
  return (
    <MoneyDocumentScreen
      {...props}
      label={t('common:amount')}
      money={movement}
      note={note}
      postingPermission="ownerBox.access"
      onCorrect={correctTransfer}
    >
      <ListRow title={t('transfer.source')} value={isDrawing ? accountName : ownerBoxName} />
      <ListRow title={t('transfer.destination')} value={isDrawing ? ownerBoxName : accountName} />
      {movement.currency !== baseCurrency && (
        <ListRow title={t('baseValue')} value={formatMoney(Math.abs(marketValue))} />
      )}
    </MoneyDocumentScreen>
  );
}

export function OwnerBoxEntryView(props: StoredDocument<'ownerBoxEntry'>): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { formatMoney, getCurrency } = useFormat();
  const correctTransfer = useTransferCorrection(props.document);
  const { kind, movements, note } = props.document;
  const [movement, proceeds] = movements;
  const values = toOwnerBoxEntryInput(props.document, getCurrency);

  function correctEntry(corrects: DocumentLink): void {
    if (values) navigation.push('OwnerBoxEntry', { ...values, corrects });
    else correctTransfer(corrects);
  }

  return (
    <MoneyDocumentScreen
      {...props}
      label={t(kind === 'count' ? 'ownerBox.countDifference' : `ownerBox.kinds.${kind}`)}
      money={movement}
      showsSign={kind === 'count'}
      note={note}
      additionalContent={<Banner message={t('ownerBox.notice')} />}
      onCorrect={kind === 'count' ? undefined : correctEntry}
    >
      {proceeds && (
        <ListRow title={t('transfer.receivedAmount')} value={formatMoney(proceeds.amount, proceeds.currency)} />
      )}
    </MoneyDocumentScreen>
  );
}
