import { cpSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createTestBackup, openOwnerSession, restoreOver } from '../../../test/backupFixtures';
import {
  addTestBranch,
  createShopWithVan,
  readSyncedRows,
  receiveTestFile,
  sendChanges,
  writeTestFile,
} from '../../../test/changeFileFixtures';
import { editRecord, readRecord } from '../../../test/syncedShop';
import { listDocumentNumbers } from '../../../test/syncFixtures';
import { createTestCorePlatform, createTestSession } from '../../../test/testShop';
import { findRestoreTasks, restoreBackup } from '../../services/backup';
import type { Session } from '../../services/framework';
import { listReappliedChanges } from '../../services/sync';
import { removeBranchLink } from './branchCommands';

async function backUpForNewPhone(session: Session) {
  const platform = createTestCorePlatform();
  const backup = await createTestBackup(session, platform);
  return async () => {
    await restoreBackup(platform, backup);
    return openOwnerSession(platform);
  };
}

/** A copy of the data directory, which has the same device ID and local data. */
async function copyDataDirectory({ platform }) {
  const copy = createTestCorePlatform();
  cpSync(platform.dataDirectory, copy.dataDirectory, { recursive: true });
  return openOwnerSession(copy);
}

it('asks for a reply when a file leaves out what a restore lost', async () => {
  const { home, van, sellItem } = await createShopWithVan();
  const restored = await restoreOver(home, await createTestBackup(home));
  await sellItem(van);

  expect(await sendChanges(van, restored)).toMatchObject({ outcome: 'replyRequired' });
  expect(await listDocumentNumbers(restored)).toEqual([]);
});

it('asks on Home for a file to the van after a restore, and not for its pairing', async () => {
  const { home } = await createShopWithVan();

  const restored = await restoreOver(home, await createTestBackup(home));

  expect(await findRestoreTasks(restored)).toMatchObject({
    unpairedDeviceCodes: [],
    uncontactedBranches: [{ warehouseName: 'Van' }],
  });
});

it('stops asking for a file to the van once one is written', async () => {
  const { home } = await createShopWithVan();
  const restored = await restoreOver(home, await createTestBackup(home));

  await writeTestFile(restored);

  expect(await findRestoreTasks(restored)).toMatchObject({ uncontactedBranches: [] });
});

it("returns both sides' sales from after the backup", async () => {
  const { home, van, sellItem } = await createShopWithVan();
  const backup = await createTestBackup(home);
  await sellItem(home);
  await sellItem(van);
  await sendChanges(home, van);
  await sendChanges(van, home);
  const restored = await restoreOver(home, backup);

  await sendChanges(restored, van);
  const receipt = await sendChanges(van, restored);

  expect(receipt).toMatchObject({ documentCounts: [{ type: 'sale', count: 2 }] });
  expect(await readSyncedRows(restored)).toEqual(await readSyncedRows(van));
});

it("continues on a new phone that restored the van's backup", async () => {
  const { home, van, sellItem } = await createShopWithVan();
  await sellItem(van);
  const newVan = await (await backUpForNewPhone(van))();

  expect(await sendChanges(newVan, home)).toMatchObject({ documentCounts: [{ type: 'sale', count: 1 }] });
});

it('continues on a computer, which has no device record', async () => {
  const { home, van, sellItem } = await createShopWithVan();
  const platform = createTestCorePlatform();
  await restoreBackup(platform, { ...(await createTestBackup(home, platform)), isHostOnly: true });
  const computer = await openOwnerSession(platform);
  await sellItem(van);

  await sendChanges(computer, van);

  expect(await sendChanges(van, computer)).toMatchObject({ documentCounts: [{ type: 'sale', count: 1 }] });
});

it('takes the code from the owner when the backup predates the link', async () => {
  const home = await createTestSession();
  const restoreOnNewPhone = await backUpForNewPhone(home);
  const { branch, code } = await addTestBranch(home, 'Van');
  const restored = await restoreOnNewPhone();

  await receiveTestFile(restored, await writeTestFile(branch), { code });
  await sendChanges(restored, branch);
  await sendChanges(branch, restored);

  expect(await readSyncedRows(restored)).toEqual(await readSyncedRows(branch));
});

it('keeps a link removed', async () => {
  const { home, van, linkId } = await createShopWithVan();
  const backup = await createTestBackup(home);
  await removeBranchLink(home, linkId);

  await expect(sendChanges(van, await restoreOver(home, backup))).rejects.toMatchObject({ code: 'branchLinkRemoved' });
});

it('lists a deletion that the file would apply again, and lets the owner keep the record on both sides', async () => {
  const { home, van, item } = await createShopWithVan();
  const backup = await createTestBackup(home);
  await editRecord(home, item, { isDeleted: true });
  await sendChanges(home, van);
  const restored = await restoreOver(home, backup);
  await sendChanges(restored, van);
  const path = await writeTestFile(van);

  expect(await receiveTestFile(restored, path)).toMatchObject({ outcome: 'reviewRequired' });
  expect((await listReappliedChanges(restored, {})).rows).toMatchObject([{ id: item.id, isDeletion: true }]);
  await receiveTestFile(restored, path, { restoreDecision: { keepsRestored: true } });
  await sendChanges(restored, van);

  expect([(await readRecord(restored, item)).isDeleted, (await readRecord(van, item)).isDeleted]).toEqual([
    false,
    false,
  ]);
});

it.each([
  { firstSender: 'the copy', order: ['copy', 'van', 'copy', 'van'] },
  { firstSender: 'the other side', order: ['van', 'copy', 'van'] },
])('repairs an older copy of a data directory when $firstSender sends first', async ({ order }) => {
  const { home, van, sellItem } = await createShopWithVan();
  const copy = await copyDataDirectory(home);
  await sellItem(home);
  await sendChanges(home, van);
  await sellItem(van);
  await sendChanges(van, home);
  await sendChanges(home, van);
  copy.platform.clock.advanceBy(60_000);

  for (const sender of order) await (sender === 'van' ? sendChanges(van, copy) : sendChanges(copy, van));

  expect(await listDocumentNumbers(copy)).toHaveLength(2);
});
