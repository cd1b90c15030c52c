import { expect, it } from 'vitest';
import { addParty } from '../../test/fixtures';
import { createTestSession } from '../../test/testShop';
import { precompileQuery } from './precompileQuery';

const selectParties = precompileQuery((db, bind) =>
  db
    .selectFrom('parties')
    .select('name')
    .where('isDeleted', '=', 0)
    .where('id', 'in', bind.list('ids'))
    .where('type', '=', bind.value('type')),
);

async function createDbWithParties() {
  const session = await createTestSession();
  await addParty(session, { id: 'ali', name: 'Ali', type: 'customer' });
  await addParty(session, { id: 'huda', name: 'Huda', type: 'supplier' });
  return session.database.reader;
}

it('binds a list and a value beside a constant', async () => {
  const db = await createDbWithParties();

  expect(await selectParties(db, { ids: ['ali', 'huda'], type: 'customer' })).toEqual([{ name: 'Ali' }]);
});

it('binds the values of each call', async () => {
  const db = await createDbWithParties();
  await selectParties(db, { ids: ['ali'], type: 'customer' });

  expect(await selectParties(db, { ids: ['huda'], type: 'supplier' })).toEqual([{ name: 'Huda' }]);
});

it('runs on the database of each call', async () => {
  await selectParties(await createDbWithParties(), { ids: ['ali'], type: 'customer' });
  const { database } = await createTestSession();

  expect(await selectParties(database.reader, { ids: ['ali'], type: 'customer' })).toEqual([]);
});
