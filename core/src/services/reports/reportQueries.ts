import { difference } from 'es-toolkit';
import { getToday, hasPermission, type DateRange, type IsoDate } from '../../domain';
import { dateRangeField } from '../../domain/periods';
import {
  COLUMN_TYPES,
  getComparisonPeriod,
  REPORT_CATALOG,
  type ColumnKey,
  type Report,
  type ReportRequest,
  type ReportRow,
} from '../../domain/reports';
import { getTranslator } from '../../formats/i18n';
import {
  defineQuery,
  getShopSettings,
  listMasterRecords,
  parseInput,
  type Page,
  type ServiceContext,
} from '../framework';
import { countUncostedItems } from '../items';
import { loadBranch } from '../warehouses';
import { addComparison } from './addComparison';
import { REPORT_DEFINITIONS } from './definitions';
import { redactReportCosts, requireReportAccess } from './reportAccess';
import type { ReportContext, ReportCursor, RowSearch } from './reportDefinition';
import { limitTargetToBranch } from './reportRows';
import { loadTrendSummary } from './trends';

const COMPARISON_COLUMNS: readonly ColumnKey[] = ['previous', 'changePercent'];

function resolveRange({ name, range }: ReportRequest, today: IsoDate): DateRange {
  const todayRange = { from: today, to: today };
  if (REPORT_CATALOG[name].dateMode === 'current') return todayRange;
  const validRange = parseInput(dateRangeField, range);
  return REPORT_DEFINITIONS[name].excludesFuture && validRange.to > today ? todayRange : validRange;
}

/** Refuses a report that the user may not see, and an invalid range. */
export async function createReportContext(context: ServiceContext, request: ReportRequest): Promise<ReportContext> {
  const { name, groupId, book, language } = request;
  requireReportAccess(context.user, name);
  const today = getToday(context.platform.clock);
  const range = resolveRange(request, today);
  const settings = await getShopSettings(context.db);
  const branchId = REPORT_CATALOG[name].hasBranches ? request.branchId : undefined;
  const branch = await loadBranch(context.db, branchId);
  const t = getTranslator(language, 'reportText');
  return { ...context, name, range, groupId, book, branchId, branch, today, settings, t };
}

async function findMissingCosts({ db, user, name, range, t }: ReportContext): Promise<Report['missingCosts']> {
  const { costSource } = REPORT_DEFINITIONS[name];
  if (!costSource || !hasPermission(user, 'costs.view')) return undefined;
  const salesRange = costSource === 'sales' ? range : undefined;
  const itemCount = await countUncostedItems(db, { salesRange });
  return itemCount === 0 ? undefined : { warning: t(`missingCosts.${costSource}`, { itemCount }), salesRange };
}

export async function loadReport(serviceContext: ServiceContext, request: ReportRequest): Promise<Report> {
  const context = await createReportContext(serviceContext, request);
  const { name, range, t, settings, branch } = context;
  const { isComparable = false, trend, loadContent, ...layout } = REPORT_DEFINITIONS[name];
  const { columns, titleColumn = columns[0], valueColumn, rowCurrencyColumns = [], branchColumns = [] } = layout;
  const content = await loadContent?.(context);
  // A trend's amounts are for the whole shop, so they would disagree with rows that are filtered by `groupId`.
  const summary = trend && context.groupId === undefined ? await loadTrendSummary(context, trend) : content;
  const currencies = await listMasterRecords(context.db, 'currency', { includeDeleted: true });

  let columnKeys: readonly ColumnKey[] = branch ? columns : difference(columns, branchColumns);
  let rows = content?.rows ?? [];
  if (request.includesComparison && isComparable && valueColumn) {
    const previous = await loadContent?.({ ...context, range: getComparisonPeriod(range, context.today) });
    columnKeys = [...columnKeys, ...COMPARISON_COLUMNS];
    rows = await addComparison(rows, previous?.rows ?? [], titleColumn, valueColumn);
  }

  return redactReportCosts(context.user, {
    name,
    title: t(`titles.${name}`),
    businessName: settings.businessName,
    branchName: branch ? branch.name || t('mainWarehouse') : undefined,
    language: request.language,
    range,
    baseCurrency: settings.baseCurrency,
    decimalsByCurrency: Object.fromEntries(currencies.map(({ id, decimals }) => [id, decimals])),
    columns: columnKeys.map((key) => ({
      key,
      label: t(`columns.${key}`),
      type: COLUMN_TYPES[key],
      usesRowCurrency: rowCurrencyColumns.includes(key),
    })),
    titleColumn,
    valueColumn,
    rows: branch ? rows.map((row) => limitTargetToBranch(row, branch.id)) : rows,
    isComparable,
    headline: summary?.headline,
    chart: summary?.chart,
    missingCosts: await findMissingCosts(context),
  });
}

export const getReport = defineQuery({
  permission: 'reports.view',
  // On the shared connection, a scan would delay the barcode lookups of a sale.
  usesSnapshot: ({ name }: ReportRequest) => REPORT_DEFINITIONS[name].usesSnapshot ?? false,
  run: loadReport,
});

/** The rows of a paged report. For any other report the page is empty, because `getReport` returns its rows. */
export const listReportRows = defineQuery({
  permission: 'reports.view',
  async run(context, request: ReportRequest & RowSearch): Promise<Page<ReportRow, ReportCursor>> {
    const page = await REPORT_DEFINITIONS[request.name].loadPage?.(
      await createReportContext(context, request),
      request,
    );
    return page ?? { rows: [], nextCursor: null };
  },
});
