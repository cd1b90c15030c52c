import { groupBy, partition } from 'es-toolkit';
import {
  compareMoveTimes,
  compareStockMoves,
  EMPTY_ITEM_BALANCE,
  valueStockMoves,
  type MoveTime,
  type OrderedStockMove,
  type ValuedStockMove,
} from '../../domain';
import { precompileQuery, type ParameterBinder } from '../precompileQuery';
import type { Db } from '../queryBuilder';
import { replaceRows } from '../rowBatches';
import type { StockMoveRow, Tables } from '../tables';
import { mayChangeShortage, updateItemShortages, type StoredStock } from './itemShortages';
import { flushTotals } from './ledgerTotals';
import type { ProjectionBatch } from './ProjectionBatch';
import {
  buildMovePageFilter,
  createBatchRowLookup,
  loadSaleCosts,
  loadStartBatches,
  loadStockHistory,
} from './stockHistory';
import { buildItemBalanceRow, buildStockMoveRow, parseItemBalanceRow } from './stockRows';
import { replaceMoveTotals } from './stockTotals';

/** The items that are revalued without awaiting a statement. Many more would freeze the screen. */
const ITEM_BATCH_SIZE = 250;

interface StockChanges {
  added: OrderedStockMove[];
  removed: OrderedStockMove[];
}

/** The work that remains for one item. */
interface Revaluation {
  itemId: string;
  startTime: MoveTime;
  /** The added and removed moves at or after `startTime`. */
  changedMoves: OrderedStockMove[];
}

type BalanceRow = Tables['item_balances'];

const selectBalances = precompileQuery((db, bind: ParameterBinder<{ itemIds: readonly string[] }>) =>
  db
    .selectFrom('item_balances')
    .leftJoin('items', 'id', 'itemId')
    .selectAll('item_balances')
    .select('minimumStockThousandths')
    .where('itemId', 'in', bind.list('itemIds')),
);

/** By item ID, for the items that have moves. */
async function loadStoredStock(db: Db, itemIds: readonly string[]): Promise<Map<string, StoredStock>> {
  const rows = await selectBalances(db, { itemIds });
  return new Map(
    rows.map(({ minimumStockThousandths, ...balance }) => [balance.itemId, { balance, minimumStockThousandths }]),
  );
}

/** The item's balance after `moves`, which follow `startBalance`. Undefined if the item has no move at all. */
function buildEndBalance(startBalance: BalanceRow | undefined, moves: ValuedStockMove[]): BalanceRow | undefined {
  const lastMove = moves.at(-1);
  if (!lastMove) return startBalance;
  const lastSale = moves.filter((move) => move.kind === 'sale').at(-1);
  return {
    ...buildItemBalanceRow(lastMove),
    lastSaleDate: lastSale?.businessDate ?? startBalance?.lastSaleDate ?? null,
  };
}

/** Revalues one page of each item's moves, and returns the work that remains. */
async function revalueNextPages(
  { db, totals, baseCurrency }: ProjectionBatch,
  removedDocumentIds: ReadonlySet<string>,
  revaluations: readonly Revaluation[],
): Promise<Revaluation[]> {
  const itemIds = revaluations.map(({ itemId }) => itemId);
  const stockByItem = await loadStoredStock(db, itemIds);
  const getBatchRows = createBatchRowLookup(db, itemIds);
  const moveRows: StockMoveRow[] = [];
  const balanceRows: BalanceRow[] = [];
  const shortageItemIds: string[] = [];
  const remaining: Revaluation[] = [];

  for (const { itemId, startTime, changedMoves } of revaluations) {
    const stock = stockByItem.get(itemId);
    const history = await loadStockHistory(db, itemId, startTime, stock?.balance);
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

    if (endTime) {
      remaining.push({ itemId, startTime: endTime, changedMoves: nextChanges });
      continue;
    }
    const endBalance = buildEndBalance(startBalance, valuedMoves);
    if (endBalance) balanceRows.push(endBalance);
    else await db.deleteFrom('item_balances').where('itemId', '=', itemId).execute();
    if (mayChangeShortage(stock, endBalance?.balanceThousandths ?? 0)) shortageItemIds.push(itemId);
  }

  await replaceRows(db, 'stock_moves', moveRows);
  await replaceRows(db, 'item_balances', balanceRows);
  await updateItemShortages(db, shortageItemIds);
  return remaining;
}

/** Adds and removes stock moves. Each affected item is revalued from its earliest changed move onwards. */
export async function projectStockMoves(batch: ProjectionBatch, { added, removed }: StockChanges): Promise<void> {
  const removedDocumentIds = new Set(removed.map((move) => move.documentId));
  const changedMovesByItem = groupBy([...added, ...removed], (move) => move.itemId);
  const queue = Object.entries(changedMovesByItem).map(([itemId, changedMoves]): Revaluation => ({
    itemId,
    startTime: changedMoves.reduce((earliest, move) => (compareMoveTimes(move, earliest) < 0 ? move : earliest)),
    changedMoves,
  }));
  while (queue.length > 0) {
    const revaluations = queue.splice(0, ITEM_BATCH_SIZE);
    queue.push(...(await revalueNextPages(batch, removedDocumentIds, revaluations)));
    // A count on the next page needs `batch_balances` to agree with the stored moves.
    if (queue.length > 0) await flushTotals(batch);
  }
}
