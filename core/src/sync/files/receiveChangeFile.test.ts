import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { invertByte } from '../../../test/backupFixtures';
import {
  addTestBranch,
  copyToDevice,
  createShopWithVan,
  getBranchStatus,
  joinFromTestFile,
  readSyncedRows,
  receiveTestFile,
  sendChanges,
  writeTestFile,
} from '../../../test/changeFileFixtures';
import { addItem, addPurchase, addUser, runApproved } from '../../../test/fixtures';
import { editRecord, readRecord } from '../../../test/syncedShop';
import { listDocumentNumbers } from '../../../test/syncFixtures';
import { createTestSession } from '../../../test/testShop';
import { insertBlock, runWithBlockFile } from '../../services/backup';
import { getSyncOverview, revokeDevice } from '../../services/sync';
import { addBranch, getBranchCode, removeBranchLink } from './branchCommands';
import { receiveChangeFile } from './receiveChangeFile';
import { writeChangeFile } from './writeChangeFile';

const DAY_MS = 24 * 60 * 60_000;

function editManifest({ platform }, path: string, password: string, jsonPath: string, value: number) {
  return runWithBlockFile(platform, { path, password }, (connection) =>
    connection.execute('UPDATE backup.manifest SET data = json_set(data, ?, ?)', [jsonPath, value]),
  );
}

describe('merging', () => {
  it('gives both sides the same rows after a file in each direction', async () => {
    const { home, van, item, sellItem } = await createShopWithVan();
    await sellItem(van);
    await sellItem(home);
    await editRecord(home, item, { name: 'Delivery' });

    await sendChanges(van, home);
    await sendChanges(home, van);

    expect(await listDocumentNumbers(van)).toHaveLength(2);
    expect(await readSyncedRows(van)).toEqual(await readSyncedRows(home));
  });

  it('reports what the file brought', async () => {
    const { home, van, item, sellItem } = await createShopWithVan();
    await sellItem(van);
    await sendChanges(van, home);
    await sellItem(van);
    await sellItem(van);
    await editRecord(van, item, { name: 'Delivery' });

    expect(await sendChanges(van, home)).toMatchObject({
      outcome: 'stored',
      documentCounts: [{ type: 'sale', count: 2 }],
      recordCount: 1,
      conflictCount: 0,
      deadLetterCount: 0,
    });
  });

  it('logs two edits of one field as a conflict, and keeps the later on both sides', async () => {
    const { home, van, item } = await createShopWithVan();
    await editRecord(home, item, { name: 'Earlier' });
    van.platform.clock.advanceBy(60_000);
    await editRecord(van, item, { name: 'Later' });
    const crossingPath = await writeTestFile(home);

    const receipt = await sendChanges(van, home);
    await receiveTestFile(van, crossingPath);

    expect(receipt).toMatchObject({ conflictCount: 1 });
    expect([(await readRecord(home, item)).name, (await readRecord(van, item)).name]).toEqual(['Later', 'Later']);
  });

  it('keeps edits of different fields, also when the files cross', async () => {
    const { home, van, item } = await createShopWithVan();
    await editRecord(home, item, { name: 'Delivery' });
    await editRecord(van, item, { minimumStockThousandths: 5000 });
    const crossingPath = await writeTestFile(home);

    await sendChanges(van, home);
    await receiveTestFile(van, crossingPath);

    expect(await readRecord(van, item)).toMatchObject({ name: 'Delivery', minimumStockThousandths: 5000 });
    expect(await readSyncedRows(van)).toEqual(await readSyncedRows(home));
  });

  it('brings back a deleted item that the other side has bought', async () => {
    const home = await createTestSession();
    const item = await addItem(home);
    const { branch } = await addTestBranch(home, 'Van');
    await editRecord(home, item, { isDeleted: true });
    await addPurchase(branch, [{ itemId: item.id, quantity: '50', unitPrice: '600' }]);

    await sendChanges(branch, home);

    expect(await readRecord(home, item)).toMatchObject({ isDeleted: false });
  });

  it('keeps an invalid document as a dead letter, and stores the others', async () => {
    const { home, van, code, sellItem } = await createShopWithVan();
    await sellItem(van);
    const path = await writeTestFile(van);
    const json = JSON.stringify([{ id: 'invalid', _deleted: false, type: 'sale' }]);
    await runWithBlockFile(van.platform, { path, password: code }, async (connection) => {
      await insertBlock(connection, {
        tableName: 'posted_documents',
        lastSequence: 9,
        lastId: 'invalid',
        rowCount: 1,
        json,
      });
      await connection.execute(
        "UPDATE backup.manifest SET data = json_set(data, '$.rowCount', data ->> 'rowCount' + 1)",
      );
    });

    expect(await receiveTestFile(home, path)).toMatchObject({
      documentCounts: [{ type: 'sale', count: 1 }],
      deadLetterCount: 1,
    });
  });

  it('relays the sales of one branch to another', async () => {
    const { home, van, sellItem } = await createShopWithVan();
    const { branch, linkId } = await addTestBranch(home, 'Basra');
    const sale = await sellItem(van);
    await sendChanges(van, home);

    await receiveTestFile(branch, (await writeChangeFile(home, { linkId })).path);

    expect(await listDocumentNumbers(branch)).toEqual([sale.number]);
  });
});

