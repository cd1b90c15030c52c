import { sql } from 'kysely';
import { listDocumentTypes, type DocumentStatus, type PostedDocument } from '../../domain';
import { loadDocumentsByIds } from '../postedDocuments';
import { toSqlList, type Db } from '../queryBuilder';

const FINAL_VOID_TYPES = listDocumentTypes(({ voidRule }) => voidRule?.cancelsDuplicates ?? false);

interface StatusChange {
  id: string;
  oldStatus: DocumentStatus;
  newStatus: DocumentStatus;
}

/** Recomputes the status of `ids` and of the documents that share a deduplication key with them. */
async function findStatusChanges(db: Db, ids: string[]): Promise<StatusChange[]> {
  const { rows } = await sql<StatusChange>`
    WITH touched AS (SELECT id, deduplicationKey FROM documents WHERE id IN ${toSqlList(ids)}),
    candidates AS (
      SELECT id FROM touched
      UNION SELECT documents.id FROM touched CROSS JOIN documents USING (deduplicationKey)
    ),
    statuses AS (
      SELECT id, status AS oldStatus, CASE
        WHEN EXISTS (SELECT 1 FROM documents WHERE referenceId = candidate.id AND type = 'void') THEN 'voided'
        WHEN EXISTS (
          SELECT 1 FROM documents AS earlier
          WHERE earlier.deduplicationKey = candidate.deduplicationKey
            AND (earlier.hlc, earlier.id) < (candidate.hlc, candidate.id)
            AND NOT EXISTS (SELECT 1 FROM documents WHERE referenceId = earlier.id AND type = 'void')
        ) THEN 'duplicate'
        WHEN candidate.type IN ${toSqlList(FINAL_VOID_TYPES)} AND EXISTS (
          SELECT 1 FROM documents AS copy
          WHERE copy.deduplicationKey = candidate.deduplicationKey
            AND EXISTS (SELECT 1 FROM documents WHERE referenceId = copy.id AND type = 'void')
        ) THEN 'duplicate'
        ELSE 'effective' END AS newStatus
      FROM candidates CROSS JOIN documents AS candidate USING (id)
    )
    SELECT id, oldStatus, newStatus FROM statuses WHERE newStatus <> oldStatus`.execute(db);
  return rows;
}

/**
 * Updates statuses after `newDocuments` were inserted as effective. Returns the documents whose effects must be
 * applied, and the older ones whose effects must be removed.
 */
export async function updateDocumentStatuses(
  db: Db,
  newDocuments: readonly PostedDocument[],
): Promise<{ applied: PostedDocument[]; removed: PostedDocument[] }> {
  const applied = new Map(newDocuments.map((document) => [document.id, document]));
  const restoredIds: string[] = [];
  const removedIds: string[] = [];
  const voidedIds = newDocuments.flatMap((document) => (document.type === 'void' ? [document.target.id] : []));

  for (const { id, oldStatus, newStatus } of await findStatusChanges(db, [...applied.keys(), ...voidedIds])) {
    await db.updateTable('documents').set({ status: newStatus }).where('id', '=', id).execute();
    if (applied.has(id)) applied.delete(id);
    else if (newStatus === 'effective') restoredIds.push(id);
    else if (oldStatus === 'effective') removedIds.push(id);
  }
  return {
    applied: [...applied.values(), ...(await loadDocumentsByIds(db, restoredIds))],
    removed: await loadDocumentsByIds(db, removedIds),
  };
}
