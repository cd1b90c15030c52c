import { groupBy } from 'es-toolkit';
import { parseStockMoveRow, type Db } from '../../database';
import {
  compareStockMoves,
  getToday,
  moveLineToOpenPeriod,
  type CountLine,
  type MoveTime,
  type ValuedStockMove,
} from '../../domain';
import {
  getLockedThrough,
  getNextHlc,
  saveFeatureSetting,
  type CommandContext,
  type ServiceContext,
} from '../framework';
import { selectMovesByTime } from './moveQueries';

/** A time after every stored document and before every later one, even if the device clock does not advance. */
export async function reserveCountTime(context: CommandContext): Promise<MoveTime> {
  const countedAt = { businessDate: getToday(context.platform.clock), hlc: await getNextHlc(context) };
  // A draft line is local data, which does not advance the stored `hlc`. This setting does, on every synced device.
  await saveFeatureSetting(context, `lastCountTime:${context.deviceId}`, countedAt);
  return countedAt;
}

/** Returns a lookup of the moves in the warehouse that follow each line's count, in move order. */
export async function loadLaterMoves(
  db: Db,
  warehouseId: string,
  lines: readonly CountLine[],
): Promise<(itemId: string) => ValuedStockMove[]> {
  const countTimes = lines.map(({ itemId, countedAt }) => ({ itemId, ...countedAt }));
  const rows = await selectMovesByTime(db, '>', countTimes).where('warehouseId', '=', warehouseId).execute();
  const movesByItem = groupBy(rows.map(parseStockMoveRow).sort(compareStockMoves), (move) => move.itemId);
  return (itemId) => movesByItem[itemId] ?? [];
}

/**
 * Moves each line whose `countedAt` is in a locked period or in the future to an open date. `postDocument` checks only
 * the document's `businessDate`, but a line takes effect at `countedAt`.
 */
export async function moveLinesToOpenPeriod(
  { db, platform }: ServiceContext,
  warehouseId: string,
  lines: readonly CountLine[],
): Promise<CountLine[]> {
  const period = { lockedThrough: await getLockedThrough(db), today: getToday(platform.clock) };
  const getLaterMoves = await loadLaterMoves(db, warehouseId, lines);
  return lines.map((line) => moveLineToOpenPeriod(line, getLaterMoves(line.itemId), period));
}
