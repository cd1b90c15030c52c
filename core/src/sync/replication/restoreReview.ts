import { z } from 'zod';
import { BusinessRuleError, idSchema, masterRecordSchema, type MasterRecord } from '../../domain';
import {
  authorizeUser,
  parseInput,
  runWrite,
  saveMasterRecord,
  type Session,
  type Shop,
  type WriteContext,
} from '../../services/framework';
import {
  canKeepRestored,
  hasActiveOwner,
  hasReviewableDifference,
  readReappliedChanges,
  removeReappliedChanges,
  requireSyncRole,
  saveIsRestored,
  saveReappliedChanges,
  saveSyncRole,
  type ReappliedVersions,
} from '../../services/sync';
import type { HostConnection } from '../connectToHost';
import { MAX_PAGE_DOCUMENT_COUNT, type ReplicatedDocument } from '../protocol';
import { Replica, type ReplicaSide } from './Replica';
import { findValidationFailure } from './validateDocument';
import { writePage } from './writePage';

// The review runs on the client whichever side was restored: the owner is there, and a computer has no screen for it.

const decisionSchema = z.object({
  /** Applies to every change but those of `exceptionIds`, which get the opposite. */
  keepsRestored: z.boolean(),
  exceptionIds: z.array(idSchema).default([]),
});
export type RestoreDecision = z.input<typeof decisionSchema>;

/** Devices and their cash registers always merge, so that revocations stay and no two devices share a register. */
function isDeviceRecord(record: ReplicatedDocument): boolean {
  return record.kind === 'device' || (record.kind === 'moneyAccount' && record.type === 'cashRegister');
}

/** The records of `hostRecords` whose restored version would lose. */
async function findReappliedChanges(
  replica: Replica,
  hostRecords: ReplicatedDocument[],
  restoredSide: ReplicaSide,
): Promise<ReappliedVersions[]> {
  const ownRecords = await replica.findDocuments(hostRecords.map(({ id }) => id));
  const ownRecordById = new Map(ownRecords.map((record) => [record.id, record]));
  const changes: ReappliedVersions[] = [];
  for (const hostRecord of hostRecords) {
    const ownRecord = ownRecordById.get(hostRecord.id);
    if (!ownRecord || isDeviceRecord(hostRecord) || findValidationFailure('master_data', hostRecord)) continue;
    const [realMasterState, newDocumentState] =
      restoredSide === 'host' ? [hostRecord, ownRecord] : [ownRecord, hostRecord];
    const winner = await replica.conflictHandler.resolve({ newDocumentState, realMasterState }, 'restore-review');
    const restored = realMasterState as unknown as MasterRecord;
    const newer = winner as unknown as MasterRecord;
    if (hasReviewableDifference(restored, newer)) changes.push({ restored, newer });
  }
  return changes;
}

/** Stores the changes that the other side's `pages` of master data would make, and returns their number. */
export async function listRestoreChanges(
  shop: Shop,
  pages: AsyncIterable<ReplicatedDocument[]>,
  restoredSide: ReplicaSide,
): Promise<number> {
  const replica = new Replica(shop, 'master_data', 'client');
  let changeCount = 0;
  for await (const page of pages) {
    const changes = await findReappliedChanges(replica, page, restoredSide);
    await runWrite(shop, (context) => saveReappliedChanges(context, changes));
    changeCount += changes.length;
  }
  return changeCount;
}

async function* readHostRecords(host: HostConnection): AsyncGenerator<ReplicatedDocument[]> {
  let checkpoint = { sequence: 0 };
  for (;;) {
    const request = { collection: 'master_data', checkpoint, batchSize: MAX_PAGE_DOCUMENT_COUNT } as const;
    const page = await host.call('masterChangesSince', request);
    yield page.documents;
    if (!page.hasMore) return;
    checkpoint = page.checkpoint;
  }
}

async function finishReview(context: WriteContext): Promise<void> {
  await saveIsRestored(context, false);
  await saveSyncRole(context, { ...(await requireSyncRole(context.db, 'client')), restoreReview: undefined });
}

/** Throws `restoreReviewRequired` while the first sync after a restore would replace restored records unreviewed. */
export async function requireRestoreReview(shop: Shop, host: HostConnection): Promise<void> {
  const role = await requireSyncRole(shop.database.reader, 'client');
  if (!role.restoreReview) return;
  const { restoredSide, isListed } = role.restoreReview;
  if (!isListed) {
    if ((await listRestoreChanges(shop, readHostRecords(host), restoredSide)) === 0)
      return runWrite(shop, finishReview);
    const restoreReview = { restoredSide, isListed: true };
    await runWrite(shop, (context) => saveSyncRole(context, { ...role, restoreReview }));
  }
  throw new BusinessRuleError('restoreReviewRequired');
}

/** Saves each restored version as a new edit of the newer one, so that it wins on every device without a conflict. */
async function keepRestoredVersions(shop: Shop, context: WriteContext, changes: ReappliedVersions[]): Promise<void> {
  const replica = new Replica(shop, 'master_data', 'client');
  const newerRecords = changes.map(({ newer }) => newer as unknown as ReplicatedDocument);
  await writePage(newerRecords, replica.conflictHandler, (rows) => replica.masterWrite(context, rows));
  for (const { restored } of changes)
    await saveMasterRecord(context, restored.kind, masterRecordSchema.parse(restored));
}

/** Applies the owner's decision on `listReappliedChanges`, and empties that list. */
export async function applyRestoreDecision(
  shop: Shop,
  context: WriteContext,
  decision: RestoreDecision,
): Promise<void> {
  const { keepsRestored, exceptionIds } = parseInput(decisionSchema, decision);
  const isKept = (change: ReappliedVersions): boolean =>
    canKeepRestored(change) && keepsRestored !== exceptionIds.includes(change.restored.id);
  for await (const changes of readReappliedChanges(context.db))
    await keepRestoredVersions(shop, context, changes.filter(isKept));
  if (!(await hasActiveOwner(context.db))) throw new BusinessRuleError('lastOwner');
  await removeReappliedChanges(context);
}

/** Ends the review of a pairing, after which sync proceeds. Stop the client first. */
export async function resolveRestoreReview(session: Session, decision: RestoreDecision): Promise<void> {
  await authorizeUser(session, 'sync.manage');
  await runWrite(session, async (context) => {
    await applyRestoreDecision(session, context, decision);
    await finishReview(context);
  });
}
