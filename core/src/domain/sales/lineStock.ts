import Big from 'big.js';
import { compact, sortBy } from 'es-toolkit';
import {
  allocateBatches,
  getBatchKey,
  isBatchExpired,
  isLotStopped,
  subtractBatches,
  UNTRACKED_BATCH,
  type AllocationRequest,
  type AllocationResult,
  type BatchIdentity,
  type BatchQuantity,
  type SaleConditions,
} from '../batches';
import { roundToInteger, type IsoDate } from '../values';
import type { CartLine } from './cart';

/** A scanned pack whose lot was never recorded belongs to the stock that was entered without a lot, if there is any. */
function findRecordedBatch(batches: readonly BatchQuantity[], chosenBatch: BatchIdentity): BatchIdentity {
  const keys = batches.filter((batch) => batch.quantityThousandths > 0).map(getBatchKey);
  const isUntracked = !keys.includes(getBatchKey(chosenBatch)) && keys.includes(getBatchKey(UNTRACKED_BATCH));
  return isUntracked ? UNTRACKED_BATCH : chosenBatch;
}

interface LineAllocation<Line> extends AllocationResult {
  line: Line;
  /** A stopped lot that the line names or would take. */
  stoppedLotNumber: string | null;
}

/** Allocates the lines of one item. Those with a chosen batch go first, so the others do not use up that batch. */
export function allocateItemLines<Line extends Omit<AllocationRequest, keyof SaleConditions>>(
  batches: readonly BatchQuantity[],
  lines: readonly Line[],
  conditions: SaleConditions,
): LineAllocation<Line>[] {
  let remainingBatches = batches;
  return sortBy(lines, [({ chosenBatch }) => (chosenBatch ? 0 : 1)]).map((line) => {
    const chosenBatch = line.chosenBatch && findRecordedBatch(batches, line.chosenBatch);
    const result = allocateBatches(remainingBatches, { ...line, ...conditions, chosenBatch });
    remainingBatches = subtractBatches(remainingBatches, result.allocations);
    const isPackExpired = !!line.chosenBatch && isBatchExpired(line.chosenBatch, conditions.saleDate);
    const stoppedBatch = compact([line.chosenBatch, ...result.allocations]).find((batch) =>
      isLotStopped(batch, conditions.stoppedLots),
    );
    return {
      ...result,
      includesExpired: result.includesExpired || isPackExpired,
      line,
      stoppedLotNumber: stoppedBatch?.lotNumber ?? null,
    };
  });
}

export interface LineStock {
  /** The stock that is left for the line when it is not enough, and null when it is. */
  availableThousandths: number | null;
  /** The earliest expiry date among the batches that the line would take. */
  expiryDate: IsoDate | null;
  includesStoppedLot: boolean;
}

/** What posting would take for `line`. `itemLines` are all the cart's lines of its item, itself included. */
export function previewLineStock(
  line: CartLine,
  itemLines: readonly CartLine[],
  batches: readonly BatchQuantity[],
  conditions: SaleConditions,
): LineStock {
  const requests = itemLines.map(({ key, quantity, unit, chosenBatch }) => ({
    key,
    chosenBatch,
    quantityThousandths: roundToInteger(new Big(quantity).times(unit.factor).times(1000)),
  }));
  const result = allocateItemLines(batches, requests, conditions).find((entry) => entry.line.key === line.key);
  if (!result) throw new Error(`Line is missing from itemLines: key=${line.key}`);
  const { shortfallThousandths, allocations } = result;
  return {
    availableThousandths: shortfallThousandths > 0 ? result.line.quantityThousandths - shortfallThousandths : null,
    expiryDate: compact([...allocations, line.chosenBatch].map((batch) => batch?.expiryDate)).sort()[0] ?? null,
    includesStoppedLot: result.stoppedLotNumber !== null,
  };
}
