import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { readSheets } from './readSheets';

it('refuses a CSV file of over 2,000,000 cells', async () => {
  const bytes = Buffer.from(`${'1,'.repeat(200)}\n`.repeat(10_001));

  await expect(readSheets(bytes)).rejects.toMatchObject({ code: 'spreadsheetTooManyCells' });
});

it('refuses a workbook of over 2,000,000 cells before parsing it', async () => {
  const bytes = zipSync({ 'xl/worksheets/sheet1.xml': Buffer.from('<c></c>'.repeat(2_000_001)) }, { level: 0 });

  await expect(readSheets(bytes)).rejects.toMatchObject({ code: 'spreadsheetTooManyCells' });
});
