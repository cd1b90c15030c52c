import { expressionBuilder, sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { withIndex, type Db, type DocumentRow, type IndexName, type Tables } from '../../database';
import { BUSINESS_DOCUMENT_TYPES, hasPermission, type DateRange, type DocumentType, type User } from '../../domain';
import {
  buildCursorFilter,
  buildPage,
  buildVisibilityFilter,
  PAGE_LIMIT,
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

type FilterIndexName = `documents_by_${'shift' | 'party' | 'user' | 'type'}`;

/** The index that reads the fewest rows for `filter`. SQLite has no statistics from which to choose it. */
export function chooseDocumentIndex(user: User, filter: DocumentFilter): FilterIndexName {
  if (filter.shiftId || !hasPermission(user, 'documents.viewAll')) return 'documents_by_shift';
  if (filter.partyId) return 'documents_by_party';
  return filter.userId ? 'documents_by_user' : 'documents_by_type';
}

export function selectDocumentRows(db: Db, indexName: IndexName): DocumentRowQuery {
  return db.selectFrom(withIndex('documents', indexName)).select(DOCUMENT_LIST_COLUMNS);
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
    // Given both `range.to` and the cursor as upper bounds, SQLite would seek to `range.to` and reread earlier pages.
    const [cursorDate] = filter.cursor ?? [];
    conditions.push(
      builder.between('documents.businessDate', filter.range.from, String(cursorDate ?? filter.range.to)),
    );
  }
  if (filter.partyId === null) conditions.push(builder('documents.partyId', 'is', null));
  for (const column of ['partyId', 'userId', 'shiftId'] as const) {
    if (filter[column]) conditions.push(builder(`documents.${column}`, '=', filter[column]));
  }
  if (filter.itemId) {
    const itemMoves = builder
      .selectFrom('stock_moves as move')
      .select('move.itemId')
      .where('move.itemId', '=', filter.itemId)
      .whereRef('move.businessDate', '=', 'documents.businessDate')
      .whereRef('move.hlc', '=', 'documents.hlc')
      .whereRef('move.documentId', '=', 'documents.id');
    conditions.push(builder.exists(itemMoves));
  }
  return builder.and(conditions);
}

/**
 * Reads one page, newest first. Ties sort by `rowid` and not by `id`, because `rowid` is the last column of every
 * index: SQLite can then stop after one page of each document type.
 */
export async function readDocumentPage<Row extends DocumentListRow>(
  query: DocumentRowQuery<Row>,
  cursor: PageRequest['cursor'],
): Promise<Page<Row>> {
  const rows = await query
    .select(sql<number>`rowid`.as('rowid'))
    .where(buildCursorFilter(['businessDate', 'hlc', 'rowid'], '<', cursor))
    .orderBy(sql`businessDate DESC, hlc DESC, rowid DESC`)
    .limit(PAGE_LIMIT)
    .execute();
  return buildPage(rows as (Row & { rowid: number })[], (row) => [row.businessDate, row.hlc, row.rowid]);
}
