import { describe, expect, it, vi } from 'vitest';
import { registerCleanup } from '../../test/cleanup';
import { createSyncedShop, editRecord } from '../../test/syncedShop';
import {
  interceptTraffic,
  joinTestDevice,
  listDocumentNumbers,
  loopbackNetwork,
  startTestHost,
  syncDevices,
} from '../../test/syncFixtures';
import { createDailyBackup, findKnownRecoveryCode } from '../services/backup';
import { getSyncRole, getUnsentChanges, revokeDevice } from '../services/sync';
import { AutoResetEvent } from './AutoResetEvent';
import { startSyncClient, syncOnce } from './syncClient';

/** Starts a client and returns the function that waits for one of its phases. */
function startClient(shop) {
  const statusChange = new AutoResetEvent();
  let status;
  const client = startSyncClient(shop, loopbackNetwork, (newStatus) => {
    status = newStatus;
    statusChange.set();
  });
  registerCleanup(() => client.stop());
  return async (phase) => {
    while (status.phase !== phase) await statusChange.wait();
    return status;
  };
}

it("delivers one client's sale to another without a timer", async () => {
  const { host, client, sellItem } = await createSyncedShop();
  const receiver = await joinTestDevice(host);
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  registerCleanup(() => vi.useRealTimers());
  await Promise.all([startClient(client)('synced'), startClient(receiver)('synced')]);
  const change = new Promise((resolve) => receiver.database.subscribeToChanges(resolve));

  const sale = await sellItem(client);

  expect(await change).toEqual({ collectionName: 'posted_documents', ids: [sale.id] });
});

it('reconnects when the host restarts', async () => {
  const { host, client, sellItem } = await createSyncedShop();
  const waitForPhase = startClient(client);
  await waitForPhase('synced');
  await host.server.stop();
  await waitForPhase('failed');
  await sellItem(client);

  await startTestHost(host);
  await waitForPhase('synced');

  expect(await listDocumentNumbers(host)).toEqual(['A-S-1', 'M-O-1']);
});

/** Moves the host to another port, and syncs the client once with service discovery. */
async function syncWithMovedHost() {
  const shop = await createSyncedShop();
  const movedHost = await startTestHost(shop.host, { port: 0 });
  await shop.host.server.stop();
  const findHost = vi.fn(async () => ({ host: '127.0.0.1', port: movedHost.server.port }));
  await syncOnce(shop.client, { ...loopbackNetwork, discovery: { findHost } });
  return { ...shop, findHost };
}

it('discovers a host that changed its address by its ID', async () => {
  const { host, findHost } = await syncWithMovedHost();

  expect(findHost.mock.calls).toEqual([[host.deviceId, host.server.port]]);
});

it('stores the discovered address for the next sync', async () => {
  const { host, client, sellItem } = await syncWithMovedHost();
  await sellItem(client);

  await syncDevices(client);

  expect(await listDocumentNumbers(host)).toEqual(['A-S-1', 'M-O-1']);
});

it('keeps pushing its sales while it cannot pull a newer schema version', async () => {
  const { host, client, item, sellItem } = await createSyncedShop();
  await host.database.runTransaction(({ write }) => write('master_data', [{ ...item, schemaVersion: 999 }]));
  expect(await startClient(client)('failed')).toMatchObject({ error: { code: 'syncAppOutdated' } });
  const change = new Promise((resolve) => host.database.subscribeToChanges(resolve));

  const sale = await sellItem(client);

  expect(await change).toEqual({ collectionName: 'posted_documents', ids: [sale.id] });
});

it('reports clock skew in the synced status', async () => {
  const { client } = await createSyncedShop();
  client.platform.clock.setLocalTime('2027-04-15T10:00');

  expect(await startClient(client)('synced')).toMatchObject({ hasClockSkew: true });
});

it.each([
  ['hostUnreachable', {}],
  ['noWifi', { getAddress: async () => null }],
  ['otherWifi', { getAddress: async () => '192.0.2.7' }],
  ['localNetworkDenied', { checkPermission: async () => false }],
])('maps a failed connection to %s', async (code, networkState) => {
  const { host, client } = await createSyncedShop();
  await host.server.stop();

  await expect(syncOnce(client, { ...loopbackNetwork, ...networkState })).rejects.toMatchObject({ code });
});

it.each(['', 'f'.repeat(64)])('does not take a 401 with the body %j for a revocation', async (body) => {
  const { client } = await createSyncedShop();
  const refusal = Buffer.from(`HTTP/1.1 401 Refused\r\nContent-Length: ${body.length}\r\n\r\n${body}`);
  const network = interceptTraffic({ onResponse: (_, forward) => forward(refusal) });

  await expect(syncOnce(client, network)).rejects.toMatchObject({ code: 'hostRefused' });
  expect(await getSyncRole(client.database.reader)).not.toHaveProperty('isRemoved');
});

describe('a revoked device', () => {
  it('learns of it while it is connected', async () => {
    const { host, client } = await createSyncedShop();
    const waitForPhase = startClient(client);
    await waitForPhase('synced');

    await revokeDevice(host, { deviceId: client.deviceId });

    expect(await waitForPhase('failed')).toMatchObject({ error: { code: 'deviceRevoked' } });
    expect(await getSyncRole(client.database.reader)).toMatchObject({ isRemoved: true });
  });

  it('forgets the recovery code of its backups', async () => {
    const { host, client } = await createSyncedShop();
    const { path } = await createDailyBackup(client);
    await revokeDevice(host, { deviceId: client.deviceId });

    await expect(syncDevices(client)).rejects.toMatchObject({ code: 'deviceRevoked' });

    expect(await findKnownRecoveryCode(client.platform, path)).toBeNull();
  });
});

it('counts the unsent changes by type', async () => {
  const { client, item, sellItem } = await createSyncedShop();
  await sellItem(client);
  await syncDevices(client);
  await sellItem(client);
  await sellItem(client);
  await editRecord(client, item, { name: 'Spring water' });

  expect(await getUnsentChanges(client)).toEqual({ documentCounts: [{ type: 'sale', count: 2 }], recordCount: 1 });
});
