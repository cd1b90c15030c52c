import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../../database';
import { hasPermission } from '../../domain';
import type { LastPurchase } from '../../domain/purchases';
import { defineQuery, getDocument } from '../shared';

/** The latest effective purchase of each stocked item that has one, by item ID. Does not check `costs.view`. */
export async function loadLastPurchases(db: Db, itemIds: readonly string[]): Promise<Map<string, LastPurchase>> {
  // `kind` is a literal so that SQLite can use the partial index on purchase moves.
  const { rows } = await sql<{ itemId: string; documentId: string }>`
    SELECT requested.value AS itemId, (
      SELECT documentId FROM stock_moves WHERE itemId = requested.value AND kind = 'purchase'
      ORDER BY businessDate DESC, hlc DESC LIMIT 1
    ) AS documentId
    FROM json_each(${JSON.stringify(itemIds)}) AS requested WHERE documentId IS NOT NULL`.execute(db);

  const lastPurchases = new Map<string, LastPurchase>();
  for (const [documentId, documentRows] of Object.entries(groupBy(rows, (row) => row.documentId))) {
    const { document } = await getDocument(db, documentId, ['purchase']);
    const { businessDate, party, currency, pricesIncludeVat } = document;
    const linesByItem = groupBy(document.lines, (line) => line.itemId);
    for (const { itemId } of documentRows) {
      const lines = linesByItem[itemId] ?? [];
      // A line of free goods does not tell the price.
      const line = lines.find(({ unitPrice }) => unitPrice !== '0') ?? lines[0];
      if (!line) throw new Error(`Purchase move without a line: documentId=${documentId}, itemId=${itemId}`);
      const { unitId, unitName, unitFactor, unitPrice, vatRate } = line;
      const lineFields = { itemId, unitId, unitName, unitFactor, unitPrice, vatRate };
      lastPurchases.set(itemId, { documentId, businessDate, party, currency, pricesIncludeVat, ...lineFields });
    }
  }
  return lastPurchases;
}

/** Null for an item that was never bought, and for a user without `costs.view`. */
export const findLastPurchase = defineQuery({
  permission: 'purchases.manage',
  async run({ db, user }, itemId: string): Promise<LastPurchase | null> {
    if (!hasPermission(user, 'costs.view')) return null;
    return (await loadLastPurchases(db, [itemId])).get(itemId) ?? null;
  },
});
