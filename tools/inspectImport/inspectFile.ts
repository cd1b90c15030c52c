import { decodeText } from '@retail/common/encoding';
import { removeDirectionMarks } from '@retail/common/text';
import {
  BusinessRuleError,
  DEFAULT_CURRENCY_DECIMALS,
  type ErrorCode,
  type ErrorParameters,
  type PartyType,
} from '@retail/core/domain';
import { getTranslator } from '@retail/core/formats/i18n';
import {
  checkSpreadsheetSize,
  detectTableKind,
  findFieldElement,
  listFields,
  readItemTable,
  readPartyTable,
  readSheets,
  type Convention,
  type ItemRow,
  type RecordRow,
  type RowError,
  type TableContent,
  type TableKind,
  type TableLayout,
} from '@retail/core/formats/spreadsheets';
import { allocateUblTotal, checkUblSize, readUblFile } from '@retail/core/formats/ubl';
import { compact, mapValues, sortBy } from 'es-toolkit';
import { readFile, stat } from 'node:fs/promises';

export interface InspectOptions {
  kind?: TableKind;
  sheet?: string;
  headerRow?: number;
  decimalSeparator?: Convention;
  dateOrder?: Convention;
  supplierBalance?: Convention;
  partyType?: PartyType;
}

interface ReportedError {
  row?: number;
  column?: string;
  code: ErrorCode;
  message: string;
}

export interface Inspection {
  errors: ReportedError[];
  [field: string]: unknown;
}

const SNIFFED_BYTES = 8192;
const t = getTranslator('en', 'spreadsheetText');
const DECIMALS_BY_CURRENCY: Partial<Record<string, number>> = DEFAULT_CURRENCY_DECIMALS;
const OPTION_HINTS: Partial<Record<ErrorCode, string>> = {
  cellNumberAmbiguous: 'Pass --decimal-separator point or comma.',
  cellDateAmbiguous: 'Pass --date-order dayFirst or monthFirst.',
  rowBalanceAmbiguous: 'Pass --supplier-balance credit if a positive balance is owed to the supplier, or debit.',
  rowSheetAmbiguous: 'Pass --sheet NAME.',
  rowNameColumnMissing: 'Give that column the header "Name".',
};

function describeError({ code, parameters }: { code: ErrorCode; parameters: ErrorParameters }): ReportedError {
  const text = t(`errors.${code}`, {
    ns: ['spreadsheetText', 'ublText'],
    replace: { ...parameters },
    defaultValue: `Refused: code=${code}`,
  });
  // A terminal would show the isolates of `{{value, ltr}}` as stray characters.
  return { code, message: compact([removeDirectionMarks(text), OPTION_HINTS[code]]).join(' ') };
}

function describeRowError(error: RowError, { columns, mapping }: TableLayout): ReportedError {
  const { row, field } = error;
  const { code, message } = describeError(error);
  if (!field) return { row, code, message };
  return {
    row,
    column: findFieldElement(columns, mapping, field)?.letter,
    code,
    message: `${t(`fields.${field}`)}: ${message}`,
  };
}

function listValidRows<Row extends RecordRow>({ groups }: TableContent<Row>): Row[] {
  return sortBy(
    groups.flatMap(({ rows }) => rows),
    [({ row }) => row],
  );
}

function describeTable({ layout, errors, skippedRows }: TableContent<RecordRow>): Inspection {
  return {
    errors: errors.map((error) => describeRowError(error, layout)),
    sheet: layout.sheetName || null,
    headerRow: layout.headerRow,
    columns: mapValues(
      layout.mapping,
      (_index, field) => findFieldElement(layout.columns, layout.mapping, field)?.letter,
    ),
    ignoredColumns: compact(
      layout.columns.map(({ header }, index) => !Object.values(layout.mapping).includes(index) && header),
    ),
    skippedRows,
  };
}

function describeItem({ row, name, unit, ...values }: ItemRow): object {
  const { barcodes, retailPrice, wholesalePrice } = unit;
  return {
    row,
    name,
    barcode: barcodes[0] ?? null,
    barcodes,
    unit: unit.name,
    unitFactor: unit.factor,
    retailPrice,
    wholesalePrice,
    ...values,
  };
}

async function inspectSpreadsheet(bytes: Uint8Array, options: InspectOptions): Promise<Inspection> {
  const sheets = await readSheets(bytes);
  const kind = options.kind ?? detectTableKind(sheets);
  const selectedConventions = compact([options.decimalSeparator, options.dateOrder, options.supplierBalance]);
  const conventions = Object.fromEntries(listFields(kind).map((field) => [field, selectedConventions]));
  const readOptions = {
    sheetName: options.sheet,
    headerRow: options.headerRow,
    partyType: options.partyType,
    conventions,
  };
  if (kind === 'parties') {
    const content = await readPartyTable(sheets, readOptions);
    return { parties: listValidRows(content), ...describeTable(content) };
  }
  const content = await readItemTable(sheets, readOptions);
  return { items: listValidRows(content).map(describeItem), ...describeTable(content) };
}

function inspectInvoice(bytes: Uint8Array): Inspection {
  const invoice = readUblFile(bytes);
  const description = { ...invoice, total: invoice.totals.taxInclusiveAmount };
  try {
    const { isReturn, reversedLines } = allocateUblTotal(invoice, {
      decimals: DECIMALS_BY_CURRENCY[invoice.currency] ?? 2,
    });
    const postsAs = isReturn ? 'purchaseReturn' : 'purchase';
    return { ...description, postsAs, reversedLines: reversedLines.map(({ line }) => line?.name), errors: [] };
  } catch (error) {
    if (!(error instanceof BusinessRuleError)) throw error;
    return { ...description, errors: [describeError(error)] };
  }
}

/** Excel can also save a spreadsheet as `.xml`. */
function isInvoiceFile(path: string, bytes: Uint8Array): boolean {
  const start = decodeText(bytes.subarray(0, SNIFFED_BYTES));
  return (
    start.includes('urn:oasis:names:specification:ubl') ||
    (/\.xml$/i.test(path) && !start.includes('office:spreadsheet'))
  );
}

/** Describes what the app would import from the file at `path`. */
export async function inspectFile(path: string, options: InspectOptions = {}): Promise<Inspection> {
  try {
    const checkSize = /\.xml$/i.test(path) ? checkUblSize : checkSpreadsheetSize;
    checkSize((await stat(path)).size);
    const bytes = await readFile(path);
    return isInvoiceFile(path, bytes) ? inspectInvoice(bytes) : await inspectSpreadsheet(bytes, options);
  } catch (error) {
    if (!(error instanceof BusinessRuleError)) throw error;
    const { row, lineNumber } = error.parameters;
    return { items: [], errors: [{ row: Number(row ?? lineNumber ?? 1), ...describeError(error) }] };
  }
}
