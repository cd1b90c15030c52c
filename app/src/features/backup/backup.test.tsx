import { readdirSync } from 'node:fs';
import {
  ensureRecoveryCode,
  inspectBackup,
  listAllLocalBackups,
  listLocalBackups,
  setExternalDirectory,
  storeBackupPassword,
} from '@retail/core/services/backup';
import { deleteItem } from '@retail/core/services/items';
import { BACKUP_PASSWORD, limitDatabaseSize } from '@retail/core/test/backupFixtures';
import { addItem } from '@retail/core/test/fixtures';
import { OWNER_PIN } from '@retail/core/test/testShop';
import { screen, waitFor } from '@testing-library/react-native';
import { openSettingsEntry } from '../../../test/support/backupInteractions';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import {
  expectValue,
  fillField,
  listVisibleTexts,
  pressButton,
  TEXT_OPTIONS,
} from '../../../test/support/interactions';
import { createAppSession, launchApp, launchUnlockedApp } from '../../../test/support/launchApp';

let session;
beforeEach(async () => {
  session = await createAppSession();
});

const RECOVERY_CODE = /^\d{4}(-\d{4}){4}$/;

async function readRecoveryCode() {
  await screen.findByText(RECOVERY_CODE, TEXT_OPTIONS);
  return listVisibleTexts().find((text) => RECOVERY_CODE.test(text));
}

describe('the first run', () => {
  let platform;
  beforeEach(async () => {
    platform = createTestPlatform();
    await launchApp(platform);
    await fillField('Shop name', 'Al Noor');
    await fillField('Your name', 'Omar');
    await fillField('PIN', '1234');
    await fillField('Repeat the PIN', '1234');
    await pressButton('Start');
  });

  it('shows the code that opens its first backup, one tap before Home', async () => {
    const password = await readRecoveryCode();

    await pressButton('I wrote it down');

    await screen.findByText('New sale');
    const [{ path }] = await listAllLocalBackups(platform);
    expect(await inspectBackup(platform, { path, password })).toMatchObject({ businessName: 'Al Noor' });
  });

  it('reminds on Home of a code that was not written down', async () => {
    await pressButton('Remind me later');

    expect(await screen.findByText('Show the recovery code')).toBeVisible();
  });

  it('copies the first backup to the chosen directory', async () => {
    await pressButton('Copy each backup to a folder');

    await screen.findByText('Backups');
    const { bookmark } = await platform.filePicker.pickDirectory.mock.results[0].value;
    await waitFor(() => expect(readdirSync(bookmark)).toEqual(['Al Noor-2027-04-15-1807768800000.retailbackup']));
  });
});

describe('an existing shop without a password', () => {
  it("writes the day's backup at launch", async () => {
    await launchApp(session.platform);

    await waitFor(async () => expect(await listLocalBackups(session)).toMatchObject([{ date: '2027-04-15' }]));
  });

  it('shows its code from Home after the PIN, and then stops reminding', async () => {
    await launchUnlockedApp(session);
    await pressButton('Show the recovery code');
    await fillField('Your PIN', OWNER_PIN);
    await pressButton('Show the code');
    expect(await readRecoveryCode()).toBe((await ensureRecoveryCode(session)).code);

    await pressButton('I wrote it down');

    await screen.findByText('New sale');
    await waitFor(() => expect(screen.queryByText('Show the recovery code')).toBeNull());
  });

  it('reports a directory that it can no longer write to, until one is chosen again', async () => {
    await setExternalDirectory(session, {
      bookmark: `${session.platform.dataDirectory}/gone`,
      name: 'Old',
      isRemote: true,
    });
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    await launchUnlockedApp(session);

    await pressButton('Check the folder');
    await pressButton(/The last backup did not reach it/);

    expect(await screen.findByText(/Receives each backup automatically/)).toBeVisible();
  });
});

describe('with a backup password', () => {
  beforeEach(() => storeBackupPassword(session, BACKUP_PASSWORD));

  it('reports a failed daily backup on Home', async () => {
    session.platform.files.moveFile = () => Promise.reject(Object.assign(new Error(), { code: 'ENOSPC' }));
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

    await launchUnlockedApp(session);

    expect(await screen.findByText(/Today's backup failed/)).toBeVisible();
  });

  it('shares a backup from the weekly reminder on Home', async () => {
    session.platform.clock.setLocalTime('2027-04-22T09:00');
    await launchUnlockedApp(session);

    await pressButton('Back up now');
    await pressButton('Back up and send');

    await expectValue('Last copy outside this phone', 'Today 9:00 AM');
  });

  it('asks whether the file was sent when sharing reports no result', async () => {
    session.platform.sharing.shareFile.mockResolvedValueOnce(false);
    await launchUnlockedApp(session);
    await openSettingsEntry('Backup and restore');
    await pressButton('Back up and send');

    await pressButton('Yes, it was sent');

    await expectValue('Last copy outside this phone', 'Today 9:00 AM');
  });

  it('does not count a cancelled save as a copy', async () => {
    session.platform.sharing.saveFile.mockResolvedValueOnce(false);
    await launchUnlockedApp(session);
    await openSettingsEntry('Backup and restore');
    await expectValue('Last copy outside this phone', 'None yet');
    session.platform.clock.advanceBy(60_000);

    await pressButton('Back up to a file');

    await expectValue('Last backup on this phone', 'Today 9:01 AM');
    await expectValue('Last copy outside this phone', 'None yet');
  });

  it("resets the owner's PIN from the lock screen", async () => {
    await launchApp(session.platform);
    await pressButton('Forgot PIN?');
    await fillField('Recovery code or backup password', BACKUP_PASSWORD);
    await fillField('New PIN', '9876');
    await fillField('Repeat the PIN', '9876');

    await pressButton('Save and unlock');

    expect(await screen.findByLabelText('Menu')).toBeVisible();
  });
});

describe('checking data', () => {
  it('repairs a wrong projection', async () => {
    await addItem(session);
    await session.database.runTransaction(({ db }) => db.deleteFrom('items').execute());
    await launchUnlockedApp(session);
    await openSettingsEntry('Check data');

    await pressButton('Start the check');
    await pressButton('Recalculate balances');

    expect(await screen.findByText('Everything adds up')).toBeVisible();
  });

  it('shows an error for a full disk', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    await launchUnlockedApp({ ...session, platform: limitDatabaseSize(session.platform) });
    await openSettingsEntry('Check data');

    await pressButton('Start the check');

    expect(await screen.findByText(/The phone is out of storage/)).toBeVisible();
  });
});

it('undeletes an item from the list of deleted records', async () => {
  await deleteItem(session, (await addItem(session, { name: 'Tea' })).id);
  await launchUnlockedApp(session);
  await openSettingsEntry('Deleted records');

  await pressButton('Bring back');

  expect(await screen.findByText('Nothing was deleted')).toBeVisible();
});
