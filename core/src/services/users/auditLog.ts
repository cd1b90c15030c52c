import { sql } from 'kysely';
import { ALL_DATES, hasPermission, type AuditEvent, type DateRange, type DocumentOf, type User } from '../../domain';
import {
  buildCursorFilter,
  buildPage,
  defineQuery,
  listMasterRecords,
  PAGE_SIZE,
  type Page,
  type PageRequest,
} from '../shared';

export interface AuditSearch extends PageRequest {
  event?: AuditEvent;
  userId?: string;
  range?: DateRange;
}

/** Newest first. Events about private documents are the owner's. */
export const listAuditEvents = defineQuery({
  permission: 'audit.view',
  async run(
    { db, user },
    { event, userId, range = ALL_DATES, cursor }: AuditSearch,
  ): Promise<Page<DocumentOf<'audit'>>> {
    let query = db
      .selectFrom('documents')
      .innerJoin('posted_documents', 'posted_documents.id', 'documents.id')
      .select('data')
      .where('type', '=', 'audit')
      .where('businessDate', '>=', range.from)
      .where('businessDate', '<=', range.to)
      .where(buildCursorFilter(['businessDate', 'hlc', 'documents.id'], '<', cursor));
    if (!hasPermission(user, 'ownerBox.access')) query = query.where('isPrivate', '=', 0);
    if (userId) query = query.where('userId', '=', userId);
    if (event) query = query.where(sql`data ->> 'event'`, '=', event);

    const rows = await query
      .orderBy('businessDate', 'desc')
      .orderBy('hlc', 'desc')
      .orderBy('documents.id', 'desc')
      .limit(PAGE_SIZE)
      .execute();
    return buildPage(
      rows.map(({ data }) => JSON.parse(data) as DocumentOf<'audit'>),
      ({ businessDate, hlc, id }) => [businessDate, hlc, id],
    );
  },
});

/** Everyone who can appear in the log, disabled users included. */
export const listAuditedUsers = defineQuery({
  permission: 'audit.view',
  run: async ({ db }): Promise<Pick<User, 'id' | 'name'>[]> =>
    (await listMasterRecords(db, 'user')).map(({ id, name }) => ({ id, name })),
});
