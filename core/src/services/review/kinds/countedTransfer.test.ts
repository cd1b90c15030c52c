import { expect, it } from 'vitest';
import { addTransferReceipt, assignBranch, createBranchShop, exchangeDocuments } from '../../../../test/branchFixtures';
import { readBatches, runApproved } from '../../../../test/fixtures';
import { addDevice } from '../../../../test/secondDevice';
import { addCountDraft, buildEntry, buildOutboundInput } from '../../../../test/stockFixtures';
import { postCount, postStockTransfer, saveCountLine } from '../../stock';
import { listReviewEntries } from '..';

const HOUR_MS = 3_600_000;

/** 10 Water are sent to an empty van. One of its devices counts `quantity`, and another then receives them offline. */
async function countAndReceive(quantity: string) {
  const { owner, van, vanId, itemId } = await createBranchShop();
  const counter = await addDevice(owner, 'C');
  await assignBranch(owner, counter, vanId);
  const transfer = await postStockTransfer(owner, {
    ...buildOutboundInput(owner, itemId, 10_000),
    targetWarehouseId: vanId,
  });
  await exchangeDocuments(owner, van, counter);
  const advanceClocks = () => [owner, van, counter].forEach(({ platform }) => platform.clock.advanceBy(HOUR_MS));
  async function countVan(countedQuantity: string) {
    advanceClocks();
    const draft = await addCountDraft(counter, { warehouseId: vanId });
    await runApproved(saveCountLine, counter, { itemId, batches: [buildEntry(countedQuantity)] });
    await runApproved(postCount, counter, draft);
  }
  await countVan(quantity);
  advanceClocks();
  await addTransferReceipt(van, transfer.id);
  await exchangeDocuments(van, counter, owner);
  return { owner, counter, countVan, readVanStock: () => readBatches(owner, itemId, vanId) };
}

it('lists goods that one device counted and another then received', async () => {
  const { owner, readVanStock } = await countAndReceive('10');

  expect(await readVanStock()).toMatchObject([{ quantityThousandths: 20_000 }]);
  expect(await listReviewEntries(owner)).toMatchObject([
    { kind: 'countedTransfer', receiptNumber: 'B-TR-1', itemName: 'Water', itemCount: 1 },
  ]);
});

it('lists nothing after a recount', async () => {
  const { owner, counter, countVan, readVanStock } = await countAndReceive('10');

  await countVan('10');
  await exchangeDocuments(counter, owner);

  expect(await readVanStock()).toMatchObject([{ quantityThousandths: 10_000 }]);
  expect(await listReviewEntries(owner)).toEqual([]);
});

it('lists nothing if the count found no surplus', async () => {
  const { owner } = await countAndReceive('0');

  expect(await listReviewEntries(owner)).toEqual([]);
});
