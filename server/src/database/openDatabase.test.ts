import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { createDatabaseUrl, queryDatabase } from '../../test/testServer';
import { createLogger } from '../logger';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';

it('applies each migration once when six instances start concurrently', async () => {
  const databaseUrl = await createDatabaseUrl();

  const connections = await Promise.all(range(6).map(() => openDatabase(databaseUrl, createLogger('silent'))));
  await Promise.all(connections.map(({ pool }) => pool.end()));

  const rows = await queryDatabase({ databaseUrl }, 'SELECT name FROM kysely_migration ORDER BY name');
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(MIGRATIONS));
});
