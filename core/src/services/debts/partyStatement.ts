import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../database';
import { PARTY_ACCOUNTS, type DateRange, type DocumentType, type IsoDate } from '../../domain';
import {
  buildCursorFilter,
  buildPage,
  defineQuery,
  getMasterRecord,
  PAGE_SIZE,
  requirePermission,
  type Page,
  type PageRequest,
  type Query,
} from '../framework';
import { getStatementAccessRule, VIEW_DEBTS } from './debtAccess';

export interface StatementRequest extends PageRequest {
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

function buildLineFilter(
  { partyId, currency }: StatementRequest,
  accounts: readonly string[] = PARTY_ACCOUNTS,
): RawBuilder<unknown> {
  return sql`account IN (${sql.join(accounts)}) AND subledgerId = ${partyId} AND currency = ${currency}`;
}

/** Works back from the current balance, so it reads nothing older than the period. */
async function readOpeningBalance(db: Db, request: StatementRequest): Promise<number> {
  const { partyId, currency, range } = request;
  const { rows } = await sql<{ balance: number }>`
    SELECT (SELECT coalesce(sum(amount), 0) FROM account_balances WHERE ${buildLineFilter(request)}) - (
      SELECT coalesce(sum(amount), 0) FROM daily_party_totals
      WHERE partyId = ${partyId} AND currency = ${currency} AND businessDate >= ${range.from}
    ) AS balance`.execute(db);
  return rows[0]?.balance ?? 0;
}

async function readStatementSummary(db: Db, request: StatementRequest): Promise<StatementSummary> {
  const { from, to } = request.range;
  const { rows } = await sql<Pick<StatementSummary, 'debit' | 'credit'>>`
    SELECT coalesce(sum(max(change, 0)), 0) AS debit, coalesce(sum(max(-change, 0)), 0) AS credit FROM (
      SELECT sum(amount) AS change FROM journal_lines INDEXED BY journal_lines_by_account
      WHERE ${buildLineFilter(request)} AND businessDate BETWEEN ${from} AND ${to} GROUP BY businessDate, hlc, documentId
    )`.execute(db);
  const { debit = 0, credit = 0 } = rows[0] ?? {};
  const openingBalance = await readOpeningBalance(db, request);
  return { openingBalance, debit, credit, closingBalance: openingBalance + debit - credit };
}

/** The documents that changed the balance, oldest first. The cursor carries the running balance. */
async function readStatementPage(db: Db, request: StatementRequest): Promise<Page<StatementRow>> {
  const { range, cursor } = request;
  // One ordered index scan for each account, which SQLite merges and stops after one page.
  const entryQueries = PARTY_ACCOUNTS.map(
    (account) => sql`
      SELECT businessDate, hlc, documentId, (
        SELECT sum(amount) FROM journal_lines
        WHERE (businessDate, hlc, documentId) = (line.businessDate, line.hlc, line.documentId)
          AND ${buildLineFilter(request)}
      ) AS change
      FROM journal_lines AS line INDEXED BY journal_lines_by_account
      WHERE ${buildLineFilter(request, [account])} AND businessDate BETWEEN ${cursor?.[0] ?? range.from} AND ${range.to}
        AND ${buildCursorFilter(['businessDate', 'hlc', 'documentId'], '>', cursor?.slice(0, 3))} AND change <> 0`,
  );
  const { rows: entries } = await sql<Omit<StatementRow, 'balance'>>`
    SELECT documentId, type, number, externalNumber, entry.businessDate, entry.hlc, change AS amount
    FROM (${sql.join(entryQueries, sql` UNION `)} ORDER BY businessDate, hlc, documentId LIMIT ${sql.lit(PAGE_SIZE)}) AS entry
    CROSS JOIN documents ON documents.id = documentId
    ORDER BY entry.businessDate, entry.hlc, documentId`.execute(db);

  let balance = cursor ? Number(cursor[3]) : await readOpeningBalance(db, request);
  const rows = entries.map((entry) => {
    balance += entry.amount;
    return { ...entry, balance };
  });
  return buildPage(rows, (row) => [row.businessDate, row.hlc, row.documentId, row.balance]);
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
