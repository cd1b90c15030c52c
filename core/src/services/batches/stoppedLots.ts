import { compact, groupBy, mapValues, uniq } from 'es-toolkit';
import { expressionBuilder, sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';
import { v5 as createUuidV5 } from 'uuid';
import {
  createJsonFieldSelector,
  getPrefixEnd,
  parseAmendmentJson,
  precompileQuery,
  selectAmendments,
  type Db,
  type Tables,
} from '../../database';
import { normalizeLotNumber, type MasterRecordOf, type StockAmendment } from '../../domain';
import { saveMasterRecord, type WriteContext } from '../framework';

// Each lot has its own record, so that two offline devices can stop different lots of one item.

const ID_PREFIX = 'setting:stoppedLot:';

interface StoppedLot {
  itemId: string;
  /** Normalized, except in a record of schema version 2, which can have Arabic digits. */
  lotNumber: string;
}

const selectSettingField = createJsonFieldSelector<MasterRecordOf<'featureSetting'>>('data');
const selectLotField = createJsonFieldSelector<StoppedLot>('master_data.data', '$.value');

/** A stop of an item that was merged away applies to the kept one. */
const KEPT_ITEM_ID = sql<string>`coalesce(
  (SELECT keptId FROM merged_records WHERE sourceId = ${selectLotField('itemId')}), ${selectLotField('itemId')})`;

const LOT_COLUMNS = [KEPT_ITEM_ID.as('itemId'), selectLotField('lotNumber').as('lotNumber')] as const;

const IS_STOP_RECORD = expressionBuilder<Tables, 'master_data'>()('master_data.id', '>', ID_PREFIX)
  .and('master_data.id', '<', getPrefixEnd(ID_PREFIX))
  .and(selectSettingField('isDeleted'), '=', 0);

/** The normalized numbers of the lots whose sale is stopped, by item ID. */
export type StoppedLotsByItem = Partial<Record<string, string[]>>;

/** A subquery of the stopped lots. */
export function selectStoppedLots(): SelectQueryBuilder<Tables, 'master_data', StoppedLot> {
  return expressionBuilder<Tables, never>().selectFrom('master_data').select(LOT_COLUMNS).where(IS_STOP_RECORD);
}

interface StopRecord {
  id: string;
  itemId: string;
  /** The record's own lot, and those to which it was corrected. */
  lotNumbers: string[];
}

/** The lot that an offline device stopped can have been corrected to another number. Then no receipt has the old one. */
const selectStops = precompileQuery((db) =>
  db
    .selectFrom('master_data')
    .select(['id', ...LOT_COLUMNS])
    .select((builder) => {
      const receipts = builder
        .selectFrom('lot_receipts')
        .select('hlc')
        .where('lot_receipts.lotNumber', '=', selectLotField('lotNumber'))
        .where('lot_receipts.itemId', '=', KEPT_ITEM_ID);
      const corrections = selectAmendments(KEPT_ITEM_ID).where(builder.not(builder.exists(receipts)));
      return jsonArrayFrom(corrections).$castTo<string>().as('amendments');
    })
    .where(IS_STOP_RECORD),
);

function listCorrectedLots(lotNumber: string, amendments: readonly StockAmendment[]): string[] {
  const lotNumbers = [lotNumber];
  for (const amendment of amendments) {
    if (amendment.kind === 'batch' && lotNumbers.includes(amendment.oldBatch.lotNumber))
      lotNumbers.push(amendment.newBatch.lotNumber);
  }
  return compact(lotNumbers);
}

async function loadStopRecords(db: Db): Promise<StopRecord[]> {
  return (await selectStops(db, {})).map(({ id, itemId, lotNumber, amendments }) => ({
    id,
    itemId,
    lotNumbers: listCorrectedLots(normalizeLotNumber(lotNumber), parseAmendmentJson(amendments)),
  }));
}

export async function loadStoppedLots(db: Db): Promise<StoppedLotsByItem> {
  return mapValues(
    groupBy(await loadStopRecords(db), ({ itemId }) => itemId),
    (records) => uniq(records.flatMap(({ lotNumbers }) => lotNumbers)),
  );
}

export async function saveLotStop(
  context: WriteContext,
  { itemId, lotNumber, isStopped }: { itemId: string; lotNumber: string; isStopped: boolean },
): Promise<void> {
  const value: StoppedLot = { itemId, lotNumber: normalizeLotNumber(lotNumber) };
  const storedIds = (await loadStopRecords(context.db))
    .filter((record) => record.itemId === itemId && record.lotNumbers.includes(value.lotNumber))
    .map((record) => record.id);
  const lotId = ID_PREFIX + createUuidV5(`${itemId}/${value.lotNumber}`, createUuidV5.URL);
  for (const id of new Set([lotId, ...storedIds]))
    await saveMasterRecord(context, 'featureSetting', { id, value, isDeleted: !isStopped });
}
