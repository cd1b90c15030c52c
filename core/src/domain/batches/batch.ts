import { normalizeDigits, removeDirectionMarks } from '@retail/common/text';
import { z } from 'zod';
import { dateSchema, rescaleQuantity, thousandthsSchema, type IsoDate } from '../values';

/** A quantity of one batch of an item. Stock without a lot has an empty `lotNumber`. */
export const batchQuantitySchema = z.object({
  lotNumber: z.string(),
  expiryDate: dateSchema.nullable(),
  quantityThousandths: thousandthsSchema,
});
export type BatchQuantity = z.infer<typeof batchQuantitySchema>;

export const batchIdentitySchema = batchQuantitySchema.omit({ quantityThousandths: true });
export type BatchIdentity = z.infer<typeof batchIdentitySchema>;

/** A quantity of one batch of one item in one warehouse. */
export interface StockedBatch extends BatchQuantity {
  itemId: string;
  warehouseId: string;
}

export const UNTRACKED_BATCH: BatchIdentity = { lotNumber: '', expiryDate: null };

/** The form in which projections store and compare lot numbers, so that `v٣١` and `V31` are one lot. */
export function normalizeLotNumber(lotNumber: string): string {
  return normalizeDigits(removeDirectionMarks(lotNumber)).trim().toUpperCase();
}

export function getBatchKey(batch: BatchIdentity): string {
  return `${batch.expiryDate ?? ''}|${normalizeLotNumber(batch.lotNumber)}`;
}

/** Both lot numbers must be normalized. */
export function isSameBatch(a: BatchIdentity, b: BatchIdentity): boolean {
  return a.lotNumber === b.lotNumber && a.expiryDate === b.expiryDate;
}

/** Zero for a batch that is not among `batches`. */
export function getBatchQuantity(batches: readonly BatchQuantity[], batch: BatchIdentity): number {
  return batches.find((candidate) => getBatchKey(candidate) === getBatchKey(batch))?.quantityThousandths ?? 0;
}

export function isTrackedBatch({ lotNumber, expiryDate }: BatchIdentity): boolean {
  return lotNumber !== '' || expiryDate !== null;
}

/** A batch is valid through its expiry date. */
export function isBatchExpired(batch: BatchIdentity, date: IsoDate): boolean {
  return batch.expiryDate !== null && batch.expiryDate < date;
}

/** `stoppedLots` holds the normalized numbers of the item's lots whose sale is stopped. */
export function isLotStopped({ lotNumber }: { lotNumber: string }, stoppedLots: readonly string[] = []): boolean {
  return stoppedLots.includes(normalizeLotNumber(lotNumber));
}

/** Normalizes lot numbers, sums equal batches in order of first appearance, and drops batches at zero. */
export function mergeBatches(batches: readonly BatchQuantity[]): BatchQuantity[] {
  const merged = new Map<string, BatchQuantity>();
  for (const batch of batches) {
    const key = getBatchKey(batch);
    const quantityThousandths = (merged.get(key)?.quantityThousandths ?? 0) + batch.quantityThousandths;
    merged.set(key, {
      lotNumber: normalizeLotNumber(batch.lotNumber),
      expiryDate: batch.expiryDate,
      quantityThousandths,
    });
  }
  return [...merged.values()].filter((batch) => batch.quantityThousandths !== 0);
}

export function subtractBatches(batches: readonly BatchQuantity[], removed: readonly BatchQuantity[]): BatchQuantity[] {
  const negated = removed.map((batch) => ({ ...batch, quantityThousandths: -batch.quantityThousandths }));
  return mergeBatches([...batches, ...negated]);
}

export function rescaleBatches(
  batches: readonly BatchQuantity[],
  sourceScale: number | undefined,
  targetScale: number | undefined,
): BatchQuantity[] {
  return batches.map((batch) => ({
    ...batch,
    quantityThousandths: rescaleQuantity(batch.quantityThousandths, sourceScale, targetScale),
  }));
}

export function sumQuantities(entries: readonly { quantityThousandths: number }[]): number {
  return entries.reduce((total, entry) => total + entry.quantityThousandths, 0);
}
