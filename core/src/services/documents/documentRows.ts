import { expressionBuilder, sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Db, DocumentRow, Tables } from '../../database';
import { BUSINESS_DOCUMENT_TYPES, hasPermission, type DateRange, type DocumentType, type User } from '../../domain';
import {
  buildCursorFilter,
  buildPage,
  buildVisibilityFilter,
  PAGE_SIZE,
  type Page,
  type PageRequest,
  type ServiceContext,
} from '../framework';
import { canViewDocumentType } from './documentAccess';

const LIST_COLUMNS = [
  'id',
  'type',
  'status',
  'number',
  'businessDate',
  'hlc',
  'postedAt',
  'title',
  'dueDate',
  'currency',
  'total',
] as const;

export type DocumentListRow = Pick<DocumentRow, (typeof LIST_COLUMNS)[number]>;

/** The first value of `cursor` is a business date. */
export interface DocumentFilter extends PageRequest {
  /** Defaults to every type but voids, audit events and period locks. */
  types?: readonly DocumentType[];
  range?: DateRange;
  /** Null selects the documents that have no party. */
  partyId?: string | null;
  userId?: string;
  shiftId?: string;
  /** Selects the invoices that moved this item's stock. */
  itemId?: string;
}

export type DocumentRowQuery<Row = DocumentListRow> = SelectQueryBuilder<Tables, 'documents', Row>;

export const DOCUMENT_LIST_COLUMNS = LIST_COLUMNS.map((column) => `documents.${column}` as const);

/** The index that reads the fewest rows for `filter`. SQLite has no statistics from which to choose it. */
export function chooseDocumentIndex(user: User, filter: DocumentFilter): string {
  if (filter.shiftId || !hasPermission(user, 'documents.viewAll')) return 'documents_by_shift';
  if (filter.partyId) return 'documents_by_party';
  return filter.userId ? 'documents_by_user' : 'documents_by_type';
}

export function selectDocumentRows(db: Db, indexName: string): DocumentRowQuery {
  // SQLite flattens this subquery. Kysely would put the alias after INDEXED BY, where it is a syntax error.
  const table = sql<DocumentRow>`(SELECT rowid, * FROM documents INDEXED BY ${sql.id(indexName)})`;
  return db.selectFrom(table.as('documents')).select(DOCUMENT_LIST_COLUMNS);
}

/** The condition on the `documents` table that selects what matches `filter` and the user may see. */
export async function buildDocumentCondition(
  context: ServiceContext,
  filter: DocumentFilter = {},
): Promise<Expression<SqlBool>> {
  const builder = expressionBuilder<Tables, 'documents'>();
  const types = filter.types ?? BUSINESS_DOCUMENT_TYPES;
  const viewableTypes = types.filter((type) => canViewDocumentType(context.user, type));
  const conditions = [await buildVisibilityFilter(context), builder('documents.type', 'in', viewableTypes)];
  if (filter.range) {
    // SQLite seeks by only one of two upper bounds, so the range must end where the cursor does.
    const lastDate = String(filter.cursor?.[0] ?? filter.range.to);
    conditions.push(builder.between('documents.businessDate', filter.range.from, lastDate));
  }
  if (filter.partyId === null) conditions.push(builder('documents.partyId', 'is', null));
  for (const column of ['partyId', 'userId', 'shiftId'] as const) {
    if (filter[column]) conditions.push(builder(`documents.${column}`, '=', filter[column]));
  }
  if (filter.itemId)
    conditions.push(sql<SqlBool>`EXISTS (
      SELECT 1 FROM stock_moves AS move WHERE move.itemId = ${filter.itemId}
        AND (move.businessDate, move.hlc, move.documentId) = (documents.businessDate, documents.hlc, documents.id))`);
  return builder.and(conditions);
}

/** Reads one page, newest first. Every index ends with `rowid`, so SQLite stops reading each type after one page. */
export async function readDocumentPage<Row extends DocumentListRow>(
  query: DocumentRowQuery<Row>,
  cursor: PageRequest['cursor'],
): Promise<Page<Row>> {
  const rows = await query
    .select(sql<number>`rowid`.as('rowid'))
    .where(buildCursorFilter(['businessDate', 'hlc', 'rowid'], '<', cursor))
    .orderBy(sql`businessDate DESC, hlc DESC, rowid DESC`)
    .limit(PAGE_SIZE)
    .execute();
  return buildPage(rows as (Row & { rowid: number })[], (row) => [row.businessDate, row.hlc, row.rowid]);
}
