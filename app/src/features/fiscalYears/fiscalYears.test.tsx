import { storeBackupPassword } from '@retail/core/services/backup';
import { addExpense } from '@retail/core/test/accountFixtures';
import { BACKUP_PASSWORD, closeTestFiscalYear } from '@retail/core/test/backupFixtures';
import { addItem } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import { enterBackupPassword, openSettingsEntry } from '../../../test/support/backupInteractions';
import { expectValue, fillField, openDrawerEntry, pressButton, TEXT_OPTIONS } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

let session;
beforeEach(async () => {
  session = await createAppSession();
});

async function openFiscalYears() {
  await launchUnlockedApp(session);
  await openSettingsEntry('Fiscal years');
}

/** Blocks `createDirectory`, and with it the archive. Returns the function that unblocks it. */
function pauseArchiving() {
  const { files } = session.platform;
  const { createDirectory } = files;
  let resumeArchiving;
  const resumption = new Promise((resolve) => (resumeArchiving = resolve));
  files.createDirectory = (path) => resumption.then(() => createDirectory(path));
  return resumeArchiving;
}

it('offers the archive after closing an ended year', async () => {
  await addExpense(session, { businessDate: '2026-06-01' });
  await storeBackupPassword(session, BACKUP_PASSWORD);
  await openFiscalYears();
  await pressButton('Fiscal year 2026');

  await pressButton('Close the year');
  await pressButton('Close the year');

  expect(await screen.findByText('View the archive')).toBeVisible();
});

it('leaves the year open when its closing is cancelled', async () => {
  await addExpense(session, { businessDate: '2026-06-01' });
  await storeBackupPassword(session, BACKUP_PASSWORD);
  await openFiscalYears();
  await pressButton('Fiscal year 2026');
  const resumeArchiving = pauseArchiving();
  await pressButton('Close the year');
  await pressButton('Close the year');
  await screen.findByText('Saving the archive');

  await pressButton('Cancel');
  resumeArchiving();

  expect(await screen.findByText('Before you close')).toBeVisible();
});

it('reopens the last closed year', async () => {
  await closeTestFiscalYear(session);
  await openFiscalYears();
  await pressButton('Fiscal year 2026');

  await pressButton('Reopen the year');
  await pressButton('Reopen the year');

  expect(await screen.findByText('Ended, not closed')).toBeVisible();
});

it('changes the start month', async () => {
  await openFiscalYears();

  await pressButton('The year starts in');
  await pressButton('July');

  await expectValue('The year starts in', 'July');
});

it('sets the lock date', async () => {
  await openFiscalYears();
  await pressButton('Lock date');
  await fillField('Lock date', '31/3/2027');

  await pressButton('Save');

  await expectValue('Lock date', '2027-03-31');
});

describe('an open archive', () => {
  beforeEach(async () => {
    await addItem(session, { name: 'Water' });
    await closeTestFiscalYear(session);
    await addItem(session, { name: 'Tea' });
    await openFiscalYears();
    await pressButton('Fiscal year 2026');
    await pressButton('View the archive');
    await enterBackupPassword();
    await expectValue('Archive of 2026', 'For viewing only');
  });

  it('refuses a command', async () => {
    await openDrawerEntry('Items');
    await pressButton('Water');
    await pressButton('More actions');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText(/An archive is for viewing only/)).toBeVisible();
  });

  it('opens a report on its year', async () => {
    await pressButton('Profit and loss');

    expect(await screen.findByText(/2026-01-01.*2026-12-31/, TEXT_OPTIONS)).toBeVisible();
  });

  it('returns to the active database when it is left', async () => {
    await pressButton('Leave archive');

    await openDrawerEntry('Items');
    expect(await screen.findByText('Tea')).toBeVisible();
  });
});
