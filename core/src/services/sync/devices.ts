import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError, idSchema } from '../../domain';
import {
  defineCommand,
  defineQuery,
  getMasterRecord,
  listMasterRecords,
  saveMasterRecord,
  writeAuditEvent,
  type WriteContext,
} from '../framework';
import { countUnsentChanges, summarizeUnsentChanges } from './checkpoints';
import { loadLastFileTimes } from './fileExchanges';
import { listPeers, removeRevokedPeers, switchSyncRole, type Peer } from './peers';
import { getSyncRole, type SyncRole } from './syncState';

export interface SyncDevice {
  id: string;
  /** Null for a computer, which has no cash register. */
  code: string | null;
  isHost: boolean;
  isCurrent: boolean;
  isRevoked: boolean;
  /** The time of its last completed sync that has been reported to the current device, or of its last file. */
  lastSyncAt: number | null;
}

export interface SyncOverview {
  devices: SyncDevice[];
  unsentChangeCount: number;
}

function getHostId(role: SyncRole, currentDeviceId: string): string | null {
  if (role.type === 'off') return null;
  return role.type === 'host' ? currentDeviceId : role.hostId;
}

export async function listSyncDevices(db: Db, currentDeviceId: string): Promise<SyncDevice[]> {
  const hostId = getHostId(await getSyncRole(db), currentDeviceId);
  const records = await listMasterRecords(db, 'device');
  const peers = await listPeers(db);
  const fileTimeByDevice = await loadLastFileTimes(db);
  const findPeer = (id: string | null): Peer | undefined => peers.find(({ deviceId }) => deviceId === id);
  const unregisteredPeers = peers
    .filter(({ deviceId }) => !records.some(({ id }) => id === deviceId))
    .map(({ deviceId, deviceCode }) => ({ id: deviceId, code: deviceCode, isRevoked: false }));
  return [...unregisteredPeers, ...records].map(({ id, code, isRevoked }) => ({
    id,
    code,
    isRevoked,
    isHost: id === hostId,
    isCurrent: id === currentDeviceId,
    lastSyncAt:
      findPeer(id)?.lastSyncAt ?? findPeer(hostId)?.lastSyncAtByDevice?.[id] ?? fileTimeByDevice.get(id) ?? null,
  }));
}

export const getSyncOverview = defineQuery({
  permission: 'anyUser',
  async run({ db, deviceId }): Promise<SyncOverview> {
    const isClient = (await getSyncRole(db)).type === 'client';
    return {
      devices: await listSyncDevices(db, deviceId),
      unsentChangeCount: isClient ? await countUnsentChanges(db) : 0,
    };
  },
});

/** What the host has not received from this client. */
export const getUnsentChanges = defineQuery({
  permission: 'sync.manage',
  run: ({ db }) => summarizeUnsentChanges(db),
});

/** The other selling devices that are not known to have synced after the instant `since`. */
export const listUnsyncedDevices = defineQuery({
  permission: 'anyUser',
  async run({ db, deviceId }, { since }: { since: number }): Promise<SyncDevice[]> {
    return (await listSyncDevices(db, deviceId)).filter(
      ({ code, isCurrent, isRevoked, lastSyncAt }) =>
        code !== null && !isCurrent && !isRevoked && (lastSyncAt ?? 0) < since,
    );
  },
});

/** A client that becomes the host loses its pairing. The other devices must then pair with it. */
export async function switchToHostRole(context: WriteContext): Promise<void> {
  if ((await getSyncRole(context.db)).type === 'host') return;
  await switchSyncRole(context, { type: 'host', port: 0, adoptedBusinessId: null });
}

export const enableHosting = defineCommand({ permission: 'sync.manage', inputSchema: z.void(), run: switchToHostRole });

export const disableSync = defineCommand({
  permission: 'sync.manage',
  inputSchema: z.void(),
  run: (context) => switchSyncRole(context, { type: 'off' }),
});

/** Works on any device: the host deletes the key when it stores the revoked record. */
export const revokeDevice = defineCommand({
  permission: 'sync.manage',
  inputSchema: z.object({ deviceId: idSchema }),
  async run(context, { deviceId }) {
    const hostId = getHostId(await getSyncRole(context.db), context.deviceId);
    if (deviceId === context.deviceId || deviceId === hostId) throw new BusinessRuleError('deviceNotRevocable');
    const device = await getMasterRecord(context.db, 'device', deviceId);
    if (device.isRevoked) return;
    await saveMasterRecord(context, 'device', { ...device, isRevoked: true });
    await writeAuditEvent(context, { event: 'deviceRevocation', subject: device.code, details: {} });
    await removeRevokedPeers(context);
  },
});
