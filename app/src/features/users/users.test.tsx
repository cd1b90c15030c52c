import { addUser } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import {
  expectValue,
  fillField,
  openDrawerEntry,
  pressButton,
  queryDrawerEntry,
  toggleSwitch,
} from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp, unlockApp } from '../../../test/support/launchApp';

async function openUsers() {
  const session = await createAppSession();
  await addUser(session, 'cashier', { name: 'Huda', pin: '5678' });
  await launchUnlockedApp(session);
  await openDrawerEntry('Users');
}

async function switchUser(userName: string, pin: string) {
  await openDrawerEntry('Home');
  await pressButton('Lock');
  await unlockApp(userName, pin);
  await screen.findByLabelText('Menu');
}

it('creates a user who unlocks the app in their role', async () => {
  await openUsers();
  await pressButton('New user');

  await fillField('Name', 'Sami');
  await pressButton('Accountant');
  await fillField('PIN', '2468');
  await fillField('Repeat the PIN', '2468');
  await pressButton('Save');
  await screen.findByText('Reset PIN');
  await switchUser('Sami', '2468');

  expect(queryDrawerEntry('Customers and suppliers')).not.toBeNull();
  expect(queryDrawerEntry('Users')).toBeNull();
});

describe("a cashier's edited permissions", () => {
  beforeEach(async () => {
    await openUsers();
    await pressButton('Huda');
    await pressButton('Permissions');
    await toggleSwitch('Edit customers and suppliers');
    await fillField('Maximum discount', '5');
    await pressButton('Save');
  });

  it("are summarized on the user's screen", async () => {
    await expectValue('Permissions', '5 of 25 · discounts up to 5%');
  });

  it("add the granted module to the cashier's drawer", async () => {
    await screen.findByText(/5 of 25/);

    await switchUser('Huda', '5678');

    expect(queryDrawerEntry('Customers and suppliers')).not.toBeNull();
  });
});

it('resets a forgotten PIN', async () => {
  await openUsers();
  await pressButton('Huda');
  await pressButton('Reset PIN');

  await fillField('New PIN', '2468');
  await fillField('Repeat the PIN', '2468');
  await pressButton('Save');
  await screen.findByText('PIN changed');
  await switchUser('Huda', '2468');

  expect(await screen.findByText("My shift's sales today")).toBeVisible();
});

it('marks a disabled user in the list', async () => {
  await openUsers();
  await pressButton('Huda');

  await pressButton('Disable user');
  await pressButton('Disable');
  await screen.findByText('Enable user');
  await pressButton('Back');

  await expectValue('Huda', 'Disabled');
});

it('shows an error at the role when the last owner is demoted', async () => {
  await openUsers();
  await pressButton('Omar');
  await pressButton('Name and role');

  await pressButton('Manager');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/The shop needs an active owner/);
});
