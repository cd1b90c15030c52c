import { expect, it } from 'vitest';
import { addBankAccount, addItem, addParty, addPurchase, addSale, addVoid } from '../../../test/fixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { getMasterRecord, runWrite, writeDocument } from '../framework';
import { getShift } from './shiftQueries';

/**
 * An open shift with a float of 50,000, after an earlier sale of 3,000. Each unit that `sellUnits` sells costs 1,000.
 */
async function createOpenShift() {
  const session = await createTestSession();
  const { id: itemId } = await addItem(session);
  const sellUnits = (quantity: string, input = {}) => addSale(session, [{ itemId, quantity }], input);
  const earlierSale = await sellUnits('3');
  const { id: shiftId } = await openTestShift(session, '50000');
  const readReport = async () => (await getShift(session, shiftId)).report;
  return { session, itemId, shiftId, earlierSale, sellUnits, readReport };
}

it('lists cash movements by document type', async () => {
  const { session, itemId, sellUnits, readReport } = await createOpenShift();
  await sellUnits('150');
  await sellUnits('50');
  await addPurchase(session, [{ itemId, quantity: '40', unitPrice: '500' }]);

  expect((await readReport()).cashFlows).toEqual([
    {
      currency: 'IQD',
      float: 50_000,
      movements: [
        { documentType: 'sale', documentCount: 2, amount: 200_000 },
        { documentType: 'purchase', documentCount: 1, amount: -20_000 },
      ],
      earlierVoids: 0,
      otherDevices: 0,
      expected: 230_000,
    },
  ]);
});

it('splits sales into cash, card and credit', async () => {
  const { session, sellUnits, readReport } = await createOpenShift();
  await sellUnits('1');
  await sellUnits('2', { payments: [{ method: 'bank', accountId: (await addBankAccount(session)).id }] });
  await sellUnits('4', { partyId: (await addParty(session)).id, payments: [{ method: 'credit' }] });

  expect((await readReport()).sales).toMatchObject({ count: 3, total: 7000, cash: 1000, card: 2000, credit: 4000 });
});

it('includes a back-dated document', async () => {
  const { session, itemId, readReport } = await createOpenShift();

  session.platform.clock.setLocalTime('2027-04-16T09:00');
  await addPurchase(session, [{ itemId, quantity: '1', unitPrice: '500' }], { businessDate: '2027-04-15' });

  expect((await readReport()).cashFlows).toMatchObject([{ movements: [{ amount: -500 }], expected: 49_500 }]);
});

/** Posts a void as schema version 2 stored it: without a `CorrectionMark`, so that its cash leaves the register at once. */
function addUnmarkedVoid(session, target) {
  return runWrite(session, async (context) => {
    const user = await getMasterRecord(context.db, 'user', session.userId);
    await writeDocument({ ...context, user }, 'void', { target, reason: 'Entered twice', isPrivate: false });
  });
}

it('shows the void of an earlier document as a movement', async () => {
  const { session, earlierSale, readReport } = await createOpenShift();

  await addUnmarkedVoid(session, earlierSale);

  expect((await readReport()).cashFlows).toMatchObject([{ earlierVoids: -3000, otherDevices: 0, expected: 47_000 }]);
});

it('leaves the shift as it is when a sale that its float has counted is voided', async () => {
  const { session, earlierSale, readReport } = await createOpenShift();

  await addVoid(session, earlierSale.id);

  expect((await readReport()).cashFlows).toMatchObject([{ earlierVoids: 0, otherDevices: 0, expected: 50_000 }]);
});

it('omits a sale that was voided in the same shift', async () => {
  const { session, sellUnits, readReport } = await createOpenShift();

  await addVoid(session, (await sellUnits('2')).id);

  expect(await readReport()).toMatchObject({
    cashFlows: [{ movements: [], earlierVoids: 0, expected: 50_000 }],
    sales: { count: 0 },
    voidCount: 1,
  });
});

it('shows a void from another device on its own line', async () => {
  const { session, earlierSale, readReport } = await createOpenShift();
  const secondSession = await addDevice(session);

  await addUnmarkedVoid(secondSession, earlierSale);
  await copyMissingData(secondSession, session);

  expect((await readReport()).cashFlows).toMatchObject([{ earlierVoids: 0, otherDevices: -3000, expected: 47_000 }]);
});

it('keeps a closed report when one of its sales is voided', async () => {
  const { session, shiftId, sellUnits, readReport } = await createOpenShift();
  const sale = await sellUnits('2');
  await closeTestShift(session, shiftId, '52000');

  await addVoid(session, sale.id);

  expect(await readReport()).toMatchObject({ cashFlows: [{ expected: 52_000 }], sales: { count: 1, total: 2000 } });
});
