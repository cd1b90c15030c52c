import { sql, type SqlBool } from 'kysely';
import { toSqlList, UNCOSTED_RECEIPT_CONDITION, withIndex, type Db } from '../../database';
import { ALL_DATES, type DateRange } from '../../domain';
import {
  buildCursorFilter,
  buildPage,
  buildSearchFilter,
  defineQuery,
  PAGE_LIMIT,
  type Page,
  type PageRequest,
} from '../framework';

export interface MissingCost {
  itemId: string;
  itemName: string;
  searchText: string;
  unitName: string;
  quantityThousandths: number;
}

export interface MissingCostFilter {
  /** Selects the items whose sales in this period can have had no cost. */
  salesRange?: DateRange;
}

/**
 * The items with goods that were counted or returned without a cost, or sold before they had one. A purchase settles
 * only the second kind. A cost correction settles both, also if its cost is zero.
 */
function selectUncostedItems(db: Db, { salesRange }: MissingCostFilter) {
  const receivedItemIds = db
    .selectFrom(withIndex('stock_moves', 'uncosted_receipts'))
    .select('itemId')
    .where(sql.raw<SqlBool>(UNCOSTED_RECEIPT_CONDITION))
    .where('businessDate', '<=', (salesRange ?? ALL_DATES).to);
  const oversoldItemIds = db
    .selectFrom('batch_balances')
    // CROSS JOIN starts from the few rows of the partial index `negative_batches`.
    .crossJoin('item_balances as oversold')
    .select('batch_balances.itemId')
    .whereRef('oversold.itemId', '=', 'batch_balances.itemId')
    .where('quantityThousandths', '<', sql.lit(0))
    .where('balanceThousandths', '<', 0)
    .where((builder) => builder.and({ balanceValue: 0, averageValue: 0 }));
  const query = db
    .selectFrom('item_balances')
    .where('item_balances.itemId', 'in', receivedItemIds.union(oversoldItemIds))
    .where((builder) => {
      const corrections = builder.selectFrom('stock_amendments').select('kind').where('kind', '=', 'cost');
      return builder.not(builder.exists(corrections.whereRef('stock_amendments.itemId', '=', 'item_balances.itemId')));
    });
  return salesRange ? query.where('lastSaleDate', '>=', salesRange.from) : query;
}

/** Those of `itemIds` whose stock or sales lack a cost. */
export async function listUncostedItemIds(db: Db, itemIds: readonly string[]): Promise<string[]> {
  const query = selectUncostedItems(db, {}).select('itemId');
  return (await query.where('item_balances.itemId', 'in', toSqlList(itemIds)).execute()).map(({ itemId }) => itemId);
}

export async function countUncostedItems(db: Db, filter: MissingCostFilter): Promise<number> {
  const query = selectUncostedItems(db, filter).select(db.fn.countAll<number>().as('itemCount'));
  return (await query.executeTakeFirstOrThrow()).itemCount;
}

/** In order of name. */
export const listMissingCosts = defineQuery({
  permission: 'costs.view',
  async run({ db }, input: MissingCostFilter & PageRequest & { searchText?: string }): Promise<Page<MissingCost>> {
    const rows = await selectUncostedItems(db, input)
      .crossJoin('items')
      .select(['itemId', 'name as itemName', 'searchText', 'baseUnitName as unitName'])
      .select('balanceThousandths as quantityThousandths')
      .whereRef('items.id', '=', 'itemId')
      .where(buildSearchFilter('searchText', input.searchText))
      .where(buildCursorFilter(['searchText', 'itemId'], '>', input.cursor))
      .orderBy('searchText')
      .orderBy('itemId')
      .limit(PAGE_LIMIT)
      .execute();
    return buildPage(rows, (row) => [row.searchText, row.itemId]);
  },
});
