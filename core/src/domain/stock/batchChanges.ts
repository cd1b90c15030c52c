import { partition, sortBy } from 'es-toolkit';
import {
  getBatchKey,
  isBatchExpired,
  isSameBatch,
  subtractBatches,
  sumQuantities,
  takeQuantity,
  type BatchIdentity,
  type BatchQuantity,
} from '../batches';
import { compareMoveTimes, type OrderedStockMove, type StockAmendment } from '../ledger';
import { ALL_DATES, negate } from '../values';
import { getCorrectedBatch } from './amendMoves';
import { MOVE_RULES } from './moveRules';

// A document names the batches that its device knew. These rules derive the batches that really changed, so that goods
// which are gone do not remain as a positive batch beside a negative one. `batches` are those of the move's warehouse.

export interface BatchContext {
  amendments: readonly StockAmendment[];
  /** Include the moves of the same document. */
  otherMoves: readonly OrderedStockMove[];
  /** The `getLotKey` of the batches that the item has received before the move. */
  receivedLots: ReadonlySet<string>;
}

/** What tells one delivery of an item from another: its lot number, or else its expiry. Empty for untracked goods. */
export function getLotKey({ lotNumber, expiryDate }: BatchIdentity): string {
  return lotNumber || (expiryDate ?? '');
}

/** A scanned pack of a lot that was never received is from a purchase that has yet to be entered. */
function awaitsReceipt(batch: BatchIdentity, receivedLots: BatchContext['receivedLots']): boolean {
  const lotKey = getLotKey(batch);
  return lotKey !== '' && !receivedLots.has(lotKey);
}

function buildChange({ lotNumber, expiryDate }: BatchIdentity, quantityThousandths: number): BatchQuantity {
  return { lotNumber, expiryDate, quantityThousandths };
}

function findQuantity(batches: readonly BatchQuantity[], batch: BatchIdentity): number {
  return batches.find((candidate) => isSameBatch(candidate, batch))?.quantityThousandths ?? 0;
}

/** True if the two have the same lot, or differ only in what one of them leaves out. */
function canBeSameGoods(a: BatchIdentity, b: BatchIdentity): boolean {
  if (a.lotNumber !== '' && b.lotNumber !== '') return a.lotNumber === b.lotNumber;
  return a.expiryDate === null || b.expiryDate === null || a.expiryDate === b.expiryDate;
}

/** Takes a shortfall from the batch's corrected name, then from the same goods, then as a sale would. */
function deriveIssueChanges(
  batches: readonly BatchQuantity[],
  move: OrderedStockMove,
  { amendments, receivedLots }: BatchContext,
): BatchQuantity[] {
  const quantityThousandths = -move.quantityThousandths;
  if (findQuantity(batches, move) >= quantityThousandths) return [buildChange(move, move.quantityThousandths)];

  const correctedBatch = getCorrectedBatch(move, amendments);
  const substitutesLots = MOVE_RULES[move.kind].substitutesLots && !awaitsReceipt(correctedBatch, receivedLots);
  const candidates = batches.filter(
    (batch) =>
      batch.quantityThousandths > 0 &&
      (substitutesLots || isSameBatch(batch, correctedBatch) || canBeSameGoods(batch, move)),
  );
  const orderedCandidates = sortBy(candidates, [
    (batch) => Number(!isSameBatch(batch, move)),
    (batch) => Number(!isSameBatch(batch, correctedBatch)),
    (batch) => Number(!canBeSameGoods(batch, move)),
    (batch) => Number(isBatchExpired(batch, move.businessDate)),
    (batch) => batch.expiryDate ?? ALL_DATES.to,
    getBatchKey,
  ]);
  const taken = takeQuantity(orderedCandidates, quantityThousandths);
  const shortfall = buildChange(correctedBatch, quantityThousandths - sumQuantities(taken));
  return applyBatchChanges(taken, [shortfall]).map((batch) => buildChange(batch, -batch.quantityThousandths));
}

/** The receipt itself, and then a pair of changes for each negative batch that it settles. */
function deriveReceiptChanges(
  batches: readonly BatchQuantity[],
  move: OrderedStockMove,
  { otherMoves, receivedLots }: BatchContext,
): BatchQuantity[] {
  const receipt = buildChange(move, move.quantityThousandths);
  const { settlesOtherLots } = MOVE_RULES[move.kind];
  const isReceivedByDocument = (batch: BatchIdentity): boolean =>
    otherMoves.some(
      (other) =>
        other.documentId === move.documentId &&
        compareMoveTimes(other, move) === 0 &&
        other.quantityThousandths > 0 &&
        isSameBatch(other, batch),
    );
  const deficits = batches
    .filter((batch) => batch.quantityThousandths < 0 && !isSameBatch(batch, move) && !isReceivedByDocument(batch))
    .filter((batch) => canBeSameGoods(batch, move) || (settlesOtherLots && !awaitsReceipt(batch, receivedLots)))
    .map((batch) => buildChange(batch, -batch.quantityThousandths));
  const orderedDeficits = sortBy(deficits, [(batch) => Number(!canBeSameGoods(batch, move)), getBatchKey]);
  const settled = takeQuantity(orderedDeficits, move.quantityThousandths + Math.min(findQuantity(batches, move), 0));
  return [receipt, ...settled.flatMap((batch) => [buildChange(move, negate(batch.quantityThousandths)), batch])];
}

/** Takes what each negative batch lacks from the other batches, as a sale would. */
function deriveMergeChanges(
  batches: readonly BatchQuantity[],
  move: OrderedStockMove,
  context: BatchContext,
): BatchQuantity[] {
  const [deficits, stocked] = partition(sortBy(batches, [getBatchKey]), (batch) => batch.quantityThousandths < 0);
  const settled = deficits.reduce(
    (remaining, deficit) =>
      applyBatchChanges(remaining, deriveIssueChanges(remaining, { ...move, ...deficit }, context)),
    stocked,
  );
  return sortBy(subtractBatches(settled, batches), [getBatchKey]);
}

/** The changes that a move other than a count makes to `batches`. */
export function deriveBatchChanges(
  batches: readonly BatchQuantity[],
  move: OrderedStockMove,
  context: BatchContext,
): BatchQuantity[] {
  if (move.kind === 'merge') return deriveMergeChanges(batches, move, context);
  if (move.quantityThousandths === 0) return [];
  return move.quantityThousandths < 0
    ? deriveIssueChanges(batches, move, context)
    : deriveReceiptChanges(batches, move, context);
}

/** Like `mergeBatches` of both lists, for normalized lot numbers. It runs for every move, so it builds no keys. */
export function applyBatchChanges(
  batches: readonly BatchQuantity[],
  changes: readonly BatchQuantity[],
): BatchQuantity[] {
  const result = [...batches];
  for (const change of changes) {
    const index = result.findIndex((batch) => isSameBatch(batch, change));
    const quantityThousandths = (result[index]?.quantityThousandths ?? 0) + change.quantityThousandths;
    result[index === -1 ? result.length : index] = buildChange(change, quantityThousandths);
  }
  return result.filter((batch) => batch.quantityThousandths !== 0);
}
