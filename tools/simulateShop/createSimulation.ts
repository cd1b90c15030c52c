import { getMasterRecord, type Session } from '@retail/core/services/framework';
import { createFakeClock } from '@retail/core/test/fakeClock';
import { addUser } from '@retail/core/test/fixtures';
import { joinTestDevice, startTestHost } from '@retail/core/test/syncFixtures';
import { createTestCorePlatform, setUpTestShop } from '@retail/core/test/testShop';
import { createRandom } from '../seed/random';
import type { EventLog } from './EventLog';
import { SHOP_SETTINGS } from './model/catalog';
import { RealShop } from './model/RealShop';
import type { Device, Simulation, User } from './staff/simulation';

const MISTAKE_RATES = [0, 0.2, 0.4, 0.4, 0.6, 0.6];

function createPlatform(date: string): ReturnType<typeof createTestCorePlatform> {
  return { ...createTestCorePlatform(), clock: createFakeClock(`${date}T08:00`) };
}

async function buildDevice(session: Session, clock: Device['clock']): Promise<Device> {
  const { code, cashRegisterId } = await getMasterRecord(session.database.reader, 'device', session.deviceId);
  return { code, session, clock, drawerId: `drawer${code}`, cashRegisterId, shift: null, cashCounts: [] };
}

async function setUpDevices({ settings, today }: RealShop, deviceCount: number): Promise<Simulation['devices']> {
  const firstPlatform = createPlatform(today);
  const session = await setUpTestShop(firstPlatform, { baseCurrency: settings.currency });
  const firstDevice = await buildDevice(session, firstPlatform.clock);
  const devices: Simulation['devices'] = [firstDevice];
  while (devices.length < deviceCount) {
    firstDevice.host ??= await startTestHost(session);
    const platform = createPlatform(today);
    devices.push(await buildDevice(await joinTestDevice(firstDevice.host, platform), platform.clock));
  }
  return devices;
}

async function hireUser({ session }: Device, role: 'manager' | 'cashier', name: string): Promise<User> {
  return { id: (await addUser(session, role, { name })).userId, name };
}

/** A new shop with its devices and users, and empty books. */
export async function createSimulation(seed: number, log: EventLog, deviceCount: number): Promise<Simulation> {
  const random = createRandom(seed);
  const shop = new RealShop(random.pickElement(SHOP_SETTINGS));
  const devices = await setUpDevices(shop, deviceCount);
  const [device] = devices;
  return {
    random,
    log,
    shop,
    devices,
    hasUnsyncedChanges: deviceCount > 1,
    syncedSequence: 0,
    syncCount: 0,
    conflicts: [],
    owner: { id: device.session.userId, name: 'Omar' },
    manager: await hireUser(device, 'manager', 'Mona'),
    cashiers: [await hireUser(device, 'cashier', 'Sara'), await hireUser(device, 'cashier', 'Zaid')],
    papers: [],
    eventCount: 0,
    mistakeRate: random.pickElement(MISTAKE_RATES),
    stockCounts: [],
    closedShifts: [],
    revaluationDates: [],
    ambiguousPartyIds: new Set(),
  };
}
