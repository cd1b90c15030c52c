import { storeBackupPassword } from '@retail/core/services/backup';
import { deleteItem } from '@retail/core/services/items';
import { enableHosting, revokeDevice } from '@retail/core/services/sync';
import { joinShop, pairWithHost } from '@retail/core/sync';
import { BACKUP_PASSWORD, createTestBackup, restoreOver } from '@retail/core/test/backupFixtures';
import { addItem, addUser } from '@retail/core/test/fixtures';
import { loopbackNetwork, pairNewDevice, startTestHost, syncDevices } from '@retail/core/test/syncFixtures';
import { createSyncedShop, editRecord, readRecord } from '@retail/core/test/syncedShop';
import { createTestCorePlatform, createTestSession, openTestShop, OWNER_PIN } from '@retail/core/test/testShop';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import {
  expectValue,
  fillField,
  listVisibleTexts,
  openDrawerEntry,
  pressButton,
  scanBarcode,
  TEXT_OPTIONS,
  toggleSwitch,
} from '../../../test/support/interactions';
import { createAppSession, launchApp, launchUnlockedApp, unlockApp } from '../../../test/support/launchApp';

const PAIRING_CODE = /FW00(-\w{4}){6}/;

async function showPairingCode() {
  await pressButton('Add a device');
  await screen.findByText(PAIRING_CODE);
  return listVisibleTexts().find((text) => PAIRING_CODE.test(text));
}

async function openSyncScreen(session) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Settings');
  await pressButton('Sync');
}

describe('the main device', () => {
  async function pairAndSyncDevice() {
    const newDevice = await openTestShop(createTestCorePlatform());
    await openSyncScreen(await createAppSession());
    await pressButton('Make this the main device');
    await Promise.all([
      joinShop(newDevice, loopbackNetwork, { pairingCode: await showPairingCode() }),
      pressButton('Allow'),
    ]);
    await syncDevices(newDevice);
    await pressButton('Done');
    return newDevice;
  }

  it('lists a device that the owner allows', async () => {
    await pairAndSyncDevice();

    await expectValue('Device A', 'Last sync: Today 9:00 AM');
  });

  it("shows the asking phone's digits", async () => {
    const newDevice = await openTestShop(createTestCorePlatform());
    await openSyncScreen(await createAppSession());
    await pressButton('Make this the main device');
    const onConfirmationDigits = jest.fn();
    const pairing = joinShop(newDevice, loopbackNetwork, {
      pairingCode: await showPairingCode(),
      onConfirmationDigits,
    });

    await screen.findByText('A device asks to join');

    expect(listVisibleTexts()).toContain(onConfirmationDigits.mock.lastCall[0]);
    await Promise.all([pairing, pressButton('Allow')]);
  });

  it('says that it has no Wi-Fi until it has', async () => {
    const session = await createAppSession();
    const { localNetwork, network } = session.platform;
    const getAddress = jest.spyOn(localNetwork, 'getAddress').mockResolvedValue(null);
    await enableHosting(session);
    await launchUnlockedApp(session);
    await pressButton('No Wi-Fi');
    await screen.findByText(/This phone is not on Wi-Fi/);

    getAddress.mockRestore();
    network.setState({ isOnline: true });

    await waitFor(() => expect(screen.queryByText(/This phone is not on Wi-Fi/)).toBeNull());
  });

  it('revokes a device', async () => {
    const newDevice = await pairAndSyncDevice();

    await pressButton(/^Remove device/);
    await pressButton('Remove');

    await expectValue('Device A', 'Removed');
    await expect(syncDevices(newDevice)).rejects.toMatchObject({ code: 'deviceRevoked' });
  });

  it('shows an error when the local network permission is denied', async () => {
    const session = await createAppSession();
    session.platform.localNetwork.checkPermission = async () => false;
    await openSyncScreen(session);

    await pressButton('Make this the main device');

    expect(await screen.findByText(/Allow local network access/)).toBeVisible();
  });
});

describe('a new phone', () => {
  async function openJoinForm() {
    await launchApp(createTestPlatform());
    await pressButton('Join an existing shop');
  }

  async function launchInterruptedJoin() {
    const host = await startTestHost(await createTestSession());
    const { platform } = await pairNewDevice(host, createTestPlatform());
    await host.server.stop();
    await launchApp(platform);
    await screen.findByText(/The main device does not answer/);
    return host;
  }

  it('joins by scanning the code', async () => {
    const host = await startTestHost(await createTestSession());
    await openJoinForm();

    await pressButton('Scan the code');
    await scanBarcode(await host.createCode());
    await unlockApp('Omar', OWNER_PIN);

    expect(await screen.findByText('Synced')).toBeVisible();
  });

  it("shows the main device's digits while it waits", async () => {
    const host = await startTestHost(await createTestSession());
    const confirmDevice = jest.fn(() => new Promise(() => undefined));
    await openJoinForm();

    await fillField('Pairing code', await host.createCode({ confirmDevice }));
    await pressButton('Connect');

    await waitFor(() => expect(listVisibleTexts()).toContain(confirmDevice.mock.lastCall[0].confirmationDigits));
  });

  it('refuses a mistyped code', async () => {
    await openJoinForm();

    await fillField('Pairing code', 'FW00-0000');
    await pressButton('Connect');

    expect(await screen.findByText(/incomplete or mistyped/)).toBeVisible();
  });

  it('resumes its initial sync when the main device returns', async () => {
    await startTestHost(await launchInterruptedJoin());

    expect(await screen.findByText('Enter your PIN')).toBeVisible();
  });

  it('returns to the setup screen when joining is cancelled', async () => {
    await launchInterruptedJoin();

    await pressButton('Cancel joining');
    await screen.findByText(/will be deleted/);
    await pressButton('Cancel joining');

    expect(await screen.findByText('Set up your shop')).toBeVisible();
  });
});

