import { describe, expect, it } from 'vitest';
import { addRecurringExpense, readMoneyBalance } from '../../../test/accountFixtures';
import { addBankAccount, addUser, addVoid, readAccountTotals, runApproved } from '../../../test/fixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { ALL_DATES } from '../../domain';
import { saveLockDate } from '../fiscalYears';
import { getExpectedCash } from '../shifts';
import {
  deleteRecurringExpense,
  listExpenseEntries,
  listRecurringExpenses,
  postDueRecurringExpenses,
  postRecurringExpense,
  saveRecurringExpense,
} from '.';

async function listExpenseDates(session) {
  const { rows } = await listExpenseEntries(session, { type: 'expense', range: ALL_DATES });
  return rows
    .filter(({ status }) => status === 'effective')
    .map(({ businessDate }) => businessDate)
    .reverse();
}

async function runJobOn(session, date) {
  session.platform.clock.setLocalTime(`${date}T09:00`);
  await postDueRecurringExpenses(session);
}

async function voidLatestExpense(session) {
  const { rows } = await listExpenseEntries(session, { type: 'expense', range: ALL_DATES });
  await addVoid(session, rows[0].id);
}

async function createTwoDevicesWithBankTemplate() {
  const first = await createTestSession();
  await addRecurringExpense(first, { accountId: (await addBankAccount(first)).id });
  return [first, await addDevice(first)];
}

it('posts each missed month on the day of anchorDate', async () => {
  const owner = await createTestSession();
  await addRecurringExpense(owner, { nextDate: '2028-01-31' });

  await runJobOn(owner, '2028-04-29');

  expect(await listExpenseDates(owner)).toEqual(['2028-01-31', '2028-02-29', '2028-03-31']);
});

it('posts the due occurrences when the template is saved', async () => {
  const owner = await createTestSession();

  await addRecurringExpense(owner, { period: 'weekly', nextDate: '2027-04-08' });

  expect(await listExpenseDates(owner)).toEqual(['2027-04-08', '2027-04-15']);
});

it('keeps anchorDate after an edit in a shorter month', async () => {
  const owner = await createTestSession();
  const { id } = await addRecurringExpense(owner, { nextDate: '2027-03-31' });

  const template = await addRecurringExpense(owner, { id, nextDate: '2027-04-30', amount: '2000' });

  expect(template.anchorDate).toBe('2027-03-31');
});

it('counts an occurrence once when two devices post it', async () => {
  const [first, second] = await createTwoDevicesWithBankTemplate();
  await runJobOn(first, '2027-05-01');
  await runJobOn(second, '2027-05-02');

  await copyMissingData(second, first);

  expect(await readAccountTotals(first)).toMatchObject({ expenses: 1_000 });
});

it('does not post a voided occurrence again', async () => {
  const owner = await createTestSession();
  await addRecurringExpense(owner, { nextDate: '2027-04-15' });
  await voidLatestExpense(owner);

  await runJobOn(owner, '2027-04-16');

  expect((await listExpenseEntries(owner, { type: 'expense', range: ALL_DATES })).rows).toMatchObject([
    { status: 'voided' },
  ]);
});

it.each([{ voidingIndex: 0 }, { voidingIndex: 1 }])(
  'cancels both copies of an occurrence that device $voidingIndex voids offline',
  async ({ voidingIndex }) => {
    const devices = await createTwoDevicesWithBankTemplate();
    await runJobOn(devices[0], '2027-05-01');
    await runJobOn(devices[1], '2027-05-02');
    await voidLatestExpense(devices[voidingIndex]);

    await copyMissingData(devices[1], devices[0]);

    expect(await readAccountTotals(devices[0])).toMatchObject({ expenses: 0 });
  },
);

it('posts an occurrence of a locked period on the first open date', async () => {
  const owner = await createTestSession();
  await addRecurringExpense(owner);
  owner.platform.clock.setLocalTime('2027-05-20T08:00');
  await saveLockDate(owner, { lockDate: '2027-05-10' });

  await runJobOn(owner, '2027-05-20');

  expect(await listExpenseDates(owner)).toEqual(['2027-05-11']);
});

