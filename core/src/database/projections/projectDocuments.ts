import { sumBy } from 'es-toolkit';
import {
  buildDocumentSummary,
  getDocumentEffects,
  hasDocumentType,
  SALE_INVOICE_TYPES,
  type PostedDocument,
} from '../../domain';
import { loadDocumentsByIds } from '../postedDocuments';
import type { Db } from '../queryBuilder';
import { insertCorrectionRows, type DocumentEntry } from './correctionRows';
import { insertDocumentRows } from './documentRows';
import { updateDocumentStatuses } from './documentStatus';
import { insertDocumentSubjects } from './documentSubjects';
import { loadAffectedVersions, moveTotalsToReplacements, redirectOpenItemChanges } from './followReplacements';
import { raiseHighWaterMarks } from './highWaterMarks';
import { addJournalLine, addSaleTotals, flushTotals } from './ledgerTotals';
import { ProjectionBatch } from './ProjectionBatch';
import { buildOpenItemChanges, projectOpenItems } from './projectOpenItems';
import { projectRevaluations } from './projectRevaluations';
import { projectStockMoves } from './projectStockMoves';
import type { Sign, TotalsBuffer } from './TotalsBuffer';

function buildEntry(document: PostedDocument): DocumentEntry {
  const lines = getDocumentEffects(document.type).buildJournalLines?.(document) ?? [];
  return { document, summary: buildDocumentSummary(document), lines };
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
    added: [...effectiveNewEntries.values(), ...(await loadDocumentsByIds(db, restoredIds)).map(buildEntry)],
    removed: (await loadDocumentsByIds(db, removedIds)).map(buildEntry),
  };
}

function addDocumentTotals(totals: TotalsBuffer, { document, summary, lines }: DocumentEntry, sign: Sign): void {
  const { id: documentId, type, businessDate, hlc, userId } = document;
  const imbalance = sumBy(lines, (line) => line.baseAmount);
  if (imbalance !== 0)
    throw new Error(`Unbalanced journal entry: documentId=${documentId}, type=${type}, imbalance=${imbalance}`);

  const effects = getDocumentEffects(type);
  for (const line of lines) addJournalLine(totals, { businessDate, hlc, documentId }, sign, line);
  for (const taxLine of effects.buildTaxLines?.(document) ?? [])
    totals.addRow('daily_tax_totals', sign, { businessDate, ...taxLine });
  for (const sale of effects.buildItemSales?.(document) ?? [])
    totals.addRow('daily_item_sales', sign, { businessDate, ...sale, cost: 0 });
  for (const entry of effects.buildClearedBankEntries?.(document) ?? []) {
    totals.addRow('uncleared_bank_entries', sign, { ...entry, amount: -entry.amount });
    totals.addRow('cleared_bank_entries', sign, entry);
  }
  const { baseTotal = 0, partyId = null } = summary;
  totals.addRow('daily_document_totals', sign, { businessDate, type, userId, documentCount: 1, baseTotal });
  addSaleTotals(totals, { type, businessDate, partyId, userId }, sign, {
    invoiceCount: Number(hasDocumentType(document, SALE_INVOICE_TYPES)),
    sales: sumBy(lines, (line) => (line.account === 'sales' ? -line.baseAmount : 0)),
    returns: sumBy(lines, (line) => (line.account === 'salesReturns' ? line.baseAmount : 0)),
    cost: 0,
  });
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
  const newEntries = documents.map(buildEntry);
  const batch = new ProjectionBatch(db, documents[0].baseCurrency, await insertDocumentRows(db, newEntries));
  await raiseHighWaterMarks(db, documents);
  await insertDocumentSubjects(db, newEntries);
  const correctedIds = await insertCorrectionRows(db, newEntries);

  const { added, removed } = await resolveEffectiveEntries(db, newEntries, correctedIds);
  const versionsById = await loadAffectedVersions(db, correctedIds, [...added, ...removed]);
  for (const entry of newEntries) addUsedCurrencies(batch.totals, entry);
  for (const entry of added) addDocumentTotals(batch.totals, entry, 1);
  for (const entry of removed) addDocumentTotals(batch.totals, entry, -1);
  await projectRevaluations(batch, { added, removed });
  const openItemChanges = [
    ...added.flatMap(({ document, lines }) => buildOpenItemChanges(document.id, lines, 1)),
    ...removed.flatMap(({ document, lines }) => buildOpenItemChanges(document.id, lines, -1)),
  ];
  await projectOpenItems(batch, await redirectOpenItemChanges(db, versionsById, openItemChanges));
  await projectStockMoves(batch, {
    added: added.map(({ document }) => document),
    removed: removed.map(({ document }) => document),
  });
  await flushTotals(batch);
  await moveTotalsToReplacements(batch, versionsById);
}