describe('a paired phone', () => {
  let host, client, item, sellItem;

  beforeEach(async () => {
    ({ host, client, item, sellItem } = await createSyncedShop(createTestPlatform()));
  });

  describe('that a cashier uses while the host is unreachable', () => {
    beforeEach(async () => {
      await host.server.stop();
      // Without a password, the daily backup would create a recovery code, which is one more change.
      await storeBackupPassword(client, BACKUP_PASSWORD);
      await sellItem(client);
      await launchUnlockedApp(await addUser(client, 'cashier', { pin: OWNER_PIN }));
      await pressButton('Not synced');
    });

    it('shows the count of unsent changes', async () => {
      // The sale, the cashier and the cashier's PIN.
      await expectValue('Changes not sent yet', '3');
    });

    it('hides the management actions', async () => {
      await screen.findByText('Changes not sent yet');

      expect(screen.queryByText('Manage')).toBeNull();
    });
  });

  it('names the unsent changes before it turns sync off', async () => {
    await host.server.stop();
    await sellItem(client);
    await sellItem(client);
    await openSyncScreen(client);

    await pressButton('Turn off sync');

    expect(await screen.findByText(/will stay on this phone only:\s+• Sale: 2/, TEXT_OPTIONS)).toBeVisible();
  });

  describe('that the owner removes', () => {
    beforeEach(async () => {
      await launchUnlockedApp(client);
      await revokeDevice(host, { deviceId: client.deviceId });
      await screen.findByText('This phone was removed from the shop');
    });

    it('hides the shop after a restart without the main device', async () => {
      await host.server.stop();
      await screen.unmount();

      await launchApp(client.platform);

      await screen.findByText('This phone was removed from the shop');
      expect(screen.queryByText('Al Noor')).toBeNull();
    });

    it('shows the shop after it is connected again', async () => {
      await pressButton('Connect it again');
      await fillField('Pairing code', await host.createCode());
      await pressButton('Connect');

      await unlockApp('Omar', OWNER_PIN);

      expect(await screen.findByText('Synced')).toBeVisible();
    });
  });

  it('keeps a restored item that pairing would delete again', async () => {
    const tea = await addItem(client, { name: 'Tea' });
    const backup = await createTestBackup(client);
    await deleteItem(client, tea.id);
    await syncDevices(client);
    await openSyncScreen(await restoreOver(client, backup));
    await pressButton('Connect to a main device');
    await fillField('Pairing code', await host.createCode());
    await pressButton('Connect');
    await pressButton('Review the changes');
    await screen.findByText('Will be deleted again');

    await toggleSwitch('Keep as restored');
    await pressButton('Continue syncing');

    await screen.findByText('Everything is synced');
    expect(await readRecord(host, tea)).toMatchObject({ isDeleted: false });
  });

  it('warns of a wrong clock', async () => {
    client.platform.clock.setLocalTime('2027-04-15T10:00');

    await openSyncScreen(client);

    expect(await screen.findByText(/date or time differs/)).toBeVisible();
  });

  it('accepts the previous main device after replacing it', async () => {
    await host.server.stop();
    await openSyncScreen(client);

    await pressButton('Make this the main device');
    await pressButton('Confirm');
    await Promise.all([
      pairWithHost(host, loopbackNetwork, { pairingCode: await showPairingCode() }),
      pressButton('Allow'),
    ]);
    await pressButton('Done');

    await expectValue('Device A', 'Main');
  });

  it("connects to the shop's computer", async () => {
    const computer = await startTestHost(await openTestShop(createTestCorePlatform()));
    await openSyncScreen(client);

    await pressButton('Connect to a main device');
    await fillField('Pairing code', await computer.createCode());
    await pressButton('Connect');

    await expectValue('Shop computer', 'Last sync: Today 9:00 AM');
  });

  describe('with a conflicting edit', () => {
    beforeEach(async () => {
      await editRecord(client, item, { units: [{ ...item.units[0], retailPrice: '1250' }] });
      host.platform.clock.advanceBy(60_000);
      await editRecord(host, item, { units: [{ ...item.units[0], retailPrice: '1500' }] });
      await openSyncScreen(client);
      await pressButton('Conflicting edits');
      await pressButton('Water');
    });

    it('shows both versions', async () => {
      await expectValue('Retail price', '1,500');
      await expectValue('Retail price', '1,250');
    });

    it('restores the losing version', async () => {
      await pressButton('Restore the other edit');

      await screen.findByText('No conflicting edits');
      await waitFor(async () =>
        expect(await readRecord(host, item)).toMatchObject({ units: [{ retailPrice: '1250' }] }),
      );
    });
  });
});
