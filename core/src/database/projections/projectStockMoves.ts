import { groupBy, partition } from 'es-toolkit';
import {
  compareMoveTimes,
  compareStockMoves,
  EMPTY_ITEM_BALANCE,
  valueStockMoves,
  type MoveTime,
  type OrderedStockMove,
} from '../../domain';
import { insertRows } from '../insertRows';
import { toSqlList, type Db } from '../queryBuilder';
import type { ItemBalanceRow, StockMoveRow } from '../tables';
import {
  buildMovePageFilter,
  createBatchRowLookup,
  loadSaleCosts,
  loadStartBatches,
  loadStockHistory,
} from './stockHistory';
import { buildItemBalanceRow, buildStockMoveRow, parseItemBalanceRow } from './stockRows';
import { replaceMoveTotals } from './stockTotals';
import type { TotalsBuffer } from './TotalsBuffer';

/** Revaluing many more items between two statements would freeze the screen. */
const ITEM_BATCH_SIZE = 250;

interface StockChanges {
  added: OrderedStockMove[];
  removed: OrderedStockMove[];
  baseCurrency: string;
}

/** The work that remains for one item. */
interface Revaluation {
  itemId: string;
  startTime: MoveTime;
  /** The added and removed moves at or after `startTime`. */
  changedMoves: OrderedStockMove[];
}

/** Revalues one page of each item's moves, and returns the work that remains. */
async function revalueNextPages(
  db: Db,
  totals: TotalsBuffer,
  { removed, baseCurrency }: StockChanges,
  revaluations: readonly Revaluation[],
): Promise<Revaluation[]> {
  const itemIds = revaluations.map(({ itemId }) => itemId);
  const removedDocumentIds = new Set(removed.map((move) => move.documentId));
  const balances = await db.selectFrom('item_balances').selectAll().where('itemId', 'in', toSqlList(itemIds)).execute();
  const balanceByItem = new Map(balances.map((row) => [row.itemId, row]));
  const getBatchRows = createBatchRowLookup(db, itemIds);
  const moveRows: StockMoveRow[] = [];
  const balanceRows: ItemBalanceRow[] = [];
  const remaining: Revaluation[] = [];

  for (const { itemId, startTime, changedMoves } of revaluations) {
    const history = await loadStockHistory(db, itemId, startTime, balanceByItem.get(itemId));
    const { laterMoves, startBalance, endTime } = history;
    const [pageChanges, nextChanges] = partition(
      changedMoves,
      (move) => !endTime || compareMoveTimes(move, endTime) < 0,
    );
    const moves = [...laterMoves, ...pageChanges].filter((move) => !removedDocumentIds.has(move.documentId));
    const start = {
      balance: startBalance ? parseItemBalanceRow(startBalance) : EMPTY_ITEM_BALANCE,
      batchesByWarehouse: await loadStartBatches(db, history, moves, getBatchRows),
      saleCosts: await loadSaleCosts(db, history, moves),
    };
    const valuedMoves = valueStockMoves(start, moves.sort(compareStockMoves));

    if (laterMoves.length > 0) {
      const pageFilter = buildMovePageFilter(itemId, startTime, endTime);
      await db.deleteFrom('stock_moves').where(pageFilter).execute();
    }
    replaceMoveTotals(totals, laterMoves, valuedMoves, baseCurrency);
    for (const move of valuedMoves) moveRows.push(buildStockMoveRow(move));

    const lastMove = valuedMoves.at(-1);
    const balanceRow = lastMove ? buildItemBalanceRow(lastMove) : startBalance;
    if (endTime) remaining.push({ itemId, startTime: endTime, changedMoves: nextChanges });
    else if (balanceRow) balanceRows.push(balanceRow);
    else await db.deleteFrom('item_balances').where('itemId', '=', itemId).execute();
  }

  // The trigger that sets `lastSaleDate` of a balance reads the stored moves.
  await insertRows(db, 'stock_moves', moveRows);
  await insertRows(db, 'item_balances', balanceRows);
  return remaining;
}

/** Adds and removes stock moves. Each affected item is revalued from its earliest changed move onwards. */
export async function projectStockMoves(db: Db, totals: TotalsBuffer, changes: StockChanges): Promise<void> {
  const changedMovesByItem = groupBy([...changes.added, ...changes.removed], (move) => move.itemId);
  const revaluations = Object.entries(changedMovesByItem).map(([itemId, changedMoves]): Revaluation => ({
    itemId,
    startTime: changedMoves.reduce((earliest, move) => (compareMoveTimes(move, earliest) < 0 ? move : earliest)),
    changedMoves,
  }));
  while (revaluations.length > 0) {
    revaluations.push(...(await revalueNextPages(db, totals, changes, revaluations.splice(0, ITEM_BATCH_SIZE))));
    // A count on the next page needs `batch_balances` to agree with the stored moves.
    if (revaluations.length > 0) await totals.writeChanges(db);
  }
}
