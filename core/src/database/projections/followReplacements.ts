import { getDocumentEffects, negate } from '../../domain';
import { loadDocumentVersions, type DocumentVersions } from '../documentVersions';
import { toSqlList, type Db } from '../queryBuilder';
import type { DocumentEntry } from './correctionRows';
import type { ProjectionBatch } from './ProjectionBatch';
import type { OpenItemAmounts } from './projectOpenItems';

// A payment or a reconciliation names the version of a document that it saw. Its rows belong to the latest version.

type VersionsById = ReadonlyMap<string, DocumentVersions>;

/** The IDs of the other documents that `entry` settles or clears. */
function listNamedIds({ document, lines }: DocumentEntry): string[] {
  const clearedEntries = getDocumentEffects(document.type).buildClearedBankEntries?.(document) ?? [];
  return [...lines.flatMap((line) => line.openItemId ?? []), ...clearedEntries.map((entry) => entry.documentId)];
}

/** The versions of the documents whose rows can move. For a plain sale it runs no statement. */
export async function loadAffectedVersions(
  db: Db,
  correctedIds: readonly string[],
  changedEntries: readonly DocumentEntry[],
): Promise<VersionsById> {
  const replacementIds = changedEntries.flatMap(({ document }) => (document.replaces ? [document.id] : []));
  const ids = [...correctedIds, ...replacementIds, ...changedEntries.flatMap(listNamedIds)];
  return ids.length === 0 ? new Map() : loadDocumentVersions(db, ids);
}

/** A payment stays behind if a correction changes the party or the currency, and is then that party's credit. */
function getDebtVersionId(versionsById: VersionsById, id: string, debt: { partyId: string; currency: string }): string {
  const versions = versionsById.get(id);
  if (!versions) return id;
  const replacement = versions.replacements.find(
    ({ partyId, currency }) => partyId === debt.partyId && currency === debt.currency,
  );
  return replacement?.documentId ?? versions.firstVersionId;
}

/** `changes` under the IDs of the latest versions, and the changes that move the stored open items there. */
export async function redirectOpenItemChanges(
  db: Db,
  versionsById: VersionsById,
  changes: readonly OpenItemAmounts[],
): Promise<readonly OpenItemAmounts[]> {
  if (versionsById.size === 0) return changes;
  const storedItems = await db
    .selectFrom('open_items')
    .selectAll()
    .where('documentId', 'in', toSqlList([...versionsById.keys()]))
    .execute();
  return [
    ...storedItems.map((item) => ({ ...item, amount: negate(item.amount), baseAmount: negate(item.baseAmount) })),
    ...[...storedItems, ...changes].map((item) => ({
      ...item,
      documentId: getDebtVersionId(versionsById, item.documentId, item),
    })),
  ];
}

/** Moves the stored settlements and cleared bank entries to the latest versions. Call it after `flushTotals`. */
export async function moveTotalsToReplacements(
  { db, totals }: ProjectionBatch,
  versionsById: VersionsById,
): Promise<void> {
  if (versionsById.size === 0) return;
  const ids = toSqlList([...versionsById.keys()]);

  for (const row of await db.selectFrom('open_item_settlements').selectAll().where('openItemId', 'in', ids).execute()) {
    const openItemId = getDebtVersionId(versionsById, row.openItemId, row);
    totals.addRow('open_item_settlements', 1, { ...row, openItemId });
    totals.addRow('open_item_settlements', -1, row);
  }
  for (const row of await db.selectFrom('cleared_bank_entries').selectAll().where('documentId', 'in', ids).execute()) {
    const { documentId, businessDate } = versionsById.get(row.documentId)?.replacements[0] ?? row;
    totals.addRow('cleared_bank_entries', 1, { ...row, documentId, businessDate });
    totals.addRow('cleared_bank_entries', -1, { ...row });
    totals.addRow('uncleared_bank_entries', -1, { ...row, documentId, businessDate });
    totals.addRow('uncleared_bank_entries', 1, row);
  }
  await totals.flush(db);
}
