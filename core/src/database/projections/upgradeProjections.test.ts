import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { registerCleanup } from '../../../test/cleanup';
import { addItem, addSale, readAccountTotals } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { getDatabaseKey } from '../../services/startup';
import { openDatabase } from '../openDatabase';

/** A closed shop with sales of 1,000 each, whose projections have an older version. Returns the function that opens it. */
async function createOutdatedShop(saleCount: number) {
  const session = await createTestSession();
  const { platform, database } = session;
  const item = await addItem(session, { isService: true });
  const sale = await addSale(session, [{ itemId: item.id, quantity: '1' }]);
  const copies = range(1, saleCount).map((index) => ({ ...sale, id: `copy-${index}` }));
  await database.runTransaction(async (transaction) => {
    await transaction.write('posted_documents', copies);
    await sql`UPDATE projection_version SET version = 1`.execute(transaction.db);
  });
  await database.close();
  const file = { fileName: database.fileName, key: await getDatabaseKey(platform, database.fileName) };
  return async (onProgress?) => {
    const reopened = await openDatabase(platform, file, onProgress);
    registerCleanup(() => reopened.close());
    return { ...session, database: reopened };
  };
}

function interruptAtLastPage(fraction: number) {
  if (fraction === 1) throw new Error('Interrupted');
}

it('reports progress from before the first document to the last', async () => {
  const reopenShop = await createOutdatedShop(400);
  const fractions = [];

  await reopenShop((fraction) => fractions.push(fraction));

  expect(fractions).toEqual([0, 0.5, 1]);
});

it('resumes an interrupted upgrade after its last committed step', async () => {
  const reopenShop = await createOutdatedShop(5100);
  await expect(reopenShop(interruptAtLastPage)).rejects.toThrow('Interrupted');
  const fractions = [];

  const session = await reopenShop((fraction) => fractions.push(fraction));

  expect({ fractions, sales: (await readAccountTotals(session)).sales }).toEqual({ fractions: [1], sales: -5_100_000 });
});
