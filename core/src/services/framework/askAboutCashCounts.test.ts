import { beforeEach, describe, expect, it } from 'vitest';
import { addAccountOpening, addExpense } from '../../../test/accountFixtures';
import { correctWith } from '../../../test/correctionFixtures';
import { addBankAccount, addItem, addSale, addVoid, readAccountTotals, runApproved } from '../../../test/fixtures';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { postAccountOpening } from '../accounts';
import { postExpense, postOtherIncome } from '../expenses';
import { getShift } from '../shifts';
import { createId, getCurrentDevice, getMasterRecord } from '.';

const DAY_MS = 86_400_000;
const MONDAY = '2027-04-15';
const TUESDAY = '2027-04-16';

let session;
let shift;
let accountId;

function buildExpense(fields) {
  return { id: createId(session.platform), accountId, currency: 'IQD', amount: '5000', ...fields };
}

async function addAnsweredExpense(fields, answer) {
  const input = buildExpense(fields);
  const { code, parameters } = await postExpense(session, input).catch((error) => error);
  const user = await getMasterRecord(session.database.reader, 'user', session.userId);
  return postExpense(session, input, [{ code, parameters, user, answer }]);
}

beforeEach(async () => {
  session = await createTestSession();
  accountId = (await getCurrentDevice({ ...session, db: session.database.reader })).cashRegisterId;
  shift = await openTestShift(session, '20000');
});

describe("an expense of 5,000 that left Monday's shift short, and is entered on Tuesday", () => {
  beforeEach(async () => {
    await closeTestShift(session, shift.id, '15000');
    session.platform.clock.advanceBy(DAY_MS);
    await openTestShift(session, '15000');
  });

  it('asks whether its cash moved before the count', async () => {
    await expect(postExpense(session, buildExpense({ businessDate: MONDAY }))).rejects.toMatchObject({
      code: 'cashCountedSince',
      parameters: { date: MONDAY },
      usualAnswer: true,
    });
  });

  it('explains the shortage, and leaves the register as counted', async () => {
    await addAnsweredExpense({ businessDate: MONDAY }, true);

    expect(await readAccountTotals(session)).toMatchObject({
      cashRegister: 15000,
      cashOverAndShort: 0,
      expenses: 5000,
    });
  });

  it("restates the closed shift's expected cash", async () => {
    await addAnsweredExpense({ businessDate: MONDAY }, true);

    expect((await getShift(session, shift.id)).restatedCounts).toEqual([
      { currency: 'IQD', expected: 15000, counted: 15000, baseDifference: 0 },
    ]);
  });

  it('takes the cash now if it did not move before the count', async () => {
    await addAnsweredExpense({ businessDate: MONDAY }, false);

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 10000, cashOverAndShort: 5000 });
  });

  it('brings the shortage back when it is voided', async () => {
    const expense = await addAnsweredExpense({ businessDate: MONDAY }, true);

    await addVoid(session, expense.id);

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 15000, cashOverAndShort: 5000 });
  });

  it('restates the same count when a mistyped amount is corrected', async () => {
    const expense = await addAnsweredExpense({ businessDate: MONDAY, amount: '500' }, true);

    await correctWith(session, expense.id, postExpense, buildExpense({ businessDate: MONDAY }));

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 15000, cashOverAndShort: 0 });
  });

  it("explains the shortage when Tuesday's date is corrected to Monday", async () => {
    const expense = await addExpense(session, { amount: '5000' });

    await correctWith(session, expense.id, postExpense, buildExpense({ businessDate: MONDAY }));

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 15000, cashOverAndShort: 0 });
  });

  it("takes the cash from the register when Monday's date is corrected to Tuesday", async () => {
    const expense = await addAnsweredExpense({ businessDate: MONDAY }, true);

    await correctWith(session, expense.id, postExpense, buildExpense({ businessDate: TUESDAY }));

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 10000, cashOverAndShort: 5000 });
  });
});

it('explains a shortage of the same day', async () => {
  await closeTestShift(session, shift.id, '15000');

  await addExpense(session, { amount: '5000' });

  expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 15000, cashOverAndShort: 0 });
});

it('explains a shortage of the same day that is smaller than the expense', async () => {
  await closeTestShift(session, shift.id, '15250');

  await addAnsweredExpense({}, true);

  expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 15250, cashOverAndShort: -250 });
});

it("keeps the answer when a mistyped date is corrected to the count's day", async () => {
  await closeTestShift(session, shift.id, '20000');
  session.platform.clock.advanceBy(DAY_MS);
  await closeTestShift(session, (await openTestShift(session, '20000')).id, '15000');
  const expense = await addAnsweredExpense({ businessDate: MONDAY }, true);

  await correctWith(session, expense.id, postExpense, buildExpense({ businessDate: TUESDAY }));

  expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 15000, cashOverAndShort: 0 });
});

it("takes income out of the float's opening equity if it equals that", async () => {
  await runApproved(postOtherIncome, session, buildExpense({ amount: '20000' }));

  expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 20000, openingEquity: 0 });
});

it('does not ask about a sale of today', async () => {
  const { id: itemId } = await addItem(session, { cost: '600', openingQuantity: '5' });
  await closeTestShift(session, shift.id, '21000');

  await addSale(session, [{ itemId, quantity: '1', unitPrice: '1000' }]);

  expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 22000, cashOverAndShort: -1000 });
});

it('does not ask about a count that matched the books', async () => {
  await closeTestShift(session, shift.id, '20000');
  session.platform.clock.advanceBy(DAY_MS);

  await postExpense(session, buildExpense({ businessDate: MONDAY }));

  expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 15000, cashOverAndShort: 0 });
});

it('keeps the first float when an expense of the day before is entered', async () => {
  await addExpense(session, { amount: '5000', businessDate: '2027-04-14' });

  expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 20000, openingEquity: -25000 });
});

describe("an expense of 5,000 that precedes a bank's opening balance of 50,000", () => {
  let opening;
  let fields;

  beforeEach(async () => {
    const bank = await addBankAccount(session);
    opening = await addAccountOpening(session, { accountId: bank.id, amount: '50000' });
    fields = { accountId: bank.id, businessDate: '2027-04-12' };
  });

  it('leaves the balance if that includes it', async () => {
    await addAnsweredExpense(fields, true);

    expect(await readAccountTotals(session)).toMatchObject({ bank: 50000, expenses: 5000 });
  });

  it('lowers the balance if that does not include it', async () => {
    await addAnsweredExpense(fields, false);

    expect(await readAccountTotals(session)).toMatchObject({ bank: 45000, expenses: 5000 });
  });

  it('asks about a mistyped year before the balance', async () => {
    const input = { ...fields, id: createId(session.platform), currency: 'IQD', amount: '5000' };

    const result = postExpense(session, { ...input, businessDate: '2007-04-12' });

    await expect(result).rejects.toMatchObject({ code: 'dateImplausible' });
  });

  it('leaves the balance when it is voided', async () => {
    const expense = await addAnsweredExpense(fields, true);

    await addVoid(session, expense.id);

    expect(await readAccountTotals(session)).toMatchObject({ bank: 50000, expenses: 0 });
  });

  it('blocks moving that balance to another date', async () => {
    await addAnsweredExpense(fields, true);
    const values = { accountId: fields.accountId, currency: 'IQD', amount: '55000', businessDate: '2027-04-01' };

    await expect(correctWith(session, opening.id, postAccountOpening, values)).rejects.toMatchObject({
      code: 'voidBlockedByDocument',
    });
  });
});
