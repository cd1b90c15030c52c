import { getFirstVersionId, getLocalDateTime, type PostedDocument } from '../../domain';
import type { CommandContext } from './context';
import { getDocument } from './documents';

/** True if the first version of `document` was entered on a later day than the date of `document`. */
export async function isEnteredLate(context: CommandContext, document: PostedDocument): Promise<boolean> {
  const firstVersion = document.replaces && (await getDocument(context.db, getFirstVersionId(document))).document;
  return document.businessDate < getLocalDateTime(context.platform.clock, (firstVersion ?? document).postedAt).date;
}
