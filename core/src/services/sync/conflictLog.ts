import { isEqual, pick } from 'es-toolkit';
import { sql } from 'kysely';
import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { createJsonFieldSelector, getPrefixEnd, type Db } from '../../database';
import {
  BusinessRuleError,
  convertUnitPrices,
  getPinCredentialId,
  idSchema,
  masterRecordSchema,
  SCHEMA_VERSION,
  type Currency,
  type Item,
  type MasterKind,
  type MasterRecord,
  type MasterRecordOf,
  type User,
} from '../../domain';
import {
  copyFields,
  DECIMALS_FIELD,
  getFieldWrite,
  getPriceCurrencyField,
  listChangedFields,
  listHiddenEdits,
  listLostEdits,
  type LostEdit,
} from '../../domain/recordMerge';
import {
  buildCursorFilter,
  buildPage,
  defineCommand,
  defineQuery,
  findMasterRecord,
  getMasterRecord,
  listMasterRecords,
  loadMasterRecords,
  PAGE_LIMIT,
  saveMasterRecord,
  type Page,
  type PageRequest,
  type WriteContext,
} from '../framework';
import { getRecordContent, listFieldDifferences, type FieldDifference } from './recordDifferences';
import { restoreRecordsInUse } from './recordsInUse';

// The log is master data, so the owner sees it on any device and a backup includes it.
const CONFLICT_ID_PREFIX = 'syncConflict:';
const HLC_DIGIT_COUNT = 16;
/** The app writes these records by itself, so the owner has no edit to review. */
const AUTOMATIC_ID_PREFIXES = [
  CONFLICT_ID_PREFIX,
  'setting:license',
  'setting:deviceToken:',
  'setting:supplierLink:',
  'setting:recoveryCode:',
  'setting:branchLink:',
];

/** An entry of schema version 2 has both whole records, and concerns every field in which they differ. */
const entrySchema = z.union([
  z.object({ loser: masterRecordSchema, field: z.string() }),
  z.object({ loser: masterRecordSchema, winner: masterRecordSchema }),
]);

/** A stored record, and the version that replaced it. */
export interface ConflictVersions {
  winner: MasterRecord;
  loser: MasterRecord;
}

export interface SyncConflict {
  id: string;
  kind: MasterKind;
  /** Empty for a setting. */
  recordName: string;
  /** The codes of the devices that wrote the current and the losing version. Null for a computer. */
  deviceCodes: Record<'current' | 'loser', string | null>;
  /** What restoring the losing edit would change. For an edit that cannot be restored, what it was. */
  differences: FieldDifference[];
  /** Set if the losing edit is of the decimals of a currency that has amounts. `both` if its device stored some too. */
  fixedDecimals: 'current' | 'both' | null;
}

function isAutomaticRecord({ id }: MasterRecord): boolean {
  return AUTOMATIC_ID_PREFIXES.some((prefix) => id.startsWith(prefix));
}

/** True if the two versions of a record differ in something that a user has edited. */
export function hasReviewableDifference(first: MasterRecord, second: MasterRecord): boolean {
  return !isAutomaticRecord(first) && !isEqual(getRecordContent(first), getRecordContent(second));
}

function isActiveOwner(record: MasterRecord): record is User {
  return record.kind === 'user' && record.role === 'owner' && record.isActive;
}

export async function hasActiveOwner(db: Db): Promise<boolean> {
  return (await listMasterRecords(db, 'user')).some(isActiveOwner);
}

/**
 * Every device derives the same ID and clock from the lost edit, so a conflict is listed once, and does not return
 * after its review. IDs sort by `hlc`.
 */
