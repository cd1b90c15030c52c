import { expect, it } from 'vitest';
import { addCorrection } from '../../../test/correctionFixtures';
import {
  addItem,
  addPurchase,
  addSale,
  addUser,
  addVoid,
  readAccountTotals,
  readBatches,
  runApproved,
} from '../../../test/fixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { addCount, addCountDraft, buildEntry } from '../../../test/stockFixtures';
import { createTestSession, openTestShop } from '../../../test/testShop';
import { verifyLedger } from '../../database';
import { getMasterRecord, runWrite, saveMasterRecords, writeDocument } from '../framework';
import {
  addCountScan,
  discardCount,
  findCountProgress,
  getCountEntry,
  getCountReview,
  getStockDocumentChanges,
  listCountDifferences,
  listCountedItems,
  listRemainingItems,
  postCount,
  startCountCorrection,
  removeCountLine,
  saveCountLine,
  zeroUncountedItems,
} from '.';
import { saveDraftLines } from './countDraft';

const LOT_A = { lotNumber: 'A', expiryDate: '2027-06-30' };
const CARTON = { id: 'carton', name: 'carton', factor: '12' };

/** Ten pieces at a cost of 500. */
async function createStockedShop() {
  const session = await createTestSession();
  const item = await addItem(session, { cost: '500', openingQuantity: '10', otherUnits: [CARTON] });
  return { session, item, itemId: item.id };
}

async function createShopWithLine(quantity: string) {
  const shop = await createStockedShop();
  const draft = await addCountDraft(shop.session);
  await saveCountLine(shop.session, { itemId: shop.itemId, batches: [buildEntry(quantity)] });
  return { ...shop, draft };
}

async function lockPeriod(session, lockDate: string) {
  const user = await getMasterRecord(session.database.reader, 'user', session.userId);
  await runWrite(session, (context) =>
    writeDocument({ ...context, user }, 'periodLock', { closedThrough: null, lockDate }),
  );
}

it('posts a shortage to stock losses', async () => {
  const { session, itemId } = await createStockedShop();

  await addCount(session, itemId, [buildEntry('8')]);

  expect(await readAccountTotals(session)).toMatchObject({ stockLosses: 1000, inventory: 4000 });
});

it('sums the units of a batch', async () => {
  const { session, itemId } = await createStockedShop();

  await addCount(session, itemId, [{ ...LOT_A, quantities: [{ quantity: '٥' }, { unitId: 'carton', quantity: '2' }] }]);

  expect(await readBatches(session, itemId)).toEqual([{ ...LOT_A, quantityThousandths: 29_000 }]);
});

it('counts an unlisted batch as zero', async () => {
  const { session, itemId } = await createStockedShop();

  await addCount(session, itemId, [buildEntry('5', LOT_A)]);

  expect(await readBatches(session, itemId)).toEqual([{ ...LOT_A, quantityThousandths: 5000 }]);
});

it('clears a negative batch', async () => {
  const { session, itemId } = await createStockedShop();
  await addSale(session, [{ itemId, quantity: '12' }]);

  await addCount(session, itemId, []);

  expect(await readBatches(session, itemId)).toEqual([]);
});

// If the line and the sale had the same `hlc`, the ID '0' would order the sale first.
it('orders a sale after the line that precedes it in the same millisecond', async () => {
  const { session, itemId, draft } = await createShopWithLine('10');
  await addSale(session, [{ itemId, quantity: '3' }], { id: '0' });

  await postCount(session, draft);

  expect(await readAccountTotals(session)).toMatchObject({ stockLosses: 0, inventory: 3500 });
  expect(await verifyLedger(session.database)).toEqual([]);
});

it('orders a sale before the line that follows it in the same millisecond', async () => {
  const { session, itemId } = await createStockedShop();
  await addSale(session, [{ itemId, quantity: '3' }], { id: 'z' });

  await addCount(session, itemId, [buildEntry('7')]);

  expect(await readAccountTotals(session)).toMatchObject({ stockLosses: 0, inventory: 3500 });
});

it('does not deduct an earlier offline sale twice after a late sync', async () => {
  const { session, itemId } = await createStockedShop();
  const otherSession = await addDevice(session);
  await addSale(otherSession, [{ itemId, quantity: '3' }]);
  session.platform.clock.advanceBy(60_000);
  await addCount(session, itemId, [buildEntry('7')]);

  await copyMissingData(session, otherSession);
  await copyMissingData(otherSession, session);

  expect(await readBatches(session, itemId)).toMatchObject([{ quantityThousandths: 7000 }]);
  expect(await readBatches(otherSession, itemId)).toMatchObject([{ quantityThousandths: 7000 }]);
  expect(await readAccountTotals(session)).toMatchObject({ stockLosses: 0 });
});

