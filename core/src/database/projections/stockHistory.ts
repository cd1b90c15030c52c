import { groupBy, uniqBy, intersection } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import {
  compareMoveTimes,
  compareStockMoves,
  EARLIEST_MOVE_TIME,
  MergedStock,
  subtractBatches,
  type MoveTime,
  type OrderedStockMove,
  type StockAmendment,
  type StockState,
  type ValuedStockMove,
} from '../../domain';
import { toSqlList, type Db } from '../queryBuilder';
import type { Tables } from '../tables';
import { buildItemBalanceRow, parseStockMoveRow } from './stockRows';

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
  return { laterMoves: rows.map(parseStockMoveRow).sort(compareStockMoves), endTime };
}

/** Yields an item's stored moves from `startTime`, in move order, a page at a time. */
export async function* loadMovePages(
  db: Db,
  itemId: string,
  startTime = EARLIEST_MOVE_TIME,
): AsyncGenerator<ValuedStockMove[]> {
  let pageTime: MoveTime | undefined = startTime;
  while (pageTime) {
    const page: MovePage = await loadMovePage(db, itemId, pageTime);
    yield page.laterMoves;
    pageTime = page.endTime;
  }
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

/** The batches at `history.startTime`: the current ones less every later change. */
export async function loadStartBatches(
  db: Db,
  { itemId, startBalance, laterMoves, endTime }: StockHistory,
  currentBatches: StockState['batchesByWarehouse'],
): Promise<StockState['batchesByWarehouse']> {
  if (!startBalance) return new Map();
  const batchesByWarehouse = new Map(currentBatches);
  function revertMoves(moves: readonly ValuedStockMove[]): void {
    for (const [warehouseId, warehouseMoves] of Object.entries(groupBy(moves, (move) => move.warehouseId))) {
      const changes = warehouseMoves.flatMap((move) => move.batchChanges);
      batchesByWarehouse.set(warehouseId, subtractBatches(batchesByWarehouse.get(warehouseId) ?? [], changes));
    }
  }
  revertMoves(laterMoves);
  if (endTime) for await (const moves of loadMovePages(db, itemId, endTime)) revertMoves(moves);
  return batchesByWarehouse;
}

/** The part that each merged item has in the stock at `history.startTime`. */
export async function loadMergedStock(
  db: Db,
  { itemId, startTime }: StockHistory,
  amendments: readonly StockAmendment[],
): Promise<MergedStock> {
  const mergedStock = new MergedStock(amendments);
  for await (const moves of loadMovePages(db, itemId)) {
    for (const move of moves) {
      if (compareMoveTimes(move, startTime) >= 0) return mergedStock;
      mergedStock.addMove(move);
    }
  }
  return mergedStock;
}

/** The moves at the time of each sale before `history.startTime` that a return among `moves` refers to. */
export async function loadSourceMoves(
  db: Db,
  { itemId, startTime }: StockHistory,
  moves: readonly OrderedStockMove[],
): Promise<ValuedStockMove[]> {
  const sources = moves.flatMap(({ source }) => (source && compareMoveTimes(source, startTime) < 0 ? [source] : []));
  const sourceMoves: ValuedStockMove[] = [];
  for (const source of uniqBy(sources, ({ businessDate, hlc }) => `${businessDate} ${hlc}`)) {
    const query = db.selectFrom('stock_moves').selectAll().where('itemId', '=', itemId);
    const rows = await query.where(compareToMoveTime('=', source)).execute();
    sourceMoves.push(...rows.map(parseStockMoveRow).sort(compareStockMoves));
  }
  return sourceMoves;
}

/** Those of `lotKeys` that the item received before `history.startTime`. A key is a lot number, or else an expiry date. */
export async function loadReceivedLots(
  db: Db,
  { itemId, startTime }: StockHistory,
  lotKeys: readonly string[],
): Promise<string[]> {
  if (lotKeys.length === 0) return [];
  const rows = await db
    .selectFrom('lot_receipts')
    .select(['lotNumber', 'expiryDate'])
    .distinct()
    .where('lotNumber', 'in', toSqlList(['', ...lotKeys]))
    .where('itemId', '=', itemId)
    .where(compareToMoveTime('<', startTime))
    .execute();
  return intersection(
    lotKeys,
    rows.map(({ lotNumber, expiryDate }) => lotNumber || expiryDate),
  );
}
