import { addAccountOpening } from '@retail/core/test/accountFixtures';
import { addItem, readBatches } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import { expectValue, fillField, openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

let session;
beforeEach(async () => {
  session = await createAppSession();
  await addAccountOpening(session, { amount: '1000000' });
});

function addOpeningStock(name: string) {
  return addItem(session, { name, cost: '500', openingQuantity: '10' });
}

/** Enters 10 of each item, and saves the purchase. */
async function savePurchase(itemNames: string[]) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Purchase');
  for (const itemName of itemNames) {
    await fillField('Item name or barcode', itemName.slice(0, 3));
    await pressButton(itemName);
    await fillField('Quantity', '10');
    await fillField('Purchase price', '600');
    await pressButton('Done');
  }
  await pressButton('Payment');
  await pressButton('Save purchase');
}

it('adds the goods to the opening stock by default', async () => {
  const item = await addOpeningStock('Water');
  await savePurchase(['Water']);

  await expectValue('No, add them to what I counted', 'Stock: 20 piece');
  await pressButton('Continue');
  await screen.findByText('Stock and balances are up to date.');

  expect(await readBatches(session, item.id)).toMatchObject([{ quantityThousandths: 20_000 }]);
});

it('says that the stock did not change if the opening stock included the goods', async () => {
  await addOpeningStock('Water');
  await savePurchase(['Water']);

  await pressButton('Yes, I counted them');
  await pressButton('Continue');

  expect(await screen.findByText(/The stock did not change/)).toBeVisible();
});

it('takes another answer for each item', async () => {
  const items = [await addOpeningStock('Rice'), await addOpeningStock('Water')];
  await savePurchase(['Rice', 'Water']);

  await pressButton('It differs by item');
  // `pressButton` takes the last match, which is in the row of the water.
  await pressButton('Before the count');
  await pressButton('Continue');
  await screen.findByText(/apart from the items that the count included/);

  const batches = await Promise.all(items.map(({ id }) => readBatches(session, id)));
  expect(batches).toMatchObject([[{ quantityThousandths: 20_000 }], [{ quantityThousandths: 10_000 }]]);
});
