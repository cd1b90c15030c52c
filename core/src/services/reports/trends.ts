import { sumBy } from 'es-toolkit';
import { CHART_OF_ACCOUNTS, LEDGER_ACCOUNTS, negate, type AccountCategory, type LedgerAccount } from '../../domain';
import { getPreviousPeriod } from '../../domain/periods';
import { calculatePercentTenths } from '../../domain/reports';
import { formatChartLabel, formatPreviousPeriod } from '../../formats/reports';
import { getAccountTotals, type AccountTotals } from '../shared';
import type { ReportContext, ReportSummary, Trend } from './reportDefinition';

const CHART_PERIOD_COUNT = 6;
/** The periods before a range that starts earlier, such as `ALL_DATES`, could precede year 1. */
const EARLIEST_COMPARED_DATE = '2000-01-01';

export function listAccounts(...categories: AccountCategory[]): LedgerAccount[] {
  return LEDGER_ACCOUNTS.filter((account) => categories.includes(CHART_OF_ACCOUNTS[account].category));
}

export const PROFIT_ACCOUNTS = listAccounts('income', 'expense');
export const SHOP_ACCOUNTS = listAccounts('asset', 'liability', 'equity', 'income', 'expense');

/** Credits less debits. */
export function sumCredits(totals: AccountTotals, accounts: readonly LedgerAccount[]): number {
  return negate(sumBy(accounts, (account) => totals[account]));
}

export function buildCreditTrend(accounts: readonly LedgerAccount[], getLabel: Trend['getLabel']): Trend {
  return {
    getLabel,
    isRiseFavorable: true,
    loadAmount: async ({ db }, range) => sumCredits(await getAccountTotals(db, range), accounts),
  };
}

export async function loadTrendSummary(context: ReportContext, trend: Trend): Promise<ReportSummary> {
  const { labels } = context;
  let range = context.range;
  const periods = [{ range, amount: await trend.loadAmount(context, range) }];
  while (periods.length < CHART_PERIOD_COUNT && range.from > EARLIEST_COMPARED_DATE) {
    range = getPreviousPeriod(range);
    periods.push({ range, amount: await trend.loadAmount(context, range) });
  }

  const [amount = 0, previousAmount = 0] = periods.map((period) => period.amount);
  const percentTenths = calculatePercentTenths(amount - previousAmount, previousAmount);
  const change =
    percentTenths === undefined
      ? undefined
      : {
          percentTenths,
          previousPeriodName: formatPreviousPeriod(labels, getPreviousPeriod(context.range)),
          isFavorable: trend.isRiseFavorable ? percentTenths >= 0 : percentTenths <= 0,
        };
  const bars = periods.map((period, index) => ({
    label: formatChartLabel(labels, period.range),
    amount: period.amount,
    isHighlighted: index === 0,
  }));
  return { headline: { label: trend.getLabel(labels), amount, change }, chart: bars.reverse() };
}
