import { readFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { addItem, addSale, readAccountTotals } from '../../../test/fixtures';
import { createTestSession, openTestShop } from '../../../test/testShop';

async function createShopWithSale() {
  const session = await createTestSession();
  const item = await addItem(session, { isService: true });
  const sale = await addSale(session, [{ itemId: item.id, quantity: '1' }]);
  return { session, item, sale, collections: session.database.rxDatabase.collections };
}

it('finds a posted document with an RxDB query', async () => {
  const { collections, sale } = await createShopWithSale();

  const documents = await collections.posted_documents.find({ selector: { type: 'sale' } }).exec();

  expect(documents.map((document) => document.id)).toEqual([sale.id]);
});

it('refuses to update a posted document', async () => {
  const { collections, sale } = await createShopWithSale();
  const document = await collections.posted_documents.findOne(sale.id).exec(true);

  await expect(document.patch({ userName: 'Other' })).rejects.toMatchObject({ code: 'CONFLICT' });
});

it('refuses to delete a posted document', async () => {
  const { collections, sale } = await createShopWithSale();

  const { error } = await collections.posted_documents.bulkRemove([sale.id]);

  expect(error).toMatchObject([{ status: 409 }]);
});

it('lists an updated record after an earlier checkpoint', async () => {
  const { session, item, collections } = await createShopWithSale();
  const storage = collections.master_data.storageInstance;
  const { checkpoint } = await storage.getChangedDocumentsSince(100);

  await addItem(session, { id: item.id, name: 'Renamed', isService: true });

  expect((await storage.getChangedDocumentsSince(100, checkpoint)).documents).toMatchObject([{ name: 'Renamed' }]);
});

function writeAndFail(database) {
  const result = database.runTransaction(async (transaction) => {
    await transaction.write('local_data', [{ id: 'note', value: 1 }]);
    throw new Error('Simulated failure');
  });
  return expect(result).rejects.toThrow('Simulated failure');
}

it('does not store the writes of a failed transaction', async () => {
  const { database } = await createTestSession();

  await writeAndFail(database);

  expect(await database.rxDatabase.local_data.findOne('note').exec()).toBeNull();
});

it('emits no change for a failed transaction', async () => {
  const { database } = await createTestSession();
  const listener = vi.fn();
  database.subscribeToChanges(listener);

  await writeAndFail(database);

  expect(listener).not.toHaveBeenCalled();
});

it('stores no plaintext', async () => {
  const { database, platform } = await createTestSession({ businessName: 'Secret Market' });
  await database.close();

  expect(readFileSync(path.join(platform.dataDirectory, 'shop.db')).includes('Secret Market')).toBe(false);
});

it('rebuilds outdated projections when it opens', async () => {
  const { session } = await createShopWithSale();
  await session.database.runTransaction(async ({ db }) => {
    await db.deleteFrom('monthly_account_totals').execute();
    await sql`UPDATE projection_version SET version = 0`.execute(db);
  });
  await session.database.close();

  const reopened = { ...session, ...(await openTestShop(session.platform)) };

  expect((await readAccountTotals(reopened)).sales).toBe(-1000);
});

it('refuses a database of a newer format version', async () => {
  const { database, platform } = await createTestSession();
  await database.runTransaction(({ db }) => sql`PRAGMA user_version = 999`.execute(db));
  await database.close();

  await expect(openTestShop(platform)).rejects.toMatchObject({ code: 'databaseTooNew' });
});
