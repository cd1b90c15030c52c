import {
  BusinessRuleError,
  CHART_OF_ACCOUNTS,
  getDocumentTraits,
  hasPermission,
  redactDocumentCosts,
  STOCK_OFFSET_ACCOUNTS,
  type DocumentType,
  type LedgerAccount,
  type Permission,
  type User,
} from '../../domain';
import { getVisibleDocument, type ServiceContext, type StoredDocument } from '../framework';

const COST_ACCOUNTS: readonly LedgerAccount[] = Object.values(STOCK_OFFSET_ACCOUNTS);

export function canViewDocumentType(user: User, type: DocumentType): boolean {
  return hasPermission(user, getDocumentTraits(type).viewPermission);
}

/** The permission to see the amounts that documents posted to `account`. */
export function getAccountPermission(account: LedgerAccount): Permission {
  if (CHART_OF_ACCOUNTS[account].category === 'private') return 'ownerBox.access';
  return COST_ACCOUNTS.includes(account) ? 'costs.view' : 'reports.view';
}

/** A document as the user may read it. Refuses a document or a type that is hidden from them. */
export async function getReadableDocument<Type extends DocumentType = DocumentType>(
  context: ServiceContext,
  id: string,
  types?: readonly Type[],
): Promise<StoredDocument<Type>> {
  const { document, status } = await getVisibleDocument(context, id, types);
  if (!canViewDocumentType(context.user, document.type)) throw new BusinessRuleError('permissionDenied');
  return { document: redactDocumentCosts(context.user, document), status };
}
