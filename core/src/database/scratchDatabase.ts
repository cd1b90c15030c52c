import { Mutex } from 'async-mutex';
import type { SqlDriver } from '../platform';
import { createQueryBuilder, type Db } from './queryBuilder';

// Nothing in the scratch file outlives the call, so it needs no durability.
const PRAGMAS = [
  'busy_timeout = 10000',
  'main.journal_mode = MEMORY',
  'main.synchronous = OFF',
  'main.cache_size = -32000',
  'temp_store = MEMORY',
];

// The file name is fixed, so that the next call deletes the file of a killed process.
const SCRATCH_FILE_NAME = 'scratch.db';
const scratchFileMutex = new Mutex();

export function runInScratchDatabase<Result>(
  driver: SqlDriver,
  { fileName, key }: { fileName: string; key: string },
  callback: (db: Db) => Promise<Result>,
): Promise<Result> {
  return scratchFileMutex.runExclusive(async () => {
    await driver.deleteDatabase(SCRATCH_FILE_NAME);
    const connection = await driver.openConnection({ fileName: SCRATCH_FILE_NAME, key });
    try {
      for (const pragma of PRAGMAS) await connection.execute(`PRAGMA ${pragma}`);
      await connection.execute('ATTACH ? AS stored KEY ?', [driver.getDatabasePath(fileName), key]);
      // A deferred transaction locks only the file that it writes, and reads one snapshot of the other.
      await connection.execute('BEGIN DEFERRED');
      return await callback(createQueryBuilder(connection));
    } finally {
      await connection.close();
      await driver.deleteDatabase(SCRATCH_FILE_NAME);
    }
  });
}
