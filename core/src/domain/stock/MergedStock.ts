import type { BatchQuantity } from '../batches';
import { compareStockMoves, type MergeAmendment, type OrderedStockMove, type StockAmendment } from '../ledger';
import { followMerges, getStatedItemId, listMerges } from './amendMoves';
import { applyBatchChanges } from './batchChanges';
import { addBalances, EMPTY_ITEM_BALANCE, mergeBalances, type ItemBalance } from './movingAverage';

// Merged items have one history, but a merge changes no earlier figure: until it, each item keeps its own batches and
// average cost. And a count that did not know of the merge sets only the stock of the item that it counted.

/** Positive if `move` follows the first move of `merge`, and zero for that move. */
function compareWithMerge(move: OrderedStockMove, merge: MergeAmendment): number {
  return compareStockMoves(move, { ...move, ...merge, moveIndex: 0 });
}

function hasCounted(count: OrderedStockMove, itemId: string): boolean {
  return itemId === getStatedItemId(count) || (count.mergedItemIds?.includes(itemId) ?? false);
}

/** True if valuing `move` needs a `MergedStock`. It is false for every move of an item without merges. */
export function needsMergedStock(move: OrderedStockMove, amendments: readonly StockAmendment[]): boolean {
  return listMerges(amendments).some(
    (merge) =>
      compareWithMerge(move, merge) <= 0 ||
      (move.countedBatches !== undefined && !(hasCounted(move, merge.sourceId) && hasCounted(move, move.itemId))),
  );
}

/** The part that each of several merged items has in their stock. `addMove` must get every move, in move order. */
export class MergedStock {
  private readonly merges: MergeAmendment[];
  /** By the item that the moves state, and their warehouse. */
  private readonly batchesByLocation = new Map<string, BatchQuantity[]>();
  /** By the ID of each item that has not been merged away yet. */
  private readonly balanceByItem = new Map<string, ItemBalance>();

  constructor(amendments: readonly StockAmendment[]) {
    this.merges = listMerges(amendments);
  }

  /** The item that `itemId` is part of at the time of `move`. */
  private getItemIdAt(move: OrderedStockMove, itemId = getStatedItemId(move)): string {
    return followMerges(
      itemId,
      this.merges.filter((merge) => compareWithMerge(move, merge) >= 0),
    );
  }

  private getBalance(itemId: string): ItemBalance {
    return this.balanceByItem.get(itemId) ?? EMPTY_ITEM_BALANCE;
  }

  /** The batches of its warehouse that `move` can change. */
  getBatches(move: OrderedStockMove): BatchQuantity[] {
    const batches = [move.itemId, ...this.merges.map(({ sourceId }) => sourceId)]
      .filter((itemId) => this.getItemIdAt(move, itemId) === this.getItemIdAt(move))
      .filter((itemId) => !move.countedBatches || hasCounted(move, itemId))
      .flatMap((itemId) => this.batchesByLocation.get(`${itemId} ${move.warehouseId}`) ?? []);
    return applyBatchChanges([], batches);
  }

  /** The balance that `move` changes. Undefined after the last merge, when that is the whole balance. */
  findBalance(move: OrderedStockMove): ItemBalance | undefined {
    const isSeparate = this.merges.some((merge) => compareWithMerge(move, merge) < 0);
    return isSeparate ? this.getBalance(this.getItemIdAt(move)) : undefined;
  }

  /** For the first move of a merge: the sum of its two items' balances, and their balance as one item. */
  findMergedBalances(move: OrderedStockMove): Record<'before' | 'after', ItemBalance> | undefined {
    const merge = this.merges.find((candidate) => compareWithMerge(move, candidate) === 0);
    if (!merge) return undefined;
    const [source, target] = [this.getBalance(merge.sourceId), this.getBalance(merge.targetId)];
    return { before: addBalances(source, target), after: mergeBalances(source, target) };
  }

  addMove(move: OrderedStockMove & { batchChanges: BatchQuantity[]; ownBalance?: ItemBalance }): void {
    const key = `${getStatedItemId(move)} ${move.warehouseId}`;
    this.batchesByLocation.set(key, applyBatchChanges(this.batchesByLocation.get(key) ?? [], move.batchChanges));
    if (move.ownBalance) this.balanceByItem.set(this.getItemIdAt(move), move.ownBalance);
  }
}
