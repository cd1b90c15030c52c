import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readCsv } from './readCsv';
import { listCellTexts } from './table';

it('reads the same rows wherever a chunk ends', async () => {
  const property = fc.asyncProperty(
    fc.integer({ min: 32_720, max: 32_770 }),
    fc.constantFrom('\n', '\r\n', '\r'),
    async (length, lineBreak) => {
      const lines = ['Name,Note', `${'x'.repeat(length)},1`, 'Tea,"two', '""lines"""', '', 'Rice,2', ''];

      const { rows } = await readCsv(lines.join(lineBreak), {});

      expect(rows.slice(2).map((cells) => listCellTexts(cells))).toEqual([['Tea', 'two\n"lines"'], [], ['Rice', '2']]);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 300 });
});

it('names the row of an unmatched quote that is many chunks from the end', async () => {
  const text = `Name,Price\n"Tea,1\n${'Rice,2\n'.repeat(50_000)}`;

  await expect(readCsv(text, {})).rejects.toMatchObject({ code: 'spreadsheetQuoteUnmatched', parameters: { row: 2 } });
});
