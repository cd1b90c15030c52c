import type { DocumentType, IsoDate, LedgerAccount, TaxLine } from '../../domain';
import type { RevaluedBalance } from '../../domain/accounts';
import { BATCH_COLUMNS } from './stockTables';
import { integer, text, type Column, type TableDefinition } from './tableDefinition';

const businessDate = text<IsoDate>();
/** See `getBranchKey`. */
const branchKey = text();
const SUBLEDGER_COLUMNS = { account: text<LedgerAccount>(), subledgerId: text(), currency: text() };
/** Debits are positive. `amount` is in the row's currency. */
const AMOUNT_COLUMNS = { amount: integer(), baseAmount: integer() };

/** Each of `values` is a sum over the effective documents. A row whose sums are all zero does not exist. */
export const TOTALS_TABLES = {
  journal_lines: {
    key: { businessDate, hlc: integer(), documentId: text(), ...SUBLEDGER_COLUMNS },
    values: AMOUNT_COLUMNS,
    indexes: { journal_lines_by_account: '(account, subledgerId, businessDate, hlc)' },
  },
  account_balances: { key: SUBLEDGER_COLUMNS, values: AMOUNT_COLUMNS },
  daily_account_totals: {
    key: { businessDate, account: text<LedgerAccount>(), branchKey },
    values: { baseAmount: integer() },
  },
  monthly_account_totals: {
    key: { month: text(), account: text<LedgerAccount>(), branchKey },
    values: { baseAmount: integer() },
  },
  /** The net change of each cash register and bank account. */
  daily_money_totals: { key: { ...SUBLEDGER_COLUMNS, businessDate }, values: { amount: integer() } },
  /** The net change of what each party owes. */
  daily_party_totals: { key: { partyId: text(), currency: text(), businessDate }, values: { amount: integer() } },
  /** The open items without a due date, by the sign of their amounts. */
  undated_debts: { key: { partyId: text(), currency: text(), sign: integer<1 | -1>() }, values: { amount: integer() } },
  /** What each later document settled of an open item. */
  open_item_settlements: {
    key: { openItemId: text(), documentId: text(), businessDate, partyId: text(), currency: text() },
    values: AMOUNT_COLUMNS,
  },
  /** What no reconciliation has cleared. An entry that is voided after it was cleared remains, with the opposite sign. */
  uncleared_bank_entries: {
    key: { accountId: text(), currency: text(), businessDate, documentId: text() },
    values: { amount: integer() },
  },
  /** What reconciliations have cleared. Its key finds the entries of a corrected document. */
  cleared_bank_entries: {
    key: { documentId: text(), accountId: text(), currency: text(), businessDate },
    values: { amount: integer() },
  },
  /** The balances of each effective revaluation's currency at the end of its date. */
  revalued_balances: {
    key: { documentId: text(), account: text<RevaluedBalance['account']>() },
    values: AMOUNT_COLUMNS,
  },
  daily_document_totals: {
    key: { businessDate, type: text<DocumentType>(), userId: text(), branchKey },
    values: { documentCount: integer(), baseTotal: integer() },
  },
  daily_tax_totals: {
    key: {
      businessDate,
      direction: text<TaxLine['direction']>(),
      taxClass: text<TaxLine['taxClass']>(),
      vatRate: text(),
    },
    values: { net: integer(), vat: integer() },
  },
  daily_item_sales: {
    key: { businessDate, itemId: text(), branchKey },
    values: { quantityThousandths: integer(), revenue: integer(), cost: integer() },
  },
  /** The lines that moved no stock, such as a service's. A merge finds an item's other sales in `stock_moves`. */
  unstocked_sales: { key: { itemId: text(), documentId: text() }, values: { lineCount: integer() } },
  /** Sales and sale returns without VAT. `partyId` is an empty string for walk-in customers. */
  daily_sale_totals: {
    key: { businessDate, partyId: text(), userId: text(), branchKey },
    values: { invoiceCount: integer(), sales: integer(), returns: integer(), cost: integer() },
  },
  /** Counts the documents that use each foreign currency. Unlike the other sums, it includes voided documents. */
  used_currencies: { key: { currency: text() }, values: { documentCount: integer() } },
  batch_balances: {
    key: { itemId: text(), warehouseId: text(), ...BATCH_COLUMNS },
    values: { quantityThousandths: integer() },
    indexes: {
      negative_batches: '(itemId) WHERE quantityThousandths < 0',
      batch_balances_by_expiry: `(expiryDate, quantityThousandths) WHERE expiryDate <> ''`,
    },
  },
  /** The transfers that need a receipt, less the receipts, by the ID of the transfer's first version. */
  open_transfers: { key: { transferId: text() }, values: { documentCount: integer() } },
  /** The inbound quantities of batches that have a lot number or an expiry. They stay after the batch is sold out. */
  lot_receipts: {
    key: { lotNumber: text(), itemId: text(), expiryDate: BATCH_COLUMNS.expiryDate, businessDate, hlc: integer() },
    values: { quantityThousandths: integer() },
  },
} satisfies Record<string, TableDefinition & { values: Record<string, Column<number>> }>;

export type TotalsTableName = keyof typeof TOTALS_TABLES;
