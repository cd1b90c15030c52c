import type { z } from 'zod';
import { loadMasterData, loadMasterDataOfKind, type Db } from '../../database';
import {
  BusinessRuleError,
  SCHEMA_VERSION,
  SHOP_SETTINGS_ID,
  type Currency,
  type Device,
  type MasterKind,
  type MasterRecordOf,
  type ShopSettings,
} from '../../domain';
import { applyRecordEdit, omitVersions } from '../../domain/recordMerge';
import type { WriteContext } from './context';
import { getNextHlc } from './ids';

/** A master record without the fields that `saveMasterRecords` assigns. */
export type MasterFields<Kind extends MasterKind> = Omit<
  MasterRecordOf<Kind>,
  'kind' | 'schemaVersion' | 'hlc' | 'deviceId' | 'isDeleted'
> & { isDeleted?: boolean };

/** Returns the record with this ID, or throws `recordNotFound`. */
export type RecordLookup<Kind extends MasterKind> = (id: string) => MasterRecordOf<Kind>;

function parseRecord<Kind extends MasterKind>(kind: Kind, data: string | undefined): MasterRecordOf<Kind> | null {
  const record = data ? (JSON.parse(data) as MasterRecordOf<Kind>) : null;
  return record?.kind === kind ? record : null;
}

/** Includes a deleted record, since documents and balances can still refer to it. */
export async function findMasterRecord<Kind extends MasterKind>(
  db: Db,
  kind: Kind,
  id: string,
): Promise<MasterRecordOf<Kind> | null> {
  return parseRecord(kind, (await loadMasterData(db, [id])).get(id));
}

export async function getMasterRecord<Kind extends MasterKind>(
  db: Db,
  kind: Kind,
  id: string,
): Promise<MasterRecordOf<Kind>> {
  const record = await findMasterRecord(db, kind, id);
  if (!record) throw new BusinessRuleError('recordNotFound', { kind, id });
  return record;
}

/** Loads several records, deleted ones included, in one statement. */
export async function loadMasterRecords<Kind extends MasterKind>(
  db: Db,
  kind: Kind,
  ids: readonly string[],
): Promise<RecordLookup<Kind>> {
  const dataById = await loadMasterData(db, ids);
  const recordById = new Map([...dataById].map(([id, data]) => [id, parseRecord(kind, data)]));
  return (id) => {
    const record = recordById.get(id);
    if (!record) throw new BusinessRuleError('recordNotFound', { kind, id });
    return record;
  };
}

/** All records of a kind that has few of them, in order of ID. Items and parties have their own tables. */
export async function listMasterRecords<Kind extends MasterKind>(
  db: Db,
  kind: Kind,
  { includeDeleted = false } = {},
): Promise<MasterRecordOf<Kind>[]> {
  return (await loadMasterDataOfKind(db, kind))
    .map((data) => JSON.parse(data) as MasterRecordOf<Kind>)
    .filter((record) => includeDeleted || !record.isDeleted);
}

/** Takes whole records, and writes the fields that differ from the stored ones. Only those can conflict in a sync. */
export async function saveMasterRecords<Kind extends MasterKind>(
  context: WriteContext,
  kind: Kind,
  fieldsList: readonly MasterFields<Kind>[],
): Promise<MasterRecordOf<Kind>[]> {
  const header = { kind, schemaVersion: SCHEMA_VERSION, hlc: await getNextHlc(context), deviceId: context.deviceId };
  const dataById = await loadMasterData(
    context.db,
    fieldsList.map((fields) => (fields as { id: string }).id),
  );
  const versions = fieldsList.map((fields) => {
    const edited = { isDeleted: false, ...omitVersions(fields), ...header } as unknown as MasterRecordOf<Kind>;
    const stored = parseRecord(kind, dataById.get(edited.id));
    return { stored, record: stored ? (applyRecordEdit(stored, edited) as MasterRecordOf<Kind>) : edited };
  });
  const changedRecords = versions.filter(({ stored, record }) => record !== stored).map(({ record }) => record);
  await context.transaction.write('master_data', changedRecords);
  return versions.map(({ record }) => record);
}

export async function saveMasterRecord<Kind extends MasterKind>(
  context: WriteContext,
  kind: Kind,
  fields: MasterFields<Kind>,
): Promise<MasterRecordOf<Kind>> {
  const [record] = await saveMasterRecords(context, kind, [fields]);
  if (!record) throw new Error(`No record was saved: kind=${kind}`);
  return record;
}

export function getShopSettings(db: Db): Promise<ShopSettings> {
  return getMasterRecord(db, 'shopSettings', SHOP_SETTINGS_ID);
}

export async function getBaseCurrency(db: Db): Promise<Currency> {
  return getMasterRecord(db, 'currency', (await getShopSettings(db)).baseCurrency);
}

/** Call when minor units of the currencies are stored. A change of their decimals on another device then loses. */
export async function fixCurrencyDecimals(context: WriteContext, currencyCodes: readonly string[]): Promise<void> {
  const dataByCode = await loadMasterData(context.db, currencyCodes);
  for (const data of dataByCode.values()) {
    const currency = parseRecord('currency', data);
    if (currency && !currency.hasStoredAmounts)
      await saveMasterRecord(context, 'currency', { ...currency, hasStoredAmounts: true });
  }
}

export function getCurrentDevice({ db, deviceId }: { db: Db; deviceId: string }): Promise<Device> {
  return getMasterRecord(db, 'device', deviceId);
}

/** Reads a synced setting of one feature. `schema` supplies the default by accepting undefined. */
export async function getFeatureSetting<Value>(db: Db, name: string, schema: z.ZodType<Value>): Promise<Value> {
  return schema.parse((await findMasterRecord(db, 'featureSetting', `setting:${name}`))?.value);
}

export async function saveFeatureSetting(context: WriteContext, name: string, value: unknown): Promise<void> {
  await saveMasterRecord(context, 'featureSetting', { id: `setting:${name}`, value });
}
