import { addCalendarDays, ALL_DATES, CHART_OF_ACCOUNTS, negate, type LedgerAccount } from '../../../domain';
import { getFiscalYearRange } from '../../../domain/periods';
import type { ReportCells, ReportRow } from '../../../domain/reports';
import { getAccountTotals } from '../../ledger';
import type { ReportDefinition } from '../reportDefinition';
import { appendTotal, buildDocumentsTarget } from '../reportRows';
import { listAccounts, PROFIT_ACCOUNTS, sumCredits } from '../trends';

const AMOUNT_COLUMNS = ['openingBalance', 'netChange', 'debit', 'credit'] as const;

function buildAmountCells(balance: number, netChange: number): ReportCells {
  return { openingBalance: balance - netChange, netChange, debit: Math.max(balance, 0), credit: Math.max(-balance, 0) };
}

/**
 * `debit` and `credit` are the balance at the end of the period. Income and expense accounts start from zero in the
 * fiscal year in which the period starts, and the profit of earlier years is retained earnings.
 */
export const trialBalance: ReportDefinition = {
  columns: ['account', 'accountNumber', ...AMOUNT_COLUMNS],
  async loadContent(context) {
    const { db, range, t, settings } = context;
    const history = { from: ALL_DATES.from, to: range.to };
    const yearStart = getFiscalYearRange(range.from, settings.fiscalYearStartMonth).from;
    const earlierYears = { from: ALL_DATES.from, to: addCalendarDays(yearStart, -1) };
    const balances = await getAccountTotals(db, history);
    const earlierTotals = await getAccountTotals(db, earlierYears);
    const changes = await getAccountTotals(db, range);

    const buildAccountRow = (account: LedgerAccount): ReportRow => {
      const isProfitAccount = PROFIT_ACCOUNTS.includes(account);
      const balance = balances[account] - (isProfitAccount ? earlierTotals[account] : 0);
      return {
        id: account,
        cells: {
          account: t(`accounts.${account}`),
          accountNumber: String(CHART_OF_ACCOUNTS[account].number),
          ...buildAmountCells(balance, changes[account]),
        },
        target: buildDocumentsTarget({ account, range: isProfitAccount ? { ...history, from: yearStart } : history }),
      };
    };
    const retainedEarningsRow: ReportRow = {
      id: 'retainedEarnings',
      cells: {
        account: t('lines.retainedEarnings'),
        ...buildAmountCells(negate(sumCredits(earlierTotals, PROFIT_ACCOUNTS)), 0),
      },
      target: { kind: 'report', selection: { name: 'profit-and-loss', range: earlierYears } },
    };
    const rows = [
      ...listAccounts('asset', 'liability', 'equity').map(buildAccountRow),
      retainedEarningsRow,
      ...PROFIT_ACCOUNTS.map(buildAccountRow),
    ].filter(({ cells }) => AMOUNT_COLUMNS.some((column) => cells[column] !== 0));
    return { rows: appendTotal(context, rows, 'account', AMOUNT_COLUMNS) };
  },
};
