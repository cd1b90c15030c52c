import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../database';
import { getToday } from '../../domain';
import { selectSellableQuantity, selectUnsellableItemIds } from '../batches';
import {
  buildCursorFilter,
  buildSearchFilter,
  defineQuery,
  PAGE_LIMIT,
  type Page,
  type ServiceContext,
} from '../framework';
import { buildItemPage, ITEM_COLUMNS, type ItemQuantityRow, type StockSearch } from './itemRows';

/** `quantityThousandths` is the stock over all warehouses that can be sold. */
export interface Shortage extends ItemQuantityRow {
  minimumStockThousandths: number;
  /** The stock in expired batches and stopped lots. */
  unsellableThousandths: number;
}

type ShortageTables = Tables & { shortage: Tables['item_shortages'] };

/**
 * The active stocked items whose sellable stock is at or below their minimum. `item_shortages` compares the whole
 * stock, because a projection cannot depend on today's date, so the items with unsellable stock are checked here.
 */
export function selectShortItems({
  db,
  platform,
}: ServiceContext): SelectQueryBuilder<Tables, 'item_shortages', Tables['item_shortages']> {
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
  { searchText, cursor, isPaged = false }: StockSearch & { isPaged?: boolean } = {},
): SelectQueryBuilder<ShortageTables, 'shortage' | 'items' | 'item_balances', Shortage> {
  const { db, platform } = context;
  // The page is selected before the join, so only its own rows sum their batches.
  const page = db
    .selectFrom(selectShortItems(context).as('shortItem'))
    .select(['id', 'searchText'])
    .where(buildSearchFilter('searchText', searchText))
    .where(buildCursorFilter(['searchText', 'id'], '>', cursor))
    .$if(isPaged, (query) => query.orderBy('searchText').orderBy('id').limit(PAGE_LIMIT));
  const sellableQuantity = selectSellableQuantity(getToday(platform.clock)).$asScalar();
  return db
    .selectFrom(page.as('shortage'))
    .innerJoin('items', 'items.id', 'shortage.id')
    .leftJoin('item_balances', 'item_balances.itemId', 'items.id')
    .select([...ITEM_COLUMNS, 'minimumStockThousandths', sellableQuantity.as('quantityThousandths')])
    .select(sql<number>`coalesce(balanceThousandths, 0) - ${sellableQuantity}`.as('unsellableThousandths'))
    .orderBy('shortage.searchText')
    .orderBy('shortage.id');
}

export const listShortages = defineQuery({
  permission: 'anyUser',
  async run(context, search: StockSearch): Promise<Page<Shortage>> {
    return buildItemPage(await selectShortages(context, { ...search, isPaged: true }).execute());
  },
});
