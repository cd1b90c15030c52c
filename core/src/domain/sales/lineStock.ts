import Big from 'big.js';
import { compact, sortBy } from 'es-toolkit';
import {
  allocateBatches,
  getBatchKey,
  isBatchExpired,
  isLotStopped,
  mergeBatches,
  subtractBatches,
  sumQuantities,
  takeQuantity,
  type AllocationRequest,
  type AllocationResult,
  type BatchQuantity,
  type SaleConditions,
} from '../batches';
import type { Invoice } from '../invoices';
import { roundToInteger, type IsoDate } from '../values';
import type { CartLine } from './cart';

interface LineAllocation<Line> extends AllocationResult {
  line: Line;
  /** A stopped lot among the line's `chosenBatch` and `allocations`. */
  stoppedLotNumber: string | null;
}

/** The batches that the corrected sale `original` took of an item in `warehouseId`. */
export function listOriginalBatches(
  original: Invoice | null | undefined,
  { itemId, warehouseId }: { itemId: string; warehouseId: string | null },
): BatchQuantity[] {
  if (original?.warehouseId !== warehouseId) return [];
  return mergeBatches(original.lines.flatMap((line) => (line.itemId === itemId ? line.allocations : [])));
}

/**
 * Gives `lines` the `originalBatches` that a corrected sale took, whatever is in stock now: the customer has those goods.
 * Each entry's `line` has only the quantity that is left to allocate.
 */
export function keepOriginalBatches<Line extends Omit<AllocationRequest, keyof SaleConditions>>(
  originalBatches: readonly BatchQuantity[],
  lines: readonly Line[],
): { line: Line; keptBatches: BatchQuantity[] }[] {
  let remainingBatches = originalBatches;
  const keptByLine = new Map<Line, BatchQuantity[]>();
  for (const line of sortBy(lines, [({ chosenBatch }) => (chosenBatch ? 0 : 1)])) {
    const { chosenBatch } = line;
    const candidates = remainingBatches.filter(
      (batch) => !chosenBatch || getBatchKey(batch) === getBatchKey(chosenBatch),
    );
    const keptBatches = takeQuantity(candidates, Math.min(line.quantityThousandths, sumQuantities(candidates)));
    remainingBatches = subtractBatches(remainingBatches, keptBatches);
    keptByLine.set(line, keptBatches);
  }
  return lines.map((line) => {
    const keptBatches = keptByLine.get(line) ?? [];
    return {
      line: { ...line, quantityThousandths: line.quantityThousandths - sumQuantities(keptBatches) },
      keptBatches,
    };
  });
}

/** Allocates the lines of one item. Lines with a `chosenBatch` go first, so the others cannot exhaust it. */
export function allocateItemLines<Line extends Omit<AllocationRequest, keyof SaleConditions>>(
  batches: readonly BatchQuantity[],
  lines: readonly Line[],
  conditions: SaleConditions,
): LineAllocation<Line>[] {
  let remainingBatches = batches;
  return sortBy(lines, [({ chosenBatch }) => (chosenBatch ? 0 : 1)]).map((line) => {
    const result = allocateBatches(remainingBatches, { ...line, ...conditions });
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
  /** The quantity available to the line if it has a shortfall, and otherwise null. */
  availableThousandths: number | null;
  /** The earliest expiry date among the batches that the line would be allocated. */
  expiryDate: IsoDate | null;
  includesStoppedLot: boolean;
}

/** Previews the allocation of `line`. `itemLines` are all the cart's lines of the same item, including `line`. */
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
