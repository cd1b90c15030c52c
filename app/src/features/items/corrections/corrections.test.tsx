import { addItem, addPurchase, addSale, readAccountTotals, readBatches } from '@retail/core/test/fixtures';
import { addCount, buildEntry } from '@retail/core/test/stockFixtures';
import { screen } from '@testing-library/react-native';
import {
  expectValue,
  fillField,
  openDrawerEntry,
  pressButton,
  TEXT_OPTIONS,
} from '../../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../../test/support/launchApp';

let session;
beforeEach(async () => {
  session = await createAppSession();
});

async function openWater() {
  await launchUnlockedApp(session);
  await openDrawerEntry('Items');
  await pressButton('Water');
}

it("corrects a lot's expiry from the item's page", async () => {
  const { id: itemId } = await addItem(session);
  await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '600', lotNumber: 'A', expiryDate: '2027-06-30' }]);
  await addSale(session, [{ itemId, quantity: '4' }]);
  await openWater();

  await pressButton(/^Correct .*Lot/);
  await fillField('Expiry date', '06/28');
  await pressButton('Save');
  await screen.findByText('Lot corrected');

  expect(await readBatches(session, itemId)).toEqual([
    { lotNumber: 'A', expiryDate: '2028-06-30', quantityThousandths: 6000 },
  ]);
});

it('asks whether an edited cost corrects the opening stock', async () => {
  await addItem(session, { cost: '6000', openingQuantity: '10' });
  await openWater();

  await pressButton('Edit');
  await pressButton('More details');
  await fillField('Cost', '600');
  await pressButton('Save');
  await expectValue('Stock value', '6,000');
  await pressButton('Yes, correct it');

  await expectValue('Average cost', '600');
});

it('repairs a missing cost from the profit and loss report', async () => {
  const { id: itemId } = await addItem(session);
  await addCount(session, itemId, [buildEntry('10')]);
  await addSale(session, [{ itemId, quantity: '4' }]);
  await launchUnlockedApp(session);
  await openDrawerEntry('Reports');
  await pressButton('Profit and loss');

  await pressButton('Enter the costs');
  await pressButton('Water');
  await fillField('Cost of one piece', '600');
  await expectValue('Cost of goods sold', '2,400');
  await pressButton('Save');

  expect(await screen.findByText('Every item has a cost')).toBeVisible();
});

it('asks for a missing cost in the review of a count', async () => {
  await addItem(session);
  await openWater();
  await pressButton('More actions');
  await pressButton('Count this item');
  await pressButton('Start counting');
  await fillField('Quantity (piece)', '10');
  await pressButton('Save quantity');
  await pressButton('Review differences');

  await pressButton('Enter the costs');
  await fillField('Cost of one piece', '600');
  await pressButton('Save');
  await screen.findByText('Cost saved');
  await pressButton('Post count');
  await expectValue('Change in stock value', '6,000 IQD');

  expect(await readAccountTotals(session)).toMatchObject({ inventory: 6000 });
});

it('converts 4 boxes to 12 strips', async () => {
  await addItem(session, { baseUnitName: 'box', cost: '2400', openingQuantity: '4' });
  await openWater();

  await pressButton('Add a smaller unit');
  await fillField('Unit name', 'strip');
  await fillField('How many in one box', '3');
  await fillField('Retail price of one', '1000');
  await screen.findByText('12 strip', TEXT_OPTIONS);
  await pressButton('Save');

  await expectValue('Available to sell', '12');
  await expectValue('Average cost', '800');
});
