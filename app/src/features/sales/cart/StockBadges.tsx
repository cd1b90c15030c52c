import type { IsoDate } from '@retail/core/domain';
import { checkLineStock, type CartLine } from '@retail/core/domain/sales';
import { listItemBatches } from '@retail/core/services/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useFormat } from '../../../i18n/useFormat';
import { ExpiryBadge } from '../../items/ExpiryBadge';

export interface StockBadgesProps {
  line: CartLine;
  /** All the cart's lines of the same item, which share its stock. */
  itemLines: readonly CartLine[];
  warehouseId: string | null;
  saleDate: IsoDate;
}

/** Warns of a shortage and of expired or nearly expired stock. Only the rows on the screen read their batches. */
export function StockBadges({ line, itemLines, warehouseId, saleDate }: StockBadgesProps): ReactElement | null {
  const { t } = useTranslation('sales');
  const { formatQuantity } = useFormat();
  const { data: batches } = useServiceQuery(listItemBatches, { itemId: line.item.id, warehouseId });
  if (!batches) return null;

  const { availableThousandths, expiryDate } = checkLineStock(line, itemLines, batches, saleDate);
  const unitName = line.item.units[0].name;
  return (
    <>
      {availableThousandths === 0 && <Badge tone="error" label={t('line.outOfStock')} />}
      {!!availableThousandths && (
        <Badge tone="error" label={t('line.available', { quantity: formatQuantity(availableThousandths), unitName })} />
      )}
      <ExpiryBadge expiryDate={expiryDate} />
    </>
  );
}
