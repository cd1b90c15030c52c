import { sql } from 'kysely';
import { hasPermission, type Warehouse } from '../../domain';
import { selectBatchQuantity } from '../batches';
import {
  buildCursorFilter,
  buildSearchFilter,
  defineQuery,
  getMasterRecord,
  PAGE_LIMIT,
  type Cursor,
  type Page,
  type ServiceContext,
} from '../framework';
import { buildItemPage, ITEM_COLUMNS, type ItemQuantityRow, type StockSearch } from './itemRows';

export interface WarehouseItem extends ItemQuantityRow {
  isActive: boolean;
  /** At the item's average cost. Null for a user without `costs.view`. */
  value: number | null;
}

export interface WarehouseTotals {
  itemCount: number;
  /** The sum of the items' values. Null for a user without `costs.view`. */
  value: number | null;
}

/**
 * The value of `quantityThousandths`, in a query that joins `item_balances`. An item's whole stock takes its book
 * value, so the only warehouse of a shop equals the inventory account.
 */
const STOCK_VALUE = sql<number>`CASE
  WHEN quantityThousandths = balanceThousandths THEN balanceValue
  WHEN averageThousandths = 0 THEN 0
  ELSE CAST(round(CAST(averageValue AS REAL) * quantityThousandths / averageThousandths) AS INTEGER) END`;

function redactValue({ user }: ServiceContext, value: number): number | null {
  return hasPermission(user, 'costs.view') ? value : null;
}

/** The items whose quantity in a warehouse is not zero, inactive and deleted ones included, in order of name. */
async function loadWarehouseItems(
  context: ServiceContext,
  { warehouseId, searchText, cursor }: StockSearch & { warehouseId: string },
): Promise<Page<WarehouseItem>> {
  const { db } = context;
  const quantity = selectBatchQuantity().where('warehouseId', '=', warehouseId).$asScalar();
  const page = db
    .selectFrom('items')
    .select([...ITEM_COLUMNS, 'isActive', quantity.as('quantityThousandths')])
    .where(buildSearchFilter('searchText', searchText))
    .where(buildCursorFilter(['searchText', 'id'], '>', cursor))
    .where(quantity, '<>', 0)
    .orderBy('searchText')
    .orderBy('id')
    .limit(PAGE_LIMIT);
  const rows = await db
    .selectFrom(page.as('page'))
    .innerJoin('item_balances', 'item_balances.itemId', 'page.itemId')
    .selectAll('page')
    .select(STOCK_VALUE.as('value'))
    .orderBy('page.searchText')
    .orderBy('page.itemId')
    .execute();
  return buildItemPage(
    rows.map((row) => ({ ...row, isActive: row.isActive === 1, value: redactValue(context, row.value) })),
  );
}

async function loadWarehouseTotals(context: ServiceContext, warehouseId: string): Promise<WarehouseTotals> {
  const { db } = context;
  const quantities = db
    .selectFrom('batch_balances')
    .select(({ fn }) => ['itemId', fn.sum<number>('quantityThousandths').as('quantityThousandths')])
    .where('warehouseId', '=', warehouseId)
    .groupBy('itemId');
  const { itemCount, value } = await db
    .selectFrom(quantities.as('stock'))
    .innerJoin('item_balances', 'item_balances.itemId', 'stock.itemId')
    .select(({ fn }) => [fn.countAll<number>().as('itemCount'), fn.sum<number | null>(STOCK_VALUE).as('value')])
    .where('quantityThousandths', '<>', 0)
    .executeTakeFirstOrThrow();
  return { itemCount, value: redactValue(context, value ?? 0) };
}

export const listWarehouseItems = defineQuery({ permission: 'stock.manage', run: loadWarehouseItems });
export const getWarehouseTotals = defineQuery({ permission: 'stock.manage', run: loadWarehouseTotals });

/** All of a warehouse's items, for printing. Reading them by page keeps the screen responsive. */
export const getWarehouseReport = defineQuery({
  permission: 'stock.manage',
  usesSnapshot: true,
  async run(context, warehouseId: string): Promise<WarehouseTotals & { warehouse: Warehouse; items: WarehouseItem[] }> {
    const items: WarehouseItem[] = [];
    let cursor: Cursor | null = null;
    do {
      const page = await loadWarehouseItems(context, { warehouseId, cursor });
      items.push(...page.rows);
      cursor = page.nextCursor;
    } while (cursor);
    const warehouse = await getMasterRecord(context.db, 'warehouse', warehouseId);
    return { ...(await loadWarehouseTotals(context, warehouseId)), warehouse, items };
  },
});
