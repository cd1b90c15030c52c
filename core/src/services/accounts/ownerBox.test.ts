import { uniq } from 'es-toolkit';
import { expect, it } from 'vitest';
import {
  addExpense,
  addMoneyTransfer,
  addOwnerBoxEntry,
  readMoneyBalance,
  setUsdRate,
} from '../../../test/accountFixtures';
import { addUser, addVoid, readAccountTotals } from '../../../test/fixtures';
import { activateTestShop } from '../../../test/licenseFixtures';
import { APRIL } from '../../../test/reportFixtures';
import { openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { DOCUMENT_TYPES, LEDGER_ACCOUNTS, OWNER_BOX_ID } from '../../domain';
import { REPORT_NAMES } from '../../domain/reports';

/** Some queries create a random ID on every call. */
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** `defineQuery` returns a function of this name. */
const queries = Object.values(import.meta.glob('../*/index.ts', { eager: true }))
  .flatMap((serviceModule) => Object.entries(serviceModule))
  .filter(([, exported]) => exported?.name === 'runQuery');

/** Inputs that, between them, select each ID, ledger account and report in every query that takes one. */
function buildQueryInputs(ids) {
  const filter = { range: APRIL, language: 'en', currency: 'IQD', type: 'expense' };
  return [
    undefined,
    {},
    { searchText: 'PB-1' },
    { ...filter, searchText: 'School' },
    { ...filter, types: DOCUMENT_TYPES, format: 'ledger' },
    ...ids.flatMap((id) => [id, { ...filter, accountId: id, shiftId: id }]),
    ...LEDGER_ACCOUNTS.map((account) => ({ account })),
    ...REPORT_NAMES.map((name) => ({ ...filter, name, format: 'csv' })),
  ];
}

/** What each query returns or exports for each input that it accepts, as text. */
async function readAllQueries(session, inputs) {
  const outputs = {};
  for (const [name, query] of queries) {
    for (const input of inputs) {
      const chunks = [];
      const sink = async (bytes) => void chunks.push(new TextDecoder().decode(bytes));
      const [outcome] = await Promise.allSettled([query(session, input?.format ? { ...input, sink } : input)]);
      if (outcome.status === 'fulfilled')
        outputs[`${name} ${JSON.stringify(input)}`] = JSON.stringify([outcome.value, chunks])
          .replace(UUID_PATTERN, 'ID')
          // A scan returns its own input.
          .replace(`"barcode":${JSON.stringify(input)}`, '');
    }
  }
  return outputs;
}

function listQueriesShowing(outputs, pattern) {
  return uniq(
    Object.keys(outputs)
      .filter((call) => pattern.test(outputs[call]))
      .map((call) => call.split(' ')[0]),
  );
}

it('shows a manager nothing of the box in any query, report or export', { timeout: 120_000 }, async () => {
  const owner = await createTestSession();
  await activateTestShop(owner);
  const manager = await addUser(owner, 'manager');
  const shift = await openTestShift(owner, '90000');
  const drawing = await addMoneyTransfer(owner, { destinationAccountId: OWNER_BOX_ID, amount: '30000' });
  const deposit = await addMoneyTransfer(owner, { sourceAccountId: OWNER_BOX_ID });
  const inputs = buildQueryInputs([
    OWNER_BOX_ID,
    'spending',
    'income',
    shift.id,
    shift.cashRegisterId,
    drawing.id,
    deposit.id,
  ]);
  const outputsBefore = await readAllQueries(manager, inputs);

  await addOwnerBoxEntry(owner, { kind: 'opening', amount: '777000' });
  await addOwnerBoxEntry(owner, { id: 'spending', note: 'School fees', businessDate: '2027-04-10' });
  await addVoid(owner, (await addOwnerBoxEntry(owner, { id: 'income', kind: 'income' })).id);
  const outputs = await readAllQueries(manager, inputs);

  expect(Object.keys({ ...outputs, ...outputsBefore }).filter((call) => outputs[call] !== outputsBefore[call])).toEqual(
    [],
  );
  expect(listQueriesShowing(outputs, /owner.{0,3}(box|funds)/i)).toEqual([]);
  expect(listQueriesShowing(outputs, /M-X-1/)).toEqual(
    expect.arrayContaining(['listBookEntries', 'listDocuments', 'listReportRows', 'exportReport', 'exportJournal']),
  );
});

it('books transfers as drawings and capital, and keeps the private accounts at a sum of zero', async () => {
  const owner = await createTestSession();

  await addMoneyTransfer(owner, { destinationAccountId: OWNER_BOX_ID, amount: '30000' });
  await addMoneyTransfer(owner, { sourceAccountId: OWNER_BOX_ID, amount: '5000' });
  await addOwnerBoxEntry(owner, { amount: '4000' });

  expect(await readAccountTotals(owner)).toMatchObject({
    drawings: 30_000,
    capital: -5_000,
    expenses: 0,
    ownerBox: 21_000,
    ownerFunds: -21_000,
  });
});

it('makes a count the balance of the box', async () => {
  const owner = await createTestSession();
  await addOwnerBoxEntry(owner, { kind: 'opening', amount: '9000' });

  await addOwnerBoxEntry(owner, { kind: 'count', amount: '8500' });

  expect(await readMoneyBalance(owner, OWNER_BOX_ID)).toBe(8_500);
});

it('leaves no gap in the numbers of expenses and transfers', async () => {
  const owner = await createTestSession();
  await setUsdRate(owner, '1500');
  await addOwnerBoxEntry(owner);
  await addMoneyTransfer(owner, {
    sourceAccountId: OWNER_BOX_ID,
    destinationAccountId: OWNER_BOX_ID,
    receivedCurrency: 'USD',
    receivedAmount: '1',
  });

  expect((await addExpense(owner)).number).toBe('M-E-1');
  expect((await addMoneyTransfer(owner, { destinationAccountId: OWNER_BOX_ID })).number).toBe('M-X-1');
});

it('refuses a manager a transfer from the box', async () => {
  const manager = await addUser(await createTestSession(), 'manager');

  await expect(addMoneyTransfer(manager, { sourceAccountId: OWNER_BOX_ID })).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

it('refuses a manager the void of a drawing', async () => {
  const owner = await createTestSession();
  const drawing = await addMoneyTransfer(owner, { destinationAccountId: OWNER_BOX_ID });

  await expect(addVoid(await addUser(owner, 'manager'), drawing.id)).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});
