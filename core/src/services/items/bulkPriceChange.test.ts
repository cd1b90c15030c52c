import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { addCurrency, addItem } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { runWrite, saveMasterRecords } from '../framework';
import { applyBulkPriceChange, countRepricedItems, getItems, previewBulkPriceChange, saveItemGroup } from '.';

const CHANGE = { id: 'change', groupId: 'dairy', direction: 'increase', percent: '10' } as const;

let session;
let milk;
beforeEach(async () => {
  session = await createTestSession();
  await saveItemGroup(session, { id: 'dairy', name: 'Dairy' });
  milk = await addItem(session, {
    name: 'Milk',
    groupId: 'dairy',
    retailPrice: '1000',
    wholesalePrice: '800',
    otherUnits: [{ id: 'carton', name: 'carton', factor: '12', retailPrice: '11000' }],
  });
});

async function readPrices(itemId: string) {
  const [item] = await getItems(session, [itemId]);
  return item.units.flatMap((unit) => [unit.retailPrice, unit.wholesalePrice]);
}

it('changes every entered price', async () => {
  await applyBulkPriceChange(session, CHANGE);

  expect(await readPrices(milk.id)).toEqual(['1100', '880', '12100', null]);
});

it('changes one price tier', async () => {
  await applyBulkPriceChange(session, { ...CHANGE, direction: 'decrease', priceTier: 'wholesale' });

  expect(await readPrices(milk.id)).toEqual(['1000', '720', '11000', null]);
});

it('leaves items outside the group unchanged', async () => {
  const water = await addItem(session);

  await applyBulkPriceChange(session, CHANGE);

  expect(await readPrices(water.id)).toEqual(['1000', null]);
});

it('does not round a foreign price to the increment', async () => {
  await addCurrency(session);
  const cheese = await addItem(session, { groupId: 'dairy', retailPrice: '2.5', priceCurrency: 'USD' });

  await applyBulkPriceChange(session, { ...CHANGE, roundingIncrement: '250' });

  expect(await readPrices(cheese.id)).toEqual(['2.75', null]);
});

it('applies a repeated command once', async () => {
  await applyBulkPriceChange(session, CHANGE);
  await applyBulkPriceChange(session, CHANGE);

  expect(await readPrices(milk.id)).toEqual(['1100', '880', '12100', null]);
});

it('records one audit event for several chunks of items', async () => {
  const copies = range(450).map((index) => ({ ...milk, id: `milk-${index}` }));
  await runWrite(session, (context) => saveMasterRecords(context, 'item', copies));

  expect(await applyBulkPriceChange(session, CHANGE)).toMatchObject({
    event: 'bulkPriceChange',
    subject: 'Dairy',
    details: { percent: '+10', itemCount: 451 },
  });
});

it('writes nothing when it is cancelled', async () => {
  const result = applyBulkPriceChange(session, {
    ...CHANGE,
    onProgress() {
      throw new Error('Cancelled');
    },
  });

  await expect(result).rejects.toThrow('Cancelled');
  expect(await readPrices(milk.id)).toEqual(['1000', '800', '11000', null]);
});

it('previews the old and the new price', async () => {
  const { rows } = await previewBulkPriceChange(session, { ...CHANGE, priceTier: 'wholesale' });

  expect(rows).toEqual([
    {
      item: { id: milk.id, name: 'Milk', priceCurrency: 'IQD' },
      differences: [{ unitName: 'piece', priceTier: 'wholesale', oldPrice: '800', newPrice: '880' }],
    },
  ]);
});

it('refuses a decrease of 100%', async () => {
  await expect(countRepricedItems(session, { ...CHANGE, direction: 'decrease', percent: '100' })).rejects.toMatchObject(
    { issues: [{ field: 'percent', code: 'decreaseTooLarge' }] },
  );
});

it('refuses a change that rounding cancels', async () => {
  await expect(countRepricedItems(session, { ...CHANGE, percent: '0.001' })).rejects.toMatchObject({
    code: 'noPricesChanged',
  });
});
