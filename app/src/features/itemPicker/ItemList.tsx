import type { Item, PriceTier } from '@retail/core/domain';
import { isLikelyBarcode } from '@retail/core/domain/items';
import { searchItems, type ItemSearch, type StockedItem } from '@retail/core/services/items';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { PagedList } from '../../components/VirtualList';
import { useItemFormat } from '../../hooks/format/useItemFormat';
import { usePagedQuery } from '../../hooks/useServiceQuery';

/** `quantityThousandths` excludes expired stock. */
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
  /** Offered below the results, unless they already contain the searched barcode. */
  onCreate?: () => void;
  /** Shown while there are no items. */
  emptyAction?: ReactNode;
}

export function ItemList({
  search,
  priceTier = 'retail',
  onSelect,
  onCreate,
  emptyAction,
}: ItemListProps): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const { formatBaseQuantity, formatItemQuantity, formatListPrice } = useItemFormat();
  const query = usePagedQuery(searchItems, search);
  const hasBarcodeMatch = isLikelyBarcode(search.searchText ?? '') && query.data?.length !== 0;
  return (
    <PagedList
      query={query}
      header={query.data?.[0]?.isNearMatch && <Text color="secondaryText">{t('common:nearMatches')}</Text>}
      getKey={({ item }) => item.id}
      renderRow={({ item, quantityThousandths, expiredThousandths }) => (
        <ListRow
          title={item.name}
          boldTitle
          subtitle={item.isService ? t('service') : formatItemQuantity(item, quantityThousandths)}
          value={formatListPrice(item, priceTier)}
          onPress={() => onSelect(item)}
        >
          <ItemStatusBadge item={item} quantityThousandths={quantityThousandths - expiredThousandths} />
          {expiredThousandths > 0 && (
            <Badge
              tone="error"
              label={t('expiredQuantity', { quantity: formatBaseQuantity(item, expiredThousandths) })}
            />
          )}
        </ListRow>
      )}
      footer={
        onCreate && !hasBarcodeMatch && <Button variant="tonal" icon="plus" label={t('newItem')} onPress={onCreate} />
      }
      emptyState={
        search.searchText || search.excludeActive ? (
          <EmptyState icon="magnify" title={t('common:noResults')} />
        ) : (
          <EmptyState icon="package-variant" title={t('emptyTitle')} message={t('emptyMessage')}>
            {emptyAction}
          </EmptyState>
        )
      }
    />
  );
}
