import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { MAX_CLOCK_SKEW_MS } from '../../src/domain/clock';
import { runCleanups } from '../cleanup';
import { actionArbitrary, createScenario } from '../ledgerProperty/scenario';
import { editRecord, readRecord } from '../syncedShop';
import { checkConvergence } from './checkConvergence';
import { REQUEST_FAULTS, SimulatedDevice } from './SimulatedDevice';
import { SimulatedShop } from './SimulatedShop';

const STEP_COUNT = 140;
const HOUR_MS = 3_600_000;
const START_TIME = Date.parse('2027-04-15T09:00+03:00');

function createRandom(seed: number) {
  // The first outputs of neighboring seeds are similar.
  const generator = xoroshiro128plus(seed);
  generator.jump();
  return new fc.Random(generator);
}

function pickElement<Element>(random: fc.Random, elements: readonly Element[]) {
  return elements[random.nextInt(0, elements.length - 1)];
}

/** Each step acts on `device`, which is past its initial sync, or on `client`, which may not be. */
interface StepContext {
  shop: SimulatedShop;
  random: fc.Random;
  device: SimulatedDevice;
  client: SimulatedDevice;
  /** The simulated real time. Each device's clock can differ from it. */
  now: number;
}

function postRandomDocuments({ shop, random, device }: StepContext) {
  return shop.postDocuments(device, actionArbitrary.generate(random, undefined).value);
}

async function editRandomField({ shop: { scenario }, random, device: { session } }: StepContext) {
  const record = await readRecord(session, pickElement(random, [...scenario.items, ...scenario.parties]));
  const text = String(random.nextInt(100, 999));
  const editBaseUnit = (changes) => ({ units: [{ ...record.units[0], ...changes }, ...record.units.slice(1)] });
  const edits =
    record.kind === 'item'
      ? [editBaseUnit({ wholesalePrice: text }), editBaseUnit({ barcodes: [`${record.id}-${text}`] })]
      : [{ phone: text }, { note: text }];
  await editRecord(session, record, pickElement(random, [{ name: `Name ${text}` }, ...edits]));
}

function syncWithFaults({ shop, client }: StepContext) {
  if (client.isPartitioned || shop.hostDevice.isPartitioned) client.injectRequestFault('dropRequest', 1);
  return shop.tolerateFaults(() => shop.syncDevice(client));
}

const STEPS: Record<string, { weight: number; run(context: StepContext): unknown }> = {
  post: { weight: 50, run: postRandomDocuments },
  postWithFailedWrite: {
    weight: 4,
    run(context) {
      context.device.injectWriteFault(context.random.nextInt(1, 12));
      return postRandomDocuments(context);
    },
  },
  editRecord: { weight: 8, run: editRandomField },
  sync: { weight: 12, run: syncWithFaults },
  syncWithRequestFault: {
    weight: 8,
    run(context) {
      context.client.injectRequestFault(pickElement(context.random, REQUEST_FAULTS), context.random.nextInt(1, 9));
      return syncWithFaults(context);
    },
  },
  syncWithFailedWrite: {
    weight: 5,
    run(context) {
      const { shop, client, random } = context;
      pickElement(random, [client, shop.hostDevice]).injectWriteFault(random.nextInt(1, 20));
      return syncWithFaults(context);
    },
  },
  changePartitions: {
    weight: 4,
    run({ shop, random }) {
      for (const device of shop.devices) device.isPartitioned = random.nextInt(0, 5) === 0;
    },
  },
  setClock: {
    weight: 4,
    run: ({ device: { platform }, random, now }) =>
      platform.clock.advanceBy(now + random.nextInt(-1, 1) * (MAX_CLOCK_SKEW_MS / 2) - platform.clock.now()),
  },
  restart: { weight: 3, run: ({ shop, device }) => shop.restartDevice(device) },
  moveHost: { weight: 1, run: ({ shop, device }) => shop.moveHost(device) },
};
const WEIGHTED_STEPS = Object.values(STEPS).flatMap(({ weight, run }) => range(weight).map(() => run));

/** Draws the steps by weight, and inserts one backup, its restore and one host change, which are too slow to repeat. */
function planSteps(random: fc.Random) {
  const steps = range(STEP_COUNT).map(() => pickElement(random, WEIGHTED_STEPS));
  const insertStep = (minIndex, maxIndex, step) => steps.splice(random.nextInt(minIndex, maxIndex), 0, step);
  insertStep(STEP_COUNT / 2, STEP_COUNT, ({ shop }) =>
    shop.restoreDevice(shop.devices.find(({ backupPath }) => backupPath)),
  );
  insertStep(0, STEP_COUNT / 2, ({ shop, device }) => shop.backUpDevice(device));
  insertStep(0, STEP_COUNT, async ({ shop, client }) => {
    if (!(await shop.listUsableDevices()).includes(client)) await shop.syncDevice(client);
    await shop.moveHost(client);
  });
  return steps;
}

async function createShop(random: fc.Random) {
  const devices = range(random.nextInt(3, 4)).map(() => new SimulatedDevice(createRandom(random.nextInt(0, 2 ** 30))));
  const [firstDevice, ...newDevices] = devices;
  const scenario = await createScenario(firstDevice.platform);
  firstDevice.session = scenario.session;
  await firstDevice.startHosting();
  for (const device of newDevices) await device.start(scenario.session.userId);

  const shop = new SimulatedShop(scenario, devices);
  await shop.acknowledgeDocuments(firstDevice, 0);
  return shop;
}

/** Throws if the devices do not converge. Returns the document types that the run posted. */
export async function runSimulation(seed: number): Promise<string[]> {
  const random = createRandom(seed);
  try {
    const shop = await createShop(random);
    let now = START_TIME;
    for (const runStep of planSteps(random)) {
      const elapsedMs = pickElement(random, [0, 1000, HOUR_MS]);
      now += elapsedMs;
      for (const { platform } of shop.devices) platform.clock.advanceBy(elapsedMs);
      const device = pickElement(random, await shop.listUsableDevices());
      await runStep({ shop, random, now, device, client: pickElement(random, shop.clients) });
    }
    // Round 1 sends all changes to the host, round 2 to every client, and round 3 syncs the conflicts logged in round
    // 2.
    for (const client of range(3).flatMap(() => shop.clients)) await shop.syncDevice(client);
    await checkConvergence(shop);
    return uniq([...shop.acknowledgedDocuments.values()].map((data) => JSON.parse(data).type));
  } finally {
    await runCleanups();
  }
}
