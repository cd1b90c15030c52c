import { partition, sortBy } from 'es-toolkit';
import { ALL_DATES, type IsoDate } from '../values';
import {
  isBatchExpired,
  isLotStopped,
  mergeBatches,
  subtractBatches,
  sumQuantities,
  UNTRACKED_BATCH,
  type BatchIdentity,
  type BatchQuantity,
} from './batch';
import { listMatchingBatches } from './matchBatches';

/** The inputs that determine which of an item's batches are sellable. */
export interface SaleConditions {
  saleDate: IsoDate;
  stoppedLots?: readonly string[];
}

export interface AllocationRequest extends SaleConditions {
  quantityThousandths: number;
  /** A scanned or chosen batch. Only the batches that `listMatchingBatches` gives for it supply the quantity. */
  chosenBatch?: BatchIdentity | null;
}

export interface AllocationResult {
  /** Always sums to the requested quantity. */
  allocations: BatchQuantity[];
  includesExpired: boolean;
  /** The part of the request that exceeds the stock. */
  shortfallThousandths: number;
}

/** Takes up to `quantityThousandths` from `batches` in their order. */
export function takeQuantity(batches: readonly BatchQuantity[], quantityThousandths: number): BatchQuantity[] {
  const taken: BatchQuantity[] = [];
  let remaining = quantityThousandths;
  for (const batch of batches) {
    if (remaining <= 0) break;
    taken.push({ ...batch, quantityThousandths: Math.min(remaining, batch.quantityThousandths) });
    remaining -= batch.quantityThousandths;
  }
  return taken;
}

/**
 * The positive batches in allocation order: valid ones by expiry date, then expired ones, then stopped ones. The sum of
 * the negative batches is subtracted from the first.
 */
function listAvailableBatches(
  batches: readonly BatchQuantity[],
  { saleDate, stoppedLots }: SaleConditions,
): BatchQuantity[] {
  const [positive, negative] = partition(batches, (batch) => batch.quantityThousandths > 0);
  const ordered = sortBy(positive, [
    (batch) => Number(isLotStopped(batch, stoppedLots)),
    (batch) => Number(isBatchExpired(batch, saleDate)),
    (batch) => batch.expiryDate ?? ALL_DATES.to,
  ]);
  return subtractBatches(ordered, takeQuantity(ordered, -sumQuantities(negative)));
}

/** The quantity that can be sold on `saleDate` without approval. */
export function getSellableQuantity(
  batches: readonly BatchQuantity[],
  saleDate: IsoDate,
  stoppedLots?: readonly string[],
): number {
  const availableBatches = listAvailableBatches(batches, { saleDate, stoppedLots });
  return sumQuantities(
    availableBatches.filter((batch) => !isBatchExpired(batch, saleDate) && !isLotStopped(batch, stoppedLots)),
  );
}

/**
 * Allocates nearest expiry first. `batches` are in order of first receipt, which breaks ties. Expired and stopped
 * batches supply only what valid ones cannot, and a shortfall makes the untracked batch negative.
 */
export function allocateBatches(batches: readonly BatchQuantity[], request: AllocationRequest): AllocationResult {
  const { quantityThousandths, saleDate, stoppedLots, chosenBatch } = request;
  const stockedBatches = batches.filter((batch) => batch.quantityThousandths > 0);
  const candidates = chosenBatch
    ? sortBy(listMatchingBatches(stockedBatches, chosenBatch), [(batch) => Number(isLotStopped(batch, stoppedLots))])
    : listAvailableBatches(batches, request);
  const taken = takeQuantity(candidates, Math.min(quantityThousandths, sumQuantities(batches)));
  const shortfallThousandths = quantityThousandths - sumQuantities(taken);
  const shortBatch = chosenBatch ? (candidates[0] ?? chosenBatch) : UNTRACKED_BATCH;
  const shortfall = { ...shortBatch, quantityThousandths: shortfallThousandths };
  const allocations = mergeBatches([...taken, shortfall]);
  return {
    allocations,
    includesExpired: allocations.some((batch) => isBatchExpired(batch, saleDate)),
    shortfallThousandths,
  };
}
