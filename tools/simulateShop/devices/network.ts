import { createLocalBackup, restoreBackup } from '@retail/core/services/backup';
import { pairWithHost, resolveRestoreReview } from '@retail/core/sync';
import { BusinessRuleError } from '@retail/core/domain';
import { loopbackNetwork, startTestHost, syncDevices } from '@retail/core/test/syncFixtures';
import { openTestShop } from '@retail/core/test/testShop';
import type { Device, Simulation } from '../staff/simulation';

// Devices are offline unless one of these functions connects them.

const BACKUP_PASSWORD = 'simulation password';

/** Exchanges changes between the host and `client`. After a restore, the owner lets the newer edits come back. */
export async function syncClient({ session }: Device): Promise<void> {
  try {
    await syncDevices(session);
  } catch (error) {
    if (!(error instanceof BusinessRuleError && error.code === 'restoreReviewRequired')) throw error;
    await resolveRestoreReview(session, { keepsRestored: false });
    await syncDevices(session);
  }
}

/** The first round brings every change to the host, and the second to every client. It leaves out `skippedClient`. */
export async function syncAllDevices(simulation: Simulation, skippedClient?: Device): Promise<void> {
  const clients = simulation.devices.slice(1).filter((client) => client !== skippedClient);
  for (const client of [...clients, ...clients]) await syncClient(client);
  simulation.hasUnsyncedChanges = false;
  simulation.syncCount++;
  simulation.syncedSequence = simulation.shop.transactions.length;
}

export async function backUpDevice(device: Device): Promise<void> {
  device.backupPath = (await createLocalBackup(device.session, BACKUP_PASSWORD)).path;
}

/** Restores the backup at `path` over the data of `device`, and pairs the devices that have lost their connection. */
export async function restoreDevice(simulation: Simulation, device: Device, path: string): Promise<void> {
  const [hostDevice, ...clients] = simulation.devices;
  const { platform, database, userId } = device.session;
  await device.host?.server.stop();
  await restoreBackup(platform, { path, password: BACKUP_PASSWORD }, device.session);
  await database.close();
  device.session = { ...(await openTestShop(platform)), userId };
  const host = device === hostDevice || !hostDevice.host ? await startTestHost(hostDevice.session) : hostDevice.host;
  hostDevice.host = host;
  for (const { session } of device === hostDevice ? clients : [device])
    await pairWithHost(session, loopbackNetwork, { pairingCode: await host.createCode() });
  simulation.hasUnsyncedChanges = true;
}
