import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { KeptIdLookup, MasterKind } from '../domain';
import { precompileQuery, type ParameterBinder } from './precompileQuery';
import type { Db } from './queryBuilder';

interface MasterDataRow {
  /** JSON text is cached instead of records, so each caller gets objects of its own. Null if there is no record. */
  data: string | null;
  /** Null unless the record was merged away. */
  keptId: string | null;
}

const cacheByDb = new WeakMap<Db, Map<string, MasterDataRow>>();

/** Reads each master record at most once during `callback`. The caller holds the write lock. */
export async function runWithMasterDataCache<Result>(db: Db, callback: () => Promise<Result>): Promise<Result> {
  cacheByDb.set(db, new Map());
  try {
    return await callback();
  } finally {
    cacheByDb.delete(db);
  }
}

export function clearMasterDataCache(db: Db): void {
  cacheByDb.get(db)?.clear();
}

// A sale reads its items and its party anyway, so it learns of their merges without another statement.
const selectMasterData = precompileQuery((db, bind: ParameterBinder<{ ids: string[] }>) =>
  db
    .selectFrom(sql<{ value: string }>`json_each(${bind.value('ids')})`.as('requested'))
    .leftJoin('master_data', 'master_data.id', 'requested.value')
    .leftJoin('merged_records', 'merged_records.sourceId', 'requested.value')
    .select(['requested.value as id', 'data', 'keptId']),
);

async function loadRows(db: Db, ids: readonly string[]): Promise<ReadonlyMap<string, MasterDataRow>> {
  const cache = cacheByDb.get(db) ?? new Map<string, MasterDataRow>();
  const missingIds = uniq(ids.filter((id) => !cache.has(id)));
  if (missingIds.length > 0) {
    for (const { id, ...row } of await selectMasterData(db, { ids: missingIds })) cache.set(id, row);
  }
  return cache;
}

/** The stored JSON of each of `ids`, read with one statement at most. */
export async function loadMasterData(db: Db, ids: readonly string[]): Promise<Map<string, string | undefined>> {
  const rowById = await loadRows(db, ids);
  return new Map(ids.map((id) => [id, rowById.get(id)?.data ?? undefined]));
}

const selectMasterDataOfKind = precompileQuery((db, bind: ParameterBinder<{ kind: MasterKind }>) =>
  db
    .selectFrom('master_data')
    .leftJoin('merged_records', 'merged_records.sourceId', 'master_data.id')
    .select(['master_data.id', 'data', 'keptId'])
    .where('master_data.kind', '=', bind.value('kind'))
    .orderBy('master_data.id'),
);

/** The stored JSON of every record of `kind`, in order of ID. The transaction then reads none of them again by ID. */
export async function loadMasterDataOfKind(db: Db, kind: MasterKind): Promise<string[]> {
  const rows = await selectMasterDataOfKind(db, { kind });
  for (const { id, ...row } of rows) cacheByDb.get(db)?.set(id, row);
  return rows.map(({ data }) => data);
}

/** For the parties and items `ids`. It runs no statement for a record that the transaction has read. */
export async function loadKeptIds(db: Db, ids: readonly string[]): Promise<KeptIdLookup> {
  const rowById = await loadRows(db, ids);
  const keptIdById = new Map(ids.map((id) => [id, rowById.get(id)?.keptId]));
  return (id) => keptIdById.get(id) ?? id;
}
