import { sortBy, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import { toSqlList, withIndex, type Db, type DocumentRow } from '../../database';
import { getLocalDateTime, getToday, idSchema, listDocumentTypes, type IsoDate } from '../../domain';
import { MAX_CLOCK_SKEW_MS, MIN_DEVICE_DATE } from '../../domain/clock';
import {
  getFeatureSetting,
  getFirstOpenDate,
  listMasterRecords,
  saveFeatureSetting,
  type WriteContext,
} from '../framework';

const MAX_DOCUMENT_COUNT = 500;
const MIN_DEVICE_TIME = Date.parse(MIN_DEVICE_DATE);
const REPAIRABLE_TYPES = listDocumentTypes(({ hasLedgerEffects, voidRule }) => hasLedgerEffects && voidRule !== null);
const COLUMNS = ['id', 'type', 'number', 'businessDate', 'hlc', 'postedAt', 'deviceId', 'deduplicationKey'] as const;

export type MisdatedDocument = Pick<DocumentRow, (typeof COLUMNS)[number]>;

type ReadContext = Pick<WriteContext, 'db' | 'platform'>;

function getSettingName(deviceId: string): string {
  return `misdatedDocuments:${deviceId}`;
}

function getRecordedIds(db: Db, deviceId: string): Promise<string[]> {
  return getFeatureSetting(db, getSettingName(deviceId), z.array(idSchema).default([]));
}

function selectByDate(db: Db) {
  return (
    db
      // Through `documents_by_type`, SQLite would read each type's range and sort them.
      .selectFrom(withIndex('documents', 'documents_by_date'))
      .select(COLUMNS)
      .where('type', 'in', REPAIRABLE_TYPES)
      .where('status', '=', sql.lit('effective'))
      .orderBy('businessDate')
      .limit(sql.lit(MAX_DOCUMENT_COUNT))
  );
}

function selectFutureDocuments({ db, platform: { clock } }: ReadContext) {
  return selectByDate(db)
    .where('businessDate', '>', getToday(clock))
    .where('postedAt', '>', clock.now() + MAX_CLOCK_SKEW_MS);
}

async function listEffectiveDocuments(db: Db, ids: readonly string[]): Promise<MisdatedDocument[]> {
  if (ids.length === 0) return [];
  const query = db.selectFrom('documents').select(COLUMNS).where('id', 'in', toSqlList(ids));
  return query.where('status', '=', sql.lit('effective')).execute();
}

/** The effective documents that were posted with a wrong clock, in the order of posting. */
export async function listMisdatedDocuments(context: ReadContext): Promise<MisdatedDocument[]> {
  const { db } = context;
  const devices = await listMasterRecords(db, 'device', { includeDeleted: true });
  const recordedIds = await Promise.all(devices.map(({ id }) => getRecordedIds(db, id)));
  const documents = [
    ...(await selectFutureDocuments(context).execute()),
    ...(await selectByDate(db)
      .where('businessDate', '<', MIN_DEVICE_DATE)
      .where('postedAt', '<', MIN_DEVICE_TIME)
      .execute()),
    ...(await listEffectiveDocuments(db, recordedIds.flat())),
  ];
  return sortBy(
    uniqBy(documents, ({ id }) => id),
    ['hlc', 'id'],
  );
}

/**
 * Records this device's future-dated documents, so that they stay listed when their date arrives. A recurring expense is
 * right by then. `hasJumpedAhead` drops those whose date was skipped to: it was the clock that had been behind.
 */
export async function recordMisdatedDocuments(context: WriteContext, hasJumpedAhead: boolean): Promise<void> {
  const { db, deviceId } = context;
  const recordedIds = await getRecordedIds(db, deviceId);
  const futureDocuments = await selectFutureDocuments(context).where('deviceId', '=', deviceId).execute();
  const futureIds = futureDocuments
    .filter(({ type, deduplicationKey }) => type !== 'expense' || deduplicationKey === null)
    .map(({ id }) => id);
  const keptIds = hasJumpedAhead ? [] : (await listEffectiveDocuments(db, recordedIds)).map(({ id }) => id);
  const ids = [...new Set([...keptIds, ...futureIds])].sort();
  if (ids.join() !== recordedIds.join()) await saveFeatureSetting(context, getSettingName(deviceId), ids);
}

/** The day of the first document that was stored after `document` with a corrected clock, or else today. */
export async function suggestTrueDate({ db, platform }: ReadContext, document: MisdatedDocument): Promise<IsoDate> {
  const { clock } = platform;
  const wrongTime = document.postedAt < MIN_DEVICE_TIME ? Number.MAX_SAFE_INTEGER : document.postedAt;
  const arrival = db
    .selectFrom('documents')
    .select(sql<number>`rowid`.as('rowid'))
    .where('id', '=', document.id);
  const next = await db
    .selectFrom('documents')
    .select('postedAt')
    .where(sql<number>`rowid`, '>', arrival)
    .where('postedAt', '>=', MIN_DEVICE_TIME)
    .where('postedAt', '<=', Math.min(clock.now(), wrongTime - MAX_CLOCK_SKEW_MS))
    .orderBy(sql`rowid`)
    .limit(sql.lit(1))
    .executeTakeFirst();
  return getFirstOpenDate(db, getLocalDateTime(clock, next?.postedAt ?? clock.now()).date);
}
