import { compact } from 'es-toolkit';
import { BusinessRuleError, dateSchema, formatDecimal } from '../../domain';
import type { Report, ReportColumn, ReportRow } from '../../domain/reports';
import { toPlainText } from './cellText';
import { formatReportDates } from './periodText';
import type { ByteSink, RowWriter } from './reportWriter';
import { buildDateCell, WorkbookWriter, type SheetCell } from './xlsx/WorkbookWriter';

/** An Excel sheet ends at row 1,048,576. */
const MAX_ROW_COUNT = 1_000_000;

function buildCell(report: Report, column: ReportColumn, row: ReportRow): SheetCell {
  const text = toPlainText(report, column, row);
  if (text === null) return null;
  if (column.type === 'text') return { value: text };
  // A date column can hold text: the label of a total row.
  if (column.type === 'date') return dateSchema.safeParse(text).success ? buildDateCell(text) : { value: text };
  if (column.type === 'percent') return { value: Number(`${text}e-2`), numberFormat: '0.0%' };
  const fraction = text.split('.')[1];
  return { value: Number(text), numberFormat: fraction ? `#,##0.${'0'.repeat(fraction.length)}` : '#,##0' };
}

function buildCells(report: Report, row: ReportRow): SheetCell[] {
  const cells = report.columns.map((column) => buildCell(report, column, row));
  return row.emphasis ? cells.map((cell) => cell && { ...cell, isBold: true }) : cells;
}

export function createXlsxWriter(report: Report, sink: ByteSink): RowWriter {
  const { title, columns } = report;
  const workbook = new WorkbookWriter(sink, report.language, {
    name: title,
    columns: columns.map(({ type }) => ({ width: type === 'text' ? 28 : 16 })),
    headerRows: [
      [compact([report.businessName, report.branchName, title]).join(' — ')],
      [`${formatReportDates(report)} — ${report.baseCurrency}`],
      [],
      columns.map((column) => column.label),
    ],
  });
  let rowCount = 0;
  return {
    async writeRows(rows) {
      rowCount += rows.length;
      if (rowCount > MAX_ROW_COUNT)
        throw new BusinessRuleError('reportTooLongForExcel', { limit: formatDecimal(String(MAX_ROW_COUNT)) });
      await workbook.writeRows(rows, (row) => buildCells(report, row));
    },
    finishFile: () => workbook.finishFile(),
  };
}
