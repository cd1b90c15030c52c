import { sql } from 'kysely';
import { getDocumentTraits, type DocumentStatus } from '../../domain';
import { toSqlList, type Db } from '../queryBuilder';
import type { DocumentRow } from '../tables';

type StatusRow = Pick<DocumentRow, 'id' | 'type' | 'status' | 'hlc' | 'deduplicationKey'> & { hasVoid: number };

export interface StatusChange {
  id: string;
  oldStatus: DocumentStatus;
  newStatus: DocumentStatus;
}

/** The documents with `ids`, and all that share a deduplication key with one of them. */
async function loadStatusRows(db: Db, ids: readonly string[]): Promise<StatusRow[]> {
  // Every sale runs this statement, and the builder would take longer than SQLite does.
  const { rows } = await sql<StatusRow>`
    SELECT id, type, status, hlc, deduplicationKey,
      EXISTS (SELECT 1 FROM documents WHERE referenceId = document.id AND type = 'void') AS hasVoid
    FROM documents AS document
    WHERE id IN ${toSqlList(ids)}
      OR deduplicationKey IN (SELECT deduplicationKey FROM documents WHERE id IN ${toSqlList(ids)})`.execute(db);
  return rows;
}

function isEarlier(a: StatusRow, b: StatusRow): boolean {
  return a.hlc === b.hlc ? a.id < b.id : a.hlc < b.hlc;
}

/** `copies` are the documents that have the `deduplicationKey` of `row`. */
function resolveStatus(row: StatusRow, copies: readonly StatusRow[]): DocumentStatus {
  if (row.hasVoid) return 'voided';
  if (copies.some((copy) => !copy.hasVoid && isEarlier(copy, row))) return 'duplicate';
  const isCancelled = getDocumentTraits(row.type).voidRule?.cancelsDuplicates && copies.some((copy) => copy.hasVoid);
  return isCancelled ? 'duplicate' : 'effective';
}

/** Updates the status of the documents with `ids` and of their copies, and returns the changes. */
export async function updateDocumentStatuses(db: Db, ids: readonly string[]): Promise<StatusChange[]> {
  const rows = await loadStatusRows(db, ids);
  const changes = rows
    .map((row) => {
      const { id, deduplicationKey } = row;
      const copies =
        deduplicationKey === null ? [] : rows.filter((other) => other.deduplicationKey === deduplicationKey);
      return { id, oldStatus: row.status, newStatus: resolveStatus(row, copies) };
    })
    .filter(({ oldStatus, newStatus }) => newStatus !== oldStatus);
  for (const { id, newStatus } of changes)
    await db.updateTable('documents').set({ status: newStatus }).where('id', '=', id).execute();
  return changes;
}
