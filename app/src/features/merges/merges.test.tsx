import { addDebtParty } from '@retail/core/test/debtFixtures';
import { addItem } from '@retail/core/test/fixtures';
import { addPartyMerge } from '@retail/core/test/mergeFixtures';
import { screen } from '@testing-library/react-native';
import { expectValue, fillField, openDrawerEntry, pressButton, TEXT_OPTIONS } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

/** Ali owes 10,000 and Abu Hasan 4,000. */
async function createDebtors() {
  const session = await createAppSession();
  const kept = await addDebtParty(session, { name: 'Ali' });
  const duplicate = await addDebtParty(session, { name: 'Abu Hasan' });
  await kept.addCreditSale('10000');
  await duplicate.addCreditSale('4000');
  return { session, kept, duplicate };
}

async function openParty(session, name: RegExp) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Customers and suppliers');
  await pressButton(name);
}

it('merges a customer into the one that the user chooses to keep', async () => {
  const { session } = await createDebtors();
  await openParty(session, /^Ali/);
  await pressButton('More actions');
  await pressButton('Merge with a duplicate');
  await pressButton(/^Abu Hasan/);
  await screen.findByText('Which one stays?');

  await pressButton(/^Abu Hasan/);
  await pressButton('Merge');

  expect(await screen.findByText('Merged into Abu Hasan', TEXT_OPTIONS)).toBeVisible();
  expect((await screen.findAllByText('14,000', TEXT_OPTIONS))[0]).toBeVisible();
});

it('undoes a merge from the kept customer', async () => {
  const { session, kept, duplicate } = await createDebtors();
  await addPartyMerge(session, duplicate.partyId, kept.partyId);
  await openParty(session, /^Ali/);
  await screen.findByText('Merged into it');
  await pressButton(/^Abu Hasan/);

  await pressButton('Undo the merge');
  await pressButton('Separate them');

  expect(await screen.findByText('The merge is undone')).toBeVisible();
  expect(await duplicate.readOpenAmounts()).toEqual({ 'M-S-2': 4_000 });
});

it('asks for the factor of two items with different units', async () => {
  const session = await createAppSession();
  await addItem(session, { name: 'Water', cost: '600', openingQuantity: '20' });
  await addItem(session, { name: 'Aqua', baseUnitName: 'pack', cost: '3000', openingQuantity: '2' });
  await launchUnlockedApp(session);
  await openDrawerEntry('Items');
  await pressButton(/^Water/);
  await pressButton('More actions');
  await pressButton('Merge with a duplicate');
  await pressButton(/^Aqua/);
  await pressButton('Merge');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter how many/);

  await fillField(/How many/, '6');
  await screen.findByText('Stock: 32 piece', TEXT_OPTIONS);
  await pressButton('Merge');

  await expectValue('Available to sell', '32');
});
