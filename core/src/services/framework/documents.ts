import { expressionBuilder, type AliasableExpression, type SqlBool } from 'kysely';
import { loadRowsWithDocuments, type Db, type Tables } from '../../database';
import {
  BusinessRuleError,
  hasPermission,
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

/**
 * The condition on the `documents` table that selects what the user may see. Private documents are the owner's, and a
 * user without `documents.viewAll` sees only what they posted in the open shift.
 */
export async function buildVisibilityFilter({
  db,
  user,
  deviceId,
}: ServiceContext): Promise<AliasableExpression<SqlBool>> {
  const builder = expressionBuilder<Tables, 'documents'>();
  if (hasPermission(user, 'ownerBox.access')) return builder.lit(true);
  const isShared = builder('documents.isPrivate', '=', builder.lit(0));
  if (hasPermission(user, 'documents.viewAll')) return isShared;
  const shiftId = (await findOpenShift(db, deviceId))?.id ?? null;
  return builder.and([
    isShared,
    builder('documents.userId', '=', user.id),
    builder('documents.shiftId', 'is', shiftId),
  ]);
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
