import { describe, expect, it } from 'vitest';
import { addAccountOpening } from '../../../test/accountFixtures';
import { addItem, addPurchase, addUser, readAccountTotals } from '../../../test/fixtures';
import { addDevice } from '../../../test/secondDevice';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { createId } from '../framework';
import { openShift } from './openShift';

/** A shop whose first shift closed with 50,000 in the register. */
async function createSessionAfterFirstShift() {
  const session = await createTestSession();
  await closeTestShift(session, (await openTestShift(session, '50000')).id, '50000');
  return session;
}

function buildInput(session, counted: string, reason?) {
  return { id: createId(session.platform), counts: [{ currency: 'IQD', counted, reason }] };
}

describe('the first float', () => {
  it('goes to opening equity', async () => {
    const session = await createTestSession();

    await openTestShift(session, '٥٠٠٠٠');

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 50_000, openingEquity: -50_000 });
  });

  it('adds cash that was spent before it to opening equity', async () => {
    const session = await createTestSession();
    await addPurchase(session, [{ itemId: (await addItem(session)).id, quantity: '24', unitPrice: '500' }]);

    await openTestShift(session, '50000');

    expect(await readAccountTotals(session)).toMatchObject({
      cashRegister: 50_000,
      openingEquity: -62_000,
      cashOverAndShort: 0,
    });
  });

  it("needs a manager when it is below the register's balance", async () => {
    const owner = await createTestSession();
    await addAccountOpening(owner, { amount: '50000' });
    const cashier = await addUser(owner, 'cashier');

    await expect(openShift(cashier, buildInput(cashier, '45000', 'short'))).rejects.toMatchObject({
      name: 'ApprovalRequiredError',
      code: 'floatShort',
    });
  });

  it('posts missing cash as a shortage', async () => {
    const session = await createTestSession();
    await addAccountOpening(session, { amount: '50000' });

    await openTestShift(session, [{ currency: 'IQD', counted: '45000', reason: 'short' }]);

    expect(await readAccountTotals(session)).toMatchObject({ openingEquity: -50_000, cashOverAndShort: 5000 });
  });

  it('is separate for each device', async () => {
    const session = await createTestSession();
    await openTestShift(session, '50000');

    const shift = await openTestShift(await addDevice(session), '10000');

    expect(shift).toMatchObject({ number: 'B-H-1', counts: [{ expected: 0, differenceAccount: 'openingEquity' }] });
  });
});

describe('a later float', () => {
  it('needs no manager when it equals the balance', async () => {
    const cashier = await addUser(await createSessionAfterFirstShift(), 'cashier');

    expect(await openShift(cashier, buildInput(cashier, '50000'))).toMatchObject({ number: 'M-H-2' });
  });

  it('needs a manager when it differs', async () => {
    const cashier = await addUser(await createSessionAfterFirstShift(), 'cashier');

    await expect(openShift(cashier, buildInput(cashier, '45000', 'short'))).rejects.toMatchObject({
      name: 'ApprovalRequiredError',
      code: 'floatShort',
      parameters: { amount: '5,000', currency: 'IQD' },
    });
  });

  it.each([{ reason: undefined }, { reason: 'deposit' }])(
    'is refused below the balance with reason $reason',
    async ({ reason }) => {
      const session = await createSessionAfterFirstShift();

      await expect(openShift(session, buildInput(session, '45000', reason))).rejects.toMatchObject({
        code: 'floatReasonRequired',
        field: 'counts.0.reason',
      });
    },
  );

  it.each([
    { reason: 'deposit', counted: '60000', expectedTotals: { cashRegister: 60_000, capital: -10_000 } },
    { reason: 'over', counted: '60000', expectedTotals: { cashRegister: 60_000, cashOverAndShort: -10_000 } },
    { reason: 'withdrawal', counted: '20000', expectedTotals: { cashRegister: 20_000, drawings: 30_000 } },
    { reason: 'short', counted: '20000', expectedTotals: { cashRegister: 20_000, cashOverAndShort: 30_000 } },
  ])('posts a difference with reason $reason', async ({ reason, counted, expectedTotals }) => {
    const session = await createSessionAfterFirstShift();

    await openTestShift(session, [{ currency: 'IQD', counted, reason }]);

    expect(await readAccountTotals(session)).toMatchObject(expectedTotals);
  });
});

it('refuses a second open shift on the device', async () => {
  const session = await createTestSession();
  await openTestShift(session);

  await expect(openTestShift(session)).rejects.toMatchObject({ code: 'shiftAlreadyOpen' });
});

it("refuses while another user's shift is open", async () => {
  const session = await createTestSession();
  await openTestShift(session);

  await expect(openTestShift(await addUser(session, 'cashier'))).rejects.toMatchObject({ code: 'shiftOfAnotherUser' });
});

it('refuses a fraction in a currency without decimals at its field', async () => {
  await expect(openTestShift(await createTestSession(), '10.5')).rejects.toMatchObject({
    code: 'wholeAmountRequired',
    field: 'counts.0.counted',
  });
});
