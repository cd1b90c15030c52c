import { expect, it } from 'vitest';
import { addUser } from '../../../test/fixtures';
import { createSyncedShop, editRecord, readRecord } from '../../../test/syncedShop';
import { joinTestDevice, syncDevices } from '../../../test/syncFixtures';
import { runWrite, saveFeatureSetting, saveMasterRecord } from '../framework';
import { listUserChoices, savePin } from '../startup';
import { setUserActive } from '../users';
import { listSyncConflicts, resolveSyncConflict } from './conflictLog';

async function readConflicts(session) {
  return (await listSyncConflicts(session, {})).rows;
}

/** The host's name for the item wins over the client's. */
async function createNameConflict() {
  const shop = await createSyncedShop();
  await editRecord(shop.client, shop.item, { name: 'Still water' });
  shop.host.platform.clock.advanceBy(60_000);
  await editRecord(shop.host, shop.item, { name: 'Spring water' });
  await syncDevices(shop.client);
  return { ...shop, conflictId: (await readConflicts(shop.host))[0].id };
}

it('lists a conflict once, with both versions', async () => {
  const { host } = await createNameConflict();

  expect(await readConflicts(host)).toMatchObject([
    {
      recordName: 'Spring water',
      deviceCodes: { current: 'M', loser: 'A' },
      differences: [{ field: 'name', current: 'Spring water', loser: 'Still water' }],
    },
  ]);
});

it('lists the same conflicts on every device', async () => {
  const { host, client } = await createNameConflict();

  expect(await readConflicts(client)).toEqual(await readConflicts(host));
});

it('logs nothing for sequential edits on three devices', async () => {
  const { host, client, item } = await createSyncedShop();
  const thirdDevice = await joinTestDevice(host);

  await editRecord(client, item, { name: 'First' });
  await syncDevices(client, thirdDevice);
  await editRecord(thirdDevice, item, { name: 'Second' });
  await syncDevices(thirdDevice);
  await editRecord(host, item, { name: 'Third' });
  await syncDevices(client, thirdDevice);

  expect(await readConflicts(host)).toEqual([]);
});

it.each([
  ['loser', 'Still water'],
  ['current', 'Spring water'],
])('applies the %s version everywhere when the owner keeps it', async (keep, name) => {
  const { host, client, item, conflictId } = await createNameConflict();

  await resolveSyncConflict(host, { conflictId, keep });
  await syncDevices(client);

  expect(await readRecord(client, item)).toMatchObject({ name });
});

it.each(['loser', 'current'])('removes the conflict everywhere when the owner keeps the %s version', async (keep) => {
  const { host, client, conflictId } = await createNameConflict();

  await resolveSyncConflict(host, { conflictId, keep });
  await syncDevices(client);

  expect(await readConflicts(client)).toEqual([]);
});

it('does not show the hashes of a conflicting PIN', async () => {
  const { host, client } = await createSyncedShop();
  await runWrite(host, (context) => savePin(context, host.userId, '1111'));
  await runWrite(client, (context) => savePin(context, host.userId, '2222'));

  await syncDevices(client);

  expect(await readConflicts(host)).toMatchObject([
    { recordName: 'Omar', differences: [{ current: null, loser: null }] },
  ]);
});

/** Two offline devices each deactivate a different one of the two owners, and then sync. Returns the client. */
async function deactivateBothOwners() {
  const { host, client } = await createSyncedShop();
  const { userId: partnerId } = await addUser(host, 'owner', { name: 'Huda' });
  await syncDevices(client);
  await setUserActive(host, { userId: partnerId, isActive: false });
  await setUserActive({ ...client, userId: partnerId }, { userId: host.userId, isActive: false });
  await syncDevices(client);
  return client;
}

it('keeps one owner active when two offline devices each deactivate a different one', async () => {
  const client = await deactivateBothOwners();

  expect(await listUserChoices(client)).toMatchObject([{ name: 'Omar', role: 'owner' }]);
});

it('refuses to restore a version that leaves no active owner', async () => {
  const client = await deactivateBothOwners();
  const [{ id: conflictId }] = await readConflicts(client);

  await expect(resolveSyncConflict(client, { conflictId, keep: 'loser' })).rejects.toMatchObject({ code: 'lastOwner' });
});

it.each(['deviceToken:device', 'supplierLink:name'])('logs nothing for the automatic setting %s', async (name) => {
  const { host, client } = await createSyncedShop();
  await runWrite(host, (context) => saveFeatureSetting(context, name, 'first'));
  await runWrite(client, (context) => saveFeatureSetting(context, name, 'second'));

  await syncDevices(client);

  expect(await readConflicts(host)).toEqual([]);
});

it('restores the conflicting field alone', async () => {
  const { host, client, item } = await createSyncedShop();
  await editRecord(client, item, { name: 'Still water' });
  host.platform.clock.advanceBy(60_000);
  await editRecord(host, item, { name: 'Spring water', taxClass: 'exempt' });
  await syncDevices(client);
  const [{ id: conflictId }] = await readConflicts(host);

  await resolveSyncConflict(host, { conflictId, keep: 'loser' });

  expect(await readRecord(host, item)).toMatchObject({ name: 'Still water', taxClass: 'exempt' });
});

it('logs nothing for the same edit on two devices', async () => {
  const { host, client, item } = await createSyncedShop();
  await editRecord(client, item, { name: 'Still water' });
  await editRecord(host, item, { name: 'Still water' });

  await syncDevices(client);

  expect(await readConflicts(host)).toEqual([]);
});

it('does not list a reviewed conflict again when its losing device syncs late', async () => {
  const { host, client, item } = await createSyncedShop();
  const lateDevice = await joinTestDevice(host);
  const secondDevice = await joinTestDevice(host);
  await editRecord(client, item, { name: 'First' });
  await syncDevices(client, lateDevice);
  secondDevice.platform.clock.advanceBy(120_000);
  await editRecord(secondDevice, item, { name: 'Second' });
  await syncDevices(secondDevice);
  await resolveSyncConflict(host, { conflictId: (await readConflicts(host))[0].id, keep: 'current' });
  lateDevice.platform.clock.advanceBy(180_000);

  await syncDevices(lateDevice);

  expect(await readConflicts(host)).toEqual([]);
});

it('lists the fields of a conflict that schema version 2 logged', async () => {
  const { host, item } = await createSyncedShop();
  const value = { winner: item, loser: { ...item, schemaVersion: 1, name: 'Still water' } };

  await runWrite(host, (context) => saveMasterRecord(context, 'featureSetting', { id: 'syncConflict:1:a', value }));

  expect(await readConflicts(host)).toMatchObject([{ differences: [{ field: 'name', loser: 'Still water' }] }]);
});
