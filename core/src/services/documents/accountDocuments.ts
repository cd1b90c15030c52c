import { uniqBy } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { toSqlList, type Db } from '../../database';
import { ALL_DATES, CHART_OF_ACCOUNTS, negate, type LedgerAccount } from '../../domain';
import {
  buildPage,
  buildRangeCursorFilter,
  PAGE_LIMIT,
  PAGE_SIZE,
  requirePermission,
  type Page,
  type ServiceContext,
} from '../framework';
import { getAccountPermission } from './documentAccess';
import {
  buildDocumentCondition,
  DOCUMENT_LIST_COLUMNS,
  type DocumentFilter,
  type DocumentListRow,
} from './documentRows';
import { ENTRY_KEY_COLUMNS, getEntrySortKey, selectEntryLines, type EntryKey } from './journalEntries';

export interface AccountSearch extends DocumentFilter {
  account: LedgerAccount;
  subledgerId?: string;
}

export interface AccountDocumentRow extends DocumentListRow {
  /** In the base currency. Positive on the account's normal side: credit for income, liabilities and equity. */
  accountAmount: number;
}

interface AccountEntry extends EntryKey {
  baseAmount: number;
}

/**
 * The distinct subledger IDs of `account` in `journal_lines`, with one index seek for each. `SELECT DISTINCT` would
 * read every line of the account, and `account_balances` lacks the subledgers whose balance is zero.
 */
function selectSubledgerIds(account: LedgerAccount): RawBuilder<string> {
  return sql`(
    WITH RECURSIVE subledgers (id) AS (
      SELECT min(subledgerId) FROM journal_lines WHERE account = ${account}
      UNION ALL
      SELECT (SELECT min(subledgerId) FROM journal_lines WHERE account = ${account} AND subledgerId > subledgers.id)
      FROM subledgers WHERE id IS NOT NULL
    ) SELECT id FROM subledgers
  )`;
}

/** The journal entries of one page of the account's lines, newest first, each with its whole amount on the account. */
async function readEntryPage(db: Db, search: AccountSearch): Promise<Page<AccountEntry>> {
  const { account, subledgerId, range = ALL_DATES, cursor } = search;
  // `journal_lines_by_account` is sorted by date within a subledger. Given their IDs, SQLite reads one page of each.
  const lines = db
    .selectFrom('journal_lines')
    .select(ENTRY_KEY_COLUMNS)
    .where('account', '=', account)
    .where('subledgerId', 'in', subledgerId === undefined ? selectSubledgerIds(account) : [subledgerId])
    .where(buildRangeCursorFilter(ENTRY_KEY_COLUMNS, '<', range, cursor))
    .orderBy('businessDate', 'desc')
    .orderBy('hlc', 'desc')
    .orderBy('documentId', 'desc')
    .limit(PAGE_LIMIT);
  const rows = await db
    .selectFrom(lines.as('line'))
    .selectAll()
    .select(
      selectEntryLines('line')
        .select(({ fn }) => fn.sum<number>('baseAmount').as('baseAmount'))
        .where((builder) => builder.and(subledgerId === undefined ? { account } : { account, subledgerId }))
        .$asScalar()
        .as('baseAmount'),
    )
    .orderBy('businessDate', 'desc')
    .orderBy('hlc', 'desc')
    .orderBy('documentId', 'desc')
    .execute();
  const { nextCursor } = buildPage(rows, getEntrySortKey);
  return { rows: uniqBy(rows, (row) => getEntrySortKey(row).join()), nextCursor };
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
    const documents = await context.db
      .selectFrom('documents')
      .select(DOCUMENT_LIST_COLUMNS)
      .where('id', 'in', toSqlList(entries.rows.map((entry) => entry.documentId)))
      // The unary plus keeps SQLite from using an index for `condition`, which would read all documents of its types.
      .where(sql<SqlBool>`+(${condition})`)
      .execute();
    const documentById = new Map(documents.map((document) => [document.id, document]));
    for (const { documentId, baseAmount } of entries.rows) {
      const document = documentById.get(documentId);
      const accountAmount = (rowById.get(documentId)?.accountAmount ?? 0) + toNormalSign(search.account, baseAmount);
      if (document) rowById.set(documentId, { ...document, accountAmount });
    }
    cursor = entries.nextCursor;
  } while (cursor && rowById.size < PAGE_SIZE);

  return { rows: [...rowById.values()], nextCursor: cursor };
}
