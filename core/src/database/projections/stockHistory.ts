import { groupBy, once } from 'es-toolkit';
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
import { toSqlList, type Db } from '../queryBuilder';
import type { Tables } from '../tables';
import { buildItemBalanceRow, parseBatchRow, parseStockMoveRow } from './stockRows';

/** Bounds the memory that revaluing an item takes. */
export const MOVE_PAGE_SIZE = 500;

interface MovePage {
  /** The stored moves from the page's start time until before `endTime`. */
  laterMoves: ValuedStockMove[];
  /** The start time of the next page, if there is one. */
  endTime: MoveTime | undefined;
}

/** One page of an item's stored moves, and the balance before it. */
export interface StockHistory extends MovePage {
  itemId: string;
  startTime: MoveTime;
  /** The balance after the last move before `startTime`. */
  startBalance: Tables['item_balances'] | undefined;
}

function compareToMoveTime(operator: '<' | '=' | '>' | '>=', time: MoveTime): RawBuilder<SqlBool> {
  return sql`(businessDate, hlc) ${sql.raw(operator)} (${time.businessDate}, ${time.hlc})`;
}

export function buildMovePageFilter(itemId: string, startTime: MoveTime, endTime?: MoveTime): RawBuilder<SqlBool> {
  const isBeforeEnd = endTime ? compareToMoveTime('<', endTime) : sql`true`;
  return sql`itemId = ${itemId} AND ${compareToMoveTime('>=', startTime)} AND ${isBeforeEnd}`;
}

/** Loads about `MOVE_PAGE_SIZE` moves from `startTime`. Moves with the same time are never split between pages. */
async function loadMovePage(db: Db, itemId: string, startTime: MoveTime): Promise<MovePage> {
  const endTime = await db
    .selectFrom('stock_moves')
    .select(['businessDate', 'hlc'])
    .where('itemId', '=', itemId)
    .where(compareToMoveTime('>', startTime))
    .orderBy('businessDate')
    .orderBy('hlc')
    .limit(sql.lit(1))
    .offset(sql.lit(MOVE_PAGE_SIZE))
    .executeTakeFirst();
  const pageFilter = buildMovePageFilter(itemId, startTime, endTime);
  const rows = await db.selectFrom('stock_moves').selectAll().where(pageFilter).execute();
  return { laterMoves: rows.map(parseStockMoveRow), endTime };
}

async function findBalanceBefore(db: Db, itemId: string, time: MoveTime): Promise<Tables['item_balances'] | undefined> {
  const lastMove = db
    .selectFrom('stock_moves')
    .where('itemId', '=', itemId)
    .where(compareToMoveTime('<', time))
    .orderBy('businessDate', 'desc')
    .orderBy('hlc', 'desc')
    .orderBy('documentId', 'desc')
    .orderBy('moveIndex', 'desc')
    .limit(sql.lit(1));
  const lastSaleDate = lastMove.select('businessDate').where('kind', '=', sql.lit('sale'));
  const row = await lastMove.selectAll().select(lastSaleDate.as('lastSaleDate')).executeTakeFirst();
  return row && { ...buildItemBalanceRow(parseStockMoveRow(row)), lastSaleDate: row.lastSaleDate };
}

export async function loadStockHistory(
  db: Db,
  itemId: string,
  startTime: MoveTime,
  currentBalance: Tables['item_balances'] | undefined,
): Promise<StockHistory> {
  // The usual case: the change comes after the item's last move.
  if (!currentBalance || compareMoveTimes(currentBalance, startTime) < 0)
    return { itemId, startTime, startBalance: currentBalance, laterMoves: [], endTime: undefined };
  const startBalance = await findBalanceBefore(db, itemId, startTime);
  return { itemId, startTime, startBalance, ...(await loadMovePage(db, itemId, startTime)) };
}

export type BatchRowLookup = (itemId: string) => Promise<Tables['batch_balances'][]>;

/** Reads the current batches of `itemIds` in one statement, at the first call. Only a count needs them. */
export function createBatchRowLookup(db: Db, itemIds: readonly string[]): BatchRowLookup {
  const loadRowsByItem = once(async () => {
    const rows = await db.selectFrom('batch_balances').selectAll().where('itemId', 'in', toSqlList(itemIds)).execute();
    return groupBy(rows, (row) => row.itemId);
  });
  return async (itemId) => (await loadRowsByItem())[itemId] ?? [];
}

/** The batches at `history.startTime` in each warehouse that `moves` count: current batches less later changes. */
export async function loadStartBatches(
  db: Db,
  history: StockHistory,
  moves: readonly OrderedStockMove[],
  getBatchRows: BatchRowLookup,
): Promise<Map<string, BatchQuantity[]>> {
  const batchesByWarehouse = new Map<string, BatchQuantity[]>();
  for (const { warehouseId, countedBatches } of moves) {
    if (!countedBatches || batchesByWarehouse.has(warehouseId)) continue;
    const isInWarehouse = (row: { warehouseId: string }): boolean => row.warehouseId === warehouseId;
    let batches = (await getBatchRows(history.itemId)).filter(isInWarehouse).map(parseBatchRow);
    let page: MovePage | undefined = history;
    while (page) {
      const laterChanges = page.laterMoves.filter(isInWarehouse).flatMap((move) => move.batchChanges);
      batches = subtractBatches(batches, laterChanges);
      page = page.endTime && (await loadMovePage(db, history.itemId, page.endTime));
    }
    batchesByWarehouse.set(warehouseId, batches);
  }
  return batchesByWarehouse;
}

/** By sale ID, the unit cost of each sale before `history.startTime` that a return among `moves` refers to. */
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
