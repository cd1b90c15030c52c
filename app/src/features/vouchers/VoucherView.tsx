import type { DocumentStatus } from '@retail/core/domain';
import { VOUCHER_DIRECTIONS, type Voucher } from '@retail/core/domain/debts';
import { VOUCHER_PERMISSIONS } from '@retail/core/services/debts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { ChequeLink } from '../cheques';
import { AllocationList, ExchangeDifferenceRow, PartyAmountCard } from '../debts';
import { DocumentScreen } from '../documents';
import { PrintActions } from '../printing';
import { SettlementAmounts } from './SettlementAmounts';

export function VoucherView({
  document: voucher,
  status,
}: {
  document: Voucher;
  status: DocumentStatus;
}): ReactElement {
  const { t } = useTranslation('debts', { keyPrefix: 'voucher' });
  const navigation = useAppNavigation();
  const { getAccountName } = useFormat();
  const { id, tender, settlement } = voucher;
  const direction = VOUCHER_DIRECTIONS[voucher.type];
  const canPost = usePermission(VOUCHER_PERMISSIONS[direction]);
  return (
    <DocumentScreen
      document={voucher}
      status={status}
      actions={<PrintActions document={voucher} />}
      onCorrect={canPost ? (corrects) => navigation.push('Voucher', { direction, corrects }) : undefined}
    >
      <PartyAmountCard value={voucher} note={voucher.note}>
        <SettlementAmounts settlement={settlement} isConverted={settlement.currency !== voucher.currency} />
        <ExchangeDifferenceRow document={voucher} />
      </PartyAmountCard>
      {tender.method === 'cheque' ? (
        <ChequeLink chequeId={tender.endorsedCheque?.id ?? id} />
      ) : (
        <CardList>
          <ListRow title={t(`methods.${tender.method}`)} value={getAccountName(tender.account)} />
        </CardList>
      )}
      <AllocationList title={t('allocations')} allocations={settlement.allocations} currency={settlement.currency} />
    </DocumentScreen>
  );
}
