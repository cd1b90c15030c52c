import { read } from '@e965/xlsx';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { addMoneyTransfer, addOwnerBoxEntry } from '../../../test/accountFixtures';
import { addCurrency, addItem, addParty, addSale, addUser } from '../../../test/fixtures';
import { activateTestShop } from '../../../test/licenseFixtures';
import { buildReportRequest, createTradingShop } from '../../../test/reportFixtures';
import { collectBytes } from '../../../test/spreadsheetFixtures';
import { createTestSession } from '../../../test/testShop';
import { OWNER_BOX_ID } from '../../domain';
import { REPORT_NAMES } from '../../domain/reports';
import { getTranslator } from '../../formats/i18n';
import { exportJournal, exportReport } from './exportReport';

async function readExport(exportFile, session, input) {
  await activateTestShop(session);
  return collectBytes((sink) => exportFile(session, { ...input, sink }));
}

function readReportFile(session, name, format, request = {}) {
  return readExport(exportReport, session, { ...buildReportRequest(name, request), format });
}

async function readLedger(session) {
  return String(await readExport(exportJournal, session, { format: 'ledger', language: 'en' }));
}

/** A shop that has sold one service at 1,000 on credit to a customer with this name. */
async function createShopWithCustomer(name: string, setup = {}) {
  const owner = await createTestSession(setup);
  const lines = [{ itemId: (await addItem(owner, { isService: true })).id, quantity: '1' }];
  const fields = { partyId: (await addParty(owner, { name })).id, payments: [{ method: 'credit' }] };
  const repeatSale = () => addSale(owner, lines, fields);
  await repeatSale();
  return { owner, lines, repeatSale };
}

it('refuses to export during the trial', async () => {
  const input = { ...buildReportRequest('tax'), format: 'csv', sink: async () => {} };

  await expect(exportReport(await createTestSession(), input)).rejects.toMatchObject({ code: 'activationRequired' });
});

describe("the owner's exports", () => {
  /** The journal and every report of a shop with a drawing and private spending. */
  async function readAllExports() {
    const { owner } = await createTradingShop();
    await addMoneyTransfer(owner, { destinationAccountId: OWNER_BOX_ID });
    await addOwnerBoxEntry(owner, { note: 'School fees' });
    let text = await readLedger(owner);
    for (const name of REPORT_NAMES) text += await readReportFile(owner, name, 'json');
    return text;
  }

  it('show a drawing', async () => {
    expect(await readAllExports()).toContain('equity:3300 Drawings  1000 IQD');
  });

  it('show no private account or entry', async () => {
    expect(await readAllExports()).not.toMatch(/owner ?(box|funds)|School fees/i);
  });
});

describe('CSV', () => {
  async function readArabicLines() {
    const { owner } = await createTradingShop();
    return String(await readReportFile(owner, 'profit-and-loss', 'csv', { language: 'ar' })).split('\r\n');
  }

  it('is UTF-8 with a byte order mark', async () => {
    expect((await readArabicLines())[0]).toBe('\uFEFFالبند,المبلغ');
  });

  it('writes positive and negative amounts as numbers', async () => {
    expect((await readArabicLines()).slice(1, 3)).toEqual(['المبيعات,35000', 'المرتجعات,-5000']);
  });

  it.each([
    ['=1+1', `"'=1+1"`],
    ['+964', `"'+964"`],
    ['-2+3', `"'-2+3"`],
    ['@SUM(A1)', `"'@SUM(A1)"`],
    ['=1\n+1', `"'=1\n+1"`],
    ['Ali;=1+1', '"Ali;=1+1"'],
    ['Ali, "the" grocer', '"Ali, ""the"" grocer"'],
  ])('keeps the name %j as text', async (name, expectedCell) => {
    const { owner } = await createShopWithCustomer(name);

    expect(String(await readReportFile(owner, 'sales-by-customer', 'csv'))).toContain(`\r\n${expectedCell},1,0,1000,`);
  });
});

