import { addCurrency, addItem, addParty, addSale, addUser } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import {
  expectValue,
  fillField,
  openDrawerEntry,
  pressButton,
  queryDrawerEntry,
} from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

async function openNewPartyForm() {
  await launchUnlockedApp(await createAppSession());
  await openDrawerEntry('Customers and suppliers');
  await pressButton('New customer or supplier');
}

it('lists a party after it is saved', async () => {
  await openNewPartyForm();

  await fillField('Name', 'Baghdad Foods');
  await pressButton('Supplier');
  await pressButton('Save');

  await expectValue('Baghdad Foods', 'Supplier');
});

it('shows an error at an empty name', async () => {
  await openNewPartyForm();

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field.');
});

it('expands collapsed fields to show their error', async () => {
  await openNewPartyForm();
  await fillField('Name', 'Ali');
  await pressButton('More details');
  await fillField('Credit limit', '10.5');
  await pressButton('More details');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a whole amount/);
});

it('keeps a changed form when the user declines to leave it', async () => {
  await openNewPartyForm();
  await fillField('Name', 'Ali');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ali');
});

it('leaves a changed form when the user discards it', async () => {
  await openNewPartyForm();
  await fillField('Name', 'Ali');

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(await screen.findByText('No one here yet')).toBeVisible();
});

it('shows the balance of a customer who bought on credit', async () => {
  const session = await createAppSession();
  const party = await addParty(session, { name: 'Ali' });
  const item = await addItem(session, { retailPrice: '2500' });
  await addSale(session, [{ itemId: item.id, quantity: '2' }], { partyId: party.id, payments: [{ method: 'credit' }] });
  await launchUnlockedApp(session);

  await openDrawerEntry('Customers and suppliers');
  await pressButton('Ali');

  await expectValue('Owes us', '5,000');
});

it('hides the drawer entry from a cashier', async () => {
  const cashier = await addUser(await createAppSession(), 'cashier', { pin: '5678' });

  await launchUnlockedApp(cashier, '5678');

  expect(queryDrawerEntry('Home')).not.toBeNull();
  expect(queryDrawerEntry('Customers and suppliers')).toBeNull();
});

it('converts a typed credit limit when the currency changes', async () => {
  const session = await createAppSession();
  await addCurrency(session);
  await launchUnlockedApp(session);
  await openDrawerEntry('Customers and suppliers');
  await pressButton('New customer or supplier');
  await pressButton('More details');
  await fillField('Credit limit', '300000');

  await pressButton('US dollar');
  await pressButton('Convert the amounts');

  expect(await screen.findByDisplayValue('200')).toBeOnTheScreen();
});
