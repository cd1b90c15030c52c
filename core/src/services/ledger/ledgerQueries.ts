import { buildBranchFilter, type Db } from '../../database';
import { LEDGER_ACCOUNTS, type Branch, type DateRange, type LedgerAccount } from '../../domain';

/** Base-currency debits less credits of every account. */
export type AccountTotals = Record<LedgerAccount, number>;

export interface CurrencyBalance {
  currency: string;
  amount: number;
  baseAmount: number;
}

/** Sums the months that `range` touches, and subtracts their days that lie outside it. */
export async function getAccountTotals(
  db: Db,
  { from, to }: DateRange,
  branch: Branch | null = null,
): Promise<AccountTotals> {
  const totals = Object.fromEntries(LEDGER_ACCOUNTS.map((account) => [account, 0])) as AccountTotals;
  if (from > to) return totals;
  const [firstMonth, lastMonth] = [from.slice(0, 7), to.slice(0, 7)];
  const months = db
    .selectFrom('monthly_account_totals')
    .select(['account', 'baseAmount'])
    .where(buildBranchFilter(branch))
    .where((builder) => builder.between('month', firstMonth, lastMonth));
  const negatedDays = db
    .selectFrom('daily_account_totals')
    .select((builder) => ['account', builder.neg('baseAmount').as('baseAmount')])
    .where(buildBranchFilter(branch));
  const daysBefore = negatedDays.where('businessDate', '>=', `${firstMonth}-01`).where('businessDate', '<', from);
  const daysAfter = negatedDays.where('businessDate', '>', to).where('businessDate', '<=', `${lastMonth}-31`);
  const rows = await db
    .selectFrom(months.unionAll(daysBefore).unionAll(daysAfter).as('amounts'))
    .select(({ fn }) => ['account', fn.sum<number>('baseAmount').as('total')])
    .groupBy('account')
    .execute();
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
