import { read, utils } from '@e965/xlsx';
import { range } from 'es-toolkit';
import { expect, it, vi } from 'vitest';
import { collectBytes } from '../../../../test/spreadsheetFixtures';
import { WorkbookWriter } from './WorkbookWriter';

const LAYOUT = { name: 'Items', columns: [{ width: 20 }], headerRows: [] };
const MANY_NAMES = range(20_000).map((index) => `Item ${index % 7000}`);

/** Writes one column, and returns what SheetJS reads from it. */
async function roundTripTexts(texts: string[]) {
  const bytes = await collectBytes(async (sink) => {
    const writer = new WorkbookWriter(sink, 'en', LAYOUT);
    await writer.writeRows(texts, (value) => [{ value }]);
    await writer.finishFile();
  });
  return utils.sheet_to_json(read(bytes).Sheets.Items, { header: 1 }).flat();
}

it.each(['<b>Tom & "Jerry\'s"</b>', ' padded ', 'two\nlines', 'GS1\u001Dcode', 'a_x0041_b', 'شاي ☕😀'])(
  'keeps the text %j',
  async (text) => {
    expect(await roundTripTexts([text])).toEqual([text]);
  },
);

it('keeps text that repeats after the shared string cache is cleared', async () => {
  expect(await roundTripTexts(MANY_NAMES)).toEqual(MANY_NAMES);
});

it('sends bytes before the file is finished', async () => {
  const sink = vi.fn();

  await new WorkbookWriter(sink, 'en', LAYOUT).writeRows(MANY_NAMES, (value) => [{ value }]);

  expect(sink).toHaveBeenCalled();
});
