import { inspect } from 'node:util';
import { runCleanups } from '@retail/core/test/cleanup';
import { uniq } from 'es-toolkit';
import type { SeedResult } from '../seededRuns';
import { listDifferences } from './comparisons';
import { createSimulation } from './createSimulation';
import { EventLog, formatValue } from './EventLog';
import { SHOP_EVENTS } from './events';
import { endDay, startNextDay } from './events/days';
import { openShopBooks } from './events/opening';
import { MISTAKE_NAMES } from './forms';
import { createClerk } from './staff/clerks';
import { completePaperwork, runDueSteps } from './staff/paperwork';
import type { Simulation } from './staff/simulation';

const DAY_COUNT = 9;
/** Each day takes longer with several devices. */
const SYNCED_DAY_COUNT = 6;
const DAILY_EVENT_COUNT = 10;

const WEIGHTED_EVENTS = Object.entries(SHOP_EVENTS).flatMap(([name, event]) =>
  Array.from({ length: event.weight }, () => ({ name, event })),
);

/** Everything that should happen in some run. */
export const COUNTED_NAMES = [...Object.keys(SHOP_EVENTS).map((name) => `event: ${name}`), ...MISTAKE_NAMES];

async function runEvent(simulation: Simulation): Promise<void> {
  const { random, log, devices } = simulation;
  for (;;) {
    const { name, event } = random.pickElement(WEIGHTED_EVENTS);
    if (event.needsSeveralDevices && devices.length === 1) continue;
    if (await event.run(simulation, random.pickElement(devices))) return log.incrementCount(`event: ${name}`);
  }
}

async function runDay(simulation: Simulation): Promise<void> {
  for (let index = 0; index < DAILY_EVENT_COUNT; index++) {
    await runEvent(simulation);
    simulation.eventCount++;
    for (const paper of simulation.papers) await runDueSteps(simulation, paper);
  }
  await endDay(simulation);
}

async function describeDifferences(simulation: Simulation, dates: readonly string[]): Promise<string[]> {
  const lines: string[] = [];
  for (const device of simulation.devices) {
    for (const date of dates) {
      for (const { name, model, books } of await listDifferences(
        createClerk(simulation, device, simulation.owner),
        date,
      ))
        lines.push(`Device ${device.code}, end of ${date}, ${name}: model=${model}, books=${books}`);
    }
  }
  return lines;
}

/** Returns the differences between the books and the model. */
export async function runShop(simulation: Simulation): Promise<string[]> {
  const { random, log, shop, devices, owner, mistakeRate } = simulation;
  log.addLine(`${shop.today} ${formatValue({ ...shop.settings, mistakeRate })}`);
  await openShopBooks(createClerk(simulation, devices[0], owner));
  for (let dayIndex = 0; dayIndex < (devices.length > 1 ? SYNCED_DAY_COUNT : DAY_COUNT); dayIndex++) {
    await runDay(simulation);
    await startNextDay(simulation);
  }
  await completePaperwork(simulation);

  const dates = uniq(shop.listTransactions().map(({ date }) => date));
  const differences = await describeDifferences(simulation, [
    simulation.revaluationDates[0] ?? random.pickElement(dates),
    shop.today,
  ]);
  // The first date with a difference shows which part of the log to read.
  for (const date of differences.length > 0 ? dates : []) {
    const earliestDifferences = await describeDifferences(simulation, [date]);
    if (earliestDifferences.length > 0) return uniq([...earliestDifferences, ...differences]);
  }
  return differences;
}

/** Runs one shop. A failure is the log of its events, followed by what went wrong. */
export async function runSimulation(seed: number, deviceCount = 1): Promise<SeedResult> {
  const log = new EventLog();
  const problems = await createSimulation(seed, log, deviceCount)
    .then(runShop)
    .catch((error: unknown) => [inspect(error)]);
  await runCleanups();
  const failure = [...log.lines, '', ...problems.map((problem) => `Seed ${seed}: ${problem}`)].join('\n');
  return { counts: log.counts, failure: problems.length > 0 ? failure : undefined };
}
