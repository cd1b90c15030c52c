import { mergeBatches, subtractBatches, type BatchQuantity } from '../batches';
import { compareMoveTimes } from '../ledger';
import { addCalendarDays, type IsoDate } from '../values';
import type { CountLine } from './stockDocuments';
import type { ValuedStockMove } from './valueStockMoves';

// `laterMoves` are the moves of the counted item and warehouse that follow the count, in move order.

/** What remains of `countedBatches` after `laterMoves`. */
export function applyLaterMoves(
  countedBatches: BatchQuantity[],
  laterMoves: readonly ValuedStockMove[],
): BatchQuantity[] {
  return laterMoves.reduce(
    (batches, move) => move.countedBatches ?? mergeBatches([...batches, ...move.batchChanges]),
    countedBatches,
  );
}

/** The recorded batches at the time of the count. */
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
 * Dates a line between the first open day and `today`. A line of a locked period is restated by the moves that it
 * skips, so it keeps its difference. A line after `today` was counted while the device date was wrong.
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
