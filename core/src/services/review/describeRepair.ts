import { sql } from 'kysely';
import { loadDocuments, toSqlList, type Db } from '../../database';
import { describeBookChanges, type BookChanges } from '../corrections';
import type { ServiceContext } from '../framework';
import { toReviewDocument, type ReviewDocument } from './reviewDocument';

export interface RepairPreview extends BookChanges {
  /** The documents that stop counting. */
  voided: ReviewDocument[];
}

/** `documents` numbers its rows in order of arrival. */
const ROW_ID = sql<number>`rowid`;

/** Runs `repair` in the transaction of `context`, and compares the books with `committedDb`. */
export async function describeRepair(
  context: ServiceContext,
  committedDb: Db,
  repair: () => Promise<unknown>,
): Promise<RepairPreview> {
  const { db } = context;
  const { lastRowId } = await db
    .selectFrom('documents')
    .select(({ fn }) => fn.max(ROW_ID).as('lastRowId'))
    .executeTakeFirstOrThrow();
  await repair();

  const posted = await loadDocuments(db.selectFrom('documents').where(ROW_ID, '>', lastRowId));
  const voidedIds = posted.flatMap((document) => (document.type === 'void' ? [document.target.id] : []));
  const voided = await loadDocuments(
    committedDb.selectFrom('documents').where('id', 'in', toSqlList(voidedIds)).where('status', '=', 'effective'),
  );
  // A void makes the next copy with the same `deduplicationKey` count.
  const keys = voided.flatMap(({ deduplicationKey }) => deduplicationKey ?? []);
  const copies = await loadDocuments(db.selectFrom('documents').where('deduplicationKey', 'in', toSqlList(keys)));
  return {
    ...(await describeBookChanges(context, committedDb, [...posted, ...voided, ...copies])),
    voided: voided.filter(({ type }) => type !== 'creditAllocation').map(toReviewDocument),
  };
}
