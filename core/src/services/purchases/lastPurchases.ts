import { chunk, groupBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { loadDocumentsByIds, toSqlList, type Db } from '../../database';
import { hasPermission, type DocumentOf, type InvoiceLine, type StockedBatch } from '../../domain';
import type { LastPurchase } from '../../domain/purchases';
import { defineQuery } from '../framework';

const DOCUMENT_BATCH_SIZE = 25;

function buildLastPurchase(purchase: DocumentOf<'purchase'>, itemId: string, lines: InvoiceLine[]): LastPurchase {
  const { id: documentId, businessDate, party, currency, pricesIncludeVat } = purchase;
  // A line of free goods does not tell the price.
  const line = lines.find(({ unitPrice }) => unitPrice !== '0') ?? lines[0];
  if (!line) throw new Error(`Purchase move without a line: documentId=${documentId}, itemId=${itemId}`);
  const { unitId, unitName, unitFactor, unitPrice, vatRate } = line;
  const lineFields = { itemId, unitId, unitName, unitFactor, unitPrice, vatRate };
  return { documentId, businessDate, party, currency, pricesIncludeVat, ...lineFields };
}

/** `column` of the latest purchase move of the item in `itemIdColumn`, or NULL. */
export function selectLastPurchaseColumn(
  column: 'documentId' | 'expiryDate',
  itemIdColumn: string,
): RawBuilder<string | null> {
  // `kind` is a literal so that SQLite can use the partial index on purchase moves.
  return sql`(
    SELECT ${sql.ref(column)} FROM stock_moves WHERE itemId = ${sql.ref(itemIdColumn)} AND kind = 'purchase'
    ORDER BY businessDate DESC, hlc DESC LIMIT 1)`;
}

/** The latest effective purchase of each stocked item that has one, by item ID. Does not check `costs.view`. */
export async function loadLastPurchases(db: Db, itemIds: readonly string[]): Promise<Map<string, LastPurchase>> {
  const { rows } = await sql<{ itemId: string; documentId: string }>`
    SELECT requested.value AS itemId, ${selectLastPurchaseColumn('documentId', 'requested.value')} AS documentId
    FROM json_each(${JSON.stringify(itemIds)}) AS requested WHERE documentId IS NOT NULL`.execute(db);

  const lastPurchases = new Map<string, LastPurchase>();
  const rowsByDocument = groupBy(rows, (row) => row.documentId);
  for (const ids of chunk(Object.keys(rowsByDocument), DOCUMENT_BATCH_SIZE)) {
    for (const purchase of await loadDocumentsByIds(db, ids, ['purchase'])) {
      const linesByItem = groupBy(purchase.lines, (line) => line.itemId);
      for (const { itemId } of rowsByDocument[purchase.id] ?? [])
        lastPurchases.set(itemId, buildLastPurchase(purchase, itemId, linesByItem[itemId] ?? []));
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

/** The latest purchase from which some of a batch can be returned. Null if it came with opening stock or a count. */
export const findBatchPurchaseId = defineQuery({
  permission: 'purchases.manage',
  async run({ db }, { itemId, lotNumber, expiryDate }: StockedBatch): Promise<string | null> {
    const isBatchMove = sql`itemId = ${itemId} AND lotNumber = ${lotNumber} AND expiryDate = ${expiryDate ?? ''}`;
    const { rows } = await sql<{ documentId: string }>`
      SELECT documentId FROM stock_moves AS purchase WHERE kind = 'purchase' AND ${isBatchMove}
      GROUP BY documentId HAVING sum(quantityThousandths) > (
        SELECT -total(quantityThousandths) FROM documents CROSS JOIN stock_moves USING (businessDate, hlc)
        WHERE referenceId = purchase.documentId AND documentId = documents.id AND ${isBatchMove})
      ORDER BY businessDate DESC, hlc DESC LIMIT 1`.execute(db);
    return rows[0]?.documentId ?? null;
  },
});

/** Those of `itemIds` that have a batch with an expiry date, or were last bought with one. */
export const listPerishableItemIds = defineQuery({
  permission: 'purchases.manage',
  async run({ db }, itemIds: readonly string[]): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
      SELECT id FROM items WHERE id IN ${toSqlList(itemIds)} AND (
        EXISTS (SELECT 1 FROM batch_balances WHERE itemId = items.id AND expiryDate <> '')
        OR ${selectLastPurchaseColumn('expiryDate', 'items.id')} <> '')`.execute(db);
    return rows.map((row) => row.id);
  },
});
