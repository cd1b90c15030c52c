import { uniq } from 'es-toolkit';
import { beforeAll, expect, it } from 'vitest';
import { addMoneyTransfer, addOwnerBoxEntry } from '../../../test/accountFixtures';
import { addUser, addVoid } from '../../../test/fixtures';
import { prepareQueryInputs } from '../../../test/queryInputs';
import { openTestShift } from '../../../test/shiftFixtures';
import { collectBytes, createActivatedSession } from '../../../test/spreadsheetFixtures';
import { BusinessRuleError, hasPermission, OWNER_BOX_ID } from '../../domain';
import { getMasterRecord } from '../framework';

/** Some queries create a random ID on every call. */
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** `defineQuery` returns a function of this name. */
const queries = Object.values(import.meta.glob('../*/index.ts', { eager: true }))
  .flatMap((serviceModule) => Object.entries(serviceModule))
  .filter(([, exported]) => exported?.name === 'runQuery');

/** What a query returns or exports, as text, or null if it refuses. Any other error fails the tests. */
async function readOutput(name, query, session, input): Promise<string | null> {
  try {
    const output = input?.format
      ? String(await collectBytes((sink) => query(session, { ...input, sink })))
      : JSON.stringify((await query(session, input)) ?? null);
    return output.replace(UUID_PATTERN, 'ID');
  } catch (error) {
    if (error instanceof BusinessRuleError) return null;
    throw new Error(`Query failed: name=${name}, input=${JSON.stringify(input)}`, { cause: error });
  }
}

async function callAllQueries(session, inputsByName) {
  const calls = [];
  for (const [name, query] of queries) {
    for (const input of inputsByName[name] ?? [undefined])
      calls.push({ name, input, output: await readOutput(name, query, session, input) });
  }
  return calls;
}

/** The queries that gave an output, by default any, that matches `outputPattern`. */
function listQueryNames(calls, outputPattern = /^/) {
  return uniq(
    calls.filter(({ output }) => output !== null && outputPattern.test(output)).map(({ name }) => name),
  ).sort();
}

let managerUser, managerCallsBefore, managerCalls, ownerCalls;

// The manager calls every query before and after the owner's private entries.
beforeAll(async () => {
  const owner = await createActivatedSession();
  const manager = await addUser(owner, 'manager');
  managerUser = await getMasterRecord(owner.database.reader, 'user', manager.userId);
  const shift = await openTestShift(owner, '90000');
  const drawing = await addMoneyTransfer(owner, { destinationAccountId: OWNER_BOX_ID, amount: '30000' });
  const deposit = await addMoneyTransfer(owner, { sourceAccountId: OWNER_BOX_ID });
  const inputsByName = await prepareQueryInputs(manager, {
    ids: [OWNER_BOX_ID, 'spending', 'income', shift.id, shift.cashRegisterId, drawing.id, deposit.id],
    searchTexts: ['PB-1', 'School'],
  });
  managerCallsBefore = await callAllQueries(manager, inputsByName);

  await addOwnerBoxEntry(owner, { kind: 'opening', amount: '777000' });
  await addOwnerBoxEntry(owner, { id: 'spending', note: 'School fees', businessDate: '2027-04-10' });
  await addVoid(owner, (await addOwnerBoxEntry(owner, { id: 'income', kind: 'income' })).id);
  managerCalls = await callAllQueries(manager, inputsByName);
  ownerCalls = await callAllQueries(owner, inputsByName);
}, 120_000);

it('gets an output from every query that a manager may call', () => {
  const permittedNames = queries
    .filter(([, query]) => hasPermission(managerUser, query.permission))
    .map(([name]) => name);

  expect(listQueryNames(managerCalls), 'Add valid inputs to test/queryInputs.ts').toEqual(permittedNames.sort());
});

it('changes no output for a manager after private entries', () => {
  expect(managerCalls).toEqual(managerCallsBefore);
});

it('names no private account in any output for a manager', () => {
  expect(listQueryNames(managerCalls, /owner.{0,3}(box|funds)/i)).toEqual([]);
});

it('shows a manager a drawing', () => {
  expect(listQueryNames(managerCalls, /M-X-1/)).toEqual(
    expect.arrayContaining(['listBookEntries', 'listDocuments', 'listReportRows', 'exportReport', 'exportJournal']),
  );
});

it("shows the owner a private entry's note with the same inputs", () => {
  expect(listQueryNames(ownerCalls, /School fees/)).toEqual(['getDocumentDetail', 'listBookEntries', 'listDocuments']);
});
