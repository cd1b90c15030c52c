import { addItem, addUser } from '@retail/core/test/fixtures';
import { openTestShift } from '@retail/core/test/shiftFixtures';
import { screen } from '@testing-library/react-native';
import { openDrawerEntry, pressButton, pressKeys, returnFromBackground } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp, unlockApp } from '../../../test/support/launchApp';
import { addToCart, setWindowWidth } from '../../../test/support/saleInteractions';

const CASHIER_PIN = '5678';
const MANAGER_PIN = '4321';
let cashier;

async function saveSaleBeyondStock() {
  await addToCart('Water');
  await pressButton('Pay');
  await pressButton('Save');
  await screen.findByText('Manager approval');
}

beforeEach(async () => {
  setWindowWidth(390);
  const owner = await createAppSession();
  await addItem(owner);
  await addUser(owner, 'manager', { name: 'Sara', pin: MANAGER_PIN });
  cashier = await addUser(owner, 'cashier', { name: 'Huda', pin: CASHIER_PIN });
  await openTestShift(cashier);
  await launchUnlockedApp(cashier, CASHIER_PIN);
  await openDrawerEntry('Sale');
  await saveSaleBeyondStock();
});

it('hides the screen behind the sheet from screen readers', () => {
  expect(screen.queryByText('Amount due')).toBeNull();
  expect(screen.getByText('Amount due', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('preselects the manager who gave the previous approval', async () => {
  await pressButton('Sara');
  await pressKeys(MANAGER_PIN);
  await pressButton('Confirm');
  await screen.findByText('Ready to sell');

  await saveSaleBeyondStock();

  expect(await screen.findByRole('button', { name: 'Sara' })).toBeSelected();
});

it("discards a manager's typed PIN when the app locks", async () => {
  await pressKeys(MANAGER_PIN);

  await returnFromBackground(cashier, 5);
  await screen.findByText('Unlock');
  await unlockApp('Huda', CASHIER_PIN);

  await screen.findByText('Manager approval');
  expect(screen.getByLabelText('Digits entered: 0')).toBeVisible();
});

it('names the item, and its stock before and after', () => {
  expect(screen.getByLabelText(/from .0. to .−1./)).toBeVisible();
  expect(screen.getByText('Water')).toBeVisible();
});
