import type { TotalsTables } from '../tables';

export type TotalsTableName = keyof TotalsTables;

export interface TotalsTableLayout<Column = string> {
  keyColumns: readonly Column[];
  sumColumns: readonly Column[];
}

/** `keyColumns` are the primary key, in index order. */
export const TOTALS_TABLE_LAYOUTS: { [Name in TotalsTableName]: TotalsTableLayout<keyof TotalsTables[Name] & string> } =
  {
    journal_lines: {
      keyColumns: ['businessDate', 'hlc', 'documentId', 'account', 'subledgerId', 'currency'],
      sumColumns: ['amount', 'baseAmount'],
    },
    account_balances: { keyColumns: ['account', 'subledgerId', 'currency'], sumColumns: ['amount', 'baseAmount'] },
    daily_account_totals: { keyColumns: ['businessDate', 'account'], sumColumns: ['baseAmount'] },
    monthly_account_totals: { keyColumns: ['month', 'account'], sumColumns: ['baseAmount'] },
    daily_money_totals: { keyColumns: ['account', 'subledgerId', 'currency', 'businessDate'], sumColumns: ['amount'] },
    daily_party_totals: { keyColumns: ['partyId', 'currency', 'businessDate'], sumColumns: ['amount'] },
    open_items: { keyColumns: ['partyId', 'currency', 'documentId', 'account'], sumColumns: ['amount', 'baseAmount'] },
    open_item_settlements: {
      keyColumns: ['openItemId', 'documentId', 'businessDate', 'partyId', 'currency'],
      sumColumns: ['amount', 'baseAmount'],
    },
    uncleared_bank_entries: {
      keyColumns: ['accountId', 'currency', 'businessDate', 'documentId'],
      sumColumns: ['amount'],
    },
    daily_document_totals: {
      keyColumns: ['businessDate', 'type', 'userId'],
      sumColumns: ['documentCount', 'baseTotal'],
    },
    daily_tax_totals: { keyColumns: ['businessDate', 'direction', 'taxClass', 'vatRate'], sumColumns: ['net', 'vat'] },
    daily_item_sales: {
      keyColumns: ['businessDate', 'itemId'],
      sumColumns: ['quantityThousandths', 'revenue', 'cost'],
    },
    daily_sale_totals: {
      keyColumns: ['businessDate', 'partyId', 'userId'],
      sumColumns: ['invoiceCount', 'sales', 'returns', 'cost'],
    },
    used_currencies: { keyColumns: ['currency'], sumColumns: ['documentCount'] },
    batch_balances: {
      keyColumns: ['itemId', 'warehouseId', 'lotNumber', 'expiryDate'],
      sumColumns: ['quantityThousandths'],
    },
    lot_receipts: {
      keyColumns: ['lotNumber', 'itemId', 'expiryDate', 'businessDate', 'hlc'],
      sumColumns: ['quantityThousandths'],
    },
  };
