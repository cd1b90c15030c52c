import type { DocumentOf } from '../../domain';
import { defineQuery, getDocument, type StoredDocument } from '../framework';
import { getReadableDocument } from './documentAccess';

export type VoidDetails = Pick<DocumentOf<'void'>, 'reason' | 'userName' | 'postedAt'>;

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
      .orderBy('hlc')
      .executeTakeFirst();
    if (!row) return null;
    const { reason, userName, postedAt } = (await getDocument(context.db, row.id, ['void'])).document;
    return { reason, userName, postedAt };
  },
});
