import type { IsoDate, PartyAccount } from '../../domain';
import { integer, nullable, text, type TableDefinition } from './tableDefinition';

/** An overpayment or an advance. SQLite uses `credit_open_items` only for a query that has this exact condition. */
export const CREDIT_OPEN_ITEM_CONDITION = `iif(account = 'receivable', amount < 0, amount > 0)`;

export const DEBT_TABLES = {
  /** The unsettled part of each document on a party account. A settled item has no row. */
  open_items: {
    key: { partyId: text(), currency: text(), documentId: text(), account: text<PartyAccount>() },
    values: {
      /** Positive when the party owes the shop. */
      amount: integer(),
      baseAmount: integer(),
      /** The date from which the item ages. */
      dueDate: text<IsoDate>(),
      /** 0 if `dueDate` is only the document's date. Such an item ages, but is never overdue. */
      hasDueDate: integer(),
      /** The sign that `amount` has while its sale or purchase is unpaid. Null for other document types. */
      invoiceSign: nullable(integer<1 | -1>()),
    },
    indexes: {
      open_items_by_due_date: '(partyId, currency, sign(amount), dueDate)',
      open_items_except_unpaid_invoices: '(partyId) WHERE sign(amount) IS NOT invoiceSign',
      open_items_by_document: '(documentId)',
      credit_open_items: `(documentId) WHERE ${CREDIT_OPEN_ITEM_CONDITION}`,
    },
  },
  /** The earliest due date among a party's open items whose amounts have `sign`. */
  oldest_debts: {
    key: { partyId: text(), currency: text(), sign: integer<1 | -1>() },
    values: { dueDate: text<IsoDate>() },
    indexes: { oldest_debts_by_due_date: '(sign, dueDate)' },
  },
} satisfies Record<string, TableDefinition>;
