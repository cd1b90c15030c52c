import { sql } from 'kysely';
import type { Db } from '../../database';
import type { DocumentOf, DocumentType } from '../../domain';
import { getDocument } from '../framework';

/** Of the documents whose `deduplicationKey` starts with `keyPrefix`, the one whose key sorts last. */
export async function findLastKeyedDocument<Type extends DocumentType>(
  db: Db,
  type: Type,
  keyPrefix: string,
  { includesVoided = false } = {},
): Promise<DocumentOf<Type> | null> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM documents INDEXED BY documents_by_deduplication_key
    WHERE deduplicationKey >= ${keyPrefix} AND deduplicationKey < ${`${keyPrefix}\u{10FFFF}`}
      AND ${includesVoided ? sql`true` : sql`status = 'effective'`}
    ORDER BY deduplicationKey DESC LIMIT 1`.execute(db);
  return rows[0] ? (await getDocument(db, rows[0].id, [type])).document : null;
}

/** The key of the document that follows `previous` in a series. Two devices that continue from it build the same key. */
export function buildNextSeriesKey(keyPrefix: string, previous: { deduplicationKey?: string } | null): string {
  const previousIndex = Number(previous?.deduplicationKey?.slice(keyPrefix.length) ?? 0);
  return keyPrefix + String(previousIndex + 1).padStart(6, '0');
}