describe('what a file carries', () => {
  it('sends back nothing that came from the other side, and nothing that it acknowledged', async () => {
    const { home, van, linkId, sellItem } = await createShopWithVan();
    await sellItem(van);
    await sendChanges(van, home);

    expect((await writeChangeFile(home, { linkId })).rowCount).toBe(0);
  });

  it('repairs a lost file with the next one', async () => {
    const { home, van, sellItem } = await createShopWithVan();
    await sellItem(van);
    await writeTestFile(van);
    await sellItem(van);

    expect(await sendChanges(van, home)).toMatchObject({ documentCounts: [{ type: 'sale', count: 2 }] });
  });

  it('stores nothing from a repeated file', async () => {
    const { home, van, sellItem } = await createShopWithVan();
    await sellItem(van);
    const path = await writeTestFile(van);
    await receiveTestFile(home, path);

    expect(await receiveTestFile(home, path)).toMatchObject({ outcome: 'outdated' });
    expect(await listDocumentNumbers(home)).toHaveLength(1);
  });

  it('keeps the newer edit when an older file arrives late', async () => {
    const { home, van, item } = await createShopWithVan();
    await editRecord(van, item, { name: 'First' });
    const latePath = await writeTestFile(van);
    await editRecord(van, item, { name: 'Second' });
    await sendChanges(van, home);

    expect(await receiveTestFile(home, latePath)).toMatchObject({ outcome: 'outdated' });
    expect((await readRecord(home, item)).name).toBe('Second');
  });

  it('stores the rest when an interrupted file is received again', async () => {
    const { home, van, item, sellItem } = await createShopWithVan();
    await editRecord(van, item, { name: 'Delivery' });
    await sellItem(van);
    const path = await writeTestFile(van);
    const onProgress = () => {
      throw new Error('Cancelled');
    };
    await expect(receiveTestFile(home, path, { onProgress })).rejects.toThrow('Cancelled');

    expect(await receiveTestFile(home, path)).toMatchObject({ documentCounts: [{ type: 'sale', count: 1 }] });
  });

  it("has no readable text of the shop's data", async () => {
    const { home } = await createShopWithVan();

    const content = readFileSync(await writeTestFile(home, true), 'latin1');

    expect(content).not.toMatch(/Al Noor|SQLite|businessId/);
  });
});

describe('refused files', () => {
  it.each([
    { name: 'is cut inside a page', code: 'changeFileIncomplete', alter: (path) => truncateSync(path, 10_000) },
    {
      name: 'lacks its last page',
      code: 'changeFileDamaged',
      alter: (path) => truncateSync(path, statSync(path).size - 4096),
    },
    { name: 'has a wrong byte in its rows', code: 'changeFileDamaged', alter: (path) => invertByte(path, 8000) },
    { name: 'has a wrong last byte', code: 'changeFileDamaged', alter: (path) => invertByte(path, -1) },
    { name: 'is empty', code: 'changeFileIncomplete', alter: (path) => writeFileSync(path, '') },
    { name: 'is past the size limit', code: 'changeFileTooLarge', alter: (path) => truncateSync(path, 500_000_001) },
  ])('stores nothing from a file that $name', async ({ code, alter }) => {
    const { home, van, sellItem } = await createShopWithVan();
    await sellItem(van);
    const path = await copyToDevice(home.platform, await writeTestFile(van));
    alter(path);

    await expect(receiveChangeFile(home, { path })).rejects.toMatchObject({ code });
    expect(await listDocumentNumbers(home)).toEqual([]);
  });

  it.each(['$.formatVersion', '$.schemaVersion'])('refuses a newer %s', async (jsonPath) => {
    const { home, van, code } = await createShopWithVan();
    const path = await writeTestFile(van);
    await editManifest(van, path, code, jsonPath, 99);

    await expect(receiveTestFile(home, path)).rejects.toMatchObject({ code: 'changeFileTooNew' });
  });

  it("refuses another shop's file, also with its code", async () => {
    const other = await createShopWithVan();
    const home = await createTestSession();
    await addBranch(home, { isNewWarehouse: true, name: 'Van' });
    const path = await writeTestFile(other.van);

    await expect(receiveTestFile(home, path)).rejects.toMatchObject({ code: 'changeFileUnknown' });
    await expect(receiveTestFile(home, path, { code: other.code })).rejects.toMatchObject({
      code: 'changeFileOtherBusiness',
    });
  });

  it('refuses a file on the side that wrote it', async () => {
    const { home } = await createShopWithVan();

    await expect(receiveTestFile(home, await writeTestFile(home))).rejects.toMatchObject({
      code: 'changeFileOtherBranch',
      parameters: { name: 'Van' },
    });
  });

  it('refuses a file for another branch', async () => {
    const { home, linkId: vanLinkId } = await createShopWithVan();
    const { branch } = await addTestBranch(home, 'Basra');
    const { path } = await writeChangeFile(home, { linkId: vanLinkId });

    await expect(receiveTestFile(branch, path)).rejects.toMatchObject({
      code: 'changeFileOtherBranch',
    });
  });

  it('refuses the files of a removed link', async () => {
    const { home, van, linkId } = await createShopWithVan();
    await removeBranchLink(home, linkId);

    await expect(sendChanges(van, home)).rejects.toMatchObject({ code: 'branchLinkRemoved' });
  });
});

