import type { z } from 'zod';
import {
  getPrefixEnd,
  precompileQuery,
  toSqlList,
  type Db,
  type LocalRecord,
  type ParameterBinder,
} from '../../database';
import type { ServiceContext, WriteContext } from './context';

// Local values stay on this device: they are neither synced nor backed up.

/** An autosave is the unfinished state of one user's form or cart, kept across process death. */
export const AUTOSAVE_ID_PREFIX = 'autosave:';

export function getAutosaveId({ user }: ServiceContext, name: string): string {
  return `${AUTOSAVE_ID_PREFIX}${user.id}:${name}`;
}

function selectLocalRows(db: Db) {
  return db.selectFrom('local_data').select('data').where('isRemoved', '=', 0);
}

function parseLocalRow<Value>(row: { data: string }, schema: z.ZodType<Value>): Value {
  return schema.parse((JSON.parse(row.data) as LocalRecord).value);
}

const selectLocalRow = precompileQuery((db, bind: ParameterBinder<{ id: string }>) =>
  selectLocalRows(db).where('id', '=', bind.value('id')),
);

export async function findLocalValue<Value>(db: Db, id: string, schema: z.ZodType<Value>): Promise<Value | null> {
  const [row] = await selectLocalRow(db, { id });
  return row ? parseLocalRow(row, schema) : null;
}

/** The values of those of `ids` that exist, in the order of `ids`. */
export async function loadLocalValues<Value>(
  db: Db,
  ids: readonly string[],
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const rows = await selectLocalRows(db).select('id').where('id', 'in', toSqlList(ids)).execute();
  const rowById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => rowById.get(id) ?? []).map((row) => parseLocalRow(row, schema));
}

/** The values whose ID starts with `idPrefix`, in order of ID. */
export async function listLocalValues<Value>(db: Db, idPrefix: string, schema: z.ZodType<Value>): Promise<Value[]> {
  const rows = await selectLocalRows(db)
    .where('id', '>=', idPrefix)
    .where('id', '<', getPrefixEnd(idPrefix))
    .orderBy('id')
    .execute();
  return rows.map((row) => parseLocalRow(row, schema));
}

export function saveLocalValue(context: WriteContext, id: string, value: unknown): Promise<void> {
  return context.transaction.write('local_data', [{ id, value }]);
}

export function removeLocalValue(context: WriteContext, id: string): Promise<void> {
  return context.transaction.removeLocalRecords([id]);
}
