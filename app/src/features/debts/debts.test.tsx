import { addDebtParty } from '@retail/core/test/debtFixtures';
import { addUser } from '@retail/core/test/fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import {
  expectValue,
  fillField,
  openDrawerEntry,
  pressButton,
  queryDrawerEntry,
} from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

async function createShop() {
  return addDebtParty(await createAppSession());
}

async function openParty({ session }) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Debts');
  await pressButton('Ali');
}

it('finds a debtor by name', async () => {
  const ali = await createShop();
  const ahmad = await addDebtParty(ali.session, { name: 'أحمد' });
  await ali.addCreditSale('100');
  await ahmad.addCreditSale('200');
  await launchUnlockedApp(ali.session);
  await openDrawerEntry('Debts');

  await fillField('Name or phone number', 'احمد');

  await expectValue('أحمد', '200 IQD');
  await waitFor(() => expect(screen.queryByText('Ali')).toBeNull());
});

it('shows the running balance in a statement', async () => {
  const shop = await createShop();
  await shop.addCreditSale('5000');
  await shop.addReceipt('2000');
  await openParty(shop);

  await pressButton('Statement');

  await expectValue('Receipt voucher M-RV-1', 'Owes us 3,000 IQD');
});

it('shares a reminder with the balance', async () => {
  const shop = await createShop();
  await shop.addCreditSale('5000');
  await openParty(shop);

  await pressButton('Send a reminder');

  expect(shop.session.platform.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Ali.*Al Noor.*5,000 IQD/s),
  );
});

it('ages an opening balance from its original date', async () => {
  await launchUnlockedApp((await createShop()).session);
  await openDrawerEntry('Debts');

  await pressButton('Add an opening balance');
  await pressButton('Customer or supplier');
  await pressButton('Ali');
  await fillField('Amount', '9000');
  await fillField('Original date of the debt', '1/11/2026');
  await pressButton('Save');

  await expectValue('Over 90 days', '9,000 IQD');
});

it('offsets a sale against a purchase', async () => {
  const shop = await createShop();
  await shop.addCreditSale('5000');
  await shop.addCreditPurchase('2000');
  await openParty(shop);

  await pressButton('Offset the two sides');
  await pressButton('Offset');
  await pressButton('Credit offset M-CA-1');

  await expectValue('M-S-1', '2,000 IQD');
});

it('hides debts and cheques from a cashier', async () => {
  await launchUnlockedApp(await addUser(await createAppSession(), 'cashier', { pin: '5678' }), '5678');

  expect(queryDrawerEntry(/Debts|Cheques/)).toBeNull();
});
