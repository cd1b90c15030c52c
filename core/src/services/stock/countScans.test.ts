import { describe, expect, it } from 'vitest';
import { addItem, addPurchase, addSale, readAccountTotals, readBatches, runApproved } from '../../../test/fixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { addCountDraft, buildEntry } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { deleteItem, getItemDetails, searchItems } from '../items';
import { addCountScan, listCountedItems, postCount, saveCountLine } from '.';

const PACK = { lotNumber: 'V31', expiryDate: '2028-06-15' };

/** A count in progress, by default of an item with 9 pieces at a cost of 500. */
async function createCount(itemFields = {}) {
  const session = await createTestSession();
  const { id: itemId } = await addItem(session, { cost: '500', openingQuantity: '9', ...itemFields });
  const draft = await addCountDraft(session);
  return {
    session,
    itemId,
    draft,
    scanPacks: (quantity: string, batch?) => addCountScan(session, { itemId, quantity, batch }),
    sellPacks: (quantity: string) => addSale(session, [{ itemId, quantity }]),
    async postAndReadBatches() {
      await runApproved(postCount, session, draft);
      return readBatches(session, itemId);
    },
  };
}

describe('a sale of 2 between the scans of 9 recorded packs', () => {
  it.each([
    { name: 'the sold packs were not scanned', laterScans: '3', expected: 7000 },
    { name: 'the sold packs were scanned', laterScans: '5', expected: 7000 },
    { name: 'one pack is missing', laterScans: '2', expected: 6000 },
    { name: 'the surplus exceeds the sale', laterScans: '8', expected: 12_000 },
  ])('leaves $expected thousandths if $name', async ({ laterScans, expected }) => {
    const { scanPacks, sellPacks, postAndReadBatches } = await createCount();
    await scanPacks('4');
    await sellPacks('2');
    await scanPacks(laterScans);

    expect(await postAndReadBatches()).toMatchObject([{ quantityThousandths: expected }]);
  });

  it('marks the line', async () => {
    const { session, scanPacks, sellPacks } = await createCount();
    await scanPacks('4');
    await sellPacks('2');
    await scanPacks('3');

    expect((await listCountedItems(session, {})).rows).toMatchObject([{ hasMovesBetweenScans: true }]);
  });

  it('is not deducted twice after a late sync', async () => {
    const { session, itemId, scanPacks, postAndReadBatches } = await createCount();
    const otherSession = await addDevice(session);
    await scanPacks('4');
    otherSession.platform.clock.advanceBy(30_000);
    await addSale(otherSession, [{ itemId, quantity: '2' }]);
    session.platform.clock.advanceBy(60_000);
    await scanPacks('3');
    await postAndReadBatches();

    await copyMissingData(otherSession, session);

    expect(await readBatches(session, itemId)).toMatchObject([{ quantityThousandths: 7000 }]);
  });

  it('reduces the scanned lot of stock that was recorded without lots', async () => {
    const { scanPacks, sellPacks, postAndReadBatches } = await createCount();
    await scanPacks('4', PACK);
    await sellPacks('2');
    await scanPacks('5', PACK);

    expect(await postAndReadBatches()).toEqual([{ ...PACK, quantityThousandths: 7000 }]);
  });
});

it('keeps every scan of an item that had no recorded stock', async () => {
  const { scanPacks, sellPacks, postAndReadBatches } = await createCount({ openingQuantity: '' });
  await scanPacks('1');
  await sellPacks('2');
  await scanPacks('1');

  expect(await postAndReadBatches()).toMatchObject([{ quantityThousandths: 2000 }]);
});

it('deducts a sale that follows the last scan', async () => {
  const { session, scanPacks, sellPacks, postAndReadBatches } = await createCount();
  await scanPacks('8');
  await sellPacks('2');

  expect(await postAndReadBatches()).toMatchObject([{ quantityThousandths: 6000 }]);
  expect(await readAccountTotals(session)).toMatchObject({ stockLosses: 500 });
});

it.each([
  { name: 'not scanned', laterScans: '5' },
  { name: 'scanned', laterScans: '15' },
])('includes a delivery between the scans once if it was $name', async ({ laterScans }) => {
  const { session, itemId, scanPacks, postAndReadBatches } = await createCount();
  await scanPacks('4');
  await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '500' }]);
  await scanPacks(laterScans);

  expect(await postAndReadBatches()).toMatchObject([{ quantityThousandths: 19_000 }]);
});

it('adds a scan to a typed quantity less the sales since', async () => {
  const { session, itemId, scanPacks, sellPacks, postAndReadBatches } = await createCount();
  await saveCountLine(session, { itemId, batches: [buildEntry('5')] });
  await sellPacks('2');
  await scanPacks('1');

  expect(await postAndReadBatches()).toMatchObject([{ quantityThousandths: 4000 }]);
});

it('counts a pack under the batch that was recorded with only its lot', async () => {
  const { scanPacks, postAndReadBatches } = await createCount({ openingLotNumber: 'v31' });
  await scanPacks('9', PACK);

  expect(await postAndReadBatches()).toEqual([{ lotNumber: 'V31', expiryDate: null, quantityThousandths: 9000 }]);
});

describe('an item that is deleted during a count', () => {
  async function deleteCountedItem() {
    const count = await createCount({ openingQuantity: '' });
    await count.scanPacks('5');
    await deleteItem(count.session, count.itemId);
    return count;
  }

  it('is named before the count is posted', async () => {
    const { session, draft } = await deleteCountedItem();

    await expect(postCount(session, draft)).rejects.toMatchObject({
      code: 'countedItemDeleted',
      parameters: { itemName: 'Water', quantity: '5' },
    });
  });

  it('is restored with its stock', async () => {
    const { session, itemId, postAndReadBatches } = await deleteCountedItem();

    await postAndReadBatches();

    expect(await getItemDetails(session, itemId)).toMatchObject({
      item: { isDeleted: false, isActive: true },
      quantityThousandths: 5000,
    });
  });

  it('is listed as inactive if another device posted its count', async () => {
    const { session, itemId, scanPacks, postAndReadBatches } = await createCount({ openingQuantity: '' });
    const otherSession = await addDevice(session);
    await deleteItem(otherSession, itemId);
    await scanPacks('5');
    await postAndReadBatches();

    await copyMissingData(session, otherSession);

    const { rows } = await searchItems(otherSession, { includeInactive: true, excludeActive: true });
    expect(rows).toMatchObject([{ item: { name: 'Water' }, quantityThousandths: 5000 }]);
  });
});
