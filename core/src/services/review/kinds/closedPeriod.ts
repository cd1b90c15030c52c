import { sql } from 'kysely';
import { toSqlList } from '../../../database';
import type { DocumentType, IsoDate } from '../../../domain';
import { listFlaggedDocumentIds } from '../../sync';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface LateDocument extends KeyedEntry {
  documentId: string;
  type: DocumentType;
  number: string | null;
  businessDate: IsoDate;
}

/** A document arrived after its period was closed. It is counted there. */
export const closedPeriod: ReviewKind<LateDocument> = {
  needsSeveralDevices: true,
  async listEntries({ db }, limit) {
    const rows = await db
      .selectFrom('documents')
      .select(['id as documentId', 'type', 'number', 'businessDate'])
      .where('id', 'in', toSqlList(await listFlaggedDocumentIds(db, 'closedPeriod')))
      .where('status', '=', 'effective')
      .limit(sql.lit(limit))
      .execute();
    return rows.map((row) => ({ ...row, key: row.documentId }));
  },
};
