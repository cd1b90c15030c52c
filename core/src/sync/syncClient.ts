import { BusinessRuleError } from '../domain';
import type { LocalNetwork } from '../platform';
import { removeStoredRecoveryCode } from '../services/backup';
import { runWrite, type Shop } from '../services/framework';
import { requireSyncRole, saveSyncRole, type Sequences } from '../services/sync';
import { AutoResetEvent } from './AutoResetEvent';
import { connectToHost, mapTransportError, type HostConnection } from './connectToHost';
import type { EndpointOutput } from './protocol';
import { prepareReplication, replicateChanges } from './replication/replicate';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;
const CLOCK_SKEW_WARNING_MS = 10 * 60_000;

export type ClientStatus =
  | { phase: 'connecting' }
  | { phase: 'syncing'; /** From 0 to 1, during a long download. */ progress: number | null }
  | { phase: 'synced'; hasClockSkew: boolean; hostReport: EndpointOutput<'complete'> }
  | { phase: 'failed'; error: unknown };

export interface SyncClient {
  /** Resolves when the client no longer uses the database. */
  stop(): Promise<void>;
}

function isRevocation(error: unknown): boolean {
  return error instanceof BusinessRuleError && error.code === 'deviceRevoked';
}

/** Maps `error` to its cause. A revocation is stored, so that the app hides the shop also when the host is away. */
async function handleFailure(shop: Shop, network: LocalNetwork, error: unknown): Promise<unknown> {
  if (isRevocation(error)) {
    const role = await requireSyncRole(shop.database.reader, 'client');
    await runWrite(shop, (context) => saveSyncRole(context, { ...role, isRemoved: true }));
    await removeStoredRecoveryCode(shop.platform, role.businessId);
  }
  return mapTransportError(shop, network, error);
}

/** Connects, exchanges all changes and disconnects. */
export async function syncOnce(shop: Shop, network: LocalNetwork): Promise<void> {
  let host: HostConnection | undefined;
  try {
    host = await connectToHost(shop, network);
    await prepareReplication(shop, host);
    await replicateChanges(shop, host);
  } catch (error) {
    throw await handleFailure(shop, network, error);
  } finally {
    host?.close();
  }
}

/** Sets `wakeEvent` at each change or heartbeat of the host, until the connection fails. */
async function watchHost(
  watcher: HostConnection,
  initialSequences: Sequences,
  wakeEvent: AutoResetEvent,
): Promise<never> {
  let sequences = initialSequences;
  for (;;) {
    sequences = await watcher.call('wait', sequences);
    wakeEvent.set();
  }
}

/** Replicates whenever either side changes, and reconnects until it is stopped or revoked. */
export function startSyncClient(
  shop: Shop,
  network: LocalNetwork,
  onStatus: (status: ClientStatus) => void,
): SyncClient {
  const abortController = new AbortController();
  const { signal } = abortController;
  const wakeEvent = new AutoResetEvent();
  const stopEvent = new AutoResetEvent();
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  async function replicateUntilFailure(): Promise<void> {
    const host = await connectToHost(shop, network, signal);
    let watcher: HostConnection | undefined;
    try {
      // The long poll has a connection of its own, so a local change never waits for it.
      watcher = await connectToHost(shop, network, signal);
      watchHost(watcher, host.sequences, wakeEvent).catch((error: unknown) => {
        // The next request on `host` gets the same refusal. Closing it would report a lost connection instead.
        if (!isRevocation(error)) host.close();
        wakeEvent.set();
      });
      await prepareReplication(shop, host);
      onStatus({ phase: 'syncing', progress: null });
      while (!signal.aborted) {
        const hostReport = await replicateChanges(shop, host, (progress) => onStatus({ phase: 'syncing', progress }));
        const hasClockSkew = Math.abs(hostReport.hostTime - shop.platform.clock.now()) > CLOCK_SKEW_WARNING_MS;
        onStatus({ phase: 'synced', hasClockSkew, hostReport });
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        await wakeEvent.wait();
      }
    } finally {
      host.close();
      watcher?.close();
    }
  }

  async function runUntilStopped(): Promise<void> {
    onStatus({ phase: 'connecting' });
    while (!signal.aborted) {
      try {
        await replicateUntilFailure();
      } catch (error) {
        if (signal.aborted) return;
        onStatus({ phase: 'failed', error: await handleFailure(shop, network, error).catch(() => error) });
        if (isRevocation(error)) return;
        await stopEvent.wait(retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    }
  }

  const unsubscribe = shop.database.subscribeToChanges(({ collectionName }) => {
    if (collectionName !== 'local_data') wakeEvent.set();
  });
  const running = runUntilStopped().finally(unsubscribe);
  return {
    stop() {
      abortController.abort();
      wakeEvent.set();
      stopEvent.set();
      return running;
    },
  };
}
