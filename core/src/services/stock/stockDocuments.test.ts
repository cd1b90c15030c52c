import { describe, expect, it } from 'vitest';
import {
  getOutboundDefaults,
  parseOutboundLine,
  postOpeningStock,
  postStockTransfer,
  postWriteOff,
  saveOutboundDraft,
} from '.';
import { correctWith } from '../../../test/correctionFixtures';
import { addItem, addPurchase, addSale, addVoid, readAccountTotals, readBatches } from '../../../test/fixtures';
import { addWarehouse, buildEntry, buildOutboundInput } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { deleteWarehouse, listWarehouses, setDefaultWarehouse } from '../warehouses';

const LOT_A = { lotNumber: 'A', expiryDate: '2027-06-30' };

/** Ten pieces of lot A at a cost of 500, and an empty second warehouse. */
async function createStockedShop() {
  const session = await createTestSession();
  const { id: itemId } = await addItem(session);
  await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '500', ...LOT_A }]);
  const { id: targetWarehouseId } = await addWarehouse(session);
  return { session, itemId, targetWarehouseId, input: buildOutboundInput(session, itemId, 4000, LOT_A) };
}

describe('opening stock', () => {
  const opening = { id: 'opening', warehouseId: 'main', cost: '800' };

  it('posts only the added quantity to opening equity', async () => {
    const { session, itemId } = await createStockedShop();

    await postOpeningStock(session, { ...opening, itemId, batches: [buildEntry('10', LOT_A), buildEntry('5')] });

    expect(await readAccountTotals(session)).toMatchObject({ openingEquity: -4000, inventory: 9000 });
  });

  it('needs a cost', async () => {
    const { session, itemId } = await createStockedShop();

    const posting = postOpeningStock(session, { ...opening, itemId, batches: [buildEntry('5')], cost: '' });

    await expect(posting).rejects.toMatchObject({ issues: [{ field: 'cost', code: 'required' }] });
  });

  it('refuses unchanged batches', async () => {
    const { session, itemId } = await createStockedShop();

    const posting = postOpeningStock(session, { ...opening, itemId, batches: [buildEntry('10', LOT_A)] });

    await expect(posting).rejects.toMatchObject({ code: 'openingStockUnchanged' });
  });

  it('recosts later sales when it is reissued', async () => {
    const session = await createTestSession();
    const input = { ...opening, itemId: (await addItem(session)).id, batches: [buildEntry('10')] };
    await postOpeningStock(session, input);
    await addSale(session, [{ itemId: input.itemId, quantity: '3' }]);
    await addVoid(session, 'opening');

    await correctWith(session, 'opening', postOpeningStock, { ...input, cost: '600' });

    expect(await readAccountTotals(session)).toMatchObject({ costOfGoodsSold: 1800, inventory: 4200 });
  });
});

describe('transfers', () => {
  it('moves a batch to the target warehouse', async () => {
    const { session, itemId, targetWarehouseId, input } = await createStockedShop();

    await postStockTransfer(session, { ...input, targetWarehouseId });

    expect(await readBatches(session, itemId)).toEqual([{ ...LOT_A, quantityThousandths: 6000 }]);
    expect(await readBatches(session, itemId, targetWarehouseId)).toEqual([{ ...LOT_A, quantityThousandths: 4000 }]);
  });

  it('keeps the stock value', async () => {
    const { session, targetWarehouseId, input } = await createStockedShop();

    await postStockTransfer(session, { ...input, targetWarehouseId });

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 5000 });
  });

  it('refuses the source warehouse as the target', async () => {
    const { session, input } = await createStockedShop();

    const posting = postStockTransfer(session, { ...input, targetWarehouseId: 'main' });

    await expect(posting).rejects.toMatchObject({ code: 'sameWarehouse', field: 'targetWarehouseId' });
  });

  it('refuses repeated lines that together exceed the batch', async () => {
    const { session, targetWarehouseId, input } = await createStockedShop();
    const lines = [...input.lines, ...input.lines, ...input.lines];

    const posting = postStockTransfer(session, { ...input, lines, targetWarehouseId });

    await expect(posting).rejects.toMatchObject({ code: 'batchQuantityExceeded', parameters: { quantity: '10' } });
  });
});

