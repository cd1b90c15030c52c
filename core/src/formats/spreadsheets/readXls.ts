import { readWholeWorkbook } from './readWholeWorkbook';
import { checkCellCount, type Sheet } from './sheet';

/** SheetJS needs about 400 bytes for each cell of this format. */
const MAX_XLS_CELL_COUNT = 500_000;
/** Each record starts with its type and its length, in two bytes each. */
const RECORD_HEADER_BYTES = 4;
/** Formula, LabelSst, Number, Label, BoolErr and RK of [MS-XLS]. */
const CELL_RECORD_TYPES = new Set([0x6, 0xfd, 0x203, 0x204, 0x205, 0x27e]);
/** MulRk has six bytes for the position of a run of numbers, and six for each number. */
const MUL_RK_RECORD_TYPE = 0xbd;

interface CompoundFileLibrary {
  read(bytes: Uint8Array, options: { type: 'array' }): { FileIndex: { name: string; content: ArrayLike<number> }[] };
}

function countCells(library: CompoundFileLibrary, bytes: Uint8Array): number {
  const streams = library.read(bytes, { type: 'array' }).FileIndex;
  const records = streams.find(({ name }) => /^(work)?book$/i.test(name))?.content ?? [];
  const readUint16 = (offset: number): number => (records[offset] ?? 0) + (records[offset + 1] ?? 0) * 256;
  let cellCount = 0;
  for (let offset = 0; offset < records.length; offset += RECORD_HEADER_BYTES + readUint16(offset + 2)) {
    const type = readUint16(offset);
    if (type === MUL_RK_RECORD_TYPE) cellCount += readUint16(offset + 2) / 6 - 1;
    else if (CELL_RECORD_TYPES.has(type)) cellCount += 1;
  }
  return cellCount;
}

/** Counts the cells first, since parsing too many would exhaust the memory. */
export async function readXls(bytes: Uint8Array): Promise<Sheet[]> {
  const library = await import('@e965/xlsx');
  checkCellCount(countCells(library.CFB as CompoundFileLibrary, bytes), MAX_XLS_CELL_COUNT);
  // Workbooks from before Excel 97 store text in a code page.
  library.set_cptable(await import('@e965/xlsx/dist/cpexcel'));
  return readWholeWorkbook(bytes);
}
