import { sortBy } from 'es-toolkit';
import { getBatchKey, isTrackedBatch, normalizeLotNumber, type BatchIdentity } from './batch';

type FieldMatch = 'equal' | 'missing' | 'different';

function compareField(recorded: string, printed: string): FieldMatch {
  if (recorded === '' || printed === '') return 'missing';
  return recorded === printed ? 'equal' : 'different';
}

function compareLotNumbers(recorded: BatchIdentity, pack: BatchIdentity): FieldMatch {
  return compareField(normalizeLotNumber(recorded.lotNumber), normalizeLotNumber(pack.lotNumber));
}

/** Ignores the day, since users type only the month of a pack whose barcode has a day. */
function compareExpiryMonths(recorded: BatchIdentity, pack: BatchIdentity): FieldMatch {
  return compareField(recorded.expiryDate?.slice(0, 7) ?? '', pack.expiryDate?.slice(0, 7) ?? '');
}

/** True if the two share their lot number or their expiry month, and differ in neither. */
export function isMatchingBatch(recorded: BatchIdentity, pack: BatchIdentity): boolean {
  const fieldMatches = [compareLotNumbers(recorded, pack), compareExpiryMonths(recorded, pack)];
  return fieldMatches.includes('equal') && !fieldMatches.includes('different');
}

/** 0 for the batch of `pack` itself, and higher for a weaker match. Null if `pack` cannot belong to `recorded`. */
export function rankBatchMatch(recorded: BatchIdentity, pack: BatchIdentity): number | null {
  if (getBatchKey(recorded) === getBatchKey(pack)) return 0;
  if (!isMatchingBatch(recorded, pack)) return isTrackedBatch(recorded) ? null : 4;
  if (compareLotNumbers(recorded, pack) === 'missing') return 3;
  return compareExpiryMonths(recorded, pack) === 'equal' ? 1 : 2;
}

/**
 * The batches that `pack` can belong to, the best match first: its own, those recorded with only its lot number, those
 * with only its expiry, and the untracked one.
 */
export function listMatchingBatches<Batch extends BatchIdentity>(
  batches: readonly Batch[],
  pack: BatchIdentity,
): Batch[] {
  const matches = batches.filter((batch) => rankBatchMatch(batch, pack) !== null);
  return sortBy(matches, [(batch) => rankBatchMatch(batch, pack)]);
}

/** The batch under which a count lists `pack`. Untracked stock does not match, so the count records the pack's lot. */
export function findCountedBatch(batches: readonly BatchIdentity[], pack: BatchIdentity): BatchIdentity {
  const { lotNumber, expiryDate } = listMatchingBatches(batches, pack).find(isTrackedBatch) ?? pack;
  return { lotNumber, expiryDate };
}
