import type { Item, ItemUnit } from '../masterData';
import { parseDecimalOrNull } from './draftTotals';
import type { DraftLine } from './purchaseDraft';

/** New prices of one unit, in the item's price currency. A null price stays as it is. */
export interface SellingPrices extends Pick<ItemUnit, 'retailPrice' | 'wholesalePrice'> {
  unitId: string;
}

export function parseSellingPrices(entries: DraftLine['sellingPrices']): SellingPrices[] {
  return entries.map(({ unitId, retailPrice, wholesalePrice }) => ({
    unitId,
    retailPrice: parseDecimalOrNull(retailPrice),
    wholesalePrice: parseDecimalOrNull(wholesalePrice),
  }));
}

export function hasNewSellingPrice({ sellingPrices }: DraftLine): boolean {
  return sellingPrices.some(({ retailPrice, wholesalePrice }) => retailPrice !== '' || wholesalePrice !== '');
}

/** Of two entries for one unit, the later one wins. */
export function applySellingPrices(item: Item, entries: readonly SellingPrices[]): Item {
  const units = item.units.map((unit) => {
    const repricedUnit = { ...unit };
    for (const { retailPrice, wholesalePrice } of entries.filter(({ unitId }) => unitId === unit.id)) {
      repricedUnit.retailPrice = retailPrice ?? repricedUnit.retailPrice;
      repricedUnit.wholesalePrice = wholesalePrice ?? repricedUnit.wholesalePrice;
    }
    return repricedUnit;
  });
  return { ...item, units: units as Item['units'] };
}
