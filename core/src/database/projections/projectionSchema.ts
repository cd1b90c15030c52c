import { mapValues } from 'es-toolkit';
import { TRIGGER_DEFINITIONS } from './projectionTriggers';
import { TOTALS_TABLE_LAYOUTS, type TotalsTableLayout } from './totalsTables';

/** Increment after any change to these tables or to a document's effects. Databases then rebuild when they open. */
export const PROJECTION_VERSION = 7;

function buildTotalsTableDefinition({ keyColumns, sumColumns }: TotalsTableLayout): string {
  const columns = [
    ...keyColumns.map((column) => `${column} ${column === 'hlc' ? 'INTEGER' : 'TEXT'}`),
    ...sumColumns.map((column) => `${column} INTEGER NOT NULL`),
  ];
  return `(${columns.join(', ')}, PRIMARY KEY (${keyColumns.join(', ')})) STRICT, WITHOUT ROWID`;
}

const ITEM_BALANCE_COLUMNS = `itemId TEXT, businessDate TEXT, hlc INTEGER, balanceThousandths INTEGER,
  balanceValue INTEGER, averageValue INTEGER, averageThousandths INTEGER`;

const TABLE_DEFINITIONS = {
  ...mapValues(TOTALS_TABLE_LAYOUTS, buildTotalsTableDefinition),
  documents: `(id TEXT PRIMARY KEY, type TEXT, status TEXT, number TEXT, businessDate TEXT, hlc INTEGER,
    postedAt INTEGER, userId TEXT, deviceId TEXT, shiftId TEXT, deduplicationKey TEXT, title TEXT, partyId TEXT,
    referenceId TEXT, externalNumber TEXT, dueDate TEXT, currency TEXT, total INTEGER, baseTotal INTEGER,
    isPrivate INTEGER, openAmount INTEGER DEFAULT 0) STRICT`,
  document_cheques: `(documentId TEXT PRIMARY KEY, direction TEXT, number TEXT, dueDate TEXT, bankAccountId TEXT)
    STRICT, WITHOUT ROWID`,
  expense_entries: `(documentId TEXT PRIMARY KEY, categoryId TEXT, baseVat INTEGER) STRICT, WITHOUT ROWID`,
  audit_events: `(documentId TEXT PRIMARY KEY, event TEXT) STRICT, WITHOUT ROWID`,
  stock_moves: `(${ITEM_BALANCE_COLUMNS}, documentId TEXT, moveIndex INTEGER, kind TEXT, warehouseId TEXT,
    lotNumber TEXT, expiryDate TEXT, quantityThousandths INTEGER, costValue INTEGER, costThousandths INTEGER,
    value INTEGER, costAdjustment INTEGER, details TEXT,
    PRIMARY KEY (itemId, businessDate, hlc, documentId, moveIndex)) STRICT, WITHOUT ROWID`,
  item_balances: `(${ITEM_BALANCE_COLUMNS}, lastSaleDate TEXT, PRIMARY KEY (itemId)) STRICT, WITHOUT ROWID`,
  item_shortages: `(id TEXT PRIMARY KEY, searchText TEXT) STRICT, WITHOUT ROWID`,
  open_items: `(partyId TEXT, currency TEXT, documentId TEXT, account TEXT, amount INTEGER NOT NULL,
    baseAmount INTEGER NOT NULL, dueDate TEXT, invoiceSign INTEGER,
    PRIMARY KEY (partyId, currency, documentId, account)) STRICT, WITHOUT ROWID`,
  oldest_debts: `(partyId TEXT, currency TEXT, sign INTEGER, dueDate TEXT,
    PRIMARY KEY (partyId, currency, sign)) STRICT, WITHOUT ROWID`,
  high_water_marks: `(name TEXT PRIMARY KEY, value INTEGER) STRICT, WITHOUT ROWID`,
  items: `(id TEXT PRIMARY KEY, name TEXT, searchText TEXT, groupId TEXT, baseUnitName TEXT,
    minimumStockThousandths INTEGER, isService INTEGER, isActive INTEGER, isDeleted INTEGER) STRICT, WITHOUT ROWID`,
  item_barcodes: `(barcodeKey TEXT, itemId TEXT, unitId TEXT, PRIMARY KEY (barcodeKey, itemId)) STRICT, WITHOUT ROWID`,
  parties: `(id TEXT PRIMARY KEY, name TEXT, searchText TEXT, type TEXT, isDeleted INTEGER) STRICT, WITHOUT ROWID`,
};

