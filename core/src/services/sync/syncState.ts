import { z } from 'zod';
import type { Db } from '../../database';
import { createId, findLocalValue, saveLocalValue, type WriteContext } from '../framework';

// Sync keeps its state in `local_data`. A restored database has none, so it is unpaired and gets a new epoch.

/** Starts the ID of every local value of sync. */
export const SYNC_ID_PREFIX = 'sync:';
const ROLE_ID = `${SYNC_ID_PREFIX}role`;
const EPOCH_ID = `${SYNC_ID_PREFIX}epoch`;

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
});

const syncRoleSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('off') }),
  hostRoleSchema,
  clientRoleSchema,
]);

export type SyncRole = z.infer<typeof syncRoleSchema>;
type RoleOf<Type> = Extract<SyncRole, { type: Type }>;

export async function getSyncRole(db: Db): Promise<SyncRole> {
  return (await findLocalValue(db, ROLE_ID, syncRoleSchema)) ?? { type: 'off' };
}

export async function requireSyncRole<Type extends SyncRole['type']>(db: Db, type: Type): Promise<RoleOf<Type>> {
  const role = await getSyncRole(db);
  if (role.type !== type) throw new Error(`Unexpected sync role: expected=${type}, actual=${role.type}`);
  return role as RoleOf<Type>;
}

export function isJoiningRole(role: SyncRole): role is RoleOf<'client'> & { isJoining: true } {
  return role.type === 'client' && role.isJoining;
}

export async function saveSyncRole(context: WriteContext, role: SyncRole): Promise<void> {
  if (!(await findLocalValue(context.db, EPOCH_ID, z.string())))
    await saveLocalValue(context, EPOCH_ID, createId(context.platform));
  await saveLocalValue(context, ROLE_ID, role);
}

/** A random ID of this database file, to which its `sequence` values belong. The first `saveSyncRole` creates it. */
export async function getEpoch(db: Db): Promise<string> {
  const epoch = await findLocalValue(db, EPOCH_ID, z.string());
  if (!epoch) throw new Error(`Missing local value: id=${EPOCH_ID}`);
  return epoch;
}
