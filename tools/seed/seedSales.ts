import { addCalendarDays, mergeBatches, subtractBatches, type IsoDate } from '@retail/core/domain';
import { postSaleReturn } from '@retail/core/services/invoices';
import { postSale } from '@retail/core/services/sales';
import { createId, type Session } from '@retail/core/services/framework';
import { closeShift, getCashRegisterState, openShift } from '@retail/core/services/shifts';
import type { SeededItem } from './seedMasterData';
import { CASH_FLOAT, seedMoney, toAmountText } from './seedMoney';
import type { Simulation } from './simulation';

const RETURN_PROBABILITY = 0.015;
const OPENING_HOUR = 8;
const OPEN_HOUR_COUNT = 13;

/** Quantities in base units. */
export type PlannedSale = Map<SeededItem, number>;

export function planSale({ profile, random, items }: Simulation): PlannedSale {
  const sale: PlannedSale = new Map();
  while (sale.size < Math.min(profile.saleLineCount, items.length)) {
    const seededItem = random.pickElement(items, profile.popularitySkew);
    const isWeighed = seededItem.product.cartonSize === 1;
    const quantity = isWeighed ? random.nextInteger(1, 8) / 4 : random.pickElement([1, 2, 3, 6], 2);
    sale.set(seededItem, quantity * profile.quantityFactor);
  }
  return sale;
}

async function countCash(session: Session, difference = 0): Promise<{ currency: string; counted: string }[]> {
  const { balances } = await getCashRegisterState(session, undefined);
  return balances.map(({ currency, amount }) => ({
    currency,
    counted: toAmountText(Math.max(0, amount + (currency === 'IQD' ? difference : 0)), currency),
  }));
}

async function seedSale(
  simulation: Simulation,
  cashier: Session,
  date: IsoDate,
  plannedSale: PlannedSale,
): Promise<void> {
  const { random, customers, batchesByItem, bankAccountId } = simulation;
  const method = random.pickElement(simulation.profile.paymentMethods, 4);
  const sale = await postSale(cashier, {
    id: createId(cashier.platform),
    lines: [...plannedSale].map(([{ item }, quantity]) => ({ itemId: item.id, quantity: String(quantity) })),
    payments: [{ method, accountId: bankAccountId }],
    ...(method === 'credit' && { partyId: random.pickElement(customers, 2).id, dueDate: addCalendarDays(date, 14) }),
  });
  for (const { itemId, allocations } of sale.lines) {
    batchesByItem.set(itemId, subtractBatches(batchesByItem.get(itemId) ?? [], allocations));
  }
  if (!random.nextBoolean(RETURN_PROBABILITY)) return;
  const lines = sale.lines.slice(0, 1).map(({ quantity }) => ({ sourceLineIndex: 0, quantity }));
  const saleReturn = await postSaleReturn(cashier, {
    id: createId(cashier.platform),
    sourceId: sale.id,
    lines,
    refund: { method, accountId: bankAccountId },
  });
  for (const { itemId, allocations } of saleReturn.lines) {
    batchesByItem.set(itemId, mergeBatches([...(batchesByItem.get(itemId) ?? []), ...allocations]));
  }
}

export async function seedShift(simulation: Simulation, date: IsoDate, sales: PlannedSale[]): Promise<void> {
  const { clock, random } = simulation;
  if (sales.length === 0) return;
  const cashier = random.pickElement(simulation.cashiers);
  clock.moveTo(date, OPENING_HOUR);
  const shift = await openShift(cashier, {
    id: createId(cashier.platform),
    counts: await countCash(cashier, simulation.hasFloat ? 0 : CASH_FLOAT),
  });
  simulation.hasFloat = true;

  for (const [index, plannedSale] of sales.entries()) {
    clock.moveTo(date, OPENING_HOUR + (OPEN_HOUR_COUNT * (index + 0.5)) / sales.length);
    await seedSale(simulation, cashier, date, plannedSale);
  }

  clock.moveTo(date, OPENING_HOUR + OPEN_HOUR_COUNT);
  await seedMoney(simulation, date, sales.length);
  if (date === simulation.lastDate) return;
  const counts = await countCash(simulation.owner, random.pickElement([0, -250, 250, -1000], 3));
  await closeShift(cashier, { id: createId(cashier.platform), shiftId: shift.id, counts });
}
