import { difference } from 'es-toolkit';
import { negate, type LedgerAccount } from '../../../domain';
import type { ReportRow } from '../../../domain/reports';
import { getAccountTotals } from '../../ledger';
import type { ReportDefinition } from '../reportDefinition';
import { buildDocumentsTarget } from '../reportRows';
import { buildCreditTrend, PROFIT_ACCOUNTS, sumCredits } from '../trends';

const GROSS_PROFIT_ACCOUNTS: readonly LedgerAccount[] = ['sales', 'salesReturns', 'costOfGoodsSold'];
const OPTIONAL_ACCOUNTS = difference<LedgerAccount>(PROFIT_ACCOUNTS, [...GROSS_PROFIT_ACCOUNTS, 'expenses']);

export const profitAndLoss: ReportDefinition = {
  columns: ['line', 'amount'],
  valueColumn: 'amount',
  isComparable: true,
  costSource: 'sales',
  trend: buildCreditTrend(PROFIT_ACCOUNTS, (t) => t('lines.netProfit')),
  async loadContent({ db, range, branch, t }) {
    const totals = await getAccountTotals(db, range, branch);
    const buildAccountRow = (account: LedgerAccount): ReportRow => ({
      id: account,
      cells: { line: t(`accounts.${account}`), amount: negate(totals[account]) },
      target: buildDocumentsTarget({ account, range }),
    });
    return {
      rows: [
        ...GROSS_PROFIT_ACCOUNTS.map(buildAccountRow),
        {
          id: 'grossProfit',
          emphasis: 'subtotal',
          cells: { line: t('lines.grossProfit'), amount: sumCredits(totals, GROSS_PROFIT_ACCOUNTS) },
        },
        buildAccountRow('expenses'),
        ...OPTIONAL_ACCOUNTS.map((account) => ({ ...buildAccountRow(account), isOptional: true })),
        {
          id: 'netProfit',
          emphasis: 'total',
          cells: { line: t('lines.netProfit'), amount: sumCredits(totals, PROFIT_ACCOUNTS) },
        },
      ],
    };
  },
};
