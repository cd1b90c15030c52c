import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { loadRowsWithDocuments, type Db } from '../../database';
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
export async function buildVisibilityFilter(context: ServiceContext): Promise<RawBuilder<SqlBool>> {
  if (hasPermission(context.user, 'ownerBox.access')) return sql`true`;
  if (hasPermission(context.user, 'documents.viewAll')) return sql`documents.isPrivate = 0`;
  const shift = await findOpenShift(context.db, context.deviceId);
  return sql`(documents.isPrivate = 0 AND documents.userId = ${context.user.id} AND documents.shiftId IS ${shift?.id ?? null})`;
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
