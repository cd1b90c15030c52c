import { orderBy, partition } from 'es-toolkit';
import {
  expressionBuilder,
  sql,
  type AliasedExpression,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { buildBranchFilter, withIndex, type Db, type DocumentRow, type IndexName, type Tables } from '../../database';
import {
  BUSINESS_DOCUMENT_TYPES,
  hasPermission,
  OFFER_TYPES,
  type DateRange,
  type DocumentType,
  type User,
} from '../../domain';
import {
  buildCursorFilter,
  buildPage,
  buildVisibilityFilter,
  isVisibleAfterShift,
  PAGE_LIMIT,
  PAGE_SIZE,
  type Cursor,
  type Page,
  type PageRequest,
  type ServiceContext,
} from '../framework';
import { loadBranch } from '../warehouses';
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
  branchId?: string;
}

export type DocumentRowQuery<Row = DocumentListRow> = SelectQueryBuilder<Tables, 'documents', Row>;

export const DOCUMENT_LIST_COLUMNS = LIST_COLUMNS.map((column) => `documents.${column}` as const);

type FilterIndexName = `documents_by_${'shift' | 'party' | 'user' | 'type'}`;

/** The index that reads the fewest rows for `filter`. SQLite has no statistics from which to choose it. */
export function chooseDocumentIndex(user: User, filter: DocumentFilter): FilterIndexName {
  if (filter.shiftId) return 'documents_by_shift';
  if (!hasPermission(user, 'documents.viewAll'))
    return filter.types?.every(isVisibleAfterShift) ? 'documents_by_user' : 'documents_by_shift';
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
  const conditions = [await buildVisibilityFilter(context, types), builder('documents.type', 'in', viewableTypes)];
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
  if (filter.branchId) conditions.push(buildBranchFilter(await loadBranch(context.db, filter.branchId)));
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

function getRowCursor({ businessDate, hlc, rowid }: DocumentListRow & { rowid: number }): Cursor {
  return [businessDate, hlc, rowid];
}

/**
 * Reads one page, newest first. Ties sort by `rowid` and not by `id`, because `rowid` is the last column of every
 * index: SQLite can then stop after one page of each document type.
 */
export async function readDocumentPage<Row extends DocumentListRow>(
  query: DocumentRowQuery<Row>,
  cursor: PageRequest['cursor'],
): Promise<Page<Row & { rowid: number }>> {
  const rows = await query
    .select(sql<number>`rowid`.as('rowid'))
    .where(buildCursorFilter(['businessDate', 'hlc', 'rowid'], '<', cursor))
    .orderBy(sql`businessDate DESC, hlc DESC, rowid DESC`)
    .limit(PAGE_LIMIT)
    .execute();
  return buildPage(rows as (Row & { rowid: number })[], getRowCursor);
}

export interface ConversionColumn {
  /** The number of the effective sale that converted this quote. Null for an open quote and for other types. */
  convertedNumber: string | null;
}

function selectConvertedNumber(): AliasedExpression<string | null, 'convertedNumber'> {
  const builder = expressionBuilder<Tables, 'documents'>();
  const sale = builder
    .selectFrom('documents as sale')
    .select('sale.number')
    .whereRef('sale.referenceId', '=', 'documents.id')
    .where('sale.type', '=', sql.lit('sale'))
    .where('sale.status', '=', sql.lit('effective'));
  return builder.case().when('documents.type', 'in', OFFER_TYPES).then(sale).end().as('convertedNumber');
}

/**
 * One page of the documents that match `filter` and that the user may see. `selectRows` chooses the index for a filter.
 * A cashier's quotes and their shift's documents have no index in common, so each is read separately.
 */
export async function readVisiblePage<Filter extends DocumentFilter, Row extends DocumentListRow>(
  context: ServiceContext,
  filter: Filter,
  selectRows: (filter: Filter) => DocumentRowQuery<Row> | Promise<DocumentRowQuery<Row>>,
): Promise<Page<Row & ConversionColumn>> {
  const types = filter.types ?? BUSINESS_DOCUMENT_TYPES;
  const typeGroups = hasPermission(context.user, 'documents.viewAll') ? [types] : partition(types, isVisibleAfterShift);
  const rows: (Row & ConversionColumn & { rowid: number })[] = [];
  for (const groupTypes of typeGroups.filter((group) => group.length > 0)) {
    const groupFilter = { ...filter, types: groupTypes };
    const query = (await selectRows(groupFilter))
      .select(selectConvertedNumber())
      .where(await buildDocumentCondition(context, groupFilter));
    rows.push(...(await readDocumentPage(query as DocumentRowQuery<Row & ConversionColumn>, filter.cursor)).rows);
  }
  return buildPage(orderBy(rows, ['businessDate', 'hlc', 'rowid'], ['desc']).slice(0, PAGE_SIZE), getRowCursor);
}
