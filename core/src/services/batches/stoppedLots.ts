import { groupBy, mapValues } from 'es-toolkit';
import { expressionBuilder, type SelectQueryBuilder } from 'kysely';
import { v5 as createUuidV5 } from 'uuid';
import { createJsonFieldSelector, getPrefixEnd, type Db, type Tables } from '../../database';
import { normalizeLotNumber, type MasterRecordOf } from '../../domain';
import { saveMasterRecord, type WriteContext } from '../framework';

// Each lot has its own record, so that two offline devices can stop different lots of one item.

const ID_PREFIX = 'setting:stoppedLot:';

interface StoppedLot {
  itemId: string;
  /** Normalized, except in a record of schema version 2, which can have Arabic digits. */
  lotNumber: string;
}

const selectSettingField = createJsonFieldSelector<MasterRecordOf<'featureSetting'>>('data');
const selectLotField = createJsonFieldSelector<StoppedLot>('data', '$.value');

const LOT_COLUMNS = [selectLotField('itemId').as('itemId'), selectLotField('lotNumber').as('lotNumber')] as const;

const IS_STOP_RECORD = expressionBuilder<Tables, 'master_data'>()('master_data.id', '>', ID_PREFIX)
  .and('master_data.id', '<', getPrefixEnd(ID_PREFIX))
  .and(selectSettingField('isDeleted'), '=', 0);

/** The normalized numbers of the lots whose sale is stopped, by item ID. */
export type StoppedLotsByItem = Partial<Record<string, string[]>>;

/** A subquery of the stopped lots. */
export function selectStoppedLots(): SelectQueryBuilder<Tables, 'master_data', StoppedLot> {
  return expressionBuilder<Tables, never>().selectFrom('master_data').select(LOT_COLUMNS).where(IS_STOP_RECORD);
}

function loadStopRecords(db: Db): Promise<(StoppedLot & { id: string })[]> {
  return db
    .selectFrom('master_data')
    .select(['id', ...LOT_COLUMNS])
    .where(IS_STOP_RECORD)
    .execute();
}

export async function loadStoppedLots(db: Db): Promise<StoppedLotsByItem> {
  return mapValues(
    groupBy(await loadStopRecords(db), ({ itemId }) => itemId),
    (lots) => lots.map(({ lotNumber }) => normalizeLotNumber(lotNumber)),
  );
}

export async function saveLotStop(
  context: WriteContext,
  { itemId, lotNumber, isStopped }: { itemId: string; lotNumber: string; isStopped: boolean },
): Promise<void> {
  const value: StoppedLot = { itemId, lotNumber: normalizeLotNumber(lotNumber) };
  const storedIds = (await loadStopRecords(context.db))
    .filter((record) => record.itemId === itemId && normalizeLotNumber(record.lotNumber) === value.lotNumber)
    .map((record) => record.id);
  const lotId = ID_PREFIX + createUuidV5(`${itemId}/${value.lotNumber}`, createUuidV5.URL);
  for (const id of new Set([lotId, ...storedIds]))
    await saveMasterRecord(context, 'featureSetting', { id, value, isDeleted: !isStopped });
}
