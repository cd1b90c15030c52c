import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readItemTable, readPartyTable, readSheets } from '.';
import { encodeLines } from '../../../test/spreadsheetFixtures';
import { BusinessRuleError } from '../../domain';

async function readItems(bytes, options?) {
  const content = await readItemTable(await readSheets(bytes), options);
  return { ...content, rows: content.groups.flatMap(({ rows }) => rows) };
}

function readColumn(header, values, options?) {
  return readItems(encodeLines(`Name\t${header}`, ...values.map((value, index) => `Item ${index}\t${value}`)), options);
}

function buildWorkbook(recordsBySheet, { bookType = 'xlsx', merges = undefined, date1904 = false } = {}) {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: { date1904 } } };
  for (const [name, records] of Object.entries(recordsBySheet))
    utils.book_append_sheet(workbook, { ...utils.aoa_to_sheet(records), '!merges': merges }, name);
  return new Uint8Array(write(workbook, { type: 'buffer', bookType }));
}

describe('files', () => {
  const TEXT = 'Name,Price\r\nشاي,1.25\r\n';
  const RECORDS = [
    ['Name', 'Price'],
    ['شاي', 1.25],
  ];

  it.each([
    { variant: 'UTF-8 with a byte order mark', bytes: Buffer.from(`\uFEFF${TEXT}`) },
    { variant: 'UTF-16', bytes: Buffer.from(`\uFEFF${TEXT}`, 'utf16le') },
    { variant: 'Windows-1256', bytes: Buffer.from(TEXT.replace('شاي', '\xD4\xC7\xED'), 'latin1') },
    { variant: 'semicolons below a title', bytes: encodeLines('Stock, May, 2027', '', 'المادة;سعر البيع', 'شاي;1,25') },
    { variant: 'a delimiter line', bytes: encodeLines('sep=|', 'ITEM_NAME|Retail-Price', 'شاي|١٫٢٥') },
    {
      variant: 'total and repeated header rows',
      bytes: encodeLines('Name,Price', 'شاي,1.25', 'Name,Price', '-----', 'المجموع,1.25'),
    },
    { variant: 'XLSX after a sheet of notes', bytes: buildWorkbook({ Notes: [['Exported in May']], Items: RECORDS }) },
    { variant: 'XLS', bytes: buildWorkbook({ Items: RECORDS }, { bookType: 'biff8' }) },
    { variant: 'XLSB', bytes: buildWorkbook({ Items: RECORDS }, { bookType: 'xlsb' }) },
    { variant: 'ODS', bytes: buildWorkbook({ Items: RECORDS }, { bookType: 'ods' }) },
    {
      variant: 'an HTML table',
      bytes: encodeLines('<table><tr><td>Name</td><td>Price</td></tr><tr><td>شاي</td><td>1,25</td></tr></table>'),
    },
  ])('reads $variant', async ({ bytes }) => {
    expect(await readItems(bytes)).toMatchObject({
      rows: [{ name: 'شاي', unit: { retailPrice: '1.25' } }],
      errors: [],
    });
  });

  it.each([
    { code: 'spreadsheetEmpty', bytes: encodeLines('Name,Price') },
    { code: 'spreadsheetUnreadable', bytes: buildWorkbook({ Items: RECORDS }).slice(0, 900) },
    { code: 'spreadsheetTooLarge', bytes: new Uint8Array(20 * 1024 * 1024 + 1) },
    { code: 'spreadsheetTooManyRows', bytes: encodeLines('Name,Price', 'a,1\n'.repeat(100_001)) },
    { code: 'spreadsheetQuoteUnmatched', bytes: encodeLines('Name,Price', '"Tea,1', 'Rice,2') },
  ])('refuses a file with $code', async ({ code, bytes }) => {
    await expect(readItems(bytes)).rejects.toMatchObject({ code });
  });

  it('refuses the Arabic names of a UTF-8 file that has an invalid byte', async () => {
    const bytes = Buffer.concat([Buffer.from(TEXT), Buffer.of(0xd8)]);

    expect((await readItems(bytes)).errors).toMatchObject([{ row: 2, code: 'spreadsheetMisdecoded' }]);
  });

  it('refuses a UTF-8 file that has Arabic headers and an invalid byte', async () => {
    const bytes = Buffer.concat([encodeLines('المادة,سعر البيع', 'شاي,1.25'), Buffer.of(0xd8)]);

    await expect(readItems(bytes)).rejects.toMatchObject({ code: 'spreadsheetMisdecoded' });
  });

  it('reads an Excel 95 workbook in Windows-1256', async () => {
    const bytes = Buffer.from(
      buildWorkbook(
        {
          Items: [
            ['Name', 'Price'],
            ['XYZ', 5],
          ],
        },
        { bookType: 'biff5' },
      ),
    );
    bytes.write('\xD4\xC7\xED', bytes.indexOf('XYZ'), 'latin1');
    const codePageRecordOffset = bytes.indexOf('42000200', 512, 'hex');
    bytes.writeUInt16LE(1256, codePageRecordOffset + 4);

    expect((await readItems(bytes)).rows).toMatchObject([{ name: 'شاي' }]);
  });

  it('refuses an archive by its declared uncompressed size', async () => {
    const archive = Buffer.from(zipSync({ 'sheet.xml': randomBytes(300_000) }));
    archive.writeUInt32LE(201 * 1024 * 1024, archive.indexOf('PK\x01\x02') + 24);

    await expect(readSheets(archive)).rejects.toMatchObject({ code: 'spreadsheetContentTooLarge' });
  });

  it('reports rowSheetAmbiguous when several sheets have data', async () => {
    expect((await readItems(buildWorkbook({ Food: RECORDS, Drinks: RECORDS }))).errors).toMatchObject([
      { code: 'rowSheetAmbiguous' },
    ]);
  });

  it('reads a table without a header by the chosen columns', async () => {
    const { rows } = await readItems(encodeLines('5,Tea', '7,Rice'), {
      headerRow: 0,
      mapping: { name: 1, quantity: 0 },
    });

    expect(rows).toMatchObject([
      { name: 'Tea', quantity: '5' },
      { name: 'Rice', quantity: '7' },
    ]);
  });
});

