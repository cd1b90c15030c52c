import { listItemBatches } from '@retail/core/services/items';
import { formatLot, WAREHOUSE_IDS } from '../model/catalog';
import type { LotQuantity } from '../model/RealShop';
import type { Comparison, Figure } from './comparison';

function formatLots(lots: readonly LotQuantity[]): string {
  const texts = lots.map(({ lot, quantityThousandths }) => `${quantityThousandths / 1000} of ${formatLot(lot)}`);
  return texts.sort().join(', ') || 'nothing';
}

/** Each warehouse's lots. The app shows them only for today. */
export const compareShelves: Comparison = async ({ simulation: { shop }, session }, date) => {
  if (date !== shop.today) return [];
  const figures: Figure[] = [];
  for (const { id: itemId, unitScale } of shop.listGoods()) {
    for (const warehouseId of WAREHOUSE_IDS) {
      const batches = await listItemBatches(session, { itemId, warehouseId });
      figures.push({
        name: `${itemId} in ${warehouseId}`,
        model: formatLots(shop.listLots(itemId, warehouseId)),
        books: formatLots(
          batches.map((batch) => ({ lot: batch, quantityThousandths: batch.quantityThousandths / unitScale })),
        ),
      });
    }
  }
  return figures;
};
