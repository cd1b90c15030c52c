import { expect, it } from 'vitest';
import { addAccountOpening, addExpense, readMoneyBalance, runWithNewId } from '../../../test/accountFixtures';
import { addBankAccount, addVoid, readAccountTotals } from '../../../test/fixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import {
  copyReconciliationToDraft,
  getReconciliationState,
  listUnclearedEntries,
  postBankReconciliation,
  selectBankEntries,
  toggleBankEntry,
} from '.';

/** A bank account with 50,000 from 1 March, an expense of 8,000 on 20 March and one of 1,000 on 15 April. */
async function createBankShop() {
  const owner = await createTestSession();
  const book = { accountId: (await addBankAccount(owner)).id, currency: 'IQD' };
  await addAccountOpening(owner, { ...book, amount: '50000', businessDate: '2027-03-01' });
  const expense = await addExpense(owner, { ...book, amount: '8000', businessDate: '2027-03-20' });
  await addExpense(owner, book);
  return { owner, book, expense };
}

async function reconcileStatement(session, book, statementBalance, statementDate = '2027-03-31') {
  await selectBankEntries(session, { ...book, statementDate });
  return runWithNewId(postBankReconciliation, session, { ...book, statementDate, statementBalance });
}

async function listUnclearedAmounts(session, book) {
  return (await listUnclearedEntries(session, book)).rows.map(({ amount }) => amount);
}

it('starts the next reconciliation from the statement balance', async () => {
  const { owner, book } = await createBankShop();

  await reconcileStatement(owner, book, '42000');

  expect(await getReconciliationState(owner, book)).toMatchObject({ openingBalance: 42_000, selectedIds: [] });
});

it('leaves the entries after the statement date uncleared', async () => {
  const { owner, book } = await createBankShop();

  await reconcileStatement(owner, book, '42000');

  expect(await listUnclearedAmounts(owner, book)).toEqual([-1_000]);
});

it('asks for confirmation of a difference', async () => {
  const { owner, book } = await createBankShop();
  const input = { ...book, id: 'reconciliation', statementDate: '2027-03-31', statementBalance: '41750' };
  await selectBankEntries(owner, input);

  await expect(postBankReconciliation(owner, input)).rejects.toMatchObject({
    code: 'statementShortfall',
    figures: [{ label: 'balance', before: '42,000', value: '41,750' }],
    parameters: { amount: '250' },
  });
});

it.each([
  { statementBalance: '41750', expected: { bank: 41_750, expenses: 8_250 } },
  { statementBalance: '42300', expected: { bank: 42_300, otherIncome: -300 } },
])('adjusts the books to a statement of $statementBalance on its date', async ({ statementBalance, expected }) => {
  const { owner, book } = await createBankShop();

  await reconcileStatement(owner, book, statementBalance);

  expect(await readAccountTotals(owner, { from: '2027-03-01', to: '2027-03-31' })).toMatchObject(expected);
});

it.each(['41750', '42300'])('clears the adjustment to a statement of %s', async (statementBalance) => {
  const { owner, book } = await createBankShop();

  await reconcileStatement(owner, book, statementBalance);

  expect(await listUnclearedAmounts(owner, book)).toEqual([-1_000]);
});

it('lists an entry that is back-dated into a reconciled period as uncleared', async () => {
  const { owner, book } = await createBankShop();
  await reconcileStatement(owner, book, '42000');

  await addExpense(owner, { ...book, amount: '70', businessDate: '2027-03-05' });

  expect(await listUnclearedAmounts(owner, book)).toEqual([-70, -1_000]);
});

it('lists as uncleared the reversal of an entry that is voided after it was cleared', async () => {
  const { owner, book, expense } = await createBankShop();
  await reconcileStatement(owner, book, '42000');

  await addVoid(owner, expense.id);

  expect(await listUnclearedAmounts(owner, book)).toEqual([8_000, -1_000]);
});

it('keeps the opening balance when a cleared entry is voided', async () => {
  const { owner, book, expense } = await createBankShop();
  await reconcileStatement(owner, book, '42000');

  await addVoid(owner, expense.id);

  expect(await getReconciliationState(owner, book)).toMatchObject({ openingBalance: 42_000 });
});

it('deselects an entry that is voided before the reconciliation is posted', async () => {
  const { owner, book, expense } = await createBankShop();
  await toggleBankEntry(owner, { ...book, documentId: expense.id });

  await addVoid(owner, expense.id);

  expect(await getReconciliationState(owner, book)).toMatchObject({ selectedIds: [], clearedBalance: 0 });
});

it('lists the entries of a voided reconciliation as uncleared', async () => {
  const { owner, book } = await createBankShop();

  await addVoid(owner, (await reconcileStatement(owner, book, '42000')).id);

  expect(await listUnclearedAmounts(owner, book)).toEqual([50_000, -8_000, -1_000]);
});

it('copies a voided reconciliation into the draft', async () => {
  const { owner, book } = await createBankShop();
  const { id } = await reconcileStatement(owner, book, '42000');
  await addVoid(owner, id);

  const draftKey = await copyReconciliationToDraft(owner, id);

  expect(await getReconciliationState(owner, draftKey)).toMatchObject({
    statementBalance: '42000',
    clearedBalance: 42_000,
  });
});

it('refuses to void a reconciliation that a later one continues', async () => {
  const { owner, book } = await createBankShop();
  const march = await reconcileStatement(owner, book, '42000');
  await reconcileStatement(owner, book, '41000', '2027-04-15');

  await expect(addVoid(owner, march.id)).rejects.toMatchObject({ code: 'voidBlockedByDocument' });
});

it('refuses a statement that precedes the last one', async () => {
  const { owner, book } = await createBankShop();
  await reconcileStatement(owner, book, '42000');

  await expect(reconcileStatement(owner, book, '42000', '2027-03-30')).rejects.toMatchObject({
    code: 'statementDateTooEarly',
  });
});

it('counts a statement and its adjustment once when two devices reconcile it', async () => {
  const { owner, book } = await createBankShop();
  const second = await addDevice(owner);
  await reconcileStatement(owner, book, '41750');
  second.platform.clock.advanceBy(60_000);
  await reconcileStatement(second, book, '41750');

  await copyMissingData(second, owner);

  expect(await readMoneyBalance(owner, book.accountId)).toBe(40_750);
  expect(await listUnclearedAmounts(owner, book)).toEqual([-1_000]);
});

it('adjusts again after a reconciliation is voided, which voids its adjustment', async () => {
  const { owner, book } = await createBankShop();
  const { id } = await reconcileStatement(owner, book, '41750');
  await addVoid(owner, id);

  await reconcileStatement(owner, book, '41900');

  expect(await readMoneyBalance(owner, book.accountId)).toBe(40_900);
});
