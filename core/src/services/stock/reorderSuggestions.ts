import { chunk } from 'es-toolkit';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import {
  addCalendarDays,
  calculateReorderQuantity,
  getToday,
  idSchema,
  MAX_INVOICE_LINE_COUNT,
  REORDER_SALES_DAYS,
  type AccessRule,
} from '../../domain';
import { purchaseDraftSchema } from '../../domain/purchases';
import { selectSellableQuantity } from '../batches';
import { loadLastPurchases, selectLastPurchaseMove, writeSavedDraft } from '../purchases';
import {
  buildCursorFilter,
  defineCommand,
  defineQuery,
  loadMasterRecords,
  PAGE_SIZE,
  type Page,
  type PageRequest,
  type ServiceContext,
} from '../framework';
import { buildItemPage, ITEM_COLUMNS, type ItemQuantityRow } from './itemRows';
import { selectShortItems } from './shortages';

export const VIEW_REORDER: AccessRule = ['stock.manage', 'purchases.manage'];

const PREVIEW_LENGTH = 100;

/** `supplierId` is null for the items that were last bought without a supplier, or never. */
const supplierOrderSchema = z.object({ coverageDays: z.int().positive(), supplierId: idSchema.nullable() });
export type SupplierOrder = z.infer<typeof supplierOrderSchema>;

export interface ReorderSuggestion extends Pick<SupplierOrder, 'supplierId'> {
  supplierName: string | null;
  itemCount: number;
  /** The first `PREVIEW_LENGTH` characters of the item names. */
  preview: string;
  /** The normalized names of the supplier and the items. */
  searchText: string;
}

/** `quantityThousandths` is the stock over all warehouses, without expired batches and stopped lots. */
interface ItemDemand extends ItemQuantityRow {
  /** Net of returns, in the last `REORDER_SALES_DAYS` days. */
  soldThousandths: number;
  /** The quantity to buy so that the stock is still at its minimum after `coverageDays` days of sales. */
  deficitThousandths: number;
}

export interface ReorderLine extends ItemDemand {
  /** In the unit of the last purchase. */
  order: { unitId: string; unitName: string; quantity: string };
}

/**
 * The active stocked items that have recent sales or a minimum, or have run out, with their stock and the quantity
 * sold. An item that never had stock has not run out: an imported catalog can hold thousands of those.
 */
function selectItemStock(context: ServiceContext) {
  const { db, platform } = context;
  const today = getToday(platform.clock);
  const sales = db
    .selectFrom('daily_item_sales')
    .select(({ fn }) => ['itemId', fn.sum<number>('quantityThousandths').as('soldThousandths')])
    .where('businessDate', '>', addCalendarDays(today, -REORDER_SALES_DAYS))
    .groupBy('itemId')
    .having(({ fn }) => fn.sum<number>('quantityThousandths'), '>', 0);
  const sellableQuantity = selectSellableQuantity(today).$asScalar();
  const shortItemIds = db.selectFrom(selectShortItems(context).as('shortage')).select('id');
  const wasStocked = db.selectFrom('item_balances').select('itemId').where('itemId', '=', sql.ref<string>('items.id'));
  return (
    db
      .selectFrom('items')
      .leftJoin(sales.as('sales'), 'sales.itemId', 'items.id')
      .select([...ITEM_COLUMNS, 'minimumStockThousandths', sellableQuantity.as('quantityThousandths')])
      .select((builder) => builder.fn.coalesce('sales.soldThousandths', builder.lit(0)).as('soldThousandths'))
      // With `isActive = 1`, SQLite would scan `items_by_search_text` and look up every row in the table.
      .where(sql<SqlBool>`isActive AND NOT isDeleted AND NOT isService`)
      .where((builder) =>
        builder.or([
          builder('sales.soldThousandths', '>', 0),
          builder('minimumStockThousandths', '>', 0),
          builder('items.id', 'in', shortItemIds).and(builder.exists(wasStocked)),
        ]),
      )
  );
}

/** The ID of the supplier of the item's last purchase. NULL if there is none, or if that supplier is deleted. */
function selectLastSupplierId(db: Db, itemId: Expression<string>) {
  return db
    .selectFrom('documents')
    .innerJoin('parties', 'parties.id', 'documents.partyId')
    .select('parties.id')
    .where('documents.id', '=', selectLastPurchaseMove(db, itemId).select('documentId'))
    .where('parties.isDeleted', '=', 0);
}

