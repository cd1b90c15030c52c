import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { addItem } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { loadInBatches } from './loadInBatches';

function loadDescendingNumbers(db, count: number) {
  const query = sql`SELECT value FROM json_each(${JSON.stringify(range(count))}) ORDER BY value DESC`;
  return loadInBatches(db, query, ({ value }) => value);
}

it("keeps the query's order across batches", async () => {
  const { database } = await createTestSession();

  expect(await database.readSnapshot((db) => loadDescendingNumbers(db, 2000))).toEqual(range(2000).reverse());
});

it('creates its temporary table in a snapshot that is older than the last commit', async () => {
  const owner = await createTestSession();

  const numbers = await owner.database.readSnapshot(async (db) => {
    await db.selectFrom('items').selectAll().execute();
    await addItem(owner);
    return loadDescendingNumbers(db, 2);
  });

  expect(numbers).toEqual([1, 0]);
});
