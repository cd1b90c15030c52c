import { BusinessRuleError, type ErrorCode } from '@retail/core/domain';
import { isPrivateAddress, type LocalNetwork } from '@retail/core/platform';
import type { Shop } from '@retail/core/services/framework';
import { getSyncRole, isRemovedRole, type SyncRole } from '@retail/core/services/sync';
import { startSyncClient, SyncHost, type ClientStatus, type SyncClient } from '@retail/core/sync';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

/** The system reports no event when the phone's own hotspot is turned on or off. */
const NETWORK_CHECK_INTERVAL_MS = 10_000;

export type SyncStatus =
  | ClientStatus
  | { phase: 'off' }
  | { phase: 'hosting'; host: SyncHost; /** Why no device can reach it. */ networkError: BusinessRuleError | null };

/** The reason why nothing syncs now, or null. */
export function findSyncError(status: SyncStatus): unknown {
  if (status.phase === 'hosting') return status.networkError;
  return status.phase === 'failed' ? status.error : null;
}

export function hasSyncError(status: SyncStatus, code: ErrorCode): boolean {
  const error = findSyncError(status);
  return error instanceof BusinessRuleError && error.code === code;
}

async function findHostNetworkError(network: LocalNetwork): Promise<BusinessRuleError | null> {
  const address = await network.getAddress();
  if (address === null) return new BusinessRuleError('noWifi');
  return isPrivateAddress(address) ? null : new BusinessRuleError('publicNetwork');
}

export interface SyncState {
  /** Null until it has been read from the database. */
  role: SyncRole | null;
  status: SyncStatus;
}

/** Runs a `SyncHost` or a `SyncClient`, according to the stored sync role. With the role `off`, it uses no network. */
export class SyncRunner {
  readonly state = createStore<SyncState>(() => ({ role: null, status: { phase: 'off' } }));
  private service: SyncClient | SyncHost | undefined;
  private isActive = false;
  private networkTimer: ReturnType<typeof setInterval> | undefined;
  private readonly mutex = new Mutex();

  constructor(
    private readonly shop: Shop,
    private readonly network: LocalNetwork,
  ) {}

  setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.restart();
  }

  restart(): void {
    void this.changeRole(() => Promise.resolve());
  }

  /** Call when the app returns from the background. */
  resume(): void {
    const { status } = this.state.getState();
    if (status.phase === 'off') return;
    if (status.phase !== 'hosting') return this.restart();
    if (Platform.OS === 'ios') void this.mutex.runExclusive(() => this.listenAgain());
  }

  /** Call after every change of the network. */
  handleNetworkChange(): void {
    const { phase } = this.state.getState().status;
    if (phase === 'failed') this.restart();
    if (phase === 'hosting') void this.mutex.runExclusive(() => this.checkHostNetwork().catch(console.error));
  }

  /** Stops syncing, runs `change`, and continues in the role that is stored then. */
  changeRole(change: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      clearInterval(this.networkTimer);
      await this.service?.stop();
      this.service = undefined;
      try {
        await change();
      } finally {
        if (this.isActive) await this.startService().catch((error) => this.reportFailure(error));
      }
    });
  }

  private async listenAgain(): Promise<void> {
    if (this.service instanceof SyncHost) await this.service.listen().catch((error) => this.reportFailure(error));
  }

  private async checkHostNetwork(): Promise<void> {
    const networkError = await findHostNetworkError(this.network);
    const { status } = this.state.getState();
    if (status.phase === 'hosting' && status.networkError?.code !== networkError?.code)
      this.state.setState({ status: { ...status, networkError } });
  }

  private async startService(): Promise<void> {
    const { shop, network } = this;
    const role = await getSyncRole(shop.database.reader);
    this.state.setState({ role, status: { phase: role.type === 'off' ? 'off' : 'connecting' } });
    if (role.type === 'host') {
      // The host only logs a failed request. The client that sent it shows the error.
      const host = await SyncHost.start(shop, network, { onError: console.error });
      this.service = host;
      this.state.setState({ status: { phase: 'hosting', host, networkError: await findHostNetworkError(network) } });
      this.networkTimer = setInterval(() => this.handleNetworkChange(), NETWORK_CHECK_INTERVAL_MS);
    } else if (role.type === 'client' && !isRemovedRole(role)) {
      const joinedRole = { ...role, isJoining: false };
      this.service = startSyncClient(shop, network, (status) => {
        this.state.setState(status.phase === 'synced' ? { status, role: joinedRole } : { status });
        if (hasSyncError(status, 'deviceRevoked')) this.state.setState({ role: { ...role, isRemoved: true } });
      });
    }
  }

  private reportFailure(error: unknown): void {
    this.state.setState({ status: { phase: 'failed', error } });
  }
}
