import { normalizeBarcode } from '../values';

/** Tells a barcode from an item's name in a search: it has no spaces and at least five consecutive digits. */
export function isLikelyBarcode(text: string): boolean {
  const barcode = normalizeBarcode(text);
  return !barcode.includes(' ') && /\d{5}/.test(barcode);
}
