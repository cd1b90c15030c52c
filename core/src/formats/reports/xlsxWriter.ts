import type { CellObject } from '@e965/xlsx';
import { BusinessRuleError, dateSchema, type IsoDate } from '../../domain';
import type { Report, ReportColumn, ReportLanguage, ReportRow } from '../../domain/reports';
import { toPlainText } from './cellText';
import { formatReportDates } from './reportLabels';
import type { ByteSink, RowWriter } from './reportWriter';

/** The library builds the whole workbook in memory. */
const MAX_ROW_COUNT = 50_000;
const DAY_MS = 24 * 60 * 60 * 1000;
/** Excel stores a date as the number of days since this one. */
const EXCEL_EPOCH = Date.parse('1899-12-30');

export type SheetCell = CellObject | string | null;

export interface WorkbookSheet {
  name: string;
  records: SheetCell[][];
  /** In characters. */
  columnWidths: number[];
}

export function buildDateCell(date: IsoDate): CellObject {
  return { t: 'n', v: (Date.parse(date) - EXCEL_EPOCH) / DAY_MS, z: 'yyyy-mm-dd' };
}

/** Loads the library on first use. Arabic sheets run right to left. */
export async function writeWorkbook(sheets: readonly WorkbookSheet[], language: ReportLanguage): Promise<Uint8Array> {
  const { utils, write } = await import('@e965/xlsx');
  const workbook = { ...utils.book_new(), Workbook: { Views: [{ RTL: language === 'ar' }] } };
  for (const { name, records, columnWidths } of sheets) {
    const sheet = utils.aoa_to_sheet(records, { dense: true });
    sheet['!cols'] = columnWidths.map((width) => ({ wch: width }));
    utils.book_append_sheet(workbook, sheet, name);
  }
  return new Uint8Array(
    write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }) as ArrayBuffer,
  );
}

function buildCell(report: Report, column: ReportColumn, row: ReportRow): SheetCell {
  const text = toPlainText(report, column, row);
  if (text === null || column.type === 'text') return text;
  // A total row has its label in the date column.
  if (column.type === 'date') return dateSchema.safeParse(text).success ? buildDateCell(text) : text;
  if (column.type === 'percent') return { t: 'n', v: Number(`${text}e-2`), z: '0.0%' };
  const fraction = text.split('.')[1];
  return { t: 'n', v: Number(text), z: fraction ? `#,##0.${'0'.repeat(fraction.length)}` : '#,##0' };
}

export function createXlsxWriter(report: Report, sink: ByteSink): RowWriter {
  const { title, columns } = report;
  const records: SheetCell[][] = [];
  return {
    async writeRows(rows) {
      if (records.length + rows.length > MAX_ROW_COUNT) throw new BusinessRuleError('reportTooLongForExcel');
      for (const row of rows) records.push(columns.map((column) => buildCell(report, column, row)));
    },
    async finishFile() {
      const heading = [
        [`${report.businessName} — ${title}`],
        [`${formatReportDates(report)} — ${report.baseCurrency}`],
        [],
        columns.map((column) => column.label),
      ];
      const columnWidths = columns.map(({ type }) => (type === 'text' ? 28 : 16));
      await sink(
        await writeWorkbook([{ name: title, records: [...heading, ...records], columnWidths }], report.language),
      );
    },
  };
}
