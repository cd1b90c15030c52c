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

// Local values are never synced. A backup holds only those of `BACKED_UP_ID_PREFIXES`.

export const HELD_SALE_ID_PREFIX = 'heldSale:';
export const PURCHASE_DRAFT_ID_PREFIX = 'purchaseDraft:';
export const REPORT_SCHEDULE_ID_PREFIX = 'reportSchedule:';

/** Each is followed by the ID that the document will have when it is posted. */
export const DRAFT_ID_PREFIXES = [HELD_SALE_ID_PREFIX, PURCHASE_DRAFT_ID_PREFIX];
export const BACKED_UP_ID_PREFIXES = [...DRAFT_ID_PREFIXES, REPORT_SCHEDULE_ID_PREFIX];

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

/** The records whose ID starts with `idPrefix`, in order of ID. */
export async function listLocalRecords(db: Db, idPrefix: string): Promise<LocalRecord[]> {
  const rows = await selectLocalRows(db)
    .where('id', '>=', idPrefix)
    .where('id', '<', getPrefixEnd(idPrefix))
    .orderBy('id')
    .execute();
  return rows.map((row) => JSON.parse(row.data) as LocalRecord);
}

export async function listLocalValues<Value>(db: Db, idPrefix: string, schema: z.ZodType<Value>): Promise<Value[]> {
  return (await listLocalRecords(db, idPrefix)).map(({ value }) => schema.parse(value));
}

export function saveLocalValue(context: WriteContext, id: string, value: unknown): Promise<void> {
  return context.transaction.write('local_data', [{ id, value }]);
}

export function removeLocalValue(context: WriteContext, id: string): Promise<void> {
  return context.transaction.removeLocalRecords([id]);
}
