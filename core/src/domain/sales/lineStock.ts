import Big from 'big.js';
import { compact, sortBy } from 'es-toolkit';
import {
  allocateBatches,
  getBatchKey,
  isBatchExpired,
  subtractBatches,
  UNTRACKED_BATCH,
  type AllocationRequest,
  type AllocationResult,
  type BatchIdentity,
  type BatchQuantity,
} from '../stock';
import { roundToInteger, type IsoDate } from '../values';
import type { CartLine } from './cart';

/** A scanned pack whose lot was never recorded belongs to the stock that was entered without a lot, if there is any. */
function findRecordedBatch(batches: readonly BatchQuantity[], chosenBatch: BatchIdentity): BatchIdentity {
  const keys = batches.filter((batch) => batch.quantityThousandths > 0).map(getBatchKey);
  const isUntracked = !keys.includes(getBatchKey(chosenBatch)) && keys.includes(getBatchKey(UNTRACKED_BATCH));
  return isUntracked ? UNTRACKED_BATCH : chosenBatch;
}

/** Allocates the lines of one item. Those with a chosen batch go first, so the others do not use up that batch. */
export function allocateItemLines<Line extends Omit<AllocationRequest, 'saleDate'>>(
  batches: readonly BatchQuantity[],
  lines: readonly Line[],
  saleDate: IsoDate,
): (AllocationResult & { line: Line })[] {
  let remainingBatches = batches;
  return sortBy(lines, [({ chosenBatch }) => (chosenBatch ? 0 : 1)]).map((line) => {
    const chosenBatch = line.chosenBatch && findRecordedBatch(batches, line.chosenBatch);
    const result = allocateBatches(remainingBatches, { ...line, chosenBatch, saleDate });
    remainingBatches = subtractBatches(remainingBatches, result.allocations);
    const isPackExpired = !!line.chosenBatch && isBatchExpired(line.chosenBatch, saleDate);
    return { ...result, includesExpired: result.includesExpired || isPackExpired, line };
  });
}

export interface LineStock {
  /** The stock that is left for the line when it is not enough, and null when it is. */
  availableThousandths: number | null;
  /** The earliest expiry date among the batches that the line would take. */
  expiryDate: IsoDate | null;
}

/** What posting would take for `line`. `itemLines` are all the cart's lines of its item, itself included. */
export function checkLineStock(
  line: CartLine,
  itemLines: readonly CartLine[],
  batches: readonly BatchQuantity[],
  saleDate: IsoDate,
): LineStock {
  const requests = itemLines.map(({ key, quantity, unit, chosenBatch }) => ({
    key,
    chosenBatch,
    quantityThousandths: roundToInteger(new Big(quantity).times(unit.factor).times(1000)),
  }));
  const result = allocateItemLines(batches, requests, saleDate).find((entry) => entry.line.key === line.key);
  if (!result) throw new Error(`Line is missing from itemLines: key=${line.key}`);
  const { shortfallThousandths, allocations } = result;
  return {
    availableThousandths: shortfallThousandths > 0 ? result.line.quantityThousandths - shortfallThousandths : null,
    expiryDate: compact([...allocations, line.chosenBatch].map((batch) => batch?.expiryDate)).sort()[0] ?? null,
  };
}
