import { beforeEach, describe, expect, it } from 'vitest';
import { getCashRegisterId, readMoneyBalance } from '../../../test/accountFixtures';
import { createTestBackup, openOwnerSession, restoreOver, undoLastRestore } from '../../../test/backupFixtures';
import { addItem, addSale } from '../../../test/fixtures';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createSyncedShop, editRecord, readRecord } from '../../../test/syncedShop';
import { listDocumentNumbers, loopbackNetwork, startTestHost, syncDevices } from '../../../test/syncFixtures';
import { createTestCorePlatform } from '../../../test/testShop';
import { findRestoreTasks, inspectBackup, restoreBackup } from '../../services/backup';
import { deleteItem } from '../../services/items';
import { getShift } from '../../services/shifts';
import { listReappliedChanges, listSyncConflicts, revokeDevice } from '../../services/sync';
import { resolveRestoreReview } from '../replication/restoreReview';
import { joinShop, pairWithHost } from './pairWithHost';

let host, client, item, sellItem;
beforeEach(async () => {
  ({ host, client, item, sellItem } = await createSyncedShop());
});

async function pairDevice(device, mainDevice = host) {
  await pairWithHost(device, loopbackNetwork, { pairingCode: await mainDevice.createCode() });
}

async function restoreHost(backup) {
  await host.server.stop();
  return startTestHost(await restoreOver(host, backup));
}

function readDevice(session, { deviceId }) {
  return readRecord(session, { kind: 'device', id: deviceId });
}

describe.each(['host', 'client'])('an item that was deleted after the backup of the %s', (restoredSide) => {
  let tea;
  beforeEach(async () => {
    tea = await addItem(host, { name: 'Tea' });
    await syncDevices(client);
    const backup = await createTestBackup(restoredSide === 'host' ? host : client);
    await deleteItem(host, tea.id);
    await editRecord(host, item, { units: [{ ...item.units[0], retailPrice: '1250' }] });
    await sellItem(client);
    await syncDevices(client);
    if (restoredSide === 'host') host = await restoreHost(backup);
    else client = await restoreOver(client, backup);
    await pairDevice(client);
    await expect(syncDevices(client)).rejects.toMatchObject({ code: 'restoreReviewRequired' });
  });

  async function decideAndSync(decision) {
    await resolveRestoreReview(client, decision);
    await syncDevices(client);
  }

  it('is listed with the other changes before sync applies them', async () => {
    expect((await listReappliedChanges(client, {})).rows).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ recordName: 'Tea', isDeletion: true }),
        expect.objectContaining({
          recordName: 'Water',
          differences: [{ field: 'retailPrice', current: '1,000', loser: '1,250' }],
        }),
      ]),
    );
    expect(await readRecord(restoredSide === 'host' ? host : client, tea)).toMatchObject({ isDeleted: false });
  });

  it('is deleted again if the owner accepts the changes', async () => {
    await decideAndSync({ keepsRestored: false });

    expect([await readRecord(host, tea), await readRecord(client, tea)]).toMatchObject([
      { isDeleted: true },
      { isDeleted: true },
    ]);
  });

  it('stays on both devices if the owner keeps it, while the rest merges without a conflict', async () => {
    await decideAndSync({ keepsRestored: false, exceptionIds: [tea.id] });

    for (const device of [host, client]) {
      expect(await readRecord(device, tea)).toMatchObject({ isDeleted: false, isActive: true });
      expect(await readRecord(device, item)).toMatchObject({ units: [{ retailPrice: '1250' }] });
      expect(await listDocumentNumbers(device)).toEqual(['A-S-1', 'M-O-1']);
      expect((await listSyncConflicts(device, {})).rows).toEqual([]);
    }
  });
});

it('syncs without a review when only documents were added after the backup', async () => {
  const backup = await createTestBackup(client);
  await sellItem(host);
  client = await restoreOver(client, backup);

  await pairDevice(client);
  await syncDevices(client);

  expect(await listDocumentNumbers(client)).toEqual(['M-O-1', 'M-S-1']);
});

it('applies a later change of the item to a service even when the owner keeps everything', async () => {
  const repair = await addItem(host, { name: 'Repair' });
  await syncDevices(client);
  const backup = await createTestBackup(client);
  await editRecord(host, repair, { isService: true });
  client = await restoreOver(client, backup);
  await pairDevice(client);
  await expect(syncDevices(client)).rejects.toMatchObject({ code: 'restoreReviewRequired' });

  await resolveRestoreReview(client, { keepsRestored: true });
  await syncDevices(client);

  expect(await readRecord(client, repair)).toMatchObject({ isService: true });
});

