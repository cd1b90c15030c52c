import { DOCUMENT_TYPES, getToday, LEDGER_ACCOUNTS, MAIN_WAREHOUSE_ID } from '../src/domain';
import { REPORT_NAMES } from '../src/domain/reports';
import { readSheets } from '../src/formats/spreadsheets';
import { postRevaluation } from '../src/services/accounts';
import type { Session } from '../src/services/framework';
import { createReportSchedule, listInbox, runReportSchedules } from '../src/services/reports';
import { getCorrectionCart, postQuote } from '../src/services/sales';
import { addAccountOpening, addExpense, runWithNewId } from './accountFixtures';
import { addTransferToClosedBranch } from './branchFixtures';
import { addDebtParty, CHEQUE_INPUT } from './debtFixtures';
import { addCurrency, addItem, addParty, addPurchase, addSale, buildSaleInput } from './fixtures';
import { APRIL, buildReportRequest } from './reportFixtures';
import { buildReturnInput } from './returnFixtures';
import { openReview } from './reviewFixtures';
import { encodeLines } from './spreadsheetFixtures';
import { addCount, addCountDraft, buildEntry, buildOutboundInput } from './stockFixtures';

const SHIFT_FIGURES = [{ kind: 'expected', currency: 'IQD' }, { kind: 'voids' }] as const;

/** What the inputs select, besides the records that `prepareQueryInputs` adds. */
interface QueryTargets {
  /** For each query that takes a document's, an account's or a shift's ID. */
  ids: string[];
  searchTexts: string[];
}

/** Saves today's cash report in the user's inbox, which moves the clock to the next day. */
async function addSavedReport(session: Session) {
  await createReportSchedule(session, { name: 'cash-and-bank', frequency: 'daily' });
  session.platform.clock.advanceBy(24 * 3_600_000);
  await runReportSchedules(session, 'en');
  return (await listInbox(session))[0].id;
}

async function addQueriedRecords(session: Session) {
  const { partyId, addReceipt } = await addDebtParty(session);
  const { id: itemId } = await addItem(session);
  const lines = [{ itemId, quantity: '1', unitPrice: '1000' }];
  const purchase = await addPurchase(session, [{ ...lines[0], quantity: '5' }], { partyId });
  const sale = await addSale(session, lines, { partyId });
  const quote = await postQuote(session, buildSaleInput(session, lines));
  const cheque = await addReceipt('500', CHEQUE_INPUT);
  const expense = await addExpense(session);
  const review = await openReview(session);
  const transfer = await addTransferToClosedBranch(session, buildOutboundInput(session, itemId, 1000));
  const count = await addCount(session, itemId, [buildEntry('3')]);
  await addCountDraft(session);
  await addCurrency(session);
  await addAccountOpening(session, { currency: 'USD' });
  const exchangeRate = { foreign: '1', base: '1520' };
  const revaluation = await runWithNewId(postRevaluation, session, {
    currency: 'USD',
    businessDate: sale.businessDate,
    exchangeRate,
  });
  const documentIds = [purchase, sale, quote, cheque, expense, count, revaluation].map(({ id }) => id);
  const duplicates = {
    party: await addParty(session, { name: 'Huda' }),
    item: await addItem(session, { name: 'Aqua' }),
  };
  return {
    partyId,
    itemId,
    duplicates,
    sale,
    documentIds,
    review,
    transferId: transfer.id,
    entryId: await addSavedReport(session),
  };
}

/**
 * Adds one record of each kind that queries read, and returns valid inputs by query name. A query that is not listed
 * takes no input. An input with `format` is an export's, to which the caller adds `sink`.
 */
