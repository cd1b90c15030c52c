import { toBaseUnits } from '../../src/domain';
import { VOUCHER_DIRECTIONS } from '../../src/domain/debts';
import { calculateCartTotals } from '../../src/domain/sales';
import * as accounts from '../../src/services/accounts';
import { bounceCheque, clearCheque, depositCheque, postOpeningCheque } from '../../src/services/cheques';
import { queryDuringCorrection, type CorrectionInput } from '../../src/services/corrections';
import * as debts from '../../src/services/debts';
import { getExpenseCopy, postExpense, postOtherIncome } from '../../src/services/expenses';
import { createId, type Session } from '../../src/services/framework';
import * as invoices from '../../src/services/invoices';
import { getPurchaseCorrection, postPurchase } from '../../src/services/purchases';
import { buildCartInput, getCorrectionCart, postQuote } from '../../src/services/sales';
import * as stock from '../../src/services/stock';
import { buildSaleCorrection, loadCartSettings } from '../correctionFixtures';

/** The command of a form, and the values with which it opens. Null if the document has no form. */
type Form = { command: CorrectionInput['command']; values: object } | null;
type FormLoader<Type extends DocumentType> = (session: Session, document: DocumentOf<Type>) => Promise<Form>;

async function loadGetCurrency(session: Session) {
  return (await loadCartSettings(session)).getCurrency;
}

function defineReturnForm(
  commands: Record<'linked' | 'unlinked', CorrectionInput['command']>,
): FormLoader<'saleReturn' | 'purchaseReturn'> {
  return async (session, { id, source }) => {
    if (!source) {
      return { command: commands.unlinked, values: await invoices.getUnlinkedReturnDraft(session, { reissuedId: id }) };
    }
    const input = { invoiceId: source.id, reissuedId: id };
    const draft = await queryDuringCorrection(session, { documentId: id, query: invoices.getReturnDraft, input });
    return { command: commands.linked, values: draft.input };
  };
}

const loadVoucherForm: FormLoader<'receipt' | 'payment'> = async (session, { id, type }) => ({
  command: type === 'receipt' ? debts.postReceipt : debts.postPayment,
  values: await debts.getVoucherDraft(session, { direction: VOUCHER_DIRECTIONS[type], sourceDocumentId: id }),
});

const loadEntryForm: FormLoader<'expense' | 'otherIncome'> = async (session, { id, type }) => ({
  command: type === 'expense' ? postExpense : postOtherIncome,
  values: (await getExpenseCopy(session, id)).values,
});

const loadOutboundForm: FormLoader<'stockTransfer' | 'writeOff'> = async (session, { id, type }) => ({
  command: type === 'writeOff' ? stock.postWriteOff : stock.postStockTransfer,
  values: await stock.getOutboundDefaults(session, { type, sourceDocumentId: id }),
});

const loadChequeEventForm: FormLoader<'chequeDeposit' | 'chequeClearance' | 'chequeBounce'> = async (_, event) => ({
  command: { chequeDeposit: depositCheque, chequeClearance: clearCheque, chequeBounce: bounceCheque }[event.type],
  values: { ...event, chequeId: event.cheque.id, accountId: 'account' in event ? event.account.id : null },
});

const loadTransferForm: FormLoader<'moneyTransfer' | 'drawing' | 'capitalDeposit' | 'ownerBoxEntry'> = async (
  session,
  transfer,
) => ({
  command: accounts.postMoneyTransfer,
  values: accounts.toMoneyTransferInput(transfer, await loadGetCurrency(session)),
});