describe('write-offs', () => {
  it('posts the average cost to stock losses', async () => {
    const { session, input } = await createStockedShop();

    await postWriteOff(session, { ...input, reason: 'damaged' });

    expect(await readAccountTotals(session)).toMatchObject({ stockLosses: 2000, inventory: 3000 });
  });

  it('needs a note for the reason "other"', async () => {
    const { session, input } = await createStockedShop();

    await expect(postWriteOff(session, { ...input, reason: 'other' })).rejects.toMatchObject({ field: 'note' });
  });

  it('names the field of a quantity that exceeds its batch', async () => {
    const { session, itemId } = await createStockedShop();

    const parsing = parseOutboundLine(session, { itemId, warehouseId: 'main', batches: [buildEntry('11', LOT_A)] });

    await expect(parsing).rejects.toMatchObject({ field: 'batches.0.quantities.0.quantity' });
  });

  it('does not resume a draft that was posted', async () => {
    const { session, input } = await createStockedShop();
    const lines = [{ ...input.lines[0], itemName: 'Water', unitName: 'piece' }];
    const draft = { ...input, lines, note: '', reason: 'lost', targetWarehouseId: '' };
    await saveOutboundDraft(session, { type: 'writeOff', draft });

    await postWriteOff(session, draft);

    expect(await getOutboundDefaults(session, { type: 'writeOff' })).toMatchObject({ lines: [] });
  });

  it('starts from the expired batches only', async () => {
    const { session, itemId } = await createStockedShop();
    await addPurchase(session, [{ itemId, quantity: '2', unitPrice: '500', expiryDate: '2027-04-14' }]);

    const defaults = await getOutboundDefaults(session, { type: 'writeOff', expiredWarehouseId: 'main' });

    expect(defaults).toMatchObject({ reason: 'expired', lines: [{ batches: [{ quantityThousandths: 2000 }] }] });
  });
});

describe('warehouses', () => {
  it('refuses a name that another warehouse has', async () => {
    const { session } = await createStockedShop();

    await expect(addWarehouse(session, ' basement')).rejects.toMatchObject({ code: 'warehouseNameInUse' });
  });

  it('buys into the default warehouse of the device', async () => {
    const { session, itemId, targetWarehouseId } = await createStockedShop();
    await setDefaultWarehouse(session, targetWarehouseId);

    await addPurchase(session, [{ itemId, quantity: '2', unitPrice: '500' }]);

    expect(await readBatches(session, itemId, targetWarehouseId)).toMatchObject([{ quantityThousandths: 2000 }]);
  });

  it('deletes an empty warehouse', async () => {
    const { session, targetWarehouseId } = await createStockedShop();

    await deleteWarehouse(session, targetWarehouseId);

    expect(await listWarehouses(session)).toMatchObject([{ warehouse: { id: 'main' }, itemCount: 1 }]);
  });

  it('refuses to delete a warehouse with stock', async () => {
    const { session, targetWarehouseId, input } = await createStockedShop();
    await postStockTransfer(session, { ...input, targetWarehouseId });

    await expect(deleteWarehouse(session, targetWarehouseId)).rejects.toMatchObject({ code: 'warehouseNotEmpty' });
  });

  it("refuses to delete a device's default warehouse", async () => {
    const { session, targetWarehouseId } = await createStockedShop();
    await setDefaultWarehouse(session, targetWarehouseId);

    await expect(deleteWarehouse(session, targetWarehouseId)).rejects.toMatchObject({ code: 'warehouseIsDefault' });
  });

  it('lists a deleted warehouse to which a void returned stock', async () => {
    const { session, targetWarehouseId, input } = await createStockedShop();
    await postStockTransfer(session, { ...input, targetWarehouseId });
    await postWriteOff(session, { ...input, id: 'writeOff', warehouseId: targetWarehouseId, reason: 'lost' });
    await deleteWarehouse(session, targetWarehouseId);

    await addVoid(session, 'writeOff');

    expect(await listWarehouses(session)).toMatchObject([{ itemCount: 1 }, { itemCount: 1 }]);
  });
});
