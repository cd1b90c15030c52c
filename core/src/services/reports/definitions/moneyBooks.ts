import { sortBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { MoneyAccountType } from '../../../domain';
import { listMasterRecords } from '../../shared';
import type { ReportContext } from '../reportDefinition';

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
export async function listBooks({ db, labels, settings, book }: ReportContext): Promise<MoneyBook[]> {
  const accounts = await listMasterRecords(db, 'moneyAccount', { includeDeleted: true });
  const currencies = await listMasterRecords(db, 'currency', { includeDeleted: true });
  const shopAccounts = accounts.filter(({ type }) => type !== 'ownerBox');
  return sortBy(shopAccounts, [({ type }) => type !== 'cashRegister'])
    .flatMap(({ id, type, name }) =>
      sortBy(currencies, [(currency) => currency.id !== settings.baseCurrency]).map((currency) => ({
        id: `${id}:${currency.id}`,
        accountId: id,
        accountType: type,
        accountName: type === 'cashRegister' ? labels.formatCashRegister(name) : name,
        currency: currency.id,
      })),
    )
    .filter(({ accountId, currency }) => !book || (accountId === book.accountId && currency === book.currency));
}

export function buildBookFilter({ accountType, accountId, currency }: MoneyBook): RawBuilder<boolean> {
  return sql`account = ${accountType} AND subledgerId = ${accountId} AND currency = ${currency}`;
}

/** Works back from the current balance, so it reads no line before the period. Null for an idle, empty book. */
export async function findBookTotals({ db, range }: ReportContext, book: MoneyBook): Promise<BookTotals | null> {
  const { rows } = await sql<Omit<BookTotals, 'balance'>>`
    SELECT
      coalesce((SELECT amount FROM account_balances WHERE ${buildBookFilter(book)}), 0) - coalesce(sum(amount), 0)
        AS openingBalance,
      coalesce(sum(amount) FILTER (WHERE amount > 0 AND businessDate <= ${range.to}), 0) AS received,
      coalesce(-sum(amount) FILTER (WHERE amount < 0 AND businessDate <= ${range.to}), 0) AS paid
    FROM journal_lines INDEXED BY journal_lines_by_account
    WHERE ${buildBookFilter(book)} AND businessDate >= ${range.from}`.execute(db);
  const [totals] = rows;
  if (!totals || Object.values(totals).every((amount) => amount === 0)) return null;
  return { ...totals, balance: totals.openingBalance + totals.received - totals.paid };
}
