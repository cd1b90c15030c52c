import { isEqual, uniqWith } from 'es-toolkit';
import type { CurrencyAmount } from '../accounts';
import { isTrackedBatch, mergeBatches, sumQuantities, type BatchIdentity } from '../batches';
import {
  buildDocumentSummary,
  getDocumentEffects,
  getDocumentTraits,
  hasDocumentType,
  type PostedDocument,
} from '../documents';
import { INVOICE_TYPES, matchInvoiceLines, type Invoice, type InvoiceLine } from '../invoices';
import { isPartyAccount, type LedgerAccount } from '../ledger';
import { STOCK_DOCUMENT_TYPES, type StockDocument } from '../stock';
import { toBaseUnits, type ExchangeRate, type IsoDate } from '../values';

/** A discount as the user entered it. */
export type EnteredDiscount = CurrencyAmount | { percent: string };

/** Where money came from or went. `subledgerId` is the money account's ID, and empty for credit and cheques. */
export interface PaymentAccount {
  account: LedgerAccount;
  subledgerId: string;
  currency: string;
}

/** The fields that a correction's preview compares. Null if the document has none. */
export interface DocumentFacts {
  businessDate: IsoDate;
  partyName: string | null;
  categoryName: string | null;
  warehouseIds: string[];
  externalNumber: string | null;
  cheque: { number: string; dueDate: IsoDate } | null;
  exchangeRate: (ExchangeRate & { currency: string }) | null;
  discount: EnteredDiscount | null;
  freight: CurrencyAmount | null;
  vat: CurrencyAmount | null;
  paymentAccounts: PaymentAccount[];
  dueDate: IsoDate | null;
  note: string | null;
  total: CurrencyAmount | null;
}

export interface LineFacts {
  itemName: string;
  /** Null if `quantity` is in base units. */
  unitName: string | null;
  quantity: string;
  bonusQuantity: string | null;
  unitPrice: string | null;
  /** Of opening stock, as it is stored. */
  unitCost: string | null;
  discount: EnteredDiscount | null;
  batches: BatchIdentity[];
}

export type FieldChange = {
  [Field in keyof DocumentFacts]: { field: Field; before: DocumentFacts[Field]; after: DocumentFacts[Field] };
}[keyof DocumentFacts];

/** `before` is null for an added line, and `after` for a removed one. */
export interface LineChange {
  field: 'line';
  before: LineFacts | null;
  after: LineFacts | null;
}

export type DocumentChange = FieldChange | LineChange;

function toDiscount(
  source: Pick<InvoiceLine, 'discount' | 'discountPercent'>,
  currency: string,
): EnteredDiscount | null {
  const { discount: amount, discountPercent: percent } = source;
  if (percent !== undefined) return { percent };
  return amount === 0 ? null : { currency, amount };
}

export function listPaymentAccounts(document: PostedDocument): PaymentAccount[] {
  const isInvoice = hasDocumentType(document, INVOICE_TYPES);
  const lines = getDocumentEffects(document.type).buildJournalLines?.(document) ?? [];
  const accounts = lines.flatMap(({ account, subledgerId, currency, amount }): PaymentAccount[] => {
    if (amount === 0) return [];
    if (account === 'cashRegister' || account === 'bank' || account === 'ownerBox')
      return [{ account, subledgerId, currency }];
    const isCheque = account === 'chequesReceivable' || account === 'chequesPayable';
    return isCheque || (isInvoice && isPartyAccount(account)) ? [{ account, subledgerId: '', currency }] : [];
  });
  return uniqWith(accounts, isEqual);
}

