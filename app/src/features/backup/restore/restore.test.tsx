import { createManualBackup, restoreBackup } from '@retail/core/services/backup';
import { getActiveDatabaseFileName } from '@retail/core/services/startup';
import { enableHosting } from '@retail/core/services/sync';
import { createTestBackup, invalidateEntries, invertByte } from '@retail/core/test/backupFixtures';
import { addItem } from '@retail/core/test/fixtures';
import { addDevice } from '@retail/core/test/secondDevice';
import { OWNER_PIN } from '@retail/core/test/testShop';
import { screen } from '@testing-library/react-native';
import { enterBackupPassword, openBackupFile, openSettingsEntry } from '../../../../test/support/backupInteractions';
import { createTestPlatform } from '../../../../test/support/createTestPlatform';
import {
  expectValue,
  fillField,
  openDrawerEntry,
  pressButton,
  tapButton,
  TEXT_OPTIONS,
} from '../../../../test/support/interactions';
import { createAppSession, launchApp, launchUnlockedApp, unlockApp } from '../../../../test/support/launchApp';

let session, backup;
beforeEach(async () => {
  session = await createAppSession();
  await addItem(session, { name: 'Water' });
  backup = await createTestBackup(session);
});

async function expectItemAfterUnlock(name: string) {
  await unlockApp('Omar', OWNER_PIN);
  await openDrawerEntry('Items');
  expect(await screen.findByText(name)).toBeVisible();
}

describe('on a new phone', () => {
  let platform;
  beforeEach(async () => {
    platform = createTestPlatform();
    platform.filePicker.queueFiles({ name: 'copy', bytes: await session.platform.files.readFile(backup.path) });
    await launchApp(platform);
  });

  async function openBackupAsReplacement() {
    await openBackupFile();
    await pressButton('Device M');
  }

  it("shows the backup's date and contents first", async () => {
    await openBackupAsReplacement();

    await expectValue('Backup date', '2027-04-15 09:00');
    await expectValue('Items', '1');
  });

  it('shows a wrong password at its field', async () => {
    await openBackupFile('another password');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The code or password is wrong, or this file is not a backup.',
    );
  });

  it('asks which phone it replaces before it offers to restore', async () => {
    await openBackupFile();

    await screen.findByText('Which phone does this one replace?');
    expect(screen.queryByText('Restore')).toBeNull();
  });

  it('says on the lock screen which PIN applies', async () => {
    await openBackupAsReplacement();

    await pressButton('Restore');

    expect(
      await screen.findByText('The data was restored. Enter the PIN that you had on 2027-04-15 09:00.', TEXT_OPTIONS),
    ).toBeVisible();
  });

  it('restores from the setup screen', async () => {
    await openBackupAsReplacement();

    await pressButton('Restore');

    await expectItemAfterUnlock('Water');
  });

  /** Opens the backup, and returns the function that lets a restore proceed beyond its start. */
  async function openBackupWithPausedRestore() {
    await openBackupAsReplacement();
    await screen.findByText('Backup date');
    let resumeRestore;
    const resumption = new Promise((resolve) => (resumeRestore = resolve));
    const { openConnection } = platform.sql;
    platform.sql.openConnection = (file) => resumption.then(() => openConnection(file));
    return resumeRestore;
  }

  it('restores after a double tap on Restore', async () => {
    const resumeRestore = await openBackupWithPausedRestore();

    await tapButton('Restore');
    await tapButton('Cancel', { delayMs: 150 });
    resumeRestore();

    await expectItemAfterUnlock('Water');
  });

  it('changes nothing when the restore is cancelled', async () => {
    const resumeRestore = await openBackupWithPausedRestore();
    await pressButton('Restore');

    await pressButton('Cancel');
    resumeRestore();

    await screen.findByText('Restore');
    expect(await getActiveDatabaseFileName(platform)).toBe('shop.db');
  });
});

describe('a backup on the phone is restored', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    await session.database.close();
  });

  async function openBackupAfterMessage(message: RegExp) {
    await launchApp(session.platform);
    await screen.findByText(message);
    await pressButton('Restore a backup');
    await pressButton('2027-04-15 09:00');
    await enterBackupPassword();
  }

  async function restoreAfterMessage(message: RegExp) {
    await openBackupAfterMessage(message);
    await pressButton('Restore');
  }

  it('when the database is damaged', async () => {
    invertByte(session.platform.sql.getDatabasePath('shop.db'), 100);

    await restoreAfterMessage(/The data file on this phone is damaged/);

    await expectItemAfterUnlock('Water');
  });

  it('when the database file is missing', async () => {
    await session.platform.sql.deleteDatabase('shop.db');

    await restoreAfterMessage(/The data file on this phone is damaged/);

    await expectItemAfterUnlock('Water');
  });

  it('when the keychain cannot decrypt its entries', async () => {
    invalidateEntries(session.platform.secureStorage, ['databaseKey.shop.db', 'databaseCatalog', 'deviceId']);

    await openBackupAfterMessage(/cannot read the key to your data/);
    await pressButton('Device M');
    await pressButton('Restore');

    await expectItemAfterUnlock('Water');
  });
});

it('undoes a restore', async () => {
  await addItem(session, { name: 'Tea' });
  await restoreBackup(session.platform, backup, session);
  await launchUnlockedApp(session);
  await openSettingsEntry('Backup and restore');

  await pressButton('As it was on 2027-04-15 09:00');
  await fillField('Your PIN', OWNER_PIN);
  await pressButton('Return to this data');

  await expectItemAfterUnlock('Tea');
});

it('restores its own backup over a damaged database without the recovery code', async () => {
  session.platform.clock.advanceBy(60_000);
  await createManualBackup(session);
  await session.database.close();
  invertByte(session.platform.sql.getDatabasePath('shop.db'), 100);
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await launchApp(session.platform);

  await pressButton('Restore a backup');
  await pressButton('2027-04-15 09:01');
  await pressButton('Restore');

  await expectItemAfterUnlock('Water');
});

it('asks on Home to pair the other phones', async () => {
  await (await addDevice(session, 'B')).database.close();
  await enableHosting(session);
  await restoreBackup(session.platform, await createTestBackup(session), session);
  await launchUnlockedApp(session);
  await screen.findByText(/Not paired yet: B$/, TEXT_OPTIONS);

  await pressButton('Pair the other phones');

  expect(await screen.findByText('Make this the main device')).toBeVisible();
});
