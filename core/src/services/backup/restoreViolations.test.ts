import { beforeEach, expect, it } from 'vitest';
import { addOwnerBoxEntry } from '../../../test/accountFixtures';
import { createTestBackup, restoreOver } from '../../../test/backupFixtures';
import { addItem, addPurchase, addSale, addVoid, readAccountTotals, readBatches } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { MAIN_WAREHOUSE_ID, UNTRACKED_BATCH } from '../../domain';
import { getMasterRecord, getNextHlc, runWrite, writeDocument } from '../framework';
import { dismissRestoreTask, findRestoreTasks } from '.';

let session, item, count;

/** Counts an 8-digit barcode as the quantity, as the released version allowed. The stock value passes 2^53. */
function addUncheckedCount() {
  return runWrite(session, async (context) => {
    const user = await getMasterRecord(context.db, 'user', session.userId);
    const countedAt = { businessDate: '2027-04-15', hlc: await getNextHlc(context) };
    const batches = [{ ...UNTRACKED_BATCH, quantityThousandths: 62_910_415_000 }];
    const lines = [{ itemId: item.id, itemName: item.name, batches, unitCost: '0', countedAt }];
    return writeDocument({ ...context, user }, 'stockCount', { warehouseId: MAIN_WAREHOUSE_ID, lines, note: '' });
  });
}

async function backUpAndRestore() {
  return restoreOver(session, await createTestBackup(session));
}

beforeEach(async () => {
  session = await createTestSession();
  item = await addItem(session, { name: 'Generator' });
  await addPurchase(session, [{ itemId: item.id, quantity: '3', unitPrice: '950000001' }]);
  await addPurchase(session, [{ itemId: (await addItem(session)).id, quantity: '1', unitPrice: '601' }]);
  count = await addUncheckedCount();
  await addSale(session, [{ itemId: item.id, quantity: '1' }]);
});

it('restores every document, and reports the violated invariant', async () => {
  const restored = await backUpAndRestore();

  expect(await readBatches(restored, item.id)).toMatchObject([{ quantityThousandths: 62_910_414_000 }]);
  expect(await findRestoreTasks(restored)).toMatchObject({ violatedInvariants: ['inventoryValue'] });
});

it('stops reporting it once the owner has dismissed it', async () => {
  const restored = await backUpAndRestore();

  await dismissRestoreTask(restored, 'violations');

  expect(await findRestoreTasks(restored)).toMatchObject({ violatedInvariants: [] });
});

it('restores exact figures after the count is voided', async () => {
  // The void is then on a later page of the rebuild than its count.
  for (let index = 0; index < 200; index++) await addOwnerBoxEntry(session);
  await addVoid(session, count.id);

  const restored = await backUpAndRestore();

  expect(await readAccountTotals(restored)).toMatchObject({
    inventory: 1_900_000_603,
    costOfGoodsSold: 950_000_001,
    stockLosses: 0,
  });
  expect(await findRestoreTasks(restored)).toMatchObject({ violatedInvariants: [] });
});
