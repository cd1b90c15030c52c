import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { getDocumentEffects, IDENTICAL_COPY_PREFIX } from '../../domain';
import { toSqlList, type Db } from '../queryBuilder';
import { replaceRows, selectRows } from '../rowBatches';
import { SUBJECT_PREFIXES } from '../schema/documentTables';
import type { Tables } from '../tables';
import type { DocumentEntry } from './correctionRows';

type SubjectRow = Tables['document_subjects'];

function buildRow({ document }: DocumentEntry, subject: string): SubjectRow {
  return { subject, documentId: document.id, deviceId: document.deviceId };
}

/** These rows stay whatever the document's status, since a conflict is what changes that. */
function buildPermanentRows(entry: DocumentEntry): SubjectRow[] {
  const { referenceId } = entry.summary;
  const key = entry.document.deduplicationKey;
  return [
    ...(referenceId ? [buildRow(entry, SUBJECT_PREFIXES.reference + referenceId)] : []),
    ...(key && !key.startsWith(IDENTICAL_COPY_PREFIX) ? [buildRow(entry, SUBJECT_PREFIXES.deduplication + key)] : []),
  ];
}

function buildEventRows(entry: DocumentEntry): SubjectRow[] {
  const keys = getDocumentEffects(entry.document.type).buildEventKeys?.(entry.document) ?? [];
  return keys.map((key) => buildRow(entry, SUBJECT_PREFIXES.event + key));
}

async function deleteRows(db: Db, rows: readonly SubjectRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .deleteFrom('document_subjects')
    .where(sql`(subject, documentId, deviceId)`, 'in', selectRows(rows))
    .execute();
  const subjects = toSqlList(rows.map(({ subject }) => subject));
  await db.deleteFrom('shared_subjects').where('subject', 'in', subjects).execute();
}

/** Records what documents concern, and which of that several devices share. For a plain sale it runs no statement. */
export async function projectDocumentSubjects(
  db: Db,
  { newEntries, added, removed }: Record<'newEntries' | 'added' | 'removed', readonly DocumentEntry[]>,
): Promise<void> {
  const newRows = [...newEntries.flatMap(buildPermanentRows), ...added.flatMap(buildEventRows)];
  const removedRows = removed.flatMap(buildEventRows);
  const subjects = uniq([...newRows, ...removedRows].map(({ subject }) => subject));
  if (subjects.length === 0) return;
  await deleteRows(db, removedRows);
  await replaceRows(db, 'document_subjects', newRows);
  const sharedSubjects = await db
    .selectFrom('document_subjects')
    .select('subject')
    .where('subject', 'in', toSqlList(subjects))
    .groupBy('subject')
    .having(({ fn }) => fn.count('deviceId').distinct(), '>', 1)
    .execute();
  await replaceRows(db, 'shared_subjects', sharedSubjects);
}
