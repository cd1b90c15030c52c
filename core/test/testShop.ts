import { createNodePlatform } from '../src/node';
import type { CorePlatform } from '../src/platform';
import { openShop, setUpShop, type SetupInput } from '../src/services/startup';
import { createTemporaryDirectory, registerCleanup } from './cleanup';
import { createFakeClock } from './fakeClock';

export const OWNER_PIN = '1234';

export function createTestCorePlatform() {
  const dataDirectory = createTemporaryDirectory();
  return { ...createNodePlatform(dataDirectory), clock: createFakeClock(), dataDirectory };
}

/** Opens the platform's database, which is empty unless the test has used it. */
export async function openTestShop<Platform extends CorePlatform>(platform: Platform) {
  const shop = await openShop(platform);
  registerCleanup(() => shop.database.close());
  return { ...shop, platform };
}

/** Completes the first run on `platform` and returns the owner's session. */
export async function setUpTestShop<Platform extends CorePlatform>(
  platform: Platform,
  setup: Partial<SetupInput> = {},
) {
  const shop = await openTestShop(platform);
  const owner = await setUpShop(shop, {
    businessName: 'Al Noor',
    baseCurrency: 'IQD',
    vatRate: '0',
    deviceCode: 'M',
    ownerName: 'Omar',
    pin: OWNER_PIN,
    pinConfirmation: OWNER_PIN,
    ...setup,
  });
  return { ...shop, userId: owner.id };
}

/** The owner's session in a new shop: IQD, no VAT, device code M, on 15 April 2027. */
export function createTestSession(setup: Partial<SetupInput> = {}) {
  return setUpTestShop(createTestCorePlatform(), setup);
}
