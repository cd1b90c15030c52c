import { clearCheque, depositCheque } from '@retail/core/services/cheques';
import { addChequeEvent, addDebtParty, CHEQUE_INPUT } from '@retail/core/test/debtFixtures';
import { addBankAccount } from '@retail/core/test/fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { approveCorrection } from '../../../test/support/documentInteractions';
import { expectValue, fillField, openDrawerEntry, pressButton, TEXT_OPTIONS } from '../../../test/support/interactions';
import { createAppSession, launchApp, launchUnlockedApp } from '../../../test/support/launchApp';

async function createShop() {
  const shop = await addDebtParty(await createAppSession());
  await shop.addCreditSale('5000', { businessDate: '2027-01-02' });
  return { ...shop, bank: await addBankAccount(shop.session) };
}

async function openCheques({ session }) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Cheques');
}

it('receives a cheque', async () => {
  await openCheques(await createShop());

  await pressButton('Receive a cheque');
  await pressButton('Ali');
  await fillField('Amount', '5000');
  await fillField('Cheque number', '4471');
  await fillField('Issuing bank', 'Rasheed');
  await fillField('Due date', '15/4/2027');
  await pressButton('Save');

  await expectValue('Cheque 4471', 'In hand');
});

it('deposits a received cheque', async () => {
  const shop = await createShop();
  await shop.addReceipt('5000', CHEQUE_INPUT);
  await openCheques(shop);
  await pressButton('Ali');

  await pressButton('Deposit in the bank');
  await pressButton('Save');

  expect(await screen.findByText('Deposited')).toBeVisible();
});

it('clears a deposited cheque', async () => {
  const shop = await createShop();
  const cheque = await shop.addReceipt('5000', CHEQUE_INPUT);
  await addChequeEvent(shop.session, depositCheque, cheque.id, { accountId: shop.bank.id });
  await openCheques(shop);
  await pressButton('Ali');

  await pressButton('Mark as cleared');
  await pressButton('Save');

  await expectValue('Cleared cheque M-CH-2', '2027-04-15');
  expect(await screen.findByText('Cleared')).toBeVisible();
});

describe('a due cheque that is opened from Home and marked as bounced', () => {
  beforeEach(async () => {
    const shop = await createShop();
    await shop.addReceipt('5000', CHEQUE_INPUT);
    await launchUnlockedApp(shop.session);
    await pressButton('Cheques to collect this week');
    await pressButton('Ali');
    await pressButton('Mark as bounced');
    await pressButton('Save');
  });

  it('lists the bounce in its history', async () => {
    await expectValue('Bounced cheque M-CH-1', '2027-04-15');
  });

  it('reopens its debt with the original age', async () => {
    await screen.findByText('Bounced cheque M-CH-1', TEXT_OPTIONS);

    await openDrawerEntry('Debts');

    await expectValue('Over 90 days', '5,000 IQD');
  });
});

async function createShopWithSupplier() {
  const shop = await createShop();
  const supplier = await addDebtParty(shop.session, { name: 'Huda', type: 'supplier' });
  await supplier.addCreditPurchase('8000');
  await shop.addReceipt('5000', CHEQUE_INPUT);
  return shop;
}

it('endorses a cheque from its own screen', async () => {
  await openCheques(await createShopWithSupplier());

  await pressButton('Ali');
  await pressButton('Endorse to a supplier');
  await pressButton('Huda');
  await expectValue('Balance afterwards', 'We owe 3,000 IQD');
  await pressButton('Save');

  await expectValue('Cheque 4471', 'Endorsed');
});

it('pays a supplier with a cheque chosen in the voucher', async () => {
  await launchUnlockedApp((await createShopWithSupplier()).session);
  await openDrawerEntry('Debts');
  await pressButton('We owe');
  await pressButton('Pay money');
  await pressButton('Huda');

  await pressButton('Endorse a cheque');
  await pressButton('Cheque to endorse');
  await pressButton('Ali');
  await pressButton('Save');

  await expectValue('M-P-1', '5,000 IQD');
});

it('records an issued opening cheque', async () => {
  await openCheques(await createShop());

  await pressButton('Issued');
  await pressButton('More actions');
  await pressButton('Opening cheque');
  await pressButton('Paid to');
  await pressButton('Ali');
  await fillField('Amount', '8000');
  await fillField('Cheque number', '12');
  await fillField('Due date', '1/5/2027');
  await pressButton('Save');

  await expectValue('Not yet cleared', '8,000 IQD');
});

it('corrects a clearance', async () => {
  const shop = await createShop();
  const cheque = await shop.addReceipt('5000', CHEQUE_INPUT);
  await addChequeEvent(shop.session, clearCheque, cheque.id, { accountId: shop.bank.id });
  await openCheques(shop);
  await pressButton('Cleared');
  await pressButton('Ali');
  await pressButton('Cleared cheque M-CH-1');

  await pressButton('More actions');
  await pressButton('Correct');
  await approveCorrection();
  await pressButton('Cheque 4471');

  await expectValue('Cleared cheque M-CH-2', '2027-04-15');
});

it('shows a notification of a due cheque without a name or an amount', async () => {
  const { session, addReceipt } = await createShop();
  await addReceipt('5000', CHEQUE_INPUT);

  await launchApp(session.platform);

  await waitFor(() =>
    expect(session.platform.notifications.showNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Cheques are due', body: 'Open Cheques to see which ones.' }),
    ),
  );
});
