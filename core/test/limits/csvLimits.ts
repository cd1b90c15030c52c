import assert from 'node:assert/strict';
import { range } from 'es-toolkit';
import { runCleanups } from '../cleanup';
import { readAccountTotals } from '../fixtures';
import { createActivatedSession, importFile } from '../spreadsheetFixtures';
import { checkShopLimit } from './checkShopLimit';

function createCsv(rowCount: number, rowSizeBytes: number) {
  const rows = range(rowCount).map((index) => ` ${index},5,3,1\n`.padStart(rowSizeBytes, 'x'));
  return Buffer.from(`Name,Price,Cost,Quantity\n${rows.join('')}`);
}

async function checkCsvLimits() {
  const session = await createActivatedSession();
  const checkImport = (name, expected, bytes) =>
    checkShopLimit(session, name, expected, () => importFile(session, 'items', bytes));

  await checkImport('CSV of 20.03 MB', 'spreadsheetTooLarge', createCsv(100_000, 210));
  await checkImport('CSV of 100,001 rows', 'spreadsheetTooManyRows', createCsv(100_001, 30));
  await checkImport(
    'CSV of 9,900,000 cells',
    'spreadsheetTooManyCells',
    Buffer.from(`${'1,'.repeat(99)}\n`.repeat(100_000)),
  );

  await checkImport('CSV of 100,000 rows and 19.7 MB, imported', 'completed', createCsv(100_000, 207));
  assert.equal((await readAccountTotals(session)).inventory, 300_000);
}

void checkCsvLimits().finally(runCleanups);
