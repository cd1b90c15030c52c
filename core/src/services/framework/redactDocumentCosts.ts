import { cloneDeepWith } from 'es-toolkit';
import { hasPermission, type PostedDocument, type User } from '../../domain';

/** The fields in which documents of any type store a cost, and the value that replaces each. */
const REDACTED_COSTS = new Map<unknown, string | number>([
  ['fallbackCost', '0'],
  ['unitCost', '0'],
  ['baseCost', 0],
]);

/** Sets every cost to zero in a document that is returned to a user without `costs.view`. */
export function redactDocumentCosts<Document extends PostedDocument>(user: User, document: Document): Document {
  if (hasPermission(user, 'costs.view')) return document;
  return cloneDeepWith(document, (_value, key) => REDACTED_COSTS.get(key));
}