describe('a removed device', () => {
  it('has its files refused', async () => {
    const { home, van } = await createShopWithVan();
    await revokeDevice(home, { deviceId: van.deviceId });

    await expect(sendChanges(van, home)).rejects.toMatchObject({ code: 'changeFileSenderRevoked' });
  });

  it('gets no file', async () => {
    const { home, van } = await createShopWithVan();
    await revokeDevice(home, { deviceId: van.deviceId });

    await expect(writeTestFile(home)).rejects.toMatchObject({ code: 'changeFileAddresseeRevoked' });
  });

  it("is replaced by an unknown one only with a manager's approval", async () => {
    const { home, van, code } = await createShopWithVan();
    await revokeDevice(home, { deviceId: van.deviceId });
    const newVan = await joinFromTestFile(await writeTestFile(home, true), code);
    const path = await copyToDevice(home.platform, await writeTestFile(newVan));

    await expect(receiveChangeFile(home, { path })).rejects.toMatchObject({ code: 'changeFileNewSender' });
    expect(await runApproved(receiveChangeFile, home, { path })).toMatchObject({ outcome: 'stored' });
  });
});

describe('a cashier', () => {
  it('sends and receives', async () => {
    const { home, van } = await createShopWithVan();
    const { userId } = await addUser(home, 'cashier');
    await sendChanges(home, van);

    expect(await sendChanges({ ...van, userId }, { ...home, userId })).toMatchObject({ outcome: 'stored' });
  });

  it('neither sees nor enters a code, and writes no file for a new phone', async () => {
    const { home, van, linkId, code } = await createShopWithVan();
    const cashier = await addUser(home, 'cashier');
    const refusal = { code: 'permissionDenied' };

    await expect(getBranchCode(cashier, linkId)).rejects.toMatchObject(refusal);
    await expect(receiveTestFile(cashier, await writeTestFile(van), { code })).rejects.toMatchObject(refusal);
    await expect(writeTestFile(cashier, true)).rejects.toMatchObject(refusal);
  });
});

describe('status', () => {
  it('counts a sale until the other side acknowledges it', async () => {
    const { home, van, sellItem } = await createShopWithVan();
    await sellItem(home);
    await sendChanges(home, van);
    await sellItem(van);
    await sendChanges(van, home);
    const before = await getBranchStatus(van);

    await sendChanges(home, van);

    expect([before.unacknowledgedCount, (await getBranchStatus(van)).unacknowledgedCount]).toEqual([1, 0]);
  });

  it('asks to send after seven days, and then to receive', async () => {
    const { van } = await createShopWithVan();
    van.platform.clock.advanceBy(6 * DAY_MS);
    const steps = [(await getBranchStatus(van)).overdueStep];
    van.platform.clock.advanceBy(DAY_MS + 1000);
    steps.push((await getBranchStatus(van)).overdueStep);
    await writeTestFile(van);
    steps.push((await getBranchStatus(van)).overdueStep);

    expect(steps).toEqual([null, 'send', 'receive']);
  });

  it("gives the time of a device's last file as its last sync", async () => {
    const { home, van } = await createShopWithVan();
    van.platform.clock.advanceBy(DAY_MS);
    const { createdAt } = await sendChanges(van, home);

    expect((await getSyncOverview(home)).devices).toContainEqual(
      expect.objectContaining({ id: van.deviceId, lastSyncAt: createdAt }),
    );
  });
});
