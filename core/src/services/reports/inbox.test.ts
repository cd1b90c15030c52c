import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { z } from 'zod';
import { createTestSession } from '../../../test/testShop';
import { getMasterRecord, listLocalValues, runWrite, saveLocalValue } from '../framework';
import { addToInbox, deleteSavedReport, getSavedReport, listInbox, markReportsRead } from './inbox';

const TOTAL_ROW = { id: 'total', emphasis: 'total', cells: { stockValue: 900 } };

let session;
beforeEach(async () => {
  session = await createTestSession();
});

function buildReport(date: string, itemCount: number) {
  const rows = [...range(itemCount).map((index) => ({ id: String(index), cells: {} })), TOTAL_ROW];
  return { name: 'stock-valuation', range: { from: date, to: date }, rows };
}

async function addReport(date: string, itemCount: number) {
  const user = await getMasterRecord(session.database.reader, 'user', session.userId);
  await runWrite(session, (context) => addToInbox({ ...context, user }, 'daily', buildReport(date, itemCount)));
  return `${date}:daily`;
}

async function countStoredRows() {
  return (await listLocalValues(session.database.reader, 'savedReportPage:', z.unknown())).flat().length;
}

it('returns the rows of a long report in order', async () => {
  const entryId = await addReport('2027-04-01', 11_500);

  expect((await getSavedReport(session, entryId)).rows).toEqual(buildReport('2027-04-01', 11_500).rows);
});

it('stores at most 100,000 rows of a schedule', async () => {
  await addReport('2027-04-01', 40_000);
  await addReport('2027-04-02', 40_000);

  await addReport('2027-04-03', 40_000);

  expect(await countStoredRows()).toBe(80_002);
});

it('keeps the totals of an unread report whose pages are removed', async () => {
  const entryId = await addReport('2027-04-01', 60_000);

  await addReport('2027-04-02', 60_000);

  expect(await getSavedReport(session, entryId)).toMatchObject({ hasOnlyTotals: true, rows: [TOTAL_ROW] });
});

it('removes the rows of a read report before those of an older unread one', async () => {
  await addReport('2027-04-01', 40_000);
  await markReportsRead(session, [await addReport('2027-04-02', 40_000)]);

  await addReport('2027-04-03', 40_000);

  expect((await listInbox(session)).map(({ hasOnlyTotals }) => hasOnlyTotals)).toEqual([false, true, false]);
});

it('leaves no row of a replaced report', async () => {
  await addReport('2027-04-01', 2500);

  await addReport('2027-04-01', 5);

  expect(await countStoredRows()).toBe(6);
});

it('leaves no row of a deleted report', async () => {
  await deleteSavedReport(session, await addReport('2027-04-01', 2500));

  expect(await countStoredRows()).toBe(0);
});

it('opens a report that was saved without pages', async () => {
  const report = buildReport('2027-04-01', 2);
  const entry = { id: 'old', scheduleId: 'daily', name: report.name, range: report.range, isRead: false };
  await runWrite(session, async (context) => {
    await saveLocalValue(context, `reportInbox:${session.userId}:old`, entry);
    await saveLocalValue(context, `savedReport:${session.userId}:old`, report);
  });

  expect((await getSavedReport(session, 'old')).rows).toHaveLength(3);
});
