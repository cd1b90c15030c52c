import { expressionBuilder, sql, type AliasedExpression, type SelectQueryBuilder } from 'kysely';
import type { DocumentRow, Tables } from '../../database';
import { buildVisibilityFilter, type Cursor, type ServiceContext } from '../framework';

/** The columns of `journal_lines` that identify a journal entry, in the order in which entries are listed. */
export const ENTRY_KEY_COLUMNS = ['businessDate', 'hlc', 'documentId'] as const;

export type EntryKey = Pick<Tables['journal_lines'], (typeof ENTRY_KEY_COLUMNS)[number]>;

export function getEntrySortKey(entry: EntryKey): Cursor {
  return ENTRY_KEY_COLUMNS.map((column) => entry[column]);
}

/** A correlated subquery: the lines of the journal entry whose `EntryKey` is in the outer query's table `alias`. */
export function selectEntryLines(alias: string): SelectQueryBuilder<Tables, 'journal_lines', object> {
  return expressionBuilder<Tables>()
    .selectFrom('journal_lines')
    .where((builder) =>
      builder.and(ENTRY_KEY_COLUMNS.map((column) => builder(column, '=', sql.ref<never>(`${alias}.${column}`)))),
    );
}

/** The cursor of a list of journal entries that shows a running balance. */
export interface BalanceCursor {
  /** The sort key of the page's last entry. */
  sortKey: Cursor;
  /** The balance between the page's last entry and the next page's first. */
  runningBalance: number;
}

/** The document of a journal entry. For one that the user may not open, `title` and `externalNumber` are null. */
export interface EntryDocument extends Pick<DocumentRow, 'type' | 'status' | 'number' | 'title' | 'externalNumber'> {
  /** 1 if the user may open the document, and 0 otherwise. */
  isVisible: number;
}

export const ENTRY_DOCUMENT_COLUMNS = ['type', 'status', 'number', 'title', 'externalNumber', 'isVisible'] as const;

/** A table to join on `document.id`. It includes hidden documents, because a balance must include their amounts. */
export async function selectEntryDocuments(
  context: ServiceContext,
): Promise<AliasedExpression<EntryDocument & { id: string }, 'document'>> {
  const isVisible = await buildVisibilityFilter(context);
  return context.db
    .selectFrom('documents')
    .select((builder) => [
      'id',
      'type',
      'status',
      'number',
      builder.case().when(isVisible).thenRef('title').end().as('title'),
      builder.case().when(isVisible).thenRef('externalNumber').end().as('externalNumber'),
      sql<number>`${isVisible}`.as('isVisible'),
    ])
    .as('document');
}
