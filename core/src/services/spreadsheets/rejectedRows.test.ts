import { beforeEach, expect, it } from 'vitest';
import { collectBytes, createActivatedSession, encodeLines } from '../../../test/spreadsheetFixtures';
import { listCellTexts, readSheets, writeRejectedRows } from '../../formats/spreadsheets';
import { fillVerticalMerge } from '../../formats/spreadsheets/sheet';
import { previewImport } from './previewImport';

let session;
beforeEach(async () => {
  session = await createActivatedSession();
});

function readLines(...lines: string[]) {
  return readSheets(encodeLines(...lines));
}

/** Previews an import of items, and reads the file of its rejected rows. */
async function exportRejectedRows(sheets) {
  const preview = await previewImport(session, { kind: 'items', sheets, language: 'en' });
  const rejected = { ...preview, sheets, describeError: ({ code }) => code };
  return readSheets(await collectBytes((sink) => writeRejectedRows(rejected, 'en', sink)));
}

function listLines([sheet]) {
  return sheet.rows.map((cells) => listCellTexts(cells).join());
}

it('writes only the rejected rows, as typed and with their errors', async () => {
  const sheets = await readLines('Name,Barcode,Price', 'Tea,0111,500', '=Rice,0222,-5');

  expect(listLines(await exportRejectedRows(sheets))).toEqual([
    'Name,Barcode,Price,What to correct',
    '=Rice,0222,-5,cellNegative',
  ]);
});

it('includes every row of a rejected record', async () => {
  const sheets = await readLines('Name,Lot,Price,Quantity', 'Tea,A,500,1', 'Tea,B,500,2', 'Tea,C,500,-3');

  const [{ rows }] = await exportRejectedRows(sheets);

  expect(rows.map((cells) => cells[1].text)).toEqual(['Lot', 'A', 'B', 'C']);
});

it('replaces the errors when its own file is rejected again', async () => {
  const sheets = await readLines('Name,Price,What to correct', 'Rice,-5,cellRequired');

  expect(listLines(await exportRejectedRows(sheets))).toEqual(['Name,Price,What to correct', 'Rice,-5,cellNegative']);
});

it.each([
  { type: 'number', text: '1.125' },
  { type: 'number', text: '00123' },
  { type: 'date', text: '2028-03-04' },
])('keeps a $type cell', async (cell) => {
  const sheets = await readLines('Name,Price,Other', 'Rice,-5,x');
  sheets[0].rows[1][2] = cell;

  expect((await exportRejectedRows(sheets))[0].rows[1][2]).toEqual(cell);
});

it('writes a merged quantity once', async () => {
  const sheets = await readLines('Name,Quantity,Price', 'Rice,7,-5', 'Rice,,-5');
  fillVerticalMerge(sheets[0].rows, 1, 1, 2);

  expect(listLines(await exportRejectedRows(sheets)).slice(1)).toEqual([
    'Rice,7,-5,cellNegative',
    'Rice,,-5,cellNegative',
  ]);
});
