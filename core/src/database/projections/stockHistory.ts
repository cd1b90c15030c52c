import { sql, type RawBuilder, type SqlBool } from 'kysely';
import {
  compareMoveTimes,
  subtractBatches,
  sumQuantities,
  type BatchQuantity,
  type MoveTime,
  type OrderedStockMove,
  type UnitCost,
  type ValuedStockMove,
} from '../../domain';
import type { Db } from '../queryBuilder';
import type { ItemBalanceRow } from '../tables';
import { buildItemBalanceRow, parseBatchRow, parseStockMoveRow } from './stockRows';

/** The stored moves of one item, split at `startTime`. */
export interface StockHistory {
  itemId: string;
  startTime: MoveTime;
  /** The balance after the last move before `startTime`. */
  startBalance: ItemBalanceRow | undefined;
  /** The moves at or after `startTime`. */
  laterMoves: ValuedStockMove[];
}

export function compareToMoveTime(operator: '<' | '=' | '>=', time: MoveTime): RawBuilder<SqlBool> {
  return sql`(businessDate, hlc) ${sql.raw(operator)} (${time.businessDate}, ${time.hlc})`;
}

export async function loadStockHistory(
  db: Db,
  itemId: string,
  startTime: MoveTime,
  currentBalance: ItemBalanceRow | undefined,
): Promise<StockHistory> {
  if (!currentBalance || compareMoveTimes(currentBalance, startTime) < 0) {
    return { itemId, startTime, startBalance: currentBalance, laterMoves: [] };
  }
  const itemMoves = db.selectFrom('stock_moves').selectAll().where('itemId', '=', itemId);
  const laterRows = await itemMoves.where(compareToMoveTime('>=', startTime)).execute();
  const previousRow = await itemMoves
    .where(compareToMoveTime('<', startTime))
    .orderBy(sql`businessDate DESC, hlc DESC, documentId DESC, moveIndex DESC`)
    .limit(1)
    .executeTakeFirst();
  const startBalance = previousRow && buildItemBalanceRow(parseStockMoveRow(previousRow));
  return { itemId, startTime, startBalance, laterMoves: laterRows.map(parseStockMoveRow) };
}

/** The batches at `history.startTime` in each warehouse that `moves` count: current batches less later changes. */
export async function loadStartBatches(
  db: Db,
  history: StockHistory,
  moves: readonly OrderedStockMove[],
): Promise<Map<string, BatchQuantity[]>> {
  const batchesByWarehouse = new Map<string, BatchQuantity[]>();
  for (const { warehouseId, countedBatches } of moves) {
    if (!countedBatches || batchesByWarehouse.has(warehouseId)) continue;
    const rows = await db
      .selectFrom('batch_balances')
      .selectAll()
      .where('itemId', '=', history.itemId)
      .where('warehouseId', '=', warehouseId)
      .execute();
    const laterChanges = history.laterMoves
      .filter((move) => move.warehouseId === warehouseId)
      .flatMap((move) => move.batchChanges);
    batchesByWarehouse.set(warehouseId, subtractBatches(rows.map(parseBatchRow), laterChanges));
  }
  return batchesByWarehouse;
}

/** The cost of each sale before `history.startTime` that `moves` return. */
export async function loadSaleCosts(
  db: Db,
  history: StockHistory,
  moves: readonly OrderedStockMove[],
): Promise<Map<string, UnitCost>> {
  const saleCosts = new Map<string, UnitCost>();
  for (const { source } of moves) {
    if (!source || saleCosts.has(source.id) || compareMoveTimes(source, history.startTime) >= 0) continue;
    const rows = await db
      .selectFrom('stock_moves')
      .select(['value', 'quantityThousandths'])
      .where('itemId', '=', history.itemId)
      .where(compareToMoveTime('=', source))
      .where('documentId', '=', source.id)
      .execute();
    if (rows.length === 0) continue;
    const value = rows.reduce((total, row) => total - row.value, 0);
    saleCosts.set(source.id, { value, quantityThousandths: -sumQuantities(rows) });
  }
  return saleCosts;
}
