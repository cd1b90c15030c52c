import { decodeText } from '@retail/common/encoding';
import { unzipSync, zipSync } from 'fflate';
import { BusinessRuleError } from '../../domain';
import { visitInSlices, type JobControl } from '../../platform';
import { readCsv } from './readCsv';
import { readWholeWorkbook } from './readWholeWorkbook';
import { readXls } from './readXls';
import { checkCellCount, checkSpreadsheetSize, isBlankRow, MEGABYTE, type Sheet } from './sheet';
import { findArchiveEntry, getContentByteCount, listArchiveEntries, type ArchiveEntry } from './xlsx/archive';
import { checkCellTagCount } from './xlsx/checkCellTagCount';
import { InvalidPartError, PartReader } from './xlsx/PartReader';
import { readXlsx } from './xlsx/readXlsx';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const SNIFFED_LENGTH = 4096;
const MAX_STREAMED_MEGABYTES = 200;
/** `readWholeWorkbook` needs several times an archive's uncompressed size in memory. */
const MAX_WHOLE_MEGABYTES = 100;
/** The start of a cell in HTML and in Excel 2003's XML. */
const CELL_TAG = /<(t[dh]|(\w+:)?cell)\b/gi;

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function checkContentSize(archive: Uint8Array, limitMegabytes: number): void {
  if (getContentByteCount(archive) > limitMegabytes * MEGABYTE)
    throw new BusinessRuleError('spreadsheetContentTooLarge', { limit: limitMegabytes });
}

/** XLSX and XLSB are both Office packages, and XLSB stores its workbook part in binary. ODS has neither part. */
function isXlsxArchive(entries: readonly ArchiveEntry[]): boolean {
  return !!findArchiveEntry(entries, '_rels/.rels') && !findArchiveEntry(entries, 'xl/workbook.bin');
}

function readWholeArchive(bytes: Uint8Array): Promise<Sheet[]> {
  checkContentSize(bytes, MAX_WHOLE_MEGABYTES);
  // fflate inflates each entry to its declared size at most. SheetJS's inflater has no limit, so it gets a stored copy.
  const uncompressedArchive = zipSync(unzipSync(bytes), { level: 0 });
  return readWholeWorkbook(uncompressedArchive, { sheetStubs: true });
}

async function readArchive(bytes: Uint8Array, control: JobControl): Promise<Sheet[]> {
  checkContentSize(bytes, MAX_STREAMED_MEGABYTES);
  const entries = listArchiveEntries(bytes);
  if (!isXlsxArchive(entries)) return readWholeArchive(bytes);
  await checkCellTagCount(entries, control);
  try {
    return await readXlsx(new PartReader(entries, control));
  } catch (error) {
    if (!(error instanceof InvalidPartError)) throw error;
    // Some programs write XLSX with malformed XML, such as an unescaped `&`, which SheetJS tolerates.
    return readWholeArchive(bytes);
  }
}

async function readMarkup(text: string): Promise<Sheet[]> {
  await visitInSlices(text.matchAll(CELL_TAG), (_match, index) => checkCellCount(index + 1));
  return readWholeWorkbook(text);
}

async function parseContent(bytes: Uint8Array, control: JobControl): Promise<Sheet[]> {
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readArchive(bytes, control);
  if (hasSignature(bytes, XLS_SIGNATURE)) return readXls(bytes);
  const text = decodeText(bytes);
  const start = text.slice(0, SNIFFED_LENGTH).trimStart();
  if (start.startsWith('%PDF') || start.includes('\u0001')) throw new BusinessRuleError('spreadsheetUnreadable');
  return start.startsWith('<') ? readMarkup(text.trimStart()) : [await readCsv(text, control)];
}

/** Returns the sheets that have content. The format is identified from `bytes`, since messaging apps rename files. */
export async function readSheets(bytes: Uint8Array, control: JobControl = {}): Promise<Sheet[]> {
  checkSpreadsheetSize(bytes.length);
  const sheets = await parseContent(bytes, control).catch((error: unknown) => {
    if (error instanceof BusinessRuleError || control.signal?.aborted) throw error;
    // The libraries report a damaged or encrypted file with untyped errors.
    throw new BusinessRuleError('spreadsheetUnreadable', { cause: String(error) });
  });
  return sheets.filter(({ rows }) => !rows.every(isBlankRow));
}
