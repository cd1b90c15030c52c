import { uniq } from 'es-toolkit';
import { getDocumentEffects } from '../../domain';
import { toSqlList, type Db } from '../queryBuilder';
import { replaceRows } from '../rowBatches';
import { SUBJECT_PREFIXES } from '../schema/documentTables';
import type { DocumentEntry } from './correctionRows';

function listSubjects({ document, summary }: DocumentEntry): string[] {
  const { type, deduplicationKey } = document;
  const eventKeys = getDocumentEffects(type).buildEventKeys?.(document) ?? [];
  return [
    ...(summary.referenceId ? [SUBJECT_PREFIXES.reference + summary.referenceId] : []),
    ...(deduplicationKey ? [SUBJECT_PREFIXES.deduplication + deduplicationKey] : []),
    ...eventKeys.map((key) => SUBJECT_PREFIXES.event + key),
  ];
}

/** Records what new documents concern, and what several devices now share. For a plain sale it runs no statement. */
export async function insertDocumentSubjects(db: Db, entries: readonly DocumentEntry[]): Promise<void> {
  const rows = entries.flatMap((entry) => {
    const { id: documentId, deviceId } = entry.document;
    return listSubjects(entry).map((subject) => ({ subject, documentId, deviceId }));
  });
  if (rows.length === 0) return;
  await replaceRows(db, 'document_subjects', rows);
  const sharedSubjects = await db
    .selectFrom('document_subjects')
    .select('subject')
    .where('subject', 'in', toSqlList(uniq(rows.map(({ subject }) => subject))))
    .groupBy('subject')
    .having(({ fn }) => fn.count('deviceId').distinct(), '>', 1)
    .execute();
  await replaceRows(db, 'shared_subjects', sharedSubjects);
}
