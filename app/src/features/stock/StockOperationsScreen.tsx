import { AMENDMENT_DOCUMENT_TYPES, STOCK_DOCUMENT_TYPES } from '@retail/core/domain';
import { findCountProgress } from '@retail/core/services/stock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';

export function StockOperationsScreen({ navigation }: ScreenProps<'StockOperations'>): ReactElement {
  const { t } = useTranslation('stock');
  const { warehouses, branches } = useSessionState();
  const hasSeveralWarehouses = warehouses.length > 1;
  const { data: countProgress } = useServiceQuery(findCountProgress, undefined);

  function getRowProps(name: 'count' | 'writeOff' | 'transfer' | 'stock' | 'reorder' | 'recall'): ListRowProps {
    return {
      title: t(`operations.${name}`),
      subtitle: t(`operations.${name}Hint`),
      boldTitle: true,
      showsChevron: true,
    };
  }

  return (
    <Screen title={t('operations.title')}>
      <CardList>
        <ListRow
          {...getRowProps('count')}
          icon="clipboard-check-outline"
          onPress={() => navigation.navigate('StockCount')}
        >
          {countProgress && <Badge tone="warning" label={t('operations.countInProgress')} />}
        </ListRow>
        <ListRow
          {...getRowProps('writeOff')}
          icon="package-variant-remove"
          onPress={() => navigation.navigate('WriteOff', {})}
        />
        {hasSeveralWarehouses && (
          <ListRow
            {...getRowProps('transfer')}
            icon="swap-horizontal"
            onPress={() => navigation.navigate('StockTransfer', {})}
          />
        )}
        {branches.length > 0 && (
          <ListRow
            title={t('transit.title')}
            subtitle={t('transit.hint')}
            boldTitle
            showsChevron
            icon="truck-fast-outline"
            onPress={() => navigation.navigate('OpenTransfers')}
          />
        )}
      </CardList>
      <CardList>
        <ListRow
          {...getRowProps('stock')}
          icon="format-list-bulleted"
          onPress={() => navigation.navigate('WarehouseStock')}
        />
        <ListRow {...getRowProps('reorder')} icon="truck-outline" onPress={() => navigation.navigate('Reorder')} />
        <ListRow {...getRowProps('recall')} icon="text-search" onPress={() => navigation.navigate('LotSearch')} />
      </CardList>
      <CardList>
        <ListRow
          title={t('operations.history')}
          icon="history"
          showsChevron
          onPress={() =>
            navigation.navigate('DocumentList', {
              title: t('operations.history'),
              types: [...STOCK_DOCUMENT_TYPES, ...AMENDMENT_DOCUMENT_TYPES],
            })
          }
        />
        {hasSeveralWarehouses && (
          <ListRow
            title={t('warehouses.title')}
            icon="warehouse"
            showsChevron
            onPress={() => navigation.navigate('Warehouses')}
          />
        )}
      </CardList>
    </Screen>
  );
}
