import { NIL, v5 as createUuidV5 } from 'uuid';
import type { z } from 'zod';
import { toSqlList, type Db } from '../../database';
import type { MasterRecordOf } from '../../domain';
import { saveMasterRecords, type WriteContext } from '../framework';

// A mapping stores the item or party that a user chose for a supplier's text. Each key is its own synced record, so
// two devices never overwrite each other's mappings.

/** The ID holds a hash of `key`, which contains a supplier's text of any length. */
function getRecordId(key: string): string {
  return `setting:supplierLink:${createUuidV5(key, NIL)}`;
}

/** Returns a value or null for each key. */
export async function loadSupplierMappings<Value>(
  db: Db,
  keys: string[],
  schema: z.ZodType<Value>,
): Promise<(Value | null)[]> {
  const ids = keys.map(getRecordId);
  const rows = await db.selectFrom('master_data').select('data').where('id', 'in', toSqlList(ids)).execute();
  const records = rows.map(({ data }) => JSON.parse(data) as MasterRecordOf<'featureSetting'>);
  const valueById = new Map(records.map(({ id, value }) => [id, schema.parse(value)]));
  return ids.map((id) => valueById.get(id) ?? null);
}

export async function saveSupplierMappings(context: WriteContext, valueByKey: Map<string, unknown>): Promise<void> {
  const records = [...valueByKey].map(([key, value]) => ({ id: getRecordId(key), value }));
  await saveMasterRecords(context, 'featureSetting', records);
}