describe('numbers', () => {
  it.each([
    { cells: ['1,250', '2.5'], expected: ['1250', '2.5'] },
    { cells: ['1,250', '2,5'], expected: ['1.25', '2.5'] },
    { cells: ['1.250', '1.500.000'], expected: ['1250', '1500000'] },
    { cells: ['1.250', '0.750'], expected: ['1.25', '0.75'] },
    { cells: ['١٬٢٥٠٫٥', '1\u00A0234,5', '1.25E+02', '.5'], expected: ['1250.5', '1234.5', '125', '0.5'] },
    {
      cells: ['1500 د.ع', 'د.ع.750', '$3', '250 دينار', '4/kg', '-'],
      expected: ['1500', '750', '3', '250', '4', null],
    },
  ])('reads $cells', async ({ cells, expected }) => {
    expect((await readColumn('Price', cells)).rows.map(({ unit }) => unit.retailPrice)).toEqual(expected);
  });

  it.each([
    { text: '1,250', code: 'cellNumberAmbiguous' },
    { text: '5 آلاف', code: 'cellNotNumber' },
    { text: '5k', code: 'cellNotNumber' },
    { text: '10-12', code: 'cellNotNumber' },
    { text: '10 12', code: 'cellNotNumber' },
    { text: '(5)', code: 'cellNegative' },
  ])('refuses $text', async ({ text, code }) => {
    expect((await readColumn('Price', [text])).errors).toMatchObject([{ row: 2, field: 'retailPrice', code }]);
  });

  it('applies the selected convention to an ambiguous column', async () => {
    expect((await readColumn('Quantity', ['1,250'], { conventions: { quantity: ['comma'] } })).rows[0].quantity).toBe(
      '1.25',
    );
  });

  it('takes the currency from the header', async () => {
    expect((await readColumn('السعر بالدولار', ['3'])).rows[0].currency).toBe('USD');
  });

  it("refuses a quantity in another unit than the row's", async () => {
    expect((await readItems(encodeLines('Name,Unit,Qty', 'Water,قطعة,2 cartons'))).errors).toMatchObject([
      { code: 'cellUnitDiffers' },
    ]);
  });
});

