import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { Db, ProgressListener } from '../../database';
import { BusinessRuleError } from '../../domain';
import {
  authorizeUser,
  createId,
  defineCommand,
  findMasterRecord,
  getShopSettings,
  requireApproval,
  runWrite,
  type Approval,
  type ServiceContext,
  type Session,
} from '../../services/framework';
import {
  countUnreviewedConflicts,
  findFileExchange,
  findOtherWarehouseId,
  getLastSequences,
  getSyncRole,
  isRestoredDatabase,
  isRevoked,
  listDeadLetters,
  loadBranchLinks,
  mergeBranchLinks,
  removeReappliedChanges,
  updateFileExchange,
  type FileExchange,
  type UnsentChanges,
} from '../../services/sync';
import { applyRestoreDecision, listRestoreChanges, type RestoreDecision } from '../replication/restoreReview';
import type { ChangeManifest } from './changeFileFormat';
import { findDocumentIdAt } from './findDocumentIdAt';
import { parseBranchCode, runWithChangeFile, type ChangeFile } from './readChangeFile';
import { storeChangeFile } from './storeChangeFile';

export interface ReceiveRequest {
  path: string;
  /** The code of a link that this device does not have. Only for the owner. */
  code?: string;
  /** The owner's answer after the outcome `reviewRequired`. */
  restoreDecision?: RestoreDecision;
  /** Throwing from it stops the import. What is stored by then stays, and the file can be received again. */
  onProgress?: ProgressListener;
}

interface StoredChanges extends UnsentChanges {
  outcome: 'stored';
  conflictCount: number;
  /** The rows that failed validation. */
  deadLetterCount: number;
}

interface NoChanges {
  /**
   * - `outdated`: this file or a newer one is already stored.
   * - `replyRequired`: it leaves out rows that this database may lack. After a reply, the sender's next file has them.
   * - `reviewRequired`: it would change restored records, which `listReappliedChanges` lists.
   */
  outcome: 'outdated' | 'replyRequired' | 'reviewRequired';
}

export type ChangeFileReceipt = { linkId: string; createdAt: number } & (StoredChanges | NoChanges);

/** A removed phone still has the link's code, and gets a new ID when its app is installed again. */
const approveNewSender = defineCommand({
  permission: 'anyUser',
  inputSchema: z.string(),
  run: (context, deviceCode) => Promise.resolve(requireApproval(context, 'changeFileNewSender', { deviceCode })),
});

async function requireAcceptedSender(context: ServiceContext, manifest: ChangeManifest): Promise<void> {
  const { db } = context;
  const { link, sender, destination } = manifest;
  if (manifest.businessId !== (await getShopSettings(db)).businessId)
    throw new BusinessRuleError('changeFileOtherBusiness');
  if ((await findMasterRecord(db, 'featureSetting', link.id))?.isDeleted)
    throw new BusinessRuleError('branchLinkRemoved');
  if (await isRevoked(db, sender.deviceId))
    throw new BusinessRuleError('changeFileSenderRevoked', { deviceCode: sender.deviceCode ?? '' });
  const otherWarehouseId = await findOtherWarehouseId(context, link);
  if (otherWarehouseId === null || otherWarehouseId === destination.warehouseId || sender.deviceId === context.deviceId)
    throw new BusinessRuleError('changeFileOtherBranch', { name: destination.warehouseName });
}

async function isReplacingRevokedSender(db: Db, { link, sender }: ChangeManifest): Promise<boolean> {
  const lastSender = (await findFileExchange(db, link.id))?.peers[0];
  if (!lastSender || (await findMasterRecord(db, 'device', sender.deviceId))) return false;
  return isRevoked(db, lastSender.deviceId);
}

/** True if either database was replaced by an older copy of its file, which has the same epoch but fewer rows. */
async function isRolledBack(
  db: Db,
  exchange: FileExchange,
  { sender, mark, addressee }: ChangeManifest,
): Promise<boolean> {
  const { receivedFile, acknowledgedFile } = exchange.peers.find(({ epoch }) => epoch === sender.epoch) ?? {};
  if (receivedFile && mark.number <= receivedFile.number) return mark.createdAt > receivedFile.createdAt;
  if (addressee?.epoch !== exchange.epoch) return false;
  const { number, sequences, lastDocumentId } = addressee.receivedFile;
  return (
    addressee.acknowledgedNumber > (receivedFile?.number ?? 0) ||
    number < (acknowledgedFile?.number ?? 0) ||
    number > exchange.sentFileCount ||
    sequences.master_data > (await getLastSequences(db)).master_data ||
    lastDocumentId !== (await findDocumentIdAt(db, sequences.posted_documents))
  );
}