async function logLostEdit(context: WriteContext, loser: MasterRecord, { field, ...write }: LostEdit): Promise<void> {
  const editId = createUuidV5(`${write.deviceId}/${loser.id}/${field}`, createUuidV5.URL);
  const id = `${CONFLICT_ID_PREFIX}${String(write.hlc).padStart(HLC_DIGIT_COUNT, '0')}:${editId}`;
  if (await findMasterRecord(context.db, 'featureSetting', id)) return;
  const value = { loser: masterRecordSchema.parse({ ...loser, ...write }), field };
  await context.transaction.write('master_data', [
    { id, kind: 'featureSetting', schemaVersion: SCHEMA_VERSION, ...write, isDeleted: false, value },
  ]);
}

function haveEqualDecimals({ winner, loser }: ConflictVersions): boolean {
  return winner.kind === 'currency' && loser.kind === 'currency' && winner.decimals === loser.decimals;
}

/** Logs each field of `loser` that the merged `winner` took from a concurrent edit, and each edit that it hides. */
export async function logConflicts(context: WriteContext, { winner, loser }: ConflictVersions): Promise<void> {
  if (isAutomaticRecord(loser) || winner.kind !== loser.kind) return;
  for (const edit of listLostEdits(loser, winner)) {
    if (edit.field !== DECIMALS_FIELD || !haveEqualDecimals({ winner, loser })) await logLostEdit(context, loser, edit);
  }
  if (loser.kind !== 'item' || winner.kind !== 'item') return;
  for (const { version, ...edit } of listHiddenEdits(loser, winner)) await logLostEdit(context, version, edit);
}

/**
 * Two offline devices can each deactivate a different owner. If `replacements` leave no active owner, this makes one an
 * active owner again, and logs the undone change as a conflict.
 */
export async function restoreLastActiveOwner(
  context: WriteContext,
  replacements: readonly ConflictVersions[],
): Promise<void> {
  const lastOwner = replacements.map(({ loser }) => loser).find(isActiveOwner);
  if (!lastOwner || (await hasActiveOwner(context.db))) return;
  const loser = await getMasterRecord(context.db, 'user', lastOwner.id);
  const ownerFields = pick(lastOwner, ['role', 'permissions', 'isActive']);
  const winner = await saveMasterRecord(context, 'user', { ...loser, ...ownerFields });
  for (const field of listChangedFields(loser, winner))
    await logLostEdit(context, loser, { field, ...getFieldWrite(loser, field) });
}

export async function getRecordName(db: Db, record: MasterRecord): Promise<string> {
  if (record.kind === 'currency') return record.id;
  if (record.kind === 'device') return record.code;
  if (record.kind !== 'pinCredential') return 'name' in record ? record.name : '';
  const users = await listMasterRecords(db, 'user');
  return users.find(({ id }) => getPinCredentialId(id) === record.id)?.name ?? '';
}

interface LoadedConflict {
  loser: MasterRecord;
  current: MasterRecord;
  fields: string[];
}

/** An item shows only the prices in its currency, so one that was entered in another is restored at today's rate. */
async function convertItemPrices(db: Db, item: Item, priceCurrency: string): Promise<Item> {
  const getCurrency = await loadMasterRecords(db, 'currency', [item.priceCurrency, priceCurrency]);
  const units = convertUnitPrices(item, getCurrency(item.priceCurrency), getCurrency(priceCurrency));
  return { ...item, units, priceCurrency };
}

async function loadConflict(db: Db, { value }: MasterRecordOf<'featureSetting'>): Promise<LoadedConflict> {
  const entry = entrySchema.parse(value);
  const { loser } = entry;
  const fields = 'field' in entry ? [entry.field] : listChangedFields(entry.winner, loser);
  const current = await getMasterRecord(db, loser.kind, loser.id);
  if (loser.kind !== 'item' || current.kind !== 'item' || fields.includes(getPriceCurrencyField(current)))
    return { loser, current, fields };
  return { loser: await convertItemPrices(db, loser, current.priceCurrency), current, fields };
}

