import { sql, type SqlBool } from 'kysely';
import { COUNT_MOVE_CONDITION, loadDocumentsByIds, toSqlList, withIndex, type Db } from '../../../database';
import { addCalendarDays, getToday, type DocumentOf, type IsoDate } from '../../../domain';
import { EPOCH_LENGTH, MAX_HLC_DRIFT_MS } from '../../../domain/clock';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

/** Bounds what Home reads after every change. */
const MAX_COUNT_AGE_DAYS = 31;

interface MisorderedCount extends KeyedEntry {
  documentId: string;
  number: string | null;
  businessDate: IsoDate;
  itemName: string;
  itemCount: number;
}

/** The counts whose `hlc` says nothing about their time: it has drifted, or their day has another epoch too. */
async function listSuspectCountIds(db: Db, from: IsoDate): Promise<string[]> {
  const epochLength = sql.lit(EPOCH_LENGTH);
  const epochStart = sql<number>`count.hlc - count.hlc % ${epochLength}`;
  const rows = await db
    .selectFrom('documents as count')
    .select('id')
    .where('type', '=', sql.lit('stockCount'))
    .where('status', '=', sql.lit('effective'))
    .where('businessDate', '>=', from)
    .where((builder) => {
      const sameDay = builder
        .selectFrom('documents')
        .select('documents.hlc')
        .whereRef('documents.businessDate', '=', 'count.businessDate');
      return builder.or([
        sql<SqlBool>`count.hlc % ${epochLength} > count.postedAt + ${sql.lit(MAX_HLC_DRIFT_MS)}`,
        builder.exists(sameDay.where('documents.hlc', '<', epochStart)),
        builder.exists(sameDay.where('documents.hlc', '>=', sql<number>`${epochStart} + ${epochLength}`)),
      ]);
    })
    .execute();
  return rows.map(({ id }) => id);
}

/** The items of `count`, not counted since, that another device moved on the other side of it than `hlc` says. */
async function listMisorderedItemIds(db: Db, count: DocumentOf<'stockCount'>): Promise<string[]> {
  const { businessDate, hlc, postedAt, warehouseId } = count;
  const rows = await db
    .selectFrom('stock_moves as move')
    // Fixes the join order: SQLite would otherwise start from `documents`.
    .crossJoin('documents')
    .select('move.itemId')
    .distinct()
    .where('move.itemId', 'in', toSqlList(count.lines.map(({ itemId }) => itemId)))
    .where('move.businessDate', '=', businessDate)
    .where('move.warehouseId', '=', warehouseId)
    // It has the count's time, whenever its document was entered.
    .where('move.kind', '<>', sql.lit('countAdjustment'))
    .whereRef('documents.id', '=', 'move.documentId')
    .where('documents.deviceId', '<>', count.deviceId)
    .where(sql<SqlBool>`(move.hlc > ${hlc}) <> (documents.postedAt > ${postedAt})`)
    .where((builder) => {
      // A replacement has its original's `hlc`, and a later `postedAt`.
      const corrections = builder
        .selectFrom('correction_documents as correction')
        .select('correction.documentId')
        .whereRef('correction.documentId', '=', 'documents.id');
      const laterCounts = builder
        .selectFrom(withIndex('stock_moves', 'count_moves_by_item', 'later'))
        .select('later.hlc')
        .where(sql.raw<SqlBool>(COUNT_MOVE_CONDITION))
        .whereRef('later.itemId', '=', 'move.itemId')
        .where('later.warehouseId', '=', warehouseId)
        .where(sql<SqlBool>`(later.businessDate, later.hlc) > (${businessDate}, ${hlc})`);
      return builder.and([builder.not(builder.exists(corrections)), builder.not(builder.exists(laterCounts))]);
    })
    .execute();
  return rows.map(({ itemId }) => itemId);
}

/** A wrong clock put a count on the wrong side of another device's sales, so its items need a recount. */
export const misorderedCount: ReviewKind<MisorderedCount> = {
  needsSeveralDevices: true,
  async listEntries({ db, platform }) {
    const ids = await listSuspectCountIds(db, addCalendarDays(getToday(platform.clock), -MAX_COUNT_AGE_DAYS));
    const entries: MisorderedCount[] = [];
    for (const count of await loadDocumentsByIds(db, ids)) {
      if (count.type !== 'stockCount' || count.replaces) continue;
      const itemIds = await listMisorderedItemIds(db, count);
      const line = count.lines.find(({ itemId }) => itemIds.includes(itemId));
      if (!line) continue;
      const { id, number, businessDate } = count;
      entries.push({
        key: id,
        documentId: id,
        number,
        businessDate,
        itemName: line.itemName,
        itemCount: itemIds.length,
      });
    }
    return entries;
  },
};
