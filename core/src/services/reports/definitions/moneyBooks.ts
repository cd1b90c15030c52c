import { sortBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { DateRange, MoneyAccountType } from '../../../domain';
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

/** Every book that the report selects, used or not. The owner box is outside the shop's statements. */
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

export function buildBookFilter({ accountType, accountId, currency }: MoneyBook): RawBuilder<boolean> {
  return sql`account = ${accountType} AND subledgerId = ${accountId} AND currency = ${currency}`;
}

function buildEntrySource(book: MoneyBook, range: DateRange): RawBuilder<unknown> {
  return sql`journal_lines INDEXED BY journal_lines_by_account
    WHERE ${buildBookFilter(book)} AND ${buildDateFilter(range)} AND amount <> 0`;
}

/** Null for a book that starts the period empty and has no entry in it. */
export async function findOpeningBalance({ db, range }: ReportContext, book: MoneyBook): Promise<number | null> {
  const { openingBalance, hasEntries } = await db
    .selectFrom('daily_money_totals')
    .select([
      sql<number>`coalesce(sum(amount), 0)`.as('openingBalance'),
      sql<number>`EXISTS (SELECT 1 FROM ${buildEntrySource(book, range)})`.as('hasEntries'),
    ])
    .where(buildBookFilter(book))
    .where('businessDate', '<', range.from)
    .executeTakeFirstOrThrow();
  return openingBalance !== 0 || hasEntries ? openingBalance : null;
}

export async function findBookTotals(context: ReportContext, book: MoneyBook): Promise<BookTotals | null> {
  const openingBalance = await findOpeningBalance(context, book);
  if (openingBalance === null) return null;
  const { rows } = await sql<Pick<BookTotals, 'received' | 'paid'>>`
    SELECT coalesce(sum(max(amount, 0)), 0) AS received, coalesce(sum(max(-amount, 0)), 0) AS paid
    FROM ${buildEntrySource(book, context.range)}`.execute(context.db);
  const { received = 0, paid = 0 } = rows[0] ?? {};
  return { openingBalance, received, paid, balance: openingBalance + received - paid };
}
