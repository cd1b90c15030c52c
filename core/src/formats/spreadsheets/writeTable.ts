import type { Language } from '@retail/common/api';
import Big from 'big.js';
import type { IsoDate } from '../../domain';
import {
  buildDateCell,
  BYTE_ORDER_MARK,
  formatCsvRecords,
  writeWorkbook,
  type SheetCell,
  type WorkbookSheet,
} from '../reports';
import { SPREADSHEET_LABELS, type Field, type TableKind } from './labels';
import { SIGNIFICANT_DIGIT_COUNT } from './readWorkbook';

export const TABLE_FORMATS = ['xlsx', 'csv'] as const;
export type TableFormat = (typeof TABLE_FORMATS)[number];

export type ExportValue = string | { decimal: string | null } | { date: IsoDate | null } | null;
export type ExportRow = Partial<Record<Field, ExportValue>>;

export interface ExportTable {
  kind: TableKind;
  fields: readonly Field[];
  /** The currency of a column that does not follow the row's. */
  currencyByField?: Partial<Record<Field, string>>;
  rows: ExportRow[];
}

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

function toCsvText(value: ExportValue = null): string | null {
  if (value === null || typeof value === 'string') return value;
  if ('date' in value) return value.date;
  // A fourth decimal shows that the point in `1.125` does not separate thousands.
  return value.decimal?.replace(/\.\d{3}$/, '$&0') ?? null;
}

function toSheetCell(value: ExportValue = null): SheetCell {
  if (value === null || typeof value === 'string') return value || null;
  if ('date' in value) return value.date && buildDateCell(value.date);
  if (value.decimal === null) return null;
  return new Big(value.decimal).c.length > SIGNIFICANT_DIGIT_COUNT
    ? toCsvText(value)
    : { t: 'n', v: Number(value.decimal) };
}

function listRecords<Cell>(
  { fields, currencyByField, rows }: ExportTable,
  language: Language,
  toCell: (value?: ExportValue) => Cell,
): (Cell | string)[][] {
  const headers = fields.map((field) => {
    const label = SPREADSHEET_LABELS[language].fields[field];
    return currencyByField?.[field] ? `${label} (${currencyByField[field]})` : label;
  });
  return [headers, ...rows.map((row) => fields.map((field) => toCell(row[field])))];
}

function buildSheet(table: ExportTable, language: Language): WorkbookSheet {
  return {
    name: SPREADSHEET_LABELS[language].kinds[table.kind],
    records: listRecords(table, language, toSheetCell),
    columnWidths: table.fields.map((field) => (field === 'name' ? 36 : 18)),
  };
}

export async function writeTable(table: ExportTable, format: TableFormat, language: Language): Promise<Uint8Array> {
  if (format === 'xlsx') return writeWorkbook([buildSheet(table, language)], language);
  return new TextEncoder().encode(BYTE_ORDER_MARK + formatCsvRecords(listRecords(table, language, toCsvText)));
}

/** The instructions have their own sheet, so that no example is imported by mistake. */
export function writeTemplate(kind: TableKind, language: Language): Promise<Uint8Array> {
  const { instructions } = SPREADSHEET_LABELS[language];
  const instructionSheet = {
    name: instructions.title,
    records: instructions[kind].map((line) => [line]),
    columnWidths: [120],
  };
  return writeWorkbook(
    [buildSheet({ kind, fields: TEMPLATE_FIELDS[kind], rows: [] }, language), instructionSheet],
    language,
  );
}
