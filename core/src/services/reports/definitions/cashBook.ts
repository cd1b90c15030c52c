import { sql } from 'kysely';
import type { Tables } from '../../../database';
import type { ReportRow } from '../../../domain/reports';
import { buildCursorFilter, buildPage, PAGE_SIZE, type Cursor, type Page } from '../../framework';
import type { ReportContext, ReportDefinition, RowSearch } from '../reportDefinition';
import { buildDocumentJoin, buildEntryRow, ENTRY_COLUMNS, type EntryDocument } from './entryDocument';
import { buildBookFilter, findOpeningBalance, listBooks, type MoneyBook } from './moneyBooks';

type BookEntry = Pick<Tables['journal_lines'], 'hlc' | 'amount'> & EntryDocument;

/** Where a page starts: the book, its running balance, and the key of the entry before the page. */
type BookCursor = readonly [bookId: string, balance: number, ...entryKey: Cursor];

const KEY_COLUMNS = ['businessDate', 'hlc', 'documentId'] as const;

async function loadEntries(
  context: ReportContext,
  book: MoneyBook,
  { cursor, searchText }: RowSearch,
): Promise<Page<BookEntry>> {
  const { from, to } = context.range;
  const { rows } = await sql<BookEntry>`
    SELECT businessDate, hlc, documentId, amount, type, number, title, isVisible
    FROM journal_lines INDEXED BY journal_lines_by_account ${await buildDocumentJoin(context, searchText)}
    WHERE ${buildBookFilter(book)} AND amount <> 0 AND businessDate <= ${to}
      AND ${cursor ? buildCursorFilter(KEY_COLUMNS, '>', cursor) : sql`businessDate >= ${from}`}
    ORDER BY ${sql.raw(KEY_COLUMNS.join())} LIMIT ${sql.lit(PAGE_SIZE)}`.execute(context.db);
  return buildPage(rows, (entry) => KEY_COLUMNS.map((column) => entry[column]));
}

async function loadBookPage(
  context: ReportContext,
  book: MoneyBook,
  cursor: BookCursor | null,
  searchText: string,
): Promise<Page<ReportRow>> {
  const bookCells = { account: book.accountName, currency: book.currency };
  const buildBalanceRow = (id: 'openingBalance' | 'closingBalance', balance: number): ReportRow => ({
    id: `${book.id}:${id}`,
    emphasis: id === 'openingBalance' ? 'subtotal' : 'total',
    cells: { ...bookCells, document: context.t(`lines.${id}`), balance },
  });

  const startBalance = cursor ? cursor[1] : await findOpeningBalance(context, book);
  if (startBalance === null) return { rows: [], nextCursor: null };
  const entries = await loadEntries(context, book, { cursor: cursor?.slice(2), searchText });
  // A search skips entries, so its rows have no running balance.
  const showsBalance = searchText === '';
  const rows = showsBalance && !cursor ? [buildBalanceRow('openingBalance', startBalance)] : [];
  let balance = startBalance;
  for (const entry of entries.rows) {
    balance += entry.amount;
    rows.push(
      buildEntryRow(context, `${book.id}:${entry.documentId}`, entry, {
        ...bookCells,
        received: Math.max(entry.amount, 0),
        paid: Math.max(-entry.amount, 0),
        balance: showsBalance ? balance : undefined,
      }),
    );
  }
  if (showsBalance && !entries.nextCursor) rows.push(buildBalanceRow('closingBalance', balance));
  return { rows, nextCursor: entries.nextCursor && [book.id, balance, ...entries.nextCursor] };
}

/** The entries of each book in turn, oldest first, between its opening and closing balances. */
export const cashBook: ReportDefinition = {
  columns: [...ENTRY_COLUMNS, 'account', 'currency', 'received', 'paid', 'balance'],
  titleColumn: 'document',
  rowCurrencyColumns: ['received', 'paid', 'balance'],
  async loadPage(context, search) {
    const cursor = (search.cursor ?? null) as BookCursor | null;
    const books = await listBooks(context);
    const rows: ReportRow[] = [];
    for (const book of books.slice(cursor ? books.findIndex(({ id }) => id === cursor[0]) : 0)) {
      const page = await loadBookPage(
        context,
        book,
        cursor?.[0] === book.id ? cursor : null,
        search.searchText?.trim() ?? '',
      );
      rows.push(...page.rows);
      if (page.nextCursor) return { rows, nextCursor: page.nextCursor };
    }
    return { rows, nextCursor: null };
  },
};
