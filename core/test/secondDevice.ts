import { runWrite, type Session } from '../src/services/framework';
import { registerDevice } from '../src/services/startup';
import { createTestCorePlatform, openTestShop } from './testShop';

type CollectionName = 'master_data' | 'posted_documents';

export async function readCollection({ database }: Pick<Session, 'database'>, collectionName: CollectionName) {
  const rows = await database.reader.selectFrom(collectionName).select('data').orderBy('sequence').execute();
  return rows.map((row) => JSON.parse(row.data));
}

/** Copies the records and documents that `target` lacks, without the network. */
export async function copyMissingData(source: Pick<Session, 'database'>, target: Pick<Session, 'database'>) {
  for (const collectionName of ['master_data', 'posted_documents'] as const) {
    const knownIds = new Set((await readCollection(target, collectionName)).map(({ id }) => id));
    const missing = (await readCollection(source, collectionName)).filter(({ id }) => !knownIds.has(id));
    await target.database.runTransaction((transaction) => transaction.write(collectionName, missing));
  }
}

/** The same user's session on a new device that has a copy of the shop's current data. */
export async function addDevice(session: Session, code = 'B') {
  const shop = await openTestShop(createTestCorePlatform());
  await runWrite(session, (context) => registerDevice(context, { id: shop.deviceId, code }));
  await copyMissingData(session, shop);
  return { ...shop, userId: session.userId };
}
