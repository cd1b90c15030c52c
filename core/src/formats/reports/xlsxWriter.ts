import type { CellObject } from '@e965/xlsx';
import { BusinessRuleError, dateSchema } from '../../domain';
import type { Report, ReportColumn, ReportRow } from '../../domain/reports';
import { toPlainText } from './cellText';
import { formatReportDates } from './reportLabels';
import type { ByteSink, RowWriter } from './reportWriter';

/** The library builds the whole workbook in memory. */
const MAX_ROW_COUNT = 50_000;
const DAY_MS = 24 * 60 * 60 * 1000;
/** Excel stores a date as the number of days since this one. */
const EXCEL_EPOCH = Date.parse('1899-12-30');

function buildCell(report: Report, column: ReportColumn, row: ReportRow): CellObject | string | null {
  const text = toPlainText(report, column, row);
  if (text === null || column.type === 'text') return text;
  if (column.type === 'date') {
    // A total row has its label in this column.
    if (!dateSchema.safeParse(text).success) return text;
    return { t: 'n', v: (Date.parse(text) - EXCEL_EPOCH) / DAY_MS, z: 'yyyy-mm-dd' };
  }
  if (column.type === 'percent') return { t: 'n', v: Number(`${text}e-2`), z: '0.0%' };
  const fraction = text.split('.')[1];
  return { t: 'n', v: Number(text), z: fraction ? `#,##0.${'0'.repeat(fraction.length)}` : '#,##0' };
}

export function createXlsxWriter(report: Report, sink: ByteSink): RowWriter {
  const { title, columns } = report;
  const records: (CellObject | string | null)[][] = [];
  return {
    async writeRows(rows) {
      if (records.length + rows.length > MAX_ROW_COUNT) throw new BusinessRuleError('reportTooLongForExcel');
      for (const row of rows) records.push(columns.map((column) => buildCell(report, column, row)));
    },
    async finishFile() {
      const { utils, write } = await import('@e965/xlsx');
      const heading = [
        [`${report.businessName} — ${title}`],
        [`${formatReportDates(report)} — ${report.baseCurrency}`],
        [],
        columns.map((column) => column.label),
      ];
      const sheet = utils.aoa_to_sheet([...heading, ...records], { dense: true });
      sheet['!cols'] = columns.map(({ type }) => ({ wch: type === 'text' ? 28 : 16 }));
      const workbook = { ...utils.book_new(sheet, title), Workbook: { Views: [{ RTL: report.language === 'ar' }] } };
      const buffer = write(workbook, {
        type: 'array',
        bookType: 'xlsx',
        bookSST: true,
        compression: true,
      }) as ArrayBuffer;
      await sink(new Uint8Array(buffer));
    },
  };
}
