import { sortBy } from 'es-toolkit';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { toSqlList, type Db, type Tables } from '../../database';
import {
  ALL_DATES,
  getBarcodeKey,
  getToday,
  itemSchema,
  normalizeBarcode,
  redactCosts,
  type BatchQuantity,
  type Item,
  type User,
} from '../../domain';
import { omitVersions } from '../../domain/recordMerge';
import { buildExpiredFilter, loadBatchesByItem, selectBatchQuantity } from '../batches';
import {
  buildCursorFilter,
  buildPage,
  buildRecordSearchFilter,
  defineQuery,
  getCurrentDevice,
  loadMasterRecords,
  PAGE_LIMIT,
  type Page,
  type PageRequest,
  type ServiceContext,
} from '../framework';

const BARCODE_SUFFIX = /^\d{4,}$/;

export interface StockedItem {
  item: Item;
  /** The sum over all warehouses. */
  quantityThousandths: number;
}

export interface ListedItem extends StockedItem {
  /** The part of `quantityThousandths` that is in expired batches. */
  expiredThousandths: number;
}

export interface BarcodeMatch extends StockedItem {
  unitId: string;
}

export interface ItemSearch extends PageRequest {
  searchText?: string;
  groupId?: string | null;
  includeInactive?: boolean;
  excludeActive?: boolean;
}

/** Removes the cost from an item that is returned to a user without `costs.view`. */
export function redactItemCost(user: User, item: Item): Item {
  // `fieldVersions` can hold a cost too.
  return redactCosts(user, itemSchema, omitVersions(item));
}

function selectStockedItems(db: Db) {
  return db
    .selectFrom('items')
    .leftJoin('item_balances', 'item_balances.itemId', 'items.id')
    .select((builder) => [
      'items.id',
      'searchText',
      'balanceThousandths',
      // Unlike a join, a subquery reads the record only of a row that is returned.
      builder
        .selectFrom('master_data')
        .select('data')
        .whereRef('master_data.id', '=', 'items.id')
        .$asScalar()
        .$notNull()
        .as('data'),
    ]);
}

function parseStockedItem(user: User, row: { data: string; balanceThousandths: number | null }): StockedItem {
  return { item: redactItemCost(user, JSON.parse(row.data) as Item), quantityThousandths: row.balanceThousandths ?? 0 };
}

/** Matches a name, a whole barcode, or the last digits of a barcode that is too damaged to scan. */
async function buildItemSearchFilter(db: Db, searchText = ''): Promise<Expression<SqlBool>> {
  const nameFilter = buildRecordSearchFilter('items', searchText);
  const barcode = normalizeBarcode(searchText);
  const matchingBarcodes = db
    .selectFrom('item_barcodes')
    .select('itemId')
    .where((builder) => {
      const isWhole = builder('barcodeKey', '=', getBarcodeKey(searchText));
      return BARCODE_SUFFIX.test(barcode) ? isWhole.or('barcodeKey', 'like', `%${barcode}`) : isWhole;
    });
  const itemIds = (await matchingBarcodes.execute()).map((row) => row.itemId);
  if (itemIds.length === 0) return nameFilter;
  const builder = expressionBuilder<Tables, 'items'>();
  return builder.or([nameFilter, builder('items.id', 'in', toSqlList(itemIds))]);
}

export const searchItems = defineQuery({
  permission: 'anyUser',
  async run({ db, user, platform }, search: ItemSearch): Promise<Page<ListedItem>> {
    const expiredQuantity = selectBatchQuantity().where(buildExpiredFilter(getToday(platform.clock)));
    let query = selectStockedItems(db)
      .select(expiredQuantity.$asScalar().as('expiredThousandths'))
      .where(await buildItemSearchFilter(db, search.searchText))
      .where(buildCursorFilter(['searchText', 'items.id'], '>', search.cursor));
    if (search.groupId) query = query.where('groupId', '=', search.groupId);
    // A deleted item has stock if another device received or counted it before the deletion synced.
    query = search.includeInactive
      ? query.where((builder) => builder('isDeleted', '=', 0).or('balanceThousandths', '<>', 0))
      : query.where('isDeleted', '=', 0).where('isActive', '=', 1);
    if (search.excludeActive) query = query.where('isActive', '=', 0);
    const rows = await query.orderBy('searchText').orderBy('items.id').limit(PAGE_LIMIT).execute();
    const { nextCursor } = buildPage(rows, (row) => [row.searchText, row.id]);
    const items = rows.map((row) => ({ ...parseStockedItem(user, row), expiredThousandths: row.expiredThousandths }));
    return { rows: items, nextCursor };
  },
});

/** The items with any of `barcodes`, inactive ones included. */
export async function loadBarcodeMatches({ db, user }: ServiceContext, barcodes: string[]): Promise<BarcodeMatch[]> {
  const rows = await selectStockedItems(db)
    .innerJoin('item_barcodes', 'item_barcodes.itemId', 'items.id')
    .select('unitId')
    .where('barcodeKey', 'in', toSqlList(barcodes.map(getBarcodeKey)))
    .execute();
  return rows.map((row) => ({ ...parseStockedItem(user, row), unitId: row.unitId }));
}

/** The items in the order of `itemIds`, inactive and deleted ones included. */
export const getItems = defineQuery({
  permission: 'anyUser',
  async run({ db, user }, itemIds: readonly string[]): Promise<Item[]> {
    const getItem = await loadMasterRecords(db, 'item', itemIds);
    return itemIds.map((itemId) => redactItemCost(user, getItem(itemId)));
  },
});

export function sortBatchesByExpiry(batches: BatchQuantity[]): BatchQuantity[] {
  return sortBy(batches, [(batch) => batch.expiryDate ?? ALL_DATES.to]);
}

/** An item's current batches, nearest expiry first. `warehouseId` defaults to this device's warehouse. */
export const listItemBatches = defineQuery({
  permission: 'anyUser',
  async run(context, input: { itemId: string; warehouseId?: string | null }): Promise<BatchQuantity[]> {
    const warehouseId = input.warehouseId ?? (await getCurrentDevice(context)).warehouseId;
    const batchesByItem = await loadBatchesByItem(context.db, warehouseId, [input.itemId]);
    return sortBatchesByExpiry(batchesByItem.get(input.itemId) ?? []);
  },
});
