import { sql, type AliasableExpression, type SelectQueryBuilder } from 'kysely';
import { buildWarehouseFilter, OTHER_WAREHOUSE_CONDITION, type Tables } from '../../database';
import { getToday, MAIN_WAREHOUSE_ID, type Branch, type BranchSelection } from '../../domain';
import { selectBatchQuantity, selectSellableQuantity, selectUnsellableItemIds } from '../batches';
import {
  buildCursorFilter,
  buildSearchFilter,
  defineQuery,
  PAGE_LIMIT,
  type Page,
  type ServiceContext,
} from '../framework';
import { loadBranch } from '../warehouses';
import { buildItemPage, ITEM_COLUMNS, type ItemQuantityRow, type StockSearch } from './itemRows';

/** `quantityThousandths` is the stock of the shop or of one branch that can be sold. */
export interface Shortage extends ItemQuantityRow {
  minimumStockThousandths: number;
  /** The stock in expired batches and stopped lots. */
  unsellableThousandths: number;
}

type ShortageTables = Tables & { shortage: Tables['item_shortages'] };

type ShortItemQuery = AliasableExpression<Tables['item_shortages']>;

/** Scans the items. A branch other than the main one lacks only what it has stocked, since a van carries few items. */
function selectBranchShortItems({ db, platform }: ServiceContext, branch: Branch): ShortItemQuery {
  const sellableQuantity = selectSellableQuantity(getToday(platform.clock)).where(buildWarehouseFilter(branch));
  const moves = db
    .selectFrom('stock_moves')
    .select('kind')
    .where(sql.raw<boolean>(OTHER_WAREHOUSE_CONDITION))
    .where('itemId', '=', sql.ref<string>('items.id'))
    .where('warehouseId', '=', branch.id);
  return db
    .selectFrom('items')
    .select(['id', 'searchText'])
    .where(sql<boolean>`isActive AND NOT isDeleted AND NOT isService`)
    .$if(branch.id !== MAIN_WAREHOUSE_ID, (query) => query.where((builder) => builder.exists(moves)))
    .whereRef(sellableQuantity.$asScalar(), '<=', 'minimumStockThousandths');
}

/**
 * The active stocked items whose sellable stock is at or below their minimum. `item_shortages` compares the whole
 * stock, because a projection cannot depend on today's date, so the items with unsellable stock are checked here.
 */
export function selectShortItems(context: ServiceContext, branch: Branch | null = null): ShortItemQuery {
  if (branch) return selectBranchShortItems(context, branch);
  const { db, platform } = context;
  const today = getToday(platform.clock);
  const unsellableItems = db
    .selectFrom('items')
    .select(['id', 'searchText'])
    .where('id', 'in', selectUnsellableItemIds(today))
    .where('id', 'not in', db.selectFrom('item_shortages').select('id'))
    // With `isActive = 1`, SQLite would scan `items_by_search_text`.
    .where(sql<boolean>`isActive AND NOT isDeleted`)
    .whereRef(selectSellableQuantity(today).$asScalar(), '<=', 'minimumStockThousandths');
  return db.selectFrom('item_shortages').select(['id', 'searchText']).unionAll(unsellableItems);
}

/** The shortages that match `search`, in order of name. `isPaged` limits them to one page. */
export function selectShortages(
  context: ServiceContext,
  { searchText, cursor, branch, isPaged = false }: StockSearch & { branch: Branch | null; isPaged?: boolean },
): SelectQueryBuilder<ShortageTables, 'shortage' | 'items', Shortage> {
  const { db, platform } = context;
  // The page is selected before the join, so only its own rows sum their batches.
  const page = db
    .selectFrom(selectShortItems(context, branch).as('shortItem'))
    .select(['id', 'searchText'])
    .where(buildSearchFilter('searchText', searchText))
    .where(buildCursorFilter(['searchText', 'id'], '>', cursor))
    .$if(isPaged, (query) => query.orderBy('searchText').orderBy('id').limit(PAGE_LIMIT));
  const isInBranch = buildWarehouseFilter(branch);
  const quantity = selectBatchQuantity().where(isInBranch).$asScalar();
  const sellableQuantity = selectSellableQuantity(getToday(platform.clock)).where(isInBranch).$asScalar();
  return db
    .selectFrom(page.as('shortage'))
    .innerJoin('items', 'items.id', 'shortage.id')
    .select([...ITEM_COLUMNS, 'minimumStockThousandths', sellableQuantity.as('quantityThousandths')])
    .select(sql<number>`${quantity} - ${sellableQuantity}`.as('unsellableThousandths'))
    .orderBy('shortage.searchText')
    .orderBy('shortage.id');
}

export const listShortages = defineQuery({
  permission: 'anyUser',
  async run(context, search: StockSearch & BranchSelection): Promise<Page<Shortage>> {
    const branch = await loadBranch(context.db, search.branchId);
    return buildItemPage(await selectShortages(context, { ...search, branch, isPaged: true }).execute());
  },
});
