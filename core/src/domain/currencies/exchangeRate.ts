import Big from 'big.js';
import { z } from 'zod';
import { formatDecimal, positiveDecimalField, type ExchangeRate } from '../values';

/** Has both sides, so `1 USD = 1500 IQD`, `1500 IQD = 1 USD` and `100 USD = 150000 IQD` are all stored exactly. */
export const exchangeRateField = z.object({ foreign: positiveDecimalField, base: positiveDecimalField });

/** `1 USD = 1,500 IQD`. The stronger currency comes first, as rates are quoted. */
export function formatExchangeRate(rate: ExchangeRate, foreignSymbol: string, baseSymbol: string): string {
  const foreignSide = `${formatDecimal(rate.foreign)} ${foreignSymbol}`;
  const baseSide = `${formatDecimal(rate.base)} ${baseSymbol}`;
  return new Big(rate.foreign).lte(rate.base) ? `${foreignSide} = ${baseSide}` : `${baseSide} = ${foreignSide}`;
}

/** True when a currency's value doubles or halves, which usually means a missing digit or swapped sides. */
export function isLargeRateChange(previous: ExchangeRate, next: ExchangeRate): boolean {
  const previousValue = new Big(previous.base).times(next.foreign);
  const nextValue = new Big(next.base).times(previous.foreign);
  return nextValue.gte(previousValue.times(2)) || previousValue.gte(nextValue.times(2));
}
