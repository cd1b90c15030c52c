import { OWNER_BOX_ID } from '@retail/core/domain';
import type { CurrencyAmount } from '@retail/core/domain/accounts';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../../hooks/format/useFormat';
import { useAmountInput } from '../../../hooks/useAmountInput';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { MoneyDocumentScreen } from '../../documents';

/** A side without `account` is the owner box. */
type TransferSide = CurrencyAmount & { account?: { id: string } };

function useTransferReissue({
  businessDate,
  note,
}: {
  businessDate: string;
  note: string;
}): (source: TransferSide, destination: TransferSide) => void {
  const navigation = useAppNavigation();
  const toAmountInput = useAmountInput();
  return (source, destination) =>
    navigation.replace('MoneyTransfer', {
      ...toAmountInput(source),
      sourceAccountId: source.account?.id ?? OWNER_BOX_ID,
      destinationAccountId: destination.account?.id ?? OWNER_BOX_ID,
      receivedCurrency: destination.currency,
      receivedAmount: source.currency === destination.currency ? '' : toAmountInput(destination).amount,
      businessDate,
      note,
    });
}

export function MoneyTransferView(props: StoredDocument<'moneyTransfer'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { formatMoney, getAccountName } = useFormat();
  const reissueTransfer = useTransferReissue(props.document);
  const { source, destination, note, baseCurrency } = props.document;
  return (
    <MoneyDocumentScreen
      {...props}
      label={t('common:amount')}
      money={source}
      note={note}
      onReissue={() => reissueTransfer(source, destination)}
    >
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
  const reissueTransfer = useTransferReissue(props.document);
  const { type, movement, marketValue, note, baseCurrency } = props.document;
  const ownerBoxSide = { currency: movement.currency, amount: movement.amount };
  const isDrawing = type === 'drawing';
  const accountName = getAccountName(movement.account);
  const ownerBoxName = t(usePermission('ownerBox.access') ? 'common:accountNames.ownerBox' : 'transfer.owner');
  return (
    <MoneyDocumentScreen
      {...props}
      label={t('common:amount')}
      money={movement}
      note={note}
      reissuePermission="ownerBox.access"
      onReissue={() => (isDrawing ? reissueTransfer(movement, ownerBoxSide) : reissueTransfer(ownerBoxSide, movement))}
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
  const { formatMoney } = useFormat();
  const toAmountInput = useAmountInput();
  const reissueTransfer = useTransferReissue(props.document);
  const { kind, movements, businessDate, note } = props.document;
  const [movement, proceeds] = movements;

  function reissueEntry(): void {
    if (kind === 'exchange') reissueTransfer(movement, proceeds ?? movement);
    else if (kind === 'count') navigation.replace('OwnerBoxEntry', { kind, currency: movement.currency, note });
    else navigation.replace('OwnerBoxEntry', { kind, ...toAmountInput(movement), businessDate, note });
  }

  return (
    <MoneyDocumentScreen
      {...props}
      label={t(kind === 'count' ? 'ownerBox.countDifference' : `ownerBox.kinds.${kind}`)}
      money={movement}
      showsSign={kind === 'count'}
      note={note}
      additionalContent={<Banner message={t('ownerBox.notice')} />}
      onReissue={reissueEntry}
    >
      {proceeds && (
        <ListRow title={t('transfer.receivedAmount')} value={formatMoney(proceeds.amount, proceeds.currency)} />
      )}
    </MoneyDocumentScreen>
  );
}
