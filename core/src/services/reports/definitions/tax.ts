import { sql } from 'kysely';
import type { TaxLine } from '../../../domain';
import { getMonthRange } from '../../../domain/periods';
import { getCellNumber, sumColumns, type ReportRow } from '../../../domain/reports';
import { formatMonth } from '../../../formats/reports';
import type { ReportContext, ReportDefinition, Trend } from '../reportDefinition';
import { appendTotal, buildDateFilter, buildDocumentsTarget } from '../reportRows';

const VAT_DUE = sql<number>`coalesce(sum(iif(direction = 'output', vat, -vat)), 0)`;
const MONTH_COLUMNS = ['outputVat', 'inputVat', 'vatDue'] as const;

const vatDueTrend: Trend = {
  getLabel: (t) => t('columns.vatDue'),
  isRiseFavorable: false,
  async loadAmount({ db }, range) {
    const query = db.selectFrom('daily_tax_totals').select(VAT_DUE.as('vatDue')).where(buildDateFilter(range));
    return (await query.executeTakeFirstOrThrow()).vatDue;
  },
};

function buildSection({ t, range }: ReportContext, direction: TaxLine['direction'], taxLines: TaxLine[]): ReportRow[] {
  const vatTarget = buildDocumentsTarget({ account: `${direction}Vat`, subledgerId: '', range });
  // An invoice without VAT has no line on the VAT account.
  const invoicesTarget = buildDocumentsTarget({
    types: direction === 'output' ? ['sale', 'saleReturn'] : ['purchase', 'purchaseReturn'],
    range,
  });
  const rows = taxLines
    .filter((taxLine) => taxLine.direction === direction)
    .map(({ taxClass, vatRate, net, vat }) => ({
      id: `${direction}:${taxClass}:${vatRate}`,
      cells: {
        line: taxClass === 'standard' ? t('standardRate', { vatRate }) : t(`lines.${taxClass}`),
        taxableAmount: net,
        vat,
      },
      target: vat === 0 ? invoicesTarget : vatTarget,
    }));
  const totalCells = { line: t(`lines.${direction}Total`), ...sumColumns(rows, ['taxableAmount', 'vat']) };
  return [
    { id: direction, emphasis: 'heading', cells: { line: t(`lines.${direction}`) } },
    ...rows,
    { id: `${direction}Total`, emphasis: 'subtotal', cells: totalCells, target: vatTarget },
  ];
}

export const taxByRate: ReportDefinition = {
  columns: ['line', 'taxableAmount', 'vat'],
  valueColumn: 'vat',
  trend: vatDueTrend,
  async loadContent(context) {
    const { rows: taxLines } = await sql<TaxLine>`
      SELECT direction, taxClass, vatRate, sum(net) AS net, sum(vat) AS vat
      FROM daily_tax_totals WHERE ${buildDateFilter(context.range)}
      GROUP BY direction, taxClass, vatRate ORDER BY CAST(vatRate AS REAL) DESC, taxClass DESC`.execute(context.db);
    const outputRows = buildSection(context, 'output', taxLines);
    const inputRows = buildSection(context, 'input', taxLines);
    const vat = getCellNumber(outputRows.at(-1), 'vat') - getCellNumber(inputRows.at(-1), 'vat');
    const totalRow: ReportRow = {
      id: 'vatDue',
      emphasis: 'total',
      cells: { line: context.t('columns.vatDue'), vat },
    };
    return { rows: [...outputRows, ...inputRows, totalRow] };
  },
};

export const taxByMonth: ReportDefinition = {
  columns: ['month', ...MONTH_COLUMNS],
  valueColumn: 'vatDue',
  trend: vatDueTrend,
  async loadContent(context) {
    const { db, range, t } = context;
    const { rows: months } = await sql<{ month: string } & Record<(typeof MONTH_COLUMNS)[number], number>>`
      SELECT substr(businessDate, 1, 7) AS month, sum(iif(direction = 'output', vat, 0)) AS outputVat,
        sum(iif(direction = 'input', vat, 0)) AS inputVat, ${VAT_DUE} AS vatDue
      FROM daily_tax_totals WHERE ${buildDateFilter(range)} GROUP BY month ORDER BY month`.execute(db);
    const rows = months.map(({ month, ...figures }): ReportRow => {
      const { from, to } = getMonthRange(`${month}-01`);
      const coveredRange = { from: from < range.from ? range.from : from, to: to > range.to ? range.to : to };
      return {
        id: month,
        cells: { month: formatMonth(t, from), ...figures },
        target: { kind: 'report', selection: { name: 'tax', range: coveredRange } },
      };
    });
    return {
      rows: appendTotal(context, rows, 'month', MONTH_COLUMNS, { kind: 'report', selection: { name: 'tax', range } }),
    };
  },
};
