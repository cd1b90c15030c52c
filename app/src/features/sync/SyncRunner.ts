import type { LocalNetwork } from '@retail/core/platform';
import type { Shop } from '@retail/core/services/framework';
import { getSyncRole, type SyncRole } from '@retail/core/services/sync';
import { startSyncClient, SyncHost, type ClientStatus, type SyncClient } from '@retail/core/sync';
import { Mutex } from 'es-toolkit';
import { Platform } from 'react-native';

export type SyncStatus = ClientStatus | { phase: 'off' } | { phase: 'hosting'; host: SyncHost };

export interface SyncSnapshot {
  /** Null until it has been read. */
  role: SyncRole | null;
  status: SyncStatus;
}

/** Runs the host or the client that the shop's sync role asks for. While sync is off, it reads that role and nothing else. */
export class SyncRunner {
  private snapshot: SyncSnapshot = { role: null, status: { phase: 'off' } };
  private service: SyncClient | SyncHost | undefined;
  private isActive = false;
  private readonly listeners = new Set<() => void>();
  private readonly mutex = new Mutex();

  constructor(
    private readonly shop: Shop,
    private readonly network: LocalNetwork,
  ) {}

  readonly getSnapshot = (): SyncSnapshot => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.restart();
  }

  restart(): void {
    void this.changeRole(() => Promise.resolve());
  }

  /** Call when the app returns from the background. */
  resume(): void {
    const { status } = this.snapshot;
    if (status.phase === 'off') return;
    if (status.phase !== 'hosting') return this.restart();
    if (Platform.OS === 'ios') void this.runExclusive(() => this.listenAgain());
  }

  /** Stops syncing, runs `change`, and continues in the role that is stored then. */
  changeRole(change: () => Promise<void>): Promise<void> {
    return this.runExclusive(async () => {
      await this.service?.stop();
      this.service = undefined;
      try {
        await change();
      } finally {
        if (this.isActive) await this.startService().catch((error) => this.reportFailure(error));
      }
    });
  }

  private async runExclusive(task: () => Promise<void>): Promise<void> {
    await this.mutex.acquire();
    await task().finally(() => this.mutex.release());
  }

  private async listenAgain(): Promise<void> {
    if (this.service instanceof SyncHost) await this.service.listen().catch((error) => this.reportFailure(error));
  }

  private async startService(): Promise<void> {
    const { shop, network } = this;
    const role = await getSyncRole(shop.database.reader);
    this.updateSnapshot({ role, status: { phase: role.type === 'off' ? 'off' : 'connecting' } });
    if (role.type === 'host') {
      // The device whose request failed shows the failure.
      const host = await SyncHost.start(shop, network, { onError: console.error });
      this.service = host;
      this.updateSnapshot({ status: { phase: 'hosting', host } });
    } else if (role.type === 'client') {
      const joinedRole = { ...role, isJoining: false };
      this.service = startSyncClient(shop, network, (status) =>
        this.updateSnapshot(status.phase === 'synced' ? { status, role: joinedRole } : { status }),
      );
    }
  }

  private reportFailure(error: unknown): void {
    this.updateSnapshot({ status: { phase: 'failed', error } });
  }

  private updateSnapshot(changes: Partial<SyncSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    for (const listener of this.listeners) listener();
  }
}