it('posts the difference of a line from a locked period on the first open day', async () => {
  const { session, itemId, draft } = await createShopWithLine('8');
  await addSale(session, [{ itemId, quantity: '3' }]);
  session.platform.clock.setLocalTime('2027-04-17T09:00');
  await addSale(session, [{ itemId, quantity: '1' }]);
  await lockPeriod(session, '2027-04-15');

  await postCount(session, draft);

  expect(await readAccountTotals(session, { from: '2027-01-01', to: '2027-04-15' })).toMatchObject({ stockLosses: 0 });
  expect(await readAccountTotals(session, { from: '2027-04-16', to: '2027-04-16' })).toMatchObject({
    stockLosses: 1000,
  });
  expect(await readBatches(session, itemId)).toMatchObject([{ quantityThousandths: 4000 }]);
});

it('refuses to void a count whose line is in a locked period', async () => {
  const { session, draft } = await createShopWithLine('8');
  session.platform.clock.setLocalTime('2027-04-17T09:00');
  await postCount(session, draft);
  await lockPeriod(session, '2027-04-15');

  await expect(addVoid(session, draft.id)).rejects.toMatchObject({ code: 'periodLocked' });
});

it('dates a line today after the device date is set back', async () => {
  const { session, draft } = await createShopWithLine('8');
  session.platform.clock.setLocalTime('2027-04-14T09:00');

  const count = await runApproved(postCount, session, draft);

  expect(count.lines).toMatchObject([{ countedAt: { businessDate: '2027-04-14' } }]);
});

it('resumes a count after the database is reopened', async () => {
  const { session } = await createShopWithLine('8');

  const reopened = { ...(await openTestShop(session.platform)), userId: session.userId };

  expect((await listCountedItems(reopened, {})).rows).toMatchObject([{ itemName: 'Water', quantityThousandths: 8000 }]);
});

it('posts a draft once', async () => {
  const { session, draft } = await createShopWithLine('8');

  const counts = await Promise.all([postCount(session, draft), postCount(session, draft)]);

  expect(counts.map(({ number }) => number)).toEqual(['M-C-1', 'M-C-1']);
});

it('removes a posted draft', async () => {
  const { session, draft } = await createShopWithLine('8');

  await postCount(session, draft);

  expect(await findCountProgress(session)).toBeNull();
});

it('writes nothing when posting is cancelled', async () => {
  const { session, itemId, draft } = await createShopWithLine('8');

  const posting = postCount(session, {
    id: draft.id,
    onProgress() {
      throw new Error('Cancelled');
    },
  });

  await expect(posting).rejects.toThrow('Cancelled');
  expect(await findCountProgress(session)).toMatchObject({ countedItemCount: 1 });
  expect(await readBatches(session, itemId)).toMatchObject([{ quantityThousandths: 10_000 }]);
});

it('refuses to post a count whose only line was removed', async () => {
  const { session, itemId, draft } = await createShopWithLine('8');
  await removeCountLine(session, itemId);

  await expect(postCount(session, draft)).rejects.toMatchObject({ code: 'stockLinesRequired' });
});

it('refuses a second draft', async () => {
  const { session } = await createShopWithLine('8');

  await expect(addCountDraft(session)).rejects.toMatchObject({ code: 'countInProgress' });
});

it('keeps no line of a discarded count', async () => {
  const { session } = await createShopWithLine('8');

  await discardCount(session);
  await addCountDraft(session);

  expect(await findCountProgress(session)).toMatchObject({ countedItemCount: 0, remainingItemCount: 1 });
});

it('reviews a difference at the time of its line', async () => {
  const { session, itemId } = await createShopWithLine('8');
  await addSale(session, [{ itemId, quantity: '3' }]);

  expect((await listCountDifferences(session, {})).rows).toMatchObject([
    { recordedThousandths: 10_000, batchChanges: [{ quantityThousandths: -2000 }], value: -1000 },
  ]);
});

it('sums the cost of the differences', async () => {
  const { session } = await createShopWithLine('8');

  expect(await getCountReview(session)).toMatchObject({
    differingItemCount: 1,
    values: { shortage: 1000, surplus: 0 },
  });
});

it('omits a difference that does not match the search', async () => {
  const { session } = await createShopWithLine('8');

  expect((await listCountDifferences(session, { searchText: 'milk' })).rows).toEqual([]);
});

it('hides the totals of a review without costs.view', async () => {
  const { session } = await createShopWithLine('8');
  const clerk = await addUser(session, 'cashier', { permissions: ['stock.manage'] });

  expect(await getCountReview(clerk)).toMatchObject({ values: null });
});

