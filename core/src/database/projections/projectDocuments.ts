import { hasDocumentType, listItemIds, listPartyIds, MERGE_TYPES, type PostedDocument } from '../../domain';
import { loadKeptIds } from '../masterDataCache';
import { loadDocumentsByIds } from '../postedDocuments';
import type { Db } from '../queryBuilder';
import { insertCorrectionRows, type DocumentEntry } from './correctionRows';
import { insertDocumentRows } from './documentRows';
import { updateDocumentStatuses } from './documentStatus';
import { projectDocumentSubjects } from './documentSubjects';
import { addDocumentTotals, buildEntry, listOpenItemChanges } from './documentTotals';
import { loadAffectedVersions, moveTotalsToReplacements, redirectOpenItemChanges } from './followReplacements';
import { raiseHighWaterMarks } from './highWaterMarks';
import { flushTotals } from './ledgerTotals';
import { ProjectionBatch } from './ProjectionBatch';
import { projectMerges } from './projectMerges';
import { projectOpenItems } from './projectOpenItems';
import { projectRevaluations } from './projectRevaluations';
import { projectStockMoves } from './projectStockMoves';
import { projectTransfers } from './projectTransfers';
import type { TotalsBuffer } from './TotalsBuffer';

async function buildEntries(db: Db, documents: readonly PostedDocument[]): Promise<DocumentEntry[]> {
  const recordIds = documents.flatMap((document) => [...listPartyIds(document), ...listItemIds(document)]);
  const getKeptId = await loadKeptIds(db, recordIds);
  return documents.map((document) => buildEntry(document, getKeptId));
}

/** The documents that became effective, and the older ones that stopped being so. */
async function resolveEffectiveEntries(
  db: Db,
  newEntries: readonly DocumentEntry[],
  correctedIds: readonly string[],
): Promise<{ added: DocumentEntry[]; removed: DocumentEntry[] }> {
  const newIds = newEntries.map(({ document }) => document.id);
  const voidedIds = newEntries.flatMap(({ document }) => (document.type === 'void' ? [document.target.id] : []));
  const effectiveNewEntries = new Map(newEntries.map((entry) => [entry.document.id, entry]));
  const restoredIds: string[] = [];
  const removedIds: string[] = [];
  for (const { id, oldStatus, newStatus } of await updateDocumentStatuses(db, [
    ...newIds,
    ...voidedIds,
    ...correctedIds,
  ])) {
    // A new document was inserted as effective, so any change means that it is not.
    if (effectiveNewEntries.has(id)) effectiveNewEntries.delete(id);
    else if (newStatus === 'effective') restoredIds.push(id);
    else if (oldStatus === 'effective') removedIds.push(id);
  }
  return {
    added: [...effectiveNewEntries.values(), ...(await buildEntries(db, await loadDocumentsByIds(db, restoredIds)))],
    removed: await buildEntries(db, await loadDocumentsByIds(db, removedIds)),
  };
}

function addUsedCurrencies(totals: TotalsBuffer, { document, summary, lines }: DocumentEntry): void {
  for (const currency of new Set([summary.currency, ...lines.map((line) => line.currency)])) {
    if (currency && currency !== document.baseCurrency)
      totals.addRow('used_currencies', 1, { currency, documentCount: 1 });
  }
}

/** Updates every projection for newly stored documents. The result does not depend on their arrival order. */
export async function projectDocuments(db: Db, documents: PostedDocument[]): Promise<void> {
  if (!documents[0]) return;
  const newEntries = await buildEntries(db, documents);
  const batch = new ProjectionBatch(db, documents[0].baseCurrency, await insertDocumentRows(db, newEntries));
  await raiseHighWaterMarks(db, documents);
  const correctedIds = await insertCorrectionRows(db, newEntries);

  const { added, removed } = await resolveEffectiveEntries(db, newEntries, correctedIds);
  await projectDocumentSubjects(db, { newEntries, added, removed });
  const versionsById = await loadAffectedVersions(db, correctedIds, [...added, ...removed]);
  for (const entry of newEntries) addUsedCurrencies(batch.totals, entry);
  for (const entry of added) addDocumentTotals(batch.totals, entry, 1);
  for (const entry of removed) addDocumentTotals(batch.totals, entry, -1);
  await projectRevaluations(batch, { added, removed });
  const openItemChanges = listOpenItemChanges({ added, removed });
  await projectOpenItems(batch, await redirectOpenItemChanges(db, versionsById, openItemChanges));
  const stockChanges = await projectTransfers(batch, {
    added: added.map(({ document }) => document),
    removed: removed.map(({ document }) => document),
  });
  await projectStockMoves(batch, stockChanges);
  await flushTotals(batch);
  await moveTotalsToReplacements(batch, versionsById);
  if ([...added, ...removed].some(({ document }) => hasDocumentType(document, MERGE_TYPES)))
    await projectMerges(db, batch.baseCurrency);
}
