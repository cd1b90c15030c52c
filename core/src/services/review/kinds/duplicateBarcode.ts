import { sql } from 'kysely';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface DuplicateBarcode extends KeyedEntry {
  /** The item with the higher ID, which is the newer one unless a file created it. */
  itemId: string;
  itemName: string;
  otherItemId: string;
  otherItemName: string;
}

/** Two items have the same barcode. */
export const duplicateBarcode: ReviewKind<DuplicateBarcode> = {
  needsSeveralDevices: true,
  async listEntries({ db }, limit) {
    const sharedBarcodes = db
      .selectFrom('item_barcodes')
      .select(({ fn }) => [fn.min('itemId').as('olderId'), fn.max('itemId').as('newerId')])
      .groupBy('barcodeKey')
      .having(db.fn.countAll(), '>', 1);
    const rows = await db
      .selectFrom(sharedBarcodes.as('shared'))
      // Fixes the join order: SQLite would otherwise start from `items`.
      .crossJoin('items as older')
      .crossJoin('items as newer')
      .select([
        'newer.id as itemId',
        'newer.name as itemName',
        'older.id as otherItemId',
        'older.name as otherItemName',
      ])
      .distinct()
      .whereRef('older.id', '=', 'olderId')
      .whereRef('newer.id', '=', 'newerId')
      .limit(sql.lit(limit))
      .execute();
    return rows.map((row) => ({ ...row, key: `${row.itemId}:${row.otherItemId}` }));
  },
};
