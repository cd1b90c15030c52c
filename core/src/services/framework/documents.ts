import { expressionBuilder, type AliasableExpression, type SqlBool } from 'kysely';
import { loadRowsWithDocuments, type Db, type Tables } from '../../database';
import {
  BusinessRuleError,
  hasPermission,
  OFFER_TYPES,
  type DocumentOf,
  type DocumentStatus,
  type DocumentType,
} from '../../domain';
import type { ServiceContext } from './context';
import { findOpenShift } from './openShift';

export interface StoredDocument<Type extends DocumentType = DocumentType> {
  document: DocumentOf<Type>;
  status: DocumentStatus;
}

/** Does not check that the user may see the document. With `types`, a document of another type is not found. */
export async function findDocument<Type extends DocumentType = DocumentType>(
  db: Db,
  id: string,
  types?: readonly Type[],
): Promise<StoredDocument<Type> | null> {
  const query = db.selectFrom('documents').select('status').where('id', '=', id);
  const [stored] = await loadRowsWithDocuments(query);
  if (!stored || (types && !types.includes(stored.document.type as Type))) return null;
  return stored as StoredDocument<Type>;
}

export async function getDocument<Type extends DocumentType = DocumentType>(
  db: Db,
  id: string,
  types?: readonly Type[],
): Promise<StoredDocument<Type>> {
  const stored = await findDocument(db, id, types);
  if (!stored) throw new BusinessRuleError('recordNotFound', { id });
  return stored;
}

/** True if a cashier still sees their document of this type after its shift has closed. */
export function isVisibleAfterShift(type: DocumentType): boolean {
  return OFFER_TYPES.some((offerType) => offerType === type);
}

/**
 * The condition on the `documents` table that selects what the user may see. Private documents are the owner's, and a
 * user without `documents.viewAll` sees only their own quotes and what they posted in the open shift. If the query
 * selects only `types`, passing them lets the condition use an index.
 */
export async function buildVisibilityFilter(
  { db, user, deviceId }: ServiceContext,
  types?: readonly DocumentType[],
): Promise<AliasableExpression<SqlBool>> {
  const builder = expressionBuilder<Tables, 'documents'>();
  if (hasPermission(user, 'ownerBox.access')) return builder.lit(true);
  const isShared = builder('documents.isPrivate', '=', builder.lit(0));
  if (hasPermission(user, 'documents.viewAll')) return isShared;
  const isOwn = builder.and([isShared, builder('documents.userId', '=', user.id)]);
  if (types?.every(isVisibleAfterShift)) return isOwn;
  const isInShift = builder('documents.shiftId', 'is', (await findOpenShift(db, deviceId))?.id ?? null);
  if (types && !types.some(isVisibleAfterShift)) return builder.and([isOwn, isInShift]);
  return builder.and([isOwn, isInShift.or('documents.type', 'in', OFFER_TYPES)]);
}

/** Like `getDocument`, and refuses a document that the user may not see. */
export async function getVisibleDocument<Type extends DocumentType = DocumentType>(
  context: ServiceContext,
  id: string,
  types?: readonly Type[],
): Promise<StoredDocument<Type>> {
  const stored = await getDocument(context.db, id, types);
  const visibleRow = await context.db
    .selectFrom('documents')
    .select('id')
    .where('id', '=', id)
    .where(await buildVisibilityFilter(context))
    .executeTakeFirst();
  if (!visibleRow) throw new BusinessRuleError('permissionDenied');
  return stored;
}
