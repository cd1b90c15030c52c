import type { Generated } from 'kysely';
import type {
  BankEntry,
  ChequeSummary,
  DocumentStatus,
  DocumentType,
  ExpenseSummary,
  IsoDate,
  LedgerAccount,
  MasterKind,
  PartyAccount,
  PartyType,
  StockMoveKind,
  TaxLine,
} from '../domain';

/** A row of an RxDB collection. `data` is the document as JSON, without RxDB's own fields. */
export interface CollectionRow {
  sequence: Generated<number>;
  id: string;
  revision: string;
  lastWriteTime: number;
  isRemoved: number;
  data: string;
}

export interface DocumentRow {
  id: string;
  type: DocumentType;
  status: DocumentStatus;
  number: string | null;
  businessDate: IsoDate;
  hlc: number;
  postedAt: number;
  userId: string;
  deviceId: string;
  shiftId: string | null;
  deduplicationKey: string | null;
  title: string | null;
  partyId: string | null;
  referenceId: string | null;
  externalNumber: string | null;
  dueDate: IsoDate | null;
  currency: string;
  total: number;
  baseTotal: number;
  isPrivate: number;
}

/** `expiryDate` is an empty string where the domain has null, because it is part of primary keys. */
interface BatchColumns {
  itemId: string;
  lotNumber: string;
  expiryDate: string;
  quantityThousandths: number;
}

/** An item's balance after the move at `businessDate` and `hlc`. */
export interface ItemBalanceRow {
  itemId: string;
  businessDate: IsoDate;
  hlc: number;
  balanceThousandths: number;
  balanceValue: number;
  /** The average cost as a ratio. `averageThousandths` is 0 while the item has none. */
  averageValue: number;
  averageThousandths: number;
}

export interface StockMoveRow extends BatchColumns, ItemBalanceRow {
  documentId: string;
  moveIndex: number;
  kind: StockMoveKind;
  warehouseId: string;
  costValue: number;
  costThousandths: number;
  value: number;
  costAdjustment: number;
  /** JSON: `source` of a sale return, or `countedBatches` and `batchChanges` of a count. */
  details: string | null;
}

/** Debits are positive. */
interface LedgerColumns {
  account: LedgerAccount;
  subledgerId: string;
  currency: string;
  amount: number;
  baseAmount: number;
}

/** Tables whose rows are sums over effective documents. A row whose sums are all zero does not exist. */
export interface TotalsTables {
  journal_lines: LedgerColumns & { businessDate: IsoDate; hlc: number; documentId: string };
  account_balances: LedgerColumns;
  daily_account_totals: { businessDate: IsoDate; account: LedgerAccount; baseAmount: number };
  monthly_account_totals: { month: string; account: LedgerAccount; baseAmount: number };
  /** The net change of each cash register and bank account. */
  daily_money_totals: Omit<LedgerColumns, 'baseAmount'> & { businessDate: IsoDate };
  /** The net change of what each party owes. */
  daily_party_totals: { partyId: string; currency: string; businessDate: IsoDate; amount: number };
  /** The unsettled part of each document on a party account. Positive when the party owes the shop. */
  open_items: {
    partyId: string;
    currency: string;
    documentId: string;
    account: PartyAccount;
    amount: number;
    baseAmount: number;
  };
  /** What each later document settled of an open item. */
  open_item_settlements: {
    openItemId: string;
    documentId: string;
    businessDate: IsoDate;
    partyId: string;
    currency: string;
    amount: number;
    baseAmount: number;
  };
  /** What no reconciliation has cleared. An entry that is voided after it was cleared remains, with the opposite sign. */
  uncleared_bank_entries: BankEntry;
  daily_document_totals: {
    businessDate: IsoDate;
    type: DocumentType;
    userId: string;
    documentCount: number;
    baseTotal: number;
  };
  daily_tax_totals: TaxLine & { businessDate: IsoDate };
  daily_item_sales: {
    businessDate: IsoDate;
    itemId: string;
    quantityThousandths: number;
    revenue: number;
    cost: number;
  };
  /** Sales and sale returns without VAT. `partyId` is an empty string for walk-in customers. */
  daily_sale_totals: {
    businessDate: IsoDate;
    partyId: string;
    userId: string;
    invoiceCount: number;
    sales: number;
    returns: number;
    cost: number;
  };
  /** Counts the documents that use each foreign currency, voided ones included. */
  used_currencies: { currency: string; documentCount: number };
  batch_balances: BatchColumns & { warehouseId: string };
  /** Inbound quantities of batches that have a lot number. Rows outlive the batch. */
  lot_receipts: BatchColumns & { businessDate: IsoDate; hlc: number };
}

export interface Tables extends TotalsTables {
  posted_documents: CollectionRow;
  master_data: CollectionRow & { kind: Generated<MasterKind> };
  local_data: CollectionRow;
  /** `openAmount` is what is still owed on a sale or purchase, in its currency. */
  documents: DocumentRow & { openAmount: Generated<number> };
  document_cheques: ChequeSummary & { documentId: string };
  expense_entries: ExpenseSummary & { documentId: string };
  audit_events: { documentId: string; event: string };
  stock_moves: StockMoveRow;
  /** One row for each item that has moves: its balance after the last one. */
  item_balances: ItemBalanceRow & { lastSaleDate: IsoDate | null };
  /** The active items whose stock over all warehouses is at or below their minimum. */
  item_shortages: { id: string; searchText: string };
  /** An item ages from `dueDate`. `invoiceSign` is the sign of its amount while it is an unpaid sale or purchase. */
  open_items: TotalsTables['open_items'] & { dueDate: IsoDate; invoiceSign: 1 | -1 | null };
  /** The earliest due date among a party's open items whose amounts have `sign`. */
  oldest_debts: { partyId: string; currency: string; sign: 1 | -1; dueDate: IsoDate };
  /** The highest `hlc`, and the highest sequence of each number prefix such as `M-S`. */
  high_water_marks: { name: string; value: number };
  items: {
    id: string;
    name: string;
    searchText: string;
    groupId: string | null;
    baseUnitName: string;
    minimumStockThousandths: number;
    isService: number;
    isActive: number;
    isDeleted: number;
  };
  item_barcodes: { barcodeKey: string; itemId: string; unitId: string };
  parties: { id: string; name: string; searchText: string; type: PartyType; isDeleted: number };
}

export const HLC_MARK_NAME = 'hlc';