describe('the task of pairing', () => {
  beforeEach(async () => {
    host = await restoreHost(await createTestBackup(host));
  });

  it('names the devices that a restored host has not paired', async () => {
    expect(await findRestoreTasks(host)).toMatchObject({ needsPairing: true, unpairedDeviceCodes: ['A'] });
  });

  it('ends when they are paired', async () => {
    await pairDevice(client);

    expect(await findRestoreTasks(host)).toMatchObject({ needsPairing: false });
  });
});

describe('a revocation', () => {
  let backup;
  beforeEach(async () => {
    backup = await createTestBackup(host);
  });

  it('survives a restore of an earlier backup', async () => {
    await revokeDevice(host, { deviceId: client.deviceId });

    expect(await readDevice(await restoreHost(backup), client)).toMatchObject({ isRevoked: true });
  });

  it('reaches the device from the restored host', async () => {
    await revokeDevice(host, { deviceId: client.deviceId });
    const { port } = host.server;
    await host.server.stop();

    await startTestHost(await restoreOver(host, backup), { port });

    await expect(syncDevices(client)).rejects.toMatchObject({ code: 'deviceRevoked' });
  });

  it('survives an undo, although the previous database has the key of the device', async () => {
    const restored = await restoreHost(backup);
    await revokeDevice(restored, { deviceId: client.deviceId });
    await restored.server.stop();

    await startTestHost(await undoLastRestore(restored));

    await expect(syncDevices(client)).rejects.toMatchObject({ code: 'deviceRevoked' });
  });
});

describe("a new phone that restores the host's backup", () => {
  async function restoreOnNewPhone(replacedDevice) {
    const platform = createTestCorePlatform();
    const backup = await createTestBackup(host, platform);
    await restoreBackup(platform, { ...backup, replacedDeviceId: replacedDevice.deviceId });
    platform.clock.advanceBy(60_000);
    return openOwnerSession(platform);
  }

  it('is offered every active device of the backup', async () => {
    await openTestShift(client);
    await syncDevices(client);

    const { devices } = await inspectBackup(host.platform, await createTestBackup(host));

    expect(devices).toEqual(
      expect.arrayContaining([
        { id: host.deviceId, code: 'M', hasOpenShift: false },
        { id: client.deviceId, code: 'A', hasOpenShift: true },
      ]),
    );
  });

  it("takes over the lost cashier phone's register, which the host then revokes", async () => {
    const newPhone = await restoreOnNewPhone(client);

    await pairDevice(newPhone);
    await syncDevices(newPhone);

    expect(await readDevice(host, newPhone)).toMatchObject({ cashRegisterId: await getCashRegisterId(client) });
    expect(await readDevice(host, client)).toMatchObject({ isRevoked: true });
  });

  it('keeps that register when the lost phone is found and paired again', async () => {
    const cashRegisterId = await getCashRegisterId(client);
    const newPhone = await restoreOnNewPhone(client);
    await pairDevice(newPhone);
    await syncDevices(newPhone);
    await expect(syncDevices(client)).rejects.toMatchObject({ code: 'deviceRevoked' });

    await joinShop(client, loopbackNetwork, { pairingCode: await host.createCode() });
    await syncDevices(client, newPhone);

    expect(await getCashRegisterId(newPhone)).toBe(cashRegisterId);
    expect(await getCashRegisterId(client)).not.toBe(cashRegisterId);
  });

  it('gets a register of its own if a second new phone has replaced the same one', async () => {
    const cashRegisterId = await getCashRegisterId(client);
    const firstPhone = await restoreOnNewPhone(client);
    await firstPhone.database.close();
    const secondPhone = await restoreOnNewPhone(client);
    await client.database.close();
    const phones = [await openOwnerSession(firstPhone.platform), secondPhone];

    for (const phone of phones) await pairDevice(phone);
    await syncDevices(...phones, ...phones);

    const registerIds = await Promise.all(phones.map(getCashRegisterId));
    expect(registerIds.filter((id) => id === cashRegisterId)).toHaveLength(1);
  });

  describe('as the replacement of the host, which still sells,', () => {
    let newPhone;
    beforeEach(async () => {
      await sellItem(host, '5');
      newPhone = await restoreOnNewPhone(host);
    });

    it("takes its 20,000 to a register of its own, so the host's count shows no shortage", async () => {
      await addSale(newPhone, [{ itemId: item.id, quantity: '1', unitPrice: '20000' }]);
      const shift = await openTestShift(host, '5000');

      await pairDevice(newPhone);
      await syncDevices(newPhone);

      await closeTestShift(host, shift.id, '5000');
      expect((await getShift(host, shift.id)).report.cashFlows).toMatchObject([{ expected: 5000 }]);
      expect(await readMoneyBalance(newPhone)).toBe(20_000);
    });

    it('must first close its shift in that register', async () => {
      await openTestShift(newPhone, '5000');

      await expect(pairDevice(newPhone)).rejects.toMatchObject({ code: 'sharedRegisterShiftOpen' });
    });
  });
});
