import { groupBy, sortBy } from 'es-toolkit';
import { toSqlList, type Db } from './queryBuilder';
import type { Tables } from './tables';

// The versions of a document are its first one, and the replacements that corrections have posted for it.

export type CorrectionRow = Tables['correction_documents'];

export interface DocumentVersions {
  /** Of every version, those of overruled corrections included. */
  ids: string[];
  firstVersionId: string;
  /** The replacements that are not overruled, newest first. */
  replacements: CorrectionRow[];
}

/** The rows of every correction of the documents `ids`, which can be any of their versions. */
export function loadCorrectionRows(db: Db, ids: readonly string[]): Promise<CorrectionRow[]> {
  const corrections = db.selectFrom('correction_documents');
  const firstVersionIds = corrections.select('firstVersionId').where('documentId', 'in', toSqlList(ids));
  return corrections
    .selectAll()
    .where((builder) => builder('firstVersionId', 'in', toSqlList(ids)).or('firstVersionId', 'in', firstVersionIds))
    .execute();
}

/** By the ID of each version. A document without a replacement has no entry. */
export async function loadDocumentVersions(db: Db, ids: readonly string[]): Promise<Map<string, DocumentVersions>> {
  const replacementRows = (await loadCorrectionRows(db, ids)).filter((row) => row.replacedId !== null);
  const versionsById = new Map<string, DocumentVersions>();
  for (const [firstVersionId, rows] of Object.entries(groupBy(replacementRows, (row) => row.firstVersionId))) {
    const versions = {
      ids: [firstVersionId, ...rows.map((row) => row.documentId)],
      firstVersionId,
      replacements: sortBy(rows, ['path'])
        .filter((row) => !row.isOverruled)
        .reverse(),
    };
    for (const id of versions.ids) versionsById.set(id, versions);
  }
  return versionsById;
}

/** The IDs of all versions of the document `id`. */
export async function listVersionIds(db: Db, id: string): Promise<string[]> {
  return (await loadDocumentVersions(db, [id])).get(id)?.ids ?? [id];
}

/** The ID of the latest version of each of the documents `ids`, in their order. */
export async function listLatestVersionIds(db: Db, ids: readonly string[]): Promise<string[]> {
  const versionsById = await loadDocumentVersions(db, ids);
  return ids.map((id) => {
    const versions = versionsById.get(id);
    return versions?.replacements[0]?.documentId ?? versions?.firstVersionId ?? id;
  });
}
