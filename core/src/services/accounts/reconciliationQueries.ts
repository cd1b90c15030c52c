import { sumBy } from 'es-toolkit';
import type { Db } from '../../database';
import type { DocumentOf, IsoDate } from '../../domain';
import { ENTRY_DOCUMENT_COLUMNS, findLastKeyedDocument, selectEntryDocuments } from '../documents';
import {
  buildCursorFilter,
  buildPage,
  defineQuery,
  PAGE_LIMIT,
  searchPages,
  type Page,
  type PageRequest,
  type SearchRequest,
  type ServiceContext,
} from '../framework';
import { getAccountBalance } from '../money';
import { getEntrySearchText, type AccountEntry, type BookKey } from './accountBook';
import { listSelectedEntries, loadDraft, type DraftKey, type StatementText } from './reconciliationDraft';

export interface ReconciliationStart {
  previous: DocumentOf<'bankReconciliation'> | null;
  /** The sum of the entries that are already cleared. */
  openingBalance: number;
}

export interface ReconciliationState extends StatementText {
  /** The date of the last reconciled statement. */
  previousDate: IsoDate | null;
  openingBalance: number;
  selectedIds: string[];
  /** `openingBalance` plus the selected entries. */
  clearedBalance: number;
}

export function getReconciliationKeyPrefix({ accountId, currency }: BookKey): string {
  return `bankReconciliation:${accountId}:${currency}:`;
}

export async function loadReconciliationStart(db: Db, book: BookKey): Promise<ReconciliationStart> {
  const { accountId, currency } = book;
  const previous = await findLastKeyedDocument(db, 'bankReconciliation', getReconciliationKeyPrefix(book));
  if (!previous) return { previous, openingBalance: 0 };
  const balance = await getAccountBalance(db, { id: accountId, type: 'bank' }, currency);
  const uncleared = await db
    .selectFrom('uncleared_bank_entries')
    .select(({ fn }) => fn.sum<number | null>('amount').as('amount'))
    .where((builder) => builder.and({ accountId, currency }))
    .executeTakeFirstOrThrow();
  return { previous, openingBalance: balance.amount - (uncleared.amount ?? 0) };
}

/** This device's draft of the book's next reconciliation. */
export const getReconciliationState = defineQuery({
  permission: 'accounts.manage',
  async run({ db }, book: DraftKey): Promise<ReconciliationState> {
    const { previous, openingBalance } = await loadReconciliationStart(db, book);
    const entries = await listSelectedEntries(db, book);
    return {
      ...(await loadDraft(db, book)),
      previousDate: previous?.statementDate ?? null,
      openingBalance,
      selectedIds: entries.map(({ documentId }) => documentId),
      clearedBalance: openingBalance + sumBy(entries, ({ amount }) => amount),
    };
  },
});

async function readUnclearedPage(
  context: ServiceContext,
  { accountId, currency, cursor }: BookKey & PageRequest,
): Promise<Page<AccountEntry>> {
  const rows = await context.db
    .selectFrom('uncleared_bank_entries')
    .innerJoin(await selectEntryDocuments(context), 'document.id', 'documentId')
    .select(['businessDate', 'documentId', 'amount', ...ENTRY_DOCUMENT_COLUMNS])
    .where((builder) => builder.and({ accountId, currency }))
    .where(buildCursorFilter(['businessDate', 'documentId'], '>', cursor))
    .orderBy('businessDate')
    .orderBy('documentId')
    .limit(PAGE_LIMIT)
    .execute();
  return buildPage(rows, (entry) => [entry.businessDate, entry.documentId]);
}

/** The entries that no reconciliation has cleared, oldest first. */
export const listUnclearedEntries = defineQuery({
  permission: 'accounts.manage',
  run: (context, search: BookKey & SearchRequest) =>
    searchPages(search, (cursor) => readUnclearedPage(context, { ...search, cursor }), getEntrySearchText),
});
