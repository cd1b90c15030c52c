import { priceTierSchema, type Item, type PriceTier } from '../masterData';

/** A price is empty if the unit has none of its own. */
export type PriceDifference = { unitName: string; priceTier: PriceTier; oldPrice: string; newPrice: string };

/** The entered prices that differ between two versions of an item. If `priceCurrency` changed, all of them. */
export function listPriceDifferences(previous: Item, item: Item): PriceDifference[] {
  const hasNewCurrency = previous.priceCurrency !== item.priceCurrency;
  return item.units.flatMap((unit) => {
    const previousUnit = previous.units.find(({ id }) => id === unit.id);
    if (!previousUnit) return [];
    return priceTierSchema.options
      .map((priceTier) => ({
        unitName: unit.name,
        priceTier,
        oldPrice: previousUnit[`${priceTier}Price`] ?? '',
        newPrice: unit[`${priceTier}Price`] ?? '',
      }))
      .filter(({ oldPrice, newPrice }) => oldPrice !== newPrice || (hasNewCurrency && newPrice !== ''));
  });
}
