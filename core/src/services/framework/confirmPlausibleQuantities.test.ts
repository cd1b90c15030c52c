import { beforeEach, expect, it } from 'vitest';
import { addItem, addPurchase, buildSaleInput, readBatches } from '../../../test/fixtures';
import { addCount, addCountDraft, buildEntry } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { MAIN_WAREHOUSE_ID } from '../../domain';
import { postPurchase } from '../purchases';
import { postSale } from '../sales';
import { addCountScan, postOpeningStock, saveCountLine } from '../stock';

const BARCODE = '62910415';
const QUESTION = {
  name: 'ConfirmationRequiredError',
  code: 'quantityImplausible',
  parameters: { itemName: 'Water', quantity: '62,910,415', unitName: 'piece' },
};

let session, itemId;
beforeEach(async () => {
  session = await createTestSession();
  itemId = (await addItem(session)).id;
});

it('questions a barcode that is typed as a counted quantity', async () => {
  await addCountDraft(session);

  await expect(saveCountLine(session, { itemId, batches: [buildEntry(BARCODE)] })).rejects.toMatchObject(QUESTION);
});

it('questions it as the quantity of a scan', async () => {
  await addCountDraft(session);

  await expect(addCountScan(session, { itemId, quantity: BARCODE })).rejects.toMatchObject(QUESTION);
});

it('questions it as opening stock', async () => {
  const input = { id: 'opening', itemId, warehouseId: MAIN_WAREHOUSE_ID, batches: [buildEntry(BARCODE)], cost: '600' };

  await expect(postOpeningStock(session, input)).rejects.toMatchObject(QUESTION);
});

it('questions it on a purchase', async () => {
  const lines = [{ itemId, quantity: BARCODE, unitPrice: '600' }];

  await expect(postPurchase(session, { id: 'purchase', lines, payments: [{ method: 'cash' }] })).rejects.toMatchObject(
    QUESTION,
  );
});

it('posts a count without asking again about a confirmed line', async () => {
  await addCount(session, itemId, [buildEntry('2000000')]);

  expect(await readBatches(session, itemId)).toMatchObject([{ quantityThousandths: 2_000_000_000 }]);
});

it('sells a million without a question when the stock is as large', async () => {
  await addPurchase(session, [{ itemId, quantity: '2000000', unitPrice: '600' }]);

  await postSale(session, buildSaleInput(session, [{ itemId, quantity: '1000000' }]));

  expect(await readBatches(session, itemId)).toMatchObject([{ quantityThousandths: 1_000_000_000 }]);
});
