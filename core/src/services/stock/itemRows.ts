import { sql, type RawBuilder } from 'kysely';
import { toSqlList, type Db } from '../../database';
import { buildCursorFilter, buildPage, buildSearchFilter, PAGE_SIZE, type Page, type PageRequest } from '../framework';

export interface StockSearch extends PageRequest {
  searchText?: string;
}

export interface ItemQuantityRow {
  itemId: string;
  itemName: string;
  searchText: string;
  /** The base unit. */
  unitName: string;
  quantityThousandths: number;
}

/** The columns of `ItemQuantityRow` that the `items` table supplies. */
export const ITEM_COLUMNS = sql`items.id AS itemId, name AS itemName, searchText, baseUnitName AS unitName`;

/** Ends a `WHERE` clause on `items`: applies the search and selects one page in order of name. */
export function buildItemPageClause({ searchText, cursor }: StockSearch): RawBuilder<unknown> {
  return sql`
    ${buildSearchFilter('searchText', searchText)} AND ${buildCursorFilter(['searchText', 'items.id'], '>', cursor)}
    ORDER BY searchText, items.id LIMIT ${sql.lit(PAGE_SIZE)}`;
}

export function buildItemPage<Row extends ItemQuantityRow>(rows: Row[]): Page<Row> {
  return buildPage(rows, (row) => [row.searchText, row.itemId]);
}

/** The name is empty for an item whose record has not synced yet. */
export async function loadBaseUnitNames(db: Db, itemIds: readonly string[]): Promise<(itemId: string) => string> {
  const rows = await db
    .selectFrom('items')
    .select(['id', 'baseUnitName'])
    .where('id', 'in', toSqlList(itemIds))
    .execute();
  const unitNames = new Map(rows.map((row) => [row.id, row.baseUnitName]));
  return (itemId) => unitNames.get(itemId) ?? '';
}
