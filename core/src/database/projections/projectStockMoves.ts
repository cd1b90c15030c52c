import { groupBy, partition, uniq } from 'es-toolkit';
import {
  compareMoveTimes,
  compareStockMoves,
  EARLIEST_MOVE_TIME,
  EMPTY_ITEM_BALANCE,
  getStatedItemId,
  listItemIds,
  listStockMoves,
  listUnstockedLots,
  needsMergedStock,
  type KeptIdLookup,
  valueStockMoves,
  type MoveTime,
  type OrderedStockMove,
  type PostedDocument,
  type StockState,
  type ValuedStockMove,
} from '../../domain';
import { loadKeptIds } from '../masterDataCache';
import { replaceRows } from '../rowBatches';
import type { StockMoveRow, Tables } from '../tables';
import { mayChangeShortage, updateItemShortages } from './itemShortages';
import { flushTotals } from './ledgerTotals';
import type { ProjectionBatch } from './ProjectionBatch';
import { projectStockAmendments } from './stockAmendments';
import {
  buildMovePageFilter,
  loadMergedStock,
  loadReceivedLots,
  loadSourceMoves,
  loadStartBatches,
  loadStockHistory,
} from './stockHistory';
import { buildItemBalanceRow, buildStockMoveRow, parseItemBalanceRow } from './stockRows';
import { replaceMoveTotals } from './stockTotals';
import { loadStoredStock } from './storedStock';

/** The items that are revalued without awaiting a statement. Many more would freeze the screen. */
const ITEM_BATCH_SIZE = 250;

/** The work that remains for one item. */
interface Revaluation {
  itemId: string;
  startTime: MoveTime;
  /** The added and removed moves at or after `startTime`. */
  changedMoves: OrderedStockMove[];
  /** The stock at `startTime`, if an earlier page has derived it. */
  startState?: StockState;
}

type BalanceRow = Tables['item_balances'];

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
  batch: ProjectionBatch,
  removedDocumentIds: ReadonlySet<string>,
  revaluations: readonly Revaluation[],
): Promise<Revaluation[]> {
  const { db } = batch;
  const itemIds = revaluations.map(({ itemId }) => itemId);
  const getStock = await loadStoredStock(db, itemIds);
  const moveRows: StockMoveRow[] = [];
  const balanceRows: BalanceRow[] = [];
  const shortageItemIds: string[] = [];
  const remaining: Revaluation[] = [];

  for (const { itemId, startTime, changedMoves, startState } of revaluations) {
    const stock = getStock(itemId);
    const history = await loadStockHistory(db, itemId, startTime, stock.balance);
    const { laterMoves, startBalance, endTime } = history;
    const [pageChanges, nextChanges] = partition(
      changedMoves,
      (move) => !endTime || compareMoveTimes(move, endTime) < 0,
    );
    const moves = [...laterMoves.map((move) => move.stated), ...pageChanges].filter(
      (move) => !removedDocumentIds.has(move.documentId),
    );
    const isMerged = moves.some((move) => needsMergedStock(move, stock.amendments));
    const start = {
      balance: startBalance ? parseItemBalanceRow(startBalance) : EMPTY_ITEM_BALANCE,
      batchesByWarehouse:
        startState?.batchesByWarehouse ?? (await loadStartBatches(db, history, stock.batchesByWarehouse)),
      mergedStock:
        startState?.mergedStock ?? (isMerged ? await loadMergedStock(db, history, stock.amendments) : undefined),
      amendments: stock.amendments,
      sourceMoves: await loadSourceMoves(db, history, moves),
    };
    const receivedLots = await loadReceivedLots(db, history, listUnstockedLots(start, moves));
    const { valuedMoves, end } = valueStockMoves({ ...start, receivedLots }, moves.sort(compareStockMoves));

    if (laterMoves.length > 0) {
      const pageFilter = buildMovePageFilter(itemId, startTime, endTime);
      await db.deleteFrom('stock_moves').where(pageFilter).execute();
    }
    replaceMoveTotals(batch, laterMoves, valuedMoves);
    for (const move of valuedMoves) moveRows.push(buildStockMoveRow(move));

    if (endTime) {
      remaining.push({ itemId, startTime: endTime, changedMoves: nextChanges, startState: end });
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

function findEarliestTime(moves: readonly MoveTime[]): MoveTime {
  return moves.reduce((earliest, move) => (compareMoveTimes(move, earliest) < 0 ? move : earliest));
}

/** `move` under the item that its own is part of. */
export function assignToKeptItem(move: OrderedStockMove, getKeptId: KeptIdLookup): OrderedStockMove {
  const statedItemId = getStatedItemId(move);
  const itemId = getKeptId(statedItemId);
  return { ...move, itemId, statedItemId: itemId === statedItemId ? undefined : statedItemId };
}

interface StockChanges {
  /** The moves to add, and those of `removedDocumentIds`. */
  changedMoves: OrderedStockMove[];
  removedDocumentIds: ReadonlySet<string>;
  amendedItemIds: ReadonlySet<string>;
}

/** Revalues each affected item from its earliest changed move onwards, or from its first move if it was amended. */
export async function revalueItems(batch: ProjectionBatch, changes: StockChanges): Promise<void> {
  const { removedDocumentIds, amendedItemIds } = changes;
  const changedMovesByItem = groupBy(changes.changedMoves, (move) => move.itemId);
  const queue = uniq([...Object.keys(changedMovesByItem), ...amendedItemIds]).map((itemId): Revaluation => {
    const changedMoves = changedMovesByItem[itemId] ?? [];
    const startTime = amendedItemIds.has(itemId) ? EARLIEST_MOVE_TIME : findEarliestTime(changedMoves);
    return { itemId, startTime, changedMoves };
  });
  while (queue.length > 0) {
    const revaluations = queue.splice(0, ITEM_BATCH_SIZE);
    queue.push(...(await revalueNextPages(batch, removedDocumentIds, revaluations)));
    // The next page reads `lot_receipts`.
    if (queue.length > 0) await flushTotals(batch);
  }
}

/** Adds and removes the stock moves and amendments of documents. */
export async function projectStockMoves(
  batch: ProjectionBatch,
  documents: Record<'added' | 'removed', PostedDocument[]>,
): Promise<void> {
  const { added, removed } = documents;
  const getKeptId = await loadKeptIds(batch.db, [...added, ...removed].flatMap(listItemIds));
  await revalueItems(batch, {
    changedMoves: [...added, ...removed].flatMap(listStockMoves).map((move) => assignToKeptItem(move, getKeptId)),
    removedDocumentIds: new Set(removed.map(({ id }) => id)),
    amendedItemIds: new Set((await projectStockAmendments(batch.db, documents)).map(getKeptId)),
  });
}
