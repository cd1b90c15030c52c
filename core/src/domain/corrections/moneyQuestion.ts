import { sumBy, uniqBy } from 'es-toolkit';
import type { MoneyMovement } from '../accounts';
import {
  buildDocumentSummary,
  getDocumentEffects,
  getDocumentTraits,
  hasDocumentType,
  type MoneyAnswer,
  type PostedDocument,
} from '../documents';
import { SALE_TYPES } from '../invoices';

/**
 * What the shop would do to settle a difference now: `refund` money that it received, `collect` more, `recover` money that
 * it paid, `pay` more, or `swap` one way of paying for another.
 */
export type MoneyDifferenceKind = 'refund' | 'collect' | 'recover' | 'pay' | 'swap';

export interface MoneyQuestion {
  kind: MoneyDifferenceKind;
  usualAnswer: MoneyAnswer;
}

function getKind(original: PostedDocument, changes: readonly MoneyMovement[]): MoneyDifferenceKind {
  const netChange = sumBy(changes, ({ baseAmount }) => baseAmount);
  const hasBothSigns = changes.some(({ amount }) => amount < 0) && changes.some(({ amount }) => amount > 0);
  if (hasBothSigns && (netChange === 0 || uniqBy(changes, ({ account }) => account.id).length > 1)) return 'swap';
  const lines = getDocumentEffects(original.type).buildJournalLines?.(original) ?? [];
  const received = sumBy(lines, (line) =>
    line.account === 'cashRegister' || line.account === 'bank' ? line.baseAmount : 0,
  );
  if (netChange < 0) return received > 0 ? 'refund' : 'pay';
  return received < 0 ? 'recover' : 'collect';
}

/**
 * Null if no money changes, or if it passes to or from nobody. `replacement` is null for a plain void. `inferredAnswer`
 * overrides the usual answer for the document's type.
 */
export function buildMoneyQuestion(
  original: PostedDocument,
  replacement: PostedDocument | null,
  changes: readonly MoneyMovement[],
  inferredAnswer: MoneyAnswer | null,
): MoneyQuestion | null {
  if (changes.length === 0 || !getDocumentTraits(original.type).voidRule?.hasCounterparty) return null;
  const kind = getKind(original, changes);
  const isTotalChanged =
    !replacement || buildDocumentSummary(replacement).total !== buildDocumentSummary(original).total;
  // A customer paid the total that the till showed. Other documents are copied from paper, where the money is right.
  const isSettledNow = kind !== 'swap' && isTotalChanged && hasDocumentType(original, SALE_TYPES);
  return { kind, usualAnswer: inferredAnswer ?? (isSettledNow ? 'settledNow' : 'recordedWrongly') };
}
