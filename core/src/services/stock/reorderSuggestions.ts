import { sql } from 'kysely';
import { toSqlList } from '../../database';
import {
  addCalendarDays,
  calculateReorderQuantity,
  getToday,
  REORDER_SALES_DAYS,
  type AccessRule,
  type ItemDemand,
} from '../../domain';
import { loadLastPurchases } from '../purchases';
import { defineQuery, loadMasterRecords, type ServiceContext } from '../shared';

export const VIEW_REORDER: AccessRule = ['stock.manage', 'purchases.manage'];

export interface ReorderLine extends ItemDemand {
  itemId: string;
  itemName: string;
  baseUnitName: string;
  /** The unit of the last purchase. */
  unitId: string;
  unitName: string;
  quantity: string;
}

export interface ReorderGroup {
  /** Null for items that were last bought without a supplier, or never. */
  supplier: { id: string; name: string } | null;
  lines: ReorderLine[];
  /** The normalized names of the supplier and the items. */
  searchText: string;
}

type DemandRow = ItemDemand & { itemId: string; searchText: string };

/** The active items that sold recently or have a minimum stock, in order of name. */
async function loadDemand({ db, platform }: ServiceContext): Promise<DemandRow[]> {
  const today = getToday(platform.clock);
  const { rows } = await sql<DemandRow>`
    SELECT items.id AS itemId, searchText, minimumStockThousandths, coalesce(sales.quantity, 0) AS soldThousandths, (
      SELECT coalesce(sum(quantityThousandths), 0) FROM batch_balances
      WHERE itemId = items.id AND (expiryDate = '' OR expiryDate >= ${today} OR quantityThousandths < 0)
    ) AS stockThousandths
    FROM items LEFT JOIN (
      SELECT itemId, sum(quantityThousandths) AS quantity FROM daily_item_sales
      WHERE businessDate > ${addCalendarDays(today, -REORDER_SALES_DAYS)} GROUP BY itemId
    ) AS sales ON sales.itemId = items.id
    WHERE isActive AND NOT isDeleted AND NOT isService AND (sales.quantity > 0 OR minimumStockThousandths > 0)
    ORDER BY searchText`.execute(db);
  return rows;
}

/** What to buy to cover `coverageDays` days of sales, grouped by each item's last supplier. */
export const listReorderSuggestions = defineQuery({
  permission: VIEW_REORDER,
  usesSnapshot: true,
  async run(context, { coverageDays }: { coverageDays: number }): Promise<ReorderGroup[]> {
    const { db } = context;
    const demands = (await loadDemand(context)).filter((demand) => calculateReorderQuantity(demand, coverageDays) > 0);
    const itemIds = demands.map((demand) => demand.itemId);
    const getItem = await loadMasterRecords(db, 'item', itemIds);
    const lastPurchases = await loadLastPurchases(db, itemIds);
    const supplierIds = [...lastPurchases.values()].flatMap(({ party }) => party?.id ?? []);
    const suppliers = await db
      .selectFrom('parties')
      .select(['id', 'name', 'searchText'])
      .where('id', 'in', toSqlList(supplierIds))
      .where('isDeleted', '=', 0)
      .orderBy('searchText')
      .execute();

    const groups = new Map<string, ReorderGroup>(
      suppliers.map(({ searchText, ...supplier }) => [supplier.id, { supplier, lines: [], searchText }]),
    );
    const unassignedGroup: ReorderGroup = { supplier: null, lines: [], searchText: '' };
    for (const { searchText, ...demand } of demands) {
      const { name: itemName, units } = getItem(demand.itemId);
      const lastPurchase = lastPurchases.get(demand.itemId);
      const unit = units.find(({ id }) => id === lastPurchase?.unitId) ?? units[0];
      const quantity = String(calculateReorderQuantity(demand, coverageDays, unit.factor));
      const group = groups.get(lastPurchase?.party?.id ?? '') ?? unassignedGroup;
      group.searchText += ` ${searchText}`;
      group.lines.push({
        ...demand,
        itemName,
        baseUnitName: units[0].name,
        unitId: unit.id,
        unitName: unit.name,
        quantity,
      });
    }
    return [...groups.values(), unassignedGroup].filter(({ lines }) => lines.length > 0);
  },
});
