import { sql } from 'kysely';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface DuplicateItem extends KeyedEntry {
  /** The newer item, since IDs sort by creation time. */
  itemId: string;
  itemName: string;
  otherItemId: string;
}

/** Two items have the same name. Those that also share a barcode are a `duplicateBarcode`. */
export const duplicateItem: ReviewKind<DuplicateItem> = {
  needsSeveralDevices: true,
  async listEntries({ db }, limit) {
    const rows = await db
      .selectFrom('items as newer')
      .innerJoin('items as older', 'older.searchText', 'newer.searchText')
      .select(['newer.id as itemId', 'newer.name as itemName', 'older.id as otherItemId'])
      .whereRef('older.id', '<', 'newer.id')
      .where((builder) => builder.and({ 'newer.isDeleted': 0, 'older.isDeleted': 0 }))
      .where((builder) => {
        const sharedBarcodes = builder
          .selectFrom('item_barcodes as own')
          .innerJoin('item_barcodes as other', 'other.barcodeKey', 'own.barcodeKey')
          .select('own.barcodeKey')
          .whereRef('own.itemId', '=', 'newer.id')
          .whereRef('other.itemId', '=', 'older.id');
        return builder.not(builder.exists(sharedBarcodes));
      })
      .limit(sql.lit(limit))
      .execute();
    return rows.map((row) => ({ ...row, key: `${row.itemId}:${row.otherItemId}` }));
  },
};
