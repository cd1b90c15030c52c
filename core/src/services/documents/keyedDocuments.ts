import { sql } from 'kysely';
import { getPrefixEnd, loadDocuments, type Db } from '../../database';
import { IDENTICAL_COPY_PREFIX, type DocumentOf, type DocumentType } from '../../domain';
import { deriveId } from '../framework';

/** Of the documents whose `deduplicationKey` starts with `keyPrefix`, the one whose key sorts last. */
export async function findLastKeyedDocument<Type extends DocumentType>(
  db: Db,
  type: Type,
  keyPrefix: string,
  { includesVoided = false } = {},
): Promise<DocumentOf<Type> | null> {
  const query = db
    .selectFrom('documents')
    .where('deduplicationKey', '>=', keyPrefix)
    .where('deduplicationKey', '<', getPrefixEnd(keyPrefix))
    .$if(!includesVoided, (keyed) => keyed.where('status', '=', sql.lit('effective')))
    .orderBy('deduplicationKey', 'desc')
    .limit(sql.lit(1));
  const [document] = await loadDocuments(query, [type]);
  return document ?? null;
}

/**
 * The `deduplicationKey` that follows that of `previous`: `keyPrefix` and the next index. Two offline devices that
 * continue from the same document build the same key, so only one of their documents takes effect.
 */
export function buildNextSeriesKey(keyPrefix: string, previous: { deduplicationKey?: string } | null): string {
  const previousIndex = Number(previous?.deduplicationKey?.slice(keyPrefix.length) ?? 0);
  return keyPrefix + String(previousIndex + 1).padStart(6, '0');
}

/**
 * The `deduplicationKey` under which two offline devices that post the same `figures` count once. A device that has seen
 * such a document, voided or not, gets the next key.
 */
export async function buildIdenticalCopyKey(db: Db, type: DocumentType, figures: unknown): Promise<string> {
  const keyPrefix = `${IDENTICAL_COPY_PREFIX}${deriveId([type, figures])}:`;
  return buildNextSeriesKey(keyPrefix, await findLastKeyedDocument(db, type, keyPrefix, { includesVoided: true }));
}
