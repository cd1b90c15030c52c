import Big from 'big.js';
import { z } from 'zod';
import { BusinessRuleError } from '../errors';
import { divideToInteger, prorate, roundToInteger } from './arithmetic';
import { formatDecimal, parseDecimalText } from './decimalText';
import { rateSchema } from './storedNumbers';

export const MAX_AMOUNT = 10 ** 14;

/** `foreign` units of a currency equal `base` units of the base currency, exactly as the user typed them. */
export const exchangeRateSchema = z.object({ foreign: rateSchema, base: rateSchema });
export type ExchangeRate = z.infer<typeof exchangeRateSchema>;
export const IDENTITY_RATE: ExchangeRate = { foreign: '1', base: '1' };

export interface CurrencyScale {
  decimals: number;
}

export interface RatedCurrency extends CurrencyScale {
  exchangeRate: ExchangeRate;
}

export function checkAmountLimit(amount: number, field?: string): number {
  if (Math.abs(amount) > MAX_AMOUNT) throw new BusinessRuleError('amountTooLarge', {}, field);
  return amount;
}

/** Rounds a computed value in major units to minor units. */
export function toMinorUnits(value: Big.BigSource, { decimals }: CurrencyScale): number {
  return roundToInteger(new Big(value).times(10 ** decimals));
}

/** The plain decimal string of an amount, as a form field holds it. */
export function toMajorUnits(amount: Big.BigSource, { decimals }: CurrencyScale): string {
  return new Big(amount).div(10 ** decimals).toFixed();
}

/** Converts an entered amount to minor units, refusing one that would need rounding. */
export function parseAmount(decimal: string, currency: CurrencyScale, field?: string): number {
  const { decimals } = currency;
  if (!new Big(decimal).round(decimals).eq(decimal)) {
    throw new BusinessRuleError(decimals === 0 ? 'wholeAmountRequired' : 'tooManyDecimals', { decimals }, field);
  }
  return checkAmountLimit(toMinorUnits(decimal, currency), field);
}

/** Converts unvalidated form text to minor units. Returns null if it is not a number or exceeds `MAX_AMOUNT`. */
export function previewAmount(text: string, currency: CurrencyScale): number | null {
  const result = parseDecimalText(text);
  if ('error' in result) return null;
  const amount = toMinorUnits(result.value, currency);
  return amount > MAX_AMOUNT ? null : amount;
}

export function formatAmount(amount: number, { decimals }: CurrencyScale): string {
  return formatDecimal(new Big(amount).div(10 ** decimals).toFixed(decimals));
}

/** Formats a unit price, which can have more decimals than its currency. */
export function formatPrice(price: string, { decimals }: CurrencyScale): string {
  const value = new Big(price);
  return formatDecimal(value.round(decimals).eq(value) ? value.toFixed(decimals) : value.toFixed());
}

/** Converts minor units of `source` to minor units of `target` through their rates, rounding once. */
export function convertAmount(amount: Big.BigSource, source: RatedCurrency, target: RatedCurrency): number {
  const dividend = new Big(amount).times(source.exchangeRate.base).times(target.exchangeRate.foreign);
  const divisor = new Big(source.exchangeRate.foreign).times(target.exchangeRate.base);
  return divideToInteger(dividend.times(10 ** target.decimals), divisor.times(10 ** source.decimals));
}

export function roundToIncrement(amount: number, increment: number): number {
  return prorate(amount, 1, increment) * increment;
}
