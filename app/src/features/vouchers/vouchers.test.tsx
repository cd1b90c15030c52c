import { createCurrency, updateCurrency } from '@retail/core/services/currencies';
import { addDebtParty } from '@retail/core/test/debtFixtures';
import { addCurrency } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import { approveCorrection } from '../../../test/support/documentInteractions';
import { expectValue, fillField, openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

async function createShop() {
  return addDebtParty(await createAppSession());
}

async function openReceiptForm({ session }) {
  await launchUnlockedApp(session);
  await pressButton('Collect');
  await pressButton('Ali');
}

async function openParty({ session }) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Debts');
  await pressButton('Ali');
}

it('collects a debt from Home with three taps and the amount', async () => {
  const shop = await createShop();
  await shop.addCreditSale('5000');
  await openReceiptForm(shop);

  await fillField('Amount', '٢٠٠٠');
  await expectValue('Balance afterwards', 'Owes us 3,000 IQD');
  await pressButton('Save');

  await expectValue('M-S-1', '2,000 IQD');
});

it('settles the invoice that the user chooses', async () => {
  const shop = await createShop();
  await shop.addCreditSale('5000');
  await shop.addCreditSale('7000');
  await openReceiptForm(shop);

  await fillField('Amount', '3000');
  await pressButton('Invoices to settle first');
  await pressButton('M-S-2');
  await pressButton('Done');
  await pressButton('Save');

  await expectValue('M-S-2', '3,000 IQD');
});

it('collects an unpaid invoice from its view', async () => {
  const shop = await createShop();
  await shop.addCreditSale('5000');
  await shop.addCreditSale('7000');
  await openParty(shop);
  await pressButton('Sale M-S-2');

  await pressButton('Receive money');
  await pressButton('Save');

  await expectValue('M-S-2', '7,000 IQD');
});

it('settles a dollar debt in dinars', async () => {
  const shop = await createShop();
  await addCurrency(shop.session);
  await shop.addCreditSale('100', { currency: 'USD' });
  await openReceiptForm(shop);

  await pressButton('Iraqi dinar');
  await fillField('Amount', '148000');
  await fillField('Counts against the debt as', '100');
  await pressButton('Save');

  await screen.findByText('What it settles');
  await expectValue('Exchange loss', '2,000 IQD');
});

it('keeps a typed amount in dinars when a dollar customer is chosen', async () => {
  const shop = await createShop();
  await addCurrency(shop.session);
  await shop.addCreditSale('80000');
  await (await addDebtParty(shop.session, { name: 'John', currency: 'USD' })).addCreditSale('100', { currency: 'USD' });
  await openReceiptForm(shop);
  await fillField('Amount', '50000');

  await pressButton('Received from');
  await pressButton('John');

  await expectValue('Balance afterwards', 'Owes us 66.67 USD');
});

it('settles the whole balance after the payment changes to dollars', async () => {
  const shop = await createShop();
  await addCurrency(shop.session, { exchangeRate: { foreign: '1', base: '1520' } });
  await shop.addCreditSale('10000');
  await openReceiptForm(shop);
  await pressButton('Whole balance');

  await pressButton('US dollar');

  await screen.findByDisplayValue('6.58');
  await expectValue('Balance afterwards', 'Settled');
});

it('settles the balance that the user chooses among two currencies', async () => {
  const shop = await createShop();
  await addCurrency(shop.session);
  await shop.addCreditSale('100', { currency: 'USD' });
  await shop.addCreditSale('5000');
  await openParty(shop);
  await pressButton('Receive');

  await pressButton('Owes us 100.00 USD');
  await fillField('Amount', '40');

  await expectValue('Balance afterwards', 'Owes us 60.00 USD');
});

it('offsets a dollar advance against a dinar debt', async () => {
  const shop = await createShop();
  await addCurrency(shop.session);
  await shop.addCreditSale('200000');
  await shop.addReceipt('100', { currency: 'USD' });
  await openParty(shop);

  await pressButton('Offset two currencies');
  await screen.findByDisplayValue('150000');
  await pressButton('Save');
  await pressButton('Currency offset M-CA-1');

  await expectValue('Taken off what we owe', '100.00 USD');
});

it('fills in the rate of the date of a back-dated voucher', async () => {
  const shop = await createShop();
  await createCurrency(shop.session, { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1500' } });
  await shop.addCreditSale('100', { currency: 'USD' });
  shop.session.platform.clock.setLocalTime('2027-04-17T10:00');
  await updateCurrency(shop.session, { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1450' } });
  await openReceiptForm(shop);

  await pressButton('More details');
  await fillField('Date', '16/4/2027');

  expect(await screen.findByDisplayValue('1500')).toBeOnTheScreen();
});

it('shows an excessive discount at its field', async () => {
  const shop = await createShop();
  await shop.addCreditSale('5000');
  await openReceiptForm(shop);

  await pressButton('Whole balance');
  await pressButton('More details');
  await fillField('Settlement discount', '100');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/more than the debt/);
});

it('pays a supplier from a bank account that is created in the voucher', async () => {
  const shop = await createShop();
  await shop.addCreditPurchase('5000');
  await launchUnlockedApp(shop.session);
  await openDrawerEntry('Debts');
  await pressButton('We owe');
  await pressButton('Pay money');
  await pressButton('Ali');

  await pressButton('Whole balance');
  await pressButton('Bank');
  await pressButton('Bank account');
  await fillField('Account name', 'Rasheed');
  await pressButton('Add the account');
  await screen.findByText('Rasheed');
  await pressButton('Save');
  await screen.findByText(/This overdraws Rasheed/);
  await pressButton('Continue anyway');

  await expectValue('Bank', 'Rasheed');
});

it('corrects the amount of a receipt', async () => {
  const shop = await createShop();
  await shop.addCreditSale('5000');
  await shop.addReceipt('2000');
  await openParty(shop);
  await pressButton('Receipt voucher M-RV-1');
  await screen.findByText('What it settles');

  await pressButton('More actions');
  await pressButton('Correct');
  await screen.findByDisplayValue('2000');
  await fillField('Amount', '2500');
  await approveCorrection();

  await expectValue('M-S-1', '2,500 IQD');
});
