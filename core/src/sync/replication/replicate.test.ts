import { cpSync } from 'node:fs';
import { range } from 'es-toolkit';
import { createRxDatabase } from 'rxdb/plugins/core';
import { replicateRxCollection } from 'rxdb/plugins/replication';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { firstValueFrom } from 'rxjs';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory, registerCleanup } from '../../../test/cleanup';
import { readAccountTotals, readBatches } from '../../../test/fixtures';
import { readCollection } from '../../../test/secondDevice';
import { createSyncedShop, editRecord, readRecord } from '../../../test/syncedShop';
import {
  getRequestPath,
  InjectedFailure,
  interceptTraffic,
  listDocumentNumbers,
  loopbackNetwork,
  pairNewDevice,
  recordTraffic,
  startTestHost,
  syncDevices,
} from '../../../test/syncFixtures';
import { openTestShop } from '../../../test/testShop';
import { COLLECTION_SCHEMA } from '../../database';
import { createNodePlatform } from '../../node';
import { createLocalBackup, restoreBackup } from '../../services/backup';
import { listMasterRecords, runWrite, saveMasterRecords } from '../../services/framework';
import { findOwnerSession } from '../../services/startup';
import {
  cancelJoin,
  countUnsentChanges,
  getLastSequences,
  getSyncRole,
  listDeadLetters,
  saveDeadLetter,
} from '../../services/sync';
import { connectToHost } from '../connectToHost';
import { pairWithHost } from '../pairing/pairWithHost';
import { syncOnce } from '../syncClient';

/** Stores a document without validation or projection, as another version of the app might. */
function insertRawDocument({ database }, document) {
  const row = { id: document.id, revision: '1-a', lastWriteTime: 1, isRemoved: 0, data: JSON.stringify(document) };
  return database.runTransaction(({ db }) => db.insertInto('posted_documents').values(row).execute());
}

/** A network that disconnects instead of delivering the response to the request number `count` for `path`. */
function dropResponse(path: string, count = 1) {
  let requestCount = 0;
  return interceptTraffic({
    onRequest(bytes, forward) {
      if (getRequestPath(bytes) === path) requestCount++;
      forward(bytes);
    },
    onResponse: (bytes, forward, socket) => (requestCount === count ? socket.close() : forward(bytes)),
  });
}

it('shows 3 on both devices after they sold 3 and 4 of 10 offline', async () => {
  const { host, client, item, sellItem } = await createSyncedShop();
  await sellItem(host, '3');
  await sellItem(client, '4');

  await syncDevices(client);

  expect(await readBatches(host, item.id)).toMatchObject([{ quantityThousandths: 3000 }]);
  expect(await readBatches(client, item.id)).toMatchObject([{ quantityThousandths: 3000 }]);
});

it('counts a new sale as unsent', async () => {
  const { client, sellItem } = await createSyncedShop();

  await sellItem(client);

  expect(await countUnsentChanges(client.database.reader)).toBe(1);
});

it('counts nothing as unsent after a sync', async () => {
  const { client, sellItem } = await createSyncedShop();
  await sellItem(client);

  await syncDevices(client);

  expect(await countUnsentChanges(client.database.reader)).toBe(0);
});

it("replicates with RxDB's own replicateRxCollection", async () => {
  const { host, client, sellItem } = await createSyncedShop();
  const rxDatabase = await createRxDatabase({
    name: 'standard-client',
    storage: getRxStorageMemory(),
    multiInstance: false,
  });
  registerCleanup(() => rxDatabase.close());
  const { documents } = await rxDatabase.addCollections({ documents: { schema: COLLECTION_SCHEMA } });
  await documents.insert(await sellItem(client));
  const [puller, pusher] = [await connectToHost(client, loopbackNetwork), await connectToHost(client, loopbackNetwork)];
  const collection = 'posted_documents';

  await replicateRxCollection({
    collection: documents,
    replicationIdentifier: 'lan',
    live: false,
    pull: {
      handler: (checkpoint = { sequence: 0 }, batchSize) =>
        puller.call('masterChangesSince', { collection, checkpoint, batchSize }),
    },
    push: { handler: (rows) => pusher.call('masterWrite', { collection, rows }) },
  }).awaitInitialReplication();

  expect(await listDocumentNumbers(host)).toEqual(['A-S-1', 'M-O-1']);
  expect(await documents.find({ selector: { number: 'M-O-1' } }).exec()).toHaveLength(1);
});