/** The items that have a deficit or are at or below their minimum, each with its last `supplierId`. */
function selectDemand(context: ServiceContext, coverageDays: number) {
  const { db } = context;
  const expectedSales = sql`round(soldThousandths * CAST(${coverageDays} AS REAL) / ${sql.lit(REORDER_SALES_DAYS)})`;
  const deficit = sql<number>`minimumStockThousandths + ${expectedSales} - max(quantityThousandths, 0)`;
  return (
    db
      // Without MATERIALIZED, SQLite would sum an item's batches again for each use of `quantityThousandths`.
      .with(
        (cte) => cte('stock').materialized(),
        () => selectItemStock(context),
      )
      .selectFrom('stock')
      .selectAll()
      .select((builder) => [
        deficit.as('deficitThousandths'),
        selectLastSupplierId(db, builder.ref('stock.itemId')).as('supplierId'),
      ])
      .where((builder) =>
        builder(deficit, '>', 0).or('quantityThousandths', '<=', builder.ref('minimumStockThousandths')),
      )
  );
}

async function loadReorderLines(
  context: ServiceContext,
  { coverageDays, supplierId, cursor }: SupplierOrder & PageRequest,
  maxLineCount = MAX_INVOICE_LINE_COUNT,
): Promise<ReorderLine[]> {
  const rows = await context.db
    .selectFrom(selectDemand(context, coverageDays).as('demand'))
    .selectAll()
    .where('supplierId', 'is', supplierId)
    .where(buildCursorFilter(['searchText', 'itemId'], '>', cursor))
    .orderBy('searchText')
    .orderBy('itemId')
    .limit(sql.lit(maxLineCount))
    .execute();
  const lines: ReorderLine[] = [];
  for (const demands of chunk(rows, PAGE_SIZE)) lines.push(...(await addOrderQuantities(context.db, demands)));
  return lines;
}

async function addOrderQuantities(db: Db, demands: ItemDemand[]): Promise<ReorderLine[]> {
  const itemIds = demands.map((demand) => demand.itemId);
  const getItem = await loadMasterRecords(db, 'item', itemIds);
  const lastPurchases = await loadLastPurchases(db, itemIds);
  return demands.map((demand) => {
    const { units } = getItem(demand.itemId);
    const unit = units.find(({ id }) => id === lastPurchases.get(demand.itemId)?.unitId) ?? units[0];
    const quantity = String(calculateReorderQuantity(demand.deficitThousandths, unit.factor));
    return { ...demand, order: { unitId: unit.id, unitName: unit.name, quantity } };
  });
}

/** One row for each supplier from whom something must be bought to cover `coverageDays` days of sales. */
export const listReorderSuggestions = defineQuery({
  permission: VIEW_REORDER,
  usesSnapshot: true,
  async run(context, { coverageDays }: Pick<SupplierOrder, 'coverageDays'>): Promise<ReorderSuggestion[]> {
    const itemNames = sql`group_concat(itemName, ' · ' ORDER BY demand.searchText)`;
    return (
      context.db
        // Without MATERIALIZED, SQLite would look up an item's supplier again for each use of `supplierId`.
        .with(
          (cte) => cte('demand').materialized(),
          () => selectDemand(context, coverageDays),
        )
        .selectFrom('demand')
        .leftJoin('parties', 'parties.id', 'supplierId')
        .select(({ fn }) => [
          'supplierId',
          'parties.name as supplierName',
          fn.countAll<number>().as('itemCount'),
          sql<string>`substr(${itemNames}, 1, ${sql.lit(PREVIEW_LENGTH)})`.as('preview'),
          sql<string>`concat_ws(' ', parties.searchText, group_concat(demand.searchText, ' '))`.as('searchText'),
        ])
        .groupBy('supplierId')
        .orderBy('parties.searchText', (order) => order.nullsLast())
        .execute()
    );
  },
});

export const listReorderLines = defineQuery({
  permission: VIEW_REORDER,
  usesSnapshot: true,
  async run(context, request: SupplierOrder & PageRequest): Promise<Page<ReorderLine>> {
    return buildItemPage(await loadReorderLines(context, request, PAGE_SIZE));
  },
});

/** One supplier's lines, up to the line limit of an invoice. */
export const getReorderLines = defineQuery({
  permission: VIEW_REORDER,
  usesSnapshot: true,
  run: (context, order: SupplierOrder) => loadReorderLines(context, order),
});

/** Saves the lines of `getReorderLines` as the purchase draft `id`. */
export const createReorderDraft = defineCommand({
  permission: 'purchases.manage',
  inputSchema: supplierOrderSchema.extend({ id: idSchema }),
  async run(context, { id, ...supplierOrder }) {
    const reorderLines = await loadReorderLines(context, supplierOrder);
    const lines = reorderLines.map(({ itemId, order }) => ({ itemId, ...order }));
    await writeSavedDraft(context, purchaseDraftSchema.parse({ id, partyId: supplierOrder.supplierId, lines }));
  },
});
