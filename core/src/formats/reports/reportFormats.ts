import type { Report } from '../../domain/reports';
import { toPlainText } from './cellText';
import { createCsvWriter } from './csvWriter';
import { createJsonWriter } from './jsonWriter';
import type { ByteSink, RowWriter } from './reportWriter';
import { createXlsxWriter } from './xlsxWriter';

export const REPORT_FORMATS = ['csv', 'xlsx', 'json'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

function createCsvReportWriter(report: Report, sink: ByteSink): RowWriter {
  const { columns } = report;
  const headers = columns.map(({ label }) => label);
  return createCsvWriter(sink, headers, (row) => columns.map((column) => toPlainText(report, column, row)));
}

/** Takes the columns from `report`. The caller writes the rows. */
export function createReportWriter(format: ReportFormat, report: Report, sink: ByteSink): RowWriter {
  return { csv: createCsvReportWriter, xlsx: createXlsxWriter, json: createJsonWriter }[format](report, sink);
}
