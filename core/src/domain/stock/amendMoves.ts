import { isSameBatch, mergeBatches, rescaleBatches, type BatchIdentity, type BatchQuantity } from '../batches';
import type { CostAmendment, OrderedStockMove, StockAmendment } from '../ledger';
import { rescaleQuantity, type UnitCost } from '../values';
import { MOVE_RULES } from './moveRules';

// In every function, `amendments` are those of one item, in order of `hlc`.

/** The `unitScale` of the item's stock. */
export function getUnitScale(amendments: readonly StockAmendment[]): number | undefined {
  return amendments.filter((amendment) => amendment.kind === 'unit').at(-1)?.unitScale;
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

function rescaleCost(
  { value, quantityThousandths }: UnitCost,
  sourceScale: number | undefined,
  targetScale: number | undefined,
): UnitCost {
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

/** `move` with its corrected batch and cost, in the item's current base unit. */
export function amendMove(move: OrderedStockMove, amendments: readonly StockAmendment[]): OrderedStockMove {
  if (amendments.length === 0 && move.unitScale === undefined) return move;
  const unitScale = getUnitScale(amendments);
  const cost = findCostAmendment(move, amendments) ?? move;
  const laterAmendments = amendments.filter(({ hlc }) => hlc > move.hlc);
  const countedBatches = move.countedBatches && renameBatches(move.countedBatches, move.hlc, amendments);
  return {
    ...move,
    ...resolveBatch(move, laterAmendments),
    quantityThousandths: rescaleQuantity(move.quantityThousandths, move.unitScale, unitScale),
    unitCost: rescaleCost(cost.unitCost, cost.unitScale, unitScale),
    countedBatches: countedBatches && rescaleBatches(countedBatches, move.unitScale, unitScale),
  };
}
