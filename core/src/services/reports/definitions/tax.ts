import { sql } from 'kysely';
import type { TaxLine } from '../../../domain';
import { getMonthRange } from '../../../domain/periods';
import { getCellNumber, sumColumns, type DrillDownTarget, type ReportRow } from '../../../domain/reports';
import { formatMonth } from '../../../formats/reports';
import type { ReportContext, ReportDefinition, Trend } from '../reportDefinition';
import { appendTotal, buildDateFilter, buildDocumentsTarget } from '../reportRows';

const VAT_DUE = sql<number>`coalesce(sum(iif(direction = 'output', vat, -vat)), 0)`;
const MONTH_COLUMNS = ['outputVat', 'inputVat', 'vatDue'] as const;

const vatDueTrend: Trend = {
  getLabel: (t) => t('lines.vatPayable'),
  getOppositeLabel: (t) => t('lines.vatReclaimable'),
  isRiseFavorable: false,
  async loadAmount({ db }, range) {
    const query = db.selectFrom('daily_tax_totals').select(VAT_DUE.as('vatDue')).where(buildDateFilter(range));
    return (await query.executeTakeFirstOrThrow()).vatDue;
  },
};

function getNetVatLabel({ t }: ReportContext, vatDue: number): string {
  return t(vatDue < 0 ? 'lines.vatReclaimable' : 'lines.vatPayable');
}

function buildSection({ t, range }: ReportContext, direction: TaxLine['direction'], taxLines: TaxLine[]): ReportRow[] {
  const vatTarget = buildDocumentsTarget({ account: `${direction}Vat`, subledgerId: '', range });
  const rows = taxLines
    .filter((taxLine) => taxLine.direction === direction)
    .map(({ taxClass, vatRate, net, vat }) => ({
      id: `${direction}:${taxClass}:${vatRate}`,
      cells: {
        line: taxClass === 'standard' ? t('standardRate', { vatRate }) : t(`lines.${taxClass}`),
        taxableAmount: net,
        vat,
      },
      target: buildDocumentsTarget({ taxCategory: { direction, taxClass, vatRate }, range }),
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
    const taxLines = await context.db
      .selectFrom('daily_tax_totals')
      .select(['direction', 'taxClass', 'vatRate'])
      .select(({ fn }) => [fn.sum<number>('net').as('net'), fn.sum<number>('vat').as('vat')])
      .where(buildDateFilter(context.range))
      .groupBy(['direction', 'taxClass', 'vatRate'])
      .orderBy((builder) => builder.cast('vatRate', 'real'), 'desc')
      .orderBy('taxClass', 'desc')
      .execute();
    const outputRows = buildSection(context, 'output', taxLines);
    const inputRows = buildSection(context, 'input', taxLines);
    const vat = getCellNumber(outputRows.at(-1), 'vat') - getCellNumber(inputRows.at(-1), 'vat');
    const totalRow: ReportRow = {
      id: 'vatDue',
      emphasis: 'total',
      cells: { line: getNetVatLabel(context, vat), vat: Math.abs(vat) },
    };
    return { rows: [...outputRows, ...inputRows, totalRow] };
  },
};

export const taxByMonth: ReportDefinition = {
  columns: ['month', ...MONTH_COLUMNS, 'status'],
  valueColumn: 'vatDue',
  trend: vatDueTrend,
  async loadContent(context) {
    const { db, range, t } = context;
    const months = await db
      .selectFrom('daily_tax_totals')
      .select([
        sql<string>`substr(businessDate, 1, 7)`.as('month'),
        sql<number>`sum(iif(direction = 'output', vat, 0))`.as('outputVat'),
        sql<number>`sum(iif(direction = 'input', vat, 0))`.as('inputVat'),
        VAT_DUE.as('vatDue'),
      ])
      .where(buildDateFilter(range))
      .groupBy('month')
      .orderBy('month')
      .execute();
    const rows = months.map(({ month, ...vatTotals }): ReportRow => {
      const { from, to } = getMonthRange(`${month}-01`);
      const coveredRange = { from: from < range.from ? range.from : from, to: to > range.to ? range.to : to };
      return {
        id: month,
        cells: { month: formatMonth(t, from), ...vatTotals },
        target: { kind: 'report', selection: { name: 'tax', range: coveredRange } },
      };
    });
    const target: DrillDownTarget = { kind: 'report', selection: { name: 'tax', range } };
    return {
      rows: appendTotal(context, rows, 'month', MONTH_COLUMNS, target).map((row) => ({
        ...row,
        cells: { ...row.cells, status: getNetVatLabel(context, getCellNumber(row, 'vatDue')) },
      })),
    };
  },
};
