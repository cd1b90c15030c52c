import Big from 'big.js';
import type { Item, ItemUnit, PriceTier } from '../masterData';
import { divideToInteger, type CurrencyScale } from '../values';

export interface PriceAdjustment {
  /** Negative for a decrease. */
  percent: string;
  /** In major units. If null, a price is rounded to its own decimals or its currency's, whichever are more. */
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

/** Adjusts the entered prices of every unit. A null price stays null, since `getListPrice` derives it. */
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
