import { chunk } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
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
import { loadLastPurchases, selectLastPurchaseColumn, writeSavedDraft } from '../purchases';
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

export const VIEW_REORDER: AccessRule = ['stock.manage', 'purchases.manage'];

const PREVIEW_LENGTH = 100;

/** `supplierId` is null for the items that were last bought without a supplier, or never. */
const supplierOrderSchema = z.object({ coverageDays: z.int().positive(), supplierId: idSchema.nullable() });
export type SupplierOrder = z.infer<typeof supplierOrderSchema>;

export interface ReorderSuggestion extends Pick<SupplierOrder, 'supplierId'> {
  supplierName: string | null;
  itemCount: number;
  /** The start of the list of item names. */
  preview: string;
  /** The normalized names of the supplier and the items. */
  searchText: string;
}

/** `quantityThousandths` is the stock over all warehouses, expired batches excluded. */
interface ItemDemand extends ItemQuantityRow {
  /** Net of returns, in the last `REORDER_SALES_DAYS` days. */
  soldThousandths: number;
  /** What the stock lacks to be at its minimum after `coverageDays` days of sales. */
  deficitThousandths: number;
}

export interface ReorderLine extends ItemDemand {
  /** In the unit of the last purchase. */
  order: { unitId: string; unitName: string; quantity: string };
}

/** The active items that have a deficit or are at their minimum, each with its last `supplierId`. */
function selectDemand({ platform }: ServiceContext, coverageDays: number): RawBuilder<ItemDemand> {
  const today = getToday(platform.clock);
  // MATERIALIZED evaluates each subquery once for an item, not once for every use of its column.
  return sql`
    WITH sales AS (
      SELECT itemId, sum(quantityThousandths) AS quantity FROM daily_item_sales
      WHERE businessDate > ${addCalendarDays(today, -REORDER_SALES_DAYS)} GROUP BY itemId HAVING quantity > 0
    ), stock AS MATERIALIZED (
      SELECT ${ITEM_COLUMNS}, minimumStockThousandths, coalesce(sales.quantity, 0) AS soldThousandths, (
        SELECT coalesce(sum(quantityThousandths), 0) FROM batch_balances
        WHERE itemId = items.id AND (expiryDate = '' OR expiryDate >= ${today} OR quantityThousandths < 0)
      ) AS quantityThousandths
      FROM items LEFT JOIN sales ON sales.itemId = items.id
      WHERE isActive AND NOT isDeleted AND NOT isService AND (sales.quantity > 0 OR minimumStockThousandths > 0)
    )
    SELECT *, minimumStockThousandths - max(quantityThousandths, 0)
      + round(soldThousandths * CAST(${coverageDays} AS REAL) / ${sql.lit(REORDER_SALES_DAYS)}) AS deficitThousandths, (
      SELECT parties.id FROM documents JOIN parties ON parties.id = partyId AND NOT parties.isDeleted
      WHERE documents.id = ${selectLastPurchaseColumn('documentId', 'stock.itemId')}
    ) AS supplierId
    FROM stock WHERE deficitThousandths > 0 OR (minimumStockThousandths > 0 AND quantityThousandths = minimumStockThousandths)`;
}

async function loadReorderLines(
  context: ServiceContext,
  { coverageDays, supplierId, cursor }: SupplierOrder & PageRequest,
  maxLineCount = MAX_INVOICE_LINE_COUNT,
): Promise<ReorderLine[]> {
  const { rows } = await sql<ItemDemand>`
    SELECT * FROM (${selectDemand(context, coverageDays)})
    WHERE supplierId IS ${supplierId} AND ${buildCursorFilter(['searchText', 'itemId'], '>', cursor)}
    ORDER BY searchText, itemId LIMIT ${sql.lit(maxLineCount)}`.execute(context.db);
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
    const { rows } = await sql<ReorderSuggestion>`
      WITH demand AS MATERIALIZED (${selectDemand(context, coverageDays)})
      SELECT supplierId, parties.name AS supplierName, count(*) AS itemCount,
        substr(group_concat(itemName, ' · ' ORDER BY demand.searchText), 1, ${sql.lit(PREVIEW_LENGTH)}) AS preview,
        concat_ws(' ', parties.searchText, group_concat(demand.searchText, ' ')) AS searchText
      FROM demand LEFT JOIN parties ON parties.id = supplierId
      GROUP BY supplierId ORDER BY parties.searchText NULLS LAST`.execute(context.db);
    return rows;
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
