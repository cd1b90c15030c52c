import type { TaxClass } from '../masterData';
import type { IsoDate } from '../values';
import type { JournalLine } from './journalLine';
import type { StockAmendment } from './stockAmendment';
import type { StockMove } from './stockMove';

/** The cheque that a document records, endorses or continues. */
export interface ChequeSummary {
  /** `in` for a cheque that the shop received, also on the payment that endorses it. */
  direction: 'in' | 'out';
  number: string;
  dueDate: IsoDate;
  /** The shop's account on which an issued cheque is drawn. */
  bankAccountId: string | null;
}

/** What the expense book groups and sums, besides the total. */
export interface ExpenseSummary {
  /** An empty string for an entry without a category. */
  categoryId: string;
  baseVat: number;
}

/** The values that the projector stores for filtering and displaying a document in lists. */
export interface DocumentSummary {
  /** The party's name, or other text that the user entered. */
  title?: string | null;
  partyId?: string | null;
  /** The document that this one voids, returns, converts or continues. */
  referenceId?: string | null;
  /** The documents that the same action posted. Voiding one of them voids all. */
  companionIds?: string[];
  externalNumber?: string | null;
  dueDate?: IsoDate | null;
  currency?: string;
  total?: number;
  baseTotal?: number;
  /** Only the owner may see the document. */
  isPrivate?: boolean;
  cheque?: ChequeSummary;
  expense?: ExpenseSummary;
  auditEvent?: string;
}

/** Base-currency amounts for the tax report. Returns are negative. */
export interface TaxLine {
  direction: 'output' | 'input';
  taxClass: TaxClass;
  vatRate: string;
  net: number;
  vat: number;
}

/** One row of the tax report. */
export type TaxCategory = Pick<TaxLine, 'direction' | 'taxClass' | 'vatRate'>;

/** Quantity and net base-currency revenue of an item. Returns are negative. */
export interface ItemSale {
  itemId: string;
  /** Only what moved no stock, such as a service. The stock moves give the rest, in the item's current unit. */
  quantityThousandths: number;
  revenue: number;
}

/** What one document moved in one currency of a bank account. */
export interface BankEntry {
  accountId: string;
  currency: string;
  businessDate: IsoDate;
  documentId: string;
  amount: number;
}

/**
 * The projector's only input for a document type. Every function is pure and reads only the document.
 *
 * `buildJournalLines` never uses the inventory account: a purchase debits cost of goods sold, and each stock move
 * then transfers its derived value between inventory and the offset account of its kind.
 */
export interface DocumentEffects<Document> {
  buildSummary: (document: Document) => DocumentSummary;
  buildJournalLines?: (document: Document) => JournalLine[];
  buildStockMoves?: (document: Document) => StockMove[];
  buildStockAmendments?: (document: Document) => StockAmendment[];
  buildTaxLines?: (document: Document) => TaxLine[];
  buildItemSales?: (document: Document) => ItemSale[];
  buildClearedBankEntries?: (document: Document) => BankEntry[];
  /** See `buildEventKey`. Effective documents of two devices with one key are listed for review. */
  buildEventKeys?: (document: Document) => string[];
}

export type EffectsByType<Document extends { type: string }> = {
  [Type in Document['type']]: DocumentEffects<Extract<Document, { type: Type }>>;
};
