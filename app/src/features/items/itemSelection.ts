import { BASE_UNIT_ID, getBarcodeKey, type Item } from '@retail/core/domain';
import type { ItemSelection } from '@retail/core/services/scanning';

/** Selects the unit whose barcode is `searchText`, and otherwise the base unit. */
export function buildItemSelection(item: Item, searchText = ''): ItemSelection {
  const unit = item.units.find(({ barcodes }) => barcodes.map(getBarcodeKey).includes(getBarcodeKey(searchText)));
  return { item, unitId: unit?.id ?? BASE_UNIT_ID, batch: null, quantity: null };
}
