import { listLatestVersionIds, type Db } from '../../database';
import type { DocumentLink, DocumentOf } from '../../domain';
import { defineQuery, getDocument, type StoredDocument } from '../framework';
import { getReadableDocument } from './documentAccess';

export interface VoidDetails extends Pick<DocumentOf<'void'>, 'reason' | 'userName' | 'postedAt'> {
  /** The latest version, if the document was corrected. */
  replacement: DocumentLink | null;
}

async function findLatestReplacement(db: Db, documentId: string): Promise<DocumentLink | null> {
  const [latestId = documentId] = await listLatestVersionIds(db, [documentId]);
  if (latestId === documentId) return null;
  return db.selectFrom('documents').select(['id', 'number']).where('id', '=', latestId).executeTakeFirstOrThrow();
}

export const getDocumentDetail = defineQuery({
  permission: 'anyUser',
  run: (context, documentId: string): Promise<StoredDocument> => getReadableDocument(context, documentId),
});

/** The earliest void of `documentId`. The user needs access to that document, but not to the void. */
export const findVoidDetails = defineQuery({
  permission: 'anyUser',
  async run(context, documentId: string): Promise<VoidDetails | null> {
    await getReadableDocument(context, documentId);
    const row = await context.db
      .selectFrom('documents')
      .select('id')
      .where('referenceId', '=', documentId)
      .where('type', '=', 'void')
      // The void of an overruled correction is a duplicate.
      .orderBy('status', 'desc')
      .orderBy('hlc')
      .executeTakeFirst();
    if (!row) return null;
    const { reason, userName, postedAt } = (await getDocument(context.db, row.id, ['void'])).document;
    return { reason, userName, postedAt, replacement: await findLatestReplacement(context.db, documentId) };
  },
});