const INDEX_DEFINITIONS = {
  documents_by_date: 'documents (businessDate, hlc)',
  documents_by_type: 'documents (type, businessDate, hlc)',
  documents_by_number: 'documents (number) WHERE number IS NOT NULL',
  documents_by_party: 'documents (partyId, type, businessDate, hlc) WHERE partyId IS NOT NULL',
  documents_by_shift: 'documents (shiftId, userId)',
  documents_by_reference: 'documents (referenceId, type) WHERE referenceId IS NOT NULL',
  documents_by_deduplication_key: 'documents (deduplicationKey) WHERE deduplicationKey IS NOT NULL',
  shifts_by_device: `documents (type, deviceId, hlc) WHERE type = 'shiftOpen'`,
  documents_by_external_number: 'documents (externalNumber COLLATE NOCASE, partyId) WHERE externalNumber IS NOT NULL',
  purchase_moves_by_item: `stock_moves (itemId, kind, businessDate, hlc) WHERE kind = 'purchase'`,
  documents_by_user: 'documents (userId, type, businessDate, hlc)',
  voided_documents_by_type: `documents (type, businessDate, hlc) WHERE status = 'voided'`,
  unpaid_documents_by_type: 'documents (type, businessDate, hlc) WHERE openAmount > 0',
  unpaid_documents_by_party: 'documents (partyId, type, businessDate, hlc) WHERE openAmount > 0',
  unpaid_documents_by_user: 'documents (userId, type, businessDate, hlc) WHERE openAmount > 0',
  lot_receipts_by_lot: 'lot_receipts (lotNumber COLLATE NOCASE, itemId)',
  journal_lines_by_account: 'journal_lines (account, subledgerId, businessDate, hlc)',
  endorsements_by_due_date: `documents (type, dueDate) WHERE type = 'payment' AND referenceId IS NOT NULL`,
  open_items_by_due_date: 'open_items (partyId, currency, sign(amount), dueDate)',
  open_items_except_unpaid_invoices: 'open_items (partyId) WHERE sign(amount) IS NOT invoiceSign',
  oldest_debts_by_due_date: 'oldest_debts (sign, dueDate)',
  open_items_by_document: 'open_items (documentId)',
  credit_open_items: `open_items (documentId) WHERE iif(account = 'receivable', amount < 0, amount > 0)`,
  negative_batches: 'batch_balances (itemId) WHERE quantityThousandths < 0',
  batch_balances_by_expiry: `batch_balances (expiryDate, quantityThousandths) WHERE expiryDate <> ''`,
  items_by_search_text: 'items (searchText, id, isDeleted, isActive)',
  item_shortages_by_search_text: 'item_shortages (searchText)',
  items_by_group: 'items (groupId, searchText)',
  item_barcodes_by_item: 'item_barcodes (itemId)',
  parties_by_search_text: 'parties (searchText)',
};

export type IndexName = keyof typeof INDEX_DEFINITIONS;

export const PROJECTION_TABLE_NAMES = Object.keys(TABLE_DEFINITIONS);

export const PROJECTION_SCHEMA_STATEMENTS = [
  ...Object.entries(TABLE_DEFINITIONS).map(([name, definition]) => `CREATE TABLE ${name} ${definition}`),
  ...Object.entries(INDEX_DEFINITIONS).map(([name, definition]) => `CREATE INDEX ${name} ON ${definition}`),
  ...Object.entries(TRIGGER_DEFINITIONS).map(([name, definition]) => `CREATE TRIGGER ${name} ${definition}`),
];
