import type { Item, PriceTier } from '@retail/core/domain';
import { searchItems } from '@retail/core/services/items';
import type { ItemSelection } from '@retail/core/services/scanning';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useItemFormat } from '../../hooks/format/useItemFormat';
import { usePagedQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { SPACING } from '../../theme/tokens';
import { GroupChips } from './GroupChips';
import { buildItemSelection } from './itemSelection';

const MIN_TILE_WIDTH = 120;
const MIN_COLUMN_COUNT = 2;

export interface ItemGridProps {
  onSelect: (selection: ItemSelection) => void;
  priceTier?: PriceTier;
  /** For a task that removes or counts stock, which an inactive item can still have. */
  includesInactive?: boolean;
  renderTileBadge?: (item: Item) => ReactNode;
}

/** Group chips above item tiles. It fills its parent. */
export function ItemGrid({
  onSelect,
  priceTier = 'retail',
  includesInactive,
  renderTileBadge,
}: ItemGridProps): ReactElement {
  const { t } = useTranslation('items');
  const { formatListPrice, formatBaseQuantity } = useItemFormat();
  const [groupId, setGroupId] = useState<string | null>(null);
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const query = usePagedQuery(searchItems, { groupId, includeInactive: includesInactive });
  const emptyMessage = usePermission('items.manage') && groupId === null ? t('emptyGridMessage') : undefined;

  return (
    <Column grow gap="xs">
      <GroupChips groupId={groupId} onChange={setGroupId} />
      <Column grow style={styles.grid} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <FlashList
          key={groupId}
          data={query.data}
          numColumns={Math.max(MIN_COLUMN_COUNT, Math.floor(width / (MIN_TILE_WIDTH * fontScale)))}
          keyExtractor={({ item }) => item.id}
          renderItem={({ item: { item, quantityThousandths } }) => (
            <Card style={styles.tile} onPress={() => onSelect(buildItemSelection(item))}>
              <Text variant="label" bold numberOfLines={3} style={styles.name}>
                {item.name}
              </Text>
              <Text color="primary" bold>
                {formatListPrice(item, priceTier)}
              </Text>
              <Text variant="caption" color="secondaryText" numberOfLines={1}>
                {item.isService ? t('service') : formatBaseQuantity(item, quantityThousandths)}
              </Text>
              {renderTileBadge?.(item)}
            </Card>
          )}
          ListEmptyComponent={
            <QueryView query={query}>
              {() => <EmptyState icon="package-variant" title={t('emptyTitle')} message={emptyMessage} />}
            </QueryView>
          }
          onEndReached={() => {
            if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
          }}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACING.xs },
  tile: { flexGrow: 1, minHeight: 110, margin: SPACING.xs, padding: 10, gap: 0 },
  name: { flexGrow: 1 },
});
