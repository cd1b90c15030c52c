import { calculateScanSubtotal, matchPrintedTotal, type ScanResponse } from '@retail/common/api';
import { sum, sumBy, uniq } from 'es-toolkit';
import { roundAmount } from '../linePrices';
import { DISCOUNT_KEYWORDS, removeQualifier, VAT_KEYWORDS, WITHHELD_TAX_KEYWORDS } from './columns';
import { findAdjacentValues, findLabels, type Label } from './labelledValues';
import { MAX_VAT_RATE } from './lineAmounts';
import { KeywordMatcher } from './KeywordMatcher';
import type { TextDocument } from './textDocument';

export const TOTAL_KEYWORDS = new KeywordMatcher(
  '(?:(?:sub|grand|net|page|invoice) )?totals?|(?:amount|balance) due|net amount|payable|(?:carried|brought) forward',
  'net à payer|[a-z]*summe|(?:gesamt|zahl|rechnungs)betrag|(?:sub)?totaal|إجمالي|مجموع|صافي|مستحق|مطلوب|منقول|مبلغ (?:نهائي|كلي)',
  '(?:(?:amount|value|مبلغ|قيمة) )?(?:after|بعد) (?:discount|vat|tax|خصم|حسم|ضريبة)|(?:مبلغ|قيمة) (?:شامل|شاملة|شاملا|مع) ضريبة',
);
const NON_INVOICE_TOTAL_KEYWORDS = new KeywordMatcher(
  'previous|qty|quantity|pcs|items|weight|رصيد|سابق|حساب|كمية|كميات|عدد|وزن',
);
const FREIGHT_KEYWORDS = new KeywordMatcher(
  'delivery|shipping|freight|transport|transportation|handling|نقل|شحن|توصيل|تحميل|حمالة|مشال',
);
const PREVIOUS_BALANCE_KEYWORDS = new KeywordMatcher(
  '(?:previous|old|opening) (?:unpaid )?(?:balance|due)|(?:رصيد|حساب|دين|طلب) (?:سابق|قديم)',
);
const RATE = /\(?(?:[\d.,٫]+ ?[%٪]|[%٪][\d.,٫]+)\)?/g;
/** Bounds the combinations that are tried. */
const MAX_CANDIDATE_COUNT = 8;

/** True for "Grand total:", and false for the item "Total 5W-40". */
export function isTotalLabel({ text }: { text: string }): boolean {
  return TOTAL_KEYWORDS.matchesWhole(text.replace(/ ?:$/, ''));
}

export type Totals = Pick<ScanResponse, 'discount' | 'freight' | 'vat' | 'withheldTax' | 'total'>;
type Lines = Pick<ScanResponse, 'lines' | 'returnedLines'>;

/**
 * Returns the first combination of labelled amounts that agrees with `scanLines`, or else the largest amounts. A total
 * below the largest is tried only with a discount or returned lines. Otherwise the subtotal, which always equals the
 * sum of the lines, would be chosen and would hide a missed charge or line.
 */
