import { beforeEach, describe, expect, it } from 'vitest';
import { buildSaleCorrection, correctSale, correctWith, editFirstLine } from '../../../test/correctionFixtures';
import { buildUnchangedCorrection } from '../../../test/correctionProperty/unchangedForms';
import { addItem, addPurchase, addSale, readAccountTotals, readBatches } from '../../../test/fixtures';
import { addReturn } from '../../../test/returnFixtures';
import { addCount, buildEntry, buildOutboundInput } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { MAIN_WAREHOUSE_ID } from '../../domain';
import { createId } from '../framework';
import { getReturnDraft } from '../invoices';
import { correctItemCost } from '../items';
import { postOpeningStock, postWriteOff, startCountCorrection } from '../stock';
import { correctDocument } from './correctDocument';

let session, itemId;

beforeEach(async () => {
  session = await createTestSession();
});

describe('a write-off of 1 of 6 pieces', () => {
  let writeOff;

  function correctQuantity(quantityThousandths: number) {
    const values = { ...buildOutboundInput(session, itemId, quantityThousandths), reason: 'damaged' as const };
    return correctWith(session, writeOff.id, postWriteOff, values);
  }

  beforeEach(async () => {
    itemId = (await addItem(session, { cost: '600', openingQuantity: '6' })).id;
    writeOff = await postWriteOff(session, { ...buildOutboundInput(session, itemId, 1000), reason: 'damaged' });
  });

  it('can be corrected to 5 after a count found only 1 left', async () => {
    await addCount(session, itemId, [buildEntry('1')]);

    await correctQuantity(5000);

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 600, stockLosses: 3000 });
  });

  it('cannot be corrected to 7 without a count', async () => {
    await expect(correctQuantity(7000)).rejects.toMatchObject({ code: 'batchQuantityExceeded' });
  });
});

it('takes a sale along when the expiry of its opening stock is corrected', async () => {
  itemId = (await addItem(session)).id;
  const values = { itemId, warehouseId: MAIN_WAREHOUSE_ID, cost: '600' };
  const typedBatches = [buildEntry('4', { expiryDate: '2029-03-09' })];
  const opening = await postOpeningStock(session, { ...values, id: createId(session.platform), batches: typedBatches });
  const sale = await addSale(session, [{ itemId, quantity: '4' }]);

  await correctWith(session, opening.id, postOpeningStock, {
    ...values,
    batches: [buildEntry('4', { expiryDate: '2028-03-09' })],
  });

  expect((await getReturnDraft(session, { invoiceId: sale.id })).invoice.lines).toMatchObject([
    { batch: { expiryDate: '2028-03-09' } },
  ]);
  expect(await readBatches(session, itemId)).toEqual([]);
});

it('needs no approval for the unchanged correction of a purchase return after a count found no goods', async () => {
  itemId = (await addItem(session)).id;
  const purchase = await addPurchase(session, [{ itemId, quantity: '6', unitPrice: '600' }]);
  const purchaseReturn = await addReturn(session, purchase, ['4']);
  await addCount(session, itemId, []);

  const replacement = await correctDocument(session, await buildUnchangedCorrection(session, purchaseReturn));

  expect(replacement).toMatchObject({ total: 2400 });
});

it('corrects a missing cost after a count has found none of the goods', async () => {
  itemId = (await addItem(session, { cost: '0', openingQuantity: '4' })).id;
  await addCount(session, itemId, []);

  await correctItemCost(session, { id: createId(session.platform), itemId, cost: '600' });

  expect(await readAccountTotals(session)).toMatchObject({ openingEquity: -2400, stockLosses: 2400 });
});

it('adds returned goods to a count once while a correction of that count is in progress', async () => {
  itemId = (await addItem(session, { cost: '600', openingQuantity: '20' })).id;
  const sale = await addSale(session, [{ itemId, quantity: '10' }]);
  const count = await addCount(session, itemId, [buildEntry('10')]);
  await startCountCorrection(session, count.id);

  await correctSale(session, sale.id, { editCart: editFirstLine({ quantity: '1' }) });

  expect(await readBatches(session, itemId)).toMatchObject([{ quantityThousandths: 19_000 }]);
});

it('needs no stock to name the lot of goods that were sold without one', async () => {
  itemId = (await addItem(session)).id;
  const sale = await addSale(session, [{ itemId, quantity: '2' }]);
  const editCart = editFirstLine({ chosenBatch: { lotNumber: 'L147', expiryDate: '2029-06-29' } });

  const replacement = await correctDocument(session, await buildSaleCorrection(session, sale.id, { editCart }));

  expect(replacement).toMatchObject({ lines: [{ allocations: [{ lotNumber: 'L147', quantityThousandths: 2000 }] }] });
});
