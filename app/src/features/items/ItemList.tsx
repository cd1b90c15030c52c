import type { Item, PriceTier } from '@retail/core/domain';
import { searchItems, type ItemSearch, type StockedItem } from '@retail/core/services/items';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { EmptyState } from '../../components/States';
import { PagedList } from '../../components/VirtualList';
import { usePagedQuery } from '../../hooks/useServiceQuery';
import { useItemFormat } from './useItemFormat';

export function ItemStatusBadge({ item, quantityThousandths }: StockedItem): ReactElement | null {
  const { t } = useTranslation('items');
  if (!item.isActive) return <Badge tone="warning" label={t('inactive')} />;
  if (item.isService || quantityThousandths > item.minimumStockThousandths) return null;
  return quantityThousandths > 0 ? (
    <Badge tone="warning" label={t('lowStock')} />
  ) : (
    <Badge tone="error" label={t('outOfStock')} />
  );
}

interface ItemListProps {
  search: ItemSearch;
  priceTier?: PriceTier;
  onSelect: (item: Item) => void;
  footer?: ReactNode;
}

export function ItemList({ search, priceTier = 'retail', onSelect, footer }: ItemListProps): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const { formatItemQuantity, formatListPrice } = useItemFormat();
  return (
    <PagedList
      query={usePagedQuery(searchItems, search)}
      getKey={({ item }) => item.id}
      renderRow={({ item, quantityThousandths }) => (
        <ListRow
          title={item.name}
          boldTitle
          subtitle={item.isService ? t('service') : formatItemQuantity(item, quantityThousandths)}
          value={formatListPrice(item, priceTier)}
          onPress={() => onSelect(item)}
        >
          <ItemStatusBadge item={item} quantityThousandths={quantityThousandths} />
        </ListRow>
      )}
      footer={footer}
      emptyState={
        search.searchText || search.excludeActive ? (
          <EmptyState icon="magnify" title={t('common:noResults')} />
        ) : (
          <EmptyState icon="package-variant" title={t('emptyTitle')} message={t('emptyMessage')} />
        )
      }
    />
  );
}