/** Null for a type that cannot be corrected. */
export const FORM_LOADERS: { [Type in DocumentType]: FormLoader<Type> | null } = {
  async sale(session, { id }) {
    const { command, input } = await buildSaleCorrection(session, id);
    return { command, values: input };
  },
  async quote(session, { id }) {
    const [cart, settings] = [await getCorrectionCart(session, id), await loadCartSettings(session)];
    return { command: postQuote, values: buildCartInput(cart, settings, calculateCartTotals(cart, settings).total) };
  },
  purchase: async (session, { id }) => ({
    command: postPurchase,
    values: (await getPurchaseCorrection(session, id)).draft,
  }),
  saleReturn: defineReturnForm({ linked: invoices.postSaleReturn, unlinked: invoices.postUnlinkedSaleReturn }),
  purchaseReturn: defineReturnForm({
    linked: invoices.postPurchaseReturn,
    unlinked: invoices.postUnlinkedPurchaseReturn,
  }),

  async openingStock(session, { id, lines: [line, ...otherLines], warehouseId }) {
    if (!line || otherLines.length > 0) return null;
    const source = { itemId: line.itemId, warehouseId, sourceDocumentId: id };
    const defaults = await stock.getOpeningDefaults(session, source);
    const batches = defaults.batches.map((batch) => ({
      ...batch,
      quantities: [{ unitId: defaults.stock.item.units[0].id, quantity: toBaseUnits(batch.quantityThousandths) }],
    }));
    return { command: stock.postOpeningStock, values: { ...source, cost: defaults.cost, batches } };
  },
  async stockCount(session, { id }) {
    await stock.discardCount(session);
    return { command: stock.postCount, values: await stock.startCountCorrection(session, id) };
  },
  stockTransfer: loadOutboundForm,
  transferReceipt: async (session, { id }) => ({
    command: stock.postTransferReceipt,
    values: (await stock.getReceiptDraft(session, { receiptId: id })).values,
  }),
  writeOff: loadOutboundForm,

  receipt: loadVoucherForm,
  payment: loadVoucherForm,
  async openingBalance(session, opening) {
    const values = debts.toPartyAmountInput(opening, (await loadGetCurrency(session))(opening.currency));
    return { command: debts.postOpeningBalance, values: { ...opening, ...values } };
  },
  async openingCheque(session, opening) {
    const values = debts.toPartyAmountInput(opening, (await loadGetCurrency(session))(opening.currency));
    return { command: postOpeningCheque, values: { ...opening, ...values, ...debts.toChequeInput(opening.cheque) } };
  },
  currencyOffset: async (session, offset) => ({
    command: debts.postCurrencyOffset,
    values: debts.toCurrencyOffsetDraft(offset, await loadGetCurrency(session)),
  }),
  chequeDeposit: loadChequeEventForm,
  chequeClearance: loadChequeEventForm,
  chequeBounce: loadChequeEventForm,

  expense: loadEntryForm,
  otherIncome: loadEntryForm,
  moneyTransfer: loadTransferForm,
  drawing: loadTransferForm,
  capitalDeposit: loadTransferForm,
  async ownerBoxEntry(session, entry) {
    if (entry.kind === 'exchange') return loadTransferForm(session, entry);
    const values = accounts.toOwnerBoxEntryInput(entry, await loadGetCurrency(session));
    return values && { command: accounts.postOwnerBoxEntry, values };
  },
  accountOpening: async (session, opening) => ({
    command: accounts.postAccountOpening,
    values: accounts.toAccountOpeningInput(opening, await loadGetCurrency(session)),
  }),
  openingVat: async (session, opening) => ({
    command: accounts.postOpeningVat,
    values: accounts.toOpeningVatInput(opening, await loadGetCurrency(session)),
  }),
  vatSettlement: async (session, settlement) => ({
    command: accounts.postVatSettlement,
    values: accounts.toVatSettlementInput(settlement, await loadGetCurrency(session)),
  }),
  cashReconciliation: async (session, count) => ({
    command: accounts.postCashReconciliation,
    values: accounts.toCashReconciliationInput(count, await loadGetCurrency(session)),
  }),
  async bankReconciliation(session, { id }) {
    const book = await accounts.copyReconciliationToDraft(session, id);
    const state = await accounts.getReconciliationState(session, book);
    return { command: accounts.postBankReconciliation, values: { ...book, ...state } };
  },
  // Before version 3 a revaluation stored its gain. Correcting one is how the user brings that gain up to date.
  revaluation: async (_, revaluation) =>
    revaluation.schemaVersion < 3 ? null : { command: accounts.postRevaluation, values: revaluation },

  batchCorrection: null,
  costCorrection: null,
  unitConversion: null,
  partyMerge: null,
  itemMerge: null,
  creditAllocation: null,
  exchangeAdjustment: null,
  correctionPayment: null,
  cashCountAdjustment: null,
  shiftOpen: null,
  shiftClose: null,
  void: null,
  audit: null,
  periodLock: null,
};

export const CORRECTABLE_TYPES = (Object.keys(FORM_LOADERS) as DocumentType[]).filter((type) => FORM_LOADERS[type]);

/** The correction that the form of `document` submits if the user changes nothing. */
export async function buildUnchangedCorrection(session: Session, document: PostedDocument) {
  const loadForm = FORM_LOADERS[document.type] as FormLoader<DocumentType> | null;
  const form = await loadForm?.(session, document);
  if (!form) return null;
  const id = document.type === 'stockCount' ? {} : { id: createId(session.platform) };
  return { documentId: document.id, command: form.command, input: { ...form.values, ...id } } as CorrectionInput;
}
