import { uniqBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { loadDocumentsByIds, toSqlList, type Db } from '../../database';
import {
  getDocumentEffects,
  listRegisterLines,
  reverseJournalLine,
  type DocumentOf,
  type JournalLine,
  type PostedDocument,
  type ShiftScope,
} from '../../domain';

type Opening = DocumentOf<'shiftOpen'>;

/** A change of a shift's register by a document that does not belong to the shift. */
export interface ExternalChange {
  /** The document, or the void. */
  id: string;
  /** The document, or the void's target. */
  subjectId: string;
  isFromOtherDevice: boolean;
  lines: JournalLine[];
}

export function buildJournalLines(document: PostedDocument): JournalLine[] {
  return getDocumentEffects(document.type).buildJournalLines?.(document) ?? [];
}

function selectShiftIds(db: Db, shiftId: string) {
  return db.selectFrom('documents').select('documents.id').where('documents.shiftId', '=', shiftId);
}

async function readIds(query: { execute: () => Promise<{ id: string }[]> }): Promise<string[]> {
  return (await query.execute()).map(({ id }) => id);
}

/** Those of the documents and voids with `ids` that changed the shift's register. */
export async function loadExternalChanges(db: Db, opening: Opening, ids: readonly string[]): Promise<ExternalChange[]> {
  const documents = await loadDocumentsByIds(db, ids);
  const targetIds = documents.flatMap((document) => (document.type === 'void' ? [document.target.id] : []));
  const targets = await loadDocumentsByIds(db, targetIds);
  const changes = documents.map((document) => {
    const target = document.type === 'void' ? targets.find(({ id }) => id === document.target.id) : undefined;
    const lines = target ? buildJournalLines(target).map(reverseJournalLine) : buildJournalLines(document);
    return {
      id: document.id,
      subjectId: (target ?? document).id,
      isFromOtherDevice: document.deviceId !== opening.deviceId,
      lines: listRegisterLines(lines, opening.cashRegisterId),
    };
  });
  // Two offline devices can void the same document.
  return uniqBy(changes, (change) => change.subjectId).filter(({ lines }) => lines.length > 0);
}

/**
 * What has changed the register of an open shift from outside it. The float includes what this device had received by
 * then, so this compares `rowid`, which is the order of arrival, and not `hlc`.
 */
export async function listExternalChanges(db: Db, opening: Opening): Promise<ExternalChange[]> {
  const openingRowid = sql`(SELECT rowid FROM documents WHERE id = ${opening.id})`;
  // The unary plus keeps SQLite from choosing an index, which would read documents of all time.
  const laterDocuments = db
    .selectFrom('documents')
    .select('documents.id')
    .where(sql<SqlBool>`documents.rowid > ${openingRowid}`);
  const registerDocuments = laterDocuments
    .where(sql<SqlBool>`+documents.shiftId IS NOT ${opening.id}`)
    .where((builder) =>
      builder.exists(
        builder
          .selectFrom('journal_lines as line')
          .select('line.documentId')
          .whereRef('line.businessDate', '=', 'documents.businessDate')
          .whereRef('line.hlc', '=', 'documents.hlc')
          .whereRef('line.documentId', '=', 'documents.id')
          .where('line.subledgerId', '=', opening.cashRegisterId),
      ),
    );
  const earlierArrivals = db
    .selectFrom('documents as earlier')
    .select('earlier.id')
    .where(sql<SqlBool>`+earlier.rowid < ${openingRowid}`);
  const voidsOfEarlierDocuments = laterDocuments
    .where(sql<SqlBool>`+documents.type = 'void'`)
    .where((builder) => builder.exists(earlierArrivals.where(sql<SqlBool>`earlier.id = documents.referenceId`)))
    .where((builder) =>
      builder.not(
        builder.exists(
          earlierArrivals.where(sql<SqlBool>`earlier.referenceId = documents.referenceId AND +earlier.type = 'void'`),
        ),
      ),
    );
  return loadExternalChanges(db, opening, await readIds(registerDocuments.unionAll(voidsOfEarlierDocuments)));
}

/** True for a document that can join a shift after it has closed. */
export function isAmendment(document: PostedDocument): boolean {
  return document.correction !== undefined || document.type === 'cashCountAdjustment';
}

/** The scope of an open shift's report, now. */
export async function buildShiftScope(db: Db, opening: Opening): Promise<ShiftScope> {
  const shiftIds = selectShiftIds(db, opening.id);
  const amendments = shiftIds
    .leftJoin('correction_documents as mark', 'mark.documentId', 'documents.id')
    .where((builder) => builder('mark.documentId', 'is not', null).or('type', '=', 'cashCountAdjustment'));
  return {
    ineffectiveIds: await readIds(shiftIds.where('status', '!=', 'effective')),
    amendmentIds: await readIds(amendments),
    externalIds: (await listExternalChanges(db, opening)).map(({ id }) => id),
  };
}

/** The scope of a closing of schema version 2, which stored none. It lacks the documents of other devices. */
export async function inferShiftScope(db: Db, closing: DocumentOf<'shiftClose'>): Promise<ShiftScope> {
  const shiftIds = selectShiftIds(db, closing.closedShiftId);
  const earlierVoids = db
    .selectFrom('documents as void')
    .select('void.id')
    .where(sql<SqlBool>`void.referenceId = documents.id AND +void.type = 'void'`)
    .where('void.hlc', '<', closing.hlc);
  const ineffectiveIds = await readIds(
    shiftIds.where((builder) => builder.exists(earlierVoids).or('status', '=', 'duplicate')),
  );
  const externalVoids = shiftIds
    .where(sql<SqlBool>`+type = 'void'`)
    .where('referenceId', 'not in', toSqlList(ineffectiveIds));
  return { ineffectiveIds, amendmentIds: [], externalIds: await readIds(externalVoids) };
}
