import { sql, type Expression, type RawBuilder } from 'kysely';
import { MERGE_TYPES, type MergeDocument, type RecordMerge } from '../domain';
import { loadDocuments } from './postedDocuments';
import { toSqlList, type Db } from './queryBuilder';

/** The right side of `IN`: `keptId`, and the IDs of the records that were merged into it. */
export function selectMergedIds(keptId: Expression<string>): RawBuilder<string> {
  return sql`(SELECT ${keptId} UNION ALL SELECT sourceId FROM merged_records WHERE keptId = ${keptId})`;
}

/** The merges of every record that is now one with a record of `ids`, oldest first. */
export function loadRecordMerges(db: Db, ids: readonly string[]): Promise<RecordMerge[]> {
  const merges = db.selectFrom('merged_records');
  const keptIds = merges.select('keptId').where('sourceId', 'in', toSqlList(ids));
  return merges
    .selectAll()
    .where((builder) => builder('keptId', 'in', toSqlList(ids)).or('keptId', 'in', keptIds))
    .orderBy('hlc')
    .orderBy('sourceId')
    .execute();
}

export function loadEffectiveMerges(db: Db): Promise<MergeDocument[]> {
  const query = db.selectFrom('documents').where('type', 'in', MERGE_TYPES).where('status', '=', sql.lit('effective'));
  return loadDocuments(query, MERGE_TYPES);
}
