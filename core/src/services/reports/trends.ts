import { sumBy } from 'es-toolkit';
import { CHART_OF_ACCOUNTS, LEDGER_ACCOUNTS, negate, type AccountCategory, type LedgerAccount } from '../../domain';
import { getPreviousPeriod } from '../../domain/periods';
import {
  calculatePercentTenths,
  getComparisonPeriod,
  type ReportChartBar,
  type ReportHeadline,
} from '../../domain/reports';
import { formatChartLabel, formatPreviousPeriod } from '../../formats/reports';
import { getAccountTotals, type AccountTotals } from '../ledger';
import type { ReportContext, ReportSummary, Trend } from './reportDefinition';

const CHART_PERIOD_COUNT = 6;
/** The chart adds no period before this date. Six periods as long as `ALL_DATES` would start before year 1. */
const EARLIEST_CHARTED_DATE = '2000-01-01';

export function listAccounts(...categories: AccountCategory[]): LedgerAccount[] {
  return LEDGER_ACCOUNTS.filter((account) => categories.includes(CHART_OF_ACCOUNTS[account].category));
}

export const PROFIT_ACCOUNTS = listAccounts('income', 'expense');

/** Credits less debits. */
export function sumCredits(totals: AccountTotals, accounts: readonly LedgerAccount[]): number {
  return negate(sumBy(accounts, (account) => totals[account]));
}

export function buildCreditTrend(accounts: readonly LedgerAccount[], getLabel: Trend['getLabel']): Trend {
  return {
    getLabel,
    isRiseFavorable: true,
    loadAmount: async ({ db, branch }, range) => sumCredits(await getAccountTotals(db, range, branch), accounts),
  };
}

async function loadChange(context: ReportContext, trend: Trend, amount: number): Promise<ReportHeadline['change']> {
  const { range, t } = context;
  const comparisonPeriod = getComparisonPeriod(range, context.today);
  const previousAmount = await trend.loadAmount(context, comparisonPeriod);
  const percentTenths = calculatePercentTenths(amount - previousAmount, previousAmount);
  if (percentTenths === undefined || (previousAmount < 0 && trend.getOppositeLabel)) return undefined;
  const previousPeriod = getPreviousPeriod(range);
  const periodName = formatPreviousPeriod(t, previousPeriod);
  return {
    percentTenths,
    previousPeriodName: comparisonPeriod.to === previousPeriod.to ? periodName : t('sameDays', { periodName }),
    isFavorable: trend.isRiseFavorable ? percentTenths >= 0 : percentTenths <= 0,
  };
}

async function loadChart(context: ReportContext, trend: Trend): Promise<ReportChartBar[]> {
  let earliestRange = context.range;
  const ranges = [earliestRange];
  while (ranges.length < CHART_PERIOD_COUNT && earliestRange.from > EARLIEST_CHARTED_DATE) {
    earliestRange = getPreviousPeriod(earliestRange);
    ranges.unshift(earliestRange);
  }
  const bars: ReportChartBar[] = [];
  for (const range of ranges) {
    bars.push({
      ...formatChartLabel(context.t, range, ranges),
      amount: await trend.loadAmount(context, range),
      isHighlighted: range === context.range,
      isNeverLoss: !!trend.getOppositeLabel,
    });
  }
  return bars;
}

export async function loadTrendSummary(context: ReportContext, trend: Trend): Promise<ReportSummary> {
  const { t } = context;
  const chart = await loadChart(context, trend);
  const amount = chart.at(-1)?.amount ?? 0;
  if (amount < 0 && trend.getOppositeLabel)
    return { headline: { label: trend.getOppositeLabel(t), amount: -amount }, chart };
  return { headline: { label: trend.getLabel(t), amount, change: await loadChange(context, trend, amount) }, chart };
}
