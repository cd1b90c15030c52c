import Big from 'big.js';
import type { Item, ItemUnit, PriceTier } from '../masterData';
import { divideToInteger, type CurrencyScale } from '../values';

export interface PriceAdjustment {
  /** Negative for a decrease. */
  percent: string;
  /** In major units. Without it, a price keeps its own decimals or those of its currency. */
  roundingIncrement: string | null;
}

function getSmallestIncrement(price: string, { decimals }: CurrencyScale): string {
  return `1e-${Math.max(decimals, price.split('.')[1]?.length ?? 0)}`;
}

/** Returns `price` itself when rounding would make it zero or move it against the direction of `percent`. */
export function adjustPrice(
  price: string,
  { percent, roundingIncrement }: PriceAdjustment,
  currency: CurrencyScale,
): string {
  const increment = new Big(roundingIncrement ?? getSmallestIncrement(price, currency));
  const incrementCount = divideToInteger(new Big(percent).plus(100).times(price), increment.times(100));
  const newPrice = increment.times(incrementCount);
  return newPrice.eq(0) || newPrice.minus(price).times(percent).lte(0) ? price : newPrice.toFixed();
}

/** Adjusts the entered prices of every unit. A derived price stays derived, so it follows its source. */
export function adjustUnitPrices(
  [baseUnit, ...otherUnits]: Item['units'],
  affectedTier: PriceTier | 'both',
  getNewPrice: (price: string) => string,
): Item['units'] {
  function adjustTierPrice(price: string | null, priceTier: PriceTier): string | null {
    const isAffected = affectedTier === 'both' || affectedTier === priceTier;
    return isAffected && price !== null ? getNewPrice(price) : price;
  }
  function adjustUnit(unit: ItemUnit): ItemUnit {
    return {
      ...unit,
      retailPrice: adjustTierPrice(unit.retailPrice, 'retail'),
      wholesalePrice: adjustTierPrice(unit.wholesalePrice, 'wholesale'),
    };
  }
  return [adjustUnit(baseUnit), ...otherUnits.map(adjustUnit)];
}