describe("RxDB's limit on open collections", () => {
  async function openFourDevices() {
    const shop = await createSyncedShop();
    await pairNewDevice(shop.host);
    return { ...shop, fourthDevice: await pairNewDevice(shop.host) };
  }

  it('refuses a fifth database in one process', async () => {
    const { host } = await openFourDevices();

    await expect(pairNewDevice(host)).rejects.toMatchObject({ code: 'COL23' });
  });

  it('leaves the four open databases able to sync', async () => {
    const { host, client, fourthDevice, sellItem } = await openFourDevices();
    await sellItem(client);
    await expect(pairNewDevice(host)).rejects.toThrow();

    await syncDevices(client, fourthDevice);

    expect(await listDocumentNumbers(fourthDevice)).toEqual(['A-S-1', 'M-O-1']);
  });
});

it('splits changes that together exceed the request limit', async () => {
  const { host, client } = await createSyncedShop();
  const settings = range(9).map((index) => ({ id: `setting:${index}`, value: 'x'.repeat(1_000_000) }));
  await runWrite(client, (context) => saveMasterRecords(context, 'featureSetting', settings));

  await syncDevices(client);

  expect((await readRecord(host, { kind: 'featureSetting', id: 'setting:8' })).value).toHaveLength(1_000_000);
});

describe('failed writes', () => {
  it('pulls a page again after the client failed to write it', async () => {
    const { host, client, sellItem } = await createSyncedShop();
    await sellItem(host);
    client.platform.faults.shouldFail = (statement) => statement.includes('INTO journal_lines');
    await expect(syncDevices(client)).rejects.toThrow(InjectedFailure);
    client.platform.faults.shouldFail = () => false;

    await syncDevices(client);

    expect(await listDocumentNumbers(client)).toEqual(['M-O-1', 'M-S-1']);
  });

  it('pushes a page again after the host failed to write it', async () => {
    const { host, client, sellItem } = await createSyncedShop();
    await sellItem(client);
    host.platform.faults.shouldFail = (statement) => statement === 'COMMIT';
    await expect(syncDevices(client)).rejects.toMatchObject({ code: 'hostFailed' });
    host.platform.faults.shouldFail = () => false;

    await syncDevices(client);

    expect(await listDocumentNumbers(host)).toEqual(['A-S-1', 'M-O-1']);
  });
});

describe('posted documents', () => {
  it('pulls a document that was written after the clock moved back', async () => {
    const { host, client, sellItem } = await createSyncedShop();
    host.platform.clock.setLocalTime('2027-04-15T05:00');
    const { id } = await sellItem(host);
    await host.database.runTransaction(({ db }) =>
      db.updateTable('posted_documents').set({ lastWriteTime: 1 }).where('id', '=', id).execute(),
    );

    await syncDevices(client);

    expect(await listDocumentNumbers(client)).toEqual(['M-O-1', 'M-S-1']);
  });

  it('emits a change with its sequence as the checkpoint', async () => {
    const { host, sellItem } = await createSyncedShop();
    const { posted_documents: lastSequence } = await getLastSequences(host.database.reader);
    const change = firstValueFrom(host.database.rxDatabase.posted_documents.storageInstance.changeStream());

    await sellItem(host);

    expect((await change).checkpoint).toEqual({ sequence: lastSequence + 1 });
  });

  it('counts a sale once when its acknowledgement is lost', async () => {
    const { host, client, sellItem } = await createSyncedShop();
    await sellItem(client);
    await expect(syncOnce(client, dropResponse('/v1/masterWrite'))).rejects.toMatchObject({ code: 'hostUnreachable' });

    await syncDevices(client);

    expect(await readAccountTotals(host)).toMatchObject({ sales: -1000 });
    expect(await readAccountTotals(client)).toMatchObject({ sales: -1000 });
  });

  it.each([
    ['update', { note: 'Altered' }],
    ['delete', { _deleted: true }],
  ])('does not let a peer %s one', async (_, changes) => {
    const { host, client, sellItem } = await createSyncedShop();
    const assumedMasterState = { ...(await sellItem(host)), _deleted: false };
    const readRows = () => host.database.reader.selectFrom('posted_documents').selectAll().execute();
    const originalRows = await readRows();
    const connection = await connectToHost(client, loopbackNetwork);

    await connection.call('masterWrite', {
      collection: 'posted_documents',
      rows: [{ assumedMasterState, newDocumentState: { ...assumedMasterState, ...changes } }],
    });

    expect(await readRows()).toEqual(originalRows);
  });
});

