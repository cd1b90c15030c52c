import assert from 'node:assert/strict';
import { utils } from '@e965/xlsx';
import { chunk, range } from 'es-toolkit';
import { runCleanups } from '../cleanup';
import { createActivatedSession, previewFile } from '../spreadsheetFixtures';
import { createWorkbookFromParts, SHEET_PATH } from '../workbookFixtures';
import { checkShopLimit } from './checkShopLimit';

function formatRow(values: (string | number)[], rowIndex: number) {
  const cells = values.map((value, columnIndex) => {
    const address = utils.encode_cell({ r: rowIndex, c: columnIndex });
    return `<c r="${address}" t="${typeof value === 'string' ? 'str' : 'n'}"><v>${value}</v></c>`;
  });
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

function* generateSheet(rowCount: number, extraValues: (string | number)[]) {
  yield `<worksheet><sheetData>${formatRow(['Name', 'Price'], 0)}`;
  for (const rowIndexes of chunk(range(1, rowCount + 1), 500))
    yield rowIndexes.map((rowIndex) => formatRow([`Item ${rowIndex}`, 500, ...extraValues], rowIndex)).join('');
  yield '</sheetData></worksheet>';
}

function createWorkbook(rowCount: number, extraValues: (string | number)[] = []) {
  return createWorkbookFromParts({ [SHEET_PATH]: generateSheet(rowCount, extraValues) });
}

async function checkWorkbookLimits() {
  const session = await createActivatedSession();
  const checkPreview = (name, expected, bytes) =>
    checkShopLimit(session, name, expected, async () =>
      assert.equal((await previewFile(session, 'items', bytes)).plan.entries.length, 100_000),
    );

  await checkPreview(
    'XLSX of 201 MB uncompressed',
    'spreadsheetContentTooLarge',
    createWorkbook(100_000, ['x'.repeat(1975)]),
  );
  await checkPreview('XLSX of 100,001 rows', 'spreadsheetTooManyRows', createWorkbook(100_001));
  await checkPreview('XLSX of 2,000,002 cells', 'spreadsheetTooManyCells', createWorkbook(100_000, Array(18).fill(1)));

  await checkPreview('XLSX of 1,900,002 cells, previewed', 'completed', createWorkbook(100_000, Array(17).fill(1)));
  await checkPreview(
    'XLSX of 100,000 rows and 199 MB, previewed',
    'completed',
    createWorkbook(100_000, ['x'.repeat(1950)]),
  );
}

void checkWorkbookLimits().finally(runCleanups);