function getFixedDecimals({ loser, current, fields }: LoadedConflict): SyncConflict['fixedDecimals'] {
  if (loser.kind !== 'currency' || current.kind !== 'currency' || !fields.includes(DECIMALS_FIELD)) return null;
  if (!current.hasStoredAmounts || current.decimals === loser.decimals) return null;
  return loser.hasStoredAmounts ? 'both' : 'current';
}

async function describeConflict(db: Db, entry: MasterRecordOf<'featureSetting'>): Promise<SyncConflict> {
  const conflict = await loadConflict(db, entry);
  const { loser, current, fields } = conflict;
  const findDeviceCode = async ({ deviceId }: { deviceId: string }): Promise<string | null> =>
    (await findMasterRecord(db, 'device', deviceId))?.code ?? null;
  const currentWrite = fields[0] === undefined ? current : getFieldWrite(current, fields[0]);
  const fixedDecimals = getFixedDecimals(conflict);
  const differences = await listFieldDifferences(
    db,
    current,
    fixedDecimals ? loser : copyFields(current, loser, fields),
  );
  return {
    id: entry.id,
    kind: current.kind,
    recordName: await getRecordName(db, current),
    deviceCodes: { current: await findDeviceCode(currentWrite), loser: await findDeviceCode(loser) },
    differences: differences.filter(({ field }) => !fixedDecimals || field === 'decimals'),
    fixedDecimals,
  };
}

const selectRecordField = createJsonFieldSelector<MasterRecord>('master_data.data');

function selectConflicts(db: Db) {
  return db
    .selectFrom('master_data')
    .where('id', '>', CONFLICT_ID_PREFIX)
    .where('id', '<', getPrefixEnd(CONFLICT_ID_PREFIX));
}

function selectUnreviewedConflicts(db: Db) {
  return selectConflicts(db).where(selectRecordField('isDeleted'), '=', 0);
}

/** The conflicts over a currency's decimals, reviewed or not. */
export async function listDecimalsConflicts(db: Db): Promise<{ id: string; loser: Currency; current: Currency }[]> {
  const rows = await selectConflicts(db)
    .select('data')
    .where(sql`data ->> '$.value.field'`, '=', DECIMALS_FIELD)
    .execute();
  const conflicts = [];
  for (const { data } of rows) {
    const entry = JSON.parse(data) as MasterRecordOf<'featureSetting'>;
    const { loser, current } = await loadConflict(db, entry);
    if (loser.kind === 'currency' && current.kind === 'currency') conflicts.push({ id: entry.id, loser, current });
  }
  return conflicts;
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
      .select('data')
      .where(buildCursorFilter(['id'], '<', cursor))
      .orderBy('id', 'desc')
      .limit(PAGE_LIMIT)
      .execute();
    const conflicts = rows.map(({ data }) =>
      describeConflict(db, JSON.parse(data) as MasterRecordOf<'featureSetting'>),
    );
    return buildPage(await Promise.all(conflicts), ({ id }) => [id]);
  },
});

/** Keeps the field's current value or restores the losing one, and takes the conflict off the list. */
export const resolveSyncConflict = defineCommand({
  permission: 'sync.manage',
  inputSchema: z.object({ conflictId: idSchema.startsWith(CONFLICT_ID_PREFIX), keep: z.enum(['current', 'loser']) }),
  async run(context, { conflictId, keep }) {
    const entry = await getMasterRecord(context.db, 'featureSetting', conflictId);
    if (entry.isDeleted) return;
    await saveMasterRecord(context, 'featureSetting', { ...entry, isDeleted: true });
    if (keep === 'current') return;

    const conflict = await loadConflict(context.db, entry);
    const { loser, current, fields } = conflict;
    if (getFixedDecimals(conflict)) throw new BusinessRuleError('conflictRecordInUse');
    await saveMasterRecord(context, current.kind, copyFields(current, loser, fields));
    if ((await restoreRecordsInUse(context)).includes(current.id)) throw new BusinessRuleError('conflictRecordInUse');
    if (!(await hasActiveOwner(context.db))) throw new BusinessRuleError('lastOwner');
  },
});
