import { utils, write } from '@e965/xlsx';
import { AbortError } from 'es-toolkit';
import { expect, it } from 'vitest';
import { createWorkbookFromParts, SHEET_PATH } from '../../../../test/workbookFixtures';
import { readSheets } from '../readSheets';
import { MEGABYTE } from '../sheet';
import { listCellTexts } from '../table';
import { listArchiveEntries } from './archive';
import { PartReader } from './PartReader';
import { readXlsx } from './readXlsx';

// Byte offsets in a record of the ZIP central directory.
const STORED_SIZE_OFFSET = 20;
const ORIGINAL_SIZE_OFFSET = 24;

const buildSheet = (rows: string) => [`<worksheet><sheetData>${rows}</sheetData></worksheet>`];
const buildTextRow = (text: string) => `<row><c t="str"><v>${text}</v></c></row>`;

function streamSheets(bytes: Uint8Array) {
  return readXlsx(new PartReader(listArchiveEntries(bytes), {}));
}

async function readTexts(piecesByPath, level?) {
  const [sheet] = await streamSheets(createWorkbookFromParts(piecesByPath, level));
  return sheet.rows.map((cells) => listCellTexts(cells));
}

it.each([
  {
    content: 'formatted runs',
    cell: '<c t="inlineStr"><is><r><t>Tea </t></r><r><t>Gold</t></r></is></c>',
    expected: 'Tea Gold',
  },
  { content: 'entities', cell: '<c t="str"><v>A &amp; &#1576;</v></c>', expected: 'A & ب' },
  { content: 'CDATA', cell: '<c t="inlineStr"><is><t><![CDATA[A & B]]></t></is></c>', expected: 'A & B' },
  { content: 'an escaped carriage return', cell: '<c t="str"><v>A_x000D_\nB</v></c>', expected: 'A\nB' },
  { content: 'a boolean', cell: '<c t="b"><v>1</v></c>', expected: 'true' },
  { content: 'an exponent', cell: '<c><v>6.281000000113E12</v></c>', expected: '6281000000113' },
])('reads a cell with $content', async ({ cell, expected }) => {
  expect(await readTexts({ [SHEET_PATH]: buildSheet(`<row>${cell}</row>`) })).toEqual([[expected]]);
});

it('leaves the pronunciation guide out of a shared string', async () => {
  const texts = await readTexts({
    'xl/sharedStrings.xml': ['<sst><si/><si><t>Tea</t><rPh><t>tee</t></rPh></si></sst>'],
    [SHEET_PATH]: buildSheet('<row><c t="s"><v>1</v></c></row>'),
  });

  expect(texts).toEqual([['Tea']]);
});

it("reads a date whose format ID is also that of a table's percentage format", async () => {
  const tableFormats = '<dxfs><dxf><numFmt numFmtId="14" formatCode="0.00%"/></dxf></dxfs>';
  const texts = await readTexts({
    'xl/styles.xml': [`<styleSheet><cellXfs><xf/><xf numFmtId="14"/></cellXfs>${tableFormats}</styleSheet>`],
    [SHEET_PATH]: buildSheet('<row><c s="1"><v>46843</v></c></row>'),
  });

  expect(texts).toEqual([['2028-03-31']]);
});

it('puts a row or a cell without an address after the previous one', async () => {
  const rows = '<row r="2"><c r="B2"><v>1</v></c><c><v>2</v></c></row><row><c/><c><v>3</v></c></row>';

  expect(await readTexts({ [SHEET_PATH]: buildSheet(rows) })).toEqual([[], ['', '1', '2'], ['', '3']]);
});

it('reads elements with a namespace prefix', async () => {
  const sheet =
    '<x:worksheet xmlns:x="main"><x:sheetData><x:row><x:c><x:v>7</x:v></x:c></x:row></x:sheetData></x:worksheet>';

  expect(await readTexts({ [SHEET_PATH]: [sheet] })).toEqual([['7']]);
});

it('keeps letters whose bytes fall in two chunks', async () => {
  const text = 'ش€'.repeat(10_000);

  expect(await readTexts({ [SHEET_PATH]: buildSheet(buildTextRow(text)) })).toEqual([[text]]);
});

it('reads past an entry whose data contains a ZIP signature', async () => {
  const parts = { 'xl/media/image1.png': ['PK\x03\x04'.repeat(20)], [SHEET_PATH]: buildSheet(buildTextRow('Tea')) };

  expect(await readTexts(parts, 0)).toEqual([['Tea']]);
});

it('omits a hidden sheet', async () => {
  const workbook = utils.book_new(utils.aoa_to_sheet([['a']]), 'Lists');
  utils.book_append_sheet(workbook, utils.aoa_to_sheet([['b']]), 'Items');
  utils.book_set_sheet_visibility(workbook, 'Lists', 1);

  expect(await streamSheets(write(workbook, { type: 'buffer' }))).toMatchObject([{ name: 'Items' }]);
});

it('reads a sheet whose text is not escaped', async () => {
  const [sheet] = await readSheets(createWorkbookFromParts({ [SHEET_PATH]: buildSheet(buildTextRow('M & M')) }));

  expect(sheet.rows).toEqual([[{ type: 'text', text: 'M & M' }]]);
});

it('refuses a sheet that is larger than the archive declares', async () => {
  const bytes = createWorkbookFromParts({ [SHEET_PATH]: buildSheet(buildTextRow('Tea')) });
  bytes.writeUInt32LE(10, bytes.indexOf('PK\x01\x02') + ORIGINAL_SIZE_OFFSET);

  await expect(readSheets(bytes)).rejects.toMatchObject({ code: 'spreadsheetUnreadable' });
});

it('applies the size limit to an entry whose local header is unreachable', async () => {
  const megabytes = Array(201).fill(Buffer.alloc(MEGABYTE));
  const bytes = createWorkbookFromParts({ 'xl/media/image1.png': ['unused'], [SHEET_PATH]: megabytes });
  const imageSizeOffset = bytes.indexOf('PK\x01\x02') + STORED_SIZE_OFFSET;
  bytes.writeUInt32LE(bytes.readUInt32LE(imageSizeOffset) + 1, imageSizeOffset);

  await expect(readSheets(bytes)).rejects.toMatchObject({ code: 'spreadsheetContentTooLarge' });
});

it('stops when it is cancelled', async () => {
  const bytes = createWorkbookFromParts({ [SHEET_PATH]: buildSheet(buildTextRow('Tea')) });

  await expect(readSheets(bytes, { signal: AbortSignal.abort() })).rejects.toBeInstanceOf(AbortError);
});
