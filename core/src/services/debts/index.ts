export { chequeInputSchema, resolveChequeDetails, toChequeInput, type ChequeInput } from './chequeInput';
export { checkEventDate, loadChequeState, type ChequeState } from './chequeState';
export {
  buildCreditAllocation,
  listOffsetCurrencies,
  listOffsetFigures,
  offsetPartyDebts,
  postPartyDocument,
  reallocateCredit,
  reallocatePartyCredit,
} from './creditAllocation';
export { postCurrencyOffset, toCurrencyOffsetDraft, type CurrencyOffsetDraft } from './currencyOffset';
export { getStatementAccessRule, VIEW_DEBTS, VIEW_PAYABLES, VOUCHER_PERMISSIONS } from './debtAccess';
export {
  getDebtTotals,
  getPartyDebts,
  getUnclearedCheques,
  listDebts,
  type DebtRow,
  type DebtTotal,
  type PartyDebts,
} from './debtQueries';
export { loadAging, loadPastAging, type PartyAging } from './loadAging';
export { listDatedBalances, type DatedBalance, type SettleableItemFilter } from './loadOpenItems';
export {
  partyAmountInputSchema,
  resolvePartyAmount,
  toPartyAmountInput,
  type PartyAmountInput,
} from './partyAmountInput';
export {
  getStatementSummary,
  listStatementRows,
  type StatementRequest,
  type StatementRow,
  type StatementSummary,
} from './partyStatement';
export {
  buildOpeningBalanceFields,
  getOpeningDebtDate,
  postOpeningBalance,
  type OpeningBalanceInput,
} from './postOpeningBalance';
export { postPayment, postReceipt, VOUCHER_METHODS, type VoucherInput } from './postVoucher';
export { listSettleableItems, previewVoucher, type VoucherPreview } from './previewVoucher';
export { changeDebtCurrency, getVoucherDraft, type VoucherDraft, type VoucherDraftRequest } from './voucherDraft';