it('hides the value of a difference without costs.view', async () => {
  const { session } = await createShopWithLine('8');
  const clerk = await addUser(session, 'cashier', { permissions: ['stock.manage'] });

  expect((await listCountDifferences(clerk, {})).rows).toMatchObject([{ value: null }]);
});

it('hides the values of a posted count without costs.view', async () => {
  const { session, draft } = await createShopWithLine('8');
  const clerk = await addUser(session, 'cashier', { permissions: ['stock.manage'] });
  await postCount(clerk, draft);

  expect(await getStockDocumentChanges(clerk, draft.id)).toMatchObject({
    lines: [{ recordedThousandths: 10_000, value: null }],
    value: null,
  });
});

it('subtracts later sales from a counted line that is opened for editing', async () => {
  const { session, itemId, draft } = await createShopWithLine('8');
  await addSale(session, [{ itemId, quantity: '3' }]);

  const entry = await getCountEntry(session, { itemId, warehouseId: draft.warehouseId });

  expect(entry).toMatchObject({ countedBatches: [{ quantityThousandths: 5000 }], hasLaterMoves: true });
});

it('sums scans of different units', async () => {
  const { session, itemId } = await createStockedShop();
  await addCountDraft(session);
  await addCountScan(session, { itemId });

  expect(await addCountScan(session, { itemId, unitId: 'carton' })).toBe(13_000);
});

it('refuses a scan without a lot for an item with several batches', async () => {
  const { session, itemId } = await createStockedShop();
  await addPurchase(session, [{ itemId, quantity: '5', unitPrice: '500', ...LOT_A }]);
  await addCountDraft(session);

  await expect(addCountScan(session, { itemId })).rejects.toMatchObject({ code: 'batchRequired' });
});

async function createGroupCount() {
  const { session } = await createStockedShop();
  await runWrite(session, (context) => saveMasterRecords(context, 'itemGroup', [{ id: 'dairy', name: 'Dairy' }]));
  await addItem(session, { name: 'Milk', groupId: 'dairy', cost: '700', openingQuantity: '2' });
  await addCountDraft(session, { groupId: 'dairy' });
  return session;
}

it('lists only the items of the group as remaining', async () => {
  const session = await createGroupCount();

  expect((await listRemainingItems(session, {})).rows).toMatchObject([{ itemName: 'Milk', quantityThousandths: 2000 }]);
});

it('zeroes only the uncounted items of the group', async () => {
  const session = await createGroupCount();

  await zeroUncountedItems(session);

  expect((await listCountDifferences(session, {})).rows).toMatchObject([{ itemName: 'Milk', value: -1400 }]);
});

it('leaves no item uncounted after zeroing', async () => {
  const session = await createGroupCount();

  await zeroUncountedItems(session);

  expect((await getCountReview(session)).uncountedItemCount).toBe(0);
});

it('reissues a voided count at its original time', async () => {
  const { session, itemId, draft } = await createShopWithLine('8');
  await postCount(session, draft);
  await addSale(session, [{ itemId, quantity: '3' }]);
  await addVoid(session, draft.id);

  const input = await startCountCorrection(session, draft.id);
  await addCorrection(session, { documentId: draft.id, command: postCount, input });

  expect(await readBatches(session, itemId)).toMatchObject([{ quantityThousandths: 5000 }]);
});

/** A draft of 2,001 items, all with a difference. */
async function createLargeCount() {
  const { session, item, draft } = await createShopWithLine('8');
  const items = Array.from({ length: 2000 }, (_, index) => ({ ...item, id: `item-${index}` }));
  const line = {
    itemName: 'Tea',
    batches: [{ ...LOT_A, quantityThousandths: 1000 }],
    unitCost: '1',
    countedAt: { businessDate: '2027-04-15', hlc: 1 },
  };
  await runWrite(session, (context) => saveMasterRecords(context, 'item', items));
  await runWrite(session, (context) =>
    saveDraftLines(
      context,
      items.map(({ id }) => ({ ...line, itemId: id })),
    ),
  );
  return { session, draft };
}

it('pages the differences of a large count', async () => {
  const { session } = await createLargeCount();
  const firstPage = await listCountDifferences(session, {});

  const secondPage = await listCountDifferences(session, { cursor: firstPage.nextCursor });

  expect(new Set([...firstPage.rows, ...secondPage.rows].map((row) => row.itemId)).size).toBe(1000);
});

it('splits a count of 2,001 items into two documents', async () => {
  const { session, draft } = await createLargeCount();

  const count = await postCount(session, draft);

  expect(count.lines).toHaveLength(2000);
  expect(await readAccountTotals(session)).toMatchObject({ inventory: 6000 });
});
