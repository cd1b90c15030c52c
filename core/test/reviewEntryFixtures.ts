import { listReviewEntries, repairReviewEntry } from '../src/services/review';
import type { Session } from '../src/services/framework';
import { runApproved } from './fixtures';
import { syncDevices } from './syncFixtures';
import type { createSyncedShop } from './syncedShop';

type SyncedDevices = Pick<Awaited<ReturnType<typeof createSyncedShop>>, 'host' | 'client'>;

/** Lets a minute pass on both devices, so that what follows is later on either. */
export function advanceClocks({ host, client }: SyncedDevices) {
  for (const { platform } of [host, client]) platform.clock.advanceBy(60_000);
}

/** Syncs, does the work of the host and then that of the client while they are offline, and syncs again. */
export async function workOffline(
  devices: SyncedDevices,
  runOnHost: (session: Session) => Promise<unknown>,
  runOnClient = runOnHost,
) {
  await syncDevices(devices.client);
  advanceClocks(devices);
  await runOnHost(devices.host);
  advanceClocks(devices);
  await runOnClient(devices.client);
  await syncDevices(devices.client);
  advanceClocks(devices);
}

export async function repairFirstEntry(session: Session) {
  const [entry] = await listReviewEntries(session);
  if (!entry) throw new Error(`No review entry is listed: deviceId=${session.deviceId}`);
  await runApproved(repairReviewEntry, session, entry);
}

/** Both devices repair the first entry while they are offline, so a test also shows that the repair counts once. */
export function repairOnBothDevices(devices: SyncedDevices) {
  return workOffline(devices, repairFirstEntry);
}
