import { copyFileSync } from 'node:fs';
import { createTemporaryFilePath, type CorePlatform } from '../src/platform';
import type { Session, Shop } from '../src/services/framework';
import { listBranchStatuses } from '../src/services/sync';
import {
  addBranch,
  getBranchCode,
  joinShopFromFile,
  receiveChangeFile,
  writeChangeFile,
  type ReceiveRequest,
} from '../src/sync';
import { openOwnerSession } from './backupFixtures';
import { addItem, addSale } from './fixtures';
import { createTestCorePlatform, createTestSession, openTestShop } from './testShop';

/** Copies a file to `platform`, as the share sheet and the file picker do. */
export async function copyToDevice(platform: CorePlatform, sourcePath: string) {
  const path = await createTemporaryFilePath(platform, 'received.retailchanges');
  copyFileSync(sourcePath, path);
  return path;
}

/** Requires a single link: the IDs of two that were added in one millisecond are in random order. */
export async function getBranchStatus(session: Session) {
  const statuses = await listBranchStatuses(session);
  if (statuses.length > 1) throw new Error(`Expected one branch link: linkCount=${statuses.length}`);
  return statuses[0];
}

/** The path of a new file for the only link of `sender`. */
export async function writeTestFile(sender: Session, isComplete = false) {
  return (await writeChangeFile(sender, { linkId: (await getBranchStatus(sender)).linkId, isComplete })).path;
}

export async function receiveTestFile(receiver: Session, path: string, request: Partial<ReceiveRequest> = {}) {
  return receiveChangeFile(receiver, { path: await copyToDevice(receiver.platform, path), ...request });
}

export async function sendChanges(sender: Session, receiver: Session) {
  return receiveTestFile(receiver, await writeTestFile(sender));
}

/** The owner's session on a new phone that has joined from the file at `path`. */
export async function joinFromTestFile(path: string, code: string, platform = createTestCorePlatform()) {
  const emptyShop = await openTestShop(platform);
  await joinShopFromFile(emptyShop, { path: await copyToDevice(platform, path), code });
  await emptyShop.database.close();
  return openOwnerSession(platform);
}

/** Adds a warehouse of that `name` with a phone that `home` has heard from. */
export async function addTestBranch(home: Session, name: string, platform = createTestCorePlatform()) {
  const linkId = await addBranch(home, { isNewWarehouse: true, name });
  const code = await getBranchCode(home, linkId);
  const branch = await joinFromTestFile((await writeChangeFile(home, { linkId })).path, code, platform);
  await sendChanges(branch, home);
  return { branch, linkId, code };
}

/** A shop with the code M and its van. `sellItem` sells a service, which needs no stock. */
export async function createShopWithVan() {
  const home = await createTestSession();
  const item = await addItem(home, { isService: true });
  const { branch: van, linkId, code } = await addTestBranch(home, 'Van');
  const sellItem = (session: Session) => addSale(session, [{ itemId: item.id, quantity: '1' }]);
  return { home, van, linkId, code, item, sellItem };
}

export async function readSyncedRows({ database }: Shop) {
  const readRows = async (tableName) =>
    (await database.reader.selectFrom(tableName).select('data').orderBy('id').execute()).map(({ data }) =>
      JSON.parse(data),
    );
  return { documents: await readRows('posted_documents'), records: await readRows('master_data') };
}
