import { removeDirectionMarks } from '@retail/common/text';
import { readFileSync } from 'node:fs';
import { beforeEach, expect, it } from 'vitest';
import { addItem, addParty, addSale } from '../../../test/fixtures';
import { createPrintContext } from '../../../test/printFixtures';
import { createTestSession } from '../../../test/testShop';
import { getFileName } from '../../platform';
import { getReport } from '../reports';
import { createDocumentPdf } from './receiptJobs';
import { createReportPdf, createStatementPdf, createTablePdf } from './tablePdfs';

const APRIL = { from: '2027-04-01', to: '2027-04-30' };
const MARKUP_TEXT = '</title><script>"/../';

let session;
let context;
let item;
let party;

beforeEach(async () => {
  session = await createTestSession({ businessName: MARKUP_TEXT, ownerName: MARKUP_TEXT });
  context = await createPrintContext(session);
  item = await addItem(session, { name: MARKUP_TEXT, baseUnitName: MARKUP_TEXT, isService: true });
  party = await addParty(session, { name: MARKUP_TEXT });
});

function sellOnCredit(quantity: string, input = {}) {
  return addSale(session, [{ itemId: item.id, quantity }], {
    partyId: party.id,
    payments: [{ method: 'credit' }],
    note: MARKUP_TEXT,
    ...input,
  });
}

async function createPdfOfReport(name) {
  const request = { name, range: APRIL, language: 'en' };
  return createReportPdf(context, await getReport(session, request), request);
}

/** The cells of each row of the page's table, joined with `|`. */
function listTableRows(path: string) {
  const [body] = removeDirectionMarks(readFileSync(path, 'utf8')).match(/<tbody>.*<\/tbody>/s);
  return body.match(/<tr.*?<\/tr>/gs).map((row) => row.replaceAll('</td><td', '|<td').replace(/<.*?>/g, ''));
}

it.each([
  ['an invoice', (sale) => createDocumentPdf(context, { kind: 'document', id: sale.id })],
  ['a statement', () => createStatementPdf(context, { partyId: party.id, currency: 'IQD', range: APRIL })],
  ['a report', () => createPdfOfReport('sales-by-item')],
])("escapes users' text in %s", async (_name, createPdf) => {
  const html = readFileSync(await createPdf(await sellOnCredit('1')), 'utf8');

  expect(html.includes('&lt;/title&gt;&lt;script&gt;')).toBe(true);
  expect(html.includes('<script')).toBe(false);
});

it('names the file after the document, in its language', async () => {
  const { id } = await sellOnCredit('1');

  const path = await createDocumentPdf({ ...context, locale: { language: 'ar' } }, { kind: 'document', id });

  expect(getFileName(path)).toBe('فاتورة بيع M-S-1.pdf');
});

it('carries the balance through a statement', async () => {
  await sellOnCredit('2', { businessDate: '2027-03-20' });
  await sellOnCredit('3');

  const path = await createStatementPdf(context, { partyId: party.id, currency: 'IQD', range: APRIL });

  expect(listTableRows(path)).toEqual([
    '|Balance brought forward||||2,000 Dr',
    '2027-04-15|Sale|M-S-2|3,000||5,000 Dr',
    '|Total||3,000|0|5,000 Dr',
  ]);
});

it('includes every page of a paged report', async () => {
  for (let index = 0; index < 30; index++) await sellOnCredit('1');

  expect(listTableRows(await createPdfOfReport('journal'))).toHaveLength(60);
});

it('omits the columns that no row of a report fills', async () => {
  await sellOnCredit('1');

  const [firstRow] = listTableRows(await createPdfOfReport('journal'));

  expect(firstRow.split('|').slice(-2)).toEqual(['1,000', '0']);
});

it('refuses a report of over 5,000 rows', async () => {
  const report = await getReport(session, { name: 'sales-by-item', range: APRIL, language: 'en' });

  const creation = createReportPdf(context, { ...report, rows: Array(5001).fill({ id: '', cells: {} }) });

  await expect(creation).rejects.toMatchObject({ code: 'tooManyPdfRows', parameters: { limit: '5,000' } });
});

it("escapes a table's cells", async () => {
  const columns = [{ label: 'Item', kind: 'text' }];

  const path = await createTablePdf(context, { title: 'Write-off', fields: [], columns, rows: [['<b>Tea']] });

  expect(readFileSync(path, 'utf8')).toContain('<td class="text"><bdi>&lt;b&gt;Tea</bdi></td>');
});
