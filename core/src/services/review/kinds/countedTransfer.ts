import { groupBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { COUNT_MOVE_CONDITION, loadDocumentsByIds, toSqlList, withIndex, type Db } from '../../../database';
import {
  addCalendarDays,
  compareMoveTimes,
  getToday,
  sumQuantities,
  type IsoDate,
  type StockLine,
  type TransferReceipt,
} from '../../../domain';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

/** Bounds what Home reads after every change. */
const MAX_RECEIPT_AGE_DAYS = 31;

interface CountedTransfer extends KeyedEntry {
  receiptId: string;
  receiptNumber: string | null;
  itemName: string;
  itemCount: number;
}

/** The receipts whose branch was counted by another device on a day when their goods were in transit. */
async function listSuspectReceiptIds(db: Db, from: IsoDate): Promise<string[]> {
  const rows = await db
    .selectFrom(withIndex('documents', 'documents_by_type', 'receipt'))
    // Fixes the join order: SQLite would otherwise start from the counts.
    .crossJoin('documents as transfer')
    .crossJoin(withIndex('documents', 'documents_by_type', 'count'))
    .select('receipt.id')
    .distinct()
    .where('receipt.type', '=', sql.lit('transferReceipt'))
    .where('receipt.status', '=', sql.lit('effective'))
    .where('receipt.businessDate', '>=', from)
    .whereRef('transfer.id', '=', 'receipt.referenceId')
    .where('count.type', '=', sql.lit('stockCount'))
    .whereRef('count.businessDate', '>=', 'transfer.businessDate')
    .whereRef('count.businessDate', '<=', 'receipt.businessDate')
    .whereRef('count.branchKey', '=', 'receipt.branchKey')
    .whereRef('count.deviceId', '<>', 'receipt.deviceId')
    .execute();
  return rows.map(({ id }) => id);
}

/** The lines whose item's last count was made by another device while they were in transit, and found a surplus. */
async function listCountedLines(db: Db, receipt: TransferReceipt): Promise<StockLine[]> {
  const { transfer, lines, warehouseId } = receipt;
  const moves = await db
    .selectFrom(withIndex('stock_moves', 'count_moves_by_item', 'move'))
    .crossJoin('documents')
    .select(['itemId', 'documentId', 'move.businessDate', 'move.hlc', 'quantityThousandths', 'deviceId'])
    .where(sql.raw<SqlBool>(COUNT_MOVE_CONDITION))
    .where('itemId', 'in', toSqlList(lines.map(({ itemId }) => itemId)))
    .where('warehouseId', '=', warehouseId)
    .where(sql<SqlBool>`(move.businessDate, move.hlc) > (${transfer.businessDate}, ${transfer.hlc})`)
    .whereRef('documents.id', '=', 'documentId')
    .execute();
  const movesByItem = groupBy(moves.sort(compareMoveTimes), ({ itemId }) => itemId);
  return lines.filter(({ itemId, batches }) => {
    const itemMoves = movesByItem[itemId] ?? [];
    const lastMove = itemMoves.at(-1);
    if (!lastMove || lastMove.deviceId === receipt.deviceId || compareMoveTimes(lastMove, receipt) > 0) return false;
    const surplusThousandths = sumQuantities(itemMoves.filter(({ documentId }) => documentId === lastMove.documentId));
    return surplusThousandths > 0 && sumQuantities(batches) > 0;
  });
}

/** A count may have included goods that another device received later, so they are in stock twice until a recount. */
export const countedTransfer: ReviewKind<CountedTransfer> = {
  needsSeveralDevices: true,
  async listEntries({ db, platform }) {
    const ids = await listSuspectReceiptIds(db, addCalendarDays(getToday(platform.clock), -MAX_RECEIPT_AGE_DAYS));
    const entries: CountedTransfer[] = [];
    for (const receipt of await loadDocumentsByIds(db, ids, ['transferReceipt'])) {
      const lines = await listCountedLines(db, receipt);
      if (!lines[0]) continue;
      const { id, number } = receipt;
      entries.push({
        key: id,
        receiptId: id,
        receiptNumber: number,
        itemName: lines[0].itemName,
        itemCount: lines.length,
      });
    }
    return entries;
  },
};
