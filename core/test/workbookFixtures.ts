import { utils, write } from '@e965/xlsx';
import { unzipSync, Zip, ZipDeflate } from 'fflate';

export const SHEET_PATH = 'xl/worksheets/sheet1.xml';

/**
 * An empty workbook with these parts replaced. Each is compressed piece by piece, so a large one takes little memory.
 */
export function createWorkbookFromParts(piecesByPath: Record<string, Iterable<string | Uint8Array>>, level: 0 | 1 = 1) {
  const emptyWorkbook = write(utils.book_new(utils.aoa_to_sheet([['']])), {
    type: 'buffer',
    bookType: 'xlsx',
    bookSST: true,
  });
  const emptyParts = unzipSync(emptyWorkbook);
  const chunks = [];
  const archive = new Zip((_error, bytes) => chunks.push(Buffer.from(bytes)));
  for (const path of Object.keys({ ...piecesByPath, ...emptyParts })) {
    const entry = new ZipDeflate(path, { level });
    archive.add(entry);
    for (const piece of piecesByPath[path] ?? [emptyParts[path]]) entry.push(Buffer.from(piece));
    entry.push(new Uint8Array(), true);
  }
  archive.end();
  return Buffer.concat(chunks);
}
