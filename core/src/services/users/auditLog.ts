import { compact } from 'es-toolkit';
import { expressionBuilder } from 'kysely';
import type { Tables } from '../../database';
import { hasPermission, type AuditEvent, type DocumentOf, type User } from '../../domain';
import { loadDocumentsByType, type PeriodPageRequest } from '../documents';
import { defineQuery, listMasterRecords, type Page } from '../framework';

export interface AuditSearch extends PeriodPageRequest {
  event?: AuditEvent;
  userId?: string;
}

/** Newest first. Events about private documents need `ownerBox.access`. */
export const listAuditEvents = defineQuery({
  permission: 'audit.view',
  async run({ db, user }, { event, userId, ...request }: AuditSearch): Promise<Page<DocumentOf<'audit'>>> {
    const builder = expressionBuilder<Tables, 'documents'>();
    const eventRow = builder.selectFrom('audit_events').select('event').whereRef('documentId', '=', 'documents.id');
    const conditions = compact([
      !hasPermission(user, 'ownerBox.access') && builder('isPrivate', '=', 0),
      userId && builder('userId', '=', userId),
      event && builder(eventRow, '=', event),
    ]);
    const page = await loadDocumentsByType(db, 'audit', request, conditions);
    if (hasPermission(user, 'costs.view')) return page;
    // An approval's `figures` can be those of a purchase.
    return { ...page, rows: page.rows.map((row) => (row.event === 'approval' ? { ...row, figures: undefined } : row)) };
  },
});

/** The choices of the log's user filter. Disabled users are included, since their events stay in the log. */
export const listAuditedUsers = defineQuery({
  permission: 'audit.view',
  run: async ({ db }): Promise<Pick<User, 'id' | 'name'>[]> =>
    (await listMasterRecords(db, 'user')).map(({ id, name }) => ({ id, name })),
});
