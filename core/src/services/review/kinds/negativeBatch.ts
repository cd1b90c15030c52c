import { sql } from 'kysely';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface NegativeBatch extends KeyedEntry {
  itemId: string;
  itemName: string;
  warehouseId: string;
  lotNumber: string;
  quantityThousandths: number;
}

/** More of a batch has left a warehouse than was in it. */
export const negativeBatch: ReviewKind<NegativeBatch> = {
  needsSeveralDevices: true,
  async listEntries({ db }, limit) {
    const rows = await db
      .selectFrom('batch_balances')
      // Fixes the join order: SQLite would otherwise start from `items`.
      .crossJoin('items')
      .select(['itemId', 'name as itemName', 'warehouseId', 'lotNumber', 'expiryDate', 'quantityThousandths'])
      .whereRef('items.id', '=', 'itemId')
      // A literal, as in the partial index `negative_batches`.
      .where('quantityThousandths', '<', sql.lit(0))
      .limit(sql.lit(limit))
      .execute();
    return rows.map(({ expiryDate, ...row }) => ({
      ...row,
      key: [row.itemId, row.warehouseId, row.lotNumber, expiryDate, row.quantityThousandths].join(':'),
    }));
  },
};
