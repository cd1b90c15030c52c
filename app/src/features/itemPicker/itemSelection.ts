import { BASE_UNIT_ID, getBarcodeKey, type Item } from '@retail/core/domain';
import type { ItemSelection } from '@retail/core/services/scanning';

export interface FoundItem extends ItemSelection {
  /** True when no barcode named the unit, so that a screen can prefer another one. */
  hasDefaultUnit?: boolean;
}

/** Selects the unit whose barcode is `searchText`, and otherwise the base unit. */
export function buildItemSelection(item: Item, searchText = ''): FoundItem {
  const unit = item.units.find(({ barcodes }) => barcodes.map(getBarcodeKey).includes(getBarcodeKey(searchText)));
  return { item, unitId: unit?.id ?? BASE_UNIT_ID, hasDefaultUnit: !unit, batch: null, quantity: null };
}
