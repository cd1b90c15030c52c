import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { addItem, addPurchase, addSale, addVoid, readBatches, runApproved } from '../../../test/fixtures';
import { addReturn } from '../../../test/returnFixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { buildOutboundInput } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { createId } from '../../services/framework';
import { listExpiringBatches, postWriteOff, traceLot } from '../../services/stock';
import { verifyLedger } from '../verifyLedger';
import { MOVE_PAGE_SIZE } from './stockHistory';

const LOT_A = { lotNumber: 'A', expiryDate: '2027-04-30' };
const LOT_B = { lotNumber: 'B', expiryDate: '2027-12-31' };

let session, itemId;
beforeEach(async () => {
  session = await createTestSession();
  itemId = (await addItem(session)).id;
});

function buy(quantity: string, batch: object, input = {}) {
  return addPurchase(session, [{ itemId, quantity, unitPrice: '600', ...batch }], input);
}

function sell(quantity: string, chosenBatch?: object, seller = session) {
  return addSale(seller, [{ itemId, quantity, chosenBatch }]);
}

describe('after 3 are sold at zero stock', () => {
  beforeEach(() => sell('3'));

  it('leaves 7 of a purchased lot of 10', async () => {
    await buy('10', LOT_A);

    expect(await readBatches(session, itemId)).toEqual([{ ...LOT_A, quantityThousandths: 7000 }]);
  });

  it('leaves no batch and no expiry alert once those 7 are sold', async () => {
    await buy('10', { expiryDate: '2027-04-30' });
    await sell('7');

    expect(await readBatches(session, itemId)).toEqual([]);
    expect((await listExpiringBatches(session, { status: 'nearExpiry' })).rows).toEqual([]);
  });

  it('leaves 7 of a lot whose purchase is dated before the sale', async () => {
    await buy('10', LOT_A, { businessDate: '2027-04-12' });

    expect(await readBatches(session, itemId)).toEqual([{ ...LOT_A, quantityThousandths: 7000 }]);
  });

  it('stays negative by what a smaller purchase does not cover', async () => {
    await buy('2', LOT_A);

    expect(await readBatches(session, itemId)).toEqual([
      { lotNumber: '', expiryDate: null, quantityThousandths: -1000 },
    ]);
  });

  it('is negative again when the purchase is voided', async () => {
    await addVoid(session, (await buy('10', LOT_A)).id);

    expect(await readBatches(session, itemId)).toEqual([
      { lotNumber: '', expiryDate: null, quantityThousandths: -3000 },
    ]);
  });

  it('traces the whole purchased quantity to its supplier', async () => {
    await buy('10', LOT_A);

    const { suppliers } = await traceLot(session, { itemId, lotNumber: 'A' });

    expect(suppliers).toMatchObject([{ quantityThousandths: 10_000 }]);
  });
});

describe('a scanned lot that was never received', () => {
  it('waits for its purchase and leaves the other lot whole', async () => {
    await buy('10', LOT_A);
    await sell('3', LOT_B);

    await buy('10', LOT_B);

    expect(await readBatches(session, itemId)).toEqual([
      { ...LOT_A, quantityThousandths: 10_000 },
      { ...LOT_B, quantityThousandths: 7000 },
    ]);
  });

  it('is not settled by the purchase of another lot', async () => {
    await sell('3', LOT_B);
    await buy('10', LOT_A);

    await buy('10', LOT_B);

    expect(await readBatches(session, itemId)).toEqual([
      { ...LOT_A, quantityThousandths: 10_000 },
      { ...LOT_B, quantityThousandths: 7000 },
    ]);
  });

  it('waits too if only its expiry tells it from an expired batch', async () => {
    const expiredBatch = { lotNumber: '', expiryDate: '2027-04-10' };
    await buy('3', expiredBatch);
    await sell('4', { lotNumber: '', expiryDate: '2028-05-22' });

    await buy('4', { lotNumber: '', expiryDate: '2028-05-22' });

    expect(await readBatches(session, itemId)).toEqual([{ ...expiredBatch, quantityThousandths: 3000 }]);
  });

  it('settles against its own line of a purchase that has another lot first', async () => {
    await sell('3', LOT_B);

    await addPurchase(
      session,
      [LOT_A, LOT_B].map((lot) => ({ itemId, quantity: '10', unitPrice: '600', ...lot })),
    );

    expect(await readBatches(session, itemId)).toMatchObject([
      { quantityThousandths: 10_000 },
      { quantityThousandths: 7000 },
    ]);
  });
});

describe('two offline devices with 3 of lot A and 10 of lot B', () => {
  let otherSession;
  beforeEach(async () => {
    await buy('3', LOT_A);
    await buy('10', LOT_B);
    otherSession = await addDevice(session);
    otherSession.platform.clock.advanceBy(60_000);
  });

  it('take the second sale of lot A from lot B', async () => {
    await sell('3');
    await sell('2', undefined, otherSession);

    await copyMissingData(otherSession, session);

    expect(await readBatches(session, itemId)).toEqual([{ ...LOT_B, quantityThousandths: 8000 }]);
  });

  it('return goods of that sale to lot B', async () => {
    await sell('3');
    await addReturn(otherSession, await sell('2', undefined, otherSession), ['1']);

    await copyMissingData(otherSession, session);

    expect(await readBatches(session, itemId)).toEqual([{ ...LOT_B, quantityThousandths: 9000 }]);
  });

  it('trace a sale that took from both lots to each of them', async () => {
    await sell('2');
    await sell('3', undefined, otherSession);

    await copyMissingData(otherSession, session);

    expect((await traceLot(session, { itemId, lotNumber: 'A' })).customers).toMatchObject([
      { quantityThousandths: 3000 },
    ]);
    expect((await traceLot(session, { itemId, lotNumber: 'B' })).customers).toMatchObject([
      { quantityThousandths: 2000 },
    ]);
  });

  it('keep lot A negative if both write it off', async () => {
    for (const writer of [session, otherSession])
      await runApproved(postWriteOff, writer, {
        ...buildOutboundInput(writer, itemId, 3000, LOT_A),
        reason: 'expired',
      });

    await copyMissingData(otherSession, session);

    expect(await readBatches(session, itemId)).toMatchObject([
      { quantityThousandths: -3000 },
      { quantityThousandths: 10_000 },
    ]);
  });
});

it('moves more sales than one page holds to a back-dated lot', async () => {
  await buy('1', LOT_A, { businessDate: '2027-03-01' });
  await sell('1');
  const sale = await sell('1');
  const copies = range(1, MOVE_PAGE_SIZE + 100).map((offset) => ({
    ...sale,
    id: createId(session.platform),
    hlc: sale.hlc + offset,
  }));
  await session.database.runTransaction((transaction) => transaction.write('posted_documents', copies));

  await buy('1000', LOT_B, { businessDate: '2027-03-15' });

  expect(await readBatches(session, itemId)).toEqual([{ ...LOT_B, quantityThousandths: 400_000 }]);
  expect(await verifyLedger(session.database)).toEqual([]);
});
