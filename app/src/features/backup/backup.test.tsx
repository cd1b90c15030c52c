import { listLocalBackups, storeBackupPassword } from '@retail/core/services/backup';
import { BACKUP_PASSWORD, limitDatabaseSize } from '@retail/core/test/backupFixtures';
import { addItem } from '@retail/core/test/fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { openSettingsEntry } from '../../../test/support/backupInteractions';
import { expectValue, fillField, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchApp, launchUnlockedApp } from '../../../test/support/launchApp';

let session;
beforeEach(async () => {
  session = await createAppSession();
});

it('asks for a backup password on Home', async () => {
  await launchUnlockedApp(session);

  await pressButton('Set a backup password');

  expect(await screen.findByLabelText('Repeat the password')).toBeVisible();
});

describe('with a backup password', () => {
  beforeEach(() => storeBackupPassword(session, BACKUP_PASSWORD));

  it("writes the day's backup at launch", async () => {
    await launchApp(session.platform);

    await waitFor(async () => expect(await listLocalBackups(session)).toMatchObject([{ date: '2027-04-15' }]));
  });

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
    await fillField('Backup password', BACKUP_PASSWORD);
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
