import { updateCurrency } from '@retail/core/services/currencies';
import { syncAndReview } from '../devices/review';
import { addDays } from '../model/arithmetic';
import { DOLLAR } from '../model/catalog';
import { getOfficeClerk, runCommand, typeDollarRate } from '../staff/clerks';
import type { Simulation } from '../staff/simulation';
import { countByTyping } from './counts';
import { payDueRent } from './rent';
import { endShift } from './shifts';

/** Mostly the next day. The long breaks let debts age and lots expire. */
const DAY_GAPS = [1, 1, 1, 1, 1, 2, 3, 6, 25, 45];

async function changeDollarRate(simulation: Simulation): Promise<void> {
  const { random, shop, log, devices } = simulation;
  shop.setDollarRate(shop.getDollarRate() + random.nextInteger(-12, 12));
  log.addLine(`  the dollar costs ${shop.getDollarRate()}`);
  const input = { id: DOLLAR, decimals: 2, exchangeRate: typeDollarRate(simulation, shop.today) };
  await runCommand(getOfficeClerk(simulation, random.pickElement(devices)), updateCurrency, input);
  // The model has one rate.
  await syncAndReview(simulation);
}

export async function startNextDay(simulation: Simulation): Promise<void> {
  const { random, shop, log, devices } = simulation;
  shop.today = addDays(shop.today, random.pickElement(DAY_GAPS));
  for (const { clock } of devices) clock.setLocalTime(`${shop.today}T08:00`);
  log.addLine(shop.today);
  if (random.nextBoolean(0.4)) await changeDollarRate(simulation);
  await payDueRent(simulation);
}

export async function endDay(simulation: Simulation): Promise<void> {
  const { random, devices } = simulation;
  for (const device of devices) await endShift(simulation, device);
  if (random.nextBoolean(0.3)) await countByTyping(simulation, random.pickElement(devices), true);
}
