import { expressionBuilder, sql, type SelectQueryBuilder } from 'kysely';
import { parseBatchRow, toSqlList, type Db, type Tables } from '../../database';
import type { BatchQuantity } from '../../domain';

/** The business date and `hlc` of the first receipt of `batch`, as one sort key. NULL for untracked goods. */
const FIRST_RECEIPT_TIME = expressionBuilder<Tables & { batch: Tables['batch_balances'] }, 'batch'>()
  .selectFrom('lot_receipts as receipt')
  .select((builder) => builder('businessDate', '||', builder.cast<string>('hlc', 'text')).as('receiptTime'))
  .whereRef('receipt.lotNumber', '=', 'batch.lotNumber')
  .whereRef('receipt.itemId', '=', 'batch.itemId')
  .whereRef('receipt.expiryDate', '=', 'batch.expiryDate')
  .orderBy('businessDate')
  .orderBy('hlc')
  .limit(sql.lit(1));

/** The current batches of each item in a warehouse, in order of first receipt, as `allocateBatches` expects. */
export async function loadBatchesByItem(
  db: Db,
  warehouseId: string,
  itemIds: readonly string[],
): Promise<Map<string, BatchQuantity[]>> {
  const rows = await db
    .selectFrom('batch_balances as batch')
    .select(['itemId', 'lotNumber', 'expiryDate', 'quantityThousandths'])
    .where('itemId', 'in', toSqlList(itemIds))
    .where('warehouseId', '=', warehouseId)
    .orderBy(FIRST_RECEIPT_TIME)
    .execute();
  const batchesByItem = new Map<string, BatchQuantity[]>(itemIds.map((itemId) => [itemId, []]));
  for (const row of rows) batchesByItem.get(row.itemId)?.push(parseBatchRow(row));
  return batchesByItem;
}

/** A subquery for a query on `items`: the sum of the item's batches. Add conditions to sum only some of them. */
export function selectBatchQuantity(): SelectQueryBuilder<
  Tables,
  'items' | 'batch_balances',
  { quantityThousandths: number }
> {
  return expressionBuilder<Tables, 'items'>()
    .selectFrom('batch_balances')
    .select((builder) =>
      builder.fn.coalesce(builder.fn.sum<number>('quantityThousandths'), builder.lit(0)).as('quantityThousandths'),
    )
    .whereRef('batch_balances.itemId', '=', 'items.id');
}
