import { normalizeSearchText } from '@retail/common/text';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { toSqlList, type Db } from '../../database';
import type { AccessRule, IsoDate, StockMoveKind } from '../../domain';
import { expandDocumentNumber } from '../documents';
import {
  buildCursorFilter,
  buildPage,
  buildSearchFilter,
  buildVisibilityFilter,
  defineQuery,
  PAGE_SIZE,
  type Page,
  type PageRequest,
} from '../framework';

/** Whoever works with stock or its reports can browse items and their movements. */
export const VIEW_ITEMS: AccessRule = ['items.manage', 'stock.manage', 'purchases.manage', 'reports.view'];

export interface ItemMovement {
  key: string;
  kind: StockMoveKind;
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
  isVisible: RawBuilder<SqlBool>,
): Promise<RawBuilder<SqlBool>> {
  const text = normalizeSearchText(searchText);
  if (text === '') return sql`true`;
  // A condition on the joined document would read the document of every move.
  return sql`(instr(lower(lotNumber), ${text}) OR move.documentId IN (
    SELECT id FROM documents WHERE ${isVisible} AND (number IN ${toSqlList(await expandDocumentNumber(db, text))}
      OR partyId IN (SELECT id FROM parties WHERE ${buildSearchFilter('searchText', text)}))))`;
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
      .where(await buildMovementFilter(context.db, searchText, visibilityFilter))
      .where(buildCursorFilter(ORDER_COLUMNS, '<', cursor))
      .orderBy(sql.join(ORDER_COLUMNS.map((column) => sql`${sql.ref(column)} DESC`)))
      .limit(PAGE_SIZE)
      .execute();
    const { nextCursor } = buildPage(rows, (row) => [row.businessDate, row.hlc, row.documentId, row.moveIndex]);
    const movements = rows.map(({ hlc, documentId, moveIndex, number, partyId, title, isVisible, ...movement }) => ({
      ...movement,
      key: `${documentId}:${moveIndex}`,
      document: isVisible ? { id: documentId, number, partyName: partyId && title } : null,
    }));
    return { rows: movements, nextCursor };
  },
});
