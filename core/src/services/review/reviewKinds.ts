import { closedPeriod } from './kinds/closedPeriod';
import { conflictingCopy } from './kinds/conflictingCopy';
import { countedTransfer } from './kinds/countedTransfer';
import { creditLimit } from './kinds/creditLimit';
import { deadLetter } from './kinds/deadLetter';
import { droppedPayment } from './kinds/droppedPayment';
import { duplicateBarcode } from './kinds/duplicateBarcode';
import { duplicateItem } from './kinds/duplicateItem';
import { duplicateParty } from './kinds/duplicateParty';
import { duplicateUser } from './kinds/duplicateUser';
import { excessPayment } from './kinds/excessPayment';
import { excessReturn } from './kinds/excessReturn';
import { misdatedDocuments } from './kinds/misdatedDocuments';
import { mismatchedDecimals } from './kinds/mismatchedDecimals';
import { misorderedCount } from './kinds/misorderedCount';
import { negativeBatch } from './kinds/negativeBatch';
import { outdatedCashCount } from './kinds/outdatedCashCount';
import { outdatedSource } from './kinds/outdatedSource';
import { overruledCorrection } from './kinds/overruledCorrection';
import { repeatedEntry } from './kinds/repeatedEntry';
import { repeatedReconciliation } from './kinds/repeatedReconciliation';
import { transitLoss } from './kinds/transitLoss';
import type { KeyedEntry, ReviewKind } from './reviewKind';

/** In the order of the list, which puts a cause before what it can cause. */
const REVIEW_KINDS = {
  deadLetter,
  mismatchedDecimals,
  misdatedDocuments,
  overruledCorrection,
  conflictingCopy,
  repeatedReconciliation,
  outdatedSource,
  excessReturn,
  repeatedEntry,
  droppedPayment,
  outdatedCashCount,
  excessPayment,
  creditLimit,
  closedPeriod,
  duplicateParty,
  duplicateBarcode,
  duplicateItem,
  duplicateUser,
  misorderedCount,
  countedTransfer,
  transitLoss,
  negativeBatch,
};

export type ReviewKindName = keyof typeof REVIEW_KINDS;

export const REVIEW_KIND_NAMES = Object.keys(REVIEW_KINDS) as ReviewKindName[];

type EntryFields<Name extends ReviewKindName> = Awaited<ReturnType<(typeof REVIEW_KINDS)[Name]['listEntries']>>[number];

export type ReviewEntry<Name extends ReviewKindName = ReviewKindName> = {
  [Kind in Name]: EntryFields<Kind> & { kind: Kind };
}[Name];

export function getReviewKind(name: ReviewKindName): ReviewKind<KeyedEntry> {
  return REVIEW_KINDS[name];
}
