import { createId, DRAFT_ID_PREFIXES, listLocalRecords, type WriteContext } from '../framework';

/**
 * Gives each restored draft a new ID. Its old ID may have been posted since the backup, and sync takes two documents
 * with one ID for the same document.
 */
export async function renewDraftIds(context: WriteContext): Promise<void> {
  for (const prefix of DRAFT_ID_PREFIXES) {
    const drafts = await listLocalRecords(context.db, prefix);
    const renewedDrafts = drafts.map(({ id, value }) => {
      const draftId = createId(context.platform);
      const oldDraftId = id.slice(prefix.length);
      const json = JSON.stringify(value, (key, field: unknown) =>
        key === 'id' && field === oldDraftId ? draftId : field,
      );
      return { id: prefix + draftId, value: JSON.parse(json) as unknown };
    });
    await context.transaction.removeLocalRecords(drafts.map(({ id }) => id));
    await context.transaction.write('local_data', renewedDrafts);
  }
}
