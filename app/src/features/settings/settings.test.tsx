import { addUser } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import { fillField, openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp, unlockApp } from '../../../test/support/launchApp';
import { DARK_COLORS } from '../../theme/tokens';

async function openSettingsAsCashier() {
  await launchUnlockedApp(await addUser(await createAppSession(), 'cashier', { pin: '5678' }), '5678');
  await openDrawerEntry('Settings');
  await screen.findByText('Change my PIN');
}

it('shows a new shop name on Home', async () => {
  await launchUnlockedApp(await createAppSession());
  await openDrawerEntry('Settings');
  await pressButton('Shop, VAT and auto-lock');

  await fillField('Shop name', 'Al Amal');
  await pressButton('Save');
  await screen.findByText('Saved');
  await openDrawerEntry('Home');

  expect(await screen.findByRole('heading', { name: 'Al Amal' })).toBeVisible();
});

it('hides the shop settings from a cashier', async () => {
  await openSettingsAsCashier();

  expect(screen.queryByText('Shop, VAT and auto-lock')).toBeNull();
});

it('switches to night mode', async () => {
  await openSettingsAsCashier();

  await pressButton('Night');
  await screen.findByRole('button', { name: 'Night', selected: true });

  expect(screen.getByText('Change my PIN')).toHaveStyle({ color: DARK_COLORS.text });
});

it('switches to Arabic', async () => {
  await openSettingsAsCashier();

  await pressButton('العربية');

  expect(await screen.findByText('تغيير رمزي السري')).toBeVisible();
});

it('unlocks with a changed PIN', async () => {
  await openSettingsAsCashier();
  await pressButton('Change my PIN');

  await fillField('Current PIN', '5678');
  await fillField('New PIN', '246810');
  await fillField('Repeat the PIN', '246810');
  await pressButton('Save');
  await screen.findByText('PIN changed');
  await openDrawerEntry('Home');
  await pressButton('Lock');
  await unlockApp('Test cashier', '246810');

  expect(await screen.findByText("My shift's sales today")).toBeVisible();
});
