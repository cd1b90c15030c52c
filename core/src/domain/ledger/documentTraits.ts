import type { AccessRule } from '../masterData';

export interface VoidRule {
  /** Required in addition to `documents.void`. */
  extraPermission: AccessRule;
  /** A user with `sales.create` can void their own document without `documents.void`, if a manager approves. */
  allowsSellerRequest: boolean;
  /** True if a void cancels every copy with the same `deduplicationKey`. Otherwise the next copy becomes effective. */
  cancelsDuplicates: boolean;
  /** True if its money passes to or from another person, with whom a correction's difference can be settled later. */
  hasCounterparty: boolean;
  /** True if its command posts its companions too. Otherwise a correction leaves them as they are. */
  repostsCompanions: boolean;
}

export const STANDARD_VOID_RULE: VoidRule = {
  extraPermission: 'anyUser',
  allowsSellerRequest: false,
  cancelsDuplicates: false,
  hasCounterparty: false,
  repostsCompanions: false,
};

export const COUNTERPARTY_VOID_RULE: VoidRule = { ...STANDARD_VOID_RULE, hasCounterparty: true };

/** The rules that depend only on a document's type. No field is optional, so that a new type has to decide each one. */
export interface DocumentTraits {
  /** Types with the same letter share one number sequence. Null for a type without numbers. */
  numberLetter: string | null;
  /** Applies in addition to `buildVisibilityFilter`, which limits a cashier to their own documents of one shift. */
  viewPermission: AccessRule;
  /** The role of the party that the document names. Null if it names none. */
  partyRole: 'customer' | 'supplier' | 'either' | null;
  /** True if the type's `DocumentEffects` build journal lines or stock moves. */
  hasLedgerEffects: boolean;
  /** True if it records what the shop had before it used the app. A year with nothing else needs no closing. */
  isOpeningEntry: boolean;
  /** True for a record about other documents or the app, which stores no amounts and is not in document lists. */
  isControlRecord: boolean;
  /** Null for a type that cannot be voided. */
  voidRule: VoidRule | null;
}
