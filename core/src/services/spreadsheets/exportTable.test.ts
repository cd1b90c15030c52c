import { omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { exportTable } from '.';
import { addCurrency, addItem, addParty, addPurchase, addUser, readBatches } from '../../../test/fixtures';
import { collectBytes, createActivatedSession, importFile, previewFile } from '../../../test/spreadsheetFixtures';
import { PARTY_ACCOUNTS } from '../../domain';
import { listCellTexts, readSheets, writeTemplate } from '../../formats/spreadsheets';
import { recognizeHeaders } from '../../formats/spreadsheets/headers';
import { postOpeningBalance } from '../debts';
import { createId, listMasterRecords } from '../framework';
import { getSubledgerBalances } from '../ledger';

const text = fc.constantFrom('ماء معدني', '=1+1', '-5', 'Tea, "Gold"; 1kg', '007', 'Total', 'Name', 'a  b', '1/2');
const decimal = fc.constantFrom('0', '1.125', '250', '1500.5', '0.001', '123456789.12345678');
const optionalDecimal = fc.option(decimal);
const currency = fc.constantFrom('IQD', 'USD');
const date = fc.option(fc.constantFrom('2028-02-01', '2026-12-31'));

const item = fc.record({
  name: text,
  baseUnitName: fc.constantFrom('piece', 'كغ'),
  retailPrice: decimal,
  wholesalePrice: optionalDecimal,
  priceCurrency: currency,
  minimumStock: fc.constantFrom('', '2.125'),
  taxClass: fc.constantFrom('standard', 'zeroRated', 'exempt'),
  barcodePrefixes: fc.subarray(['0012345678', 'AB-']),
  otherUnits: fc.subarray([
    { id: 'carton', name: 'كرتون', factor: '12', retailPrice: '5.125' },
    { id: 'half', name: 'نصف', factor: '0.5' },
  ]),
  lots: fc.array(
    fc.record({
      lotNumber: fc.constantFrom('', '007', 'L-1'),
      expiryDate: date,
      quantity: fc.constantFrom('1.125', '40'),
    }),
    { maxLength: 3 },
  ),
});

const party = fc.record({
  name: text,
  type: fc.constantFrom('customer', 'supplier', 'both'),
  phone: fc.constantFrom('', '07701234567', '+964 770 123 4568'),
  address: text,
  note: fc.constantFrom('', 'two\nlines'),
  currency,
  creditLimit: fc.constantFrom('', '0', '500'),
  paymentTermDays: fc.constantFrom('', '0', '30'),
  priceTier: fc.constantFrom('retail', 'wholesale'),
  balances: fc.array(
    fc.record({
      amount: fc.constantFrom('7', '1500'),
      direction: fc.constantFrom('in', 'out'),
      currency,
      originalDate: date,
    }),
    { maxLength: 3 },
  ),
});

async function addItems(session, items) {
  for (const [index, { barcodePrefixes, lots, ...input }] of items.entries()) {
    const { id } = await addItem(session, {
      ...input,
      cost: '8000',
      barcodes: barcodePrefixes.map((prefix) => `${prefix}${index}`),
    });
    if (lots.length > 0)
      await addPurchase(
        session,
        lots.map((lot) => ({ ...lot, itemId: id, unitPrice: '8000' })),
      );
  }
}

async function addParties(session, parties) {
  for (const { balances, ...input } of parties) {
    const { id: partyId } = await addParty(session, input);
    for (const balance of balances)
      await postOpeningBalance(session, { ...balance, partyId, id: createId(session.platform) });
  }
}

async function readRecords(session) {
  const db = session.database.reader;
  const records = [...(await listMasterRecords(db, 'item')), ...(await listMasterRecords(db, 'party'))];
  return Promise.all(
    records.map(async (record) => ({
      ...omit(record, ['hlc', 'deviceId', '_meta', '_rev']),
      units: record.units?.map((unit) => omit(unit, ['id'])),
      batches: sortBy(await readBatches(session, record.id), ['lotNumber', (batch) => batch.expiryDate ?? '']),
      balances: (await getSubledgerBalances(db, PARTY_ACCOUNTS, record.id)).filter(({ amount }) => amount !== 0),
    })),
  );
}

async function createShop() {
  const session = await createActivatedSession();
  await addCurrency(session);
  return session;
}

describe.each([
  { kind: 'items', record: item, addRecords: addItems },
  { kind: 'parties', record: party, addRecords: addParties },
])('an export of $kind', ({ kind, record, addRecords }) => {
  /** Calls `checkExport` with generated shops and their exported files. */
  function assertForExports(checkExport: (source, file) => Promise<void>) {
    const property = fc.asyncProperty(
      fc.array(record, { minLength: 4 }),
      fc.constantFrom('csv', 'xlsx'),
      fc.constantFrom('ar', 'en'),
      async (records, format, language) => {
        const source = await createShop();
        await addRecords(source, records);
        await checkExport(source, await collectBytes((sink) => exportTable(source, { kind, format, language, sink })));
        await source.database.close();
      },
    );
    return fc.assert(property, { seed: 1, numRuns: 6, endOnFailure: true });
  }

  it('changes nothing in its own shop', async () => {
    await assertForExports(async (source, file) => {
      expect(await previewFile(source, kind, file)).toMatchObject({ errors: [], plan: { entries: [] } });
    });
  });

  it('recreates the records in a new shop', async () => {
    await assertForExports(async (source, file) => {
      const target = await createShop();

      await importFile(target, kind, file);

      expect(await readRecords(target)).toEqual(await readRecords(source));
      await target.database.close();
    });
  });
});

it('omits the costs for a user who cannot see them', async () => {
  const owner = await createShop();
  await addItem(owner, { cost: '777.5' });
  const clerk = await addUser(owner, 'cashier', { permissions: ['files.exchange'] });

  const file = await collectBytes((sink) => exportTable(clerk, { kind: 'items', format: 'csv', language: 'en', sink }));

  expect(new TextDecoder().decode(file)).not.toContain('777.5');
});

it.each([
  { kind: 'items', language: 'ar' },
  { kind: 'items', language: 'en' },
  { kind: 'parties', language: 'ar' },
  { kind: 'parties', language: 'en' },
])('recognizes every column of the $language template for $kind', async ({ kind, language }) => {
  const [sheet] = await readSheets(await collectBytes((sink) => writeTemplate(kind, language, sink)));
  const headers = listCellTexts(sheet.rows[0]);

  expect(new Set(Object.values(recognizeHeaders(kind, headers))).size).toBe(headers.length);
});
