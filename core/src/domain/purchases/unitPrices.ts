import Big from 'big.js';
import type { Currency } from '../masterData';

/** The currency, unit and VAT treatment in which a unit price is expressed. */
export interface PriceBasis {
  currency: Currency;
  unitFactor: string;
  /** The VAT rate that the price contains: 0 for a net price. */
  includedVatRate: string;
}

/** A derived unit price keeps two more decimals than its currency, since a quantity multiplies its rounding error. */
export function roundUnitPrice(price: Big, currency: Currency): string {
  return price.round(currency.decimals + 2).toFixed();
}

/** Converts a unit price to another unit, currency or VAT basis. An unchanged basis returns `price` unrounded. */
export function convertPriceBasis(price: string, source: PriceBasis, target: PriceBasis): string {
  const numerator = new Big(target.unitFactor)
    .times(new Big(target.includedVatRate).plus(100))
    .times(source.currency.exchangeRate.base)
    .times(target.currency.exchangeRate.foreign);
  const denominator = new Big(source.unitFactor)
    .times(new Big(source.includedVatRate).plus(100))
    .times(source.currency.exchangeRate.foreign)
    .times(target.currency.exchangeRate.base);
  if (numerator.eq(denominator)) return price;
  return roundUnitPrice(numerator.times(price).div(denominator), target.currency);
}

/** Profit as a percentage of `price`, to one decimal. Both arguments have the same basis. Null for a price of zero. */
export function calculateMarginPercent(price: string, cost: string): string | null {
  return price === '0' ? null : new Big(price).minus(cost).times(100).div(price).round(1).toFixed();
}
