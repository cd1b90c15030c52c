import { sql } from 'kysely';
import type { Db } from '../../database';
import { PARTY_ACCOUNTS, type DateRange, type DocumentType, type IsoDate, type PartyAccount } from '../../domain';
import { ENTRY_KEY_COLUMNS, getEntrySortKey, selectEntryLines, type BalanceCursor } from '../documents';
import {
  buildPage,
  buildRangeCursorFilter,
  defineQuery,
  getMasterRecord,
  PAGE_LIMIT,
  requirePermission,
  type Page,
  type PageRequest,
  type Query,
} from '../framework';
import { getStatementAccessRule, VIEW_DEBTS } from './debtAccess';

export interface StatementRequest extends PageRequest<BalanceCursor> {
  partyId: string;
  currency: string;
  range: DateRange;
}

/** Balances are positive when the party owes the shop. `debit` and `credit` are the sums of the period's rows. */
export interface StatementSummary {
  openingBalance: number;
  debit: number;
  credit: number;
  closingBalance: number;
}

export interface StatementRow {
  documentId: string;
  type: DocumentType;
  number: string | null;
  /** The number of a supplier's invoice or of a bounced cheque. */
  externalNumber: string | null;
  businessDate: IsoDate;
  hlc: number;
  /** Positive for a debit. */
  amount: number;
  /** The balance after this row. */
  balance: number;
}

/** The current balance less the changes since `range.from`, so that no row older than the period is read. */
async function readOpeningBalance(db: Db, { partyId, currency, range }: StatementRequest): Promise<number> {
  const { currentBalance, laterChange } = await db
    .selectNoFrom([
      db
        .selectFrom('account_balances')
        .select(({ fn }) => fn.sum<number>('amount').as('amount'))
        .where('account', 'in', PARTY_ACCOUNTS)
        .where((builder) => builder.and({ subledgerId: partyId, currency }))
        .as('currentBalance'),
      db
        .selectFrom('daily_party_totals')
        .select(({ fn }) => fn.sum<number>('amount').as('amount'))
        .where((builder) => builder.and({ partyId, currency }))
        .where('businessDate', '>=', range.from)
        .as('laterChange'),
    ])
    .executeTakeFirstOrThrow();
  return (currentBalance ?? 0) - (laterChange ?? 0);
}

async function readStatementSummary(db: Db, request: StatementRequest): Promise<StatementSummary> {
  const { partyId, currency, range } = request;
  const entries = db
    .selectFrom('journal_lines')
    .select(({ fn }) => fn.sum<number>('amount').as('amount'))
    .where('account', 'in', PARTY_ACCOUNTS)
    .where((builder) => builder.and({ subledgerId: partyId, currency }))
    .where((builder) => builder.between('businessDate', range.from, range.to))
    .groupBy(ENTRY_KEY_COLUMNS);
  const { debit, credit } = await db
    .selectFrom(entries.as('entry'))
    .select([
      sql<number>`coalesce(sum(max(amount, 0)), 0)`.as('debit'),
      sql<number>`coalesce(sum(max(-amount, 0)), 0)`.as('credit'),
    ])
    .executeTakeFirstOrThrow();
  const openingBalance = await readOpeningBalance(db, request);
  return { openingBalance, debit, credit, closingBalance: openingBalance + debit - credit };
}

/** The entries after the cursor that have a line on `account`. `amount` is the entry's sum over both party accounts. */
function selectAccountEntries(db: Db, { partyId, currency, range, cursor }: StatementRequest, account: PartyAccount) {
  const partyFilter = { subledgerId: partyId, currency };
  const entryAmount = selectEntryLines('line')
    .select(({ fn }) => fn.sum<number>('amount').as('amount'))
    .where('account', 'in', PARTY_ACCOUNTS)
    .where((builder) => builder.and(partyFilter))
    .$asScalar();
  return db
    .selectFrom('journal_lines as line')
    .select([...ENTRY_KEY_COLUMNS, entryAmount.as('amount')])
    .where((builder) => builder.and({ account, ...partyFilter }))
    .where(buildRangeCursorFilter(ENTRY_KEY_COLUMNS, '>', range, cursor?.sortKey))
    .where(entryAmount, '<>', 0);
}

/** The documents that changed the balance, oldest first. */
async function readStatementPage(db: Db, request: StatementRequest): Promise<Page<StatementRow, BalanceCursor>> {
  // Each side of the union is an ordered index scan, so SQLite merges them and stops after one page.
  const pageEntries = PARTY_ACCOUNTS.map((account) => selectAccountEntries(db, request, account))
    .reduce((union, accountEntries) => union.union(accountEntries))
    .orderBy('businessDate')
    .orderBy('hlc')
    .orderBy('documentId')
    .limit(PAGE_LIMIT);
  const entries = await db
    .selectFrom(pageEntries.as('entry'))
    .innerJoin('documents', 'documents.id', 'documentId')
    .selectAll('entry')
    .select(['type', 'number', 'externalNumber'])
    .orderBy('entry.businessDate')
    .orderBy('entry.hlc')
    .orderBy('documentId')
    .execute();

  const rows: StatementRow[] = [];
  let runningBalance = request.cursor?.runningBalance ?? (await readOpeningBalance(db, request));
  for (const entry of entries) {
    runningBalance += entry.amount;
    rows.push({ ...entry, balance: runningBalance });
  }
  return buildPage(rows, (lastRow) => ({ sortKey: getEntrySortKey(lastRow), runningBalance }));
}

function defineStatementQuery<Result>(
  readResult: (db: Db, request: StatementRequest) => Promise<Result>,
): Query<StatementRequest, Result> {
  return defineQuery({
    permission: VIEW_DEBTS,
    async run({ db, user }, request: StatementRequest) {
      requirePermission(user, getStatementAccessRule(await getMasterRecord(db, 'party', request.partyId)));
      return readResult(db, request);
    },
  });
}

export const getStatementSummary = defineStatementQuery(readStatementSummary);
export const listStatementRows = defineStatementQuery(readStatementPage);
