import { CFB } from '@e965/xlsx';
import { expect, it } from 'vitest';
import { createWorkbookFromParts, SHEET_PATH } from '../../../test/workbookFixtures';
import { readSheets } from './readSheets';

it('refuses a CSV file of over 2,000,000 cells', async () => {
  const bytes = Buffer.from(`${'1,'.repeat(200)}\n`.repeat(10_001));

  await expect(readSheets(bytes)).rejects.toMatchObject({ code: 'spreadsheetTooManyCells' });
});

it('refuses a workbook of over 2,000,000 cells', async () => {
  const rows = `<row>${'<c><v>1</v></c>'.repeat(200)}</row>`.repeat(10_001);
  const bytes = createWorkbookFromParts({ [SHEET_PATH]: [`<worksheet><sheetData>${rows}</sheetData></worksheet>`] });

  await expect(readSheets(bytes)).rejects.toMatchObject({ code: 'spreadsheetTooManyCells' });
});

it('refuses an HTML table of over 2,000,000 cells', async () => {
  const bytes = Buffer.from(`<table>${`<tr>${'<td>1'.repeat(200)}`.repeat(10_001)}</table>`);

  await expect(readSheets(bytes)).rejects.toMatchObject({ code: 'spreadsheetTooManyCells' });
});

it('refuses an XLS file of over 500,000 cells before parsing it', async () => {
  const recordOf100Numbers = Buffer.alloc(610);
  recordOf100Numbers.writeUInt16LE(0xbd, 0);
  recordOf100Numbers.writeUInt16LE(606, 2);
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, 'Workbook', Buffer.concat(Array(5001).fill(recordOf100Numbers)));

  await expect(readSheets(CFB.write(container, { type: 'buffer' }))).rejects.toMatchObject({
    code: 'spreadsheetTooManyCells',
  });
});
