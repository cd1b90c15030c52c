import { getBatchKey, isTrackedBatch, sumQuantities, type BatchQuantity } from '@retail/core/domain';
import type { LineChange, OutboundLine } from '@retail/core/services/stock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useStockFormat } from '../../hooks/format/useStockFormat';
import { ItemQuantityListRow } from './ItemQuantityListRow';

interface BatchCaptionsProps {
  batches: readonly BatchQuantity[];
  formatValue: (quantityThousandths: number) => string;
}

/** Renders nothing for stock without lots and expiry dates. A single batch does not repeat the row's quantity. */
function BatchCaptions({ batches, formatValue }: BatchCaptionsProps): ReactNode {
  const { formatBatch } = useStockFormat();
  if (!batches.some(isTrackedBatch)) return null;
  return batches.map((batch) => (
    <Text key={getBatchKey(batch)} variant="caption" color="secondaryText">
      {batches.length > 1 ? `${formatBatch(batch)} (${formatValue(batch.quantityThousandths)})` : formatBatch(batch)}
    </Text>
  ));
}

type RowActions = Pick<ListRowProps, 'onPress' | 'trailing'>;

/** An item with its quantity and batches. */
export function StockLineRow({ line, ...actions }: RowActions & { line: OutboundLine }): ReactElement {
  const { formatQuantity } = useFormat();
  return (
    <ItemQuantityListRow {...actions} row={{ ...line, quantityThousandths: sumQuantities(line.batches) }}>
      <BatchCaptions batches={line.batches} formatValue={formatQuantity} />
    </ItemQuantityListRow>
  );
}

/** What arrived of a transferred item, and what did not. */
export function ReceivedLineRow({ line, ...actions }: RowActions & { line: LineChange }): ReactElement {
  const { t } = useTranslation('stock');
  const { formatQuantity } = useFormat();
  const missingThousandths = -sumQuantities(line.batchChanges);
  return (
    <ItemQuantityListRow {...actions} row={{ ...line, quantityThousandths: sumQuantities(line.batches) }}>
      <BatchCaptions batches={line.batches} formatValue={formatQuantity} />
      {missingThousandths > 0 && (
        <Badge tone="error" label={t('transit.missing', { quantity: formatQuantity(missingThousandths) })} />
      )}
    </ItemQuantityListRow>
  );
}

/** A counted item and its difference from the recorded quantity. */
export function CountDifferenceRow({ line, ...actions }: RowActions & { line: LineChange }): ReactElement {
  const { t } = useTranslation('stock');
  const { formatQuantity } = useFormat();
  const { formatChange } = useStockFormat();
  const difference = sumQuantities(line.batchChanges);
  const comparison = t('count.comparison', {
    recorded: formatQuantity(line.recordedThousandths),
    counted: formatQuantity(sumQuantities(line.batches)),
  });
  return (
    <ListRow
      {...actions}
      title={line.itemName}
      boldTitle
      subtitle={comparison}
      value={formatChange(difference)}
      valueColor={difference < 0 ? 'error' : 'primary'}
      valueCaption={line.unitName}
    >
      <BatchCaptions batches={line.batchChanges} formatValue={formatChange} />
    </ListRow>
  );
}
