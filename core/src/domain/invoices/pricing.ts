import Big from 'big.js';
import type { Currency, Item, ItemUnit, PriceTier, TaxClass } from '../masterData';
import { convertAmount, toMajorUnits } from '../values';

export function getVatRate(taxClass: TaxClass, standardRate: string): string {
  return taxClass === 'standard' ? standardRate : '0';
}

function findTierPrice(item: Pick<Item, 'units'>, unit: ItemUnit, priceTier: PriceTier): string | null {
  const priceKey = `${priceTier}Price` as const;
  const baseUnitPrice = item.units[0][priceKey];
  return unit[priceKey] ?? (baseUnitPrice === null ? null : new Big(baseUnitPrice).times(unit.factor).toFixed());
}

/**
 * The price of `unit` in the item's price currency. A unit without its own price uses the base unit's price times its
 * factor, and an item without a wholesale price uses the retail price.
 */
export function getListPrice(item: Pick<Item, 'units'>, unit: ItemUnit, priceTier: PriceTier): string {
  return findTierPrice(item, unit, priceTier) ?? findTierPrice(item, unit, 'retail') ?? '0';
}

/** Converts a unit price at the current rates, rounded to the minor unit of `target`. */
export function convertPrice(price: string, source: Currency, target: Currency): string {
  if (source.id === target.id) return price;
  return toMajorUnits(convertAmount(new Big(price).times(10 ** source.decimals), source, target), target);
}

/** The units of an item whose `priceCurrency` changes from `source` to `target`, with prices of the same value. */
export function convertUnitPrices({ units }: Item, source: Currency, target: Currency): Item['units'] {
  const convertUnit = (unit: ItemUnit): ItemUnit => ({
    ...unit,
    retailPrice: unit.retailPrice && convertPrice(unit.retailPrice, source, target),
    wholesalePrice: unit.wholesalePrice && convertPrice(unit.wholesalePrice, source, target),
  });
  return units.map(convertUnit) as Item['units'];
}

export interface SellingPriceContext {
  priceTier: PriceTier;
  currency: Currency;
  getCurrency: (code: string) => Currency;
}

/** The list price of `unit` in the invoice's currency. */
export function getSellingPrice(
  item: Item,
  unit: ItemUnit,
  { priceTier, currency, getCurrency }: SellingPriceContext,
): string {
  return convertPrice(getListPrice(item, unit, priceTier), getCurrency(item.priceCurrency), currency);
}
