import { randomUUID } from 'node:crypto';
import { DEV_DATABASE_URL } from '../dev/databaseUrl';
import { connectPool } from '../src/database/openDatabase';

/** Creates an empty schema, and returns a URL whose connections use it. */
export async function createTestSchema() {
  const pool = await connectPool(DEV_DATABASE_URL);
  const schemaName = `test_${randomUUID().replaceAll('-', '')}`;
  await pool.query(`CREATE SCHEMA ${schemaName}`);
  const url = new URL(DEV_DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${schemaName}`);
  return {
    databaseUrl: url.href,
    async dropSchema() {
      await pool.query(`DROP SCHEMA ${schemaName} CASCADE`);
      await pool.end();
    },
  };
}
