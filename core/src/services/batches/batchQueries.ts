import { sql } from 'kysely';
import { parseBatchRow, toSqlList, type Db } from '../../database';
import type { BatchQuantity } from '../../domain';

/** The current batches of each item in a warehouse, in order of first receipt, as `allocateBatches` expects. */
export async function loadBatchesByItem(
  db: Db,
  warehouseId: string,
  itemIds: readonly string[],
): Promise<Map<string, BatchQuantity[]>> {
  const { rows } = await sql<{ itemId: string; lotNumber: string; expiryDate: string; quantityThousandths: number }>`
    SELECT itemId, lotNumber, expiryDate, quantityThousandths FROM batch_balances AS batch
    WHERE itemId IN ${toSqlList(itemIds)} AND warehouseId = ${warehouseId}
    ORDER BY (
      SELECT businessDate || hlc FROM lot_receipts
      WHERE lotNumber = batch.lotNumber AND itemId = batch.itemId AND expiryDate = batch.expiryDate
      ORDER BY businessDate, hlc LIMIT 1
    )`.execute(db);
  const batchesByItem = new Map(itemIds.map((itemId) => [itemId, [] as BatchQuantity[]]));
  for (const row of rows) batchesByItem.get(row.itemId)?.push(parseBatchRow(row));
  return batchesByItem;
}
