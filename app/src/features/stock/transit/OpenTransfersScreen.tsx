import { isolateLeftToRight } from '@retail/common/text';
import { listOpenTransfers, type OpenTransfer } from '@retail/core/services/stock';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { VirtualList } from '../../../components/VirtualList';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAppNavigation } from '../../../navigation/screenDefinition';

function OpenTransferRow({ transfer }: { transfer: OpenTransfer }): ReactElement {
  const { t } = useTranslation('stock');
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  const { findWarehouseName } = useStockFormat();
  const { id, number, businessDate, itemCount, isIncoming } = transfer;
  const route = {
    source: findWarehouseName(transfer.warehouseId),
    target: findWarehouseName(transfer.targetWarehouseId),
  };
  return (
    <ListRow
      icon="truck-fast-outline"
      title={t('transit.route', route)}
      boldTitle
      subtitle={[isolateLeftToRight(number ?? ''), formatDate(businessDate), t('itemCount', { count: itemCount })].join(
        ' · ',
      )}
      showsChevron
      onPress={() =>
        isIncoming
          ? navigation.navigate('TransferReceipt', { transferId: id })
          : navigation.navigate('DocumentDetail', { documentId: id })
      }
    >
      {isIncoming && <Badge tone="warning" label={t('transit.awaitsYou')} />}
    </ListRow>
  );
}

export function OpenTransfersScreen(): ReactElement {
  const { t } = useTranslation('stock', { keyPrefix: 'transit' });
  return (
    <Screen title={t('title')} scrolls={false}>
      <QueryView query={useServiceQuery(listOpenTransfers, undefined)}>
        {(transfers) => (
          <VirtualList
            rows={sortBy(transfers, [({ isIncoming }) => !isIncoming])}
            getKey={({ id }) => id}
            renderRow={(transfer) => <OpenTransferRow transfer={transfer} />}
            emptyState={<EmptyState icon="truck-fast-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
