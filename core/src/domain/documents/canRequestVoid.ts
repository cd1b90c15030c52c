import { hasPermission, type User } from '../masterData';
import { getDocumentTraits } from './documentTraits';
import type { PostedDocument } from './postedDocument';

/** True if `user` may void `document`. A user without `documents.void` also needs a manager's approval. */
export function canRequestVoid(user: User, document: PostedDocument): boolean {
  const { voidRule } = getDocumentTraits(document.type);
  if (!voidRule) return false;
  if (hasPermission(user, 'documents.void')) return hasPermission(user, voidRule.extraPermission);
  return voidRule.allowsSellerRequest && document.userId === user.id && hasPermission(user, 'sales.create');
}
