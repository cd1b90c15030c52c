import { getMasterRecord } from '@retail/core/services/framework';
import { addUser } from '@retail/core/test/fixtures';
import { createTestCorePlatform, setUpTestShop } from '@retail/core/test/testShop';
import { createRandom } from '../seed/random';
import type { EventLog } from './EventLog';
import { SHOP_SETTINGS } from './model/catalog';
import { RealShop } from './model/RealShop';
import type { Device, Simulation, User } from './staff/simulation';

const MISTAKE_RATES = [0, 0.2, 0.4, 0.4, 0.6, 0.6];

async function setUpFirstDevice({ settings, today }: RealShop): Promise<Device> {
  const platform = createTestCorePlatform();
  platform.clock.setLocalTime(`${today}T08:00`);
  const session = await setUpTestShop(platform, { baseCurrency: settings.currency });
  const { code, cashRegisterId } = await getMasterRecord(session.database.reader, 'device', session.deviceId);
  return {
    code,
    session,
    clock: platform.clock,
    drawerId: `drawer${code}`,
    cashRegisterId,
    shift: null,
    cashCounts: [],
  };
}

async function hireUser({ session }: Device, role: 'manager' | 'cashier', name: string): Promise<User> {
  return { id: (await addUser(session, role, { name })).userId, name };
}

/** A new shop with one device, its users, and empty books. */
export async function createSimulation(seed: number, log: EventLog): Promise<Simulation> {
  const random = createRandom(seed);
  const shop = new RealShop(random.pickElement(SHOP_SETTINGS));
  const device = await setUpFirstDevice(shop);
  return {
    random,
    log,
    shop,
    devices: [device],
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
