import { hasPermission, type User } from '../masterData';
import { getDocumentEffects, type PostedDocument } from './postedDocument';

/** Without `documents.void`, a seller can void only a sale of their own, which a manager must approve. */
export function canRequestVoid(user: User, document: PostedDocument): boolean {
  if (hasPermission(user, 'documents.void'))
    return hasPermission(user, getDocumentEffects(document.type).voidPermission ?? 'anyUser');
  return document.type === 'sale' && document.userId === user.id && hasPermission(user, 'sales.create');
}
