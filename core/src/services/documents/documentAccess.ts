import { cloneDeepWith } from 'es-toolkit';
import {
  BusinessRuleError,
  CHART_OF_ACCOUNTS,
  hasPermission,
  STOCK_OFFSET_ACCOUNTS,
  type AccessRule,
  type DocumentType,
  type LedgerAccount,
  type Permission,
  type PostedDocument,
  type User,
} from '../../domain';
import { getVisibleDocument, type ServiceContext, type StoredDocument } from '../shared';

/** The prices of a purchase are costs. */
const VIEW_PURCHASES: AccessRule = ['purchases.manage', 'costs.view'];

const ACCESS_RULE_BY_TYPE: Partial<Record<DocumentType, AccessRule>> = {
  purchase: VIEW_PURCHASES,
  purchaseReturn: VIEW_PURCHASES,
  audit: 'audit.view',
};

/** The fields in which documents of any type store a cost, and the value that replaces each. */
const REDACTED_COSTS = new Map<unknown, string | number>([
  ['fallbackCost', '0'],
  ['unitCost', '0'],
  ['baseCost', 0],
]);

const COST_ACCOUNTS: readonly LedgerAccount[] = Object.values(STOCK_OFFSET_ACCOUNTS);

export function canViewDocumentType(user: User, type: DocumentType): boolean {
  return hasPermission(user, ACCESS_RULE_BY_TYPE[type] ?? 'anyUser');
}

/** The permission to see the amounts that documents posted to `account`. */
export function getAccountPermission(account: LedgerAccount): Permission {
  if (CHART_OF_ACCOUNTS[account].category === 'private') return 'ownerBox.access';
  return COST_ACCOUNTS.includes(account) ? 'costs.view' : 'reports.view';
}

/** Sets every cost to zero in a document that is returned to a user without `costs.view`. */
export function redactDocumentCosts<Document extends PostedDocument>(user: User, document: Document): Document {
  if (hasPermission(user, 'costs.view')) return document;
  return cloneDeepWith(document, (_value, key) => REDACTED_COSTS.get(key));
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
