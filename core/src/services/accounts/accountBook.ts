import type { Db, Tables } from '../../database';
import { ALL_DATES, type DateRange, type IsoDate } from '../../domain';
import {
  ENTRY_DOCUMENT_COLUMNS,
  ENTRY_KEY_COLUMNS,
  getEntrySortKey,
  selectEntryDocuments,
  type BalanceCursor,
  type EntryDocument,
} from '../documents';
import {
  buildPage,
  buildRangeCursorFilter,
  defineQuery,
  PAGE_LIMIT,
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

export interface AccountEntry extends EntryDocument {
  businessDate: IsoDate;
  documentId: string;
  amount: number;
}

export interface BookEntry extends AccountEntry {
  hlc: number;
  /** The balance after this entry. */
  balance: number;
}

type BookSearch = BookKey & SearchRequest<BalanceCursor> & { range?: DateRange };
type Subledger = Pick<Tables['journal_lines'], 'account' | 'subledgerId' | 'currency'>;

export function getEntrySearchText({ number, title, externalNumber }: AccountEntry): string {
  return [number, title, externalNumber].join(' ');
}

/** The balance at the end of `date`: the current balance less the later changes, so that no older row is read. */
async function getClosingBalance(db: Db, subledger: Subledger, date: IsoDate): Promise<number> {
  // `daily_money_totals` has no rows for the owner box.
  const changeTable = subledger.account === 'ownerBox' ? 'journal_lines' : 'daily_money_totals';
  const { currentBalance, laterChange } = await db
    .selectNoFrom([
      db
        .selectFrom('account_balances')
        .select('amount')
        .where((builder) => builder.and(subledger))
        .as('currentBalance'),
      db
        .selectFrom(changeTable)
        .select(({ fn }) => fn.sum<number>('amount').as('amount'))
        .where((builder) => builder.and(subledger))
        .where('businessDate', '>', date)
        .as('laterChange'),
    ])
    .executeTakeFirstOrThrow();
  return (currentBalance ?? 0) - (laterChange ?? 0);
}

async function readBookPage(context: ServiceContext, search: BookSearch): Promise<Page<BookEntry, BalanceCursor>> {
  const { db } = context;
  const { accountId, currency, range = ALL_DATES, cursor } = search;
  const account = await getVisibleAccount(context, accountId);
  const subledger = { account: account.type, subledgerId: accountId, currency };
  const rows = await db
    .selectFrom('journal_lines')
    .innerJoin(await selectEntryDocuments(context), 'document.id', 'documentId')
    .select([...ENTRY_KEY_COLUMNS, 'amount', ...ENTRY_DOCUMENT_COLUMNS])
    .where((builder) => builder.and(subledger))
    .where('amount', '<>', 0)
    .where(buildRangeCursorFilter(ENTRY_KEY_COLUMNS, '<', range, cursor?.sortKey))
    .orderBy('businessDate', 'desc')
    .orderBy('hlc', 'desc')
    .orderBy('documentId', 'desc')
    .limit(PAGE_LIMIT)
    .execute();

  const entries: BookEntry[] = [];
  let runningBalance = cursor?.runningBalance ?? (await getClosingBalance(db, subledger, range.to));
  for (const row of rows) {
    entries.push({ ...row, balance: runningBalance });
    runningBalance -= row.amount;
  }
  return buildPage(entries, (lastEntry) => ({ sortKey: getEntrySortKey(lastEntry), runningBalance }));
}

/** A book's entries, newest first. */
export const listBookEntries = defineQuery({
  permission: 'accounts.manage',
  run: (context, search: BookSearch): Promise<Page<BookEntry, BalanceCursor>> =>
    searchPages(search, (cursor) => readBookPage(context, { ...search, cursor }), getEntrySearchText),
});
