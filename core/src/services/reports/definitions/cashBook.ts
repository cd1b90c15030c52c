import type { ReportRow } from '../../../domain/reports';
import { ENTRY_KEY_COLUMNS, getEntrySortKey } from '../../documents';
import { buildPage, buildRangeCursorFilter, PAGE_LIMIT, type Page } from '../../framework';
import type { ReportContext, ReportCursor, ReportDefinition, RowSearch } from '../reportDefinition';
import { buildBookFilter, findStartBalance, listBooks, type MoneyBook } from './moneyBooks';
import { buildEntryRow, ENTRY_COLUMNS, selectReportLines, type ReportLine } from './reportLines';

async function loadEntries(
  context: ReportContext,
  book: MoneyBook,
  { cursor, searchText }: RowSearch,
): Promise<Page<ReportLine>> {
  const lines = await selectReportLines(context, searchText);
  const rows = await lines
    .where(buildBookFilter(book))
    .where('amount', '<>', 0)
    .where(buildRangeCursorFilter(ENTRY_KEY_COLUMNS, '>', context.range, cursor?.sortKey))
    .orderBy('businessDate')
    .orderBy('hlc')
    .orderBy('documentId')
    .limit(PAGE_LIMIT)
    .execute();
  return buildPage(rows, getEntrySortKey);
}

async function loadBookPage(
  context: ReportContext,
  book: MoneyBook,
  { cursor, searchText = '' }: RowSearch,
): Promise<Page<ReportRow, ReportCursor>> {
  const bookCells = { account: book.accountName, currency: book.currency };
  const balanceLabels = {
    openingBalance: context.t(book.arrivalTime ? 'lines.arrivedWithDevice' : 'lines.openingBalance'),
    closingBalance: context.t(book.departureTime ? 'lines.leftWithDevice' : 'lines.closingBalance'),
  };
  const buildBalanceRow = (id: 'openingBalance' | 'closingBalance', balance: number): ReportRow => ({
    id: `${book.id}:${id}`,
    emphasis: id === 'openingBalance' ? 'subtotal' : 'total',
    cells: { ...bookCells, document: balanceLabels[id], balance },
  });

  const startBalance = cursor?.runningBalance ?? (await findStartBalance(context, book));
  if (startBalance === null) return { rows: [], nextCursor: null };
  const entries = await loadEntries(context, book, { cursor, searchText });
  // A search skips entries, so its rows have no running balance.
  const showsBalance = searchText.trim() === '';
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
  return {
    rows,
    nextCursor: entries.nextCursor && { sortKey: entries.nextCursor, bookId: book.id, runningBalance: balance },
  };
}

/** The entries of each book in turn, oldest first, between its opening and closing balances. */
export const cashBook: ReportDefinition = {
  columns: [...ENTRY_COLUMNS, 'account', 'currency', 'received', 'paid', 'balance'],
  titleColumn: 'document',
  rowCurrencyColumns: ['received', 'paid', 'balance'],
  async loadPage(context, { cursor, searchText }) {
    const books = await listBooks(context);
    const firstBookIndex = cursor ? books.findIndex(({ id }) => id === cursor.bookId) : 0;
    const rows: ReportRow[] = [];
    for (const book of books.slice(firstBookIndex)) {
      const bookCursor = cursor?.bookId === book.id ? cursor : null;
      const page = await loadBookPage(context, book, { cursor: bookCursor, searchText });
      rows.push(...page.rows);
      if (page.nextCursor) return { rows, nextCursor: page.nextCursor };
    }
    return { rows, nextCursor: null };
  },
};
