import { beforeEach, describe, expect, it } from 'vitest';
import { correctBatch } from '.';
import { correctPurchase } from '../../../test/correctionFixtures';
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
import { addReturn } from '../../../test/returnFixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { addCount, addWarehouse, buildEntry, buildOutboundInput } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { UNTRACKED_BATCH } from '../../domain';
import { createId } from '../framework';
import { listStoppedLots, postStockTransfer, searchLots, setLotStopped, traceLot } from '../stock';

const TYPED_LOT = { lotNumber: 'A7', expiryDate: '2027-06-30' };
const PRINTED_LOT = { lotNumber: 'A1', expiryDate: '2028-06-30' };
const OTHER_LOT = { lotNumber: 'Z', expiryDate: '2027-09-30' };

let session, itemId, purchase, sale;

/** Bought 10 of `TYPED_LOT` at 600, and sold 4. */
beforeEach(async () => {
  session = await createTestSession();
  itemId = (await addItem(session)).id;
  purchase = await buy(TYPED_LOT);
  sale = await addSale(session, [{ itemId, quantity: '4' }]);
});

function buy(batch: object) {
  return addPurchase(session, [{ itemId, quantity: '10', unitPrice: '600', ...batch }]);
}

function correct(batch = TYPED_LOT, newBatch: object = PRINTED_LOT, user = session) {
  return correctBatch(user, { id: createId(user.platform), itemId, batch, ...newBatch });
}

it('leaves 6 with the corrected expiry', async () => {
  await correct(TYPED_LOT, { lotNumber: 'a7', expiryDate: '06/28' });

  expect(await readBatches(session, itemId)).toEqual([
    { lotNumber: 'A7', expiryDate: '2028-06-30', quantityThousandths: 6000 },
  ]);
});

it('changes no value', async () => {
  await correct();

  expect(await readAccountTotals(session)).toMatchObject({ inventory: 3600, costOfGoodsSold: 2400, stockLosses: 0 });
});

it('traces the purchase and the sale under the corrected lot', async () => {
  await correct();

  expect(await traceLot(session, { itemId, lotNumber: 'A1' })).toMatchObject({
    suppliers: [{ quantityThousandths: 10_000 }],
    customers: [{ quantityThousandths: 4000 }],
  });
  expect((await searchLots(session, {})).rows).toMatchObject([{ lotNumber: 'A1' }]);
});

it('renames the batch in an earlier count', async () => {
  await addCount(session, itemId, [buildEntry('5', TYPED_LOT)]);

  await correct();

  expect(await readBatches(session, itemId)).toEqual([{ ...PRINTED_LOT, quantityThousandths: 5000 }]);
});

it('takes a return of the old sale into the corrected batch', async () => {
  await correct();

  await addReturn(session, sale, ['1']);

  expect(await readBatches(session, itemId)).toEqual([{ ...PRINTED_LOT, quantityThousandths: 7000 }]);
});

it('takes a return to the supplier from the corrected batch', async () => {
  await correct();

  const purchaseReturn = await addReturn(session, purchase, ['2']);

  expect(purchaseReturn.lines[0].allocations).toEqual([{ ...PRINTED_LOT, quantityThousandths: 2000 }]);
});

it('keeps a later purchase that really has the old lot apart', async () => {
  await correct();

  await buy(TYPED_LOT);
  await addSale(session, [{ itemId, quantity: '1', chosenBatch: TYPED_LOT }]);

  expect(await readBatches(session, itemId)).toEqual([
    { ...PRINTED_LOT, quantityThousandths: 6000 },
    { ...TYPED_LOT, quantityThousandths: 9000 },
  ]);
});

it('can be corrected back', async () => {
  await correct();

  await correct(PRINTED_LOT, TYPED_LOT);

  expect(await readBatches(session, itemId)).toEqual([{ ...TYPED_LOT, quantityThousandths: 6000 }]);
});

it('separates two merged batches again when it is voided', async () => {
  await buy(OTHER_LOT);

  await addVoid(session, (await correct(TYPED_LOT, OTHER_LOT)).id);

  expect(await readBatches(session, itemId)).toMatchObject([
    { quantityThousandths: 6000 },
    { quantityThousandths: 10_000 },
  ]);
});

it('gives stock without a lot one, and leaves its earlier sales out of the trace', async () => {
  itemId = (await addItem(session, { name: 'Rice', cost: '500', openingQuantity: '10' })).id;
  await addSale(session, [{ itemId, quantity: '4' }]);

  await correct(UNTRACKED_BATCH);

  expect(await readBatches(session, itemId)).toEqual([{ ...PRINTED_LOT, quantityThousandths: 6000 }]);
  expect((await traceLot(session, { itemId, lotNumber: 'A1' })).customers).toEqual([]);
});

it.each([
  { code: 'batchUnchanged', batch: TYPED_LOT, newBatch: TYPED_LOT },
  { code: 'batchNotInStock', batch: OTHER_LOT, newBatch: PRINTED_LOT },
])('refuses with $code', async ({ code, batch, newBatch }) => {
  await expect(correct(batch, newBatch)).rejects.toMatchObject({ code });
});

