import { BusinessRuleError } from '../../domain';
import { decodeText } from '../text';
import { readCsv } from './readCsv';
import { inflateArchive, loadCodePages, readWorkbook } from './readWorkbook';
import { checkSpreadsheetSize, isBlankRow, type Sheet } from './sheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const SNIFFED_LENGTH = 4096;

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

async function parseContent(bytes: Uint8Array): Promise<Sheet[]> {
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readWorkbook(inflateArchive(bytes));
  if (hasSignature(bytes, XLS_SIGNATURE)) {
    await loadCodePages();
    return readWorkbook(bytes);
  }
  const text = decodeText(bytes);
  const start = text.slice(0, SNIFFED_LENGTH).trimStart();
  if (start.startsWith('%PDF') || start.includes('\u0001')) throw new BusinessRuleError('spreadsheetUnreadable');
  return start.startsWith('<') ? readWorkbook(text.trimStart()) : [readCsv(text)];
}

/** Returns the sheets that have content. The format comes from the bytes, since messaging apps rename files. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  checkSpreadsheetSize(bytes.length);
  const sheets = await parseContent(bytes).catch((error: unknown) => {
    // The libraries report a damaged or encrypted file with untyped errors.
    throw error instanceof BusinessRuleError
      ? error
      : new BusinessRuleError('spreadsheetUnreadable', { cause: String(error) });
  });
  return sheets.filter(({ rows }) => !rows.every(isBlankRow));
}
