import { normalizeSearchText } from '@retail/common/text';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { toSqlList, type Db, type StockMoveRow } from '../../database';
import type { AccessRule, IsoDate, StockMoveKind } from '../../domain';
import { expandDocumentNumber } from '../documents';
import {
  buildCursorFilter,
  buildPage,
  buildSearchFilter,
  buildVisibilityFilter,
  defineQuery,
  PAGE_LIMIT,
  type Page,
  type PageRequest,
} from '../framework';

/** Any one of these permissions allows browsing items and their movements. */
export const VIEW_ITEMS: AccessRule = ['items.manage', 'stock.manage', 'purchases.manage', 'reports.view'];

/** A `countAdjustment` moves nothing itself: its count's quantity includes it. */
type ListedMoveKind = Exclude<StockMoveKind, 'countAdjustment'>;

export interface ItemMovement {
  key: string;
  kind: ListedMoveKind;
  businessDate: IsoDate;
  postedAt: number;
  warehouseId: string;
  lotNumber: string;
  quantityThousandths: number;
  /** The item's quantity over all warehouses after this move. */
  balanceThousandths: number;
  /** Null when the user may not see the document. */
  document: { id: string; number: string | null; partyName: string | null } | null;
}

const ORDER_COLUMNS = ['move.businessDate', 'move.hlc', 'move.documentId', 'move.moveIndex'] as const;

interface MovementSearch extends PageRequest {
  itemId: string;
  searchText?: string;
}

/** Matches the lot of any move, and the number and party of a document that the user may see. */
async function buildMovementFilter(
  db: Db,
  searchText: string,
  isVisible: Expression<SqlBool>,
): Promise<Expression<SqlBool>> {
  const text = normalizeSearchText(searchText);
  if (text === '') return sql`true`;
  const numbers = await expandDocumentNumber(db, text);
  const partyIds = db.selectFrom('parties').select('id').where(buildSearchFilter('searchText', text));
  // A subquery finds the documents by index. A condition on the joined table would read the document of every move.
  const documentIds = db
    .selectFrom('documents')
    .select('id')
    .where(isVisible)
    .where((builder) => builder('number', 'in', toSqlList(numbers)).or('partyId', 'in', partyIds));
  const builder = expressionBuilder<{ move: StockMoveRow }, 'move'>();
  return builder.or([
    sql<SqlBool>`instr(lower(move.lotNumber), ${text})`,
    builder('move.documentId', 'in', documentIds),
  ]);
}

/** Newest first. */
export const listItemMovements = defineQuery({
  permission: VIEW_ITEMS,
  usesSnapshot: ({ searchText }: MovementSearch) => !!searchText,
  async run(context, { itemId, searchText = '', cursor }: MovementSearch): Promise<Page<ItemMovement>> {
    const visibilityFilter = await buildVisibilityFilter(context);
    const rows = await context.db
      .selectFrom('stock_moves as move')
      .innerJoin('documents', 'documents.id', 'move.documentId')
      .select(ORDER_COLUMNS)
      .select([
        'kind',
        'warehouseId',
        'lotNumber',
        'quantityThousandths',
        'balanceThousandths',
        'postedAt',
        'number',
        'partyId',
        'title',
      ])
      .select(visibilityFilter.as('isVisible'))
      .where('itemId', '=', itemId)
      .where('kind', '<>', sql.lit('countAdjustment'))
      // A merge's other moves only settle batches.
      .where((builder) => builder('kind', '<>', sql.lit('merge')).or('moveIndex', '=', 0))
      .where((builder) => builder('kind', '<>', 'transitLoss').or('quantityThousandths', '<>', 0))
      .$narrowType<{ kind: ListedMoveKind }>()
      .where(await buildMovementFilter(context.db, searchText, visibilityFilter))
      .where(buildCursorFilter(ORDER_COLUMNS, '<', cursor))
      .orderBy('move.businessDate', 'desc')
      .orderBy('move.hlc', 'desc')
      .orderBy('move.documentId', 'desc')
      .orderBy('move.moveIndex', 'desc')
      .limit(PAGE_LIMIT)
      .execute();
    const { nextCursor } = buildPage(rows, (row) => [row.businessDate, row.hlc, row.documentId, row.moveIndex]);
    const movements = rows.map(({ hlc, documentId, moveIndex, number, partyId, title, isVisible, ...movement }) => ({
      ...movement,
      key: `${documentId}:${moveIndex}`,
      document: isVisible ? { id: documentId, number, partyName: partyId === null ? null : title } : null,
    }));
    return { rows: movements, nextCursor };
  },
});