it('posts nothing while a jump of the device date is unconfirmed', async () => {
  const owner = await createTestSession();
  await addRecurringExpense(owner, { nextDate: '2027-04-15' });

  owner.platform.clock.jumpTo('2037-04-15T09:00');
  await postDueRecurringExpenses(owner);

  expect(await listExpenseDates(owner)).toEqual(['2027-04-15']);
});

async function runJobDuringShift() {
  const owner = await createTestSession();
  await addRecurringExpense(owner, { nextDate: '2027-04-16' });
  await openTestShift(owner, '5000');
  await runJobOn(owner, '2027-04-16');
  return owner;
}

it('takes no cash from an open shift in the background job', async () => {
  expect(await readMoneyBalance(await runJobDuringShift())).toBe(5_000);
});

it('lists an occurrence that the job skipped as dueInOpenShift', async () => {
  expect(await listRecurringExpenses(await runJobDuringShift())).toMatchObject([{ status: 'dueInOpenShift' }]);
});

it("lowers a shift's expected cash when a user posts the occurrence", async () => {
  const owner = await createTestSession();
  const shift = await openTestShift(owner, '5000');
  const { id } = await addRecurringExpense(owner, { nextDate: '2027-04-15' });

  await postRecurringExpense(owner, { id });

  expect((await getExpectedCash(owner, shift.id)).balances).toMatchObject([{ amount: 4_000 }]);
});

it("does not post a cash occurrence on another device than the register's", async () => {
  const owner = await createTestSession();
  await addRecurringExpense(owner);
  const second = await addDevice(owner);

  await runJobOn(second, '2027-05-01');

  expect(await listRecurringExpenses(second)).toMatchObject([{ nextDate: '2027-05-01', status: 'dueOnOtherDevice' }]);
});

it('stops after the template is deleted', async () => {
  const owner = await createTestSession();
  await deleteRecurringExpense(owner, (await addRecurringExpense(owner)).id);

  await runJobOn(owner, '2027-05-01');

  expect(await listExpenseDates(owner)).toEqual([]);
});

it('refuses a past start from a user who may not back-date', async () => {
  const user = await addUser(await createTestSession(), 'accountant', { permissions: ['expenses.manage'] });

  await expect(addRecurringExpense(user, { nextDate: '2027-04-14' })).rejects.toMatchObject({
    code: 'recurrenceTooEarly',
    parameters: { date: '2027-04-15' },
  });
});

describe('an ended template for the 31st', () => {
  /** Today is 15 April 2027. Returns the values with which the form opens. */
  async function createEndedTemplate(endDate: string) {
    const owner = await createTestSession();
    await addRecurringExpense(owner, { nextDate: '2027-01-31', endDate });
    const [{ template, nextCycleDate }] = await listRecurringExpenses(owner);
    return { owner, input: { ...template, nextDate: nextCycleDate } };
  }

  it('continues its cycle when only endDate is extended', async () => {
    const { owner, input } = await createEndedTemplate('2027-03-31');

    await saveRecurringExpense(owner, { ...input, endDate: '2027-12-31' });

    expect(await listExpenseDates(owner)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
    expect(await listRecurringExpenses(owner)).toMatchObject([
      { nextDate: '2027-04-30', template: { anchorDate: '2027-01-31' } },
    ]);
  });

  it('stays ended when only its note is edited', async () => {
    const { owner, input } = await createEndedTemplate('2027-03-31');

    await saveRecurringExpense(owner, { ...input, note: 'Old shop' });

    expect(await listRecurringExpenses(owner)).toMatchObject([{ status: 'ended', template: { note: 'Old shop' } }]);
  });

  it('requires a confirmation of the payments since it ended', async () => {
    const { owner, input } = await createEndedTemplate('2027-01-31');

    await expect(saveRecurringExpense(owner, { ...input, endDate: null })).rejects.toMatchObject({
      code: 'recurrenceResumed',
      parameters: { paymentCount: 2, date: '2027-02-28' },
    });
  });

  it('posts the confirmed payments on their own dates', async () => {
    const { owner, input } = await createEndedTemplate('2027-01-31');

    await runApproved(saveRecurringExpense, owner, { ...input, endDate: null });

    expect(await listExpenseDates(owner)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  });
});
