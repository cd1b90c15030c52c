import { addCalendarDays, ALL_DATES, negate, type DateRange } from '../../../domain';
import { getFiscalYearRange } from '../../../domain/periods';
import { sumColumn, type ReportRow } from '../../../domain/reports';
import { getAccountTotals } from '../../ledger';
import type { ReportContext, ReportDefinition } from '../reportDefinition';
import { buildDocumentsTarget } from '../reportRows';
import { listAccounts, PROFIT_ACCOUNTS, sumCredits } from '../trends';

type SectionName = 'asset' | 'liability' | 'equity';

function buildSection({ t }: ReportContext, name: SectionName, rows: ReportRow[]): ReportRow[] {
  const totalCells = { line: t(`lines.${name}Total`), amount: sumColumn(rows, 'amount') };
  return [
    { id: name, emphasis: 'heading', cells: { line: t(`lines.${name}`) } },
    ...rows.filter((row) => row.cells.amount !== 0),
    { id: `${name}Total`, emphasis: 'subtotal', cells: totalCells },
  ];
}

/** Closing a year posts nothing, so the profit to date is split at the start of the fiscal year. */
async function loadProfitRows({ db, range, t, settings }: ReportContext, profitToDate: number): Promise<ReportRow[]> {
  const yearStart = getFiscalYearRange(range.to, settings.fiscalYearStartMonth).from;
  const earlierYears = { from: ALL_DATES.from, to: addCalendarDays(yearStart, -1) };
  const retainedEarnings = sumCredits(await getAccountTotals(db, earlierYears), PROFIT_ACCOUNTS);
  const buildRow = (id: 'retainedEarnings' | 'currentYearProfit', amount: number, period: DateRange): ReportRow => ({
    id,
    cells: { line: t(`lines.${id}`), amount },
    target: { kind: 'report', selection: { name: 'profit-and-loss', range: period } },
  });
  return [
    buildRow('retainedEarnings', retainedEarnings, earlierYears),
    buildRow('currentYearProfit', profitToDate - retainedEarnings, { from: yearStart, to: range.to }),
  ];
}

export const balanceSheet: ReportDefinition = {
  costSource: 'stock',
  columns: ['line', 'amount'],
  valueColumn: 'amount',
  async loadContent(context) {
    const { t } = context;
    const history = { from: ALL_DATES.from, to: context.range.to };
    const totals = await getAccountTotals(context.db, history);
    const buildAccountRows = (name: SectionName): ReportRow[] =>
      listAccounts(name).map((account) => ({
        id: account,
        cells: { line: t(`accounts.${account}`), amount: name === 'asset' ? totals[account] : negate(totals[account]) },
        target: buildDocumentsTarget({ account, range: history }),
      }));
    const assets = buildAccountRows('asset');
    const liabilities = buildAccountRows('liability');
    const equity = [
      ...buildAccountRows('equity'),
      ...(await loadProfitRows(context, sumCredits(totals, PROFIT_ACCOUNTS))),
    ];
    return {
      headline: { label: t('lines.netAssets'), amount: sumColumn(equity, 'amount') },
      rows: [
        ...buildSection(context, 'asset', assets),
        ...buildSection(context, 'liability', liabilities),
        ...buildSection(context, 'equity', equity),
        {
          id: 'liabilitiesAndEquity',
          emphasis: 'total',
          cells: { line: t('lines.liabilitiesAndEquity'), amount: sumColumn([...liabilities, ...equity], 'amount') },
        },
      ],
    };
  },
};
