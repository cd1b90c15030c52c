import {
  expressionBuilder,
  sql,
  type AliasableExpression,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { z } from 'zod';
import { buildWarehouseFilter, IS_IN_TRANSIT, type Db, type Tables } from '../../database';
import {
  addCalendarDays,
  decimalField,
  getToday,
  hasPermission,
  type BranchSelection,
  type IsoDate,
} from '../../domain';
import { buildExpiredFilter } from '../batches';
import {
  buildCursorFilter,
  buildPage,
  buildSearchFilter,
  defineCommand,
  defineQuery,
  getShopSettings,
  PAGE_LIMIT,
  saveMasterRecord,
  type Page,
  type ServiceContext,
} from '../framework';
import { loadBranch } from '../warehouses';
import { ITEM_COLUMNS, type ItemQuantityRow, type StockSearch } from './itemRows';
import { selectShortItems } from './shortages';

export const SLOW_MOVING_DAYS = 60;
const MAX_NEAR_EXPIRY_DAYS = 730;

/** `shortages` counts items. `nearExpiry` and `expired` count batches, once for each warehouse that holds one. */
export interface StockAlertCounts {
  shortages: number;
  nearExpiry: number;
  expired: number;
}

export interface ExpiringBatch extends ItemQuantityRow {
  warehouseId: string;
  lotNumber: string;
  expiryDate: IsoDate;
}

export interface SlowMovingItem extends ItemQuantityRow {
  lastSaleDate: IsoDate | null;
  /** `lastSaleDate`, or the date of the last move of an item that never sold. */
  idleSinceDate: IsoDate;
  /** Null for a user without `costs.view`. */
  value: number | null;
}

export type ExpiryStatus = 'nearExpiry' | 'expired';

/** The condition on `batch_balances` that selects the batches in stock with this status. */
export async function buildExpiryFilter(context: ServiceContext, status: ExpiryStatus): Promise<Expression<SqlBool>> {
  const builder = expressionBuilder<Tables, 'batch_balances'>();
  const today = getToday(context.platform.clock);
  // Goods in transit can be neither sold nor written off.
  const isInWarehouse = builder.not(IS_IN_TRANSIT);
  if (status === 'expired') return isInWarehouse.and(buildExpiredFilter(today));
  // SQLite uses the partial index `batch_balances_by_expiry` only if its condition appears with a literal.
  const hasDatedStock = builder('expiryDate', '<>', sql.lit('')).and('quantityThousandths', '>', 0);
  const { nearExpiryDays } = await getShopSettings(context.db);
  return hasDatedStock
    .and(isInWarehouse)
    .and(builder.between('expiryDate', today, addCalendarDays(today, nearExpiryDays)));
}

export const getStockAlertCounts = defineQuery({
  permission: 'anyUser',
  async run(context, selection: BranchSelection | void): Promise<StockAlertCounts> {
    const { db } = context;
    const branch = await loadBranch(db, selection?.branchId);
    const rowCount = db.fn.countAll<number>().as('rowCount');
    const batchCount = db.selectFrom('batch_balances').select(rowCount).where(buildWarehouseFilter(branch));
    const isNearExpiry = await buildExpiryFilter(context, 'nearExpiry');
    const isExpired = await buildExpiryFilter(context, 'expired');
    return db
      .selectNoFrom([
        db.selectFrom(selectShortItems(context, branch).as('shortage')).select(rowCount).$asScalar().as('shortages'),
        batchCount.where(isNearExpiry).$asScalar().as('nearExpiry'),
        batchCount.where(isExpired).$asScalar().as('expired'),
      ])
      .executeTakeFirstOrThrow();
  },
});

export function selectExpiringBatches(
  db: Db,
  expiryFilter: Expression<SqlBool>,
): SelectQueryBuilder<Tables, 'batch_balances' | 'items', ExpiringBatch> {
  return db
    .selectFrom('batch_balances')
    .innerJoin('items', 'items.id', 'batch_balances.itemId')
    .select([...ITEM_COLUMNS, 'warehouseId', 'lotNumber', 'expiryDate', 'quantityThousandths'])
    .where(expiryFilter);
}

/** Batches in stock, earliest expiry first. */
async function loadExpiringBatches(
  context: ServiceContext,
  { status, branchId, searchText, cursor }: StockSearch & BranchSelection & { status: ExpiryStatus },
): Promise<Page<ExpiringBatch>> {
  const sortColumns = ['expiryDate', 'itemId', 'warehouseId', 'lotNumber'] as const;
  let query = selectExpiringBatches(context.db, await buildExpiryFilter(context, status))
    .where(buildWarehouseFilter(await loadBranch(context.db, branchId)))
    .where(buildSearchFilter('searchText', searchText))
    .where(buildCursorFilter(sortColumns, '>', cursor));
  for (const column of sortColumns) query = query.orderBy(column);
  return buildPage(await query.limit(PAGE_LIMIT).execute(), (row) => sortColumns.map((column) => row[column]));
}

/** The balances of the items that were in stock throughout the last `SLOW_MOVING_DAYS` days, and had no sale. */
function selectSlowMovingBalances({ db, platform }: ServiceContext) {
  const cutoffDate = addCalendarDays(getToday(platform.clock), -SLOW_MOVING_DAYS);
  return db
    .selectFrom('item_balances')
    .select(({ fn }) => ['item_balances.itemId', fn.coalesce('lastSaleDate', 'businessDate').as('idleSinceDate')])
    .where('balanceThousandths', '>', 0)
    .where((builder) => builder('lastSaleDate', 'is', null).or('lastSaleDate', '<=', cutoffDate))
    .where((builder) => {
      // A move that starts from no stock. A transfer's quantity does not change the balance.
      const restocks = builder
        .selectFrom('stock_moves as move')
        .select('move.itemId')
        .whereRef('move.itemId', '=', 'item_balances.itemId')
        .where('move.businessDate', '>', cutoffDate)
        .where('move.kind', '<>', 'transfer')
        .whereRef('move.balanceThousandths', '<=', 'move.quantityThousandths');
      return builder('businessDate', '<=', cutoffDate).or(builder.not(builder.exists(restocks)));
    });
}

export function selectSlowMovingItems(
  context: ServiceContext,
): SelectQueryBuilder<Tables, 'item_balances' | 'items', SlowMovingItem> {
  const builder = expressionBuilder<Tables, 'item_balances'>();
  const value: AliasableExpression<number | null> = hasPermission(context.user, 'costs.view')
    ? builder.ref('balanceValue')
    : builder.lit(null);
  return selectSlowMovingBalances(context)
    .innerJoin('items', 'items.id', 'item_balances.itemId')
    .select(['items.name as itemName', 'searchText', 'baseUnitName as unitName'])
    .select(['balanceThousandths as quantityThousandths', 'lastSaleDate', value.as('value')]);
}

/** Longest idle first. It scans one row per item, because an index on `lastSaleDate` would slow down every sale. */
async function loadSlowMovingItems(
  context: ServiceContext,
  { searchText, cursor }: StockSearch,
): Promise<Page<SlowMovingItem>> {
  const { db } = context;
  const matchingItemIds = db.selectFrom('items').select('id').where(buildSearchFilter('searchText', searchText));
  // The page is selected before the join, so only its own rows look up their item.
  const page = selectSlowMovingBalances(context)
    .$if(!!searchText, (query) => query.where('itemId', 'in', matchingItemIds))
    .where(buildCursorFilter(['idleSinceDate', 'itemId'], '>', cursor))
    .orderBy('idleSinceDate')
    .orderBy('itemId')
    .limit(PAGE_LIMIT);
  const rows = await selectSlowMovingItems(context)
    .where('item_balances.itemId', 'in', db.selectFrom(page.as('page')).select('itemId'))
    .orderBy('idleSinceDate')
    .orderBy('itemId')
    .execute();
  return buildPage(rows, (row) => [row.idleSinceDate, row.itemId]);
}

export const listExpiringBatches = defineQuery({ permission: 'anyUser', run: loadExpiringBatches });
export const listSlowMovingItems = defineQuery({ permission: 'anyUser', run: loadSlowMovingItems });

export const saveNearExpiryDays = defineCommand({
  permission: ['stock.manage', 'settings.manage'],
  inputSchema: z.object({
    nearExpiryDays: decimalField.transform(Number).pipe(z.int('invalidDayCount').min(1).max(MAX_NEAR_EXPIRY_DAYS)),
  }),
  async run(context, { nearExpiryDays }) {
    await saveMasterRecord(context, 'shopSettings', { ...(await getShopSettings(context.db)), nearExpiryDays });
  },
});
