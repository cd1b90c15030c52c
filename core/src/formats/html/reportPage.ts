import { compact } from 'es-toolkit';
import {
  omitEmptyOptionalRows,
  type ColumnType,
  type Report,
  type ReportColumn,
  type ReportRow,
} from '../../domain/reports';
import type { PrintFormat, PrintLetterhead } from '../printing';
import { formatCell, formatReportDates } from '../reports';
import { markup, type Markup } from './markup';
import { renderHeading, type HtmlPage } from './page';
import { renderLongTable, type TableColumn, type TableRow } from './table';

const COLUMN_KINDS: Partial<Record<ColumnType, TableColumn['kind']>> = { text: 'text', date: 'code' };

/** `bdi` lays out a cell without letters, such as a date or a signed amount, from left to right on an Arabic page. */
function renderCell(report: Report, column: ReportColumn, row: ReportRow): Markup {
  return markup`<bdi>${formatCell(report, column, row)}</bdi>`;
}

function toTableColumn({ key, label, type }: ReportColumn): TableColumn {
  return { label, kind: key === 'documentNumber' ? 'code' : (COLUMN_KINDS[type] ?? 'number') };
}

/** Omits the columns that are empty in every row, which leaves more page width to the others. */
function listUsedColumns({ columns, rows }: Report): ReportColumn[] {
  return columns.filter(({ key }) => rows.length === 0 || rows.some(({ cells }) => cells[key] !== undefined));
}

function* generateRows(report: Report, columns: readonly ReportColumn[]): Generator<TableRow> {
  for (const row of omitEmptyOptionalRows(report.rows))
    yield { cells: columns.map((column) => renderCell(report, column, row)), emphasis: row.emphasis };
}

export async function buildReportPage(
  report: Report,
  letterhead: PrintLetterhead,
  format: PrintFormat,
): Promise<HtmlPage> {
  const { title, language, baseCurrency, headline, range, branchName } = report;
  const dates = formatReportDates(report);
  const fields = compact([
    branchName && { label: format.t('branch'), value: branchName },
    { label: format.t('date'), value: dates },
    { label: format.t('currency'), value: format.getCurrencySymbol(baseCurrency) },
    headline && { label: headline.label, value: format.formatMoney(headline.amount, baseCurrency) },
  ]);
  const columns = listUsedColumns(report);
  const table = await renderLongTable(`${title} · ${dates}`, columns.map(toTableColumn), generateRows(report, columns));
  const warning = report.missingCosts ? markup`<p>${report.missingCosts.warning}</p>` : '';
  return {
    title: compact([title, branchName, range.to]).join(' '),
    language,
    body: markup`${renderHeading({ language, letterhead, title, fields })}${warning}${table}`,
  };
}
