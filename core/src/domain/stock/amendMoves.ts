import { isSameBatch, mergeBatches, rescaleBatches, type BatchIdentity, type BatchQuantity } from '../batches';
import {
  getMergedScales,
  type CostAmendment,
  type MergeAmendment,
  type OrderedStockMove,
  type StockAmendment,
  type StockMove,
} from '../ledger';
import { rescaleQuantity, type UnitCost } from '../values';
import { MOVE_RULES } from './moveRules';

// In every function, `amendments` are those of one item, in order of `hlc`.

/** The `unitScale` of the item's stock. */
export function getUnitScale(amendments: readonly StockAmendment[]): number | undefined {
  return amendments.filter((amendment) => amendment.kind === 'unit').at(-1)?.unitScale;
}

export function listMerges(amendments: readonly StockAmendment[]): MergeAmendment[] {
  return amendments.filter((amendment) => amendment.kind === 'merge');
}

export function getStatedItemId({ itemId, statedItemId }: StockMove): string {
  return statedItemId ?? itemId;
}

/** The item that `itemId` is part of after `merges`. */
export function followMerges(itemId: string, merges: readonly MergeAmendment[]): string {
  const merge = merges.find(({ sourceId }) => sourceId === itemId);
  return merge ? followMerges(merge.targetId, merges) : itemId;
}

/** The source and target scale that convert a quantity of `stated`, which can be a merged item, to the stock's unit. */
export function getStockScales(
  stated: { itemId: string; unitScale?: number },
  amendments: readonly StockAmendment[],
  stockScale = getUnitScale(amendments),
): [sourceScale: number, targetScale: number] {
  const merge = listMerges(amendments).find(({ sourceId }) => sourceId === stated.itemId);
  return getMergedScales(stated.unitScale, stockScale, merge);
}

/** What `batch` is called after the batch corrections among `amendments`. Its lot number must be normalized. */
export function resolveBatch(batch: BatchIdentity, amendments: readonly StockAmendment[]): BatchIdentity {
  let resolved: BatchIdentity = { lotNumber: batch.lotNumber, expiryDate: batch.expiryDate };
  for (const amendment of amendments) {
    if (amendment.kind === 'batch' && isSameBatch(amendment.oldBatch, resolved)) resolved = amendment.newBatch;
  }
  return resolved;
}

/** The batch of an amended `move`, if it comes from an offline device that still used a name from before a correction. */
export function getCorrectedBatch(move: OrderedStockMove, amendments: readonly StockAmendment[]): BatchIdentity {
  return resolveBatch(
    move,
    amendments.filter(({ hlc }) => hlc <= move.hlc),
  );
}

/** Applies the batch corrections that follow `hlc` to the batches of a document or a draft from that time. */
export function renameBatches(
  batches: readonly BatchQuantity[],
  hlc: number,
  amendments: readonly StockAmendment[],
): BatchQuantity[] {
  const laterAmendments = amendments.filter((amendment) => amendment.hlc > hlc);
  return mergeBatches(mergeBatches(batches).map((batch) => ({ ...batch, ...resolveBatch(batch, laterAmendments) })));
}

function rescaleCost({ value, quantityThousandths }: UnitCost, sourceScale: number, targetScale: number): UnitCost {
  return { value, quantityThousandths: Math.max(rescaleQuantity(quantityThousandths, sourceScale, targetScale), 1) };
}

function findCostAmendment(move: OrderedStockMove, amendments: readonly StockAmendment[]): CostAmendment | undefined {
  if (!MOVE_RULES[move.kind].hasEnteredCost) return undefined;
  return amendments
    .filter((amendment) => amendment.kind === 'cost')
    .filter(({ lockedThrough }) => move.businessDate > (lockedThrough ?? ''))
    .filter(({ replacesEnteredCost, hlc }) => move.unitCost.value === 0 || (replacesEnteredCost && move.hlc < hlc))
    .at(-1);
}

/** Leaves out the corrections that another item had before it was merged with that of `move`. */
function listOwnAmendments(move: OrderedStockMove, amendments: readonly StockAmendment[]): readonly StockAmendment[] {
  const merges = listMerges(amendments);
  if (merges.length === 0) return amendments;
  return amendments.filter((amendment) => {
    const earlierMerges = merges.filter(({ hlc }) => hlc < Math.max(amendment.hlc, move.hlc));
    return followMerges(amendment.itemId, earlierMerges) === followMerges(getStatedItemId(move), earlierMerges);
  });
}

/** `move` with its corrected batch and cost, in the item's current base unit. */
export function amendMove(move: OrderedStockMove, amendments: readonly StockAmendment[]): OrderedStockMove {
  if (amendments.length === 0 && move.unitScale === undefined) return move;
  const ownAmendments = listOwnAmendments(move, amendments);
  const stated = { ...move, itemId: getStatedItemId(move) };
  const scales = getStockScales(stated, amendments);
  const cost = findCostAmendment(move, ownAmendments) ?? stated;
  const laterAmendments = ownAmendments.filter(({ hlc }) => hlc > move.hlc);
  const countedBatches = move.countedBatches && renameBatches(move.countedBatches, move.hlc, ownAmendments);
  return {
    ...move,
    ...resolveBatch(move, laterAmendments),
    quantityThousandths: rescaleQuantity(move.quantityThousandths, ...scales),
    unitCost: rescaleCost(cost.unitCost, ...getStockScales(cost, amendments)),
    countedBatches: countedBatches && rescaleBatches(countedBatches, ...scales),
  };
}
