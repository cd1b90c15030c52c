import { sql, type SqlBool } from 'kysely';
import { TRANSIT_LOSS_CONDITION, withIndex } from '../../../database';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface TransitLoss extends KeyedEntry {
  receiptId: string;
  receiptNumber: string | null;
  /** The cost of the missing goods, in the base currency. */
  loss: number;
}

/** A branch received less than was sent. A seller alone can record that, and a corrected transfer can cause it. */
export const transitLoss: ReviewKind<TransitLoss> = {
  needsSeveralDevices: true,
  async listEntries({ db }, limit) {
    const rows = await db
      .selectFrom(withIndex('stock_moves', 'transit_losses'))
      // Fixes the join order: SQLite would otherwise start from `documents`.
      .crossJoin('documents')
      .select(({ fn }) => [
        'documentId as receiptId',
        'number as receiptNumber',
        fn.sum<number>('quantityThousandths').as('quantityThousandths'),
        fn.sum<number>('value').as('value'),
      ])
      .where(sql.raw<SqlBool>(TRANSIT_LOSS_CONDITION))
      .whereRef('documents.id', '=', 'documentId')
      .groupBy('documentId')
      .limit(sql.lit(limit))
      .execute();
    return rows.map(({ quantityThousandths, value, ...receipt }) => ({
      ...receipt,
      key: `${receipt.receiptId}:${quantityThousandths}`,
      loss: Math.abs(value),
    }));
  },
};
