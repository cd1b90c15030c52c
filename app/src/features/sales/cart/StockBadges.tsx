import { mergeBatches, type IsoDate } from '@retail/core/domain';
import { listOriginalBatches, previewLineStock, type CartLine } from '@retail/core/domain/sales';
import { listItemBatches } from '@retail/core/services/items';
import { listStoppedLots } from '@retail/core/services/stock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { ExpiryBadge } from '../../../components/ExpiryBadge';
import { useFormat } from '../../../hooks/format/useFormat';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useCartStore } from './useCart';

export interface StockBadgesProps {
  line: CartLine;
  /** All the cart's lines of the same item, which share its stock. */
  itemLines: readonly CartLine[];
  warehouseId: string | null;
  saleDate: IsoDate;
}

/** Warns of a shortage, a stopped lot, and a past or near expiry. Only the rows on the screen read their batches. */
export function StockBadges({ line, itemLines, warehouseId, saleDate }: StockBadgesProps): ReactElement | null {
  const { t } = useTranslation(['sales', 'items']);
  const { formatQuantity } = useFormat();
  const { data: batches } = useServiceQuery(listItemBatches, { itemId: line.item.id, warehouseId });
  const stoppedLots = useServiceQuery(listStoppedLots, undefined).data?.[line.item.id];
  const { original } = useCartStore().getCart();
  if (!batches) return null;

  // The sale that is being corrected gives its goods back.
  const availableBatches = mergeBatches([
    ...batches,
    ...listOriginalBatches(original, { itemId: line.item.id, warehouseId }),
  ]);
  const { availableThousandths, expiryDate, includesStoppedLot } = previewLineStock(line, itemLines, availableBatches, {
    saleDate,
    stoppedLots,
  });
  const unitName = line.item.units[0].name;
  return (
    <>
      {availableThousandths === 0 && <Badge tone="error" label={t('line.outOfStock')} />}
      {!!availableThousandths && (
        <Badge tone="error" label={t('line.available', { quantity: formatQuantity(availableThousandths), unitName })} />
      )}
      {includesStoppedLot && <Badge tone="error" label={t('items:lotStopped')} />}
      <ExpiryBadge expiryDate={expiryDate} />
    </>
  );
}
