import Big from 'big.js';
import { normalizeLotNumber, parseExpiryText } from '../batches';
import { convertPrice, type Discount } from '../invoices';
import type { Currency } from '../masterData';
import { parseDecimalOrZero, parseDecimalOrNull } from './draftTotals';
import type { DraftLine, PurchaseDraft } from './purchaseDraft';
import { convertPriceBasis } from './unitPrices';

function hasSameGoods(a: DraftLine, b: DraftLine): boolean {
  return (
    a.itemId === b.itemId &&
    a.unitId === b.unitId &&
    normalizeLotNumber(a.lotNumber) === normalizeLotNumber(b.lotNumber) &&
    parseExpiryText(a.expiryDate) === parseExpiryText(b.expiryDate)
  );
}

/** Adds the quantity to the line of the same item, unit and batch, or appends the line. Returns that line's index. */
export function addDraftLine(
  lines: readonly DraftLine[],
  newLine: DraftLine,
): { lines: DraftLine[]; lineIndex: number } {
  const lineIndex = lines.findIndex((line) => hasSameGoods(line, newLine));
  if (lineIndex === -1) return { lines: [...lines, newLine], lineIndex: lines.length };
  const addQuantity = (line: DraftLine): DraftLine => ({
    ...line,
    quantity: new Big(parseDecimalOrZero(line.quantity)).plus(newLine.quantity).toFixed(),
  });
  return { lines: lines.map((line, index) => (index === lineIndex ? addQuantity(line) : line)), lineIndex };
}

function mapDecimalText(text: string, convert: (decimal: string) => string): string {
  const decimal = parseDecimalOrNull(text);
  return decimal === null ? text : convert(decimal);
}

/** True if anything is entered in the draft's currency. */
export function hasDraftAmounts({ lines, discount, freight, payments }: PurchaseDraft): boolean {
  const discountAmount = discount.kind === 'amount' ? discount.value : '';
  return lines.length > 0 || [discountAmount, freight, ...payments.map(({ amount }) => amount)].some(Boolean);
}

/** Converts a draft's prices, discounts and freight to another currency. Invalid numbers are unchanged. */
export function convertDraftAmounts(
  draft: PurchaseDraft,
  source: Currency,
  target: Currency,
): Pick<PurchaseDraft, 'lines' | 'discount' | 'freight'> {
  const basis = { unitFactor: '1', includedVatRate: '0' };
  const convertLinePrice = (price: string): string =>
    convertPriceBasis(price, { ...basis, currency: source }, { ...basis, currency: target });
  const convertAmountText = (text: string): string =>
    mapDecimalText(text, (amount) => convertPrice(amount, source, target));
  const convertDiscount = ({ kind, value }: Discount): Discount => ({
    kind,
    value: kind === 'amount' ? convertAmountText(value) : value,
  });
  return {
    lines: draft.lines.map((line) => ({
      ...line,
      unitPrice: mapDecimalText(line.unitPrice, convertLinePrice),
      discount: convertDiscount(line.discount),
    })),
    discount: convertDiscount(draft.discount),
    freight: convertAmountText(draft.freight),
  };
}
