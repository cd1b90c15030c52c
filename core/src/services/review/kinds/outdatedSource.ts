import { groupBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { listLatestVersionIds, loadDocumentVersions, toSqlList, withIndex, type Db } from '../../../database';
import {
  buildDocumentSummary,
  DEBT_INVOICE_TYPES,
  hasDocumentType,
  type DocumentType,
  type PostedDocument,
} from '../../../domain';
import { bounceCheque, clearCheque, depositCheque } from '../../cheques';
import { findVoidOf } from '../../corrections';
import { createId, getDocument } from '../../framework';
import { listContradictedReturns } from '../../invoices';
import { voidWithDependents, type RepairContext } from '../repairs';
import { toReviewDocument, type ReviewDocument } from '../reviewDocument';
import type { KeyedEntry, ReviewKind } from '../reviewKind';
import { listDroppedCopies, listSharedReferenceIds } from '../sharedSubjects';

interface OutdatedSource extends KeyedEntry {
  /** The version on which `dependents` build. */
  source: ReviewDocument;
  /** The version that counts instead. Null if none does. */
  replacement: ReviewDocument | null;
  /** Who voided or corrected `source`. Null if it never counted. */
  voidUserName: string | null;
  /** Oldest first. */
  dependents: [ReviewDocument, ...ReviewDocument[]];
}

/** These stay right without the document to which they refer: a sale without its quote, a payment without the last. */
const INDEPENDENT_TYPES: DocumentType[] = ['void', 'sale', 'vatSettlement'];

const CHEQUE_COMMANDS = { chequeDeposit: depositCheque, chequeClearance: clearCheque, chequeBounce: bounceCheque };

/** The IDs of the effective documents that refer to one that is not, by the ID of the latter. */
async function loadDependentIds(db: Db): Promise<Record<string, { id: string }[]>> {
  const sharedIds = await listSharedReferenceIds(db);
  const versionIds = [...(await loadDocumentVersions(db, sharedIds)).keys()];
  const droppedIds = (await listDroppedCopies(db)).map(({ id }) => id);
  const rows = await db
    .selectFrom('documents as source')
    // SQLite would otherwise start from the dependents, and read every document.
    .crossJoin(withIndex('documents', 'documents_by_reference', 'dependent'))
    .select(['dependent.id', 'source.id as sourceId'])
    .where('source.id', 'in', toSqlList(uniq([...sharedIds, ...versionIds, ...droppedIds])))
    .where('source.status', '<>', sql.lit('effective'))
    .whereRef('dependent.referenceId', '=', 'source.id')
    .where('dependent.status', '=', sql.lit('effective'))
    .where('dependent.type', 'not in', INDEPENDENT_TYPES)
    .orderBy('dependent.hlc')
    .execute();
  return groupBy(rows, ({ sourceId }) => sourceId);
}

async function findReplacement(db: Db, sourceId: string): Promise<PostedDocument | null> {
  const [latestId = sourceId] = await listLatestVersionIds(db, [sourceId]);
  const { document, status } = await getDocument(db, latestId);
  return status === 'effective' ? document : null;
}

async function buildEntry(db: Db, sourceId: string, dependentIds: string[]): Promise<OutdatedSource | null> {
  const { document: source } = await getDocument(db, sourceId);
  const replacement = await findReplacement(db, sourceId);
  // A receipt follows any correction of its transfer.
  if (replacement?.type === 'stockTransfer') return null;
  // A return follows a correction of its invoice, unless that contradicts it.
  const documents =
    replacement && hasDocumentType(source, DEBT_INVOICE_TYPES) && hasDocumentType(replacement, DEBT_INVOICE_TYPES)
      ? await listContradictedReturns(db, source, replacement)
      : await Promise.all(dependentIds.map(async (id) => (await getDocument(db, id)).document));
  const [first, ...others] = documents.map(toReviewDocument);
  if (!first) return null;
  return {
    key: (others.at(-1) ?? first).id,
    source: toReviewDocument(source),
    replacement: replacement && toReviewDocument(replacement),
    voidUserName: (await findVoidOf(db, sourceId))?.userName ?? null,
    dependents: [first, ...others],
  };
}

/** Records a deposit, clearance or bounce again, for the corrected cheque `chequeId`. */
async function repeatChequeEvent(context: RepairContext, event: PostedDocument, chequeId: string): Promise<void> {
  if (!hasDocumentType(event, ['chequeDeposit', 'chequeClearance', 'chequeBounce'])) return;
  const { businessDate, note } = event;
  const accountId = event.type === 'chequeBounce' ? null : event.account.id;
  const input = { id: createId(context.platform), chequeId, accountId, businessDate, note };
  await CHEQUE_COMMANDS[event.type].runInContext(context, input);
}

/** One device voided or corrected a document while another posted a return, a cheque event or the like against it. */
export const outdatedSource: ReviewKind<OutdatedSource> = {
  needsSeveralDevices: true,
  async listEntries({ db }) {
    const entries: OutdatedSource[] = [];
    for (const [sourceId, dependents] of Object.entries(await loadDependentIds(db))) {
      const dependentIds = dependents.map(({ id }) => id);
      const entry = await buildEntry(db, sourceId, dependentIds);
      if (entry) entries.push(entry);
    }
    return entries;
  },
  async repairEntry(context, { dependents, replacement }) {
    const documents = await Promise.all(dependents.map(async ({ id }) => (await getDocument(context.db, id)).document));
    for (const document of [...documents].reverse()) await voidWithDependents(context, document);
    const newVersion = replacement && (await getDocument(context.db, replacement.id)).document;
    if (!newVersion || !buildDocumentSummary(newVersion).cheque) return;
    for (const document of documents) await repeatChequeEvent(context, document, newVersion.id);
  },
};
