import { sql } from 'kysely';
import { getPrefixEnd } from '../../../database';
import { getChequeOutcomeKey } from '../../../domain/cheques';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface ChequeOutcome extends KeyedEntry {
  documentId: string;
  number: string | null;
  effectiveId: string;
  effectiveNumber: string | null;
}

/** A cheque's clearance, bounce or endorsement has no effect because a different outcome was earlier. */
export const chequeOutcome: ReviewKind<ChequeOutcome> = {
  needsSeveralDevices: true,
  async listEntries({ db }, limit) {
    const keyPrefix = getChequeOutcomeKey('');
    const repeatedKeys = db
      .selectFrom('documents')
      .select('deduplicationKey')
      .where((builder) => builder.between('deduplicationKey', keyPrefix, getPrefixEnd(keyPrefix)))
      .groupBy('deduplicationKey')
      .having(db.fn.countAll(), '>', 1);
    const rows = await db
      .selectFrom(repeatedKeys.as('repeated'))
      // Fixes the join order: SQLite would otherwise start from `documents`.
      .crossJoin('documents as later')
      .crossJoin('documents as earlier')
      .select([
        'later.id as documentId',
        'later.number',
        'earlier.id as effectiveId',
        'earlier.number as effectiveNumber',
      ])
      .whereRef('later.deduplicationKey', '=', 'repeated.deduplicationKey')
      .whereRef('earlier.deduplicationKey', '=', 'repeated.deduplicationKey')
      .where('later.status', '=', 'duplicate')
      .where('earlier.status', '=', 'effective')
      .where((builder) =>
        builder(
          builder.refTuple('later.type', 'later.partyId'),
          '<>',
          builder.refTuple('earlier.type', 'earlier.partyId'),
        ),
      )
      .limit(sql.lit(limit))
      .execute();
    return rows.map((row) => ({ ...row, key: row.documentId }));
  },
};
