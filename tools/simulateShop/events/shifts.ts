import { getLocalDateTime } from '@retail/core/domain';
import { postCashReconciliation } from '@retail/core/services/accounts';
import { closeShift, getCashRegisterState, openShift, recordBlindCount } from '@retail/core/services/shifts';
import { DOLLAR } from '../model/catalog';
import type { Effects, Transaction } from '../model/transaction';
import { createClerk, createDocumentId, getOfficeClerk, runCommand, typeAmount } from '../staff/clerks';
import { enterTodaysSales, prepareCashCount, prepareFirstFloat } from '../staff/precautions';
import type { Device, Simulation } from '../staff/simulation';
import { recordEnteredTransaction, type ShopEvents } from './shopEvent';

/** Sometimes money has really gone missing. */
function pickShortage({ random, shop }: Simulation, { drawerId }: Device): Effects {
  const cashShortage = 250 * random.nextInteger(1, 8);
  const moneyMoves = [{ accountId: drawerId, currency: shop.settings.currency, amount: -cashShortage }];
  return random.nextBoolean(0.2) && shop.hasFunds(moneyMoves) ? { moneyMoves, amounts: { cashShortage } } : {};
}

/** What is in the drawer in each currency, also as it is typed. */
function countDrawer(
  simulation: Simulation,
  { drawerId }: Device,
): { currency: string; amount: number; counted: string }[] {
  const { shop } = simulation;
  return [shop.settings.currency, DOLLAR].map((currency) => {
    const amount = shop.getBalance(drawerId, currency);
    return { currency, amount, counted: typeAmount(simulation, amount, currency) };
  });
}

/** Call after the command that posts `count`. */
function recordCashCount({ clock, cashCounts }: Device, { sequence }: Transaction): void {
  cashCounts.push({ ...getLocalDateTime(clock, clock.now()), sequence });
}

async function startShift(simulation: Simulation, device: Device): Promise<boolean> {
  if (device.shift) return false;
  await prepareFirstFloat(simulation, device);
  await enterTodaysSales(simulation);
  await prepareCashCount(simulation, device);
  const cashier = simulation.random.pickElement(simulation.cashiers);
  const clerk = createClerk(simulation, device, cashier);
  const { balances } = await getCashRegisterState(clerk.session);
  const opening = recordEnteredTransaction(simulation, `${cashier.name} opens a shift`, {});
  const counts = countDrawer(simulation, device).map((count) => {
    const expected = balances.find(({ currency }) => currency === count.currency)?.amount ?? 0;
    return { ...count, reason: count.amount > expected ? ('over' as const) : ('short' as const) };
  });
  const { id } = await runCommand(clerk, openShift, { id: createDocumentId(clerk), counts });
  recordCashCount(device, opening);
  device.shift = { id, cashier };
  return true;
}

/** Closes the open shift, by default as its own cashier. */
export async function endShift(simulation: Simulation, device: Device, user = device.shift?.cashier): Promise<boolean> {
  if (!device.shift || !user) return false;
  const { id: shiftId } = device.shift;
  const clerk = createClerk(simulation, device, user);
  const closing = recordEnteredTransaction(
    simulation,
    `${user.name} closes the shift`,
    pickShortage(simulation, device),
  );
  await prepareCashCount(simulation, device);
  const counts = countDrawer(simulation, device);
  await runCommand(clerk, recordBlindCount, { shiftId, counts });
  await runCommand(clerk, closeShift, { id: createDocumentId(clerk), shiftId, counts });
  recordCashCount(device, closing);
  simulation.closedShifts.push({ id: shiftId, closing });
  device.shift = null;
  return true;
}

async function reconcileCash(simulation: Simulation, device: Device): Promise<boolean> {
  await enterTodaysSales(simulation);
  const clerk = getOfficeClerk(simulation, device);
  const count = recordEnteredTransaction(
    simulation,
    `${clerk.user.name} counts the cash`,
    pickShortage(simulation, device),
  );
  await prepareCashCount(simulation, device);
  for (const { currency, counted } of countDrawer(simulation, device)) {
    const input = { id: createDocumentId(clerk), accountId: device.cashRegisterId, currency, counted };
    await runCommand(clerk, postCashReconciliation, input);
    recordCashCount(device, count);
  }
  return true;
}

export const SHIFT_EVENTS: ShopEvents = {
  'shift opening': { weight: 14, run: startShift },
  'shift closing by any cashier': {
    weight: 2,
    async run(simulation, device) {
      if (device.shift) await enterTodaysSales(simulation);
      return endShift(simulation, device, simulation.random.pickElement(simulation.cashiers));
    },
  },
  'cash count': { weight: 2, run: reconcileCash },
};
