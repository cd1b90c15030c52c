import { hex } from '@scure/base';
import { z } from 'zod';
import type { Db } from '../../database';
import type { WebCrypto } from '../../platform';
import {
  findLocalValue,
  findMasterRecord,
  listLocalValues,
  removeLocalValue,
  runWrite,
  saveLocalValue,
  type Shop,
  type WriteContext,
} from '../framework';
import { removeReappliedChanges } from './reappliedChangeStorage';
import { getEpoch, saveSyncRole, SYNC_ID_PREFIX, type SyncRole } from './syncState';

const PEER_ID_PREFIX = `${SYNC_ID_PREFIX}peer:`;
export const REVOCATION_PROOF_ID_PREFIX = `${SYNC_ID_PREFIX}revocationProof:`;
const LAST_SYNC_RESOLUTION_MS = 60_000;

/** A device that this one shares a key with: each client of a host, or the host of a client. */
const peerSchema = z.object({
  deviceId: z.string(),
  deviceCode: z.string().nullable(),
  lastSyncAt: z.int().nullable(),
  /** A host's report of when each of its clients last synced. */
  lastSyncAtByDevice: z.record(z.string(), z.int().nullable()).optional(),
});
export type Peer = z.infer<typeof peerSchema>;

/** Includes the epoch, so neither another business on this phone nor a restored database finds the key. */
async function getKeyName(db: Db, deviceId: string): Promise<string> {
  return `syncKey.${await getEpoch(db)}.${deviceId}`;
}

export async function isRevoked(db: Db, deviceId: string): Promise<boolean> {
  return (await findMasterRecord(db, 'device', deviceId))?.isRevoked ?? false;
}

export function listPeers(db: Db): Promise<Peer[]> {
  return listLocalValues(db, PEER_ID_PREFIX, peerSchema);
}

export function findPeer(db: Db, deviceId: string): Promise<Peer | null> {
  return findLocalValue(db, PEER_ID_PREFIX + deviceId, peerSchema);
}

async function isPaired(db: Db, deviceId: string): Promise<boolean> {
  return (await findPeer(db, deviceId)) !== null && !(await isRevoked(db, deviceId));
}

export async function findPeerKey({ platform, database }: Shop, deviceId: string): Promise<Uint8Array | null> {
  if (!(await isPaired(database.reader, deviceId))) return null;
  const key = await platform.secureStorage.getItem(await getKeyName(database.reader, deviceId));
  return key ? hex.decode(key) : null;
}

export async function addPeer(context: WriteContext, peer: Omit<Peer, 'lastSyncAt'>, key: Uint8Array): Promise<void> {
  await saveLocalValue(context, PEER_ID_PREFIX + peer.deviceId, { ...peer, lastSyncAt: null });
  await context.platform.secureStorage.setItem(await getKeyName(context.db, peer.deviceId), hex.encode(key));
}

async function removePeer(context: WriteContext, deviceId: string): Promise<void> {
  await removeLocalValue(context, PEER_ID_PREFIX + deviceId);
  await context.platform.secureStorage.removeItem(await getKeyName(context.db, deviceId));
}

/** Only a holder of `deviceKey` can compute it, and it reveals nothing of the key. */
export async function calculateRevocationProof({ subtle }: WebCrypto, deviceKey: Uint8Array): Promise<string> {
  const message = new TextEncoder().encode(`retail-sync v1 revocation ${hex.encode(deviceKey)}`);
  return hex.encode(new Uint8Array(await subtle.digest('SHA-256', message)));
}

/** What the host sends to a revoked device, whose key it has deleted. */
export function findRevocationProof(db: Db, deviceId: string): Promise<string | null> {
  return findLocalValue(db, REVOCATION_PROOF_ID_PREFIX + deviceId, z.string());
}

/** Replaces the key of each revoked device with its revocation proof. */
export async function removeRevokedPeers(context: WriteContext): Promise<void> {
  const { db, platform } = context;
  for (const { deviceId } of await listPeers(db)) {
    if (!(await isRevoked(db, deviceId))) continue;
    const key = await platform.secureStorage.getItem(await getKeyName(db, deviceId));
    if (key) {
      const proof = await calculateRevocationProof(platform.crypto, hex.decode(key));
      await saveLocalValue(context, REVOCATION_PROOF_ID_PREFIX + deviceId, proof);
    }
    await removePeer(context, deviceId);
  }
}

/** Deletes the keys of the previous role. Business data stays, unsent documents included. */
export async function switchSyncRole(context: WriteContext, role: SyncRole): Promise<void> {
  await saveSyncRole(context, role);
  await removeReappliedChanges(context);
  for (const { deviceId } of await listPeers(context.db)) await removePeer(context, deviceId);
}

/** Writes at most once a minute, since every sale completes a sync. */
export async function recordCompletedSync(
  shop: Shop,
  deviceId: string,
  lastSyncAtByDevice?: Peer['lastSyncAtByDevice'],
): Promise<void> {
  const now = shop.platform.clock.now();
  const lastSyncAt = (await findPeer(shop.database.reader, deviceId))?.lastSyncAt ?? 0;
  if (Math.abs(now - lastSyncAt) < LAST_SYNC_RESOLUTION_MS) return;
  await runWrite(shop, async (context) => {
    const peer = await findPeer(context.db, deviceId);
    if (peer)
      await saveLocalValue(context, PEER_ID_PREFIX + deviceId, { ...peer, lastSyncAt: now, lastSyncAtByDevice });
  });
}
