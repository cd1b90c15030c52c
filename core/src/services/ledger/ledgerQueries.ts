import { sql } from 'kysely';
import type { Db } from '../../database';
import { LEDGER_ACCOUNTS, type DateRange, type LedgerAccount } from '../../domain';

/** Base-currency debits less credits of every account. */
export type AccountTotals = Record<LedgerAccount, number>;

export interface CurrencyBalance {
  currency: string;
  amount: number;
  baseAmount: number;
}

/** Sums the months that `range` touches, and subtracts their days that lie outside it. */
export async function getAccountTotals(db: Db, { from, to }: DateRange): Promise<AccountTotals> {
  const [firstMonth, lastMonth] = [from.slice(0, 7), to.slice(0, 7)];
  const { rows } = await sql<{ account: LedgerAccount; total: number }>`
    SELECT account, sum(baseAmount) AS total FROM (
      SELECT account, baseAmount FROM monthly_account_totals WHERE month BETWEEN ${firstMonth} AND ${lastMonth}
      UNION ALL SELECT account, -baseAmount FROM daily_account_totals
        WHERE businessDate >= ${`${firstMonth}-01`} AND businessDate < ${from}
      UNION ALL SELECT account, -baseAmount FROM daily_account_totals
        WHERE businessDate > ${to} AND businessDate <= ${`${lastMonth}-31`}
    ) WHERE ${from} <= ${to} GROUP BY account`.execute(db);
  const totals = Object.fromEntries(LEDGER_ACCOUNTS.map((account) => [account, 0])) as AccountTotals;
  for (const { account, total } of rows) totals[account] = total;
  return totals;
}

/** The current balance of a party or a money account in each currency, summed over `accounts`. Debits are positive. */
export function getSubledgerBalances(
  db: Db,
  accounts: readonly LedgerAccount[],
  subledgerId: string,
): Promise<CurrencyBalance[]> {
  return db
    .selectFrom('account_balances')
    .select(({ fn }) => [
      'currency',
      fn.sum<number>('amount').as('amount'),
      fn.sum<number>('baseAmount').as('baseAmount'),
    ])
    .where('account', 'in', accounts)
    .where('subledgerId', '=', subledgerId)
    .groupBy('currency')
    .orderBy('currency')
    .execute();
}
