import { ALL_DATES, CHART_OF_ACCOUNTS } from '../../../domain';
import { getAccountTotals } from '../../ledger';
import type { ReportDefinition } from '../reportDefinition';
import { appendTotal, buildDocumentsTarget } from '../reportRows';
import { SHOP_ACCOUNTS } from '../trends';

/** `debit` and `credit` are the balance at the end of the period. */
export const trialBalance: ReportDefinition = {
  columns: ['account', 'accountNumber', 'openingBalance', 'netChange', 'debit', 'credit'],
  async loadContent(context) {
    const { db, range, t } = context;
    const history = { from: ALL_DATES.from, to: range.to };
    const balances = await getAccountTotals(db, history);
    const changes = await getAccountTotals(db, range);
    const rows = SHOP_ACCOUNTS.filter((account) => balances[account] !== 0 || changes[account] !== 0).map(
      (account) => ({
        id: account,
        cells: {
          account: t(`accounts.${account}`),
          accountNumber: String(CHART_OF_ACCOUNTS[account].number),
          openingBalance: balances[account] - changes[account],
          netChange: changes[account],
          debit: Math.max(balances[account], 0),
          credit: Math.max(-balances[account], 0),
        },
        target: buildDocumentsTarget({ account, range: history }),
      }),
    );
    return { rows: appendTotal(context, rows, 'account', ['openingBalance', 'netChange', 'debit', 'credit']) };
  },
};
