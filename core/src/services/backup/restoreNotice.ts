import { z } from 'zod';
import type { Db, LedgerInvariant } from '../../database';
import {
  defineCommand,
  defineQuery,
  findLocalValue,
  runWrite,
  saveLocalValue,
  type Shop,
  type WriteContext,
} from '../framework';
import { getSyncRole, listPeers, listSyncDevices } from '../sync';

const RESTORE_NOTICE_ID = 'restoreNotice';

/** What the owner must be told after a restore or an undo. */
const noticeSchema = z.object({
  /** The instant whose PINs apply. Null once someone has unlocked the app. */
  pinTime: z.int().nullable(),
  violatedInvariants: z.array(z.custom<LedgerInvariant>()),
  needsPairing: z.boolean(),
});
export type RestoreNotice = z.infer<typeof noticeSchema>;

export interface RestoreTasks extends Omit<RestoreNotice, 'pinTime'> {
  /** The devices of the shop that are not paired with this one. */
  unpairedDeviceCodes: string[];
}

function findNotice(db: Db): Promise<RestoreNotice | null> {
  return findLocalValue(db, RESTORE_NOTICE_ID, noticeSchema);
}

export function saveRestoreNotice(context: WriteContext, notice: RestoreNotice): Promise<void> {
  return saveLocalValue(context, RESTORE_NOTICE_ID, notice);
}

async function updateRestoreNotice(context: WriteContext, changes: Partial<RestoreNotice>): Promise<void> {
  const notice = await findNotice(context.db);
  if (notice) await saveRestoreNotice(context, { ...notice, ...changes });
}

/** For the lock screen: the instant whose PINs apply since a restore, until the first unlock. */
export async function findRestoredPinTime({ database }: Shop): Promise<number | null> {
  return (await findNotice(database.reader))?.pinTime ?? null;
}

export function clearRestoredPinTime(shop: Shop): Promise<void> {
  return runWrite(shop, (context) => updateRestoreNotice(context, { pinTime: null }));
}

async function listUnpairedDeviceCodes(db: Db, deviceId: string): Promise<string[]> {
  const peerIds = (await listPeers(db)).map((peer) => peer.deviceId);
  return (await listSyncDevices(db, deviceId))
    .filter(({ id, isCurrent, isRevoked }) => !isCurrent && !isRevoked && !peerIds.includes(id))
    .flatMap(({ code }) => code ?? []);
}

/** Null if there has been no restore. Pairing is done once this device has a host, or hosts every other device. */
export const findRestoreTasks = defineQuery({
  permission: 'backup.manage',
  async run({ db, deviceId }): Promise<RestoreTasks | null> {
    const notice = await findNotice(db);
    if (!notice) return null;
    const role = await getSyncRole(db);
    const unpairedDeviceCodes = await listUnpairedDeviceCodes(db, deviceId);
    const isPaired = role.type === 'client' || (role.type === 'host' && unpairedDeviceCodes.length === 0);
    return {
      violatedInvariants: notice.violatedInvariants,
      needsPairing: notice.needsPairing && !isPaired,
      unpairedDeviceCodes,
    };
  },
});

export const dismissRestoreTask = defineCommand({
  permission: 'backup.manage',
  inputSchema: z.enum(['pairing', 'violations']),
  run: (context, task) =>
    updateRestoreNotice(context, task === 'pairing' ? { needsPairing: false } : { violatedInvariants: [] }),
});
