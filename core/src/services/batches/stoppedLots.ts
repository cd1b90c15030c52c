import { groupBy, mapValues } from 'es-toolkit';
import { sql } from 'kysely';
import { v5 as createUuidV5 } from 'uuid';
import type { Db } from '../../database';
import { saveMasterRecord, type WriteContext } from '../framework';

// Each lot has its own record, so that two offline devices can stop different lots of one item.

const ID_PREFIX = 'setting:stoppedLot:';

/** The upper-case numbers of the lots whose sale is stopped, by item ID. */
export type StoppedLotsByItem = Partial<Record<string, string[]>>;

export async function loadStoppedLots(db: Db): Promise<StoppedLotsByItem> {
  const { rows } = await sql<{ itemId: string; lotNumber: string }>`
    SELECT data ->> '$.value.itemId' AS itemId, data ->> '$.value.lotNumber' AS lotNumber FROM master_data
    WHERE id > ${ID_PREFIX} AND id < ${`${ID_PREFIX}\u{10FFFF}`} AND NOT data ->> 'isDeleted'`.execute(db);
  return mapValues(
    groupBy(rows, ({ itemId }) => itemId),
    (lots) => lots.map(({ lotNumber }) => lotNumber),
  );
}

export async function saveLotStop(
  context: WriteContext,
  { itemId, lotNumber, isStopped }: { itemId: string; lotNumber: string; isStopped: boolean },
): Promise<void> {
  const value = { itemId, lotNumber: lotNumber.toUpperCase() };
  const id = ID_PREFIX + createUuidV5(`${itemId}/${value.lotNumber}`, createUuidV5.URL);
  await saveMasterRecord(context, 'featureSetting', { id, value, isDeleted: !isStopped });
}