function buildFacts(document: PostedDocument): DocumentFacts {
  const summary = buildDocumentSummary(document);
  const { currency = document.baseCurrency, total, cheque } = summary;
  const toMoney = (amount: number | undefined): CurrencyAmount | null => (amount ? { currency, amount } : null);
  const invoice = hasDocumentType(document, INVOICE_TYPES) ? document : null;
  const isForeign = 'exchangeRate' in document && currency !== document.baseCurrency;
  const warehouseIds = 'warehouseId' in document ? [document.warehouseId] : [];
  return {
    businessDate: document.businessDate,
    partyName: getDocumentTraits(document.type).partyRole ? (summary.title ?? null) : null,
    categoryName: 'category' in document ? (document.category?.name ?? null) : null,
    warehouseIds: 'targetWarehouseId' in document ? [...warehouseIds, document.targetWarehouseId] : warehouseIds,
    externalNumber: summary.externalNumber ?? null,
    cheque: cheque ? { number: cheque.number, dueDate: cheque.dueDate } : null,
    exchangeRate: isForeign ? { ...document.exchangeRate, currency } : null,
    discount: invoice && toDiscount(invoice, currency),
    freight: toMoney(invoice?.freight),
    vat: 'vat' in document ? toMoney(document.vat) : null,
    paymentAccounts: listPaymentAccounts(document),
    dueDate: summary.dueDate ?? null,
    note: ('note' in document && document.note) || null,
    total: total === undefined ? null : { currency, amount: total },
  };
}

function listTrackedBatches(batches: InvoiceLine['allocations']): BatchIdentity[] {
  return mergeBatches(batches)
    .filter(isTrackedBatch)
    .map(({ lotNumber, expiryDate }) => ({ lotNumber, expiryDate }));
}

function buildInvoiceLineFacts({ lines, currency }: Invoice): LineFacts[] {
  return lines.map((line) => ({
    itemName: line.itemName,
    unitName: line.unitName,
    quantity: line.quantity,
    bonusQuantity: line.bonusQuantity ?? null,
    unitPrice: line.unitPrice,
    unitCost: null,
    discount: toDiscount(line, currency),
    batches: listTrackedBatches(line.allocations),
  }));
}

function buildStockLineFacts({ type, lines }: StockDocument): LineFacts[] {
  return lines.map(({ itemName, batches, unitCost }) => ({
    itemName,
    unitName: null,
    quantity: toBaseUnits(sumQuantities(batches)),
    bonusQuantity: null,
    unitPrice: null,
    unitCost: type === 'openingStock' ? unitCost : null,
    discount: null,
    batches: listTrackedBatches(batches),
  }));
}

/** `newIndexes` has, for each of `oldLines`, the index of the new line that continues it. */
function compareLines(oldLines: LineFacts[], newLines: LineFacts[], newIndexes: (number | undefined)[]): LineChange[] {
  const continuedIndexes = new Set(newIndexes);
  const pairs = [
    ...oldLines.map((before, index) => ({ before, after: newLines[newIndexes[index] ?? -1] ?? null })),
    ...newLines.filter((_, index) => !continuedIndexes.has(index)).map((after) => ({ before: null, after })),
  ];
  return pairs
    .filter(({ before, after }) => !before || !after || !isEqual(before, { ...after, itemName: before.itemName }))
    .map((pair) => ({ field: 'line', ...pair }));
}

function listLineChanges(original: PostedDocument, replacement: PostedDocument): LineChange[] {
  if (hasDocumentType(original, INVOICE_TYPES) && hasDocumentType(replacement, INVOICE_TYPES)) {
    const newIndexes = matchInvoiceLines(original.lines, replacement.lines);
    return compareLines(buildInvoiceLineFacts(original), buildInvoiceLineFacts(replacement), newIndexes);
  }
  if (!hasDocumentType(original, STOCK_DOCUMENT_TYPES) || !hasDocumentType(replacement, STOCK_DOCUMENT_TYPES))
    return [];
  const indexByItem = new Map(replacement.lines.map((line, index) => [line.itemId, index]));
  const newIndexes = original.lines.map((line) => indexByItem.get(line.itemId));
  return compareLines(buildStockLineFacts(original), buildStockLineFacts(replacement), newIndexes);
}

/** What differs between a document and its replacement: the lines first, and the total last. */
export function listDocumentChanges(original: PostedDocument, replacement: PostedDocument): DocumentChange[] {
  const [before, after] = [buildFacts(original), buildFacts(replacement)];
  const fields = Object.keys(before) as (keyof DocumentFacts)[];
  const fieldChanges = fields
    .filter((field) => !isEqual(before[field], after[field]))
    .map((field) => ({ field, before: before[field], after: after[field] }) as FieldChange);
  return [...listLineChanges(original, replacement), ...fieldChanges];
}
