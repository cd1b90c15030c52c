import { sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import { listLatestVersionIds, listVersionIds, loadDocuments, toSqlList, type Db } from '../../database';
import { getFirstVersionId, type PostedDocument } from '../../domain';

/** The effective documents that were posted together with any version of `document`. */
export async function loadCompanions(db: Db, document: PostedDocument): Promise<PostedDocument[]> {
  const versionIds = toSqlList(await listVersionIds(db, document.id));
  const pairs = db.selectFrom('document_companions');
  const rows = await pairs
    .select('companionId as id')
    .where('documentId', 'in', versionIds)
    .union(pairs.select('documentId as id').where('companionId', 'in', versionIds))
    .execute();
  const companionIds = await listLatestVersionIds(
    db,
    rows.map(({ id }) => id),
  );
  return loadDocuments(
    db.selectFrom('documents').where('id', 'in', toSqlList(companionIds)).where('status', '=', sql.lit('effective')),
  );
}

/** `document`, its companions, and theirs. */
export async function loadPostingGroup(db: Db, document: PostedDocument): Promise<PostedDocument[]> {
  const documentById = new Map([[document.id, document]]);
  // A map's iterator also visits the entries that are added during the loop.
  for (const member of documentById.values()) {
    for (const companion of await loadCompanions(db, member)) documentById.set(companion.id, companion);
  }
  return [...documentById.values()];
}

/** The effective documents that refer to any version of `document`, such as its returns or a cheque's later events. */
export async function loadDependents(db: Db, document: PostedDocument): Promise<PostedDocument[]> {
  const query = db
    .selectFrom('documents')
    .where('referenceId', 'in', toSqlList(await listVersionIds(db, document.id)))
    .where('type', '<>', sql.lit('void'))
    .where('status', '=', sql.lit('effective'));
  return loadDocuments(query.orderBy('hlc'));
}

/** The earliest void of the document `id`. */
export async function findVoidOf(db: Db, id: string): Promise<PostedDocument | null> {
  const query = db.selectFrom('documents').where('referenceId', '=', id).where('type', '=', sql.lit('void'));
  return sortBy(await loadDocuments(query), ['hlc', 'id'])[0] ?? null;
}

/** True if the voided `document` has a later version, or if the correction of a companion has posted it again. */
export async function isReplaced(db: Db, document: PostedDocument): Promise<boolean> {
  const [latestId] = await listLatestVersionIds(db, [document.id]);
  const query = db.selectFrom('documents').where('referenceId', '=', document.id).where('type', '=', sql.lit('void'));
  const marks = (await loadDocuments(query)).flatMap(({ correction }) => correction ?? []);
  return latestId !== document.id || marks.some(({ firstVersionId }) => firstVersionId !== getFirstVersionId(document));
}
