import { getBatchKey } from '@retail/core/domain';
import {
  listExpiringBatches,
  listShortages,
  listSlowMovingItems,
  SLOW_MOVING_DAYS,
  type ExpiringBatch,
  type ExpiryStatus,
} from '@retail/core/services/stock';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { ExpiryBadge } from '../../../components/ExpiryBadge';
import { IconButton } from '../../../components/IconButton';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { PagedList } from '../../../components/VirtualList';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { usePagedQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ItemQuantityListRow } from '../ItemQuantityListRow';
import { ExpiringBatchSheet } from './ExpiringBatchSheet';
import { NearExpiryPeriod } from './NearExpiryPeriod';

interface AlertListProps {
  searchText: string;
  branchId?: string;
}

function EmptyAlertList({
  list,
  searchText,
}: AlertListProps & { list: ExpiryStatus | 'shortages' | 'slowMoving' }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  if (searchText !== '') return <EmptyState icon="magnify" title={t('common:noResults')} />;
  return (
    <EmptyState
      icon="check-circle-outline"
      title={t(`alerts.emptyTitles.${list}`)}
      message={t(`alerts.emptyMessages.${list}`, { period: t('dayCount', { count: SLOW_MOVING_DAYS }) })}
    />
  );
}

export function ShortageList({ searchText, branchId }: AlertListProps): ReactElement {
  const { t } = useTranslation('stock');
  const { formatQuantity } = useFormat();
  return (
    <PagedList
      query={usePagedQuery(listShortages, { searchText, branchId })}
      getKey={(row) => row.itemId}
      renderRow={(row) => (
        <ItemQuantityListRow
          row={row}
          subtitle={
            row.minimumStockThousandths > 0
              ? t('alerts.minimum', { quantity: formatQuantity(row.minimumStockThousandths) })
              : undefined
          }
          valueColor={row.quantityThousandths > 0 ? 'warning' : 'error'}
        >
          {row.quantityThousandths <= 0 && row.unsellableThousandths === 0 && (
            <Badge tone="error" label={t('alerts.outOfStock')} />
          )}
          {row.unsellableThousandths > 0 && (
            <Badge
              tone="warning"
              label={t('alerts.unsellable', { quantity: formatQuantity(row.unsellableThousandths) })}
            />
          )}
        </ItemQuantityListRow>
      )}
      emptyState={<EmptyAlertList list="shortages" searchText={searchText} />}
    />
  );
}

export function ExpiryList({ status, searchText, branchId }: AlertListProps & { status: ExpiryStatus }): ReactElement {
  const { t } = useTranslation('stock');
  const navigation = useAppNavigation();
  const { formatBatch, findWarehouseName } = useStockFormat();
  const canWriteOff = usePermission('stock.manage') && status === 'expired';
  const hasActions = usePermission(['stock.manage', 'purchases.manage']);
  const [selectedBatch, setSelectedBatch] = useState<ExpiringBatch | null>(null);
  return (
    <>
      <PagedList
        query={usePagedQuery(listExpiringBatches, { status, searchText, branchId })}
        header={status === 'nearExpiry' && <NearExpiryPeriod />}
        getKey={(row) => `${row.itemId}|${row.warehouseId}|${getBatchKey(row)}`}
        renderRow={(row) => (
          <ItemQuantityListRow
            row={row}
            subtitle={compact([formatBatch(row), findWarehouseName(row.warehouseId)]).join('\n')}
            onPress={hasActions ? () => setSelectedBatch(row) : undefined}
            trailing={
              canWriteOff && (
                <IconButton
                  icon="package-variant-remove"
                  color="error"
                  label={t('alerts.writeOffItem', { itemName: row.itemName })}
                  onPress={() =>
                    navigation.navigate('WriteOff', { itemId: row.itemId, expiredWarehouseId: row.warehouseId })
                  }
                />
              )
            }
          >
            {status === 'nearExpiry' && <ExpiryBadge expiryDate={row.expiryDate} />}
          </ItemQuantityListRow>
        )}
        emptyState={<EmptyAlertList list={status} searchText={searchText} />}
      />
      {selectedBatch && <ExpiringBatchSheet batch={selectedBatch} onDismiss={() => setSelectedBatch(null)} />}
    </>
  );
}

export function SlowMovingList({ searchText }: AlertListProps): ReactElement {
  const { t } = useTranslation('stock');
  const { formatMoney } = useFormat();
  return (
    <PagedList
      query={usePagedQuery(listSlowMovingItems, { searchText })}
      getKey={(row) => row.itemId}
      renderRow={(row) => (
        <ItemQuantityListRow
          row={row}
          subtitle={row.lastSaleDate ? t('alerts.lastSale', { date: row.lastSaleDate }) : t('alerts.neverSold')}
        >
          {row.value !== null && (
            <Text variant="caption" color="secondaryText">
              {t('alerts.stockValue', { amount: formatMoney(row.value) })}
            </Text>
          )}
        </ItemQuantityListRow>
      )}
      emptyState={<EmptyAlertList list="slowMoving" searchText={searchText} />}
    />
  );
}
