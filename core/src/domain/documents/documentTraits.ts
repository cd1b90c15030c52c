import { INVOICE_TRAITS } from '../invoices';
import { COUNTERPARTY_VOID_RULE, STANDARD_VOID_RULE, type DocumentTraits, type VoidRule } from '../ledger';
import { DOCUMENT_TYPES, type DocumentType } from './postedDocument';

const OWNER_VOID_RULE: VoidRule = { ...STANDARD_VOID_RULE, extraPermission: 'ownerBox.access' };

const DOCUMENT_TRAITS: Record<DocumentType, DocumentTraits> = {
  ...INVOICE_TRAITS,

  openingStock: {
    numberLetter: 'O',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: true,
    isControlRecord: false,
    voidRule: { ...STANDARD_VOID_RULE, cancelsDuplicates: true },
  },
  stockCount: {
    numberLetter: 'C',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  stockTransfer: {
    numberLetter: 'T',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  transferReceipt: {
    numberLetter: 'TR',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  writeOff: {
    numberLetter: 'W',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  batchCorrection: {
    numberLetter: 'A',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  costCorrection: {
    numberLetter: 'A',
    viewPermission: 'costs.view',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    // It can have changed any earlier period. Another correction replaces it.
    voidRule: null,
  },
  unitConversion: {
    numberLetter: 'A',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: false,
    isOpeningEntry: false,
    isControlRecord: false,
    // The item's units change with it, so only `undoSmallerUnit` reverses it.
    voidRule: null,
  },
  itemMerge: {
    numberLetter: 'A',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    // Both records change with a merge, so only `undoMerge` reverses it.
    voidRule: null,
  },
  partyMerge: {
    numberLetter: 'A',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: false,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: null,
  },

  receipt: {
    numberLetter: 'RV',
    viewPermission: 'anyUser',
    partyRole: 'either',
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: COUNTERPARTY_VOID_RULE,
  },
  payment: {
    numberLetter: 'PV',
    viewPermission: 'anyUser',
    partyRole: 'either',
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: COUNTERPARTY_VOID_RULE,
  },
  openingBalance: {
    numberLetter: 'OB',
    viewPermission: 'anyUser',
    partyRole: 'either',
    hasLedgerEffects: true,
    isOpeningEntry: true,
    isControlRecord: false,
    voidRule: { ...STANDARD_VOID_RULE, cancelsDuplicates: true },
  },
  creditAllocation: {
    numberLetter: 'CA',
    viewPermission: 'anyUser',
    partyRole: 'either',
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  currencyOffset: {
    numberLetter: 'CA',
    viewPermission: 'anyUser',
    partyRole: 'either',
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },

  openingCheque: {
    numberLetter: 'OC',
    viewPermission: 'anyUser',
    partyRole: 'either',
    hasLedgerEffects: true,
    isOpeningEntry: true,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  chequeDeposit: {
    numberLetter: 'CH',
    viewPermission: 'anyUser',
    partyRole: 'either',
    hasLedgerEffects: false,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  chequeClearance: {
    numberLetter: 'CH',
    viewPermission: 'anyUser',
    partyRole: 'either',
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  chequeBounce: {
    numberLetter: 'CH',
    viewPermission: 'anyUser',
    partyRole: 'either',
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },

  expense: {
    numberLetter: 'E',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    // Each offline device posts its own copy of a recurring expense.
    voidRule: { ...COUNTERPARTY_VOID_RULE, cancelsDuplicates: true },
  },
  otherIncome: {
    numberLetter: 'I',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: COUNTERPARTY_VOID_RULE,
  },

  moneyTransfer: {
    numberLetter: 'X',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  drawing: {
    numberLetter: 'X',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: OWNER_VOID_RULE,
  },
  capitalDeposit: {
    numberLetter: 'X',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: OWNER_VOID_RULE,
  },
  ownerBoxEntry: {
    // Its own sequence, so that private entries leave no gap in the numbers that other users see.
    numberLetter: 'PB',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  accountOpening: {
    numberLetter: 'AO',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: true,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  openingVat: {
    numberLetter: 'AO',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: true,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  vatSettlement: {
    numberLetter: 'V',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  revaluation: {
    numberLetter: 'FX',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  exchangeAdjustment: {
    numberLetter: 'FX',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: null,
  },
  cashReconciliation: {
    numberLetter: 'K',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
  },
  bankReconciliation: {
    numberLetter: 'K',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: false,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: { ...STANDARD_VOID_RULE, repostsCompanions: true },
  },

  correctionPayment: {
    numberLetter: 'CP',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isControlRecord: false,
    isOpeningEntry: false,
    voidRule: STANDARD_VOID_RULE,
  },
  cashCountAdjustment: {
    numberLetter: 'KA',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isControlRecord: false,
    isOpeningEntry: false,
    voidRule: null,
  },

  shiftOpen: {
    numberLetter: 'H',
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: null,
  },
  shiftClose: {
    numberLetter: null,
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: null,
  },

  void: {
    numberLetter: null,
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: false,
    isOpeningEntry: false,
    isControlRecord: true,
    voidRule: null,
  },
  audit: {
    numberLetter: null,
    viewPermission: 'audit.view',
    partyRole: null,
    hasLedgerEffects: false,
    isOpeningEntry: false,
    isControlRecord: true,
    voidRule: null,
  },
  periodLock: {
    numberLetter: null,
    viewPermission: 'anyUser',
    partyRole: null,
    hasLedgerEffects: false,
    isOpeningEntry: false,
    isControlRecord: true,
    voidRule: null,
  },
};

export function getDocumentTraits(type: DocumentType): DocumentTraits {
  return DOCUMENT_TRAITS[type];
}

export function listDocumentTypes(predicate: (traits: DocumentTraits) => boolean): DocumentType[] {
  return DOCUMENT_TYPES.filter((type) => predicate(DOCUMENT_TRAITS[type]));
}

/** Every type except voids, audit events and period locks. */
export const BUSINESS_DOCUMENT_TYPES = listDocumentTypes(({ isControlRecord }) => !isControlRecord);

/** The types that post to the books in a party's name. A party that has one cannot import an opening balance. */
export const PARTY_LEDGER_TYPES = listDocumentTypes(
  ({ partyRole, hasLedgerEffects }) => partyRole !== null && hasLedgerEffects,
);

/** One command posts all of these, and its accounts decide the type. */
const MONEY_TRANSFER_TYPES: readonly DocumentType[] = ['moneyTransfer', 'drawing', 'capitalDeposit'];

export function canReplaceType(originalType: DocumentType, type: DocumentType): boolean {
  return type === originalType || [originalType, type].every((member) => MONEY_TRANSFER_TYPES.includes(member));
}
