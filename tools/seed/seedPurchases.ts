import {
  addCalendarDays,
  BASE_UNIT_ID,
  getSellableQuantity,
  MAX_INVOICE_LINE_COUNT,
  mergeBatches,
  type IsoDate,
} from '@retail/core/domain';
import { postPurchase, type PurchaseInput } from '@retail/core/services/purchases';
import { createId } from '@retail/core/services/framework';
import { chunk, groupBy, range } from 'es-toolkit';
import { CARTON_UNIT_ID, type SeededItem } from './seedMasterData';
import type { Simulation } from './simulation';

function buildPurchaseLine(
  { profile, random }: Simulation,
  { item, product }: SeededItem,
  missingQuantity: number,
  date: IsoDate,
): PurchaseInput['lines'][number] {
  const { cartonSize, shelfLifeDays = profile.defaultShelfLifeDays } = product;
  return {
    itemId: item.id,
    unitId: cartonSize > 1 ? CARTON_UNIT_ID : BASE_UNIT_ID,
    quantity: String(Math.ceil((missingQuantity + random.nextInteger(0, 30)) / cartonSize)),
    unitPrice: String(Math.round((Number(item.cost) * cartonSize * random.nextInteger(97, 104)) / 100)),
    lotNumber: shelfLifeDays ? `L-${random.nextInteger(1000, 9999)}` : '',
    expiryDate: shelfLifeDays ? addCalendarDays(date, random.nextInteger(shelfLifeDays / 3, shelfLifeDays)) : null,
  };
}

/** Buys, from each supplier, the items whose stock on `coveredThrough` would be below their demand in base units. */
export async function seedPurchases(
  simulation: Simulation,
  demand: Map<SeededItem, number>,
  { date, coveredThrough }: { date: IsoDate; coveredThrough: IsoDate },
): Promise<void> {
  const { owner, batchesByItem } = simulation;
  const orders = [...demand].flatMap(([seededItem, quantity]) => {
    const missingQuantity =
      quantity - getSellableQuantity(batchesByItem.get(seededItem.item.id) ?? [], coveredThrough) / 1000;
    if (missingQuantity <= 0) return [];
    return range(simulation.profile.lotsPerPurchase).map(() => ({
      supplierId: seededItem.supplier.id,
      line: buildPurchaseLine(simulation, seededItem, missingQuantity, date),
    }));
  });

  for (const [partyId, supplierOrders] of Object.entries(groupBy(orders, (order) => order.supplierId))) {
    for (const lines of chunk(
      supplierOrders.map(({ line }) => line),
      MAX_INVOICE_LINE_COUNT,
    )) {
      const purchase = await postPurchase(owner, {
        id: createId(owner.platform),
        partyId,
        lines,
        payments: [{ method: 'credit' }],
        dueDate: addCalendarDays(date, 30),
      });
      for (const { itemId, allocations } of purchase.lines) {
        batchesByItem.set(itemId, mergeBatches([...(batchesByItem.get(itemId) ?? []), ...allocations]));
      }
    }
  }
}
