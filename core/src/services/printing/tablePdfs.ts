import { BusinessRuleError, formatDecimal, getToday } from '../../domain';
import type { Report, ReportRequest } from '../../domain/reports';
import { buildReportPage, buildStatementPage, buildTablePage, type PrintableTable } from '../../formats/html';
import { getStatementSummary, listStatementRows, type StatementRequest } from '../debts';
import type { BalanceCursor } from '../documents';
import { listReportRows, visitPages, type ReportCursor } from '../reports';
import { getMasterRecord, type Page } from '../framework';
import { createPdf, loadPageSetup, type PrintContext } from './printContext';

// The converter lays out the whole page in memory, and on Android it times out after 30 seconds.
const MAX_PDF_ROW_COUNT = 5000;

function checkRowLimit(rows: readonly unknown[]): void {
  if (rows.length > MAX_PDF_ROW_COUNT) {
    throw new BusinessRuleError('tooManyPdfRows', { limit: formatDecimal(String(MAX_PDF_ROW_COUNT)) });
  }
}

async function loadAllRows<Row, PageCursor>(
  loadPage: (cursor: PageCursor | null) => Promise<Page<Row, PageCursor>>,
): Promise<Row[]> {
  const rows: Row[] = [];
  await visitPages(loadPage, (pageRows) => {
    rows.push(...pageRows);
    checkRowLimit(rows);
  });
  return rows;
}

export async function createTablePdf(context: PrintContext, table: PrintableTable): Promise<string> {
  checkRowLimit(table.rows);
  const { letterhead, format } = await loadPageSetup(context);
  return createPdf(context, buildTablePage({ ...table, letterhead, language: format.language }));
}

/** `report.rows` is empty for a paged report. Pass its `request`, with which this loads every page. */
export async function createReportPdf(context: PrintContext, report: Report, request?: ReportRequest): Promise<string> {
  const { session, locale } = context;
  const pagedRows = request
    ? await loadAllRows((cursor: ReportCursor | null) => listReportRows(session, { ...request, cursor }))
    : [];
  const rows = [...report.rows, ...pagedRows];
  checkRowLimit(rows);
  // A saved report keeps the language in which it was made.
  const reportLocale = report.language === locale.language ? locale : { language: report.language };
  const { letterhead, format } = await loadPageSetup({ ...context, locale: reportLocale });
  return createPdf(context, await buildReportPage({ ...report, rows }, letterhead, format));
}

export async function createStatementPdf(context: PrintContext, request: StatementRequest): Promise<string> {
  const { session } = context;
  const { openingBalance } = await getStatementSummary(session, request);
  const rows = await loadAllRows((cursor: BalanceCursor | null) => listStatementRows(session, { ...request, cursor }));
  const party = await getMasterRecord(session.database.reader, 'party', request.partyId);
  const today = getToday(session.platform.clock);
  const range = { ...request.range, to: request.range.to < today ? request.range.to : today };
  const { letterhead, format } = await loadPageSetup(context);
  const statement = { party, currency: request.currency, range, openingBalance, rows };
  return createPdf(context, await buildStatementPage(statement, letterhead, format));
}
