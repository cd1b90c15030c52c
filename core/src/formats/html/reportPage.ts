import { compact } from 'es-toolkit';
import type { ColumnType, Report, ReportColumn, ReportRow } from '../../domain/reports';
import type { PrintFormat, PrintLetterhead } from '../printing';
import { formatCell } from '../reports/cellText';
import { formatReportDates } from '../reports/reportLabels';
import { markup, type Markup } from './markup';
import { renderHeading, type HtmlPage } from './page';
import { renderTable, type TableColumn } from './table';

const COLUMN_KINDS: Partial<Record<ColumnType, TableColumn['kind']>> = { text: 'text', date: 'code' };

/** A cell without letters, such as a date or a signed amount, runs left to right inside `bdi`. */
function renderCell(report: Report, column: ReportColumn, row: ReportRow): Markup {
  return markup`<bdi>${formatCell(report, column, row)}</bdi>`;
}

export function buildReportPage(report: Report, letterhead: PrintLetterhead, format: PrintFormat): HtmlPage {
  const { title, language, baseCurrency, headline, range } = report;
  const dates = formatReportDates(report);
  const fields = compact([
    { label: format.labels.date, value: dates },
    { label: format.labels.currency, value: format.getCurrencySymbol(baseCurrency) },
    headline && { label: headline.label, value: format.formatMoney(headline.amount, baseCurrency) },
  ]);
  const table = renderTable(
    `${title} · ${dates}`,
    report.columns.map(({ label, type }) => ({ label, kind: COLUMN_KINDS[type] ?? 'number' })),
    report.rows.map((row) => ({
      cells: report.columns.map((column) => renderCell(report, column, row)),
      emphasis: row.emphasis,
    })),
  );
  return {
    title: `${title} ${range.to}`,
    language,
    body: markup`${renderHeading({ language, letterhead, title, fields })}${table}`,
  };
}
