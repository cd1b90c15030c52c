import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { addCalendarDays, decimalField, getToday, hasPermission, type IsoDate } from '../../domain';
import {
  buildCursorFilter,
  buildPage,
  buildSearchFilter,
  defineCommand,
  defineQuery,
  getShopSettings,
  PAGE_SIZE,
  saveMasterRecord,
  type Page,
  type ServiceContext,
} from '../framework';
import { buildItemPage, buildItemPageClause, ITEM_COLUMNS, type ItemQuantityRow, type StockSearch } from './itemRows';

export const SLOW_MOVING_DAYS = 60;
const MAX_NEAR_EXPIRY_DAYS = 730;
const IDLE_SINCE_COLUMN = sql`coalesce(lastSaleDate, businessDate) AS idleSinceDate`;

/** Shortages are items. The other two are batches, counted once in each warehouse. */
export interface StockAlertCounts {
  shortages: number;
  nearExpiry: number;
  expired: number;
}

export interface Shortage extends ItemQuantityRow {
  minimumStockThousandths: number;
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
export async function buildExpiryFilter(context: ServiceContext, status: ExpiryStatus): Promise<RawBuilder<SqlBool>> {
  const today = getToday(context.platform.clock);
  // SQLite uses the partial index only if its condition appears literally.
  const hasDatedStock = sql`expiryDate <> '' AND quantityThousandths > 0`;
  if (status === 'expired') return sql`${hasDatedStock} AND expiryDate < ${today}`;
  const { nearExpiryDays } = await getShopSettings(context.db);
  return sql`${hasDatedStock} AND expiryDate BETWEEN ${today} AND ${addCalendarDays(today, nearExpiryDays)}`;
}

export const getStockAlertCounts = defineQuery({
  permission: 'anyUser',
  async run(context): Promise<StockAlertCounts> {
    const isNearExpiry = await buildExpiryFilter(context, 'nearExpiry');
    const isExpired = await buildExpiryFilter(context, 'expired');
    return context.db
      .selectNoFrom([
        sql<number>`(SELECT count(*) FROM item_shortages)`.as('shortages'),
        sql<number>`(SELECT count(*) FROM batch_balances WHERE ${isNearExpiry})`.as('nearExpiry'),
        sql<number>`(SELECT count(*) FROM batch_balances WHERE ${isExpired})`.as('expired'),
      ])
      .executeTakeFirstOrThrow();
  },
});

/** Active items whose stock over all warehouses is at or below their minimum. */
export const SHORTAGES_QUERY = sql<Shortage>`
  SELECT ${ITEM_COLUMNS}, coalesce(balanceThousandths, 0) AS quantityThousandths, minimumStockThousandths
  FROM item_shortages CROSS JOIN items USING (id, searchText)
  LEFT JOIN item_balances ON item_balances.itemId = items.id`;

async function loadShortages({ db }: ServiceContext, search: StockSearch): Promise<Page<Shortage>> {
  const { rows } = await sql<Shortage>`${SHORTAGES_QUERY} WHERE ${buildItemPageClause(search)}`.execute(db);
  return buildItemPage(rows);
}

/** Batches in stock, earliest expiry first. */
async function loadExpiringBatches(
  context: ServiceContext,
  search: StockSearch & { status: ExpiryStatus },
): Promise<Page<ExpiringBatch>> {
  const sortColumns = ['expiryDate', 'itemId', 'warehouseId', 'lotNumber'] as const;
  const { rows } = await sql<ExpiringBatch>`
    SELECT ${ITEM_COLUMNS}, warehouseId, lotNumber, expiryDate, quantityThousandths
    FROM batch_balances CROSS JOIN items ON items.id = batch_balances.itemId
    WHERE ${await buildExpiryFilter(context, search.status)}
      AND ${buildSearchFilter('searchText', search.searchText)} AND ${buildCursorFilter(sortColumns, '>', search.cursor)}
    ORDER BY ${sql.raw(sortColumns.join())} LIMIT ${sql.lit(PAGE_SIZE)}`.execute(context.db);
  return buildPage(rows, (row) => sortColumns.map((column) => row[column]));
}

/** The condition on `item_balances` that selects items in stock without a sale in the last `SLOW_MOVING_DAYS` days. */
function buildSlowMovingFilter({ platform }: ServiceContext): RawBuilder<SqlBool> {
  const cutoffDate = addCalendarDays(getToday(platform.clock), -SLOW_MOVING_DAYS);
  return sql`balanceThousandths > 0 AND coalesce(lastSaleDate, '') <= ${cutoffDate}`;
}

/** The query ends with its `WHERE` clause. */
export function selectSlowMovingItems(context: ServiceContext): RawBuilder<SlowMovingItem> {
  return sql`
    SELECT ${ITEM_COLUMNS}, balanceThousandths AS quantityThousandths, lastSaleDate, ${IDLE_SINCE_COLUMN},
      ${hasPermission(context.user, 'costs.view') ? sql`balanceValue` : sql`NULL`} AS value
    FROM item_balances CROSS JOIN items ON items.id = item_balances.itemId WHERE ${buildSlowMovingFilter(context)}`;
}

/** Longest idle first. It scans one row per item, because an index on `lastSaleDate` would slow down every sale. */
async function loadSlowMovingItems(
  context: ServiceContext,
  { searchText, cursor }: StockSearch,
): Promise<Page<SlowMovingItem>> {
  const matchesSearch = searchText
    ? sql`itemId IN (SELECT id FROM items WHERE ${buildSearchFilter('searchText', searchText)})`
    : sql`true`;
  const { rows } = await sql<SlowMovingItem>`
    WITH page AS (
      SELECT itemId, ${IDLE_SINCE_COLUMN} FROM item_balances
      WHERE ${buildSlowMovingFilter(context)} AND ${matchesSearch}
        AND ${buildCursorFilter(['idleSinceDate', 'itemId'], '>', cursor)}
      ORDER BY idleSinceDate, itemId LIMIT ${sql.lit(PAGE_SIZE)}
    )
    ${selectSlowMovingItems(context)} AND item_balances.itemId IN (SELECT itemId FROM page)
    ORDER BY idleSinceDate, itemId`.execute(context.db);
  return buildPage(rows, (row) => [row.idleSinceDate, row.itemId]);
}

export const listShortages = defineQuery({ permission: 'anyUser', run: loadShortages });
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
