import { NIL, v5 as createUuidV5 } from 'uuid';
import type { z } from 'zod';
import { toSqlList, type Db } from '../../database';
import type { MasterRecordOf } from '../../domain';
import { saveMasterRecords, type WriteContext } from '../framework';

// What a review teaches is synced, one record for each key, so that two devices never overwrite each other's links.

/** A key contains a supplier's text of any length, so the ID has its hash. */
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
  const rows = await db.selectFrom('master_data').select(['id', 'data']).where('id', 'in', toSqlList(ids)).execute();
  const valueById = new Map(
    rows.map(({ id, data }) => [id, schema.parse((JSON.parse(data) as MasterRecordOf<'featureSetting'>).value)]),
  );
  return ids.map((id) => valueById.get(id) ?? null);
}

export async function saveSupplierMappings(context: WriteContext, valueByKey: Map<string, unknown>): Promise<void> {
  const records = [...valueByKey].map(([key, value]) => ({ id: getRecordId(key), value }));
  await saveMasterRecords(context, 'featureSetting', records);
}
