export * from './documentInputs';
export { listBookEntries, type AccountEntry, type BookEntry, type BookKey } from './accountBook';
export { getAccountBalances, listAccountBalances, type AccountBalances } from './accountQueries';
export {
  postAccountOpening,
  postCashReconciliation,
  postOwnerBoxEntry,
  type AccountOpeningInput,
  type CashReconciliationInput,
  type OwnerBoxEntryInput,
} from './balanceCommands';
export {
  createBankAccount,
  deleteBankAccount,
  findBankAccountUse,
  renameBankAccount,
  restoreBankAccount,
} from './bankAccounts';
export { postExchangeAdjustments, writeOffExchangeResidues } from './exchangeResidues';
export { ADJUSTMENT_KEY_PREFIX, postBankReconciliation } from './postBankReconciliation';
export { postMoneyTransfer, type MoneyTransferInput } from './postMoneyTransfer';
export {
  copyReconciliationToDraft,
  deselectBankEntries,
  saveStatementDraft,
  selectBankEntries,
  toggleBankEntry,
  type DraftKey,
} from './reconciliationDraft';
export { getReconciliationState, listUnclearedEntries, type ReconciliationState } from './reconciliationQueries';
export {
  getRevaluationLines,
  listOutdatedRevaluations,
  postRevaluation,
  previewRevaluation,
  revaluationFieldsSchema,
  type OutdatedRevaluation,
  type RevaluationInput,
} from './revaluations';
export {
  getVatPosition,
  postOpeningVat,
  postVatSettlement,
  type OpeningVatInput,
  type VatPosition,
  type VatSettlementInput,
} from './vatSettlements';
