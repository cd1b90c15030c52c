import { groupBy, sumBy } from 'es-toolkit';
import { toSqlList, type Db, type Tables } from '../../database';
import { negate, type LedgerAccount } from '../../domain';

export type BalanceRow = Tables['account_balances'];

/** The balances of `accounts`: of every subledger, or of `subledgerIds` alone. */
export function loadBalances(
  db: Db,
  accounts: readonly LedgerAccount[],
  subledgerIds?: readonly string[],
): Promise<BalanceRow[]> {
  const query = db.selectFrom('account_balances').selectAll().where('account', 'in', accounts);
  return (subledgerIds ? query.where('subledgerId', 'in', toSqlList(subledgerIds)) : query).execute();
}

/** `after` less `before`, for each subledger and currency whose `amount` differs. */
export function listBalanceChanges(before: readonly BalanceRow[], after: readonly BalanceRow[]): BalanceRow[] {
  const negatedRows = before.map((row) => ({ ...row, amount: negate(row.amount), baseAmount: negate(row.baseAmount) }));
  const groups = groupBy([...after, ...negatedRows], (row) => `${row.subledgerId} ${row.currency}`);
  return Object.values(groups).flatMap((rows) => {
    const amount = sumBy(rows, (row) => row.amount);
    return rows[0] && amount !== 0 ? [{ ...rows[0], amount, baseAmount: sumBy(rows, (row) => row.baseAmount) }] : [];
  });
}
