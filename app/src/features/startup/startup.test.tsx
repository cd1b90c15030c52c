import { addItem, addSale, addUser } from '@retail/core/test/fixtures';
import { OWNER_PIN } from '@retail/core/test/testShop';
import { render, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import {
  expectValue,
  fillField,
  openDrawerEntry,
  pressButton,
  pressKeys,
  returnFromBackground,
} from '../../../test/support/interactions';
import { createAppSession, launchApp, launchUnlockedApp, unlockApp } from '../../../test/support/launchApp';
import { App } from '../../App';

async function enterWrongPin() {
  await pressKeys('0000');
  await pressButton('Unlock');
  await screen.findByLabelText('Digits entered: 0');
}

describe('first run', () => {
  it('starts in Arabic', async () => {
    await render(<App platform={createTestPlatform()} />);

    expect(await screen.findByLabelText('اسم المتجر')).toBeVisible();
  });

  it('switches to English and left to right', async () => {
    const platform = createTestPlatform();
    await render(<App platform={platform} />);

    await pressButton('English');

    expect(await screen.findByLabelText('Shop name')).toBeVisible();
    expect(platform.applyLayoutDirection).toHaveBeenLastCalledWith('ltr');
  });

  it('keeps the form, except its PIN, across the restart after a change of language', async () => {
    const platform = createTestPlatform();
    await render(<App platform={platform} />);
    await fillField('اسم المتجر', 'Al Noor');
    await fillField('الرمز السري', '1234');
    await pressButton('English');
    await screen.findByLabelText('Shop name');

    await screen.unmount();
    await render(<App platform={platform} />);

    expect(await screen.findByLabelText('Shop name')).toHaveDisplayValue('Al Noor');
    expect(screen.getByLabelText('PIN')).toHaveDisplayValue('');
  });

  it('shows an error at a PIN that was repeated differently', async () => {
    await launchApp(createTestPlatform());
    await fillField('Shop name', 'Al Noor');
    await fillField('Your name', 'Omar');
    await fillField('PIN', '1234');
    await fillField('Repeat the PIN', '1243');

    await pressButton('Start');

    expect(await screen.findByRole('alert')).toHaveTextContent('The two PINs differ. Type it again.');
  });
});

describe('lock screen', () => {
  it('refuses a wrong PIN', async () => {
    await launchApp((await createAppSession()).platform);

    await enterWrongPin();

    expect(await screen.findByText('Wrong PIN. Try again.')).toBeVisible();
  });

  it('shows the lockout again after a restart', async () => {
    const { platform } = await createAppSession();
    await launchApp(platform);
    for (let attempt = 0; attempt < 5; attempt++) await enterWrongPin();
    await screen.unmount();
    platform.clock.advanceBy(15_000);

    await launchApp(platform);

    expect(await screen.findByText('Too many wrong PINs. Try again in 45 s.')).toBeVisible();
  });
});

describe('auto-lock', () => {
  async function startPartyForm() {
    const session = await createAppSession();
    await addUser(session, 'manager', { name: 'Sara', pin: '5678' });
    await launchUnlockedApp(session);
    await openDrawerEntry('Customers and suppliers');
    await pressButton('New customer or supplier');
    await fillField('Name', 'Ali');
    return session;
  }

  it('stays unlocked before the timeout', async () => {
    await returnFromBackground(await startPartyForm(), 4);

    expect(screen.getByLabelText('Name')).toBeVisible();
  });

  it('hides the screen after the timeout passes in the background', async () => {
    await returnFromBackground(await startPartyForm(), 5);

    expect(await screen.findByText('Enter your PIN')).toBeVisible();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('returns the same user to their unfinished form', async () => {
    await returnFromBackground(await startPartyForm(), 5);

    await unlockApp('Omar', OWNER_PIN);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ali');
  });

  it('ignores a hardware keyboard that presses a button behind the lock screen', async () => {
    await returnFromBackground(await startPartyForm(), 5);
    await screen.findByText('Enter your PIN');

    expect(screen.getByRole('button', { name: 'Save', includeHiddenElements: true })).toBeDisabled();
  });

  it('starts another user at Home', async () => {
    await returnFromBackground(await startPartyForm(), 5);

    await unlockApp('Sara', '5678');

    expect(await screen.findByLabelText('Lock')).toBeVisible();
  });
});

it("refreshes today's sales after midnight", async () => {
  const session = await createAppSession();
  session.platform.clock.setLocalTime('2027-04-15T23:59');
  await addSale(session, [{ itemId: (await addItem(session, { isService: true })).id, quantity: '1' }]);
  await launchUnlockedApp(session);
  await expectValue("Today's sales", '1 invoice');

  await returnFromBackground(session, 2);

  await expectValue("Today's sales", '0 invoices');
});

it('shows an error for a lost database key instead of creating an empty database', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const { platform, database } = await createAppSession();
  await database.close();
  await platform.secureStorage.removeItem('databaseKey.shop.db');

  await launchApp(platform);

  expect(await screen.findByText(/cannot read the key to your data/)).toBeVisible();
});

it('shows its progress while it rebuilds the data of an earlier version', async () => {
  const { platform, database } = await createAppSession();
  await database.runTransaction(({ db }) => db.updateTable('projection_version').set({ version: 1 }).execute());
  await database.close();
  // Without its marker, `openShop` ends with a file write, which the mock leaves pending.
  await platform.files.remove(`${platform.files.persistentDirectory}/shop.db.marker`);
  jest.spyOn(platform.files, 'writeFile').mockReturnValueOnce(new Promise(() => {}));

  await launchApp(platform);

  expect(await screen.findByText('Preparing your data for the new version')).toBeVisible();
});

it('applies night mode to native dialogs', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const platform = createTestPlatform();
  await platform.secureStorage.setItem('preferences', JSON.stringify({ language: 'en', theme: 'dark' }));

  await render(<App platform={platform} />);
  await screen.findByLabelText('Shop name');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
