import { compact } from 'es-toolkit';
import Papa from 'papaparse';
import { BusinessRuleError } from '../../domain';
import { reportProgress, visitInSlices, type JobControl } from '../../platform';
import { countKnownHeaders } from './headers';
import {
  checkCellCount,
  checkRowCount,
  createTextCell,
  HEADER_SEARCH_ROW_COUNT,
  isBlankRow,
  MAX_COLUMN_COUNT,
  setRow,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|', '؛', '،'];
/** Excel reads the delimiter from this line, and does not show it as a row. */
const DELIMITER_LINE = /^"?sep=([,;\t|])"?(\r\n?|\n)/i;
/** Exports put an apostrophe before text that would start a formula, or wrap a code in `="…"`. */
const TEXT_ESCAPE = /^'(?=[=+\-@])|^="([^"]*)"$/;
const CHUNK_LENGTH = 32 * 1024;

type CsvRecord = Papa.ParseStepResult<string[]>;

function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/**
 * Returns the delimiter that splits some line into the most known headers. papaparse's own detection fails on title
 * rows and decimal commas, so it is used only if no line has two known headers.
 */
async function findDelimiter(text: string): Promise<string> {
  const sample = normalizeLineBreaks(text.slice(0, CHUNK_LENGTH)).replace(/(?<!\n)\n+$/, '');
  const lines = sample.split('\n', HEADER_SEARCH_ROW_COUNT);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    lines.map((line) => ({ delimiter, headers: line.split(delimiter, MAX_COLUMN_COUNT) })),
  );
  let best = { delimiter: Papa.parse(sample, { newline: '\n', preview: 1 }).meta.delimiter, headerCount: 1 };
  await visitInSlices(candidates, ({ delimiter, headers }) => {
    const headerCount = countKnownHeaders(headers);
    if (headerCount > best.headerCount) best = { delimiter, headerCount };
  });
  return best.delimiter;
}

/** Parses one chunk at a time. The last record of a chunk may be incomplete, so the next chunk starts with it. */
function* parseRecords(text: string, delimiter: string, control: JobControl): Generator<CsvRecord> {
  let pendingText = '';
  let start = 0;
  while (start < text.length) {
    // The chunk is at least as long as `pendingText`, so a very long record is not parsed again in quadratic time.
    let end = start + Math.max(CHUNK_LENGTH, pendingText.length);
    if (text[end] === '\n') end += 1;
    pendingText += normalizeLineBreaks(text.slice(start, end));
    const records: CsvRecord[] = [];
    Papa.parse<string[]>(pendingText, { delimiter, newline: '\n', step: (record) => records.push(record) });
    if (end < text.length) records.pop();
    yield* records;
    pendingText = pendingText.slice(records.at(-1)?.meta.cursor);
    reportProgress(control, start / text.length);
    start = end;
  }
}

export async function readCsv(fileText: string, control: JobControl): Promise<Sheet> {
  const text = fileText.replace(DELIMITER_LINE, '');
  const delimiter = DELIMITER_LINE.exec(fileText)?.[1] ?? (await findDelimiter(text));
  const rows: SheetRow[] = [];
  let cellCount = 0;
  await visitInSlices(parseRecords(text, delimiter, control), ({ data, errors }, rowIndex) => {
    // An unmatched quote merges the following rows into its cell, so the whole file is refused.
    if (errors.some(({ type }) => type === 'Quotes'))
      throw new BusinessRuleError('spreadsheetQuoteUnmatched', { row: rowIndex + 1 });
    const row = data.slice(0, MAX_COLUMN_COUNT).map((value) => createTextCell(value.replace(TEXT_ESCAPE, '$1')));
    if (isBlankRow(row)) return;
    checkRowCount(rowIndex + 1 - HEADER_SEARCH_ROW_COUNT);
    cellCount += compact(row).length;
    checkCellCount(cellCount);
    setRow(rows, rowIndex, row);
  });
  return { name: '', rows, isDelimitedText: true };
}
