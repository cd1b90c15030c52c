import { isEqual, omit } from 'es-toolkit';
import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { createJsonFieldSelector, getPrefixEnd, type Db } from '../../database';
import {
  BusinessRuleError,
  getPinCredentialId,
  idSchema,
  masterRecordSchema,
  type MasterKind,
  type MasterRecord,
  type MasterRecordOf,
  type User,
} from '../../domain';
import { keepConvertedUnits } from '../../domain/items';
import {
  buildCursorFilter,
  buildPage,
  defineCommand,
  defineQuery,
  findMasterRecord,
  getMasterRecord,
  listMasterRecords,
  PAGE_LIMIT,
  saveMasterRecord,
  type Page,
  type PageRequest,
  type WriteContext,
} from '../framework';
import { listFieldDifferences, VERSION_FIELDS, type FieldDifference } from './recordDifferences';

// The log is master data, so the owner sees it on any device and a backup includes it.
const CONFLICT_ID_PREFIX = 'syncConflict:';
/** The app writes these records by itself, so the owner has no edit to review. */
const AUTOMATIC_ID_PREFIXES = [
  CONFLICT_ID_PREFIX,
  'setting:license',
  'setting:deviceToken:',
  'setting:supplierLink:',
  'setting:recoveryCode:',
];

const versionsSchema = z.object({ winner: masterRecordSchema, loser: masterRecordSchema });
export type ConflictVersions = z.infer<typeof versionsSchema>;

export interface SyncConflict {
  id: string;
  kind: MasterKind;
  /** Empty for a setting. */
  recordName: string;
  /** The codes of the devices that wrote the current and the losing version. Null for a computer. */
  deviceCodes: Record<'current' | 'loser', string | null>;
  /** The fields that restoring the losing version would change. */
  differences: FieldDifference[];
}

function omitVersionFields(record: MasterRecord): object {
  return omit(masterRecordSchema.parse(record), VERSION_FIELDS);
}

/** True if the two versions of a record differ in something that a user has edited. */
export function hasReviewableDifference(first: MasterRecord, second: MasterRecord): boolean {
  if (AUTOMATIC_ID_PREFIXES.some((prefix) => first.id.startsWith(prefix))) return false;
  return !isEqual(omitVersionFields(first), omitVersionFields(second));
}

function isActiveOwner(record: MasterRecord): record is User {
  return record.kind === 'user' && record.role === 'owner' && record.isActive;
}

export async function hasActiveOwner(db: Db): Promise<boolean> {
  return (await listMasterRecords(db, 'user')).some(isActiveOwner);
}

/** Every device derives the same ID from the losing version, so a conflict is listed once. IDs sort by `hlc`. */
export async function logConflict(context: WriteContext, { winner, loser }: ConflictVersions): Promise<void> {
  if (!hasReviewableDifference(winner, loser)) return;
  const id = `${CONFLICT_ID_PREFIX}${loser.hlc}:${createUuidV5(`${loser.deviceId}/${loser.id}`, createUuidV5.URL)}`;
  if (await findMasterRecord(context.db, 'featureSetting', id)) return;
  await saveMasterRecord(context, 'featureSetting', { id, value: { winner, loser } });
}

/**
 * Two offline devices can each deactivate a different owner. If `replacements` leave no active owner, this restores the
 * replaced version of one, and logs the deactivation as a conflict.
 */
export async function restoreLastActiveOwner(
  context: WriteContext,
  replacements: readonly ConflictVersions[],
): Promise<void> {
  const lastOwner = replacements.map(({ loser }) => loser).find(isActiveOwner);
  if (!lastOwner || (await hasActiveOwner(context.db))) return;
  const loser = await getMasterRecord(context.db, 'user', lastOwner.id);
  await logConflict(context, { winner: await saveMasterRecord(context, 'user', lastOwner), loser });
}

export async function getRecordName(db: Db, record: MasterRecord): Promise<string> {
  if (record.kind === 'currency') return record.id;
  if (record.kind === 'device') return record.code;
  if (record.kind !== 'pinCredential') return 'name' in record ? record.name : '';
  const users = await listMasterRecords(db, 'user');
  return users.find(({ id }) => getPinCredentialId(id) === record.id)?.name ?? '';
}

async function buildConflict(db: Db, id: string, loser: MasterRecord): Promise<SyncConflict> {
  const current = await getMasterRecord(db, loser.kind, loser.id);
  const findDeviceCode = async ({ deviceId }: MasterRecord): Promise<string | null> =>
    (await findMasterRecord(db, 'device', deviceId))?.code ?? null;
  return {
    id,
    kind: current.kind,
    recordName: await getRecordName(db, current),
    deviceCodes: { current: await findDeviceCode(current), loser: await findDeviceCode(loser) },
    differences: await listFieldDifferences(db, current, loser),
  };
}

const selectRecordField = createJsonFieldSelector<MasterRecord>('master_data.data');

function selectUnreviewedConflicts(db: Db) {
  return db
    .selectFrom('master_data')
    .where('id', '>', CONFLICT_ID_PREFIX)
    .where('id', '<', getPrefixEnd(CONFLICT_ID_PREFIX))
    .where(selectRecordField('isDeleted'), '=', 0);
}

export async function countUnreviewedConflicts(db: Db): Promise<number> {
  const query = selectUnreviewedConflicts(db).select(db.fn.countAll<number>().as('conflictCount'));
  return (await query.executeTakeFirstOrThrow()).conflictCount;
}

/** The conflicts that the owner has not yet reviewed, newest first. */
export const listSyncConflicts = defineQuery({
  permission: 'sync.manage',
  async run({ db }, { cursor }: PageRequest): Promise<Page<SyncConflict>> {
    const rows = await selectUnreviewedConflicts(db)
      .select(['id', 'data'])
      .where(buildCursorFilter(['id'], '<', cursor))
      .orderBy('id', 'desc')
      .limit(PAGE_LIMIT)
      .execute();
    const conflicts = rows.map(({ id, data }) => {
      const { loser } = versionsSchema.parse((JSON.parse(data) as MasterRecordOf<'featureSetting'>).value);
      return buildConflict(db, id, loser);
    });
    return buildPage(await Promise.all(conflicts), ({ id }) => [id]);
  },
});

/** Keeps the current version or restores the losing one, and takes the conflict off the list. */
export const resolveSyncConflict = defineCommand({
  permission: 'sync.manage',
  inputSchema: z.object({ conflictId: idSchema.startsWith(CONFLICT_ID_PREFIX), keep: z.enum(['current', 'loser']) }),
  async run(context, { conflictId, keep }) {
    const entry = await getMasterRecord(context.db, 'featureSetting', conflictId);
    if (entry.isDeleted) return;
    await saveMasterRecord(context, 'featureSetting', { ...entry, isDeleted: true });
    if (keep === 'current') return;

    const { loser } = versionsSchema.parse(entry.value);
    const restored =
      loser.kind === 'item' ? keepConvertedUnits(loser, await getMasterRecord(context.db, 'item', loser.id)) : loser;
    await saveMasterRecord(context, restored.kind, restored);
    if (!(await hasActiveOwner(context.db))) throw new BusinessRuleError('lastOwner');
  },
});
