import { mergeBatches, subtractBatches, type BatchQuantity } from '../batches';
import { compareMoveTimes } from '../ledger';
import { addCalendarDays, type IsoDate } from '../values';
import type { CountLine } from './stockDocuments';
import type { ValuedStockMove } from './valueStockMoves';

// `laterMoves` are the moves of the counted item and warehouse that follow the count, in move order.

/** Applies `laterMoves` to `countedBatches`. A later count replaces them. */
export function applyLaterMoves(
  countedBatches: BatchQuantity[],
  laterMoves: readonly ValuedStockMove[],
): BatchQuantity[] {
  return laterMoves.reduce(
    (batches, move) => move.countedBatches ?? mergeBatches([...batches, ...move.batchChanges]),
    countedBatches,
  );
}

/** Subtracts `laterMoves` from `currentBatches`, which gives the book stock at the time of the count. */
export function revertLaterMoves(
  currentBatches: BatchQuantity[],
  laterMoves: readonly ValuedStockMove[],
): BatchQuantity[] {
  return subtractBatches(
    currentBatches,
    laterMoves.flatMap((move) => move.batchChanges),
  );
}

/**
 * Clamps the date of `line.countedAt` between the day after `lockedThrough` and `today`. If the date moves forward, the
 * moves in between are applied to `line.batches`, so the count's difference is unchanged. A date after `today` comes
 * from a wrong device clock.
 */
export function moveLineToOpenPeriod(
  line: CountLine,
  laterMoves: readonly ValuedStockMove[],
  { lockedThrough, today }: { lockedThrough: IsoDate | null; today: IsoDate },
): CountLine {
  const { businessDate, hlc } = line.countedAt;
  if (businessDate > today) return { ...line, countedAt: { businessDate: today, hlc } };
  if (lockedThrough === null || businessDate > lockedThrough) return line;
  const countedAt = { businessDate: addCalendarDays(lockedThrough, 1), hlc };
  const skippedMoves = laterMoves.filter((move) => compareMoveTimes(move, countedAt) < 0);
  return { ...line, countedAt, batches: applyLaterMoves(line.batches, skippedMoves) };
}
