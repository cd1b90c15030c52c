import { normalizeBarcode, type BatchIdentity, type Item } from '../../domain';
import { loadBarcodeMatches } from '../items';
import { defineQuery } from '../shared';

export interface ItemSelection {
  item: Item;
  unitId: string;
  /** The lot and expiry date of a GS1 barcode. */
  batch: BatchIdentity | null;
  /** The quantity of `unitId` on a scale label. */
  quantity: string | null;
}

export interface ScanResult {
  /** The part of the scanned text that identifies the item, which a new item takes as its barcode. */
  barcode: string;
  batch: BatchIdentity | null;
  /** Empty for an unknown barcode, and several for an ambiguous one. */
  selections: ItemSelection[];
}

export const resolveScan = defineQuery({
  permission: 'anyUser',
  async run(context, text: string): Promise<ScanResult> {
    const matches = await loadBarcodeMatches(context, text);
    const selections = matches.map(({ item, unitId }) => ({ item, unitId, batch: null, quantity: null }));
    return { barcode: normalizeBarcode(text), batch: null, selections };
  },
});
