import { addBankAccount, addItem, addPurchase, addSale, addUser } from '@retail/core/test/fixtures';
import { closeTestShift, openTestShift } from '@retail/core/test/shiftFixtures';
import { OWNER_PIN } from '@retail/core/test/testShop';
import { screen } from '@testing-library/react-native';
import {
  expectValue,
  fillField,
  openDrawerEntry,
  pressButton,
  pressKeys,
  tapButton,
  TEXT_OPTIONS,
} from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

describe('the first float of a register that a purchase made negative', () => {
  beforeEach(async () => {
    const session = await createAppSession();
    await addPurchase(session, [{ itemId: (await addItem(session)).id, quantity: '24', unitPrice: '500' }]);
    await launchUnlockedApp(session);
    await pressButton('Enter starting cash');
    await fillField('Opening float', '50000');
  });

  it('previews the starting cash including the earlier payment', async () => {
    expect(screen.getByText(/You paid 12,000 IQD from the register/)).toBeVisible();
    await expectValue('Recorded as starting cash', '62,000');
  });

  it("sets the register's balance to the float", async () => {
    await pressButton('Open shift');

    await expectValue('Cash in register', '50,000');
  });
});

describe('the float of a later shift', () => {
  beforeEach(async () => {
    const session = await createAppSession();
    await closeTestShift(session, (await openTestShift(session, '50000')).id, '50000');
    await launchUnlockedApp(session);
    await openDrawerEntry('Shift');
  });

  it('defaults to the previous closing count', async () => {
    expect(await screen.findByLabelText('Opening float')).toHaveDisplayValue('50000');
  });

  it('records the reason for a difference', async () => {
    await fillField('Opening float', '20000');
    await pressButton('Withdrawal');
    await pressButton('Open shift');
    await pressButton('Continue anyway');
    await pressButton('Since 9:00 AM');

    await expectValue('Opening float', 'After a withdrawal of 30,000');
  });
});

async function approveAsOwner() {
  await pressKeys(OWNER_PIN);
  await pressButton('Confirm');
}

it("lets a cashier close another user's open shift with a manager, and then open one", async () => {
  const owner = await createAppSession();
  await openTestShift(owner, '50000');
  await launchUnlockedApp(await addUser(owner, 'cashier', { pin: '5678' }), '5678');
  await openDrawerEntry('Shift');
  await screen.findByText("Omar's shift is still open");

  await pressButton('Count cash and close');
  await fillField('Counted cash', '49000');
  await pressButton('Confirm the count');
  await screen.findByText(/counts the cash of Omar's shift/);
  await approveAsOwner();
  await pressButton('Close shift');
  await screen.findByText(/closes Omar's shift/);
  await expectValue('Difference', '−1,000');
  await approveAsOwner();

  expect(await screen.findByText('Shift closed: Cash short 1,000 IQD')).toBeVisible();
  expect(await screen.findByLabelText('Opening float')).toHaveDisplayValue('49000');
});

it('opens the report of a past shift', async () => {
  const session = await createAppSession();
  await closeTestShift(session, (await openTestShift(session, '50000')).id, '50250');
  await launchUnlockedApp(session);

  await openDrawerEntry('Shift');
  await pressButton('Past shifts');
  await pressButton('Cash over 250 IQD');

  await expectValue('Counted cash', '50,250');
});

it("reports a cashier's first count after they change it to the expected cash", async () => {
  const cashier = await addUser(await createAppSession(), 'cashier', { pin: '5678' });
  await openTestShift(cashier, '50000');
  await launchUnlockedApp(cashier, '5678');
  await openDrawerEntry('Shift');
  await pressButton('Count cash and close');

  await fillField('Counted cash', '53000');
  await pressButton('Confirm the count');
  await expectValue('Expected cash', '50,000');
  await fillField('Counted cash', '50000');
  await pressButton('Close shift');

  await expectValue('First count · Test cashier', '53,000');
});

it('keeps the shift open after a double tap on "Confirm the count"', async () => {
  const cashier = await addUser(await createAppSession(), 'cashier', { pin: '5678' });
  await openTestShift(cashier, '50000');
  await launchUnlockedApp(cashier, '5678');
  await openDrawerEntry('Shift');
  await pressButton('Count cash and close');
  await fillField('Counted cash', '5000');

  await tapButton('Confirm the count');
  await tapButton('Close shift', { delayMs: 150 });
  await fillField('Counted cash', '50000');
  await tapButton('Close shift');

  expect(await screen.findByText('Shift closed: Matches')).toBeVisible();
});

it('opens the card part of each sale from the card row of the report', async () => {
  const session = await createAppSession();
  const lines = [{ itemId: (await addItem(session)).id, quantity: '5' }];
  const card = { method: 'bank', accountId: (await addBankAccount(session)).id, amount: '3000' };
  await openTestShift(session);
  await addSale(session, lines);
  await addSale(session, lines, { payments: [card, { method: 'cash' }] });
  await launchUnlockedApp(session);
  await openDrawerEntry('Shift');

  await pressButton('Card');

  await expectValue(/M-S-2/, '3,000');
  expect(screen.queryByText(/M-S-1/, TEXT_OPTIONS)).toBeNull();
});
