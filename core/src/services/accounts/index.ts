export { listBookEntries, type AccountEntry, type BookEntry, type BookKey } from './accountBook';
export { getAccountBalances, listAccountBalances, type AccountBalances } from './accountQueries';
export * from './balanceCommands';
export * from './bankAccounts';
export * from './exchangeResidues';
export * from './postBankReconciliation';
export * from './postMoneyTransfer';
export {
  copyReconciliationToDraft,
  deselectBankEntries,
  saveStatementDraft,
  selectBankEntries,
  toggleBankEntry,
} from './reconciliationDraft';
export { getReconciliationState, listUnclearedEntries, type ReconciliationState } from './reconciliationQueries';
export * from './revaluations';
export * from './vatSettlements';
