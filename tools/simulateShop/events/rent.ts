import { listRecurringExpenses, postRecurringExpense, saveRecurringExpense } from '@retail/core/services/expenses';
import { syncAndReview } from '../devices/review';
import { getNextMonthEnd } from '../model/arithmetic';
import { LOCAL_BANK } from '../model/catalog';
import { getOfficeClerk, runCommand, typeAmount } from '../staff/clerks';
import type { Clerk, Device, Simulation } from '../staff/simulation';
import { recordEnteredTransaction, type ShopEvents } from './shopEvent';

const RENT = 2500;
const TEMPLATE_ID = 'rent';

/** The bank pays the rent on the last day of each month of the lease. Returns true if any was due. */
function recordDueRent(simulation: Simulation): boolean {
  const { lease, today, settings } = simulation.shop;
  const effects = {
    moneyMoves: [{ accountId: LOCAL_BANK, currency: settings.currency, amount: -RENT }],
    amounts: { expenses: RENT },
  };
  const firstDate = lease.nextRentDate;
  while (lease.nextRentDate <= today && lease.nextRentDate <= lease.endDate) {
    recordEnteredTransaction(simulation, `rent of ${lease.nextRentDate}`, effects, lease.nextRentDate);
    lease.nextRentDate = getNextMonthEnd(lease.nextRentDate);
  }
  return lease.nextRentDate !== firstDate;
}

export async function enterLease(clerk: Clerk): Promise<void> {
  const { simulation } = clerk;
  const { lease, settings } = simulation.shop;
  await runCommand(clerk, saveRecurringExpense, {
    id: TEMPLATE_ID,
    accountId: LOCAL_BANK,
    currency: settings.currency,
    amount: typeAmount(simulation, RENT),
    period: 'monthly',
    nextDate: lease.nextRentDate,
    endDate: lease.endDate,
  });
}

/** Every device's background job posts it. */
export async function payDueRent(simulation: Simulation): Promise<void> {
  recordDueRent(simulation);
  for (const device of simulation.devices) await postDueRent(getOfficeClerk(simulation, device));
}

export async function postDueRent(clerk: Clerk): Promise<void> {
  await runCommand(clerk, postRecurringExpense, { id: TEMPLATE_ID });
}

/** Changes only the end date of the template, which has ended. */
async function extendLease(simulation: Simulation, device: Device): Promise<boolean> {
  const { shop, log } = simulation;
  const { lease } = shop;
  if (lease.nextRentDate <= lease.endDate || lease.nextRentDate <= shop.lockedThrough) return false;
  await syncAndReview(simulation);
  lease.endDate = getNextMonthEnd(lease.nextRentDate);
  log.addLine(`  the lease now ends on ${lease.endDate}`);
  recordDueRent(simulation);
  const clerk = getOfficeClerk(simulation, device);
  for (const { template, nextCycleDate } of await listRecurringExpenses(clerk.session))
    await runCommand(clerk, saveRecurringExpense, { ...template, nextDate: nextCycleDate, endDate: lease.endDate });
  return true;
}

export const RENT_EVENTS: ShopEvents = { 'lease extension': { weight: 2, run: extendLease } };