export function readTotals(document: TextDocument, scanLines: Lines): Totals {
  const { lines } = scanLines;
  const listAmounts = (keywords: KeywordMatcher, excludedKeywords: KeywordMatcher[]): number[] => {
    const labels = findLabels(document.rows, keywords).filter(({ cell, before }) => {
      const subject = removeQualifier(cell.text);
      const isSubject = before === '' || keywords.matchesAnywhere(subject);
      return isSubject && !excludedKeywords.some((excluded) => excluded.matchesAnywhere(subject));
    });
    return uniq(labels.flatMap((label) => readAmounts(document, label)))
      .slice(-MAX_CANDIDATE_COUNT)
      .sort((first, second) => second - first);
  };
  const printedTotals = listAmounts(TOTAL_KEYWORDS, [
    VAT_KEYWORDS,
    DISCOUNT_KEYWORDS,
    WITHHELD_TAX_KEYWORDS,
    NON_INVOICE_TOTAL_KEYWORDS,
  ]);
  const previousBalances = listAmounts(PREVIOUS_BALANCE_KEYWORDS, []).filter((amount) => amount > 0);
  const totals = printedTotals.filter(
    (total) => !previousBalances.some((balance) => printedTotals.includes(roundAmount(total - balance))),
  );
  const largestTotal = totals.find((total) => !isSumBeforeDiscounts(total, scanLines)) ?? null;
  const isPartOfTotal = (amount: number): boolean => amount > 0 && amount < (largestTotal ?? 0);
  const discounts = listAmounts(DISCOUNT_KEYWORDS, [WITHHELD_TAX_KEYWORDS]).filter(isPartOfTotal);
  const printedCharges = listAmounts(FREIGHT_KEYWORDS, []).filter(isPartOfTotal);
  const freights = uniq([null, ...printedCharges, roundAmount(sum(printedCharges)) || null]);
  const isPossibleTax = (amount: number): boolean => amount < ((largestTotal ?? 0) * MAX_VAT_RATE) / 100;
  const printedVats = listAmounts(VAT_KEYWORDS, [WITHHELD_TAX_KEYWORDS]).filter(isPossibleTax);
  const withheldTax = listAmounts(WITHHELD_TAX_KEYWORDS, []).filter(isPartOfTotal).find(isPossibleTax) ?? null;
  // Some invoices print their total only after the withheld tax is deducted.
  const grossTotals = withheldTax ? totals.map((total) => roundAmount(total + withheldTax)) : [];
  const lineVat = sumBy(lines, (line) => (line.qty * line.unitPrice * (line.vatRate ?? 0)) / 100);
  const vats = [...printedVats, ...[sum(printedVats), lineVat].filter((amount) => amount > 0).map(roundAmount), null];

  const undiscountedTotals = [...grossTotals, ...(scanLines.returnedLines.length > 0 ? totals : [largestTotal])];
  const candidates = [
    ...[...grossTotals, ...totals].flatMap((total) =>
      [...discounts, ...listRateDiscounts(document, scanLines)].flatMap((discount) =>
        vats.map((vat) => ({ discount, vat, total })),
      ),
    ),
    ...undiscountedTotals.flatMap((total) => vats.map((vat) => ({ discount: null, vat, total }))),
  ].flatMap((candidate) => freights.map((freight): Totals => ({ ...candidate, freight, withheldTax })));
  return (
    candidates.find((candidate) => matchPrintedTotal({ ...candidate, ...scanLines })) ?? {
      discount: lines.some((line) => line.discount !== null) ? null : (discounts[0] ?? null),
      freight: null,
      vat: printedVats[0] ?? null,
      withheldTax,
      total: largestTotal,
    }
  );
}

/** Returns the amounts of the discounts that are printed as a rate, such as "خصم 12%". */
function listRateDiscounts(document: TextDocument, scanLines: Lines): number[] {
  const subtotal = calculateScanSubtotal(scanLines).abs().toNumber();
  return findLabels(document.rows, DISCOUNT_KEYWORDS)
    .filter(({ cell }) => !WITHHELD_TAX_KEYWORDS.matchesAnywhere(cell.text))
    .flatMap(({ row }) => row.cells.flatMap(({ text }) => text.match(RATE) ?? []))
    .map((rate) => roundAmount((subtotal * Math.abs(document.parseNumber(rate)?.value ?? 0)) / 100))
    .filter((amount) => amount > 0)
    .slice(-MAX_CANDIDATE_COUNT);
}

function isSumBeforeDiscounts(total: number, { lines, returnedLines }: Lines): boolean {
  const undiscountedLines = lines.map((line) => ({ ...line, unitPrice: line.listPrice ?? line.unitPrice }));
  return (
    lines.some((line) => line.discount !== null) &&
    matchPrintedTotal({ lines: undiscountedLines, returnedLines, discount: null, freight: null, vat: null, total }) !==
      null
  );
}

function readAmounts(document: TextDocument, label: Label): number[] {
  const inlineText = label.cell.text.replace(RATE, '').match(/\d(.*\d)?/)?.[0] ?? '';
  const inlineNumber = document.parseNumber(inlineText);
  const numbers = inlineNumber
    ? [inlineNumber]
    : findAdjacentValues(document, label, (cell) => document.numbersByCell.get(cell) ?? null);
  return numbers.map(({ value }) => Math.abs(value));
}
