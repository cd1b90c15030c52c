import type { Language } from '@retail/common/api';
import Big from 'big.js';
import type { IsoDate } from '../../domain';
import { getTranslator } from '../i18n';
import {
  buildDateCell,
  createCsvWriter,
  WorkbookWriter,
  type ByteSink,
  type RowWriter,
  type SheetCell,
} from '../reports';
import type { Field, TableKind } from './fields';
import { SIGNIFICANT_DIGIT_COUNT } from './numberCells';

export const TABLE_FORMATS = ['xlsx', 'csv'] as const;
export type TableFormat = (typeof TABLE_FORMATS)[number];

export type ExportValue = string | { decimal: string | null } | { date: IsoDate | null } | null;
export type ExportRow = Partial<Record<Field, ExportValue>>;

export interface ExportLayout {
  kind: TableKind;
  fields: readonly Field[];
  /** The currency of each column whose amounts are not in the row's currency. Its header names it. */
  currencyByField?: Partial<Record<Field, string>>;
}

export interface TableDestination {
  format: TableFormat;
  language: Language;
  sink: ByteSink;
}

/**
 * Excel would drop the leading zeros of what is typed in these columns, or round it, unless they are formatted as text.
 */
const CODE_FIELDS: readonly Field[] = ['barcode', 'packBarcode', 'lotNumber', 'phone', 'taxNumber'];

const TEMPLATE_FIELDS: Record<TableKind, Field[]> = {
  items: [
    'name',
    'barcode',
    'group',
    'unit',
    'retailPrice',
    'wholesalePrice',
    'cost',
    'quantity',
    'lotNumber',
    'expiryDate',
    'minimumStock',
    'packUnit',
    'packFactor',
    'packBarcode',
    'packRetailPrice',
  ],
  parties: ['name', 'type', 'phone', 'debit', 'credit', 'currency', 'balanceDate', 'creditLimit', 'address', 'note'],
};

/** Writes `1.125` as `1.1250`, so that an import cannot take the point for a thousands separator. */
function toUnambiguousDecimal(decimal: string): string {
  return decimal.replace(/\.\d{3}$/, '$&0');
}

function toCsvText(value: ExportValue = null): string | null {
  if (value === null || typeof value === 'string') return value;
  if ('date' in value) return value.date;
  return value.decimal && toUnambiguousDecimal(value.decimal);
}

function getNumberFormat(field: Field): string | undefined {
  return CODE_FIELDS.includes(field) ? '@' : undefined;
}

function toSheetCell(field: Field, value: ExportValue = null): SheetCell {
  if (!value) return null;
  if (typeof value === 'string') return { value, numberFormat: getNumberFormat(field) };
  if ('date' in value) return value.date === null ? null : buildDateCell(value.date);
  if (value.decimal === null) return null;
  const isExact = new Big(value.decimal).c.length <= SIGNIFICANT_DIGIT_COUNT;
  return { value: isExact ? Number(value.decimal) : toUnambiguousDecimal(value.decimal) };
}

function listHeaders({ fields, currencyByField }: ExportLayout, language: Language): string[] {
  const t = getTranslator(language, 'spreadsheetText');
  return fields.map((field) => {
    const label = t(`fields.${field}`);
    return currencyByField?.[field] ? `${label} (${currencyByField[field]})` : label;
  });
}

function startWorkbook(layout: ExportLayout, language: Language, sink: ByteSink): WorkbookWriter {
  const t = getTranslator(language, 'spreadsheetText');
  return new WorkbookWriter(sink, language, {
    name: t(`kinds.${layout.kind}`),
    columns: layout.fields.map((field) => ({
      width: field === 'name' ? 36 : 18,
      numberFormat: getNumberFormat(field),
    })),
    headerRows: [listHeaders(layout, language)],
  });
}

export function createTableWriter(
  layout: ExportLayout,
  { format, language, sink }: TableDestination,
): RowWriter<ExportRow> {
  const { fields } = layout;
  if (format === 'csv')
    return createCsvWriter(sink, listHeaders(layout, language), (row) => fields.map((field) => toCsvText(row[field])));
  const workbook = startWorkbook(layout, language, sink);
  return {
    writeRows: (rows) => workbook.writeRows(rows, (row) => fields.map((field) => toSheetCell(field, row[field]))),
    finishFile: () => workbook.finishFile(),
  };
}

/** The instructions have their own sheet, so that no example is imported by mistake. */
export async function writeTemplate(kind: TableKind, language: Language, sink: ByteSink): Promise<void> {
  const t = getTranslator(language, 'spreadsheetText');
  const instructions = t('instructions', { returnObjects: true });
  const workbook = startWorkbook({ kind, fields: TEMPLATE_FIELDS[kind] }, language, sink);
  workbook.startNextSheet({ name: instructions.title, columns: [{ width: 120 }], headerRows: [] });
  await workbook.writeRows(instructions[kind], (line) => [{ value: line }]);
  await workbook.finishFile();
}