describe('dates', () => {
  it.each([
    '31/03/2028',
    '3/31/28',
    '2028/3/31 00:00:00',
    '٢٠٢٨/٠٣/٣١م',
    '31-Mar-28',
    'March 31st, 2028',
    '31 آذار 2028',
    '03/2028',
    '3/28',
    'MAR 28',
    'Mar-28',
    '20280331',
    '46843',
  ])('reads %s', async (text) => {
    expect((await readColumn('Expiry', [text])).rows).toMatchObject([{ expiryDate: '2028-03-31' }]);
  });

  it("takes the order from the column's other dates", async () => {
    expect((await readColumn('Expiry', ['01/02/2028', '12/31/2028'])).rows[0].expiryDate).toBe('2028-01-02');
  });

  it.each([
    { text: '01/02/2028', code: 'cellDateAmbiguous' },
    { text: '30/02/2028', code: 'cellNotDate' },
    { text: '1450/03/10', code: 'cellNotDate' },
    { text: '28-Mar', code: 'cellNotDate' },
    { text: '2028', code: 'cellNotDate' },
  ])('refuses $text', async ({ text, code }) => {
    expect((await readColumn('Expiry', [text])).errors).toMatchObject([{ code }]);
  });
});

describe('typed cells', () => {
  function readCell(header, cell, options?) {
    return readItems(
      buildWorkbook(
        {
          Items: [
            ['Name', header],
            ['Tea', cell],
          ],
        },
        options,
      ),
    );
  }

  it('keeps the leading zeros that a number format shows', async () => {
    expect((await readCell('Barcode', { t: 'n', v: 12345000065, z: '000000000000' })).rows[0].unit.barcodes).toEqual([
      '012345000065',
    ]);
  });

  it("reads a formula's stored value without floating-point noise", async () => {
    expect((await readCell('Quantity', { t: 'n', v: 0.1 + 0.2, f: '0.1+0.2' })).rows[0].quantity).toBe('0.3');
  });

  it("reads a date shown as a month as the month's last day", async () => {
    expect((await readCell('Expiry', { t: 'n', v: 46813, z: 'mmm-yy' })).rows[0].expiryDate).toBe('2028-03-31');
  });

  it('reads the 1904 date system', async () => {
    expect((await readCell('Expiry', { t: 'n', v: 45381, z: 'm/d/yy' }, { date1904: true })).rows[0].expiryDate).toBe(
      '2028-03-31',
    );
  });

  it.each([
    { content: 'a formula without a value', header: 'Price', cell: { t: 'n', f: 'C2*2' }, code: 'cellHasNoValue' },
    { content: 'an error', header: 'Price', cell: { t: 'e', v: 0x2a }, code: 'cellHasNoValue' },
    {
      content: 'a price that became a date',
      header: 'Price',
      cell: { t: 'n', v: 46143, z: 'd-mmm' },
      code: 'cellNotNumber',
    },
    { content: 'a barcode of over 15 digits', header: 'Barcode', cell: 62810000001131200, code: 'cellCodeDamaged' },
  ])('refuses $content', async ({ header, cell, code }) => {
    expect((await readCell(header, cell)).errors).toMatchObject([{ row: 2, code }]);
  });

  it('applies a merged name to each of its rows', async () => {
    const records = [
      ['Name', 'Lot'],
      ['Tea', 'A'],
      [null, 'B'],
    ];

    const { groups } = await readItems(buildWorkbook({ Items: records }, { merges: [utils.decode_range('A2:A3')] }));

    expect(groups).toMatchObject([{ rows: [{ lotNumber: 'A' }, { lotNumber: 'B' }] }]);
  });
});

