import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { BusinessRuleError } from '../../domain';
import { countKnownHeaders } from './headers';
import {
  checkCellCount,
  checkRowCount,
  createTextCell,
  HEADER_SEARCH_ROW_COUNT,
  isBlankRow,
  MAX_COLUMN_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|', '؛', '،'];
/** Excel reads the delimiter from this line, and does not show it as a row. */
const DELIMITER_LINE = /^"?sep=([,;\t|])"?\n/i;
/** Exports put an apostrophe before text that would start a formula, or wrap a code in `="…"`. */
const TEXT_ESCAPE = /^'(?=[=+\-@])|^="([^"]*)"$/;

/** Title rows and decimal commas mislead papaparse's own detection, which an empty result selects. */
function findHeaderDelimiter(text: string): string {
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    lines.map((line) => ({ delimiter, headerCount: countKnownHeaders(line.split(delimiter, MAX_COLUMN_COUNT)) })),
  );
  const best = maxBy(candidates, ({ headerCount }) => headerCount);
  return best && best.headerCount > 1 ? best.delimiter : '';
}

export function readCsv(fileText: string): Sheet {
  const normalizedText = fileText.replace(/\r\n?/g, '\n');
  const text = normalizedText.replace(DELIMITER_LINE, '').replace(/(?<!\n)\n+$/, '');
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let cellCount = 0;
  Papa.parse<string[]>(text, {
    delimiter: DELIMITER_LINE.exec(normalizedText)?.[1] ?? findHeaderDelimiter(text),
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1;
      // An unmatched quote joins the following rows to its cell, so no later row can be trusted.
      if (errors.some(({ type }) => type === 'Quotes'))
        throw new BusinessRuleError('spreadsheetQuoteUnmatched', { row: rowNumber });
      const row = data.slice(0, MAX_COLUMN_COUNT).map((value) => createTextCell(value.replace(TEXT_ESCAPE, '$1')));
      if (isBlankRow(row)) return;
      checkRowCount(rowNumber - HEADER_SEARCH_ROW_COUNT);
      cellCount += row.filter(Boolean).length;
      checkCellCount(cellCount);
      rows[rowNumber - 1] = row;
    },
  });
  return { name: '', rows: Array.from(rows, (row) => row ?? []), isDelimitedText: true };
}
