import { toDateSerial } from '../../reports';
import { createNumberCell } from '../numberCells';
import {
  checkCellCount,
  createTextCell,
  fillVerticalMerge,
  MAX_COLUMN_COUNT,
  MAX_READ_ROW_COUNT,
  setRow,
  type Cell,
  type Sheet,
  type SheetRow,
} from '../sheet';
import { InvalidPartError, type Attributes, type PartReader } from './PartReader';
import { readWorkbookIndex, type WorkbookIndex } from './readWorkbookIndex';

interface Workbook extends WorkbookIndex {
  sharedStrings: (Cell | null)[];
  /** The filled cells of all sheets read so far. */
  cellCount: number;
}

interface CellContent {
  value: string;
  formula: string | null;
}

/** Decodes the `_xHHHH_` escapes with which a workbook stores the characters that XML forbids. */
function createUnescapedCell(text: string): Cell | null {
  const unescapedText = text.replace(/_x([\da-f]{4})_/gi, (_match, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
  return createTextCell(unescapedText.replaceAll('\r\n', '\n'));
}

async function readSharedStrings(reader: PartReader, path: string): Promise<Workbook['sharedStrings']> {
  const cells: Workbook['sharedStrings'] = [];
  const runs: string[] = [];
  await reader.parsePart(path, {
    onEnd: {
      t: (text) => runs.push(text),
      // A pronunciation guide is not part of the text.
      rPh: () => runs.pop(),
      si() {
        cells.push(createUnescapedCell(runs.splice(0).join('')));
        checkCellCount(cells.length);
      },
    },
  });
  return cells;
}

function convertCell(workbook: Workbook, attributes: Attributes, { value, formula }: CellContent): Cell | null {
  const { t: type, s: styleIndex } = attributes;
  if (type === 'str' || type === 'inlineStr') return createUnescapedCell(value);
  if (type === 'e') return { type: 'error', text: value || '#N/A' };
  if (value === '') return formula === null ? null : { type: 'error', text: `=${formula}` };
  if (type === 'b') return createTextCell(String(/^(1|true)$/i.test(value)));
  if (type === 's') {
    const cell = workbook.sharedStrings[Number(value)];
    if (cell === undefined) throw new InvalidPartError(`Shared string is missing: index=${value}`);
    return cell;
  }
  const format = workbook.numberFormats[Number(styleIndex)] ?? '';
  if (type !== 'd') return createNumberCell(parseFloat(value), format, workbook.uses1904Dates);
  const date = /^\d{4}-\d\d-\d\d/.exec(value)?.[0];
  return date ? createNumberCell(toDateSerial(date), format, false) : createTextCell(value);
}

/** 0 for `A1` and 26 for `AA1`. */
function parseColumnIndex(address: string): number {
  let columnNumber = 0;
  for (let index = 0; address.charAt(index) >= 'A'; index += 1)
    columnNumber = columnNumber * 26 + address.charCodeAt(index) - 64;
  return columnNumber - 1;
}

/** 0 for `A1`. */
function parseRowIndex(address: string): number {
  return Number(address.replace(/^\D+/, '')) - 1;
}

async function readRows(reader: PartReader, path: string, workbook: Workbook): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let cells: SheetRow = [];
  let content: CellContent = { value: '', formula: null };
  // A row or a cell without an address follows the previous one.
  let [rowIndex, columnIndex] = [-1, -1];
  await reader.parsePart(path, {
    onStart: {
      row({ r: rowNumber }) {
        rowIndex = rowNumber ? Number(rowNumber) - 1 : rowIndex + 1;
        columnIndex = -1;
        cells = rows[rowIndex]?.slice() ?? [];
      },
      mergeCell({ ref = '' }) {
        const [start = '', end = start] = ref.split(':');
        fillVerticalMerge(rows, parseColumnIndex(start), parseRowIndex(start), parseRowIndex(end));
      },
    },
    onEnd: {
      v: (text) => (content.value = text),
      t: (text) => (content.value += text),
      f: (text) => (content.formula = text),
      c(_text, attributes) {
        columnIndex = attributes.r ? parseColumnIndex(attributes.r) : columnIndex + 1;
        const cell = convertCell(workbook, attributes, content);
        content = { value: '', formula: null };
        if (!cell) return;
        workbook.cellCount += 1;
        if (columnIndex < MAX_COLUMN_COUNT) cells[columnIndex] = cell;
      },
      row() {
        checkCellCount(workbook.cellCount);
        if (cells.length > 0 && rowIndex < MAX_READ_ROW_COUNT)
          setRow(
            rows,
            rowIndex,
            Array.from(cells, (cell) => cell ?? null),
          );
      },
    },
  });
  return rows;
}

/** Reads the visible sheets, holding their cells and none of the XML. */
export async function readXlsx(reader: PartReader): Promise<Sheet[]> {
  const index = await readWorkbookIndex(reader);
  const sharedStrings = index.sharedStringsPath ? await readSharedStrings(reader, index.sharedStringsPath) : [];
  const workbook = { ...index, sharedStrings, cellCount: 0 };
  const sheets: Sheet[] = [];
  for (const { name, path } of index.visibleSheets)
    sheets.push({ name, rows: await readRows(reader, path, workbook), isDelimitedText: false });
  return sheets;
}
