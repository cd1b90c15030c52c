import { sql, type RawBuilder } from 'kysely';
import type { DocumentRow } from '../../database';
import { ALL_DATES, type DateRange } from '../../domain';
import {
  buildCursorFilter,
  buildPage,
  buildVisibilityFilter,
  defineQuery,
  PAGE_SIZE,
  searchPages,
  type Page,
  type SearchRequest,
  type ServiceContext,
} from '../framework';
import { getVisibleAccount } from './accountQueries';

/** One currency of a money account. */
export interface BookKey {
  accountId: string;
  currency: string;
}

/** `isVisible` is 0, and `title` and `externalNumber` null, for a document that the user may not open. */
export interface AccountEntry extends Pick<
  DocumentRow,
  'businessDate' | 'type' | 'status' | 'number' | 'title' | 'externalNumber'
> {
  documentId: string;
  isVisible: number;
  amount: number;
}

export interface BookEntry extends AccountEntry {
  hlc: number;
  /** After this entry. */
  balance: number;
}

/** Joins the document columns of `AccountEntry` to a table that has `documentId`. */
export async function buildEntryJoin(context: ServiceContext): Promise<RawBuilder<unknown>> {
  const isVisible = await buildVisibilityFilter(context);
  return sql`CROSS JOIN (
    SELECT id, type, status, number, iif(${isVisible}, title, NULL) AS title,
      iif(${isVisible}, externalNumber, NULL) AS externalNumber, ${isVisible} AS isVisible FROM documents
  ) ON id = documentId`;
}

export function getEntrySearchText({ number, title, externalNumber }: AccountEntry): string {
  return [number, title, externalNumber].join(' ');
}

type BookSearch = BookKey & SearchRequest & { range?: DateRange };

/** Balances work back from the current one, and the cursor starts with the next. */
async function readBookPage(context: ServiceContext, search: BookSearch): Promise<Page<BookEntry>> {
  const { accountId, currency, range = ALL_DATES, cursor } = search;
  const account = await getVisibleAccount(context, accountId);
  const bookFilter = sql`account = ${account.type} AND subledgerId = ${accountId} AND currency = ${currency}`;
  const lines = sql`journal_lines INDEXED BY journal_lines_by_account`;

  async function getClosingBalance(): Promise<number> {
    const changes = account.type === 'ownerBox' ? lines : sql`daily_money_totals`;
    const { rows } = await sql<{ balance: number | null }>`
        SELECT sum(amount) AS balance FROM (
          SELECT amount FROM account_balances WHERE ${bookFilter}
          UNION ALL SELECT -amount FROM ${changes} WHERE ${bookFilter} AND businessDate > ${range.to}
        )`.execute(context.db);
    return rows[0]?.balance ?? 0;
  }

  const upperBound = cursor
    ? buildCursorFilter(['businessDate', 'hlc', 'documentId'], '<', cursor.slice(1))
    : sql`businessDate <= ${range.to}`;
  const { rows } = await sql<Omit<BookEntry, 'balance'>>`
      SELECT businessDate, hlc, documentId, amount, type, status, number, title, externalNumber, isVisible
      FROM ${lines} ${await buildEntryJoin(context)}
      WHERE ${bookFilter} AND amount <> 0 AND businessDate >= ${range.from} AND ${upperBound}
      ORDER BY businessDate DESC, hlc DESC, documentId DESC LIMIT ${sql.lit(PAGE_SIZE)}`.execute(context.db);

  const entries: BookEntry[] = [];
  let balance = cursor ? Number(cursor[0]) : await getClosingBalance();
  for (const row of rows) {
    entries.push({ ...row, balance });
    balance -= row.amount;
  }
  return buildPage(entries, (entry) => [balance, entry.businessDate, entry.hlc, entry.documentId]);
}

/** A book's entries, newest first. */
export const listBookEntries = defineQuery({
  permission: 'accounts.manage',
  run: (context, search: BookSearch): Promise<Page<BookEntry>> =>
    searchPages(search, (cursor) => readBookPage(context, { ...search, cursor }), getEntrySearchText),
});
