import { sql } from 'kysely';
import type { IsoDate, LedgerAccount } from '../domain';
import { REVALUED_ACCOUNTS, type RevaluedBalance } from '../domain/accounts';
import type { Db } from './queryBuilder';

/** A currency's balances at the end of `date`: the current ones less the later lines, so no older line is read. */
export function loadBalancesOnDate(db: Db, currency: string, date: IsoDate): Promise<RevaluedBalance[]> {
  const currentBalances = db
    .selectFrom('account_balances')
    .select(['account', 'amount', 'baseAmount'])
    .where('currency', '=', currency)
    .where('account', 'in', REVALUED_ACCOUNTS);
  const laterReversals = db
    .selectFrom('journal_lines')
    .select((builder) => ['account', builder.neg('amount').as('amount'), builder.neg('baseAmount').as('baseAmount')])
    .where('currency', '=', currency)
    // The unary plus rules out `journal_lines_by_account`, through which SQLite would read the lines of all dates.
    .where(sql<LedgerAccount>`+account`, 'in', REVALUED_ACCOUNTS)
    .where('businessDate', '>', date);
  return db
    .selectFrom(currentBalances.unionAll(laterReversals).as('change'))
    .select(({ fn }) => [
      'account',
      fn.sum<number>('amount').as('amount'),
      fn.sum<number>('baseAmount').as('baseAmount'),
    ])
    .groupBy('account')
    .$narrowType<Pick<RevaluedBalance, 'account'>>()
    .execute();
}

/** The present balances of an effective revaluation's currency at the end of its date. */
export function loadRevaluedBalances(db: Db, documentId: string): Promise<RevaluedBalance[]> {
  return db
    .selectFrom('revalued_balances')
    .select(['account', 'amount', 'baseAmount'])
    .where('documentId', '=', documentId)
    .execute();
}
