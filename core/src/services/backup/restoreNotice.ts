import { z } from 'zod';
import type { Db, LedgerInvariant } from '../../database';
import {
  defineCommand,
  defineQuery,
  findLocalValue,
  runWrite,
  saveLocalValue,
  type ServiceContext,
  type Shop,
  type WriteContext,
} from '../framework';
import {
  findFileExchange,
  getSyncRole,
  isOnSameNetwork,
  listPeers,
  listSyncDevices,
  loadBranchStatuses,
  type BranchStatus,
} from '../sync';

const RESTORE_NOTICE_ID = 'restoreNotice';

/** What the owner must be told after a restore or an undo. */
const noticeSchema = z.object({
  /** The instant whose PINs apply. Null once someone has unlocked the app. */
  pinTime: z.int().nullable(),
  violatedInvariants: z.array(z.custom<LedgerInvariant>()),
  needsPairing: z.boolean(),
  needsChangeFiles: z.boolean(),
});
export type RestoreNotice = z.infer<typeof noticeSchema>;

export interface RestoreTasks extends Omit<RestoreNotice, 'pinTime' | 'needsChangeFiles'> {
  /** The devices of this one's network that are not paired with it. */
  unpairedDeviceCodes: string[];
  /** The branches whose newer rows return only after this device has sent them a file. */
  uncontactedBranches: BranchStatus[];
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

async function listUnpairedDeviceCodes(context: ServiceContext): Promise<string[]> {
  const peerIds = (await listPeers(context.db)).map((peer) => peer.deviceId);
  const codes: string[] = [];
  for (const { id, code, isCurrent, isRevoked } of await listSyncDevices(context.db, context.deviceId)) {
    if (code && !isCurrent && !isRevoked && !peerIds.includes(id) && (await isOnSameNetwork(context, id)))
      codes.push(code);
  }
  return codes;
}

async function listUncontactedBranches(context: ServiceContext): Promise<BranchStatus[]> {
  const branches: BranchStatus[] = [];
  for (const status of await loadBranchStatuses(context)) {
    const exchange = await findFileExchange(context.db, status.linkId);
    if (status.lastSentAt === null && !exchange?.isMerged) branches.push(status);
  }
  return branches;
}

/** Null if there has been no restore. Pairing is done once this device has a host, or hosts every other device. */
export const findRestoreTasks = defineQuery({
  permission: 'backup.manage',
  async run(context): Promise<RestoreTasks | null> {
    const { db } = context;
    const notice = await findNotice(db);
    if (!notice) return null;
    const role = await getSyncRole(db);
    const unpairedDeviceCodes = await listUnpairedDeviceCodes(context);
    const isPaired = role.type === 'client' || (role.type === 'host' && unpairedDeviceCodes.length === 0);
    return {
      violatedInvariants: notice.violatedInvariants,
      needsPairing: notice.needsPairing && !isPaired,
      unpairedDeviceCodes,
      uncontactedBranches: notice.needsChangeFiles ? await listUncontactedBranches(context) : [],
    };
  },
});

const CHANGES_BY_DISMISSED_TASK = {
  pairing: { needsPairing: false },
  changeFiles: { needsChangeFiles: false },
  violations: { violatedInvariants: [] },
};

export const dismissRestoreTask = defineCommand({
  permission: 'backup.manage',
  inputSchema: z.enum(['pairing', 'changeFiles', 'violations']),
  run: (context, task) => updateRestoreNotice(context, CHANGES_BY_DISMISSED_TASK[task]),
});
