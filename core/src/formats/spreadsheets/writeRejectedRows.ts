import type { Language } from '@retail/common/api';
import { groupBy, range, union } from 'es-toolkit';
import { dateSchema } from '../../domain';
import { getTranslator } from '../i18n';
import { buildDateCell, WorkbookWriter, type ByteSink, type SheetCell } from '../reports';
import { NUMBER_FIELDS } from './ColumnReader';
import type { Cell, Sheet } from './sheet';
import type { RowError, TableLayout } from './table';

export interface RejectedRows {
  sheets: readonly Sheet[];
  layout: TableLayout;
  errors: readonly RowError[];
  /** The row numbers of each record that has several rows. */
  rowGroups: readonly number[][];
  describeError: (error: RowError) => string;
}

/** A record is imported whole, so an error in one of its rows rejects them all. */
function listRowNumbers({ errors, rowGroups }: RejectedRows): number[] {
  const invalidRows = new Set(errors.map(({ row }) => row));
  const sameRecordRows = rowGroups.filter((rows) => rows.some((row) => invalidRows.has(row))).flat();
  return union([...invalidRows], sameRecordRows).sort((first, second) => first - second);
}

/** Returns a format that keeps the leading zeros of the integer `text`, and prevents exponent notation. */
function getNumberFormat(text: string): string | undefined {
  if (text.includes('.')) return undefined;
  return text.startsWith('0') ? '0'.repeat(text.length) : '0';
}

function copyCell({ type, text }: Cell): SheetCell {
  if (type === 'number') return { value: Number(text), numberFormat: getNumberFormat(text) };
  if (type === 'date' && dateSchema.safeParse(text).success) return buildDateCell(text);
  return { value: text, numberFormat: '@' };
}

/** Writes a workbook of the rejected rows under their own headers, with the errors in a column that imports ignore. */
export async function writeRejectedRows(rejected: RejectedRows, language: Language, sink: ByteSink): Promise<void> {
  const { sheets, layout, errors, describeError } = rejected;
  const t = getTranslator(language, 'spreadsheetText');
  const errorColumn = t('errorColumn');
  const sourceRows = sheets.find(({ name }) => name === layout.sheetName)?.rows ?? [];
  const rows = listRowNumbers(rejected).map((row) => ({ row, cells: sourceRows[row - 1] ?? [] }));
  const errorsByRow = groupBy(errors, ({ row }) => row);
  const numberIndexes = NUMBER_FIELDS.map((field) => layout.mapping[field]);

  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), layout.columns.length);
  const headers = range(columnCount).map((index) => layout.columns[index]?.header ?? '');
  if (!headers.includes(errorColumn)) headers.push(errorColumn);

  const workbook = new WorkbookWriter(sink, language, {
    name: t(`kinds.${layout.kind}`),
    columns: headers.map((header) => ({ width: header === errorColumn ? 80 : 20 })),
    headerRows: layout.headerRow > 0 ? [headers] : [],
  });
  await workbook.writeRows(rows, ({ row, cells }) =>
    headers.map((header, index) => {
      if (header === errorColumn) return { value: errorsByRow[row]?.map(describeError).join(' ') ?? '' };
      const cell = cells[index];
      // The lower cells of a merged number are left empty, or importing this file would count it for each row.
      return !cell || (cell.isMergeCopy && numberIndexes.includes(index)) ? null : copyCell(cell);
    }),
  );
  await workbook.finishFile();
}
