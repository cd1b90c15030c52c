import { addCalendarDays, subtractBatches, type IsoDate } from '@retail/core/domain';
import { postSale } from '@retail/core/services/sales';
import { createId, type Session } from '@retail/core/services/shared';
import { closeShift, getCashRegisterState, openShift } from '@retail/core/services/shifts';
import type { SeededItem } from './seedMasterData';
import type { Simulation } from './simulation';

export const SALE_LINE_COUNT = 5;
export const POPULARITY_SKEW = 4;
const OPENING_HOUR = 8;
const OPEN_HOUR_COUNT = 13;

/** Quantities in base units. */
export type PlannedSale = Map<SeededItem, number>;

export function planSale({ random, items }: Simulation): PlannedSale {
  const sale: PlannedSale = new Map();
  while (sale.size < Math.min(SALE_LINE_COUNT, items.length)) {
    const seededItem = random.pickElement(items, POPULARITY_SKEW);
    const isWeighed = seededItem.product.cartonSize === 1;
    sale.set(seededItem, isWeighed ? random.nextInteger(1, 8) / 4 : random.pickElement([1, 2, 3, 6], 2));
  }
  return sale;
}

async function countCash(session: Session, difference = 0): Promise<{ currency: string; counted: string }[]> {
  const { balances } = await getCashRegisterState(session, undefined);
  return [{ currency: 'IQD', counted: String(Math.max(0, (balances[0]?.amount ?? 0) + difference)) }];
}

/** Opens a shift, posts the day's sales in it, and returns the function that closes it. */
export async function seedShift(
  simulation: Simulation,
  date: IsoDate,
  sales: PlannedSale[],
): Promise<() => Promise<void>> {
  const { clock, random, customers, batchesByItem } = simulation;
  const cashier = random.pickElement(simulation.cashiers);
  clock.moveTo(date, OPENING_HOUR);
  const shift = await openShift(cashier, { id: createId(cashier.platform), counts: await countCash(cashier) });

  for (const [index, plannedSale] of sales.entries()) {
    clock.moveTo(date, OPENING_HOUR + (OPEN_HOUR_COUNT * (index + 0.5)) / sales.length);
    const isOnCredit = random.nextBoolean(0.1);
    const sale = await postSale(cashier, {
      id: createId(cashier.platform),
      lines: [...plannedSale].map(([{ item }, quantity]) => ({ itemId: item.id, quantity: String(quantity) })),
      partyId: isOnCredit ? random.pickElement(customers, 2).id : null,
      dueDate: isOnCredit ? addCalendarDays(date, 14) : null,
      payments: [{ method: isOnCredit ? 'credit' : 'cash' }],
    });
    for (const { itemId, allocations } of sale.lines)
      batchesByItem.set(itemId, subtractBatches(batchesByItem.get(itemId) ?? [], allocations));
  }

  return async () => {
    clock.moveTo(date, OPENING_HOUR + OPEN_HOUR_COUNT);
    const counts = await countCash(cashier, random.pickElement([0, -250, 250, -1000], 3));
    await closeShift(cashier, { id: createId(cashier.platform), shiftId: shift.id, counts });
  };
}
