import Big from 'big.js';
import { sumBy } from 'es-toolkit';
import { exchangeRateField } from '../currencies';
import { BusinessRuleError } from '../errors';
import {
  calculateInvoiceTotals,
  distributeOverLines,
  getVatRate,
  type Discount,
  type InvoiceTotals,
  type PricedLine,
} from '../invoices';
import type { Currency, Item, TaxClass } from '../masterData';
import { convertAmount, parseAmount, parseDecimalText, roundToIncrement, toMajorUnits, toMinorUnits } from '../values';
import type { DraftPayment, PurchaseDraft } from './purchaseDraft';
import { roundUnitPrice } from './unitPrices';

/** The master data that a draft's amounts depend on. */
export interface DraftTerms extends Pick<PurchaseDraft, 'chargesVat' | 'pricesIncludeVat'> {
  /** The invoice's currency at the invoice's rate. */
  currency: Currency;
  baseCurrency: Currency;
  standardVatRate: string;
  getCurrency: (code: string) => Currency;
}

export interface DraftTotals extends InvoiceTotals<PricedLine & { bonusQuantity: string }> {
  /** Part of `total`. */
  freight: number;
}

export function buildDraftTerms(
  draft: Pick<PurchaseDraft, 'currency' | 'exchangeRate' | 'chargesVat' | 'pricesIncludeVat'>,
  shop: { currencies: readonly Currency[]; baseCurrency: Currency; settings: { vatRate: string } },
): DraftTerms {
  const { currencies, baseCurrency } = shop;
  const findCurrency = (code: string): Currency => currencies.find(({ id }) => id === code) ?? baseCurrency;
  const storedCurrency = findCurrency(draft.currency);
  const ownRate =
    storedCurrency.id === baseCurrency.id ? undefined : exchangeRateField.safeParse(draft.exchangeRate).data;
  const currency = { ...storedCurrency, exchangeRate: ownRate ?? storedCurrency.exchangeRate };
  return {
    currency,
    baseCurrency,
    standardVatRate: shop.settings.vatRate,
    chargesVat: draft.chargesVat,
    pricesIncludeVat: draft.pricesIncludeVat,
    getCurrency: (code) => (code === '' || code === currency.id ? currency : findCurrency(code)),
  };
}

/** Null for blank or unfinished text. */
export function readOptionalDecimal(text: string): string | null {
  const result = parseDecimalText(text);
  return 'value' in result ? result.value : null;
}

/** Blank or unfinished text counts as zero. */
export function readDecimal(text: string): string {
  return readOptionalDecimal(text) ?? '0';
}

function readDiscount({ kind, value }: Discount): Discount {
  return { kind, value: readDecimal(value) };
}

export function getPurchaseVatRate(
  terms: Pick<DraftTerms, 'chargesVat' | 'standardVatRate'>,
  taxClass: TaxClass,
  enteredRate: string | null = null,
): string {
  return terms.chargesVat ? (enteredRate ?? getVatRate(taxClass, terms.standardVatRate)) : '0';
}

/** The totals while the user types, or the refusal that makes them undefined, such as a discount above the amount. */
export function calculateDraftTotals(
  draft: PurchaseDraft,
  terms: DraftTerms,
  itemById: ReadonlyMap<string, Pick<Item, 'taxClass'>>,
): { totals: DraftTotals; error?: never } | { totals?: never; error: BusinessRuleError } {
  const { currency, pricesIncludeVat } = terms;
  const lines = draft.lines.map((line) => {
    const enteredRate = readOptionalDecimal(line.vatRate);
    return {
      quantity: readDecimal(line.quantity),
      bonusQuantity: readDecimal(line.bonusQuantity),
      unitPrice: readDecimal(line.unitPrice),
      discount: readDiscount(line.discount),
      vatRate: getPurchaseVatRate(terms, itemById.get(line.itemId)?.taxClass ?? 'standard', enteredRate),
    };
  });
  try {
    const totals = calculateInvoiceTotals({
      lines,
      discount: readDiscount(draft.discount),
      pricesIncludeVat,
      currency,
    });
    const freight = parseAmount(readDecimal(draft.freight), currency, 'freight');
    return { totals: { ...totals, freight, total: totals.total + freight } };
  } catch (error) {
    if (error instanceof BusinessRuleError) return { error };
    throw error;
  }
}

/** The net cost of one unit of a line, after discounts, bonus quantity and freight. Null without a quantity. */
export function calculateLandedCost(totals: DraftTotals, lineIndex: number, currency: Currency): string | null {
  const lineTotals = totals.lines[lineIndex];
  if (!lineTotals || lineTotals.line.quantity === '0') return null;
  const freightShare = distributeOverLines(totals.freight, totals.lines)[lineIndex] ?? 0;
  const receivedQuantity = new Big(lineTotals.line.quantity).plus(lineTotals.line.bonusQuantity);
  return roundUnitPrice(new Big(toMajorUnits(lineTotals.net + freightShare, currency)).div(receivedQuantity), currency);
}

/** What the last payment has to settle, in minor units of its own currency and rounded if it is cash. */
export function calculateLastPayment(draft: PurchaseDraft, terms: DraftTerms, total: number): number {
  const lastPayment = draft.payments.at(-1);
  if (!lastPayment) return total;
  const settledAmount = sumBy(draft.payments.slice(0, -1), (payment) => {
    const currency = getPaymentCurrency(payment, terms);
    return convertAmount(toMinorUnits(readDecimal(payment.amount), currency), currency, terms.currency);
  });
  const currency = getPaymentCurrency(lastPayment, terms);
  const amount = convertAmount(total - settledAmount, terms.currency, currency);
  return lastPayment.method === 'cash' ? roundToIncrement(amount, currency.cashIncrement) : amount;
}

/** Credit is always in the invoice's currency. */
export function getPaymentCurrency({ method, currency }: DraftPayment, terms: DraftTerms): Currency {
  return method === 'credit' ? terms.currency : terms.getCurrency(currency);
}
