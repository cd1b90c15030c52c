import { z } from 'zod';
import type { Db } from '../../database';
import { createId, findLocalValue, saveLocalValue, type WriteContext } from '../framework';

// Sync keeps its state in `local_data`. A restored database has none, so it is unpaired and gets a new epoch.

/** Starts the ID of every local value of sync. */
export const SYNC_ID_PREFIX = 'sync:';
export const SYNC_ROLE_ID = `${SYNC_ID_PREFIX}role`;
const EPOCH_ID = `${SYNC_ID_PREFIX}epoch`;
const IS_RESTORED_ID = `${SYNC_ID_PREFIX}isRestored`;

const hostRoleSchema = z.object({
  type: z.literal('host'),
  /** The port of the last run, which clients try first. 0 before the first run. */
  port: z.int(),
  /** The ID of the business that an empty host is receiving from its first device. Null once that sync completes. */
  adoptedBusinessId: z.string().nullable(),
});

const clientRoleSchema = z.object({
  type: z.literal('client'),
  businessId: z.string(),
  businessName: z.string(),
  hostId: z.string(),
  hostAddress: z.object({ host: z.string(), port: z.int() }),
  /** True on a new device until its initial sync completes. */
  isJoining: z.boolean(),
  /** Set from pairing until the owner has decided which versions of a restore to keep. Nothing replicates meanwhile. */
  restoreReview: z.object({ restoredSide: z.enum(['client', 'host']), isListed: z.boolean() }).optional(),
  /** True once the host has proved that this device was revoked. */
  isRemoved: z.boolean().optional(),
});

const syncRoleSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('off') }),
  hostRoleSchema,
  clientRoleSchema,
]);

export type SyncRole = z.infer<typeof syncRoleSchema>;
type RoleOf<Type> = Extract<SyncRole, { type: Type }>;

export async function getSyncRole(db: Db): Promise<SyncRole> {
  return (await findLocalValue(db, SYNC_ROLE_ID, syncRoleSchema)) ?? { type: 'off' };
}

export async function requireSyncRole<Type extends SyncRole['type']>(db: Db, type: Type): Promise<RoleOf<Type>> {
  const role = await getSyncRole(db);
  if (role.type !== type) throw new Error(`Unexpected sync role: expected=${type}, actual=${role.type}`);
  return role as RoleOf<Type>;
}

export function isJoiningRole(role: SyncRole): role is RoleOf<'client'> & { isJoining: true } {
  return role.type === 'client' && role.isJoining;
}

export function isRemovedRole(role: SyncRole): boolean {
  return role.type === 'client' && role.isRemoved === true;
}

/** True on a joining device and on an empty host, until they have all of the shop's data. */
export function isReceivingShop(role: SyncRole): boolean {
  return isJoiningRole(role) || (role.type === 'host' && role.adoptedBusinessId !== null);
}

/** True from a restore until this device has merged with a host. */
export async function isRestoredDatabase(db: Db): Promise<boolean> {
  return (await findLocalValue(db, IS_RESTORED_ID, z.boolean())) ?? false;
}

export function saveIsRestored(context: WriteContext, isRestored: boolean): Promise<void> {
  return saveLocalValue(context, IS_RESTORED_ID, isRestored);
}

export async function saveSyncRole(context: WriteContext, role: SyncRole): Promise<void> {
  if (!(await findLocalValue(context.db, EPOCH_ID, z.string())))
    await saveLocalValue(context, EPOCH_ID, createId(context.platform));
  await saveLocalValue(context, SYNC_ROLE_ID, role);
}

/** A random ID of this database file, to which its `sequence` values belong. The first `saveSyncRole` creates it. */
export async function getEpoch(db: Db): Promise<string> {
  const epoch = await findLocalValue(db, EPOCH_ID, z.string());
  if (!epoch) throw new Error(`Missing local value: id=${EPOCH_ID}`);
  return epoch;
}
