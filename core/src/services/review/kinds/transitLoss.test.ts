import { expect, it } from 'vitest';
import { addTransferReceipt, createBranchShop, exchangeDocuments } from '../../../../test/branchFixtures';
import { correctWith } from '../../../../test/correctionFixtures';
import { buildOutboundInput } from '../../../../test/stockFixtures';
import { postStockTransfer } from '../../stock';
import { dismissReviewEntry, listReviewEntries } from '..';

/** The main branch has sent 10 Water, which cost 600 each, and the van has received `quantity`. */
async function createReceivedTransfer(quantity: string) {
  const { owner, van, vanId, itemId } = await createBranchShop();
  const buildInput = (quantityThousandths: number) => ({
    ...buildOutboundInput(owner, itemId, quantityThousandths),
    targetWarehouseId: vanId,
  });
  const transfer = await postStockTransfer(owner, buildInput(10_000));
  await exchangeDocuments(owner, van);
  await addTransferReceipt(van, transfer.id, [quantity]);
  await exchangeDocuments(owner, van);
  const correctTransfer = (quantityThousandths: number) =>
    correctWith(owner, transfer.id, postStockTransfer, buildInput(quantityThousandths));
  return { owner, correctTransfer };
}

it('lists a short receipt with the cost of what is missing', async () => {
  const { owner } = await createReceivedTransfer('8');

  expect(await listReviewEntries(owner)).toMatchObject([{ kind: 'transitLoss', receiptNumber: 'B-TR-1', loss: 1200 }]);
});

it('lists a whole receipt once its transfer is corrected to more', async () => {
  const { owner, correctTransfer } = await createReceivedTransfer('10');

  await correctTransfer(13_000);

  expect(await listReviewEntries(owner)).toMatchObject([{ kind: 'transitLoss', loss: 1800 }]);
});

it('lists a dismissed shortage again when it grows', async () => {
  const { owner, correctTransfer } = await createReceivedTransfer('8');
  const [{ kind, key }] = await listReviewEntries(owner);
  await dismissReviewEntry(owner, { kind, key, subject: '' });

  await correctTransfer(11_000);

  expect(await listReviewEntries(owner)).toMatchObject([{ kind: 'transitLoss', loss: 1800 }]);
});
