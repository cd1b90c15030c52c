import { z } from 'zod';
import { getPrefixEnd, type Db, type LocalRecord } from '../../database';
import type { MasterRecord } from '../../domain';
import type { WriteContext } from '../framework';
import { SYNC_ID_PREFIX } from './syncState';

const ID_PREFIX = `${SYNC_ID_PREFIX}reappliedChange:`;
const BATCH_SIZE = 200;

/** A restored record, and the version from after the backup that sync would replace it with. */
export interface ReappliedVersions {
  restored: MasterRecord;
  newer: MasterRecord;
}

// Not `masterRecordSchema`, which would drop the replication fields of the host's version.
const versionsSchema = z.custom<ReappliedVersions>();

export function saveReappliedChanges(context: WriteContext, changes: readonly ReappliedVersions[]): Promise<void> {
  const records = changes.map((value) => ({ id: ID_PREFIX + value.restored.id, value }));
  return context.transaction.write('local_data', records);
}

/** Up to `limit` changes whose record ID follows `afterRecordId`, in order of ID. */
export async function loadReappliedChanges(db: Db, afterRecordId: string, limit: number): Promise<ReappliedVersions[]> {
  const rows = await db
    .selectFrom('local_data')
    .select('data')
    .where('id', '>', ID_PREFIX + afterRecordId)
    .where('id', '<', getPrefixEnd(ID_PREFIX))
    .where('isRemoved', '=', 0)
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(({ data }) => versionsSchema.parse((JSON.parse(data) as LocalRecord).value));
}

/** Every stored change, a batch at a time. */
export async function* readReappliedChanges(db: Db): AsyncGenerator<ReappliedVersions[]> {
  let afterRecordId = '';
  for (;;) {
    const changes = await loadReappliedChanges(db, afterRecordId, BATCH_SIZE);
    const lastChange = changes.at(-1);
    if (!lastChange) return;
    yield changes;
    afterRecordId = lastChange.restored.id;
  }
}

export async function removeReappliedChanges(context: WriteContext): Promise<void> {
  for await (const changes of readReappliedChanges(context.db))
    await context.transaction.removeLocalRecords(changes.map(({ restored }) => ID_PREFIX + restored.id));
}