describe('master data', () => {
  it.each([
    ['host', 'client'],
    ['client', 'host'],
  ])('keeps the newer version of the %s over the older one of the %s', async (newerSide, olderSide) => {
    const shop = await createSyncedShop();
    shop[newerSide].platform.clock.advanceBy(60_000);
    await editRecord(shop[newerSide], shop.item, { name: 'Newer' });
    await editRecord(shop[olderSide], shop.item, { name: 'Older' });

    await syncDevices(shop.client);

    expect(await readRecord(shop.host, shop.item)).toMatchObject({ name: 'Newer' });
    expect(await readRecord(shop.client, shop.item)).toMatchObject({ name: 'Newer' });
  });
});

describe('a host that lost documents', () => {
  it('has no sync role after a restore', async () => {
    const { host } = await createSyncedShop();
    const password = 'correct horse';
    const { path } = await createLocalBackup(host, password);
    await host.server.stop();

    await restoreBackup(host.platform, { path, password }, host);

    expect(await getSyncRole((await openTestShop(host.platform)).database.reader)).toEqual({ type: 'off' });
  });

  it('gets them back after a restore and a new pairing', async () => {
    const { host, client, sellItem } = await createSyncedShop();
    const password = 'correct horse';
    const { path } = await createLocalBackup(host, password);
    await sellItem(client);
    await syncDevices(client);
    await host.server.stop();
    await restoreBackup(host.platform, { path, password }, host);
    const restoredShop = await openTestShop(host.platform);
    const restoredHost = await startTestHost({ ...restoredShop, userId: host.userId });
    await sellItem(restoredHost);

    await pairWithHost(client, loopbackNetwork, { pairingCode: await restoredHost.createCode() });
    await syncDevices(client);

    expect(await listDocumentNumbers(restoredHost)).toEqual(['A-S-1', 'M-O-1', 'M-S-1']);
    expect(await listDocumentNumbers(client)).toEqual(['A-S-1', 'M-O-1', 'M-S-1']);
  });

  it('gets them back after it starts on an older copy of its data directory', async () => {
    const { host, client, sellItem } = await createSyncedShop();
    const copyDirectory = createTemporaryDirectory();
    cpSync(host.platform.dataDirectory, copyDirectory, { recursive: true });
    await sellItem(client);
    await syncDevices(client);
    await host.server.stop();
    const olderHost = await startTestHost(
      await openTestShop({ ...createNodePlatform(copyDirectory), clock: host.platform.clock }),
    );

    await syncDevices(client);

    expect(await listDocumentNumbers(olderHost)).toEqual(['A-S-1', 'M-O-1']);
  });
});