it('refuses a cashier', async () => {
  const cashier = await addUser(session, 'cashier');

  await expect(correct(TYPED_LOT, PRINTED_LOT, cashier)).rejects.toMatchObject({ code: 'permissionDenied' });
});

describe('a correction of the purchase', () => {
  function correctPurchasedBatch(batch: object, purchaseId = purchase.id) {
    return correctPurchase(session, purchaseId, (draft) => ({ ...draft, lines: [{ ...draft.lines[0], ...batch }] }));
  }

  it('leaves 6 with the corrected expiry', async () => {
    await correctPurchasedBatch({ expiryDate: '2028-06-30' });

    expect(await readBatches(session, itemId)).toEqual([
      { lotNumber: 'A7', expiryDate: '2028-06-30', quantityThousandths: 6000 },
    ]);
  });

  it('takes a count, a return and the trace along to the corrected lot', async () => {
    await addReturn(session, purchase, ['1']);
    await addCount(session, itemId, [buildEntry('5', TYPED_LOT)]);

    await correctPurchasedBatch(PRINTED_LOT);

    expect(await traceLot(session, { itemId, lotNumber: 'A1' })).toMatchObject({
      remainingBatches: [{ ...PRINTED_LOT, quantityThousandths: 5000 }],
      suppliers: [{ quantityThousandths: 10_000, returnedThousandths: 1000 }],
      customers: [{ quantityThousandths: 4000 }],
    });
  });

  it('leaves another purchase of the old lot as it is', async () => {
    const secondPurchase = await buy(TYPED_LOT);

    await correctPurchasedBatch(PRINTED_LOT, secondPurchase.id);

    expect(await readBatches(session, itemId)).toEqual([
      { ...TYPED_LOT, quantityThousandths: 6000 },
      { ...PRINTED_LOT, quantityThousandths: 10_000 },
    ]);
  });

  it('starts from a direct correction, and can reverse it', async () => {
    await correct();

    await correctPurchasedBatch(TYPED_LOT);

    expect(await readBatches(session, itemId)).toEqual([{ ...TYPED_LOT, quantityThousandths: 6000 }]);
  });

  it('gives an expiry to goods that were bought and sold without one', async () => {
    itemId = (await addItem(session, { name: 'Rice' })).id;
    const undatedPurchase = await buy({});
    await addSale(session, [{ itemId, quantity: '4' }]);

    await correctPurchasedBatch(PRINTED_LOT, undatedPurchase.id);

    expect(await readBatches(session, itemId)).toEqual([{ ...PRINTED_LOT, quantityThousandths: 6000 }]);
  });
});

describe('a stopped lot', () => {
  beforeEach(() => setLotStopped(session, { itemId, lotNumber: 'A7', isStopped: true }));

  it('stays stopped under its corrected number', async () => {
    await correct();

    await expect(addSale(session, [{ itemId, quantity: '1' }])).rejects.toMatchObject({ code: 'lotStopped' });
  });

  it('is resumed under its corrected number', async () => {
    await correct();

    await setLotStopped(session, { itemId, lotNumber: 'A1', isStopped: false });

    expect(await listStoppedLots(session)).toEqual({});
  });

  it('cannot lose its number', async () => {
    await expect(correct(TYPED_LOT, { lotNumber: '' })).rejects.toMatchObject({ code: 'stoppedLotNeedsNumber' });
  });
});

describe('an offline device that still has the old lot', () => {
  let otherSession, warehouseId;
  beforeEach(async () => {
    await buy(OTHER_LOT);
    warehouseId = (await addWarehouse(session)).id;
    otherSession = await addDevice(session);
    otherSession.platform.clock.advanceBy(60_000);
    await correct();
  });

  it('sells from the corrected batch, not from the one that now expires first', async () => {
    await addSale(otherSession, [{ itemId, quantity: '2' }]);

    await copyMissingData(otherSession, session);

    expect(await readBatches(session, itemId)).toEqual([
      { ...PRINTED_LOT, quantityThousandths: 4000 },
      { ...OTHER_LOT, quantityThousandths: 10_000 },
    ]);
  });

  it('takes a return into the corrected batch', async () => {
    await addReturn(otherSession, sale, ['1']);

    await copyMissingData(otherSession, session);

    expect(await readBatches(session, itemId)).toMatchObject([
      { ...PRINTED_LOT, quantityThousandths: 7000 },
      OTHER_LOT,
    ]);
  });

  it('transfers the corrected batch', async () => {
    const input = buildOutboundInput(otherSession, itemId, 2000, TYPED_LOT);
    await runApproved(postStockTransfer, otherSession, { ...input, targetWarehouseId: warehouseId });

    await copyMissingData(otherSession, session);

    expect(await readBatches(session, itemId, warehouseId)).toEqual([{ ...PRINTED_LOT, quantityThousandths: 2000 }]);
  });

  it('stops the corrected lot', async () => {
    await setLotStopped(otherSession, { itemId, lotNumber: 'A7', isStopped: true });

    await copyMissingData(otherSession, session);

    expect(await listStoppedLots(session)).toEqual({ [itemId]: ['A7', 'A1'] });
  });
});
