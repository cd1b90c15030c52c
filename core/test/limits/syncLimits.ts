import { range } from 'es-toolkit';
import { connectToHost } from '../../src/sync/connectToHost';
import { runCleanups } from '../cleanup';
import { createSyncedShop } from '../syncedShop';
import { loopbackNetwork } from '../syncFixtures';
import { checkShopLimit, MEGABYTE } from './checkShopLimit';

async function checkSyncLimits() {
  const { host, client } = await createSyncedShop();
  const openConnection = () => connectToHost(client, loopbackNetwork);
  const connection = await openConnection();
  const sendRequest = (sizeBytes) =>
    connection.call('masterWrite', { collection: 'posted_documents', rows: [], padding: 'x'.repeat(sizeBytes) });

  await checkShopLimit(host, '64 sync connections', 'completed', () => Promise.all(range(63).map(openConnection)));
  await checkShopLimit(host, 'A 65th sync connection', '503', openConnection);

  await checkShopLimit(host, 'Sync request of 8 MB less 1 KB', 'completed', () => sendRequest(8 * MEGABYTE - 1024));
  await checkShopLimit(host, 'Sync request of over 8 MB', '413', () => sendRequest(8 * MEGABYTE));
}

void checkSyncLimits().finally(runCleanups);
