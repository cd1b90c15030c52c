import { groupBy } from 'es-toolkit';
import { getPrefixEnd, SUBJECT_PREFIXES, type Db, type DocumentRow } from '../../database';

// Documents can contradict each other only if several devices posted them about one subject. The kinds start from those
// subjects, so they read nothing that grows with the invoices.

type SubjectType = keyof typeof SUBJECT_PREFIXES;

function selectSharedSubjects(db: Db, type: SubjectType) {
  const prefix = SUBJECT_PREFIXES[type];
  return db
    .selectFrom('shared_subjects as shared')
    .where('shared.subject', '>=', prefix)
    .where('shared.subject', '<', getPrefixEnd(prefix));
}

/** The documents that several devices have voided, returned, converted or continued. */
export async function listSharedReferenceIds(db: Db): Promise<string[]> {
  const rows = await selectSharedSubjects(db, 'reference').select('subject').execute();
  return rows.map(({ subject }) => subject.slice(SUBJECT_PREFIXES.reference.length));
}

/** The unvoided documents of the shared subjects of `type`. */
function selectSharingDocuments(db: Db, type: SubjectType) {
  return (
    selectSharedSubjects(db, type)
      // Fixes the join order: SQLite would otherwise start from the larger tables.
      .crossJoin('document_subjects as link')
      .crossJoin('documents')
      .whereRef('link.subject', '=', 'shared.subject')
      .whereRef('documents.id', '=', 'link.documentId')
      .where('documents.status', '<>', 'voided')
  );
}

export interface DroppedCopy extends Pick<DocumentRow, 'id' | 'type'> {
  deduplicationKey: string;
  /** The copy that counts instead. Null if all are voided or cancelled. */
  effectiveId: string | null;
}

/** The documents that have no effect because another device posted one with their `deduplicationKey` first. */
export async function listDroppedCopies(db: Db): Promise<DroppedCopy[]> {
  const rows = await selectSharingDocuments(db, 'deduplication')
    .leftJoin('correction_documents as mark', 'mark.documentId', 'documents.id')
    .select(['shared.subject', 'id', 'type', 'status', 'isOverruled'])
    .execute();
  return Object.entries(groupBy(rows, ({ subject }) => subject)).flatMap(([subject, copies]) => {
    const deduplicationKey = subject.slice(SUBJECT_PREFIXES.deduplication.length);
    const effectiveId = copies.find(({ status }) => status === 'effective')?.id ?? null;
    return copies
      .filter(({ status, isOverruled }) => status === 'duplicate' && !isOverruled)
      .map(({ id, type }) => ({ id, type, deduplicationKey, effectiveId }));
  });
}

export type EventRow = Pick<DocumentRow, 'id' | 'type' | 'hlc' | 'businessDate' | 'total' | 'externalNumber'> & {
  subject: string;
  /** The device that entered the first version. */
  originDeviceId: string;
};

/** The effective documents that have an event key in common with another device, once for each such key. */
export function loadEventRows(db: Db): Promise<EventRow[]> {
  return selectSharingDocuments(db, 'event')
    .leftJoin('correction_documents as mark', 'mark.documentId', 'documents.id')
    .leftJoin('documents as first', 'first.id', 'mark.firstVersionId')
    .select(['shared.subject', 'documents.id', 'documents.type', 'documents.hlc', 'documents.businessDate'])
    .select(['documents.total', 'documents.externalNumber'])
    .select(({ fn }) => fn.coalesce('first.deviceId', 'documents.deviceId').as('originDeviceId'))
    .execute();
}