export async function prepareQueryInputs(session: Session, targets: QueryTargets): Promise<Record<string, unknown[]>> {
  const { partyId, itemId, duplicates, sale, documentIds, review, transferId, entryId } =
    await addQueriedRecords(session);
  const today = getToday(session.platform.clock);
  const ids = [...targets.ids, ...documentIds];
  const searches = ['', ...targets.searchTexts].map((searchText) => ({ searchText }));
  const buildSearches = (input: object) => searches.map((search) => ({ ...input, ...search }));
  const books = ids.map((accountId) => ({ accountId, currency: 'IQD' }));
  const balance = { partyId, currency: 'IQD', direction: 'in' };
  const reports = REPORT_NAMES.map((name) => buildReportRequest(name));
  const stock = { itemId, warehouseId: MAIN_WAREHOUSE_ID };
  const priceChange = { id: 'change', direction: 'increase', percent: '10' };
  const reorder = { coverageDays: 30, supplierId: null };
  const sheets = await readSheets(encodeLines('Name,Price', 'Tea,500'));

  return {
    checkCorrectable: ids,
    countRepricedItems: [priceChange],
    exportJournal: ['csv', 'ledger'].map((format) => ({ format, language: 'en' })),
    exportReport: reports.map((report) => ({ ...report, format: 'csv' })),
    exportSavedReport: [{ entryId, format: 'csv' }],
    exportTable: ['items', 'parties'].map((kind) => ({ kind, format: 'csv', language: 'en' })),
    exportUblInvoice: ids,
    findAutosave: ['cart'],
    findCreditedPurchase: [review],
    findInvoicesToReturn: ['1', ...targets.searchTexts],
    findItemLinks: [{ partyId, sourceLines: review.sourceLines }],
    findLastPurchase: [itemId],
    findPurchaseNumber: ids,
    findVoidDetails: ids,
    getAccountBalances: ids,
    getBatchReturnDraft: [{ ...stock, lotNumber: '', expiryDate: null, quantityThousandths: 1000 }],
    getChequeState: ids,
    getChequeTotals: ['in', 'out'],
    getCorrectionCart: ids,
    getCountEntry: [stock],
    getCurrencyDetail: ['IQD'],
    getDebtTotals: ['in', 'out'],
    getDocumentDetail: ids,
    getExpectedCash: ids,
    getExpenseCopy: ids,
    getExpenseTotals: ['expense', 'otherIncome'].map((type) => ({ type, range: APRIL })),
    getHistoricalRate: [{ currency: 'IQD', date: today }],
    getInvoiceActivity: ids,
    getItemDetails: [itemId],
    getItems: [[itemId]],
    getOpeningDefaults: [stock],
    getOutboundDefaults: [{ type: 'writeOff', itemId }],
    getParty: [partyId],
    getPartyDebts: [partyId],
    getReceiptDraft: [{ transferId }],
    getReconciliationState: books,
    getReorderLines: [reorder],
    getReport: reports,
    getRevaluationLines: ids,
    getPurchaseCorrection: ids,
    getQuoteCart: ids,
    getReturnDraft: ids.map((invoiceId) => ({ invoiceId })),
    getReviewProgress: ids,
    getSavedReport: [entryId],
    getShift: ids,
    getStatementSummary: [{ ...balance, range: APRIL }],
    getStockDocumentChanges: ids,
    getStockOutcome: ids,
    getUnclearedCheques: [partyId],
    getUnlinkedReturnDraft: [{}],
    getUser: [session.userId],
    getVatPosition: [today],
    getVoucherDraft: [balance, ...ids.map((sourceDocumentId) => ({ direction: 'in', sourceDocumentId }))],
    getWarehouseReport: [MAIN_WAREHOUSE_ID],
    getWarehouseStock: [stock],
    getWarehouseTotals: [MAIN_WAREHOUSE_ID],
    identifyScan: targets.searchTexts,
    listAuditEvents: [{}],
    listBookEntries: books.flatMap(buildSearches),
    listCheques: buildSearches({ direction: 'in', list: 'outstanding' }),
    listCountDifferences: searches,
    listCountedItems: [{}],
    listMergedRecords: [partyId, itemId],
    listOffsetFigures: [partyId],
    listCurrenciesOnDate: [today],
    listDebts: buildSearches({ direction: 'in' }),
    listDocuments: [
      {},
      { types: DOCUMENT_TYPES },
      ...ids.map((shiftId) => ({ shiftId })),
      ...LEDGER_ACCOUNTS.map((account) => ({ account })),
    ],
    listExpenseEntries: ['expense', 'otherIncome'].flatMap((type) => buildSearches({ type, range: APRIL })),
    listExpiringBatches: [{ status: 'expired' }],
    listInvoices: searches,
    listItemBatches: [stock],
    listItemMovements: buildSearches({ itemId }),
    listLabelCandidates: ids.map((id) => ({ kind: 'purchase', id })),
    listMissingCosts: searches,
    listPerishableItemIds: [[itemId]],
    listPurchaseDrafts: searches,
    listRateChanges: [{ currency: 'IQD' }],
    listRemainingItems: searches,
    listReorderLines: [reorder],
    listReorderSuggestions: [reorder],
    listReportRows: reports.flatMap(buildSearches),
    listSettleableItems: [balance],
    listShiftEntries: ids.flatMap((shiftId) => SHIFT_FIGURES.map((figure) => ({ shiftId, figure }))),
    listShifts: [{}],
    listShortages: searches,
    listSlowMovingItems: searches,
    listStatementRows: [{ ...balance, range: APRIL }],
    listSyncConflicts: [{}],
    listReappliedChanges: [{}],
    listUnclearedEntries: books.flatMap(buildSearches),
    listWarehouseItems: buildSearches({ warehouseId: MAIN_WAREHOUSE_ID }),
    listUnsyncedDevices: [{ since: 0 }],
    openPurchase: ids.map((sourceDocumentId) => ({ sourceDocumentId })),
    parseOutboundLine: [{ ...stock, batches: [buildEntry('1')] }],
    previewBulkPriceChange: [priceChange],
    previewCostCorrection: [{ itemId, cost: '600' }],
    previewImport: [{ kind: 'items', sheets, language: 'en' }],
    previewItemMerge: [{ sourceId: duplicates.item.id, targetId: itemId }],
    previewPartyMerge: [{ sourceId: duplicates.party.id, targetId: partyId }],
    previewReturn: [{ type: 'saleReturn', input: buildReturnInput(session, sale, ['1']) }],
    previewRevaluation: [{ currency: 'IQD', businessDate: today, exchangeRate: { foreign: '1', base: '1' } }],
    previewVoucher: [{ ...balance, debtCurrency: 'IQD', amount: '100' }],
    resolveScan: targets.searchTexts,
    restoreCart: [await getCorrectionCart(session, sale.id)],
    searchItems: searches,
    searchLots: searches,
    searchParties: searches,
    suggestItems: targets.searchTexts,
    traceLot: [{ itemId, lotNumber: 'A' }],
  };
}
