import { uniqBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { toSqlList, type Db } from '../../database';
import { ALL_DATES, CHART_OF_ACCOUNTS, negate, type IsoDate, type LedgerAccount } from '../../domain';
import {
  buildCursorFilter,
  buildPage,
  PAGE_SIZE,
  requirePermission,
  type Page,
  type ServiceContext,
} from '../framework';
import { getAccountPermission } from './documentAccess';
import { buildDocumentCondition, selectDocumentRows, type DocumentFilter, type DocumentListRow } from './documentRows';

/** SQLite's own name for the index of `documents.id`. */
const PRIMARY_KEY_INDEX = 'sqlite_autoindex_documents_1';

export interface AccountSearch extends DocumentFilter {
  account: LedgerAccount;
  subledgerId?: string;
}

export interface AccountDocumentRow extends DocumentListRow {
  /** In the base currency. Positive on the account's normal side: credit for income, liabilities and equity. */
  accountAmount: number;
}

interface AccountEntry {
  businessDate: IsoDate;
  hlc: number;
  documentId: string;
  baseAmount: number;
}

/** Finds each subledger of `account` with one index seek. `account_balances` lacks those whose balance is zero. */
function selectSubledgerIds(account: LedgerAccount): RawBuilder<string> {
  return sql`WITH RECURSIVE subledgers (id) AS (
    SELECT min(subledgerId) FROM journal_lines WHERE account = ${account}
    UNION ALL
    SELECT (SELECT min(subledgerId) FROM journal_lines WHERE account = ${account} AND subledgerId > subledgers.id)
    FROM subledgers WHERE id IS NOT NULL
  ) SELECT id FROM subledgers`;
}

async function readEntryPage(db: Db, search: AccountSearch): Promise<Page<AccountEntry>> {
  const { account, subledgerId, range = ALL_DATES, cursor } = search;
  const isWholeAccount = subledgerId === undefined;
  const { rows } = await sql<AccountEntry>`
    SELECT businessDate, hlc, documentId, (
      SELECT sum(baseAmount) FROM journal_lines
      WHERE (businessDate, hlc, documentId) = (line.businessDate, line.hlc, line.documentId) AND account = ${account}
        AND ${isWholeAccount ? sql`true` : sql`subledgerId = ${subledgerId}`}
    ) AS baseAmount
    FROM (
      SELECT businessDate, hlc, documentId FROM journal_lines INDEXED BY journal_lines_by_account
      WHERE account = ${account} AND subledgerId IN (${isWholeAccount ? selectSubledgerIds(account) : subledgerId})
        AND businessDate >= ${range.from}
        AND ${cursor ? buildCursorFilter(['businessDate', 'hlc', 'documentId'], '<', cursor) : sql`businessDate <= ${range.to}`}
      ORDER BY businessDate DESC, hlc DESC, documentId DESC LIMIT ${sql.lit(PAGE_SIZE)}
    ) AS line
    ORDER BY businessDate DESC, hlc DESC, documentId DESC`.execute(db);
  const { nextCursor } = buildPage(rows, (row) => [row.businessDate, row.hlc, row.documentId]);
  return { rows: uniqBy(rows, (row) => `${row.businessDate}|${row.hlc}|${row.documentId}`), nextCursor };
}

function toNormalSign(account: LedgerAccount, baseAmount: number): number {
  const { category } = CHART_OF_ACCOUNTS[account];
  return ['income', 'liability', 'equity'].includes(category) ? negate(baseAmount) : baseAmount;
}

/**
 * The documents that posted to an account, newest first. A stock count has one journal entry for each counted item, so
 * entries are summed by document, and a count that spans two pages has a part of its amount on each.
 */
export async function readAccountPage(
  context: ServiceContext,
  search: AccountSearch,
): Promise<Page<AccountDocumentRow>> {
  requirePermission(context.user, getAccountPermission(search.account));
  const condition = await buildDocumentCondition(context, { ...search, range: undefined });
  const rowById = new Map<string, AccountDocumentRow>();
  let cursor = search.cursor ?? null;

  do {
    const entries = await readEntryPage(context.db, { ...search, cursor });
    const documents = await selectDocumentRows(context.db, PRIMARY_KEY_INDEX)
      .where('id', 'in', toSqlList(entries.rows.map((entry) => entry.documentId)))
      .where(condition)
      .execute();
    for (const { documentId, baseAmount } of entries.rows) {
      const document = documents.find(({ id }) => id === documentId);
      const accountAmount = (rowById.get(documentId)?.accountAmount ?? 0) + toNormalSign(search.account, baseAmount);
      if (document) rowById.set(documentId, { ...document, accountAmount });
    }
    cursor = entries.nextCursor;
  } while (cursor && rowById.size < PAGE_SIZE);

  return { rows: [...rowById.values()], nextCursor: cursor };
}
