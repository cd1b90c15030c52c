import { readdirSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { addItem, addSale } from '../../test/fixtures';
import { createTestSession } from '../../test/testShop';
import { verifyLedger } from './verifyLedger';

async function createShopWithSale() {
  const session = await createTestSession();
  const lines = [{ itemId: (await addItem(session)).id, quantity: '1' }];
  await addSale(session, lines);
  return { session, lines };
}

it.each([
  ['changed', `UPDATE documents SET title = 'changed'`],
  ['missing', 'DELETE FROM daily_item_sales'],
  ['extra', `INSERT INTO item_shortages VALUES ('unknown', '')`],
])('finds a projection row that is %s', async (_change, statement) => {
  const { session } = await createShopWithSale();
  await session.database.runTransaction(({ db }) => sql.raw(statement).execute(db));

  expect(await verifyLedger(session.database)).toMatchObject([{ invariant: 'rebuiltProjections' }]);
});

it('finds a stock value that differs from the inventory account', async () => {
  const session = await createTestSession();
  await addItem(session, { cost: '500', openingQuantity: '10' });
  await session.database.runTransaction(({ db }) => db.updateTable('item_balances').set({ balanceValue: 1 }).execute());

  const violations = await verifyLedger(session.database);

  expect(violations.map(({ invariant }) => invariant)).toEqual(['inventoryValue', 'rebuiltProjections']);
});

it('does not show a scratch database a sale that commits while it is open', async () => {
  const { session, lines } = await createShopWithSale();

  const sales = await session.database.runInScratchDatabase(async (db) => {
    await sql`CREATE TABLE copy AS SELECT * FROM documents`.execute(db);
    await addSale(session, lines);
    return db.selectFrom('documents').select('number').where('type', '=', 'sale').execute();
  });

  expect(sales).toEqual([{ number: 'M-S-1' }]);
});

it('leaves no file after a cancelled verification', async () => {
  const { session } = await createShopWithSale();
  const fileNames = readdirSync(session.platform.dataDirectory);

  const verification = verifyLedger(session.database, () => {
    throw new Error('Cancelled');
  });

  await expect(verification).rejects.toThrow('Cancelled');
  expect(readdirSync(session.platform.dataDirectory)).toEqual(fileNames);
});
