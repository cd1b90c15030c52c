import { parseItemBalanceRow, toSqlList, type Db } from '../../database';
import type { UnitCost } from '../../domain';

/** The current average cost of each of `itemIds` that has one. Does not check `costs.view`. */
export async function loadAverageCosts(db: Db, itemIds: readonly string[]): Promise<Map<string, UnitCost>> {
  const rows = await db.selectFrom('item_balances').selectAll().where('itemId', 'in', toSqlList(itemIds)).execute();
  const averageCostByItem = new Map<string, UnitCost>();
  for (const row of rows) {
    const { averageCost } = parseItemBalanceRow(row);
    if (averageCost) averageCostByItem.set(row.itemId, averageCost);
  }
  return averageCostByItem;
}
