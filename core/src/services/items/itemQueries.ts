import { keyBy, sortBy } from 'es-toolkit';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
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
  buildRecordSearchFilter,
  defineQuery,
  getCurrentDevice,
  loadMasterRecords,
  searchRecords,
  type Page,
  type PageRequest,
  type RecordMatch,
  type ServiceContext,
} from '../framework';

const BARCODE_SUFFIX = /^\d{4,}$/;

export interface StockedItem {
  item: Item;
  /** The sum over all warehouses. */
  quantityThousandths: number;
}

export interface ListedItem extends StockedItem, Pick<RecordMatch, 'isNearMatch'> {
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

function selectCandidates(db: Db, search: ItemSearch, filter: Expression<SqlBool>) {
  // The most recent sale has the lowest priority value.
  const priority = sql<number>`-coalesce(julianday(lastSaleDate), 0)`;
  let query = db
    .selectFrom('items')
    .leftJoin('item_balances', 'item_balances.itemId', 'items.id')
    .select(['items.id', 'searchText', priority.as('priority')])
    .where(filter);
  if (search.groupId) query = query.where('groupId', '=', search.groupId);
  if (search.excludeActive) query = query.where('isActive', '=', 0);
  // A deleted item has stock if another device received or counted it before the deletion synced.
  return search.includeInactive
    ? query.where((builder) => builder('isDeleted', '=', 0).or('balanceThousandths', '<>', 0))
    : query.where('isDeleted', '=', 0).where('isActive', '=', 1);
}

export const searchItems = defineQuery({
  permission: 'anyUser',
  async run({ db, user, platform }, search: ItemSearch): Promise<Page<ListedItem>> {
    const { rows: matches, nextCursor } = await searchRecords(db, search, {
      selectCandidates: (filter) => selectCandidates(db, search, filter),
      filter: await buildItemSearchFilter(db, search.searchText),
    });
    const expiredQuantity = selectBatchQuantity().where(buildExpiredFilter(getToday(platform.clock)));
    const rows = await selectStockedItems(db)
      .select(expiredQuantity.$asScalar().as('expiredThousandths'))
      .where('items.id', 'in', toSqlList(matches.map(({ id }) => id)))
      .execute();
    const rowById = keyBy(rows, ({ id }) => id);
    const items = matches.flatMap(({ id, isNearMatch }) => {
      const row = rowById[id];
      return row ? { ...parseStockedItem(user, row), expiredThousandths: row.expiredThousandths, isNearMatch } : [];
    });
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
