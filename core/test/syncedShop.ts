import type { MasterRecord } from '../src/domain';
import { getMasterRecord, runWrite, saveMasterRecord, type Session } from '../src/services/framework';
import { addItem, addSale } from './fixtures';
import { addSqlFaults, joinTestDevice, startTestHost } from './syncFixtures';
import { createTestCorePlatform, setUpTestShop } from './testShop';

/** A host with the code M and a synced client with the code A. The opening stock M-O-1 has ten of `item`. */
export async function createSyncedShop(clientPlatform = addSqlFaults(createTestCorePlatform())) {
  const host = await startTestHost(await setUpTestShop(addSqlFaults(createTestCorePlatform())));
  const item = await addItem(host, { cost: '600', openingQuantity: '10' });
  const client = await joinTestDevice(host, clientPlatform);
  const sellItem = (session: Session, quantity = '1', input = {}) =>
    addSale(session, [{ itemId: item.id, quantity }], input);
  return { host, client, item, sellItem };
}

export function readRecord({ database }: Session, { kind, id }: Pick<MasterRecord, 'kind' | 'id'>) {
  return getMasterRecord(database.reader, kind, id);
}

export async function editRecord(session: Session, record: Pick<MasterRecord, 'kind' | 'id'>, changes: object) {
  const edited = { ...(await readRecord(session, record)), ...changes };
  return runWrite(session, (context) => saveMasterRecord(context, record.kind, edited));
}
