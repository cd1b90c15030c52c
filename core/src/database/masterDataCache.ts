import { precompileQuery, type ParameterBinder } from './precompileQuery';
import type { Db } from './queryBuilder';

// JSON text is cached instead of records, so each caller gets objects of its own.
const cacheByDb = new WeakMap<Db, Map<string, string>>();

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

const selectMasterData = precompileQuery((db, bind: ParameterBinder<{ ids: string[] }>) =>
  db.selectFrom('master_data').select(['id', 'data']).where('id', 'in', bind.list('ids')),
);

/** The stored JSON of each of `ids`, read with one statement at most. */
export async function loadMasterData(db: Db, ids: readonly string[]): Promise<Map<string, string | undefined>> {
  const cache = cacheByDb.get(db) ?? new Map<string, string>();
  const missingIds = ids.filter((id) => !cache.has(id));
  if (missingIds.length > 0) {
    for (const { id, data } of await selectMasterData(db, { ids: missingIds })) cache.set(id, data);
  }
  return new Map(ids.map((id) => [id, cache.get(id)]));
}
