import { isolateLeftToRight } from '@retail/common/text';
import { getBatchKey, isLotStopped, isTrackedBatch, type BatchQuantity } from '@retail/core/domain';
import { listItemMovements, type ItemDetails } from '@retail/core/services/items';
import { listStoppedLots } from '@retail/core/services/stock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ExpiryBadge } from '../../../components/ExpiryBadge';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission, useSessionState } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { MovementRow } from './MovementRow';

const RECENT_MOVEMENT_COUNT = 5;

function BatchRow({
  itemId,
  lotNumber,
  expiryDate,
  quantityThousandths,
}: BatchQuantity & { itemId: string }): ReactElement {
  const { t } = useTranslation(['items', 'itemCorrections']);
  const { formatDate, formatQuantity } = useFormat();
  const { formatBatch } = useStockFormat();
  const navigation = useAppNavigation();
  const canManage = usePermission('stock.manage');
  const canTrace = canManage && lotNumber !== '';
  const stoppedLots = useServiceQuery(listStoppedLots, undefined).data?.[itemId];
  const content = (
    <Row accessible={!canTrace} style={styles.batchRow}>
      <Column grow>
        <Row wrap style={styles.batchTitle}>
          <Text bold style={styles.lotNumber}>
            {lotNumber === '' ? t('detail.noLot') : isolateLeftToRight(lotNumber)}
          </Text>
          {isLotStopped({ lotNumber }, stoppedLots) && <Badge tone="error" label={t('lotStopped')} />}
          <ExpiryBadge expiryDate={expiryDate} />
        </Row>
        {expiryDate !== null && (
          <Text variant="caption" color="secondaryText">
            {formatDate(expiryDate)}
          </Text>
        )}
      </Column>
      <Text bold color={quantityThousandths < 0 ? 'error' : 'text'}>
        {formatQuantity(quantityThousandths)}
      </Text>
      {canTrace && <Icon name="chevron-right" size={22} />}
    </Row>
  );
  const summary = canTrace ? (
    <Touchable onPress={() => navigation.navigate('LotTrace', { itemId, lotNumber })}>{content}</Touchable>
  ) : (
    content
  );
  if (!canManage || quantityThousandths < 0) return summary;
  return (
    <Row gap="xs">
      <Column grow>{summary}</Column>
      <IconButton
        icon="pencil-outline"
        color="primary"
        label={t('itemCorrections:batch.editLabel', { batch: formatBatch({ lotNumber, expiryDate }) })}
        onPress={() => navigation.navigate('BatchCorrection', { itemId, lotNumber, expiryDate })}
      />
    </Row>
  );
}

/** Renders nothing for an item whose stock has neither lots nor expiry dates. */
export function BatchesSection({ item, batches }: ItemDetails): ReactElement | null {
  const { t } = useTranslation('items');
  if (!batches.some(isTrackedBatch)) return null;
  return (
    <Section title={t('detail.batches')}>
      <CardList>
        {batches.map((batch) => (
          <BatchRow key={getBatchKey(batch)} itemId={item.id} {...batch} />
        ))}
      </CardList>
    </Section>
  );
}

/** Renders nothing in a shop with one warehouse. */
export function WarehousesSection({ warehouseQuantities, transitThousandths }: ItemDetails): ReactElement | null {
  const { t } = useTranslation(['items', 'stock']);
  const { formatQuantity, getWarehouseName } = useFormat();
  const quantityByWarehouse = new Map(warehouseQuantities.map((row) => [row.warehouseId, row.quantityThousandths]));
  const warehouses = useSessionState().warehouses.filter(
    ({ id, isDeleted }) => !isDeleted || quantityByWarehouse.has(id),
  );
  if (warehouses.length < 2) return null;
  return (
    <Section title={t('detail.byWarehouse')}>
      <CardList>
        {warehouses.map((warehouse) => (
          <ListRow
            key={warehouse.id}
            title={getWarehouseName(warehouse)}
            value={formatQuantity(quantityByWarehouse.get(warehouse.id) ?? 0)}
          />
        ))}
        {transitThousandths !== 0 && (
          <ListRow title={t('stock:transit.location')} value={formatQuantity(transitThousandths)} />
        )}
      </CardList>
    </Section>
  );
}

export function RecentMovementsSection({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation('items');
  const navigation = useAppNavigation();
  return (
    <Section title={t('detail.movements')}>
      <QueryView query={useServiceQuery(listItemMovements, { itemId })}>
        {({ rows }) => (
          <CardList>
            {rows.slice(0, RECENT_MOVEMENT_COUNT).map((movement) => (
              <MovementRow key={movement.key} movement={movement} />
            ))}
            {rows.length === 0 ? (
              <ListRow title={t('detail.noMovements')} subtitle={t('detail.noMovementsHint')} />
            ) : (
              <Button
                variant="text"
                label={t('detail.allMovements')}
                onPress={() => navigation.navigate('ItemMovements', { itemId })}
              />
            )}
          </CardList>
        )}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  batchRow: { paddingVertical: 10 },
  batchTitle: { rowGap: 0 },
  lotNumber: { maxWidth: '100%' },
});
