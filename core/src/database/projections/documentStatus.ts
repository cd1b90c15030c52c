import { sql, type SqlBool } from 'kysely';
import { getDocumentTraits, type DocumentStatus } from '../../domain';
import { precompileQuery, type ParameterBinder } from '../precompileQuery';
import type { Db } from '../queryBuilder';
import type { DocumentRow } from '../tables';

type StatusRow = Pick<DocumentRow, 'id' | 'type' | 'status' | 'hlc' | 'deduplicationKey'> & { hasVoid: SqlBool };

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
    .select(['id', 'type', 'status', 'hlc', 'deduplicationKey'])
    .select((builder) => {
      const voids = builder
        .selectFrom('documents')
        .select('documents.id')
        .where('documents.type', '=', sql.lit('void'));
      return builder.exists(voids.whereRef('documents.referenceId', '=', 'document.id')).as('hasVoid');
    })
    .where((builder) => builder('id', 'in', bind.list('ids')).or('deduplicationKey', 'in', keys));
});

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
