import { getWarehouseTotals, listWarehouseItems } from '@retail/core/services/stock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../../components/AmountRow';
import { Badge } from '../../../components/Badge';
import { ChipGroup } from '../../../components/Chip';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { EmptyState } from '../../../components/States';
import { useWarehouseOptions } from '../../../components/useOptions';
import { PagedList } from '../../../components/VirtualList';
import { useFormat } from '../../../hooks/format/useFormat';
import { usePagedQuery, useServiceQuery } from '../../../hooks/useServiceQuery';
import { useSessionState } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { ItemQuantityListRow } from '../ItemQuantityListRow';
import { WarehouseStockPdfButton } from './WarehouseStockPdfButton';

function WarehouseTotal({ warehouseId }: { warehouseId: string }): ReactElement | null {
  const { t } = useTranslation('stock');
  const { formatMoney } = useFormat();
  const { data: totals } = useServiceQuery(getWarehouseTotals, warehouseId);
  if (!totals) return null;
  const itemCount = t('itemCount', { count: totals.itemCount });
  return totals.value === null ? (
    <AmountRow label={t('warehouseStock.items')} value={itemCount} />
  ) : (
    <AmountRow isTotal label={t('warehouseStock.value')} caption={itemCount} value={formatMoney(totals.value)} />
  );
}

export function WarehouseStockScreen({ route }: ScreenProps<'WarehouseStock'>): ReactElement {
  const { t } = useTranslation(['stock', 'items', 'common']);
  const { formatMoney } = useFormat();
  const { device } = useSessionState();
  const warehouseOptions = useWarehouseOptions();
  const [warehouseId, setWarehouseId] = useState(route.params?.warehouseId ?? device.warehouseId);
  const [searchText, setSearchText] = useState('');

  return (
    <Screen
      title={t('operations.stock')}
      scrolls={false}
      actions={<WarehouseStockPdfButton warehouseId={warehouseId} />}
      footer={<WarehouseTotal warehouseId={warehouseId} />}
    >
      <SearchInput placeholder={t('alerts.searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      {warehouseOptions.length > 1 && (
        <ChipGroup scrolls options={warehouseOptions} value={warehouseId} onChange={setWarehouseId} />
      )}
      <PagedList
        query={usePagedQuery(listWarehouseItems, { warehouseId, searchText })}
        getKey={(row) => row.itemId}
        renderRow={(row) => (
          <ItemQuantityListRow
            row={row}
            subtitle={row.value === null ? undefined : t('alerts.stockValue', { amount: formatMoney(row.value) })}
            valueColor={row.quantityThousandths < 0 ? 'error' : undefined}
          >
            {!row.isActive && <Badge tone="warning" label={t('items:inactive')} />}
          </ItemQuantityListRow>
        )}
        emptyState={
          searchText === '' ? (
            <EmptyState
              icon="warehouse"
              title={t('warehouseStock.emptyTitle')}
              message={t('warehouseStock.emptyMessage')}
            />
          ) : (
            <EmptyState icon="magnify" title={t('common:noResults')} />
          )
        }
      />
    </Screen>
  );
}
