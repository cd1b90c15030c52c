import { isEqual, pick } from 'es-toolkit';
import type { MoneyMovement } from '../accounts';
import type { Voucher } from '../debts';
import { INVOICE_TYPES, type Invoice } from '../invoices';
import { STOCK_DOCUMENT_TYPES, type StockDocument } from '../stock';
import { hasDocumentType, type PostedDocument } from './postedDocument';

function hasSameValues<Value extends object>(a: Value, b: Value, keys: (keyof Value)[]): boolean {
  return isEqual(pick(a, keys), pick(b, keys));
}

function isSameMovement(a: MoneyMovement, b: MoneyMovement): boolean {
  return a.account.id === b.account.id && hasSameValues(a, b, ['currency', 'amount']);
}

function keepInvoiceValues(original: Invoice, invoice: Invoice): Invoice {
  const fallbackCostByItem = new Map(original.lines.map((line) => [line.itemId, line.fallbackCost]));
  const lines = invoice.lines.map((line) => ({
    ...line,
    fallbackCost: fallbackCostByItem.get(line.itemId) ?? line.fallbackCost,
  }));
  const payments = invoice.payments.map((payment) => {
    const { carryingValue } =
      original.payments.find((other) =>
        hasSameValues(other, payment, ['accountId', 'currency', 'amount', 'baseAmount']),
      ) ?? payment;
    return { ...payment, carryingValue };
  });
  return { ...invoice, lines, payments };
}

function keepVoucherValues(original: Voucher, voucher: Voucher): Voucher {
  const { tender } = voucher;
  if (tender.method === 'cheque' || original.tender.method === 'cheque') return voucher;
  const isSameMoney =
    tender.account.id === original.tender.account.id &&
    hasSameValues(original, voucher, ['currency', 'amount', 'baseAmount']);
  return isSameMoney ? { ...voucher, tender: original.tender } : voucher;
}

/** The cost of opening stock is entered, so it is not kept. */
function keepFallbackCosts<Document extends StockDocument>(original: StockDocument, document: Document): Document {
  if (document.type === 'openingStock') return document;
  const costByItem = new Map(original.lines.map((line) => [line.itemId, line.unitCost]));
  const lines = document.lines.map((line) => ({ ...line, unitCost: costByItem.get(line.itemId) ?? line.unitCost }));
  return { ...document, lines };
}

/**
 * A command values foreign money by its account's present balance, and takes an item's present cost. Where the user
 * changed nothing that such a value depends on, this gives `replacement` the value that `original` has.
 */
export function keepOriginalValues(original: PostedDocument, replacement: PostedDocument): PostedDocument {
  if (hasDocumentType(original, INVOICE_TYPES) && hasDocumentType(replacement, INVOICE_TYPES))
    return keepInvoiceValues(original, replacement);
  if (hasDocumentType(original, STOCK_DOCUMENT_TYPES) && hasDocumentType(replacement, STOCK_DOCUMENT_TYPES))
    return keepFallbackCosts(original, replacement);
  if ('tender' in original && 'tender' in replacement) return keepVoucherValues(original, replacement);

  if (original.type === 'chequeClearance' && replacement.type === 'chequeClearance') {
    const isSameAccount = original.account.id === replacement.account.id;
    return isSameAccount ? { ...replacement, carryingValue: original.carryingValue } : replacement;
  }
  if ('baseNet' in original && 'baseNet' in replacement) {
    const isSameMoney =
      isSameMovement(original.movement, replacement.movement) &&
      isEqual(original.exchangeRate, replacement.exchangeRate);
    return isSameMoney ? { ...replacement, movement: original.movement } : replacement;
  }

  // The other types have no rate of their own, and take that of their date.
  if (original.businessDate !== replacement.businessDate) return replacement;
  if (original.type === 'moneyTransfer' && replacement.type === 'moneyTransfer') {
    const { source, destination } = original;
    const isSameMoney =
      isSameMovement(source, replacement.source) && isSameMovement(destination, replacement.destination);
    return isSameMoney ? { ...replacement, source, destination } : replacement;
  }
  if ('movement' in original && 'movement' in replacement && original.movement && replacement.movement) {
    if (!isSameMovement(original.movement, replacement.movement)) return replacement;
    const marketValue = 'marketValue' in original ? { marketValue: original.marketValue } : {};
    return { ...replacement, movement: original.movement, ...marketValue };
  }
  return replacement;
}
