import { getBarcodeKey, type Item } from '@retail/core/domain';
import type { ItemSelection } from '@retail/core/services/scanning';

export interface FoundItem extends ItemSelection {
  /** True when `unitId` is the base unit because no barcode matched. A screen may then choose another unit. */
  hasDefaultUnit?: boolean;
}

/** Selects the unit whose barcode is `searchText`, and otherwise the base unit. */
export function buildItemSelection(item: Item, searchText = ''): FoundItem {
  const unit = item.units.find(({ barcodes }) => barcodes.map(getBarcodeKey).includes(getBarcodeKey(searchText)));
  return { item, unitId: unit?.id ?? item.units[0].id, hasDefaultUnit: !unit, batch: null, quantity: null };
}
