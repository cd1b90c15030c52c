import { describe, expect, it } from 'vitest';
import { addCurrency, addItem, addPurchase, addUser, readAccountTotals, runApproved } from '../../../test/fixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { createId, getMasterRecord, runWrite, saveMasterRecord } from '../framework';
import { closeShift } from './closeShift';
import { listRevokedDeviceCash } from './revokedDeviceCash';
import { getCashRegisterState, getShift, listRevokedDeviceShifts, listShifts } from './shiftQueries';

function buildCounts(dinars: string, dollars: string) {
  return [
    { currency: 'IQD', counted: dinars },
    { currency: 'USD', counted: dollars },
  ];
}

it('posts the difference to cash over and short', async () => {
  const session = await createTestSession();

  await closeTestShift(session, (await openTestShift(session, '250')).id, '245');

  expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 245, cashOverAndShort: 5 });
});

it('posts once when it is repeated', async () => {
  const session = await createTestSession();
  const shift = await openTestShift(session, '250');
  const input = { id: createId(session.platform), shiftId: shift.id, counts: [{ currency: 'IQD', counted: '245' }] };

  await Promise.all([closeShift(session, input), closeShift(session, input)]);

  expect(await readAccountTotals(session)).toMatchObject({ cashOverAndShort: 5 });
});

it('refuses a closed shift', async () => {
  const session = await createTestSession();
  const shift = await openTestShift(session);
  await closeTestShift(session, shift.id, '0');

  await expect(closeTestShift(session, shift.id, '0')).rejects.toMatchObject({ code: 'shiftAlreadyClosed' });
});

describe('with 75,000 IQD and 20 USD at 1,500', () => {
  async function openTwoCurrencyShift() {
    const session = await createTestSession();
    await addCurrency(session);
    return { session, shiftId: (await openTestShift(session, buildCounts('75000', '20'))).id };
  }

  it('reports each currency on its own line', async () => {
    const { session, shiftId } = await openTwoCurrencyShift();

    await closeTestShift(session, shiftId, buildCounts('75000', '19'));

    expect((await getShift(session, shiftId)).closing.counts).toEqual([
      { currency: 'IQD', expected: 75_000, counted: 75_000, baseDifference: 0 },
      { currency: 'USD', expected: 2000, counted: 1900, baseDifference: -1500 },
    ]);
  });

  it('leaves no base value when the dollars are counted to zero after a rate change', async () => {
    const { session, shiftId } = await openTwoCurrencyShift();
    await addCurrency(session, { exchangeRate: { foreign: '1', base: '1450' } });

    await closeTestShift(session, shiftId, buildCounts('75000', '0'));

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 75_000, cashOverAndShort: 30_000 });
  });

  it('posts an exchange difference, and no shortage, for dollars spent at another rate', async () => {
    const { session, shiftId } = await openTwoCurrencyShift();
    await addCurrency(session, { exchangeRate: { foreign: '1', base: '1450' } });
    await addPurchase(session, [{ itemId: (await addItem(session)).id, quantity: '1', unitPrice: '20' }], {
      currency: 'USD',
    });

    await closeTestShift(session, shiftId, buildCounts('75000', '0'));

    expect(await readAccountTotals(session)).toMatchObject({
      cashRegister: 75_000,
      cashOverAndShort: 0,
      exchangeDifferences: 1000,
    });
  });

  it('refuses a count that omits the dollars', async () => {
    const { session, shiftId } = await openTwoCurrencyShift();

    await expect(closeTestShift(session, shiftId, '75000')).rejects.toMatchObject({ code: 'cashCountMissing' });
  });
});

describe("another user's shift", () => {
  async function closeOwnerShiftAsCashier() {
    const owner = await createTestSession();
    const cashier = await addUser(owner, 'cashier');
    const shift = await openTestShift(owner);
    await runApproved(closeShift, cashier, { id: createId(owner.platform), shiftId: shift.id, counts: [] }, owner);
    return { cashier, shiftId: shift.id };
  }

  it('can be closed by a cashier on the same device, with approval', async () => {
    const { cashier } = await closeOwnerShiftAsCashier();

    expect((await getCashRegisterState(cashier)).openShift).toBeNull();
  });

  it('has a report that the cashier cannot read', async () => {
    const { cashier, shiftId } = await closeOwnerShiftAsCashier();

    await expect(getShift(cashier, shiftId)).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it("is absent from the cashier's list", async () => {
    const { cashier } = await closeOwnerShiftAsCashier();
    await openTestShift(cashier);

    expect((await listShifts(cashier, {})).rows).toMatchObject([{ opening: { number: 'M-H-2' } }]);
  });
});

describe("another device's shift", () => {
  async function openShiftOnSecondDevice({ isRevoked }) {
    const session = await createTestSession();
    const secondSession = await addDevice(session);
    const shift = await openTestShift(secondSession, '9000');
    await copyMissingData(secondSession, session);
    const device = await getMasterRecord(session.database.reader, 'device', secondSession.deviceId);
    await runWrite(session, (context) => saveMasterRecord(context, 'device', { ...device, isRevoked }));
    return { session, shiftId: shift.id };
  }

  it('cannot be closed while that device is in use', async () => {
    const { session, shiftId } = await openShiftOnSecondDevice({ isRevoked: false });

    await expect(closeTestShift(session, shiftId, '9000')).rejects.toMatchObject({ code: 'shiftOnAnotherDevice' });
  });

  it('is listed for managers once the device is revoked', async () => {
    const { session } = await openShiftOnSecondDevice({ isRevoked: true });

    expect(await listRevokedDeviceShifts(session)).toMatchObject([{ number: 'B-H-1' }]);
  });

  it('cannot be closed by a cashier when the device is revoked', async () => {
    const { session, shiftId } = await openShiftOnSecondDevice({ isRevoked: true });

    await expect(closeTestShift(await addUser(session, 'cashier'), shiftId, '9000')).rejects.toMatchObject({
      code: 'shiftOnAnotherDevice',
    });
  });

  it.each([
    { isRevoked: true, expected: [{ deviceCode: 'B', amount: 9000 }] },
    { isRevoked: false, expected: [] },
  ])('has its cash listed only if the device is revoked: $isRevoked', async ({ isRevoked, expected }) => {
    const { session } = await openShiftOnSecondDevice({ isRevoked });

    expect(await listRevokedDeviceCash(session)).toMatchObject(expected);
  });

  it('posts one difference when two offline managers close it', async () => {
    const { session, shiftId } = await openShiftOnSecondDevice({ isRevoked: true });
    const manager = await addDevice(await addUser(session, 'manager'), 'C');

    await closeTestShift(session, shiftId, '8000');
    await closeTestShift(manager, shiftId, '8000');
    await copyMissingData(manager, session);

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 8000, cashOverAndShort: 1000 });
  });
});
