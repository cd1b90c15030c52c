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
export interface DraftPricing extends Pick<PurchaseDraft, 'chargesVat' | 'pricesIncludeVat'> {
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

export function buildDraftPricing(
  draft: Pick<PurchaseDraft, 'currency' | 'exchangeRate' | 'chargesVat' | 'pricesIncludeVat'>,
  shop: { currencies: readonly Currency[]; baseCurrency: Currency; settings: { vatRate: string } },
): DraftPricing {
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

/** Returns null if `text` is blank or not a valid number. */
export function parseDecimalOrNull(text: string): string | null {
  const result = parseDecimalText(text);
  return 'value' in result ? result.value : null;
}

/** Returns `'0'` if `text` is blank or not a valid number. */
export function parseDecimalOrZero(text: string): string {
  return parseDecimalOrNull(text) ?? '0';
}

function parseDiscount({ kind, value }: Discount): Discount {
  return { kind, value: parseDecimalOrZero(value) };
}

export function getPurchaseVatRate(
  pricing: Pick<DraftPricing, 'chargesVat' | 'standardVatRate'>,
  taxClass: TaxClass,
  enteredRate: string | null = null,
): string {
  return pricing.chargesVat ? (enteredRate ?? getVatRate(taxClass, pricing.standardVatRate)) : '0';
}

/** The totals of an unvalidated draft, or the error that prevents them, such as `discountExceedsAmount`. */
export function calculateDraftTotals(
  draft: PurchaseDraft,
  pricing: DraftPricing,
  itemById: ReadonlyMap<string, Pick<Item, 'taxClass'>>,
): { totals: DraftTotals; error?: never } | { totals?: never; error: BusinessRuleError } {
  const { currency, pricesIncludeVat } = pricing;
  const lines = draft.lines.map((line) => {
    const enteredRate = parseDecimalOrNull(line.vatRate);
    return {
      quantity: parseDecimalOrZero(line.quantity),
      bonusQuantity: parseDecimalOrZero(line.bonusQuantity),
      unitPrice: parseDecimalOrZero(line.unitPrice),
      discount: parseDiscount(line.discount),
      vatRate: getPurchaseVatRate(pricing, itemById.get(line.itemId)?.taxClass ?? 'standard', enteredRate),
    };
  });
  try {
    const totals = calculateInvoiceTotals({
      lines,
      discount: parseDiscount(draft.discount),
      pricesIncludeVat,
      currency,
    });
    const freight = parseAmount(parseDecimalOrZero(draft.freight), currency, 'freight');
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

/** The remainder that the last payment settles, in minor units of its currency. Cash is rounded to `cashIncrement`. */
export function calculateLastPayment(draft: PurchaseDraft, pricing: DraftPricing, total: number): number {
  const lastPayment = draft.payments.at(-1);
  if (!lastPayment) return total;
  const settledAmount = sumBy(draft.payments.slice(0, -1), (payment) => {
    const currency = getPaymentCurrency(payment, pricing);
    return convertAmount(toMinorUnits(parseDecimalOrZero(payment.amount), currency), currency, pricing.currency);
  });
  const currency = getPaymentCurrency(lastPayment, pricing);
  const amount = convertAmount(total - settledAmount, pricing.currency, currency);
  return lastPayment.method === 'cash' ? roundToIncrement(amount, currency.cashIncrement) : amount;
}

/** Credit is always in the invoice's currency. */
export function getPaymentCurrency({ method, currency }: DraftPayment, pricing: DraftPricing): Currency {
  return method === 'credit' ? pricing.currency : pricing.getCurrency(currency);
}
