import { sql } from 'kysely';
import { toSqlList, type Db } from './queryBuilder';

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

/** The stored JSON of each of `ids`, read with one statement at most. */
export async function loadMasterData(db: Db, ids: readonly string[]): Promise<Map<string, string | undefined>> {
  const cache = cacheByDb.get(db) ?? new Map<string, string>();
  const missingIds = ids.filter((id) => !cache.has(id));
  if (missingIds.length > 0) {
    const { rows } = await sql<{ id: string; data: string }>`
      SELECT id, data FROM master_data WHERE id IN ${toSqlList(missingIds)}`.execute(db);
    for (const { id, data } of rows) cache.set(id, data);
  }
  return new Map(ids.map((id) => [id, cache.get(id)]));
}
