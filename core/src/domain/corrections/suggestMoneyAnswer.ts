import type { MoneyMovement } from '../accounts';
import type { DocumentType, MoneyAnswer } from '../documents';
import { SALE_TYPES } from '../invoices';

/**
 * The usual answer. A customer paid what the till showed, so a changed total is settled with them. Other documents are
 * copied from paper, and money that only moves between accounts was entered under the wrong one.
 */
export function suggestMoneyAnswer(type: DocumentType, changes: readonly MoneyMovement[]): MoneyAnswer {
  const isOneWay = changes.every(({ amount }) => amount < 0) || changes.every(({ amount }) => amount > 0);
  return isOneWay && SALE_TYPES.some((saleType) => saleType === type) ? 'settledNow' : 'recordedWrongly';
}
