import { sql, type SqlBool } from 'kysely';
import { getDocumentTraits, type DocumentStatus } from '../../domain';
import { precompileQuery, type ParameterBinder } from '../precompileQuery';
import type { Db } from '../queryBuilder';
import type { DocumentRow } from '../tables';

interface StatusRow extends Pick<DocumentRow, 'id' | 'type' | 'status' | 'hlc' | 'deduplicationKey'> {
  hasVoid: SqlBool;
  /** Null for a document that no correction posted. */
  isOverruled: number | null;
}

export interface StatusChange {
  id: string;
  oldStatus: DocumentStatus;
  newStatus: DocumentStatus;
}

/** The documents with `ids`, and all that share a deduplication key with one of them. */
const selectStatusRows = precompileQuery((db, bind: ParameterBinder<{ ids: readonly string[] }>) => {
  const keys = db.selectFrom('documents').select('deduplicationKey').where('id', 'in', bind.list('ids'));
  return db
    .selectFrom('documents as document')
    .leftJoin('correction_documents as mark', 'mark.documentId', 'document.id')
    .select(['id', 'type', 'status', 'hlc', 'deduplicationKey', 'isOverruled'])
    .select((builder) => {
      const voids = builder
        .selectFrom('documents')
        .select('documents.id')
        .where('documents.type', '=', sql.lit('void'));
      // Any document of a correction implies the void of the first version, which can arrive later.
      const corrections = builder
        .selectFrom('correction_documents as correction')
        .select('correction.documentId')
        .whereRef('correction.firstVersionId', '=', 'document.id');
      const hasVoid = builder.exists(voids.whereRef('documents.referenceId', '=', 'document.id'));
      return hasVoid.or(builder.exists(corrections)).as('hasVoid');
    })
    .where((builder) => builder('id', 'in', bind.list('ids')).or('deduplicationKey', 'in', keys));
});

function isEarlier(a: StatusRow, b: StatusRow): boolean {
  return a.hlc === b.hlc ? a.id < b.id : a.hlc < b.hlc;
}

/** `copies` are the documents that have the `deduplicationKey` of `row`. */
function resolveStatus(row: StatusRow, copies: readonly StatusRow[]): DocumentStatus {
  if (row.hasVoid) return 'voided';
  if (row.isOverruled) return 'duplicate';
  if (copies.some((copy) => !copy.hasVoid && !copy.isOverruled && isEarlier(copy, row))) return 'duplicate';
  const isCancelled = getDocumentTraits(row.type).voidRule?.cancelsDuplicates && copies.some((copy) => copy.hasVoid);
  return isCancelled ? 'duplicate' : 'effective';
}

/** Updates the status of the documents with `ids` and of their copies, and returns the changes. */
export async function updateDocumentStatuses(db: Db, ids: readonly string[]): Promise<StatusChange[]> {
  const rows = await selectStatusRows(db, { ids });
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