describe('XLSX', () => {
  it('has dates, amounts and percentages as typed cells', async () => {
    const { owner } = await createTradingShop();

    const { Sheets } = read(await readReportFile(owner, 'sales-by-day', 'xlsx'));

    expect(Sheets['Sales by day']).toMatchObject({
      A5: { t: 'n', w: '2027-04-15' },
      D5: { t: 'n', v: 30_000, w: '30,000' },
      G5: { t: 'n', v: 0.4, w: '40.0%' },
      A6: { t: 's', v: 'Total' },
    });
  });

  it('keeps a name that looks like a formula as text', async () => {
    const { owner } = await createShopWithCustomer('=1+1');

    const cell = read(await readReportFile(owner, 'sales-by-customer', 'xlsx')).Sheets['Sales by customer'].A5;

    expect([cell.t, cell.v, cell.f]).toEqual(['s', '=1+1', undefined]);
  });

  it.each(['ar', 'en'])('has %s titles that Excel accepts as sheet names', (language) => {
    const titles = Object.values<string>(getTranslator(language, 'reportText')('titles', { returnObjects: true }));

    expect(titles.filter((title) => !/^[^[\]:*?/\\]{1,31}$/.test(title))).toEqual([]);
  });

  it('is right to left in Arabic', async () => {
    const { owner } = await createTradingShop();

    const { Workbook } = read(await readReportFile(owner, 'journal', 'xlsx', { language: 'ar' }));

    expect(Workbook.Views).toMatchObject([{ RTL: true }]);
  });
});

it("writes JSON amounts as decimal strings with the currency's decimals", async () => {
  const { owner } = await createShopWithCustomer('Ali', { baseCurrency: 'KWD' });

  const { rows } = JSON.parse(String(await readReportFile(owner, 'profit-and-loss', 'json')));

  expect(rows.at(-1)).toEqual({ id: 'netProfit', emphasis: 'total', line: 'Net profit', amount: '1000.000' });
});

describe('journal', () => {
  it('has one transaction for each document, in the base currency', async () => {
    const { owner, lines } = await createShopWithCustomer('Ali');
    await addCurrency(owner);
    await addSale(owner, [{ ...lines[0], unitPrice: '10' }], { currency: 'USD' });

    expect((await readLedger(owner)).split('\n')).toEqual([
      '; Al Noor',
      '',
      '2027-04-15 (M-S-1) Sale - Ali',
      '    assets:1400 Receivables  1000 IQD  ; Ali',
      '    income:4100 Sales  -1000 IQD',
      '',
      '2027-04-15 (M-S-2) Sale',
      '    assets:1100 Cash registers  15000 IQD  ; Cash register M, 10.00 USD',
      '    income:4100 Sales  -15000 IQD',
      '',
    ]);
  });

  it("removes the format's syntax from a name", async () => {
    const { owner } = await createShopWithCustomer('Ali\n  bank  5 IQD ; date:x [1/1]');

    expect((await readLedger(owner)).split('\n').slice(2, 4)).toEqual([
      '2027-04-15 (M-S-1) Sale - Ali bank 5 IQD date x 1/1',
      '    assets:1400 Receivables  1000 IQD  ; Ali bank 5 IQD date x 1/1',
    ]);
  });

  /** Exports the journal of 110 sales, and posts another sale whenever a chunk is written. */
  async function exportWhileSelling() {
    const { owner, repeatSale } = await createShopWithCustomer('A'.repeat(200));
    await activateTestShop(owner);
    await Promise.all(range(109).map(repeatSale));
    const chunks: Uint8Array[] = [];

    await exportJournal(owner, {
      format: 'csv',
      language: 'en',
      async sink(bytes) {
        chunks.push(bytes);
        await repeatSale();
      },
    });
    return chunks;
  }

  it('streams in chunks', async () => {
    expect(await exportWhileSelling()).toHaveLength(2);
  });

  it('omits sales that are posted during the export', async () => {
    const text = String(Buffer.concat(await exportWhileSelling()));

    expect(text.match(/M-S-\d+/g).at(-1)).toBe('M-S-110');
  });

  it('is refused to a user who may export files but not see costs', async () => {
    const { owner } = await createShopWithCustomer('Ali');
    const cashier = await addUser(owner, 'cashier', { permissions: ['reports.view', 'files.exchange'] });

    await expect(readLedger(cashier)).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});