/** Returns why the file's rows must not be stored, or null. Prepares the reply that repairs a `replyRequired`. */
function findSkipReason(session: Session, manifest: ChangeManifest): Promise<NoChanges['outcome'] | null> {
  const { link, sender, mark, addressee } = manifest;
  return runWrite(session, async (context) => {
    await mergeBranchLinks(context, [link]);
    const stored = await findFileExchange(context.db, link.id);
    const isReset = stored !== null && (await isRolledBack(context.db, stored, manifest));
    const { epoch, peers } = await updateFileExchange(context, link.id, () =>
      isReset ? { epoch: createId(context.platform), peers: [] } : {},
    );
    const peer = peers.find((candidate) => candidate.epoch === sender.epoch);
    if (peer && mark.number <= peer.receivedFile.number) return 'outdated';
    if (!addressee || addressee.epoch === epoch) return null;
    await updateFileExchange(context, link.id, () => ({ addresseeEpoch: sender.epoch }));
    return 'replyRequired';
  });
}

/** True while the first file after a restore would replace restored records unreviewed. */
async function isReviewRequired(session: Session, file: ChangeFile, decision?: RestoreDecision): Promise<boolean> {
  const db = session.database.reader;
  const exchange = await findFileExchange(db, file.manifest.link.id);
  if (exchange?.isMerged || !(await isRestoredDatabase(db))) return false;
  if (decision) {
    await authorizeUser(session, 'sync.manage');
    await runWrite(session, (context) => applyRestoreDecision(session, context, decision));
    return false;
  }
  await runWrite(session, removeReappliedChanges);
  return (await listRestoreChanges(session, file.readPages('master_data'), 'client')) > 0;
}

async function storeChanges(session: Session, file: ChangeFile, onProgress?: ProgressListener): Promise<StoredChanges> {
  const db = session.database.reader;
  const previousConflictCount = await countUnreviewedConflicts(db);
  const previousDeadLetterCount = (await listDeadLetters(db)).length;
  const changes = await storeChangeFile(session, file, { pagesPerTransaction: 1, onProgress });
  return {
    outcome: 'stored',
    ...changes,
    conflictCount: Math.max(0, (await countUnreviewedConflicts(db)) - previousConflictCount),
    deadLetterCount: Math.max(0, (await listDeadLetters(db)).length - previousDeadLetterCount),
  };
}

/** Merges a change file of one of the shop's links. Any user can, as Wi-Fi sync runs whoever is signed in. */
export async function receiveChangeFile(
  session: Session,
  { path, code, restoreDecision, onProgress }: ReceiveRequest,
  approvals: readonly Approval[] = [],
): Promise<ChangeFileReceipt> {
  const context = await authorizeUser(session, code === undefined ? 'anyUser' : 'sync.manage');
  const { db, platform } = context;
  const role = await getSyncRole(db);
  if (role.type === 'client' && role.restoreReview) throw new BusinessRuleError('restoreReviewRequired');
  const links = sortBy(await loadBranchLinks(db), [({ isDeleted }) => Number(isDeleted)]);
  const codes = code === undefined ? links.map((link) => link.code) : parseBranchCode(code);

  const receipt = await runWithChangeFile(platform, { path, codes }, async (file): Promise<ChangeFileReceipt> => {
    const { manifest } = file;
    await requireAcceptedSender(context, manifest);
    if (await isReplacingRevokedSender(db, manifest))
      await approveNewSender(session, manifest.sender.deviceCode ?? '', approvals);
    const header = { linkId: manifest.link.id, createdAt: manifest.mark.createdAt };
    const skipReason = await findSkipReason(session, manifest);
    if (skipReason) return { ...header, outcome: skipReason };
    if (await isReviewRequired(session, file, restoreDecision)) return { ...header, outcome: 'reviewRequired' };
    return { ...header, ...(await storeChanges(session, file, onProgress)) };
  });
  if (receipt) return receipt;
  throw code === undefined
    ? new BusinessRuleError('changeFileUnknown')
    : new BusinessRuleError('branchCodeWrong', {}, 'code');
}
