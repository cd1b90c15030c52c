import type { RxConflictHandler } from 'rxdb/plugins/core';
import type { ReplicatedDocument, WriteRow } from '../protocol';

const CONFLICT_CONTEXT = 'lan-sync';

/** Writes `documents` to either side. A conflict's resolution is written over the stored version, if it differs. */
export async function writePage(
  documents: readonly ReplicatedDocument[],
  conflictHandler: RxConflictHandler<ReplicatedDocument>,
  masterWrite: (rows: WriteRow[]) => Promise<ReplicatedDocument[]>,
): Promise<void> {
  const documentById = new Map(documents.map((document) => [document.id, document]));
  let rows: WriteRow[] = documents.map((document) => ({ newDocumentState: document }));
  while (rows.length > 0) {
    const conflicts = await masterWrite(rows);
    rows = [];
    for (const realMasterState of conflicts) {
      const newDocumentState = documentById.get(realMasterState.id);
      if (!newDocumentState) throw new Error(`Conflict for a document that was not written: id=${realMasterState.id}`);
      const winner = await conflictHandler.resolve({ newDocumentState, realMasterState }, CONFLICT_CONTEXT);
      if (!conflictHandler.isEqual(winner, realMasterState, CONFLICT_CONTEXT))
        rows.push({ newDocumentState: winner, assumedMasterState: realMasterState });
    }
  }
}
