import { OWNER_BOX_ID } from '@retail/core/domain';
import { postOpeningVat, postVatSettlement } from '@retail/core/services/accounts';
import {
  addAccountOpening,
  addFixedRevaluation,
  addMoneyTransfer,
  getCashRegisterId,
  runWithNewId,
  setUsdRate,
} from '@retail/core/test/accountFixtures';
import { addBankAccount, addUser } from '@retail/core/test/fixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { approveCorrection, openCorrection } from '../../../test/support/documentInteractions';
import { expectValue, fillField, openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

async function openAccounts(session) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Cash and banks');
}

/** The register has 90,000 IQD and 100 USD, and the bank has 50,000 IQD. */
async function createFundedSession() {
  const owner = await createAppSession();
  await setUsdRate(owner, '1500');
  await addAccountOpening(owner, { amount: '90000' });
  await addAccountOpening(owner, { amount: '100', currency: 'USD' });
  await addAccountOpening(owner, { amount: '50000', accountId: (await addBankAccount(owner)).id });
  return owner;
}

it('creates a bank account with an opening balance', async () => {
  await openAccounts(await createAppSession());

  await pressButton('New bank account');
  await fillField('Account name', 'Rasheed');
  await pressButton('Add the account');
  await pressButton('Opening balance');
  await fillField('Amount', '2500000');
  await pressButton('Save');

  await expectValue('Opening balance M-AO-1', 'Balance 2,500,000');
});

it('renames a bank account', async () => {
  await openAccounts(await createFundedSession());

  await pressButton('Rafidain');
  await pressButton('More actions');
  await pressButton('Rename account');
  await fillField('Name', 'Rafidain savings');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Rafidain savings' })).toBeVisible();
});

it('deletes an empty bank account', async () => {
  const owner = await createAppSession();
  await addBankAccount(owner);
  await openAccounts(owner);

  await pressButton('Rafidain');
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');

  await screen.findByText('Bank accounts');
  await waitFor(() => expect(screen.queryByText('Rafidain')).toBeNull());
});

it('transfers dollars to the owner box as a drawing', async () => {
  await openAccounts(await createFundedSession());

  await pressButton('Transfer');
  await pressButton('To');
  await pressButton('Owner box');
  await fireEvent.press(screen.getAllByRole('button', { name: 'US dollar' })[0]);
  await fillField('Amount', '40');
  await pressButton('Save');

  await expectValue('Owner box', '40.00 USD');
});

it('exchanges currency in the register', async () => {
  await openAccounts(await createFundedSession());

  await pressButton('Transfer');
  await pressButton('To');
  await pressButton('Cash register M');
  await fillField('Amount', '74000');
  await pressButton('US dollar');
  await fillField('Amount received', '50');
  await pressButton('Save');

  await expectValue('Cash register M', '150.00 USD');
  await expectValue('Cash register M', '16,000 IQD');
});

it('corrects the amount of a transfer', async () => {
  const owner = await createFundedSession();
  await addMoneyTransfer(owner, { destinationAccountId: OWNER_BOX_ID, amount: '7000' });
  await openAccounts(owner);

  await pressButton('Cash register M');
  await openCorrection("Owner's drawing M-X-1");
  await screen.findByDisplayValue('7000');
  await fillField('Amount', '700');
  await approveCorrection();
  await pressButton('Back');

  await expectValue("Owner's drawing M-X-2", 'Balance 89,300');
});

it('reconciles the register by a count', async () => {
  await openAccounts(await createFundedSession());

  await pressButton('Cash register M');
  await pressButton('Count the cash');
  await fillField('Counted cash', '89500');
  await pressButton('Save');

  await expectValue('Cash count M-K-1', '−500');
});

it('revalues a currency at an entered rate', async () => {
  await openAccounts(await createFundedSession());

  await pressButton('Currency revaluation');
  await fillField('Iraqi dinar', '1450');
  await expectValue('Exchange loss', '5,000 IQD');
  await pressButton('Save');
  await pressButton('Currency revaluation');
  await pressButton('History');

  await expectValue('Revaluation M-FX-1', '−5,000');
});

it('keeps a typed rate when the date field rewrites its text', async () => {
  await openAccounts(await createFundedSession());
  await pressButton('Currency revaluation');
  await fillField('Date', '15/4/2027');
  await fillField('Iraqi dinar', '1450');

  await fireEvent(screen.getByLabelText('Date'), 'blur');
  await screen.findByDisplayValue('2027-04-15');

  await expectValue('Exchange loss', '5,000 IQD');
});

it('settles the opening VAT with the prefilled amount', async () => {
  await openAccounts(await createFundedSession());

  await pressButton('VAT settlement');
  await pressButton('Opening VAT');
  await fillField('Amount', '8000');
  await pressButton('Save');
  await expectValue('VAT to pay', '8,000');
  await pressButton('Save');

  await expectValue('Rafidain', '42,000 IQD');
});

it('shows a VAT payment as a deduction from the VAT to pay', async () => {
  const owner = await createFundedSession();
  const accountId = await getCashRegisterId(owner);
  await runWithNewId(postOpeningVat, owner, { direction: 'payable', amount: '8000' });
  await runWithNewId(postVatSettlement, owner, { periodEnd: '2027-03-31', accountId, amount: '3000' });
  await openAccounts(owner);

  await pressButton('VAT settlement');

  await expectValue('Settled earlier', '−3,000');
});

it('shows the source and destination of a capital deposit', async () => {
  const owner = await createAppSession();
  await addMoneyTransfer(owner, { sourceAccountId: OWNER_BOX_ID });
  await openAccounts(owner);

  await pressButton('Cash register M');
  await pressButton('Added capital M-X-1');

  await expectValue('From', 'Owner box');
  await expectValue('To', 'Cash register M');
});

it('asks for the dollars received when typed dinars go to a dollar account', async () => {
  const owner = await createFundedSession();
  await addBankAccount(owner, { name: 'Dollar savings', defaultCurrency: 'USD' });
  await openAccounts(owner);
  await pressButton('Transfer');
  await fillField('Amount', '75000');

  await pressButton('To');
  await pressButton('Dollar savings');

  expect(await screen.findByText("At the shop's rate: 50.00 USD")).toBeVisible();
});

it('does not name the owner box to a manager who opens a drawing', async () => {
  const owner = await createFundedSession();
  await addMoneyTransfer(owner, { destinationAccountId: OWNER_BOX_ID });
  await openAccounts(await addUser(owner, 'manager', { pin: '1234' }));
  await pressButton('Cash register M');

  await pressButton(/M-X-1/);

  await expectValue('To', 'The owner');
});

it('updates a fixed revaluation whose dollars were sold', async () => {
  const owner = await createFundedSession();
  const exchangeRate = { foreign: '1', base: '1520' };
  await addFixedRevaluation(owner, { currency: 'USD', businessDate: '2027-04-15', exchangeRate });
  await addMoneyTransfer(owner, { currency: 'USD', amount: '100', receivedCurrency: 'IQD', receivedAmount: '152000' });
  await openAccounts(owner);
  await screen.findByText(/booked as 2,000 IQD, and is now 0 IQD/);

  await pressButton('Update the revaluation');

  await waitFor(() => expect(screen.queryByText('Update the revaluation')).toBeNull());
});
