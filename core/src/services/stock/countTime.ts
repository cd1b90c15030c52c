import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import { parseStockMoveRow, type Db, type StockMoveRow } from '../../database';
import {
  compareStockMoves,
  getToday,
  moveLineToOpenPeriod,
  type CountLine,
  type MoveTime,
  type ValuedStockMove,
} from '../../domain';
import {
  confirmDeviceDate,
  getLockedThrough,
  getNextHlc,
  saveFeatureSetting,
  type CommandContext,
  type ServiceContext,
} from '../framework';

/** A time after every stored document and before every later one, even if the device clock does not advance. */
export async function reserveCountTime(context: CommandContext): Promise<MoveTime> {
  const countedAt = { businessDate: await confirmDeviceDate(context), hlc: await getNextHlc(context) };
  // Local data does not advance the hybrid logical clock. A master record does, also on the devices that receive it.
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
  const { rows } = await sql<StockMoveRow>`
    SELECT move.* FROM json_each(${JSON.stringify(countTimes)}) AS line CROSS JOIN stock_moves AS move
    WHERE move.itemId = line.value ->> 'itemId' AND move.warehouseId = ${warehouseId}
      AND (move.businessDate, move.hlc) > (line.value ->> 'businessDate', line.value ->> 'hlc')`.execute(db);
  const movesByItem = groupBy(rows.map(parseStockMoveRow).sort(compareStockMoves), (move) => move.itemId);
  return (itemId) => movesByItem[itemId] ?? [];
}

/** A line takes effect when it was counted, which the period check on its document's date does not cover. */
export async function moveLinesToOpenPeriod(
  { db, platform }: ServiceContext,
  warehouseId: string,
  lines: readonly CountLine[],
): Promise<CountLine[]> {
  const period = { lockedThrough: await getLockedThrough(db), today: getToday(platform.clock) };
  const getLaterMoves = await loadLaterMoves(db, warehouseId, lines);
  return lines.map((line) => moveLineToOpenPeriod(line, getLaterMoves(line.itemId), period));
}
