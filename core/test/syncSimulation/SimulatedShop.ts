import { BusinessRuleError } from '../../src/domain';
import { LOOPBACK_ADDRESS } from '../../src/node';
import { createLocalBackup, restoreBackup } from '../../src/services/backup';
import { findShopSettings } from '../../src/services/startup';
import { getLastSequences, getSyncRole, isJoiningRole } from '../../src/services/sync';
import { joinShop, pairWithHost, resolveRestoreReview, syncOnce } from '../../src/sync';
import type { LedgerAction, Scenario } from '../ledgerProperty/ledgerAction';
import { runAction } from '../ledgerProperty/scenario';
import { InjectedFailure } from '../syncFixtures';
import type { SimulatedDevice } from './SimulatedDevice';

const BACKUP_PASSWORD = 'simulation password';
/** A client's error codes after an injected fault. A replayed request gets `hostRefused`, or in pairing the last one. */
const FAULT_CODES = ['hostUnreachable', 'hostFailed', 'hostRefused', 'deviceUnpaired', 'pairingCodeExpired'];

async function hasCompleteShop({ session }: SimulatedDevice) {
  return (await findShopSettings(session)) !== null && !isJoiningRole(await getSyncRole(session.database.reader));
}

/** The devices of one business, and the operations that a simulation runs on them. */
export class SimulatedShop {
  /** The stored JSON of every document that a command committed, by ID. */
  readonly acknowledgedDocuments = new Map<string, string>();
  hostDevice: SimulatedDevice;
  private reviewCount = 0;

  constructor(
    readonly scenario: Scenario,
    readonly devices: SimulatedDevice[],
  ) {
    this.hostDevice = devices[0];
  }

  get clients() {
    return this.devices.filter((device) => device !== this.hostDevice);
  }

  /** The devices that are past their initial sync. */
  async listUsableDevices() {
    const isUsable = await Promise.all(this.devices.map(hasCompleteShop));
    return this.devices.filter((_, index) => isUsable[index]);
  }

  /** Runs `operation`, which may fail only through the faults that the caller has injected. */
  async tolerateFaults(operation: () => Promise<unknown>) {
    try {
      await operation();
    } catch (error) {
      const isFault =
        error instanceof InjectedFailure || (error instanceof BusinessRuleError && FAULT_CODES.includes(error.code));
      if (!isFault) throw error;
    } finally {
      for (const device of this.devices) device.clearFaults();
    }
  }

  async postDocuments(device: SimulatedDevice, action: LedgerAction) {
    const { session } = device;
    const lastSequences = await getLastSequences(session.database.reader);
    await this.tolerateFaults(() => runAction({ ...this.scenario, session }, action));
    await this.acknowledgeDocuments(device, lastSequences.posted_documents);
  }

  async acknowledgeDocuments({ session }: SimulatedDevice, lastSequence: number) {
    const db = session.database.reader;
    const rows = await db
      .selectFrom('posted_documents')
      .select(['id', 'data'])
      .where('sequence', '>', lastSequence)
      .execute();
    for (const { id, data } of rows) this.acknowledgedDocuments.set(id, data);
  }

  /** Syncs `device`. It pairs first if the device is new, restored, or unknown to the host. */
  async syncDevice(device: SimulatedDevice) {
    const role = await getSyncRole(device.session.database.reader);
    if (role.type !== 'client' || role.hostId !== this.hostDevice.session.deviceId) await this.pairDevice(device);
    try {
      await this.syncAfterReview(device);
    } catch (error) {
      if (error.code !== 'hostRefused' && error.code !== 'deviceUnpaired') throw error;
      await this.pairDevice(device);
      await this.syncAfterReview(device);
    }
  }

  async moveHost(device: SimulatedDevice) {
    await this.hostDevice.stopHosting();
    await device.startHosting();
    this.hostDevice = device;
  }

  async restartDevice(device: SimulatedDevice, whileStopped = async () => {}) {
    await device.stop();
    await whileStopped();
    await device.start(this.scenario.session.userId);
  }

  async backUpDevice(device: SimulatedDevice) {
    device.backupPath = (await createLocalBackup(device.session, BACKUP_PASSWORD)).path;
  }

  /** Syncs `device` with one other device first, since a restore discards the documents that were never synced. */
  async restoreDevice(device: SimulatedDevice) {
    const otherClient = this.clients.find((client) => client !== device);
    await this.syncDevice(device === this.hostDevice ? otherClient : device);
    // A restore opens one more database, and RxDB allows four in a process.
    await this.restartDevice(otherClient, () =>
      restoreBackup(device.platform, { path: device.backupPath, password: BACKUP_PASSWORD }, device.session),
    );
    await this.restartDevice(device);
    if (device === this.hostDevice) await device.startHosting();
  }

  /** The owner keeps the restored versions at every other review. */
  private async syncAfterReview(device: SimulatedDevice) {
    try {
      await syncOnce(device.session, this.getNetwork(device));
    } catch (error) {
      if (error.code !== 'restoreReviewRequired') throw error;
      await resolveRestoreReview(device.session, { keepsRestored: this.reviewCount++ % 2 === 0 });
      await syncOnce(device.session, this.getNetwork(device));
    }
  }

  private async pairDevice(device: SimulatedDevice) {
    const pair = (await hasCompleteShop(device)) ? pairWithHost : joinShop;
    await pair(device.session, this.getNetwork(device), { pairingCode: await this.hostDevice.host.createCode() });
  }

  /** Connects only to the current host's port, since another process may be using a port that this run has released. */
  private getNetwork({ network }: SimulatedDevice) {
    const hostAddress = { host: LOOPBACK_ADDRESS, port: this.hostDevice.host.server.port };
    const connect = (address) =>
      address.port === hostAddress.port
        ? network.sockets.connect(address)
        : Promise.reject(new Error('Connection refused'));
    return { ...network, sockets: { connect }, discovery: { findHost: async () => hostAddress } };
  }
}
