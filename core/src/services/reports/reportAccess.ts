import { omit } from 'es-toolkit';
import { BusinessRuleError, hasPermission, type User } from '../../domain';
import { canViewReport, COST_COLUMNS, type Report, type ReportName, type ReportRow } from '../../domain/reports';
import { visitInSlices } from '../../platform';

export function requireReportAccess(user: User, name: ReportName): void {
  if (!canViewReport(user, name)) throw new BusinessRuleError('permissionDenied');
}

/** Removes the cost columns, and a headline and total rows that sum one of them, for a user without `costs.view`. */
export async function redactReportCosts(user: User, report: Report): Promise<Report> {
  if (hasPermission(user, 'costs.view')) return report;
  const isCostHeadline = !!report.valueColumn && COST_COLUMNS.includes(report.valueColumn);
  const rows: ReportRow[] = [];
  await visitInSlices(report.rows, (row) => {
    if (!isCostHeadline || row.emphasis !== 'total') rows.push({ ...row, cells: omit(row.cells, COST_COLUMNS) });
  });
  return {
    ...report,
    headline: isCostHeadline ? undefined : report.headline,
    columns: report.columns.filter(({ key }) => !COST_COLUMNS.includes(key)),
    rows,
  };
}
