import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../database';
import {
  createId,
  defineQuery,
  findLocalValue,
  findMasterRecord,
  listMasterRecords,
  saveLocalValue,
  type ServiceContext,
  type WriteContext,
} from '../framework';
import { findOtherWarehouseId, loadBranchLinks } from './branchLinks';
import {
  getLastSequences,
  sequencesSchema,
  sumSequences,
  SYNCED_COLLECTIONS,
  syncedCollectionSchema,
} from './checkpoints';
import { countSequences, sequenceRangeSchema } from './sequenceRanges';

// An exchange is one database's state of a branch link. It is local data, so a restore starts a new one.

const EXCHANGE_ID_PREFIX = 'fileExchange:';
const REMINDER_INTERVAL_MS = 7 * 24 * 60 * 60_000;

/** Identifies a file, and the rows of its sender that the addressee has once it is stored. */
export const fileMarkSchema = z.object({
  number: z.int(),
  /** By the sender's clock. */
  createdAt: z.int(),
  sequences: sequencesSchema,
  /** The ID of the sender's last document within `sequences`. */
  lastDocumentId: z.string().nullable(),
});
export type FileMark = z.infer<typeof fileMarkSchema>;

/** A database on the other side of which a file is stored. */
const filePeerSchema = z.object({
  epoch: z.string(),
  deviceId: z.string(),
  /** Its newest file that this database has stored. */
  receivedFile: fileMarkSchema,
  /** The newest file of this database that it has stored. */
  acknowledgedFile: fileMarkSchema.nullable(),
  /** The local sequences of the rows that it has: those that it acknowledged, and those that it sent. */
  knownRanges: z.record(syncedCollectionSchema, z.array(sequenceRangeSchema)),
});
export type FilePeer = z.infer<typeof filePeerSchema>;

const exchangeSchema = z.object({
  /** A random ID to which this database's sequences and file numbers belong. */
  epoch: z.string(),
  startedAt: z.int(),
  lastSentAt: z.int().nullable(),
  lastReceivedAt: z.int().nullable(),
  sentFileCount: z.int(),
  /** True once no file can bring back an edit from before a restore of this database. */
  isMerged: z.boolean(),
  /** The database whose file was opened last. The next file has every row unless it is one of `peers`. */
  addresseeEpoch: z.string().nullable(),
  /** The one whose file was stored last comes first. */
  peers: z.array(filePeerSchema),
});
export type FileExchange = z.infer<typeof exchangeSchema>;

function createFileExchange({ platform }: Pick<ServiceContext, 'platform'>): FileExchange {
  return {
    epoch: createId(platform),
    startedAt: platform.clock.now(),
    lastSentAt: null,
    lastReceivedAt: null,
    sentFileCount: 0,
    isMerged: false,
    addresseeEpoch: null,
    peers: [],
  };
}

export function findFileExchange(db: Db, linkId: string): Promise<FileExchange | null> {
  return findLocalValue(db, EXCHANGE_ID_PREFIX + linkId, exchangeSchema);
}

/** Starts the exchange if there is none. Returns it with the changes. */
export async function updateFileExchange(
  context: WriteContext,
  linkId: string,
  getChanges: (exchange: FileExchange) => Partial<FileExchange>,
): Promise<FileExchange> {
  const stored = (await findFileExchange(context.db, linkId)) ?? createFileExchange(context);
  const exchange = { ...stored, ...getChanges(stored) };
  await saveLocalValue(context, EXCHANGE_ID_PREFIX + linkId, exchange);
  return exchange;
}

export function findAddressee({ peers, addresseeEpoch }: FileExchange): FilePeer | undefined {
  return peers.find(({ epoch }) => epoch === addresseeEpoch);
}

/** An upper bound of the rows in a file for `peer`: a record that was edited twice counts twice. */
export async function countUnknownRows(db: Db, peer: FilePeer | undefined): Promise<number> {
  const knownCount = sumBy(SYNCED_COLLECTIONS, (name) => countSequences(peer?.knownRanges[name] ?? []));
  return sumSequences(await getLastSequences(db)) - knownCount;
}

/** A link as this device sees it. Times are those of this device's own files. */
export interface BranchStatus {
  linkId: string;
  /** The warehouse on the other side. */
  warehouseId: string;
  /** Empty for a main warehouse that was not renamed. Null until the warehouse's record arrives. */
  warehouseName: string | null;
  lastSentAt: number | null;
  lastReceivedAt: number | null;
  /** The time of the newest file that the other side is known to have stored. */
  acknowledgedAt: number | null;
  unacknowledgedCount: number;
  /** True at home until a device of the branch is known. */
  isAwaitingFirstFile: boolean;
  /** What this device has not done for a week. Null on a device that does not exchange the link's files. */
  overdueStep: 'send' | 'receive' | null;
}

function findOverdueStep(
  { startedAt, lastSentAt, lastReceivedAt }: FileExchange,
  now: number,
): BranchStatus['overdueStep'] {
  const isOverdue = (time: number | null): boolean => Math.abs(now - (time ?? startedAt)) >= REMINDER_INTERVAL_MS;
  if (isOverdue(lastSentAt)) return 'send';
  return isOverdue(lastReceivedAt) ? 'receive' : null;
}

/** The links that have this device at one end. */
export async function loadBranchStatuses(context: ServiceContext): Promise<BranchStatus[]> {
  const { db, platform } = context;
  const devices = await listMasterRecords(db, 'device');
  const statuses: BranchStatus[] = [];
  for (const link of await loadBranchLinks(db)) {
    const warehouseId = link.isDeleted ? null : await findOtherWarehouseId(context, link);
    if (warehouseId === null) continue;
    const exchange = await findFileExchange(db, link.id);
    const peer = exchange ? findAddressee(exchange) : undefined;
    statuses.push({
      linkId: link.id,
      warehouseId,
      warehouseName: (await findMasterRecord(db, 'warehouse', warehouseId))?.name ?? null,
      lastSentAt: exchange?.lastSentAt ?? null,
      lastReceivedAt: exchange?.lastReceivedAt ?? null,
      acknowledgedAt: peer?.acknowledgedFile?.createdAt ?? null,
      unacknowledgedCount: await countUnknownRows(db, peer),
      isAwaitingFirstFile:
        warehouseId === link.branchWarehouseId &&
        !exchange?.peers.length &&
        !devices.some((device) => device.warehouseId === warehouseId),
      overdueStep: exchange && findOverdueStep(exchange, platform.clock.now()),
    });
  }
  return statuses;
}

export const listBranchStatuses = defineQuery({ permission: 'anyUser', run: loadBranchStatuses });

/** For each device whose files this one has stored, the time at which it wrote the newest. */
export async function loadLastFileTimes(db: Db): Promise<Map<string, number>> {
  const timeByDevice = new Map<string, number>();
  for (const link of await loadBranchLinks(db)) {
    for (const { deviceId, receivedFile } of (await findFileExchange(db, link.id))?.peers ?? []) {
      if (!timeByDevice.has(deviceId)) timeByDevice.set(deviceId, receivedFile.createdAt);
    }
  }
  return timeByDevice;
}
