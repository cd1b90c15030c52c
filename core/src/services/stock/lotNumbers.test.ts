import { beforeEach, expect, it } from 'vitest';
import { addItem, addPurchase, addSale, readBatches } from '../../../test/fixtures';
import { addReturn } from '../../../test/returnFixtures';
import { addCount, buildEntry } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { createId, runWrite, saveMasterRecord } from '../framework';
import { listStoppedLots, searchLots, setLotStopped, traceLot } from './recall';

let session;
let itemId;

beforeEach(async () => {
  session = await createTestSession();
  ({ id: itemId } = await addItem(session));
});

function buyLot(lotNumber, quantity = '5') {
  return addPurchase(session, [{ itemId, lotNumber, expiryDate: '06/28', quantity, unitPrice: '500' }]);
}

/** Stores a copy of `document` with the fields of its only line replaced, as schema version 2 could hold it. */
async function storeCopy(document, lineFields) {
  const lines = [{ ...document.lines[0], ...lineFields }];
  const copy = { ...document, id: createId(session.platform), hlc: document.hlc + 1, lines };
  await session.database.runTransaction((transaction) => transaction.write('posted_documents', [copy]));
  return copy;
}

function buildBatch(lotNumber, quantityThousandths) {
  return { lotNumber, expiryDate: '2028-06-30', quantityThousandths };
}

async function buyStoredVariants() {
  return storeCopy(await buyLot('V31'), { allocations: [buildBatch('v٣١', 5000)] });
}

it('keeps V31 and v31 in one batch', async () => {
  await buyLot('V31');
  await buyLot('v31', '3');

  expect(await readBatches(session, itemId)).toEqual([buildBatch('V31', 8000)]);
});

it('merges a stored lot that differs in case and digits', async () => {
  await buyStoredVariants();

  expect(await readBatches(session, itemId)).toEqual([buildBatch('V31', 10_000)]);
});

it('merges the variants of a lot in a stored count', async () => {
  const count = await addCount(session, itemId, [buildEntry('1')]);
  const countedAt = { ...count.lines[0].countedAt, hlc: count.hlc + 1 };

  await storeCopy(count, { countedAt, batches: [buildBatch('V31', 2000), buildBatch('v31', 1000)] });

  expect(await readBatches(session, itemId)).toEqual([buildBatch('V31', 3000)]);
});

it('returns a stored variant out of the merged batch', async () => {
  await addReturn(session, await buyStoredVariants(), ['2']);

  expect(await readBatches(session, itemId)).toEqual([buildBatch('V31', 8000)]);
});

it('finds and traces the variants as one lot', async () => {
  await buyStoredVariants();
  await addSale(session, [{ itemId, quantity: '7', chosenBatch: { lotNumber: 'v31', expiryDate: '2028-06-30' } }]);

  expect((await searchLots(session, { searchText: 'v٣' })).rows).toMatchObject([
    { lotNumber: 'V31', quantityThousandths: 3000 },
  ]);
  expect(await traceLot(session, { itemId, lotNumber: 'v31' })).toMatchObject({
    suppliers: [{ quantityThousandths: 10_000 }],
    customers: [{ quantityThousandths: 7000 }],
  });
});

it('resumes a lot whose stored stop has Arabic digits', async () => {
  const stop = { id: 'setting:stoppedLot:old', value: { itemId, lotNumber: 'V٣١' } };
  await runWrite(session, (context) => saveMasterRecord(context, 'featureSetting', stop));
  expect(await listStoppedLots(session)).toEqual({ [itemId]: ['V31'] });

  await setLotStopped(session, { itemId, lotNumber: 'V31', isStopped: false });

  expect(await listStoppedLots(session)).toEqual({});
});
