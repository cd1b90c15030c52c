import { pick } from 'es-toolkit';
import type { Report, ReportRow } from '../../domain/reports';
import { toPlainText } from './cellText';
import { createTextWriter, type ByteSink, type RowWriter } from './reportWriter';

/** Numbers are decimal strings in major units, so that no parser rounds them to floating point. */
export function createJsonWriter(report: Report, sink: ByteSink): RowWriter {
  const metadata = pick(report, ['name', 'title', 'businessName', 'branchName', 'range', 'baseCurrency', 'columns']);

  function formatRow(row: ReportRow): string {
    const cells = Object.fromEntries(report.columns.map((column) => [column.key, toPlainText(report, column, row)]));
    return `\n${JSON.stringify({ id: row.id, emphasis: row.emphasis, ...cells })}`;
  }

  return createTextWriter(sink, {
    header: `{"report":${JSON.stringify(metadata)},"rows":[`,
    formatRows: (rows, previousRow) => (previousRow ? ',' : '') + rows.map(formatRow).join(','),
    footer: '\n]}\n',
  });
}
