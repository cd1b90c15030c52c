import { postCashReconciliation } from '@retail/core/services/accounts';
import { closeShift, getCashRegisterState, openShift, recordBlindCount } from '@retail/core/services/shifts';
import { DOLLAR } from '../model/catalog';
import { createClerk, createDocumentId, getOfficeClerk, runCommand, typeAmount } from '../staff/clerks';
import type { Device, Simulation } from '../staff/simulation';
import { recordEnteredTransaction, type ShopEvents } from './shopEvent';

interface CountedCash {
  currency: string;
  amount: number;
  /** `amount` as typed. */
  counted: string;
}

/** Counts the drawer in every currency. With `shortageProbability`, money has really gone missing. */
function countDrawer(
  simulation: Simulation,
  { drawerId }: Device,
  name: string,
  shortageProbability: number,
): CountedCash[] {
  const { random, shop } = simulation;
  const shortage = { accountId: drawerId, currency: shop.settings.currency, amount: -250 * random.nextInteger(1, 8) };
  const isShort = random.nextBoolean(shortageProbability) && shop.hasFunds([shortage]);
  const effects = isShort ? { moneyMoves: [shortage], amounts: { cashShortage: -shortage.amount } } : {};
  recordEnteredTransaction(simulation, name, effects);
  return [shop.settings.currency, DOLLAR].map((currency) => {
    const amount = shop.getBalance(drawerId, currency);
    return { currency, amount, counted: typeAmount(simulation, amount, currency) };
  });
}

async function startShift(simulation: Simulation, device: Device): Promise<boolean> {
  if (device.shift) return false;
  const cashier = simulation.random.pickElement(simulation.cashiers);
  const clerk = createClerk(simulation, device, cashier);
  const { balances } = await getCashRegisterState(clerk.session);
  const counts = countDrawer(simulation, device, `${cashier.name} opens a shift`, 0).map((count) => {
    const expected = balances.find(({ currency }) => currency === count.currency)?.amount ?? 0;
    return { ...count, reason: count.amount > expected ? ('over' as const) : ('short' as const) };
  });
  const { id } = await runCommand(clerk, openShift, { id: createDocumentId(clerk), counts });
  device.shift = { id, cashier };
  return true;
}

export async function endShift(simulation: Simulation, device: Device): Promise<boolean> {
  if (!device.shift) return false;
  const { id: shiftId, cashier } = device.shift;
  const clerk = createClerk(simulation, device, cashier);
  const counts = countDrawer(simulation, device, `${cashier.name} closes the shift`, 0.2);
  await runCommand(clerk, recordBlindCount, { shiftId, counts });
  await runCommand(clerk, closeShift, { id: createDocumentId(clerk), shiftId, counts });
  device.shift = null;
  return true;
}

async function reconcileCash(simulation: Simulation, device: Device): Promise<boolean> {
  const clerk = getOfficeClerk(simulation, device);
  for (const { currency, counted } of countDrawer(simulation, device, `${clerk.user.name} counts the cash`, 0.2)) {
    const input = { id: createDocumentId(clerk), accountId: device.cashRegisterId, currency, counted };
    await runCommand(clerk, postCashReconciliation, input);
  }
  return true;
}

export const SHIFT_EVENTS: ShopEvents = {
  'shift opening': { weight: 14, run: startShift },
  'shift handover': { weight: 2, run: endShift },
  'cash count': { weight: 2, run: reconcileCash },
};
