import { sortBy } from 'es-toolkit';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../../../database';
import type { MoneyAccountType } from '../../../domain';
import { listMasterRecords } from '../../framework';
import type { ReportContext } from '../reportDefinition';
import { buildDateFilter } from '../reportRows';

/** One currency of a cash register or bank account. */
export interface MoneyBook {
  id: string;
  accountId: string;
  accountType: MoneyAccountType;
  accountName: string;
  currency: string;
}

export type BookTotals = Record<'openingBalance' | 'received' | 'paid' | 'balance', number>;

/**
 * Every pair of a shop account and a currency, even without entries, or only `context.book`. Excludes the owner box.
 */
export async function listBooks({ db, t, settings, book }: ReportContext): Promise<MoneyBook[]> {
  const accounts = await listMasterRecords(db, 'moneyAccount', { includeDeleted: true });
  const currencies = await listMasterRecords(db, 'currency', { includeDeleted: true });
  const shopAccounts = accounts.filter(({ type }) => type !== 'ownerBox');
  return sortBy(shopAccounts, [({ type }) => type !== 'cashRegister'])
    .flatMap(({ id, type, name }) =>
      sortBy(currencies, [(currency) => currency.id !== settings.baseCurrency]).map((currency) => ({
        id: `${id}:${currency.id}`,
        accountId: id,
        accountType: type,
        accountName: type === 'cashRegister' ? t('cashRegister', { deviceCode: name }) : name,
        currency: currency.id,
      })),
    )
    .filter(({ accountId, currency }) => !book || (accountId === book.accountId && currency === book.currency));
}

/** A condition on `journal_lines` or `daily_money_totals`. */
export function buildBookFilter({ accountType, accountId, currency }: MoneyBook): Expression<SqlBool> {
  return expressionBuilder<Tables, 'journal_lines'>().and({ account: accountType, subledgerId: accountId, currency });
}

function selectPeriodLines({ db, range }: ReportContext, book: MoneyBook) {
  return db
    .selectFrom('journal_lines')
    .where(buildBookFilter(book))
    .where(buildDateFilter(range))
    .where('amount', '<>', 0);
}

/** Null for a book whose opening balance is zero and that has no entry in the period. */
export async function findOpeningBalance(context: ReportContext, book: MoneyBook): Promise<number | null> {
  const { openingBalance, hasEntries } = await context.db
    .selectFrom('daily_money_totals')
    .select((builder) => [
      sql<number>`coalesce(sum(amount), 0)`.as('openingBalance'),
      builder.exists(selectPeriodLines(context, book).select('amount')).as('hasEntries'),
    ])
    .where(buildBookFilter(book))
    .where('businessDate', '<', context.range.from)
    .executeTakeFirstOrThrow();
  return openingBalance !== 0 || hasEntries ? openingBalance : null;
}

export async function findBookTotals(context: ReportContext, book: MoneyBook): Promise<BookTotals | null> {
  const openingBalance = await findOpeningBalance(context, book);
  if (openingBalance === null) return null;
  const { received, paid } = await selectPeriodLines(context, book)
    .select([
      sql<number>`coalesce(sum(max(amount, 0)), 0)`.as('received'),
      sql<number>`coalesce(sum(max(-amount, 0)), 0)`.as('paid'),
    ])
    .executeTakeFirstOrThrow();
  return { openingBalance, received, paid, balance: openingBalance + received - paid };
}