describe('rows', () => {
  it.each([
    { line: 'Rice,6.28E+12,5', code: 'cellCodeDamaged' },
    { line: '???? ?????,,5', code: 'cellTextDamaged' },
    { line: ',222,5', code: 'cellRequired' },
    { line: 'Rice,222,1,250', code: 'rowHasExtraCells' },
    { line: 'Rice,111,5', code: 'rowKeyRepeated' },
    { line: 'Tea,111,6', code: 'rowConflicts' },
  ])('reports $code with the row number that a spreadsheet program shows', async ({ line, code }) => {
    const { errors } = await readItems(encodeLines('Name,Barcode,Price', '"Tea\n",111,5', '', line));

    expect(errors).toMatchObject([{ row: 4, code }]);
  });

  it('treats rows with the same name and different barcodes as two items', async () => {
    expect((await readItems(encodeLines('Name,Barcode', 'Chips,111', 'Chips,222'))).groups).toHaveLength(2);
  });

  it('keeps a product named Total', async () => {
    expect((await readItems(encodeLines('Name,Barcode', 'Total,111'))).rows).toHaveLength(1);
  });
});

describe('fuzzing', () => {
  async function expectNoUnexpectedError(bytes) {
    for (const readTable of [readItemTable, readPartyTable]) {
      await readSheets(bytes)
        .then((sheets) => readTable(sheets))
        .catch((error) => expect(error).toBeInstanceOf(BusinessRuleError));
    }
  }
  const workbook = buildWorkbook({
    Items: [
      ['Name', 'Price', 'Expiry'],
      ['Tea', 1.5, { t: 'n', v: 46843, z: 'm/d/yy' }],
    ],
  });

  it('throws only BusinessRuleError for random cells', async () => {
    const cell = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 6 }),
      fc.string({ unit: fc.constantFrom(...'0123456789٣.,٫-/ e$()"', 'kg', 'mar') }),
    );
    const header = 'Name;Barcode;Price;Qty;Expiry;Currency;Balance;Type;Date';
    const lines = fc.array(fc.array(cell, { maxLength: 10 }).map((cells) => cells.join(';')));

    await fc.assert(
      fc.asyncProperty(lines, (rows) => expectNoUnexpectedError(encodeLines(header, ...rows))),
      { seed: 1, numRuns: 300 },
    );
  });

  it('throws only BusinessRuleError for a workbook with changed bytes', async () => {
    const changes = fc
      .array(fc.tuple(fc.nat(workbook.length - 1), fc.nat(255)), { minLength: 1 })
      .map((entries) => new Map(entries));

    await fc.assert(
      fc.asyncProperty(changes, (byteByIndex) =>
        expectNoUnexpectedError(workbook.map((byte, index) => byteByIndex.get(index) ?? byte)),
      ),
      { seed: 1, numRuns: 100 },
    );
  });

  it('throws only BusinessRuleError for a sheet with changed values', async () => {
    const entries = unzipSync(workbook);
    const tokens = new TextDecoder().decode(entries['xl/worksheets/sheet1.xml']).split(/(?=[<"])|(?<=[>"])/);
    const replacement = fc.constantFrom('', '-1', '1e400', 'NaN', 'XFD1048576', 'A0', 'd', 'b', 'e', ...tokens);

    await fc.assert(
      fc.asyncProperty(fc.nat(tokens.length - 1), replacement, (index, token) =>
        expectNoUnexpectedError(
          zipSync({ ...entries, 'xl/worksheets/sheet1.xml': strToU8(tokens.with(index, token).join('')) }),
        ),
      ),
      { seed: 1, numRuns: 100 },
    );
  });
});
