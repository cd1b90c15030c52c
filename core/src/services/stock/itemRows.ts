import { toSqlList, type Db } from '../../database';
import { buildPage, type Page, type PageRequest } from '../framework';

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
export const ITEM_COLUMNS = [
  'items.id as itemId',
  'items.name as itemName',
  'items.searchText',
  'items.baseUnitName as unitName',
] as const;

/** For a query that is sorted by `searchText` and item ID. */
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
