import { groupBy, mapValues } from 'es-toolkit';
import { v5 as createUuidV5 } from 'uuid';
import { createJsonFieldSelector, getPrefixEnd, type Db } from '../../database';
import type { MasterRecordOf } from '../../domain';
import { saveMasterRecord, type WriteContext } from '../framework';

// Each lot has its own record, so that two offline devices can stop different lots of one item.

const ID_PREFIX = 'setting:stoppedLot:';

interface StoppedLot {
  itemId: string;
  /** In upper case. */
  lotNumber: string;
}

const selectSettingField = createJsonFieldSelector<MasterRecordOf<'featureSetting'>>('data');
const selectLotField = createJsonFieldSelector<StoppedLot>('data', '$.value');

/** The upper-case numbers of the lots whose sale is stopped, by item ID. */
export type StoppedLotsByItem = Partial<Record<string, string[]>>;

export async function loadStoppedLots(db: Db): Promise<StoppedLotsByItem> {
  const rows = await db
    .selectFrom('master_data')
    .select([selectLotField('itemId').as('itemId'), selectLotField('lotNumber').as('lotNumber')])
    .where('id', '>', ID_PREFIX)
    .where('id', '<', getPrefixEnd(ID_PREFIX))
    .where(selectSettingField('isDeleted'), '=', 0)
    .execute();
  return mapValues(
    groupBy(rows, ({ itemId }) => itemId),
    (lots) => lots.map(({ lotNumber }) => lotNumber),
  );
}

export async function saveLotStop(
  context: WriteContext,
  { itemId, lotNumber, isStopped }: { itemId: string; lotNumber: string; isStopped: boolean },
): Promise<void> {
  const value: StoppedLot = { itemId, lotNumber: lotNumber.toUpperCase() };
  const id = ID_PREFIX + createUuidV5(`${itemId}/${value.lotNumber}`, createUuidV5.URL);
  await saveMasterRecord(context, 'featureSetting', { id, value, isDeleted: !isStopped });
}