describe('validation', () => {
  describe.each([
    ['a missing field', { lines: undefined }],
    ['an unbalanced entry', { baseRounding: 7 }],
  ])('a document with %s', (_, changes) => {
    /** Pushes the invalid A-S-9 between two valid sales. Returns the host. */
    async function syncInvalidDocument() {
      const { host, client, sellItem } = await createSyncedShop();
      await insertRawDocument(client, { ...(await sellItem(client)), id: 'invalid', number: 'A-S-9', ...changes });
      await sellItem(client);
      await syncDevices(client);
      return host;
    }

    it('becomes a dead letter', async () => {
      const host = await syncInvalidDocument();

      expect(await listDeadLetters(host.database.reader)).toMatchObject([{ document: { number: 'A-S-9' } }]);
    });

    it('does not block the valid documents of its page', async () => {
      const host = await syncInvalidDocument();

      expect(await listDocumentNumbers(host)).toEqual(['A-S-1', 'A-S-2', 'M-O-1']);
    });
  });

  it('moves a dead letter that has become valid to its collection', async () => {
    const { host, client, sellItem } = await createSyncedShop();
    const document = { ...(await sellItem(host)), id: 'recovered', number: 'B-S-1', _deleted: false };
    await runWrite(client, (context) =>
      saveDeadLetter(context, { collection: 'posted_documents', document, reason: '', receivedAt: 0 }),
    );

    await syncDevices(client);

    expect(await listDocumentNumbers(client)).toEqual(['B-S-1', 'M-O-1', 'M-S-1']);
    expect(await listDeadLetters(client.database.reader)).toEqual([]);
  });

  it.each([
    ['host', 'syncAppOutdated'],
    ['client', 'hostOutdated'],
  ])('keeps refusing a newer schema version from the %s', async (side, code) => {
    const shop = await createSyncedShop();
    await insertRawDocument(shop[side], { id: 'newer', schemaVersion: 999 });

    await expect(syncDevices(shop.client)).rejects.toMatchObject({ code });
    await expect(syncDevices(shop.client)).rejects.toMatchObject({ code });
  });
});

describe('initial sync', () => {
  /** The host has one page of documents and three of master data. */
  async function createJoiningDevice() {
    const { host } = await createSyncedShop();
    const groups = range(500).map((index) => ({ id: `group-${index}`, name: `Group ${index}` }));
    await runWrite(host, (context) => saveMasterRecords(context, 'itemGroup', groups));
    return { host, device: await pairNewDevice(host) };
  }

  function interruptAtPage(device, pageNumber: number) {
    return expect(syncOnce(device, dropResponse('/v1/masterChangesSince', pageNumber))).rejects.toThrow(
      'hostUnreachable',
    );
  }

  it('pushes none of the pulled records back', async () => {
    const { device } = await createJoiningDevice();
    const { network, requests } = recordTraffic();

    await syncOnce(device, network);

    expect(requests.map(getRequestPath)).not.toContain('/v1/masterWrite');
  });

  it('stores several pages in one transaction', async () => {
    const { device } = await createJoiningDevice();
    const committedGroups = [];
    device.database.subscribeToChanges(({ collectionName }) => {
      if (collectionName === 'master_data')
        committedGroups.push(listMasterRecords(device.database.reader, 'itemGroup'));
    });

    await syncDevices(device);

    expect(await committedGroups[0]).toHaveLength(500);
  });

  it('delivers every document before any user who could sell', async () => {
    const { device } = await createJoiningDevice();

    await interruptAtPage(device, 2);

    expect(await listDocumentNumbers(device)).toEqual(['M-O-1']);
    expect(await findOwnerSession(device)).toBeNull();
  });

  it('keeps isJoining after an interruption', async () => {
    const { device } = await createJoiningDevice();

    await interruptAtPage(device, 2);

    expect(await getSyncRole(device.database.reader)).toMatchObject({ isJoining: true });
  });

  it('resumes at the interrupted page', async () => {
    const { device } = await createJoiningDevice();
    await interruptAtPage(device, 4);
    const { network, requests } = recordTraffic();

    await syncOnce(device, network);

    // One request verifies the checkpoint, and one pulls the last page.
    expect(requests.map(getRequestPath).filter((path) => path === '/v1/masterChangesSince')).toHaveLength(2);
  });

  it('completes after an interruption', async () => {
    const { host, device } = await createJoiningDevice();
    await interruptAtPage(device, 4);

    await syncDevices(device);

    expect(await readCollection(device, 'master_data')).toEqual(await readCollection(host, 'master_data'));
    expect(await getSyncRole(device.database.reader)).toMatchObject({ isJoining: false });
  });

  it('leaves an empty database when it is cancelled', async () => {
    const { device } = await createJoiningDevice();
    await interruptAtPage(device, 3);

    await cancelJoin(device);

    expect(await listDocumentNumbers(device)).toEqual([]);
    expect(await readCollection(device, 'master_data')).toEqual([]);
  });

  it('cannot be cancelled once it is complete', async () => {
    const { client } = await createSyncedShop();

    await expect(cancelJoin(client)).rejects.toMatchObject({ code: 'shopAlreadySetUp' });
  });
});
