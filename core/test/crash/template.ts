import path from 'node:path';
import { createNodePlatform } from '../../src/node';
import { createLocalBackup, storeBackupPassword } from '../../src/services/backup';
import type { Session } from '../../src/services/framework';
import { BACKUP_PASSWORD } from '../backupFixtures';
import { createFakeClock } from '../fakeClock';
import { addItem, addPurchase, addSale } from '../fixtures';
import { activateTestShop } from '../licenseFixtures';
import { joinTestDevice, startTestHost } from '../syncFixtures';
import { setUpTestShop } from '../testShop';

const ITEM_ID = '01900000-0000-7000-8000-000000000001';

export type DeviceName = 'host' | 'client' | 'new';

export function createDevicePlatform(directory: string, deviceName: DeviceName) {
  return { ...createNodePlatform(path.join(directory, deviceName)), clock: createFakeClock() };
}

export function sellItem(session: Session, businessDate: string | null = null) {
  return addSale(session, [{ itemId: ITEM_ID, quantity: '1' }], { businessDate });
}

export function purchaseItem(session: Session, businessDate: string) {
  return addPurchase(session, [{ itemId: ITEM_ID, quantity: '50', unitPrice: '600' }], { businessDate });
}

/** A host with the sales M-S-1 to M-S-3 and a backup of the first, and a paired client with two unsent sales. */
export async function createTemplate(directory: string) {
  const host = await setUpTestShop(createDevicePlatform(directory, 'host'));
  await activateTestShop(host);
  await storeBackupPassword(host, BACKUP_PASSWORD);
  await addItem(host, { id: ITEM_ID });
  await purchaseItem(host, '2026-12-31');
  await sellItem(host);
  const client = await joinTestDevice(await startTestHost(host), createDevicePlatform(directory, 'client'));
  await createLocalBackup(host, BACKUP_PASSWORD);
  for (const seller of [host, host, client, client]) await sellItem(seller);
}
